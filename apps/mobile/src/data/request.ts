import type { AxiosRequestConfig } from 'axios';
import { doubtConnection, isOnline } from './connection';
import { currentCredentials } from './credentials';
import { OFFLINE, toFailure, type ApiFailure } from './failure';
import { idempotencyKey, noteSuccess } from './idempotency';
import { renewCredentials } from './refresh';
import { apiUrl } from './serverAddress';
import { transport } from './transport';

export type ApiRequest = {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  body?: unknown;
  params?: object;
};

type Tuning = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress' | 'responseType'> & {
  /** Stands for a body that is not JSON when telling whether a POST is a repeat. */
  identity?: string;
  queued?: Queued;
};

/** A request of the outbox brings its own Idempotency-Key, and may be sent only as the user who queued it. */
export type Queued = { key: string; userId: string };

const SOMEBODY_ELSE: ApiFailure = { status: 401, message: 'Sign in again to send this.', reasons: [] };
const NOT_OUR_SERVER: ApiFailure = { status: 0, message: 'This network wants you to sign in to it.', reasons: [] };

/** These POSTs only ask a question, so there is nothing to do twice. */
const QUESTION = /\/(check|extract)$/;

/** Calls the API as the signed-in user, renewing the session once if need be. Throws an ApiFailure. */
export async function request<Answer>(call: ApiRequest, { identity, queued, ...tuning }: Tuning = {}): Promise<Answer> {
  const { url, method = 'GET', body, params } = call;
  const content = identity ?? body;
  const isPublic = url.startsWith('/auth/');
  const sentAs = isPublic ? null : currentCredentials();
  if (queued && queued.userId !== sentAs?.userId) throw SOMEBODY_ELSE;
  if (sentAs && method !== 'GET' && !isOnline()) throw OFFLINE;
  // A refusal uses up no key on the server, so a key is kept until its request succeeds.
  const needsKey = sentAs && method === 'POST' && !queued && !QUESTION.test(url);
  const key = needsKey ? await idempotencyKey(sentAs.userId, url, content) : queued?.key;

  const send = async (token?: string) => {
    const { data } = await transport.request<Answer>({
      ...tuning,
      url: apiUrl(url),
      method,
      params,
      data: body ?? (method === 'POST' ? {} : undefined),
      headers: { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': key },
    });
    // A hotel's Wi-Fi page also answers 200.
    if (typeof data === 'string' && /^\s*<(!doctype html|html)/i.test(data)) throw NOT_OUR_SERVER;
    if (queued && typeof data !== 'object') throw NOT_OUR_SERVER;
    if (sentAs && method !== 'GET') await noteSuccess(sentAs.userId, url, content);
    return data;
  };

  try {
    return await send(sentAs?.accessToken).catch(async (error: unknown) => {
      if (!sentAs || toFailure(error).status !== 401) throw error;
      const renewed = await renewCredentials(sentAs.accessToken);
      if (renewed?.userId !== sentAs.userId) throw error;
      return send(renewed.accessToken);
    });
  } catch (error) {
    const failure = toFailure(error);
    if (failure.status === 0 && !tuning.signal?.aborted) doubtConnection();
    throw failure.status === 0 && !isOnline() ? OFFLINE : failure;
  }
}
