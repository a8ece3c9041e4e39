import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsLockedContext } from '@/hooks/IsLockedContext';
import { ServicesContext, useServices } from '@/services/ServicesContext';

import { AppLockSettingContext } from './AppLockSettingContext';
import { LockScreen } from './LockScreen';
import { SystemUiTracker } from './SystemUiTracker';
import { useAppLock } from './useAppLock';

/** Mounts `children` at the first unlock. A later lock covers them and keeps their state. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const [systemUiTracker] = useState(() => new SystemUiTracker(services));
  const { status, setting, unlock } = useAppLock(systemUiTracker);
  const isLocked = status !== 'unlocked';

  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={styles.content}>
        <ServicesContext value={systemUiTracker.services}>
          <AppLockSettingContext value={setting}>
            <IsLockedContext value={isLocked}>
              {status !== 'lockedSinceLaunch' && children}
            </IsLockedContext>
          </AppLockSettingContext>
        </ServicesContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen onUnlock={unlock} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
