import { randomUUID } from 'node:crypto';

import { render, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { api } from '@/api/api';
import { App } from '@/app/App';
import { startSession } from '@/features/auth/session';
import { setUpNotifications } from '@/features/notifications/setUpNotifications';
import { createStore } from '@/store/createStore';

import { FakeDevice } from '../dev/fakes/FakeDevice';
import type { TestUser } from './factories';
import { createMemoryStorage } from './fakes/createMemoryStorage';
import { setInitialUrl } from './platform/linking';

interface RenderAppOptions {
  /** Starts signed in as this user. Without it, the device's stored session applies. */
  user?: TestUser;
  device?: FakeDevice;
  /** The deep link that launches the app. */
  url?: string;
}

let stopRunningApp: (() => void) | undefined;

export function createDevice(settings: Parameters<FakeDevice['configure']>[0] = {}) {
  const device = new FakeDevice({ createStorage: createMemoryStorage, createUuid: randomUUID });
  device.configure(settings);
  return device;
}

/** Ends the app's process. The device keeps its storage. */
export function stopApp() {
  stopRunningApp?.();
  stopRunningApp = undefined;
}

/** Launches the real app on a fake device, against the test server. */
export async function renderApp({ user, device = createDevice(), url }: RenderAppOptions = {}) {
  stopApp();
  // Responses and socket messages update components at any time, not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  setInitialUrl(url ?? null);

  const services = device.createServices(process.env.TEST_API_URL);
  const store = createStore(services);
  if (user) await store.dispatch(startSession(user.tokens));
  const disconnectNotifications = setUpNotifications(store, services);
  const view = render(<App services={services} store={store} />);

  stopRunningApp = () => {
    toast.dismiss();
    view.unmount();
    disconnectNotifications();
    store.dispatch(api.util.resetApiState());
  };
  await waitFor(() => expect(view.toJSON()).not.toBeNull());

  return { device, store, restart: () => renderApp({ device }) };
}

afterEach(stopApp);
