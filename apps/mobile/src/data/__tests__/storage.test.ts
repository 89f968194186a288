import type { AxiosAdapter } from 'axios';
import { Phone, quiet, stopAppTimers, type App } from '../../../jest/phone';
import release1 from './fixtures/release-1.0.json';

const user = { id: 'ada', companyId: 'harbor' };
const receipt = { kind: 'receipt', body: {}, summary: { title: 'Receipt' } } as const;
let answers: Record<string, unknown>;
let sent: { path?: string; key: unknown; body: unknown }[];
let phone: Phone;
let app: App;

const network: AxiosAdapter = async (config) => {
  const path = config.url?.split('/api')[1] ?? '';
  const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
  if (config.method !== 'get') sent.push({ path, key: config.headers['Idempotency-Key'], body });
  return { status: 200, statusText: '', headers: {}, config, data: answers[path] ?? {} };
};

const order = (id: string) => app.store.dispatch(app.ordersApi.endpoints.order.initiate(id, { forceRefetch: true }));
const cachedOrder = (id: string) => app.ordersApi.endpoints.order.select(id)(app.store.getState());
const everything = () => JSON.stringify([...phone.rows]);

beforeEach(async () => {
  stopAppTimers();
  sent = [];
  answers = {
    '/auth/sign-in': { accessToken: 'access', refreshToken: 'refresh', user },
    '/me': user,
    '/companies/harbor': { id: 'harbor' },
  };
  phone = new Phone(network);
  app = await phone.open();
  await app.signIn({ email: 'ada@example.com', password: 'long enough' });
});
afterEach(() => phone.kill());

it('sends no token to the default server after a reinstall, which on iOS keeps the keychain', async () => {
  await app.switchServer('https://own.example.com');
  await app.signIn({ email: 'ada@example.com', password: 'long enough' });
  await quiet();
  phone.rows.clear();
  phone.network = jest.fn(network);
  app = await phone.open();
  expect(app.store.getState().session.account).toBeNull();
  expect(phone.network).not.toHaveBeenCalled();
});

describe('the cache', () => {
  it('has an answer and its age ready before any request, and nothing after sign-out', async () => {
    answers['/purchase-orders/1'] = { id: '1', number: 'PO-1' };
    const { fulfilledTimeStamp } = await order('1');
    await quiet();
    phone.setOnline(false);
    app = await phone.open();
    expect(cachedOrder('1')).toMatchObject({ data: { number: 'PO-1' }, fulfilledTimeStamp });

    await app.signOut();
    expect([...phone.rows.keys()]).toEqual(['payables.version']);
  });

  it('answers for a record and a search from the rows of a list', async () => {
    const items = [
      { id: '1', name: 'Álder Creek' },
      { id: '2', name: 'Marlow' },
    ];
    answers['/vendors'] = { items, nextCursor: null };
    const { vendors, vendor } = app.vendorsApi.endpoints;
    await app.store.dispatch(vendors.initiate({}));
    phone.setOnline(false);
    expect((await app.store.dispatch(vendor.initiate('2'))).data).toEqual(items[1]);
    expect((await app.store.dispatch(vendors.initiate({ q: 'alder' }))).data?.pages[0]?.items).toEqual([items[0]]);
  });

  it("stays within Android's limits, dropping the oldest answers first", async () => {
    for (let id = 1; id <= 120; id++) {
      answers[`/purchase-orders/${id}`] = { id, vendorName: '株式会社'.repeat(id === 119 ? 200_000 : 8000) };
      await order(String(id));
    }
    await quiet();
    expect(phone.toasts).toEqual([]);
    expect(phone.usedBytes).toBeLessThan(2_600_000);
    app = await phone.open();
    expect(['1', '118', '119', '120'].map((id) => cachedOrder(id).isSuccess)).toEqual([false, true, false, true]);
  });
});

describe('a full device', () => {
  it('gives up its cache to store work', async () => {
    answers['/purchase-orders/1'] = { vendorName: 'x'.repeat(5000) };
    await order('1').then(quiet);
    phone.setOnline(false);
    phone.capacity = phone.usedBytes;
    await app.enqueue(receipt);
    expect(everything()).toContain('payables/outbox/');
  });

  it('says so, and never passes unstored work off as queued', async () => {
    await quiet();
    phone.capacity = phone.usedBytes;
    await expect(app.enqueue(receipt)).rejects.toMatchObject({ message: expect.stringMatching(/could not store/) });
    expect(app.store.getState().outbox.items).toEqual([]);
    await order('1').then(quiet);
    expect(phone.toasts).toEqual([expect.stringMatching(/could not store/)]);
  });
});

