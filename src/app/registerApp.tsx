import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { setUpNotifications } from '@/features/notifications/setUpNotifications';
import type { Services } from '@/services/types';
import { createStore } from '@/store/createStore';

import { App } from './App';

export function registerApp(services: Services): void {
  const store = createStore(services);
  setUpNotifications(store, services);
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} store={store} />);
}
