import { useEffect, useEffectEvent } from 'react';

import { api } from '@/api/api';

import { useOpenCasesQuery } from './useOpenCasesQuery';

/**
 * Returns the mutation that creates a case. `onCreated` runs once, when the response arrives or,
 * if the response was lost, when the case appears among the open cases.
 */
export function useCaseCreation(onCreated: (caseId: string) => void) {
  const [createCase, { data: createdCase, originalArgs: request }] = api.useCreateCaseMutation();
  const { data: openCases } = useOpenCasesQuery();
  const caseId = (createdCase ?? openCases?.items.find(({ id }) => id === request?.id))?.id;

  const handleCreated = useEffectEvent(onCreated);
  useEffect(() => {
    if (caseId !== undefined) handleCreated(caseId);
  }, [caseId]);

  return createCase;
}
