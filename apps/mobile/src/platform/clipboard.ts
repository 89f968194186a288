import { setStringAsync } from 'expo-clipboard';

/** Gives false where a browser refuses. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text).catch(() => false);
