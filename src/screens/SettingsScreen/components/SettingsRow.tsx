import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { PawLoader } from '@/components/PawLoader';
import { PressableScale } from '@/components/PressableScale';
import { type ColorName, sizes, spacing } from '@/theme';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  hasChevron?: boolean;
  isPending?: boolean;
}

export function SettingsRow({
  icon,
  label,
  onPress,
  color = 'text',
  hasChevron = false,
  isPending = false,
}: SettingsRowProps) {
  return (
    <PressableScale
      accessibilityLabel={label}
      aria-busy={isPending}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color={color} />
      <AppText variant="bodyBold" color={color} style={styles.label}>
        {label}
      </AppText>
      {isPending && <PawLoader />}
      {hasChevron && !isPending && (
        <Icon name="chevron-forward" color="textSecondary" size={sizes.iconSmall} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  label: { flex: 1 },
});