it('refuses a file over 10 MB, and keeps a smaller one in the documents folder under a bare name', async () => {
  await expect(app.keepFile(phone.photo(10 * 1024 * 1024 + 1))).rejects.toMatchObject({ status: 413 });
  const name = await app.keepFile(phone.photo(10 * 1024 * 1024));
  expect(phone.waitingFiles).toEqual([`file:///documents/outbox/${name}`]);
});

it('stores no PIN, password, link or whole account number, yet sends the account that an invoice prints', async () => {
  const iban = 'DE89370400440532013000';
  answers['/purchase-orders/1'] = { portalUrl: 'https://pay.test/portal/secret', accountNumber: '000123456789' };
  await order('1');
  phone.network = () => new Promise(() => {});
  void app.request({ url: '/payment-runs', method: 'POST', body: { pin: '481516', accountNumber: '000123456789' } });
  await quiet();
  phone.setOnline(false);
  await app.enqueue({ ...receipt, kind: 'invoice', body: { imageId: 'page', iban } });
  await quiet();
  expect(everything()).not.toMatch(/secret|000123456789|481516|long enough|DE89|refresh/);

  answers['/invoices/extract'] = { iban };
  phone.network = network;
  phone.setOnline(true);
  app = await phone.open();
  await app.sendOutbox();
  expect(sent.at(-1)).toMatchObject({ path: '/invoices', body: { imageId: 'page', iban } });
});

it("does not take a Wi-Fi sign-in page for the server's answer", async () => {
  answers['/receipts'] = '<html>Welcome to the hotel</html>';
  expect(await app.sendOrQueue(receipt)).toBe('pending');
  expect(app.store.getState().outbox).toMatchObject({ items: [{ kind: 'receipt' }], delay: expect.any(String) });
});

it('refuses to submit offline without trying', async () => {
  phone.setOnline(false);
  await expect(app.request({ url: '/invoices/1/submit', method: 'POST' })).rejects.toMatchObject({
    message: "You're offline",
  });
});

it('asks only its own server whether it is online', async () => {
  await app.switchServer('https://pay.example.com');
  expect(phone.netInfoSettings).toMatchObject([
    { reachabilityUrl: 'http://localhost:4000/api/health' },
    { reachabilityUrl: 'https://pay.example.com/api/health', useNativeReachability: false },
  ]);
});

describe('an update', () => {
  beforeEach(() => {
    const credentials = { userId: 'ada', accessToken: 'access', refreshToken: 'refresh', attemptId: 'attempt' };
    phone.keychain.set('payables.credentials', JSON.stringify(credentials));
  });

  it('carries over what was stored before storage had a version', async () => {
    phone.rows = new Map([
      ['payables.server', 'https://pay.example.com'],
      ['payables.account', JSON.stringify({ user, company: { id: 'harbor' } })],
    ]);
    phone.setOnline(false);
    app = await phone.open();
    expect(app.store.getState().session.account?.user).toEqual(user);
    expect(phone.netInfoSettings.at(-1)?.reachabilityUrl).toBe('https://pay.example.com/api/health');
  });

  // The fixture is what a phone of that release holds. It is never edited: a change of shape needs a migration.
  it('opens the state of release 1.0, and sends its outbox under the keys that it had', async () => {
    const encode = (value: unknown) => JSON.stringify(value);
    phone.rows = new Map(Object.entries(release1.rows).map(([key, value]) => [key, encode(value)]));
    for (const name of release1.files) phone.disk.set(`file:///documents/outbox/${name}`, 1000);
    phone.setOnline(false);
    app = await phone.open();
    expect(cachedOrder('po7').data).toMatchObject({ number: 'PO-1007' });
    expect(Object.values(app.store.getState().outbox.unfinished)).toMatchObject([{ values: { subject: 'Scanner' } }]);

    Object.assign(answers, { '/media': { fileKey: 'page2' }, '/receipts': { id: 'receipt1' } });
    sent = [];
    phone.setOnline(true);
    await app.sendOutbox();
    expect(sent.filter(({ key }) => key)).toEqual(release1.sends);
    expect(app.store.getState().outbox.items).toMatchObject([{ kind: 'goodsReceipt', parked: { cause: 'refused' } }]);
  });
});
