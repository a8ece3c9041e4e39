import { StyleSheet, View } from 'react-native';

import { radius, type Tone, useTheme } from '@/theme';

import { Mascot, type MascotMood } from './mascot/Mascot';

interface MascotPortraitProps {
  mood: MascotMood;
  size: number;
  tone?: Tone;
}

const MASCOT_SCALE = 0.88;

export function MascotPortrait({ mood, size, tone = 'primary' }: MascotPortraitProps) {
  const { colors, isDark } = useTheme();
  // The mascot's robe is invisible against the dark theme's tints.
  const backgroundColor = isDark ? colors.ornament : colors[`${tone}Tint`];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Mascot mood={mood} size={size * MASCOT_SCALE} isAnimated />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
});
