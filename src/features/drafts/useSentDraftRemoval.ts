import { useEffect } from 'react';

import { useAccountStorage } from '@/features/account/AccountStorageContext';
import { hasReply } from '@/features/cases/caseStatus';
import { useOpenCasesQuery } from '@/features/cases/useOpenCasesQuery';

import { COMPLAINT_DRAFT_KEY, removeReplyDraft, TRIAL_DRAFT_KEY } from './drafts';

/** Removes drafts that reached the server although the response to their request was lost. */
export function useSentDraftRemoval(): void {
  const storage = useAccountStorage();
  const { data: openCases } = useOpenCasesQuery();

  useEffect(() => {
    for (const { id, status } of openCases?.items ?? []) {
      if (storage.get(COMPLAINT_DRAFT_KEY)?.caseId === id) storage.remove(COMPLAINT_DRAFT_KEY);
      if (storage.get(TRIAL_DRAFT_KEY)?.caseId === id) storage.remove(TRIAL_DRAFT_KEY);
      if (hasReply(status)) removeReplyDraft(storage, id);
    }
  }, [storage, openCases]);
}
