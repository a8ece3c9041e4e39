import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Energy } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { IconLabel } from '@/components/IconLabel';
import { PawLoader } from '@/components/PawLoader';
import { EnergyMeter } from '@/features/energy/EnergyMeter';
import { DAILY_ENERGY, getMeterCapacity } from '@/features/energy/useEnergyQuery';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatCountdown } from '@/i18n/time';
import { spacing } from '@/theme';

interface EnergyCardProps {
  energy: Energy | undefined;
  isError: boolean;
  now: number;
  onPress: () => void;
}

export function EnergyCard({ energy, isError, now, onPress }: EnergyCardProps) {
  const { t } = useTranslation('energy');
  const cardStyle = [styles.card, useIsCompactLayout() && styles.compact];

  if (!energy) {
    return (
      <PressableCard
        accessibilityLabel={t('title')}
        onPress={onPress}
        style={[cardStyle, styles.empty]}
      >
        {isError ? (
          <IconLabel icon="flash-outline" label={t('title')} color="textSecondary" />
        ) : (
          <PawLoader color="divider" />
        )}
      </PressableCard>
    );
  }

  const { balance, nextRefillAt } = energy;
  const status =
    balance < DAILY_ENERGY
      ? t('refillsIn', { countdown: formatCountdown(nextRefillAt, now) })
      : t('full');
  const meterLabel = t('meterLabel', { balance, capacity: getMeterCapacity(balance) });
  return (
    <PressableCard
      accessibilityLabel={`${meterLabel}, ${status}`}
      onPress={onPress}
      style={cardStyle}
    >
      <EnergyMeter balance={balance} />
      <AppText variant="caption" color="textSecondary">
        {status}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    minWidth: 112,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  compact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  empty: { alignItems: 'center', justifyContent: 'center' },
});
