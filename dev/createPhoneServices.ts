import { createNativeServices } from '@/services/native/createNativeServices';
import type { Services } from '@/services/types';

import { FakeBilling } from '../test/fakes/FakeBilling';
import { FakeAdProvider } from './fakes/FakeAdProvider';
import { FakeSettings } from './fakes/FakeSettings';

/** The production services, plus fakes for ads and billing, which have no implementation. */
export function createPhoneServices(apiUrl: string): Services {
  const services = createNativeServices(apiUrl);
  const settings = new FakeSettings(services.keyValueStorage);

  return {
    ...services,
    adProvider: new FakeAdProvider(settings),
    billing: new FakeBilling(() => settings.values.purchaseOutcome, services.createUuid),
  };
}
