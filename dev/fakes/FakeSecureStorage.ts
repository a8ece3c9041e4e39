import type { KeyValueStorage, SecureStorage } from '@/services/types';

import type { FakeSettings } from './FakeSettings';

export class FakeSecureStorage implements SecureStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly settings: FakeSettings,
  ) {}

  get(key: string): Promise<string | null> {
    return this.settings.values.isKeychainReadable
      ? Promise.resolve(this.storage.getString(key) ?? null)
      : Promise.reject(new Error(`Simulated keychain read failure for key=${key}`));
  }

  set(key: string, value: string): Promise<void> {
    this.storage.set(key, value);
    return Promise.resolve();
  }

  remove(key: string): Promise<void> {
    this.storage.remove(key);
    return Promise.resolve();
  }
}
