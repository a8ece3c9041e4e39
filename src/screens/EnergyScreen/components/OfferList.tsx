import { useTranslation } from 'react-i18next';

import type { Energy } from '@/api/generated';
import { ActionCard } from '@/components/ActionCard';
import { Badge } from '@/components/Badge';
import { PawLoader } from '@/components/PawLoader';
import { useCoffeePrice, useEnergyOffers } from '@/features/energy/useEnergyOffers';
import { COFFEE_ENERGY, MAX_ENERGY } from '@/features/energy/useEnergyQuery';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useServices } from '@/services/ServicesContext';

import { OutcomeBanner } from './OutcomeBanner';

export function OfferList({ energy: { balance, remainingAdCount } }: { energy: Energy }) {
  const { t } = useTranslation('energy');
  const { adProvider, billing } = useServices();
  const isOffline = useIsOffline();
  const price = useCoffeePrice();
  const { startOffer, pendingOffer, outcome } = useEnergyOffers();

  function getAdRestriction(): string | undefined {
    if (!adProvider) return t('unavailable');
    if (isOffline) return t('needsConnection');
    if (remainingAdCount === 0) return t('ad.exhausted');
    return balance >= MAX_ENERGY ? t('ad.full') : undefined;
  }

  function getCoffeeRestriction(): string | undefined {
    if (!billing) return t('unavailable');
    if (isOffline) return t('needsConnection');
    return balance + COFFEE_ENERGY > MAX_ENERGY ? t('coffee.full') : undefined;
  }

  const adRestriction = getAdRestriction();
  const coffeeRestriction = getCoffeeRestriction();
  const coffeeSubtitle = coffeeRestriction ?? t('coffee.hint');
  const priceBadge = price === undefined ? undefined : <Badge label={price} tone="energy" />;

  return (
    <>
      {outcome && <OutcomeBanner outcome={outcome} />}
      <ActionCard
        icon="play"
        tone="partner"
        title={t('ad.title')}
        subtitle={adRestriction ?? t('ad.remaining', { count: remainingAdCount })}
        accessory={pendingOffer === 'ad' ? <PawLoader /> : undefined}
        isDisabled={adRestriction !== undefined || pendingOffer !== undefined}
        onPress={() => startOffer('ad')}
      />
      <ActionCard
        icon="cafe"
        tone="energy"
        title={t('coffee.title')}
        subtitle={coffeeSubtitle}
        accessibilityLabel={[t('coffee.title'), coffeeSubtitle, price].filter(Boolean).join(', ')}
        accessory={pendingOffer === 'coffee' ? <PawLoader /> : priceBadge}
        isDisabled={coffeeRestriction !== undefined || pendingOffer !== undefined}
        onPress={() => startOffer('coffee')}
      />
    </>
  );
}
