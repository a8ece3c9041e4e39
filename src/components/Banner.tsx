import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, sizes, spacing, type Tone, useTheme } from '@/theme';

import { AccessoryRow } from './AccessoryRow';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Row } from './Stack';

export interface BannerProps {
  icon: IconName;
  tone: Tone;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, tone, message, action }: BannerProps) {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} size={20} />
      <AccessoryRow
        accessory={
          action && (
            <PressableScale
              accessibilityLabel={action.label}
              onPress={action.onPress}
              style={styles.action}
            >
              <AppText variant="smallBold" color={tone} isCentered style={styles.actionLabel}>
                {action.label}
              </AppText>
            </PressableScale>
          )
        }
      >
        <AppText role="alert" variant="smallBold" color={tone} style={styles.message}>
          {message}
        </AppText>
      </AccessoryRow>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 40, paddingHorizontal: spacing.md, borderRadius: radius.input },
  message: { paddingVertical: spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
