import type { AdProvider } from '@/services/types';

import type { FakeSettings, FakeSettingValues } from './FakeSettings';

export class FakeAdProvider implements AdProvider {
  shownCount = 0;

  constructor(private readonly settings: FakeSettings) {}

  showRewarded(): Promise<FakeSettingValues['adOutcome']> {
    this.shownCount += 1;
    return Promise.resolve(this.settings.values.adOutcome);
  }
}
