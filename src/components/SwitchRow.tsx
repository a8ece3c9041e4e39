import { selectionAsync } from 'expo-haptics';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TRACK_WIDTH = 51;
const TRACK_PADDING = 2;
const THUMB_SIZE = 27;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ icon, label, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  function handlePress() {
    void selectionAsync();
    onChange(!isOn);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={handlePress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon name={icon} />
      <AppText variant="bodyBold" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressed: { opacity: 0.7 },
  label: { flex: 1 },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
    backgroundColor: colors.inputBorder,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.onInverse,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
