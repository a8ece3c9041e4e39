import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { api } from '@/api/api';
import type { CaseDetail } from '@/api/generated';
import { useIsForeground } from '@/hooks/useIsForeground';

/** Clears the case's "new verdict" mark once it is on screen. */
export function useMarkCaseRead(caseDetail: CaseDetail | undefined): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [markCaseRead] = api.useMarkCaseReadMutation();
  const unreadCaseId = caseDetail?.isUnread ? caseDetail.id : undefined;

  useEffect(() => {
    if (unreadCaseId !== undefined && isFocused && isForeground) void markCaseRead(unreadCaseId);
  }, [unreadCaseId, isFocused, isForeground, markCaseRead]);
}
