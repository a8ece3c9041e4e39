import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { IsLockedContext } from '@/hooks/IsLockedContext';
import { ServicesContext, useServices } from '@/services/ServicesContext';

import { AppLockSettingContext } from './AppLockSettingContext';
import { LockScreen } from './LockScreen';
import { SystemUiTracker } from './SystemUiTracker';
import { useAppLock } from './useAppLock';

/** iOS presents a share sheet above the root view, so only a window overlay covers an open one. */
function LockOverlay({ children }: { children: ReactNode }) {
  const content = <View style={StyleSheet.absoluteFill}>{children}</View>;
  return Platform.OS === 'ios' ? <FullWindowOverlay>{content}</FullWindowOverlay> : content;
}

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
        <LockOverlay>
          <LockScreen onUnlock={unlock} />
        </LockOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
