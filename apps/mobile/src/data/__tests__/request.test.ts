import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { writeSecret } from '@/platform/secureStore';
import { currentCredentials, dropCredentials, loadCredentials, saveCredentials } from '../credentials';
import { forgetIdempotencyKeys } from '../idempotency';
import { request } from '../request';
import { transport } from '../transport';

type Call = { path: string; token: unknown; key: unknown; body: Record<string, string> };
type Reply = { status: number; data?: unknown } | 'lost';

const stale = { userId: 'ada', accessToken: 'stale', refreshToken: 'first' };
const renewed = { status: 200, data: { accessToken: 'fresh', refreshToken: 'second' } };
let calls: Call[];

function serve(answer: (call: Call) => Reply | Promise<Reply>) {
  transport.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const call = {
      path: config.url?.split('/api')[1] ?? '',
      token: config.headers.Authorization,
      key: config.headers['Idempotency-Key'],
      body: JSON.parse(config.data ?? '{}'),
    };
    calls.push(call);
    const reply = await answer(call);
    if (reply === 'lost') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const response = { data: undefined, ...reply, statusText: '', headers: {}, config };
    if (reply.status >= 400) throw new AxiosError('Refused', undefined, config, undefined, response);
    return response;
  };
}

const serveWithRefresh = (refresh: () => Reply | Promise<Reply>) =>
  serve(({ path, token }) => {
    if (path === '/auth/refresh') return refresh();
    return token === 'Bearer fresh' ? { status: 200, data: path } : { status: 401 };
  });

const refreshes = () => calls.filter(({ path }) => path === '/auth/refresh');
const writeFromAnotherTab = (credentials: object) => writeSecret('payables.credentials', JSON.stringify(credentials));

beforeEach(async () => {
  calls = [];
  forgetIdempotencyKeys();
  await saveCredentials(stale);
});

describe('an expired access token', () => {
  it('is refreshed once for all the requests that it failed', async () => {
    serveWithRefresh(() => renewed);
    const paths = ['/invoices', '/vendors', '/me'];
    expect(await Promise.all(paths.map((url) => request({ url })))).toEqual(paths);
    expect(refreshes()).toHaveLength(1);
    expect(await loadCredentials()).toMatchObject({ userId: 'ada', ...renewed.data });
  });

  it('repeats the same attempt after a lost answer, also after a restart', async () => {
    serveWithRefresh(() => 'lost');
    await expect(request({ url: '/me' })).rejects.toMatchObject({ status: 0 });
    await loadCredentials();
    serveWithRefresh(() => renewed);
    await request({ url: '/me' });
    const [first, second] = refreshes();
    expect(first?.body.attemptId).toHaveLength(32);
    expect(second?.body).toEqual(first?.body);
  });

  it.each<Reply>(['lost', { status: 503 }, { status: 429 }, { status: 200, data: '<html>Wi-Fi login</html>' }])(
    'keeps the session when the refresh gets %j',
    async (reply) => {
      serveWithRefresh(() => reply);
      await expect(request({ url: '/me' })).rejects.toBeDefined();
      expect(currentCredentials()).toMatchObject(stale);
    },
  );

  it('ends the session when the server refuses the refresh', async () => {
    serveWithRefresh(() => ({ status: 401 }));
    await expect(request({ url: '/me' })).rejects.toMatchObject({ status: 401 });
    expect(await loadCredentials()).toBeNull();
  });

  it('takes the tokens that another tab has already fetched', async () => {
    await writeFromAnotherTab({ userId: 'ada', ...renewed.data });
    serveWithRefresh(() => ({ status: 401 }));
    expect(await request({ url: '/me' })).toBe('/me');
    expect(refreshes()).toHaveLength(0);
  });

  it('survives losing a race with another tab', async () => {
    serveWithRefresh(async () => {
      await writeFromAnotherTab({ userId: 'ada', ...renewed.data });
      return { status: 401 };
    });
    expect(await request({ url: '/me' })).toBe('/me');
  });

  it('never repeats a request as somebody else', async () => {
    await writeFromAnotherTab({ userId: 'bob', ...renewed.data });
    serveWithRefresh(() => renewed);
    await expect(request({ url: '/invoices/1/approve', method: 'POST' })).rejects.toMatchObject({ status: 401 });
  });

  it('does not undo a sign-out made during the refresh', async () => {
    serveWithRefresh(() => dropCredentials().then(() => renewed));
    await expect(request({ url: '/me' })).rejects.toMatchObject({ status: 401 });
    expect(await loadCredentials()).toBeNull();
  });
});

describe('an Idempotency-Key', () => {
  const post = async (url: string, reply: Reply, body?: object) => {
    serve(() => reply);
    await request({ url, method: 'POST', body }).catch(() => undefined);
    return calls.at(-1)?.key;
  };

  it('stays the same until the POST succeeds', async () => {
    const key = await post('/vendors', 'lost', { name: 'Acme' });
    expect(await post('/vendors', { status: 201 }, { name: 'Other' })).not.toBe(key);
    expect(await post('/vendors', { status: 201 }, { name: 'Acme' })).toBe(key);
    expect(await post('/vendors', { status: 201 }, { name: 'Acme' })).not.toBe(key);
  });

  it('is new for an action repeated after the record has moved on', async () => {
    const key = await post('/invoices/1/submit', 'lost');
    await post('/invoices/1/recall', { status: 200 });
    expect(await post('/invoices/1/submit', { status: 200 })).not.toBe(key);
  });
});
