import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radius, spacing, type Tone, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, icon, style }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      <AppText variant="captionBold" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
  label: { flexShrink: 1 },
});
