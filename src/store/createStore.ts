import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { api } from '@/api/api';
import type { ApiDependencies } from '@/api/baseApi';
import { createHttpClient } from '@/api/httpClient';
import { TokenManager } from '@/api/TokenManager';
import { createDeviceStorage, type ScopedStorage, type StorageKey } from '@/services/ScopedStorage';
import type { Services } from '@/services/types';

import {
  initialSessionState,
  sessionExpired,
  sessionSlice,
  type SessionState,
} from './sessionSlice';

// The keychain outlives an uninstall and this key does not, so a reinstall starts signed out.
const SESSION_KEY: StorageKey<SessionState> = { name: 'session' };

const rootReducer = combineSlices(sessionSlice, api);

export type RootState = ReturnType<typeof rootReducer>;

interface ThunkDependencies extends ApiDependencies {
  services: Services;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

/** Persists the session, and empties the API cache when the user changes. */
function createSessionMiddleware(deviceStorage: ScopedStorage) {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    predicate: (_action, state, previousState) => state.session !== previousState.session,
    effect: (_action, listenerApi) => {
      const { session } = listenerApi.getState();
      deviceStorage.set(SESSION_KEY, session);
      if (session.userId !== listenerApi.getOriginalState().session.userId) {
        listenerApi.dispatch(api.util.resetApiState());
      }
    },
  });
  return listener.middleware;
}

export function createStore(services: Services) {
  const deviceStorage = createDeviceStorage(services.keyValueStorage);
  const httpClient = createHttpClient(services.apiUrl);
  const tokenManager: TokenManager = new TokenManager(httpClient, services.secureStorage, () => {
    store.dispatch(sessionExpired());
  });
  const extraArgument: ThunkDependencies = { services, httpClient, tokenManager };

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { session: deviceStorage.get(SESSION_KEY) ?? initialSessionState },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument } })
        .prepend(createSessionMiddleware(deviceStorage))
        .concat(api.middleware),
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
