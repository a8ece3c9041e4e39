import { useEffect, useRef } from 'react';

import { api } from '@/api/api';

const SAFETY_CHECK_TIMEOUT_MS = 4000;

/** `abandoned`: the calling component unmounted during the check, so nothing may be sent. */
type SafetyCheckResult = 'passed' | 'supportSuggested' | 'abandoned';

/** Returns a function that checks texts for safety phrases. A failed or slow check passes. */
export function useSafetyCheck(): (texts: string[]) => Promise<SafetyCheckResult> {
  const [checkSafety] = api.useCheckSafetyMutation();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return async (texts) => {
    const request = checkSafety({ texts });
    const timer = setTimeout(() => request.abort(), SAFETY_CHECK_TIMEOUT_MS);
    const { data } = await request;
    clearTimeout(timer);
    if (!isMountedRef.current) return 'abandoned';
    return data?.isSupportSuggested ? 'supportSuggested' : 'passed';
  };
}
