import type { SecureStorage } from '@shared/lib/device/types';

const KEY_PREFIX = 'fake-secure-storage/';

/** Stores the values unencrypted in localStorage, instead of the keychain. */
export const fakeSecureStorage: SecureStorage = {
    getItem: async key => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
};
