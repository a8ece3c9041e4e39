import { act } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
const failingRoutes = new Set<string>();
let isConnected = true;

/** The app's requests in this test, as "METHOD /path". */
export const requestLog: string[] = [];

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Stands in for NetInfo's hook, whose own mock never re-renders. */
export function useNetInfo() {
  return { isConnected: useSyncExternalStore(subscribe, () => isConnected) };
}

/** While offline, NetInfo says so and each of the app's requests fails. */
export function setIsOffline(isOffline: boolean) {
  act(() => {
    isConnected = !isOffline;
    listeners.forEach((listener) => listener());
  });
}

/** Fails requests to `route`, such as "GET /me", until the returned function is called. */
export function failRequests(route: string) {
  failingRoutes.add(route);
  return () => failingRoutes.delete(route);
}

export function resetNetwork() {
  isConnected = true;
  failingRoutes.clear();
  requestLog.length = 0;
  axios.defaults.adapter = (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    requestLog.push(route);
    return isConnected && !failingRoutes.has(route)
      ? axios.getAdapter('http')(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  };
}
