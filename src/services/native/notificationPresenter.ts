import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import type { KeyValueStorage, NotificationPermission, NotificationPresenter } from '../types';

const CHANNEL_ID = 'cases';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

/** Android needs a channel before it shows the permission prompt or a notification. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('notifications:channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function subscribeToTaps(listener: (caseId: string) => void): () => void {
  const handleResponse = (response: Notifications.NotificationResponse): void => {
    // The library keeps the last response until it is cleared, and a later subscriber would repeat it.
    Notifications.clearLastNotificationResponse();
    const caseId = response.notification.request.content.data?.caseId;
    if (typeof caseId === 'string') {
      listener(caseId);
    }
  };

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => {
    subscription.remove();
  };
}

export function createNotificationPresenter(storage: KeyValueStorage): NotificationPresenter {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async getPermission(): Promise<NotificationPermission> {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) {
        return 'granted';
      }
      // Android 13 reports "denied, can ask again" both before the first prompt and after a refusal.
      const wasRequested = storage.getString(PERMISSION_REQUESTED_KEY) !== undefined;
      return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
    },

    async requestPermission(): Promise<NotificationPermission> {
      await ensureChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      storage.set(PERMISSION_REQUESTED_KEY, 'true');
      return granted ? 'granted' : 'denied';
    },

    async present({ id, title, body, caseId }): Promise<void> {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { caseId }, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToTaps,
  };
}
