import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { spacing } from '@/theme';

const FIRST_DELAY_MS = 650;
const STAGGER_MS = 140;
const DURATION_MS = 350;

interface RevealSectionProps {
  index: number;
  isRevealing: boolean;
  children: ReactNode;
}

/** Fades its children in and up, in `index` order, during the reveal. */
export function RevealSection({ index, isRevealing, children }: RevealSectionProps) {
  const progress = useSharedValue(isRevealing ? 0 : 1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.lg }],
  }));

  useEffect(() => {
    const delayMs = FIRST_DELAY_MS + index * STAGGER_MS;
    progress.set(withDelay(delayMs, withTiming(1, { duration: DURATION_MS })));
  }, [index, progress]);

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
