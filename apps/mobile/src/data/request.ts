import type { AxiosRequestConfig } from 'axios';
import { currentCredentials } from './credentials';
import { toFailure } from './failure';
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
};

/** Calls the API as the signed-in user, renewing the session once if need be. Throws an ApiFailure. */
export async function request<Answer>(call: ApiRequest, { identity, ...tuning }: Tuning = {}): Promise<Answer> {
  const { url, method = 'GET', body, params } = call;
  const content = identity ?? body;
  const isPublic = url.startsWith('/auth/');
  // A refusal uses up no key on the server, so a key is kept until its request succeeds.
  const key = method === 'POST' && !isPublic ? idempotencyKey(url, content) : undefined;

  const send = async (token?: string) => {
    const { data } = await transport.request<Answer>({
      ...tuning,
      url: apiUrl(url),
      method,
      params,
      data: body ?? (method === 'POST' ? {} : undefined),
      headers: { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': key },
    });
    if (method !== 'GET') noteSuccess(url, content);
    return data;
  };

  const sentAs = isPublic ? null : currentCredentials();
  try {
    return await send(sentAs?.accessToken).catch(async (error: unknown) => {
      if (!sentAs || toFailure(error).status !== 401) throw error;
      const renewed = await renewCredentials(sentAs.accessToken);
      if (renewed?.userId !== sentAs.userId) throw error;
      return send(renewed.accessToken);
    });
  } catch (error) {
    throw toFailure(error);
  }
}
