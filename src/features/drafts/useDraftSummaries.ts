import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { CaseSummary } from '@/api/generated';
import { useAccountStorage } from '@/features/account/AccountStorageContext';

import { type DraftSummary, listDrafts } from './drafts';

/** The drafts as of the screen's latest focus, except those that an open case already leads to. */
export function useDraftSummaries(openCases: CaseSummary[] | undefined): DraftSummary[] {
  const storage = useAccountStorage();
  const [drafts, setDrafts] = useState(() => listDrafts(storage));
  useFocusEffect(useCallback(() => setDrafts(listDrafts(storage)), [storage]));
  return drafts.filter(({ caseId }) => !openCases?.some(({ id }) => id === caseId));
}
