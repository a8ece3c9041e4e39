import type { PropsWithChildren } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { VIEW_BOX_SIZE } from './artwork';

export interface MoodProps {
  isAnimated: boolean;
}

/** One of the mascot's stacked drawings. `animation` transforms the view, not the SVG inside. */
export function Layer({
  animation,
  children,
}: PropsWithChildren<{ animation?: CSSStyle<ViewStyle> | false }>) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animation]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        {children}
      </Svg>
    </Animated.View>
  );
}
