import { serverInfoSchema } from '@payables/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { homeServer } from '@/platform/homeServer';
import { transport } from './transport';

const KEY = 'payables.server';
let chosen: string | null = null;

export const serverAddress = (): string => chosen ?? homeServer();

export const apiUrl = (path: string): string => `${serverAddress()}/api${path}`;

export async function loadServerAddress(): Promise<void> {
  chosen = await AsyncStorage.getItem(KEY);
}

export async function saveServerAddress(address: string): Promise<void> {
  await AsyncStorage.setItem(KEY, address);
  chosen = address;
}

/** Accepts an address as people type it: without a scheme, or with a slash or /api at the end. */
export function tidyServerAddress(typed: string): string {
  const address = typed.trim().replace(/(\/api)?\/*$/, '');
  return /^https?:\/\//i.test(address) ? address : `https://${address}`;
}

export const serverAnswers = (address: string): Promise<boolean> =>
  transport.get<unknown>(`${address}/api/server`, { timeout: 8000 }).then(
    ({ data }) => serverInfoSchema.safeParse(data).success,
    () => false,
  );
