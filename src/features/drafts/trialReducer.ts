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
  | { type: 'sendStarted'; caseId: string };

/** A trial that is past Turn A resumes at the handover, where neither person's text is shown. */
export function createTrialState(draft: TrialDraft): TrialState {
  return { step: draft.turnB ? 'handover' : 'turnA', draft };
}

/** No action leads back to `turnA`. */
export function reduceTrial({ step, draft }: TrialState, action: TrialAction): TrialState {
  switch (action.type) {
    case 'turnAEdited':
      return step === 'turnA' ? { step, draft: { turnA: action.values } } : { step, draft };
    case 'turnAFinished': {
      const turnB = { name: action.values.partnerName, ...EMPTY_STATEMENT };
      return { step: 'handover', draft: { turnA: action.values, turnB } };
    }
    case 'turnBStarted':
      return { step: 'turnB', draft };
    case 'turnBEdited':
      return { step, draft: { turnA: draft.turnA, turnB: action.values } };
    case 'sendStarted':
      return { step, draft: { ...draft, caseId: action.caseId } };
  }
}
