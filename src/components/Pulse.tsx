import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const MIN_OPACITY = 0.35;
const HALF_PERIOD_MS = 660;

interface PulseProps {
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Pulse({ delayMs = 0, style, children }: PulseProps) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    const fade = withTiming(MIN_OPACITY, { duration: HALF_PERIOD_MS });
    opacity.set(withDelay(delayMs, withRepeat(fade, -1, true)));
  }, [delayMs, isMotionReduced, opacity]);

  return <Animated.View style={[style, opacityStyle]}>{children}</Animated.View>;
}
