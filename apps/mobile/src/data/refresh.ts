import { dropCredentials, loadCredentials, saveCredentials, type Credentials } from './credentials';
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
  underWay ??= renew(refusedToken).finally(() => {
    underWay = null;
  });
  return underWay;
}

async function renew(refusedToken: string): Promise<Credentials | null> {
  const stored = await loadCredentials();
  if (stored?.accessToken !== refusedToken) return stored;

  const pair = await exchange(stored);

  // A sign-out, or another tab, may have got there while the request was out.
  const latest = await loadCredentials();
  if (latest?.refreshToken !== stored.refreshToken) return latest;

  if (!pair) {
    await dropCredentials();
    return null;
  }
  return saveCredentials({ userId: stored.userId, ...pair });
}

async function exchange({ refreshToken, attemptId }: Credentials): Promise<TokenPair | null> {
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
