import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../types';
import { keychainOptions } from './secureStorage';

const STORAGE_ID = 'gavelpaw';
const ENCRYPTION_KEY_NAME = 'storageEncryptionKey';
/** Encodes to 32 base64 characters, MMKV's maximum key length for AES-256. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;

function generateEncryptionKey(): string {
  const bytes = getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTE_COUNT));
  return btoa(String.fromCharCode(...bytes));
}

function openEncryptedStorage(): MMKV {
  // getItem throws when the keychain is unreadable, so null always means that no key exists.
  let encryptionKey = SecureStore.getItem(ENCRYPTION_KEY_NAME, keychainOptions);
  if (encryptionKey === null) {
    // A file restored from another device's backup arrives without its key and cannot be read.
    deleteMMKV(STORAGE_ID);
    encryptionKey = generateEncryptionKey();
    SecureStore.setItem(ENCRYPTION_KEY_NAME, encryptionKey, keychainOptions);
  }
  return createMMKV({ id: STORAGE_ID, encryptionKey, encryptionType: 'AES-256' });
}

/** Opens on first use. While the keychain is unreadable each call throws, and the next retries. */
export function createKeyValueStorage(): KeyValueStorage {
  let storage: MMKV | undefined;
  const getStorage = (): MMKV => (storage ??= openEncryptedStorage());

  return {
    getString: (key) => getStorage().getString(key),
    set: (key, value) => {
      getStorage().set(key, value);
    },
    remove: (key) => {
      getStorage().remove(key);
    },
  };
}
