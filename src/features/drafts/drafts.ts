import type {
  ComplaintValues,
  StatementValues,
  TurnAValues,
  TurnBValues,
} from '@/features/statements/schemas';
import type { ScopedStorage, StorageKey } from '@/services/ScopedStorage';

/**
 * `caseId` is assigned at the first send and cleared by any edit: resending the same text is
 * idempotent, and edited text is never mistaken for a case that the server already has. The limit
 * of one waiting case prevents a second charge.
 */
interface ComplaintDraft {
  values: ComplaintValues;
  caseId?: string;
}

export interface TrialDraft {
  turnA: TurnAValues;
  /** Present from the handover on. */
  turnB?: TurnBValues;
  /** Fixed for the whole trial, so that no resend is charged again. */
  caseId: string;
}

/** Holds the title and name as well, so that the draft opens offline. */
export interface ReplyDraft {
  values: StatementValues;
  title: string;
  complainantName: string;
}

export const COMPLAINT_DRAFT_KEY: StorageKey<ComplaintDraft> = { name: 'complaintDraft' };
export const TRIAL_DRAFT_KEY: StorageKey<TrialDraft> = { name: 'trialDraft' };
const REPLY_DRAFTS_KEY: StorageKey<Record<string, ReplyDraft>> = { name: 'replyDrafts' };

export function getReplyDraft(storage: ScopedStorage, caseId: string): ReplyDraft | undefined {
  return storage.get(REPLY_DRAFTS_KEY)?.[caseId];
}

export function saveReplyDraft(storage: ScopedStorage, caseId: string, draft: ReplyDraft): void {
  storage.set(REPLY_DRAFTS_KEY, { ...storage.get(REPLY_DRAFTS_KEY), [caseId]: draft });
}

export function removeReplyDraft(storage: ScopedStorage, caseId: string): void {
  const drafts = storage.get(REPLY_DRAFTS_KEY);
  if (!drafts?.[caseId]) return;
  delete drafts[caseId];
  storage.set(REPLY_DRAFTS_KEY, drafts);
}

export function removeAllDrafts(storage: ScopedStorage): void {
  for (const key of [COMPLAINT_DRAFT_KEY, TRIAL_DRAFT_KEY, REPLY_DRAFTS_KEY]) storage.remove(key);
}

export interface DraftSummary {
  type: 'complaint' | 'trial' | 'reply';
  title: string;
  caseId?: string;
}

export function listDrafts(storage: ScopedStorage): DraftSummary[] {
  const complaint = storage.get(COMPLAINT_DRAFT_KEY);
  const trial = storage.get(TRIAL_DRAFT_KEY);
  const drafts: DraftSummary[] = Object.entries(storage.get(REPLY_DRAFTS_KEY) ?? {}).map(
    ([caseId, { title }]) => ({ type: 'reply', title, caseId }),
  );
  if (complaint) {
    drafts.push({ type: 'complaint', title: complaint.values.title, caseId: complaint.caseId });
  }
  if (trial) drafts.push({ type: 'trial', title: trial.turnA.title, caseId: trial.caseId });
  return drafts;
}
