import { act } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
const failingRoutes = new Set<string>();
const droppedResponseRoutes = new Set<string>();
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

/** Like `failRequests`, but each request reaches the server before it fails. */
export function dropResponses(route: string) {
  droppedResponseRoutes.add(route);
  return () => droppedResponseRoutes.delete(route);
}

export function resetNetwork() {
  isConnected = true;
  failingRoutes.clear();
  droppedResponseRoutes.clear();
  requestLog.length = 0;
  axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    requestLog.push(route);
    if (!isConnected || failingRoutes.has(route)) throw networkError;

    const response = axios.getAdapter('http')(config);
    if (!droppedResponseRoutes.has(route)) return response;
    await Promise.allSettled([response]);
    throw networkError;
  };
}
