import { api } from '@/api/api';
import type { Notification } from '@/api/generated';
import { ScopedStorage, type StorageKey } from '@/services/ScopedStorage';
import type { AppThunk } from '@/store/createStore';

import { isCaseVisible } from './visibleCase';

const HANDLED_IDS_KEY: StorageKey<string[]> = { name: 'handledNotificationIds' };
const MAX_HANDLED_ID_COUNT = 200;

function fetchInbox(): AppThunk<Promise<Notification[]>> {
  return async (dispatch) => {
    // A request that is already in flight may predate the notification that triggered this one.
    await dispatch(api.util.getRunningQueryThunk('listNotifications', undefined));
    const request = dispatch(
      api.endpoints.listNotifications.initiate(undefined, { forceRefetch: true, subscribe: false }),
    );
    return (await request.unwrap()).items;
  };
}

/**
 * Records the notifications as handled and returns those that were not. It is synchronous, so that
 * neither a concurrent delivery nor a lost acknowledgement presents a notification twice.
 */
function claimNotifications(storage: ScopedStorage, notifications: Notification[]): Notification[] {
  const handledIds = storage.get(HANDLED_IDS_KEY) ?? [];
  const claimedNotifications = notifications.filter(({ id }) => !handledIds.includes(id));
  const claimedIds = claimedNotifications.map(({ id }) => id);
  storage.set(HANDLED_IDS_KEY, [...handledIds, ...claimedIds].slice(-MAX_HANDLED_ID_COUNT));
  return claimedNotifications;
}

/** Presents each notification in the server's inbox at most once, then acknowledges them all. */
export function deliverNotifications(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { notificationPresenter, keyValueStorage } = services;
    const { userId } = getState().session;
    if (userId === null) return;

    const notifications = await dispatch(fetchInbox());
    if (notifications.length === 0) return;
    const isPermitted = (await notificationPresenter.getPermission()) === 'granted';
    if (getState().session.userId !== userId) return;

    const storage = new ScopedStorage(keyValueStorage, userId);
    for (const notification of claimNotifications(storage, notifications)) {
      if (isPermitted && !isCaseVisible(notification.caseId)) {
        await notificationPresenter.present(notification);
      }
    }

    const ids = notifications.map(({ id }) => id);
    await dispatch(
      api.endpoints.acknowledgeNotifications.initiate({ ids }, { track: false }),
    ).unwrap();
  };
}
