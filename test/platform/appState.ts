import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

/** Replaces React Native's inert AppState mock with one that emits changes. */
export function resetAppState() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function setAppState(state: AppStateStatus) {
  act(() => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  });
}
