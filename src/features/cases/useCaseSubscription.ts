import { api, createCaseCacheUpdate } from '@/api/api';
import type { CaseDetail } from '@/api/generated';
import { POLLING_INTERVAL_MS, useSocket } from '@/features/realtime/useSocket';
import { useAppDispatch } from '@/store/hooks';

/** The case's query, kept current from `WS /cases/{id}` or by polling while that socket is down. */
export function useCaseSubscription(caseId: string) {
  const dispatch = useAppDispatch();
  const isSocketDown = useSocket<CaseDetail>(`/cases/${caseId}`, (caseDetail) =>
    dispatch(createCaseCacheUpdate(caseDetail)),
  );
  // A half-open socket reports no close, and must not leave the user waiting for a verdict.
  const isJudging = api.endpoints.getCase.useQueryState(caseId).data?.status === 'judging';
  return api.useGetCaseQuery(caseId, {
    pollingInterval: isSocketDown || isJudging ? POLLING_INTERVAL_MS : 0,
  });
}
