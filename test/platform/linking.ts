import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

const listeners = new Set<(event: { url: string }) => void>();

export function setInitialUrl(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

/** Replaces React Native's inert Linking mock with one that emits URLs. */
export function resetLinking() {
  setInitialUrl(null);
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

/** Opens a deep link while the app is running. */
export function openUrl(url: string) {
  act(() => listeners.forEach((listener) => listener({ url })));
}
