import { useEffect, useEffectEvent } from 'react';

import { api } from '@/api/api';
import { isRetryableError } from '@/api/errors';
import { useAccountStorage } from '@/features/account/AccountStorageContext';
import type { StorageKey } from '@/services/ScopedStorage';
import { useServices } from '@/services/ServicesContext';

export const COFFEE_PRODUCT_ID = 'coffee';

/** `id` is the rewardId or storeTransactionId, which the server credits at most once. */
interface EnergyCredit {
  type: 'ad' | 'purchase';
  id: string;
}

const PENDING_CREDITS_KEY: StorageKey<EnergyCredit[]> = { name: 'pendingEnergyCredits' };

/**
 * Returns a function that stores a credit and then submits it. A purchase stays stored until the
 * server accepts it, and an ad reward until the server accepts or refuses it.
 */
export function useCreditSubmission(): (credit: EnergyCredit) => Promise<void> {
  const storage = useAccountStorage();
  const { billing } = useServices();
  const [claimAdReward] = api.useClaimAdRewardMutation();
  const [redeemPurchase] = api.useRedeemPurchaseMutation();

  return async (credit) => {
    const getOtherCredits = () =>
      (storage.get(PENDING_CREDITS_KEY) ?? []).filter(({ id }) => id !== credit.id);

    storage.set(PENDING_CREDITS_KEY, [...getOtherCredits(), credit]);
    const request =
      credit.type === 'ad'
        ? claimAdReward({ rewardId: credit.id })
        : redeemPurchase({ productId: COFFEE_PRODUCT_ID, storeTransactionId: credit.id });
    const { error } = await request;
    if (!error || (credit.type === 'ad' && !isRetryableError(error))) {
      storage.set(PENDING_CREDITS_KEY, getOtherCredits());
    }
    await request.unwrap();
    if (credit.type === 'purchase') await billing?.finishTransaction(credit.id);
  };
}

/** Resubmits pending credits whenever the balance loads: at start, on reconnect and after a charge. */
export function usePendingCreditRetry(): void {
  const storage = useAccountStorage();
  const { billing } = useServices();
  const submitCredit = useCreditSubmission();
  const { fulfilledTimeStamp } = api.useGetEnergyQuery();

  const submitPendingCredits = useEffectEvent(async () => {
    const unfinishedIds = (await billing?.listUnfinishedTransactions().catch(() => [])) ?? [];
    const storedCredits = storage.get(PENDING_CREDITS_KEY) ?? [];
    const interruptedCredits = unfinishedIds
      .filter((id) => !storedCredits.some((credit) => credit.id === id))
      .map((id): EnergyCredit => ({ type: 'purchase', id }));
    await Promise.allSettled([...storedCredits, ...interruptedCredits].map(submitCredit));
  });
  useEffect(() => {
    if (fulfilledTimeStamp !== undefined) void submitPendingCredits();
  }, [fulfilledTimeStamp]);
}
