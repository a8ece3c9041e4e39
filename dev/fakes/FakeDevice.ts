import type { KeyValueStorage, Services } from '@/services/types';

import { FakeBilling } from '../../test/fakes/FakeBilling';
import { FakeAdProvider } from './FakeAdProvider';
import { FakeBackgroundScheduler } from './FakeBackgroundScheduler';
import { FakeDeviceLock } from './FakeDeviceLock';
import { FakeNotificationPresenter } from './FakeNotificationPresenter';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeSettings, type FakeSettingValues } from './FakeSettings';
import { FakeShareSheet } from './FakeShareSheet';

interface FakeDeviceOptions {
  /** Returns a storage whose keys do not collide with those of another `namespace`. */
  createStorage: (namespace: string) => KeyValueStorage;
  createUuid: () => string;
}

/** A fake of every device service, shared by the browser preview and Jest. */
export class FakeDevice {
  readonly settings: FakeSettings;
  readonly keyValueStorage: KeyValueStorage;
  readonly secureStorage: FakeSecureStorage;
  readonly notificationPresenter: FakeNotificationPresenter;
  readonly backgroundScheduler = new FakeBackgroundScheduler();
  readonly shareSheet = new FakeShareSheet();
  readonly deviceLock: FakeDeviceLock;
  readonly adProvider: FakeAdProvider;
  readonly billing: FakeBilling;

  private readonly createUuid: () => string;

  constructor({ createStorage, createUuid }: FakeDeviceOptions) {
    this.createUuid = createUuid;
    this.settings = new FakeSettings(createStorage('device'));
    this.keyValueStorage = createStorage('app');
    this.secureStorage = new FakeSecureStorage(createStorage('keychain'), this.settings);
    this.notificationPresenter = new FakeNotificationPresenter(this.settings);
    this.deviceLock = new FakeDeviceLock(this.settings);
    this.adProvider = new FakeAdProvider(this.settings);
    this.billing = new FakeBilling(() => this.settings.values.purchaseOutcome, createUuid);
  }

  configure(changes: Partial<FakeSettingValues>): void {
    this.settings.update(changes);
  }

  createServices(apiUrl: string): Services {
    const { isAdProviderAvailable, isBillingAvailable } = this.settings.values;

    return {
      apiUrl,
      createUuid: this.createUuid,
      secureStorage: this.secureStorage,
      keyValueStorage: this.keyValueStorage,
      notificationPresenter: this.notificationPresenter,
      backgroundScheduler: this.backgroundScheduler,
      shareSheet: this.shareSheet,
      deviceLock: this.deviceLock,
      adProvider: isAdProviderAvailable ? this.adProvider : null,
      billing: isBillingAvailable ? this.billing : null,
    };
  }
}
