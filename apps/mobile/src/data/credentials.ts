import { deleteSecret, holdSecret, readSecret, watchSecret, writeSecret } from '@/platform/secureStore';

const KEY = 'payables.credentials';

export type Credentials = {
  userId: string;
  accessToken: string;
  refreshToken: string;
  /** Names a refresh whose answer has not arrived, so that the server can tell a retry from a stolen token. */
  attemptId?: string;
};

let current: Credentials | null = null;
const listeners = new Set<() => void>();

function publish(next: Credentials | null): void {
  current = next;
  listeners.forEach((listener) => listener());
}

function decode(stored: string | null): Credentials | null {
  try {
    return stored ? (JSON.parse(stored) as Credentials) : null;
  } catch {
    return null;
  }
}

export const currentCredentials = (): Credentials | null => current;

/** Reads the store afresh, since another browser tab may have written to it. */
export async function loadCredentials(): Promise<Credentials | null> {
  publish(decode(await readSecret(KEY)));
  return current;
}

export async function saveCredentials(next: Credentials): Promise<void> {
  await writeSecret(KEY, JSON.stringify(next));
  publish(next);
}

export async function dropCredentials(): Promise<void> {
  await deleteSecret(KEY);
  publish(null);
}

export function onCredentialsChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const holdCredentials = <T>(work: () => Promise<T>): Promise<T> => holdSecret(KEY, work);

export const followOtherTabs = (): (() => void) => watchSecret(KEY, () => void loadCredentials());
