import { useRef, useState } from 'react';

import { useAccountStorage } from '@/features/account/AccountStorageContext';
import { useProfile } from '@/features/account/useProfile';
import { EMPTY_STATEMENT, hasWrittenText } from '@/features/statements/schemas';

import { TRIAL_DRAFT_KEY } from './drafts';
import { createTrialState, reduceTrial, type TrialAction, type TrialState } from './trialReducer';

/** Saves the trial on every action. `state` updates only with the step, so typing renders nothing. */
export function useTrial() {
  const storage = useAccountStorage();
  const profile = useProfile();
  const [state, setState] = useState(() =>
    createTrialState(
      storage.get(TRIAL_DRAFT_KEY) ?? {
        turnA: {
          name: profile?.displayName ?? '',
          partnerName: profile?.partner?.displayName ?? '',
          title: '',
          ...EMPTY_STATEMENT,
        },
      },
    ),
  );
  const latestStateRef = useRef(state);

  function dispatchTrial(action: TrialAction): void {
    const nextState = reduceTrial(latestStateRef.current, action);
    latestStateRef.current = nextState;
    if (hasWrittenText(nextState.draft.turnA)) storage.set(TRIAL_DRAFT_KEY, nextState.draft);
    else storage.remove(TRIAL_DRAFT_KEY);
    if (nextState.step !== state.step) setState(nextState);
  }

  return {
    state,
    dispatchTrial,
    getLatestState: (): TrialState => latestStateRef.current,
    removeTrial: () => storage.remove(TRIAL_DRAFT_KEY),
  };
}
