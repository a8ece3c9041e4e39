import { api } from '@/api/api';

const SAFETY_CHECK_TIMEOUT_MS = 4000;

/** Returns a function that resolves whether to offer support. A failed or slow check is false. */
export function useSafetyCheck(): (texts: string[]) => Promise<boolean> {
  const [checkSafety] = api.useCheckSafetyMutation();
  return async (texts) => {
    const request = checkSafety({ texts });
    const timer = setTimeout(() => request.abort(), SAFETY_CHECK_TIMEOUT_MS);
    const { data } = await request;
    clearTimeout(timer);
    return data?.isSupportSuggested ?? false;
  };
}
