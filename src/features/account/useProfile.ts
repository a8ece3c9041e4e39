import { useEffect, useEffectEvent } from 'react';

import { api } from '@/api/api';
import type { Profile } from '@/api/generated';
import { useIsForeground } from '@/hooks/useIsForeground';
import type { StorageKey } from '@/services/ScopedStorage';

import { useAccountStorage } from './AccountStorageContext';
import { getDeviceTimeZone } from './timeZone';

export const PROFILE_KEY: StorageKey<Profile> = { name: 'profile' };

/** The server's profile, or the last stored one until it loads. */
export function useProfile(): Profile | undefined {
  const storage = useAccountStorage();
  const { data } = api.useGetProfileQuery();
  return data ?? storage.get(PROFILE_KEY);
}

/** Stores the profile for offline starts, and keeps its time zone equal to the device's. */
export function useProfileSync(): void {
  const storage = useAccountStorage();
  const isForeground = useIsForeground();
  const { data: profile } = api.useGetProfileQuery();
  const [updateProfile] = api.useUpdateProfileMutation();

  useEffect(() => {
    if (profile) storage.set(PROFILE_KEY, profile);
  }, [storage, profile]);

  // Runs once per foreground, so that two devices in different zones do not alternate forever.
  const updateTimeZone = useEffectEvent(() => {
    const timeZone = getDeviceTimeZone();
    if (timeZone !== profile?.timeZone) void updateProfile({ timeZone });
  });
  const isLoaded = profile !== undefined;
  useEffect(() => {
    if (isForeground && isLoaded) updateTimeZone();
  }, [isForeground, isLoaded]);
}
