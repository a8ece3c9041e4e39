import { useEffect } from 'react';

import { useNow } from './useNow';

/** Calls `refetch` once `timestamp` has passed. Returns the current time, for a countdown to it. */
export function useRefetchAfter(timestamp: string | undefined, refetch: () => unknown): number {
  const now = useNow();
  const isDue = timestamp !== undefined && Date.parse(timestamp) <= now;

  // `now` repeats the refetch, in case the phone's clock is ahead of the server's.
  useEffect(() => {
    if (isDue) refetch();
  }, [isDue, now, refetch]);

  return now;
}
