import { useEffect, useState } from 'react';

import { getErrorCode, isRetryableError } from '@/api/errors';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/services/ServicesContext';

import { COFFEE_PRODUCT_ID, useCreditSubmission } from './useEnergyCredits';

type OfferType = 'ad' | 'coffee';

export type OfferOutcome =
  | `ad.${'credited' | 'pending' | 'refused' | 'dismissed' | 'failed'}`
  | `coffee.${'credited' | 'pending' | 'deferred' | 'refused' | 'cancelled' | 'failed'}`;

/** The store's price, or undefined while it loads or if the store does not answer. */
export function useCoffeePrice(): string | undefined {
  const { billing } = useServices();
  const [price, setPrice] = useState<string>();
  useEffect(() => {
    billing?.getPrice(COFFEE_PRODUCT_ID).then(setPrice, () => setPrice(undefined));
  }, [billing]);
  return price;
}

function getPurchaseOutcome(error: unknown): OfferOutcome {
  const code = getErrorCode(error);
  if (code === 'purchase_rejected') return 'coffee.refused';
  return code === 'energy_cap_reached' ? 'coffee.deferred' : 'coffee.pending';
}

/** Runs one ad or purchase at a time, and keeps the latest outcome. */
export function useEnergyOffers() {
  const { adProvider, billing, createUuid } = useServices();
  const submitCredit = useCreditSubmission();
  const [outcome, setOutcome] = useState<OfferOutcome>();
  const [latestOffer, setLatestOffer] = useState<OfferType>();

  async function watchAd(): Promise<OfferOutcome> {
    const result = await adProvider?.showRewarded();
    if (result !== 'completed') return result === 'dismissed' ? 'ad.dismissed' : 'ad.failed';
    return submitCredit({ type: 'ad', id: createUuid() }).then(
      () => 'ad.credited',
      (error) => (isRetryableError(error) ? 'ad.pending' : 'ad.refused'),
    );
  }

  async function buyCoffee(): Promise<OfferOutcome> {
    const id = await billing?.buy(COFFEE_PRODUCT_ID);
    if (!id) return 'coffee.cancelled';
    return submitCredit({ type: 'purchase', id }).then(() => 'coffee.credited', getPurchaseOutcome);
  }

  const offer = useAsyncAction((type: OfferType) => {
    setLatestOffer(type);
    setOutcome(undefined);
    const runOffer = type === 'ad' ? watchAd : buyCoffee;
    return runOffer().then(setOutcome, () => setOutcome(`${type}.failed`));
  });

  return {
    startOffer: offer.run,
    pendingOffer: offer.isPending ? latestOffer : undefined,
    outcome,
  };
}
