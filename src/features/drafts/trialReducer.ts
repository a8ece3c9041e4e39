import { EMPTY_STATEMENT, type TurnAValues, type TurnBValues } from '@/features/statements/schemas';

import type { TrialDraft } from './drafts';

export interface TrialState {
  step: 'turnA' | 'handover' | 'turnB';
  draft: TrialDraft;
}

export type TrialAction =
  | { type: 'turnAEdited'; values: TurnAValues }
  | { type: 'turnAFinished'; values: TurnAValues }
  | { type: 'turnBStarted' }
  | { type: 'turnBEdited'; values: TurnBValues }
  | { type: 'turnBDiscarded' };

/** A trial that is past Turn A resumes at the handover. */
export function createTrialState(draft: TrialDraft): TrialState {
  return { step: draft.turnB ? 'handover' : 'turnA', draft };
}

function createHandoverState(draft: TrialDraft): TrialState {
  const turnB = { name: draft.turnA.partnerName, ...EMPTY_STATEMENT };
  return { step: 'handover', draft: { ...draft, turnB } };
}

/** No action leads back to `turnA`. */
export function reduceTrial({ step, draft }: TrialState, action: TrialAction): TrialState {
  switch (action.type) {
    case 'turnAEdited':
      return { step, draft: { ...draft, turnA: action.values } };
    case 'turnAFinished':
      return createHandoverState({ ...draft, turnA: action.values });
    case 'turnBStarted':
      return { step: 'turnB', draft };
    case 'turnBEdited':
      return { step, draft: { ...draft, turnB: action.values } };
    case 'turnBDiscarded':
      return createHandoverState(draft);
  }
}
