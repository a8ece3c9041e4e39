import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, getErrorMessage, isRetryableError } from '@/api/errors';
import type { BannerProps } from '@/components/Banner';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/services/ServicesContext';

import { COFFEE_PRODUCT_ID, useCreditSubmission } from './useEnergyCredits';

export type OfferType = 'ad' | 'coffee';

/** The store's price, or undefined while it loads or if the store does not answer. */
export function useCoffeePrice(): string | undefined {
  const { billing } = useServices();
  const [price, setPrice] = useState<string>();
  useEffect(() => {
    billing?.getPrice(COFFEE_PRODUCT_ID).then(setPrice, () => setPrice(undefined));
  }, [billing]);
  return price;
}

/** Runs one ad or purchase at a time, and describes its outcome in `notice`. */
export function useEnergyOffers() {
  const { t } = useTranslation('energy');
  const { adProvider, billing, createUuid } = useServices();
  const submitCredit = useCreditSubmission();
  const [notice, setNotice] = useState<BannerProps>();
  const [latestOffer, setLatestOffer] = useState<OfferType>();

  const createSuccess = (message: string): BannerProps => ({
    icon: 'flash',
    tone: 'partner',
    message,
  });
  const createInfo = (message: string): BannerProps => ({
    icon: 'information-circle-outline',
    tone: 'primary',
    message,
  });
  const createFailure = (message: string): BannerProps => ({
    icon: 'alert-circle-outline',
    tone: 'error',
    message,
  });

  async function watchAd(): Promise<BannerProps> {
    const outcome = await adProvider?.showRewarded().catch(() => 'error');
    if (outcome === 'dismissed') return createInfo(t('ad.dismissed'));
    if (outcome !== 'completed') return createFailure(t('ad.failed'));
    return submitCredit({ type: 'ad', id: createUuid() }).then(
      () => createSuccess(t('ad.credited')),
      (error) =>
        isRetryableError(error)
          ? createInfo(t('ad.pending'))
          : createFailure(getErrorMessage(error)),
    );
  }

  async function buyCoffee(): Promise<BannerProps> {
    const transactionId = await billing?.buy(COFFEE_PRODUCT_ID).catch(() => undefined);
    if (transactionId === null) return createInfo(t('coffee.cancelled'));
    if (transactionId === undefined) return createFailure(t('coffee.failed'));
    return submitCredit({ type: 'purchase', id: transactionId }).then(
      () => createSuccess(t('coffee.credited')),
      (error) =>
        createInfo(
          t(getErrorCode(error) === 'energy_cap_reached' ? 'coffee.deferred' : 'coffee.pending'),
        ),
    );
  }

  const offer = useAsyncAction(async (type: OfferType) => {
    setLatestOffer(type);
    setNotice(undefined);
    setNotice(await (type === 'ad' ? watchAd() : buyCoffee()));
  });

  return { startOffer: offer.run, pendingOffer: offer.isPending ? latestOffer : undefined, notice };
}
