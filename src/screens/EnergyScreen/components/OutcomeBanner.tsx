import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import type { OfferOutcome } from '@/features/energy/useEnergyOffers';

const SUCCESS = { icon: 'flash', tone: 'partner' } as const;
const INFORMATION = { icon: 'information-circle-outline', tone: 'primary' } as const;
const FAILURE = { icon: 'alert-circle-outline', tone: 'error' } as const;

const APPEARANCES = {
  'ad.credited': SUCCESS,
  'ad.pending': INFORMATION,
  'ad.dismissed': INFORMATION,
  'ad.refused': FAILURE,
  'ad.failed': FAILURE,
  'coffee.credited': SUCCESS,
  'coffee.pending': INFORMATION,
  'coffee.deferred': INFORMATION,
  'coffee.cancelled': INFORMATION,
  'coffee.refused': FAILURE,
  'coffee.failed': FAILURE,
};

export function OutcomeBanner({ outcome }: { outcome: OfferOutcome }) {
  const { t } = useTranslation('energy');
  return <Banner {...APPEARANCES[outcome]} message={t(outcome)} />;
}
