import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MascotMessage } from '@/components/MascotMessage';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { Screen } from '@/components/Screen';
import { EnergyMeter } from '@/features/energy/EnergyMeter';
import { DAILY_ENERGY, useEnergyQuery } from '@/features/energy/useEnergyQuery';
import { formatCountdown } from '@/i18n/time';

import { OfferList } from './components/OfferList';

const MOODS = { empty: 'sleeping', low: 'idle', full: 'idle', extra: 'ruling' } as const;

function getEnergyLevel(balance: number): keyof typeof MOODS {
  if (balance === 0) return 'empty';
  if (balance === DAILY_ENERGY) return 'full';
  return balance < DAILY_ENERGY ? 'low' : 'extra';
}

export function EnergyScreen() {
  const { t } = useTranslation('energy');
  const energyQuery = useEnergyQuery();
  const { data: energy, now } = energyQuery;

  if (!energy) {
    return (
      <Screen title={t('title')}>
        <QueryPlaceholder query={energyQuery} skeletonHeights={[330, 76, 76]} />
      </Screen>
    );
  }

  const level = getEnergyLevel(energy.balance);
  const countdown = formatCountdown(energy.nextRefillAt, now);
  return (
    <Screen title={t('title')} onRefresh={energyQuery.refetch}>
      <OfflineBanner />
      <Card isHero>
        <MascotMessage mood={MOODS[level]} tone="energy" title={t(`heading.${level}`)}>
          <EnergyMeter balance={energy.balance} isLarge />
          <AppText variant="small" color="textSecondary" isCentered>
            {t(`refill.${level}`, { countdown })}
          </AppText>
        </MascotMessage>
      </Card>
      <OfferList energy={energy} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('rules')}
      </AppText>
    </Screen>
  );
}
