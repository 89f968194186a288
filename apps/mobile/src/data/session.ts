import type { Session, resetPasswordBody, signInBody, signUpBody } from '@payables/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { api } from './api';
import { watchConnection } from './connection';
import {
  currentCredentials,
  dropCredentials,
  loadCredentials,
  onCredentialsChange,
  saveCredentials,
} from './credentials';
import { accountApi, fetchAccount, type Account } from './endpoints/account';
import { forgetIdempotencyKeys } from './idempotency';
import { request } from './request';
import { loadServerAddress, saveServerAddress } from './serverAddress';
import { sessionClosed, sessionOpened } from './sessionSlice';
import { store } from './store';

/** The last known user and company, so that the app opens at once, and opens offline. */
const ACCOUNT_KEY = 'payables.account';

const openAccount = () => store.getState().session.account;

function open(account: Account): void {
  store.dispatch(sessionOpened(account));
  // The subscription keeps the role and the company's rules fresh until close() resets the cache.
  void store.dispatch(accountApi.endpoints.account.initiate(undefined, { forceRefetch: true }));
}

function close(): void {
  store.dispatch(sessionClosed());
  store.dispatch(api.util.resetApiState());
  forgetIdempotencyKeys();
}

async function rememberedAccount(userId: string): Promise<Account | null> {
  const account = JSON.parse((await AsyncStorage.getItem(ACCOUNT_KEY)) ?? 'null') as Account | null;
  return account?.user.id === userId ? account : null;
}

export async function restoreSession(): Promise<void> {
  try {
    await loadServerAddress();
    watchConnection();
    const credentials = await loadCredentials();
    if (credentials) return open((await rememberedAccount(credentials.userId)) ?? (await fetchAccount()));
  } catch {
    // With nothing remembered and no server to ask, sign-in is the only screen that can be shown.
  }
  store.dispatch(sessionClosed());
}

/** Closes the session when its tokens go, here or in another tab, and keeps the remembered account current. */
export function followSession(): () => void {
  const stopCredentials = onCredentialsChange(() => {
    const account = openAccount();
    if (account && account.user.id !== currentCredentials()?.userId) close();
  });
  let remembered = openAccount();
  const stopStore = store.subscribe(() => {
    if (openAccount() === remembered) return;
    remembered = openAccount();
    void (remembered
      ? AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(remembered))
      : AsyncStorage.removeItem(ACCOUNT_KEY));
  });
  return () => {
    stopCredentials();
    stopStore();
  };
}

async function enter(url: string, body: object): Promise<void> {
  const { accessToken, refreshToken, user } = await request<Session>({ url, method: 'POST', body });
  await saveCredentials({ userId: user.id, accessToken, refreshToken });
  open(await fetchAccount());
}

export const signIn = (body: z.infer<typeof signInBody>) => enter('/auth/sign-in', body);

export const signUp = (body: z.infer<typeof signUpBody>) => enter('/auth/sign-up', body);

export const resetPassword = (body: z.infer<typeof resetPasswordBody>) => enter('/auth/reset-password', body);

/** Works offline too: the tokens leave this device whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  const refreshToken = currentCredentials()?.refreshToken;
  await dropCredentials();
  if (refreshToken) request({ url: '/auth/sign-out', method: 'POST', body: { refreshToken } }).catch(() => undefined);
}

/** Tokens go first, so that one server's are never sent to another. */
export async function switchServer(address: string): Promise<void> {
  await dropCredentials();
  await saveServerAddress(address);
  watchConnection();
}
