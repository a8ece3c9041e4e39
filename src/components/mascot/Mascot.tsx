import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MoodProps } from './Layer';
import { CaringMood } from './moods/CaringMood';
import { ConfusedMood } from './moods/ConfusedMood';
import { HidingMood } from './moods/HidingMood';
import { IdleMood } from './moods/IdleMood';
import { RulingMood } from './moods/RulingMood';
import { SleepingMood } from './moods/SleepingMood';
import { ThinkingMood } from './moods/ThinkingMood';

export { GAVEL_STRIKE_DURATION_MS } from './animations';

const moodComponents = {
  idle: IdleMood,
  thinking: ThinkingMood,
  ruling: RulingMood,
  sleeping: SleepingMood,
  hiding: HidingMood,
  caring: CaringMood,
  confused: ConfusedMood,
} satisfies Record<string, ComponentType<MoodProps>>;

export type MascotMood = keyof typeof moodComponents;

interface MascotProps {
  mood: MascotMood;
  /** Width and height in points. */
  size: number;
  /** Has no effect under the system's Reduce Motion setting. */
  isAnimated?: boolean;
}

/** Judge Miso. Decorative, so hidden from screen readers. */
export function Mascot({ mood, size, isAnimated = false }: MascotProps) {
  const isMotionReduced = useReducedMotion();
  const Mood = moodComponents[mood];

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Mood isAnimated={isAnimated && !isMotionReduced} />
    </View>
  );
}
