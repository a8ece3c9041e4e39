import { useState } from 'react';

import { AccountStorageContext } from '@/features/account/AccountStorageContext';
import { useProfileSync } from '@/features/account/useProfile';
import { AppLockGate } from '@/features/appLock/AppLockGate';
import { useSentDraftRemoval } from '@/features/drafts/useSentDraftRemoval';
import { usePendingCreditRetry } from '@/features/energy/useEnergyCredits';
import { useNotificationDelivery } from '@/features/notifications/useNotificationDelivery';
import { useNotificationPermissionPrompt } from '@/features/notifications/useNotificationPermission';
import { useUserEvents } from '@/features/realtime/useUserEvents';
import { AppNavigator } from '@/navigation/AppNavigator';
import { ScopedStorage } from '@/services/ScopedStorage';
import { useServices } from '@/services/ServicesContext';

/** Runs the account's background work, in its own component so that it re-renders no screen. */
function AccountSync() {
  useProfileSync();
  useSentDraftRemoval();
  usePendingCreditRetry();
  useUserEvents(useNotificationDelivery());
  useNotificationPermissionPrompt();
  return null;
}

export function SignedInRoot({ userId }: { userId: string }) {
  const { keyValueStorage } = useServices();
  const [storage] = useState(() => new ScopedStorage(keyValueStorage, userId));
  return (
    <AccountStorageContext value={storage}>
      <AppLockGate>
        <AccountSync />
        <AppNavigator isSignedIn />
      </AppLockGate>
    </AccountStorageContext>
  );
}
