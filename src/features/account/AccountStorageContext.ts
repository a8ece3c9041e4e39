import { createContext, use } from 'react';

import type { ScopedStorage } from '@/services/ScopedStorage';

export const AccountStorageContext = createContext<ScopedStorage | null>(null);

/** Storage scoped to the signed-in account. */
export function useAccountStorage(): ScopedStorage {
  const storage = use(AccountStorageContext);
  if (!storage) throw new Error('useAccountStorage requires a signed-in user');
  return storage;
}
