import { deleteSecret, readSecret, watchSecret, writeSecret } from '@/platform/secureStore';
import { randomKey } from './randomKey';
import { serverAddress } from './serverAddress';

const KEY = 'payables.credentials';

export type Credentials = {
  userId: string;
  accessToken: string;
  refreshToken: string;
  /**
   * Sent with the refresh token, so that the server can tell a retry from a theft. It is chosen before it is needed,
   * which lets two browser tabs refresh at the same moment and get the same answer.
   */
  attemptId: string;
  /** On iOS the keychain outlasts the app and its chosen address, and tokens must never go to another server. */
  server?: string;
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
  const stored = decode(await readSecret(KEY));
  publish(stored?.server && stored.server !== serverAddress() ? null : stored);
  return current;
}

export async function saveCredentials(tokens: Omit<Credentials, 'attemptId'>): Promise<Credentials> {
  const next = { ...tokens, attemptId: randomKey(), server: serverAddress() };
  await writeSecret(KEY, JSON.stringify(next));
  publish(next);
  return next;
}

export async function dropCredentials(): Promise<void> {
  await deleteSecret(KEY);
  publish(null);
}

export function onCredentialsChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const followOtherTabs = (): (() => void) => watchSecret(KEY, () => void loadCredentials());
