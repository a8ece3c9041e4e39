import { use, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { IsLockedContext } from './IsLockedContext';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False in the background and behind the app lock. The iOS `inactive` state counts as foreground. */
export function useIsForeground(): boolean {
  const isLocked = use(IsLockedContext);
  const isActive = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  return isActive && !isLocked;
}
