import type { AdProvider, KeyValueStorage, NotificationPermission } from '@/services/types';

import type { PurchaseOutcome } from '../../test/fakes/FakeBilling';

export interface FakeSettingValues {
  adOutcome: Awaited<ReturnType<AdProvider['showRewarded']>>;
  purchaseOutcome: PurchaseOutcome;
  /** Read at launch: reload the preview, or restart the app under test, after changing it. */
  isAdProviderAvailable: boolean;
  /** Read at launch, like `isAdProviderAvailable`. */
  isBillingAvailable: boolean;
  notificationPermission: NotificationPermission;
  /** The user's answer to the notification permission prompt. */
  permissionPromptOutcome: 'granted' | 'denied';
  isDeviceLockAvailable: boolean;
  authenticationOutcome: 'success' | 'failure';
  isKeychainReadable: boolean;
  /** Whether the preview draws presented notifications and shared items over the page. */
  areBannersVisible: boolean;
}

const STORAGE_KEY = 'fakeSettings';

const defaultValues: FakeSettingValues = {
  adOutcome: 'completed',
  purchaseOutcome: 'purchased',
  isAdProviderAvailable: true,
  isBillingAvailable: true,
  notificationPermission: 'undetermined',
  permissionPromptOutcome: 'granted',
  isDeviceLockAvailable: true,
  authenticationOutcome: 'success',
  isKeychainReadable: true,
  areBannersVisible: true,
};

/** The simulated device's state. It is stored, so that it survives a reload or restart. */
export class FakeSettings {
  constructor(private readonly storage: KeyValueStorage) {}

  get values(): FakeSettingValues {
    const storedValues = JSON.parse(
      this.storage.getString(STORAGE_KEY) ?? '{}',
    ) as Partial<FakeSettingValues>;
    return { ...defaultValues, ...storedValues };
  }

  update(changes: Partial<FakeSettingValues>): void {
    this.storage.set(STORAGE_KEY, JSON.stringify({ ...this.values, ...changes }));
  }
}
