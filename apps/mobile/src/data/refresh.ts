import { randomKey } from './randomKey';
import { dropCredentials, holdCredentials, loadCredentials, saveCredentials, type Credentials } from './credentials';
import { toFailure } from './failure';
import { apiUrl } from './serverAddress';
import { transport } from './transport';

type TokenPair = Pick<Credentials, 'accessToken' | 'refreshToken'>;

let underWay: Promise<Credentials | null> | null = null;

/**
 * Replaces an access token that the server refused. All callers share one request, since a refresh token works once.
 * Gives null when the session has ended. Any other failure is thrown and leaves the session as it was.
 */
export function renewCredentials(refusedToken: string): Promise<Credentials | null> {
  underWay ??= holdCredentials(() => renew(refusedToken)).finally(() => {
    underWay = null;
  });
  return underWay;
}

async function renew(refusedToken: string): Promise<Credentials | null> {
  const stored = await loadCredentials();
  if (stored?.accessToken !== refusedToken) return stored;

  const attemptId = stored.attemptId ?? randomKey();
  await saveCredentials({ ...stored, attemptId });
  const pair = await exchange(stored.refreshToken, attemptId);

  // A sign-out, or a tab without Web Locks, may have got there while the request was out.
  const latest = await loadCredentials();
  if (latest?.refreshToken !== stored.refreshToken) return latest;

  if (!pair) {
    await dropCredentials();
    return null;
  }
  const renewed = { userId: stored.userId, accessToken: pair.accessToken, refreshToken: pair.refreshToken };
  await saveCredentials(renewed);
  return renewed;
}

async function exchange(refreshToken: string, attemptId: string): Promise<TokenPair | null> {
  try {
    const { data } = await transport.post<Partial<TokenPair>>(apiUrl('/auth/refresh'), { refreshToken, attemptId });
    // A hotel's Wi-Fi page also answers 200.
    if (!data.accessToken || !data.refreshToken) throw new Error('The answer holds no tokens');
    return { accessToken: data.accessToken, refreshToken: data.refreshToken };
  } catch (error) {
    if (toFailure(error).status === 401) return null;
    throw error;
  }
}
