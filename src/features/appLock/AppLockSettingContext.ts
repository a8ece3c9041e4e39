import { createContext, use } from 'react';

export interface AppLockSetting {
  isEnabled: boolean;
  /** Changes the setting only if the phone's owner authenticates. */
  requestChange: (isEnabled: boolean) => Promise<void>;
}

export const AppLockSettingContext = createContext<AppLockSetting | null>(null);

export function useAppLockSetting(): AppLockSetting {
  const setting = use(AppLockSettingContext);
  if (!setting) throw new Error('useAppLockSetting requires an enclosing AppLockGate');
  return setting;
}
