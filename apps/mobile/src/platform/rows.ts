import AsyncStorage from '@react-native-async-storage/async-storage';

// Text under keys. Only data/storage uses this; everything else goes through a shelf.

export const rowKeys = (): Promise<readonly string[]> => AsyncStorage.getAllKeys();

export const readRows = async (keys: string[]): Promise<(string | null)[]> =>
  keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).map(([, text]) => text);

export const writeRow = (key: string, text: string): Promise<void> => AsyncStorage.setItem(key, text);

export async function deleteRows(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Nothing but this copy of the app can change its rows. */
export function watchRows(_onChange: (key: string) => void): () => void {
  return () => {};
}
