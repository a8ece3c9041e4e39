import { useState } from 'react';

import { useAccountStorage } from '@/features/account/AccountStorageContext';
import { useProfile } from '@/features/account/useProfile';
import { EMPTY_STATEMENT, hasWrittenText } from '@/features/statements/schemas';
import { useServices } from '@/services/ServicesContext';

import { TRIAL_DRAFT_KEY } from './drafts';
import { createTrialState, reduceTrial, type TrialAction } from './trialReducer';

/**
 * The one-phone trial. Storage holds the current draft, and the returned `draft` is its value at
 * the start of `step`, so that typing re-renders nothing.
 */
export function useTrial() {
  const { createUuid } = useServices();
  const storage = useAccountStorage();
  const profile = useProfile();
  const [{ step, draft }, setState] = useState(() => {
    const names = {
      name: profile?.displayName ?? '',
      partnerName: profile?.partner?.displayName ?? '',
    };
    const emptyDraft = { caseId: createUuid(), turnA: { ...names, title: '', ...EMPTY_STATEMENT } };
    return createTrialState(storage.get(TRIAL_DRAFT_KEY) ?? emptyDraft);
  });

  const removeTrial = () => storage.remove(TRIAL_DRAFT_KEY);

  function dispatchTrial(action: TrialAction): void {
    const nextState = reduceTrial({ step, draft: storage.get(TRIAL_DRAFT_KEY) ?? draft }, action);
    if (hasWrittenText(nextState.draft.turnA)) storage.set(TRIAL_DRAFT_KEY, nextState.draft);
    else removeTrial();
    if (nextState.step !== step) setState(nextState);
  }

  return { step, draft, dispatchTrial, removeTrial };
}
