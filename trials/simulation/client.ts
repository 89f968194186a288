// How the simulation's people reach a server.
import { setTimeout as pause } from 'node:timers/promises';
import type { Session } from '@payables/domain';

export const PASSWORD = 'copper-lantern-orchard-58';
export const PIN = '481516';

const GIVE_UP_AFTER_MS = 120_000;
const ANSWER_WITHIN_MS = 60_000;
const BOUNDARY = 'simulation-7f3a9c';

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  url: string;
  headers: Record<string, string>;
  payload?: Buffer<ArrayBuffer> | string;
}
export type Transport = (call: Call) => Promise<{ status: number; bytes: Buffer }>;

export interface Request {
  method?: Call['method'];
  path: string;
  body?: object;
  file?: Buffer;
  key?: string;
}
export interface Login {
  email: string;
  token: string;
}
export type Reply = Awaited<ReturnType<typeof send>>;

/** Takes the servers in turn. A call that gets no answer, or a 503, goes unchanged to the next. */
export function overHttp(urls: string[], onRetry?: (call: Call) => void): Transport {
  let turn = 0;
  return async (call) => {
    const deadline = Date.now() + GIVE_UP_AFTER_MS;
    for (let tries = 1; ; tries++) {
      try {
        const { method, headers, payload } = call;
        const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
        const reply = await fetch(`${urls[turn++ % urls.length]}${call.url}`, {
          method,
          headers,
          body: payload,
          signal,
        });
        const bytes = Buffer.from(await reply.arrayBuffer());
        if (reply.status !== 503 || Date.now() > deadline) return { status: reply.status, bytes };
      } catch (error) {
        if (Date.now() > deadline) throw error;
      }
      if (tries === 1) onRetry?.(call);
      if (tries >= urls.length) await pause(50);
    }
  };
}

function encode({ body, file }: Request) {
  if (!file) return body && { type: 'application/json', payload: JSON.stringify(body) };
  const head = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n`;
  return {
    type: `multipart/form-data; boundary=${BOUNDARY}`,
    payload: Buffer.concat([Buffer.from(head), file, Buffer.from(`\r\n--${BOUNDARY}--\r\n`)]),
  };
}

/** Answers whatever the status. A session that has run out is renewed on the way. */
export async function send(transport: Transport, login: Login | null, request: Request) {
  const { method = 'POST', path, key } = request;
  const content = encode(request);
  const call = () =>
    transport({
      method,
      url: `/api${path}`,
      payload: content?.payload,
      headers: {
        ...(login && { authorization: `Bearer ${login.token}` }),
        ...(content && { 'content-type': content.type }),
        ...(key && { 'idempotency-key': key }),
      },
    });
  let { status, bytes } = await call();
  if (status === 401 && login) {
    login.token = (await signIn(transport, login.email)).accessToken;
    ({ status, bytes } = await call());
  }
  return { status, bytes, ok: status < 300, json: <Body>() => JSON.parse(bytes.toString()) as Body };
}

/** For a request that has no reason to be refused. */
export async function demand(transport: Transport, login: Login | null, request: Request): Promise<Reply> {
  const reply = await send(transport, login, request);
  if (!reply.ok) throw new Error(`${request.method ?? 'POST'} ${request.path} gave ${reply.status}: ${reply.bytes}`);
  return reply;
}

export const signIn = async (transport: Transport, email: string): Promise<Session> =>
  (await demand(transport, null, { path: '/auth/sign-in', body: { email, password: PASSWORD } })).json();
