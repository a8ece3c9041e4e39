import { randomUUID } from 'expo-crypto';

import type { KeyValueStorage, Services } from '@/services/types';

import { FakeDevice } from '../fakes/FakeDevice';
import { showBanner } from './banner';
import { showSharedItem } from './showSharedItem';

declare global {
  /** The preview's fakes, for the browser console and Playwright. */
  var gavelpawFakes: FakeDevice;
}

/** sessionStorage is per tab and survives a reload, so each tab acts as one phone. */
function createTabStorage(namespace: string): KeyValueStorage {
  return {
    getString: (key) => sessionStorage.getItem(`${namespace}:${key}`) ?? undefined,
    set: (key, value) => {
      sessionStorage.setItem(`${namespace}:${key}`, value);
    },
    remove: (key) => {
      sessionStorage.removeItem(`${namespace}:${key}`);
    },
  };
}

export function createPreviewServices(apiUrl: string): Services {
  const device = new FakeDevice({ createStorage: createTabStorage, createUuid: randomUUID });

  device.notificationPresenter.onPresent = ({ title, body, caseId }) => {
    if (device.settings.values.areBannersVisible) {
      const onPress = (): void => {
        device.notificationPresenter.tapNotification(caseId);
      };
      showBanner({ title, body, onPress });
    }
  };
  device.shareSheet.onShare = (item) => {
    if (device.settings.values.areBannersVisible) {
      showSharedItem(item);
    }
  };

  globalThis.gavelpawFakes = device;
  return device.createServices(apiUrl);
}
