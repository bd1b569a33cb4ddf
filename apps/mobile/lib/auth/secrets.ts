import * as SecureStore from 'expo-secure-store';

// The location task reads the session while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string) => SecureStore.getItemAsync(key, OPTIONS);

export const writeSecret = (key: string, value: string | null) =>
  value === null
    ? SecureStore.deleteItemAsync(key, OPTIONS)
    : SecureStore.setItemAsync(key, value, OPTIONS);
