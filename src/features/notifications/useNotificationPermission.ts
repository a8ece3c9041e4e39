import { useEffect, useEffectEvent } from 'react';

import { api } from '@/api/api';
import { useProfile } from '@/features/account/useProfile';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/services/ServicesContext';
import type { NotificationPermission, Services } from '@/services/types';

// A query, so that every screen shares one value.
const permissionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getNotificationPermission: build.query<NotificationPermission, void>({
      queryFn: async (_argument, { extra }) => {
        const { services } = extra as { services: Services };
        return { data: await services.notificationPresenter.getPermission() };
      },
    }),
  }),
});

interface NotificationPermissionState {
  /** Undefined until it has been read. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Reads the permission again on foreground, since it can change in the system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notificationPresenter } = useServices();
  const isForeground = useIsForeground();
  const { data: permission, refetch } = permissionApi.useGetNotificationPermissionQuery();

  useEffect(() => {
    if (isForeground) void refetch();
  }, [isForeground, refetch]);

  async function requestPermission() {
    await notificationPresenter.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}

/** Asks once a partner is linked, which is when the first notification becomes possible. */
export function useNotificationPermissionPrompt(): void {
  const profile = useProfile();
  const { permission, requestPermission } = useNotificationPermission();
  const isPromptDue =
    permission === 'undetermined' && profile?.pushEnabled === true && profile.partner !== null;

  const showPrompt = useEffectEvent(requestPermission);
  useEffect(() => {
    if (isPromptDue) void showPrompt();
  }, [isPromptDue]);
}
