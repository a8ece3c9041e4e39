import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';

const visibleCaseIds = new Set<string>();

export function isCaseVisible(caseId: string): boolean {
  return visibleCaseIds.has(caseId);
}

/** Withholds a case's notifications while the calling screen already shows that case live. */
export function useNotificationSuppression(caseId: string): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    visibleCaseIds.add(caseId);
    return () => {
      visibleCaseIds.delete(caseId);
    };
  }, [caseId, isFocused, isForeground]);
}
