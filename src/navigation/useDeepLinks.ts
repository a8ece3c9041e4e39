import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import { extractInviteCode } from '@/features/couple/linkCode';
import { useAppDispatch } from '@/store/hooks';
import { type DeepLink, linkOpened } from '@/store/sessionSlice';

const CASE_URL_PATTERN = /\/cases?\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/;

export function parseDeepLink(url: string): DeepLink | undefined {
  const caseId = CASE_URL_PATTERN.exec(url)?.[1];
  if (caseId !== undefined) return { type: 'case', caseId };
  const code = extractInviteCode(url);
  return code === undefined ? undefined : { type: 'invite', code };
}

/** Records links from cold and warm starts. The navigator opens them once a user is signed in. */
export function useDeepLinks(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    function handleUrl(url: string | null) {
      const link = url === null ? undefined : parseDeepLink(url);
      if (link) dispatch(linkOpened(link));
    }
    void getInitialURL().then(handleUrl);
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [dispatch]);
}
