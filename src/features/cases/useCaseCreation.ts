import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api/api';
import type { CreateCaseApiArg } from '@/api/generated';
import { showToast } from '@/components/showToast';

import { useOpenCasesQuery } from './useOpenCasesQuery';
import { useReplaceScreen } from './useReplaceScreen';

/**
 * Returns a function that creates a case. The case replaces the calling screen when the response
 * arrives or, if the response was lost, when the case appears among the open cases.
 */
export function useCaseCreation() {
  const { t } = useTranslation('writing');
  const replaceScreen = useReplaceScreen();
  const [createCase, { data: createdCase, originalArgs: request, isError }] =
    api.useCreateCaseMutation();
  const { data: openCases, refetch: refetchOpenCases } = useOpenCasesQuery();
  const recoveredCase = isError ? openCases?.items.find(({ id }) => id === request?.id) : undefined;
  const caseId = (createdCase ?? recoveredCase)?.id;
  // A response that already has a verdict is the server's replay of an earlier request.
  const isFromEarlierAttempt = recoveredCase !== undefined || createdCase?.status === 'judged';

  useEffect(() => {
    if (caseId === undefined) return;
    if (isFromEarlierAttempt) showToast('info', t('earlierAttemptArrived'));
    replaceScreen('Case', caseId);
  }, [caseId, isFromEarlierAttempt, replaceScreen, t]);

  return async (nextRequest: CreateCaseApiArg): Promise<void> => {
    // The server would answer a repeated id with the first text, without saying so.
    const latestCases = isError ? (await refetchOpenCases()).data : undefined;
    if (latestCases?.items.some(({ id }) => id === nextRequest.id)) return;
    await createCase(nextRequest).unwrap();
  };
}
