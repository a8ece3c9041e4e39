import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/Icon';

const HEART_COUNT = 12;
const DURATION_MS = 1400;
const HEART_COLORS = ['viewerFill', 'partnerFill', 'energyFill'] as const;

function Heart({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const angle = (2 * Math.PI * index) / HEART_COUNT;
  const distance = index % 2 === 0 ? 140 : 105;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 0.8, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
    ],
  }));
  return (
    <Animated.View style={[styles.heart, animatedStyle]}>
      <Icon name="heart" color={HEART_COLORS[index % HEART_COLORS.length]} />
    </Animated.View>
  );
}

/** Plays once over its parent. Under Reduce Motion it skips to the invisible final frame. */
export function HeartBurst() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return (
    <View style={styles.origin}>
      {Array.from({ length: HEART_COUNT }, (_, index) => (
        <Heart key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    top: '30%',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  heart: { position: 'absolute' },
});
