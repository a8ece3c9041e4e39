import { randomUUID } from 'expo-crypto';

import type { Services } from '../types';
import { backgroundScheduler } from './backgroundScheduler';
import { deviceLock } from './deviceLock';
import { createKeyValueStorage } from './keyValueStorage';
import { createNotificationPresenter } from './notificationPresenter';
import { secureStorage } from './secureStorage';
import { createShareSheet } from './shareSheet';

export function createNativeServices(apiUrl: string): Services {
  const keyValueStorage = createKeyValueStorage();

  return {
    apiUrl,
    createUuid: randomUUID,
    secureStorage,
    keyValueStorage,
    notificationPresenter: createNotificationPresenter(keyValueStorage),
    backgroundScheduler,
    shareSheet: createShareSheet(),
    deviceLock,
    adProvider: null,
    billing: null,
  };
}
