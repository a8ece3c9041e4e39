import type { CaseStatus, CaseSummary } from '@/api/generated';

/** Whether `status` implies that the server holds both statements. */
export function hasReply(status: CaseStatus): boolean {
  return status === 'judging' || status === 'judged' || status === 'failed';
}

export function isReplyExpected({
  status,
  viewerSide,
}: Pick<CaseSummary, 'status' | 'viewerSide'>): boolean {
  return status === 'awaitingReply' && viewerSide === 'B';
}
