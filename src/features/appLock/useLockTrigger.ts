import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';

import type { SystemUiTracker } from './SystemUiTracker';

/** Longer than this behind a share sheet or prompt counts as having left the app. */
export const MAX_SYSTEM_UI_DURATION_MS = 60_000;

interface LockTriggerOptions {
  systemUiTracker: SystemUiTracker;
  /** Called when the user leaves, so that the lock screen is drawn before they return. */
  onLeave: () => void;
  /** Called when the app becomes active after `onLeave`. */
  onReturn: () => void;
}

/**
 * Tells leaving the app from system UI that the app opened. iOS reports such UI as `inactive`,
 * but Android reports it as `background`, like leaving.
 */
export function useLockTrigger({ systemUiTracker, onLeave, onReturn }: LockTriggerOptions): void {
  const handleLeave = useEffectEvent(onLeave);
  const handleReturn = useEffectEvent(onReturn);

  useEffect(() => {
    // iOS also mounts the app in the background, to run its task.
    let backgroundPeriod =
      AppState.currentState === 'background' ? { startedAt: Date.now(), isSystemUi: false } : null;

    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        const isSystemUi = Platform.OS === 'android' && systemUiTracker.isOpen();
        backgroundPeriod = { startedAt: Date.now(), isSystemUi };
        if (!isSystemUi) handleLeave();
      } else if (state === 'active' && backgroundPeriod) {
        const { startedAt, isSystemUi } = backgroundPeriod;
        backgroundPeriod = null;
        if (isSystemUi && Date.now() - startedAt <= MAX_SYSTEM_UI_DURATION_MS) return;
        if (isSystemUi) handleLeave();
        handleReturn();
      }
    });
    return () => subscription.remove();
  }, [systemUiTracker]);
}
