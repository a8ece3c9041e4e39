import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { showToast } from '@/components/showToast';
import { useAccountStorage } from '@/features/account/AccountStorageContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { StorageKey } from '@/services/ScopedStorage';

import type { AppLockSetting } from './AppLockSettingContext';
import type { SystemUiTracker } from './SystemUiTracker';
import { useLockTrigger } from './useLockTrigger';

const APP_LOCK_KEY: StorageKey<boolean> = { name: 'isAppLockEnabled' };

interface AppLock {
  status: 'lockedSinceLaunch' | 'locked' | 'unlocked';
  setting: AppLockSetting;
  unlock: () => void;
}

export function useAppLock(systemUiTracker: SystemUiTracker): AppLock {
  const { t } = useTranslation('appLock');
  const storage = useAccountStorage();
  const { deviceLock } = systemUiTracker.services;
  const [isEnabled, setIsEnabled] = useState(() => storage.get(APP_LOCK_KEY) ?? false);
  const [status, setStatus] = useState<AppLock['status']>(
    isEnabled ? 'lockedSinceLaunch' : 'unlocked',
  );

  function saveSetting(value: boolean) {
    storage.set(APP_LOCK_KEY, value);
    setIsEnabled(value);
  }

  const unlockAction = useAsyncAction(async () => {
    if (!(await deviceLock.isAvailable())) {
      // Removing the passcode requires the passcode, so this admits nobody but the owner.
      saveSetting(false);
      setStatus('unlocked');
      showToast('info', t('turnedOff'));
    } else if (await deviceLock.authenticate(t('unlockPrompt'))) {
      setStatus('unlocked');
    }
  });

  async function requestChange(value: boolean) {
    if (!(await deviceLock.isAvailable())) {
      if (value) showToast('info', t('unavailable'));
      saveSetting(false);
    } else if (await deviceLock.authenticate(t(value ? 'enablePrompt' : 'disablePrompt'))) {
      saveSetting(value);
    }
  }

  function promptIfEnabled() {
    if (isEnabled) unlockAction.run();
  }

  useLockTrigger({
    systemUiTracker,
    onLeave: () => {
      if (isEnabled && status === 'unlocked') setStatus('locked');
    },
    onReturn: promptIfEnabled,
  });

  const promptAtLaunch = useEffectEvent(promptIfEnabled);
  useEffect(() => {
    if (AppState.currentState !== 'background') promptAtLaunch();
  }, []);

  useEffect(() => {
    if (!isEnabled) return;
    void deviceLock.setAppSwitcherProtection(true);
    // On Android the call rejects when the activity is already destroyed, and its flag with it.
    return () => void deviceLock.setAppSwitcherProtection(false).catch(() => undefined);
  }, [deviceLock, isEnabled]);

  return { status, setting: { isEnabled, requestChange }, unlock: unlockAction.run };
}
