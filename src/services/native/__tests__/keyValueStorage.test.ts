import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import { createKeyValueStorage } from '../keyValueStorage';

jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => jest.requireActual('node:crypto').randomFillSync(array),
}));
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), deleteMMKV: jest.fn() }));

const keychain = new Map();

function failNextKeychainRead() {
  jest.mocked(SecureStore.getItem).mockImplementationOnce(() => {
    throw new Error('Interaction not allowed');
  });
}

function getEncryptionKeys() {
  return jest.mocked(createMMKV).mock.calls.map(([configuration]) => configuration.encryptionKey);
}

beforeEach(() => {
  keychain.clear();
  jest.mocked(SecureStore.getItem).mockImplementation((key) => keychain.get(key) ?? null);
  jest.mocked(SecureStore.setItem).mockImplementation((key, value) => keychain.set(key, value));
  jest.mocked(createMMKV).mockImplementation(() => {
    const entries = new Map();
    return {
      getString: (key) => entries.get(key),
      set: (key, value) => entries.set(key, value),
      remove: (key) => entries.delete(key),
    };
  });
});

test('returns a value until it is removed', () => {
  const storage = createKeyValueStorage();

  storage.set('draft', 'text');
  const storedValue = storage.getString('draft');
  storage.remove('draft');

  expect([storedValue, storage.getString('draft')]).toEqual(['text', undefined]);
});

test('encrypts with a 32-byte key, the maximum for AES-256', () => {
  createKeyValueStorage().set('draft', 'text');

  expect(createMMKV).toHaveBeenCalledWith(expect.objectContaining({ encryptionType: 'AES-256' }));
  expect(Buffer.byteLength(getEncryptionKeys()[0])).toBe(32);
});

test('generates a different key for each installation', () => {
  createKeyValueStorage().getString('draft');
  keychain.clear();

  createKeyValueStorage().getString('draft');

  expect(new Set(getEncryptionKeys()).size).toBe(2);
});

test('keeps the key and the file when a keychain read fails', () => {
  failNextKeychainRead();

  expect(() => createKeyValueStorage().getString('draft')).toThrow('Interaction not allowed');

  expect(SecureStore.setItem).not.toHaveBeenCalled();
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('opens with the stored key once the keychain is readable again', () => {
  createKeyValueStorage().getString('draft');
  const storage = createKeyValueStorage();
  failNextKeychainRead();
  expect(() => storage.getString('draft')).toThrow();

  storage.getString('draft');

  const [firstKey, secondKey] = getEncryptionKeys();
  expect(secondKey).toBe(firstKey);
});

test('deletes a file whose key is missing from the keychain', () => {
  createKeyValueStorage().getString('draft');

  expect(deleteMMKV).toHaveBeenCalledWith('gavelpaw');
});
