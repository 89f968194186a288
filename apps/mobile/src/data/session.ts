import type { Session, resetPasswordBody, signInBody, signUpBody } from '@payables/domain';
import type * as z from 'zod';
import { clearPictureCache } from '@/platform/pictureCache';
import { api } from './api';
import { clearAnswers, loadAnswers } from './cache/answers';
import { restoreAnswers } from './cache/middleware';
import { watchConnection } from './connection';
import {
  currentCredentials,
  dropCredentials,
  loadCredentials,
  onCredentialsChange,
  saveCredentials,
} from './credentials';
import { accountApi, fetchAccount, type Membership } from './endpoints/account';
import { forgetIdempotencyKeys, loadIdempotencyKeys } from './idempotency';
import { resumeWork, storedWork } from './outbox/follow';
import { request } from './request';
import { loadServerAddress, saveServerAddress } from './serverAddress';
import { sessionClosed, sessionOpened } from './sessionSlice';
import { DEVICE, shelf, showStorageFailure } from './storage/shelf';
import { store } from './store';

/** The last known user and company, so that the app opens at once, and opens offline. */
const lastAccount = shelf<Membership>('account');

const openAccount = () => store.getState().session.account;

let clearing: Promise<unknown> = Promise.resolve();

/** Unsent work stays, under its user's id, for their next sign-in. */
function clearDevice(): void {
  clearing = Promise.all([clearAnswers(), lastAccount.clear(), clearPictureCache()]).catch(showStorageFailure);
}

async function open(account: Membership): Promise<void> {
  const userId = account.user.id;
  await clearing;
  // With storage out of order the app still works online, and says so.
  const [work] = (await Promise.all([storedWork(userId), loadAnswers(userId), loadIdempotencyKeys(userId)]).catch(
    showStorageFailure,
  )) ?? [{}];
  store.dispatch(restoreAnswers());
  store.dispatch(sessionOpened(account));
  resumeWork(userId, work);
  // The subscription keeps the role and the company's rules fresh until close() resets the cache.
  void store.dispatch(accountApi.endpoints.account.initiate(undefined, { forceRefetch: true }));
}

function close(): void {
  store.dispatch(sessionClosed());
  store.dispatch(api.util.resetApiState());
  forgetIdempotencyKeys();
  clearDevice();
}

async function rememberedAccount(userId: string): Promise<Membership | null> {
  const account = await lastAccount.read(DEVICE, 'last').catch(showStorageFailure);
  return account?.user.id === userId ? account : null;
}

export async function restoreSession(): Promise<void> {
  try {
    await loadServerAddress().catch(showStorageFailure);
    watchConnection();
    const credentials = await loadCredentials();
    if (credentials) return await open((await rememberedAccount(credentials.userId)) ?? (await fetchAccount()));
    clearDevice();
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
    if (remembered) lastAccount.write(DEVICE, 'last', remembered).catch(showStorageFailure);
  });
  return () => {
    stopCredentials();
    stopStore();
  };
}

async function enter(url: string, body: object): Promise<void> {
  const { accessToken, refreshToken, user } = await request<Session>({ url, method: 'POST', body });
  await saveCredentials({ userId: user.id, accessToken, refreshToken });
  await open(await fetchAccount());
}

export const signIn = (body: z.infer<typeof signInBody>) => enter('/auth/sign-in', body);

export const signUp = (body: z.infer<typeof signUpBody>) => enter('/auth/sign-up', body);

/** Accepts an invite as whoever is signed in. */
export async function joinCompany(token: string): Promise<void> {
  await request({ url: '/me/join', method: 'POST', body: { token } });
  store.dispatch(sessionOpened(await fetchAccount()));
}

export const resetPassword = (body: z.infer<typeof resetPasswordBody>) => enter('/auth/reset-password', body);

/** Works offline too: the tokens leave this device whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  const refreshToken = currentCredentials()?.refreshToken;
  await dropCredentials();
  await clearing;
  if (refreshToken) request({ url: '/auth/sign-out', method: 'POST', body: { refreshToken } }).catch(() => undefined);
}

/** Tokens go first, so that one server's are never sent to another. */
export async function switchServer(address: string): Promise<void> {
  await dropCredentials();
  await saveServerAddress(address);
  watchConnection();
}
