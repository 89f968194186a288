import { serverInfoSchema } from '@payables/domain';
import { homeServer } from '@/platform/homeServer';
import { DEVICE, shelf } from './storage/shelf';
import { transport } from './transport';

const stored = shelf<string>('server');
let chosen: string | undefined;

export const serverAddress = (): string => chosen ?? homeServer();

export const apiUrl = (path: string): string => `${serverAddress()}/api${path}`;

export async function loadServerAddress(): Promise<void> {
  chosen = await stored.read(DEVICE, 'address');
}

export async function saveServerAddress(address: string): Promise<void> {
  await stored.write(DEVICE, 'address', address);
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
