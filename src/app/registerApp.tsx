import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { setUpNotifications } from '@/features/notifications/setUpNotifications';
import type { Services } from '@/services/types';
import { createStore } from '@/store/createStore';

import { App } from './App';

export function registerApp(services: Services): void {
  const store = createStore(services);
  setUpNotifications(store, services);
  // The default probes a Google address every minute, and the app needs only `isConnected`.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} store={store} />);
}
