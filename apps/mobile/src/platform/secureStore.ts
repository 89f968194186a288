import * as SecureStore from 'expo-secure-store';

// Kept out of backups, so that a restored phone cannot replay another phone's session.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options);

export const writeSecret = (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value, options);

export const deleteSecret = (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options);

/** Nothing but this copy of the app can change its keychain. */
export function watchSecret(_key: string, _onChange: () => void): () => void {
  return () => {};
}
