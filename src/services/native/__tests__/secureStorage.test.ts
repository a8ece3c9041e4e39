import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('writes values that are readable while the phone is locked and stay out of backups', async () => {
  await secureStorage.set('tokens', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the keychain is unreadable, instead of reporting a missing key', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Interaction not allowed'));

  await expect(secureStorage.get('tokens')).rejects.toThrow('Interaction not allowed');
});
