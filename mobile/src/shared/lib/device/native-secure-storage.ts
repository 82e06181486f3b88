import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './types';

// AFTER_FIRST_UNLOCK lets the background task read the session token and the encryption keys on a locked phone.
// THIS_DEVICE_ONLY keeps them out of backups.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorage = {
    getItem: key => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    removeItem: key => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
