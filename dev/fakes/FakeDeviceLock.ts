import type { DeviceLock } from '@/services/types';

import type { FakeSettings } from './FakeSettings';

export class FakeDeviceLock implements DeviceLock {
  promptCount = 0;
  isAppSwitcherProtected = false;

  constructor(private readonly settings: FakeSettings) {}

  isAvailable(): Promise<boolean> {
    return Promise.resolve(this.settings.values.isDeviceLockAvailable);
  }

  authenticate(): Promise<boolean> {
    this.promptCount += 1;
    const { isDeviceLockAvailable, authenticationOutcome } = this.settings.values;
    return Promise.resolve(isDeviceLockAvailable && authenticationOutcome === 'success');
  }

  setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
    this.isAppSwitcherProtected = isEnabled;
    return Promise.resolve();
  }
}
