import { api } from '@/api/api';

export function useOpenCasesQuery() {
  return api.useListCasesQuery({ scope: 'open' });
}
