import { api } from '@/api/api';
import { useRefetchAfter } from '@/hooks/useRefetchAfter';

/** The user's link code, replaced when it expires, and the time for its countdown. */
export function useLinkCodeQuery() {
  const query = api.useGetLinkCodeQuery();
  return { ...query, now: useRefetchAfter(query.data?.expiresAt, query.refetch) };
}
