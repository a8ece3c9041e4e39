import { api } from '@/api/api';
import { useRefetchAfter } from '@/hooks/useRefetchAfter';

export const DAILY_ENERGY = 3;
export const MAX_ENERGY = 20;
export const COFFEE_ENERGY = 5;

/** The denominator of the meter: "2/3" up to the daily amount, and "8/20" above it. */
export function getMeterCapacity(balance: number): number {
  return balance > DAILY_ENERGY ? MAX_ENERGY : DAILY_ENERGY;
}

/** The energy query, refetched when the refill time passes, and the time for its countdown. */
export function useEnergyQuery() {
  const query = api.useGetEnergyQuery();
  return { ...query, now: useRefetchAfter(query.data?.nextRefillAt, query.refetch) };
}
