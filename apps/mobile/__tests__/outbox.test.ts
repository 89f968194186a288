// The outbox against the real server, on a phone that loses requests, answers, its process and its sign-in.
import type { OutboxEntry } from '@/data';
import { sendThroughNode as toServer, startDemoServer } from '../jest/demoServer';
import { lostOnTheWay, Phone, quiet, stopAppTimers, type App } from '../jest/phone';

const PASSWORD = 'copper-lantern-orchard-58';

type Row = { id: string; version: number; [field: string]: unknown };

let server: Awaited<ReturnType<typeof startDemoServer>>;
let phone: Phone;
let app: App;
let email: string;
let companyId: string;

const post = (url: string, body?: object) => app.request<Row>({ url, method: 'POST', body });
const list = async (url: string) => (await app.request<{ items: Row[] }>({ url, params: { limit: 200 } })).items;
const queued = () => app.store.getState().outbox.items;
const entry = (kind: OutboxEntry['kind'], body: object, over?: Row): OutboxEntry => ({
  kind,
  body,
  over: over && { id: over.id, version: over.version },
  summary: { title: kind },
});
const expense = (amount: number) => ({
  category: 'Travel',
  amount,
  currency: 'USD',
  date: '2026-03-02',
  paidBy: 'personal',
});

function seeded(seed: number) {
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647;
}

beforeAll(async () => void (server = await startDemoServer()));
afterAll(() => server.stop());

beforeEach(async () => {
  stopAppTimers();
  phone = new Phone(toServer);
  app = await phone.open();
  await app.switchServer(server.url);
  email = `${Math.random().toString(36).slice(2)}@example.test`;
  await app.signUp({ email, password: PASSWORD, name: 'Ada Admin' });
  const company = { name: 'Tern Joinery', baseCurrency: 'USD', country: 'US', timeZone: 'UTC' };
  companyId = (await post('/companies', company)).id;
});
afterEach(() => {
  phone.kill();
  jest.useRealTimers();
});

test('200 items each arrive once, in order, through lost requests and answers, kills and a forced sign-in', async () => {
  const vendorId = (await post('/vendors', { name: 'Alder Creek', currency: 'USD' })).id;
  const order = (qty: number) => ({
    vendorId,
    currency: 'USD',
    deliveryDate: '2026-03-02',
    lines: [{ desc: 'Oak boards', qty, unitPrice: 1 }],
  });
  const { id: poId, lines } = await post('/purchase-orders', order(4000));
  const submitted = await post(`/purchase-orders/${poId}/submit`);
  const approver = { email: `approver-${email}`, role: 'approver' };
  const inviteToken = (await post(`/companies/${companyId}/invites`, approver)).token as string;
  await app.signUp({ email: approver.email, password: PASSWORD, name: 'Abe Approver', inviteToken });
  await post(`/purchase-orders/${poId}/approve`, { version: submitted.version });
  await app.signOut();
  await app.signIn({ email, password: PASSWORD });
  const poLineId = (lines as Row[])[0]?.id;
  const draft = await post('/expenses', expense(0.5));

  const file = () => app.keepFile(phone.photo());
  const makers = [
    async (n: number) => entry('receipt', { fileKey: await file(), amount: n }),
    async () => entry('capture', { fileKeys: [await file(), await file()] }),
    async (n: number) => entry('invoice', { number: `N-${n}`, total: n }),
    async (n: number) => entry('order', order(n)),
    // With the receipt queued four items ago, which has no id yet.
    async (n: number) => entry('expense', { ...expense(n), receiptIds: [queued().at(-4)?.id] }),
    async (n: number) => entry('goodsReceipt', { poId, lines: [{ poLineId, qty: n }], photoId: await file() }),
    async (n: number) => entry('expense', { category: `Edit ${n}` }, draft),
  ];
  const numbers = Array.from({ length: 200 }, (_, index) => index + 1);
  const numbersOf = (kind: number) => numbers.filter((n) => (n - 1) % makers.length === kind);
  phone.setOnline(false);
  for (const n of numbers) await app.enqueue(await makers[(n - 1) % makers.length]!(n));

  const random = seeded(20_260_302);
  const faults = { dropped: 0, lost: 0, killed: 0, signedOut: 0 };
  const kill = () => {
    faults.killed++;
    phone.kill();
  };
  phone.beforeWrite = () => random() < 0.01 && kill();
  phone.network = async (config) => {
    if (!config.headers['Idempotency-Key']) {
      // Reading the pictures is no part of arriving.
      if (config.url?.endsWith('/extract')) throw lostOnTheWay();
      return toServer(config);
    }
    const luck = random();
    if (luck < 0.1 && ++faults.dropped) throw lostOnTheWay();
    const answer = await toServer(config);
    if (luck < 0.25 && ++faults.lost) throw lostOnTheWay();
    if (luck < 0.28) kill();
    return answer;
  };

  phone.setOnline(true);
  const left = () => [...phone.rows.keys()].filter((key) => key.startsWith('payables/outbox/')).length;
  for (let round = 0; left() > 0 && round < 1000; round++) {
    const wasKilled = await Promise.race([phone.killed.then(() => true), app.sendOutbox()]);
    if (wasKilled) app = await phone.open();
    else if (left() < 100 && faults.signedOut++ === 0) {
      const expired = { ...JSON.parse(phone.keychain.get('payables.credentials') ?? ''), accessToken: 'expired' };
      phone.keychain.set('payables.credentials', JSON.stringify({ ...expired, refreshToken: 'expired' }));
      const before = left();
      const chaos = phone.beforeWrite;
      phone.beforeWrite = () => {};
      app = await phone.open();
      while (app.store.getState().session.account) await app.sendOutbox().then(quiet);
      expect(left()).toBe(before);
      await app.signIn({ email, password: PASSWORD });
      phone.beforeWrite = chaos;
    }
  }
  expect(Math.min(...Object.values(faults))).toBeGreaterThan(0);

  phone.beforeWrite = () => {};
  phone.network = toServer;
  app = await phone.open();
  expect(queued()).toEqual([]);
  const oldestFirst = async (url: string) => (await list(url)).sort((a, b) => (a.id < b.id ? -1 : 1));
  const firstQty = ({ lines }: Row) => (lines as Row[])[0]?.qty;
  const [receipts, invoices, [edited, ...expenses]] = [
    await oldestFirst('/receipts'),
    await oldestFirst('/invoices'),
    await oldestFirst('/expenses'),
  ];
  expect(receipts.map(({ amount }) => amount)).toEqual(numbersOf(0));
  expect(invoices.filter(({ imageId }) => imageId)).toHaveLength(numbersOf(1).length);
  expect(invoices.filter(({ imageId }) => !imageId).map(({ total }) => total)).toEqual(numbersOf(2));
  expect((await oldestFirst('/purchase-orders')).slice(1).map(firstQty)).toEqual(numbersOf(3));
  expect(expenses.map(({ amount }) => amount)).toEqual(numbersOf(4));
  expect(expenses.map(({ receiptIds }) => receiptIds)).toEqual(expenses.map((_, index) => [receipts[index]?.id]));
  expect((await oldestFirst('/goods-receipts')).map(firstQty)).toEqual(numbersOf(5));
  expect(edited).toMatchObject({ category: 'Edit 196', version: draft.version + numbersOf(6).length });
});

test("a refusal and a colleague's change are parked, and hold nothing up", async () => {
  const draft = await post('/expenses', expense(1));
  await app.request({ url: `/expenses/${draft.id}`, method: 'PATCH', body: { amount: 2, version: draft.version } });
  phone.setOnline(false);
  await app.enqueue(entry('expense', expense(3), draft));
  await app.enqueue(entry('expense', expense(0)));
  await app.enqueue(entry('expense', expense(5)));
  phone.setOnline(true);
  await app.sendOutbox();

  app = await phone.open();
  const [conflict, refused] = queued();
  expect(queued()).toMatchObject([
    { parked: { cause: 'conflict' } },
    { parked: { cause: 'refused', message: 'Enter an amount above 0.' } },
  ]);
  await app.sendOrQueue(entry('expense', expense(4)), refused);
  await app.discardItem(conflict!);
  expect(queued()).toEqual([]);
  expect((await list('/expenses')).map(({ amount }) => amount).sort()).toEqual([2, 4, 5]);
});

test('an item that may have arrived cannot be edited, and one being edited is not sent', async () => {
  phone.network = (config) => toServer(config).then(() => Promise.reject(lostOnTheWay()));
  await app.sendOrQueue(entry('expense', expense(1)));
  await app.sendOrQueue(entry('expense', expense(2)));
  const [inDoubt, untried] = queued();
  expect(await app.holdItem(inDoubt!.id)).toBeUndefined();
  expect(await app.holdItem(untried!.id)).toBeDefined();

  phone.network = toServer;
  await app.sendOutbox();
  expect(await list('/expenses')).toHaveLength(1);
  await app.releaseItem(untried!.id);
  expect(await list('/expenses')).toHaveLength(2);
});

test("the next user neither sees nor sends the last one's work", async () => {
  phone.setOnline(false);
  await app.enqueue(entry('receipt', { fileKey: await app.keepFile(phone.photo()) }));
  await app.signOut();
  phone.setOnline(true);
  await app.signIn({ email: 'clerk@demo.test', password: 'payables-demo' });
  await app.sendOutbox();
  expect(queued()).toEqual([]);
  expect(phone.waitingFiles).toHaveLength(1);

  await app.signOut();
  await app.signIn({ email, password: PASSWORD });
  await app.sendOutbox();
  expect(await list('/receipts')).toHaveLength(1);
  expect(phone.waitingFiles).toEqual([]);
});

test('a POST whose answer was lost is not done twice after a restart', async () => {
  const ticket = { subject: 'Help', body: 'It is stuck.' };
  phone.network = (config) => toServer(config).then(() => Promise.reject(lostOnTheWay()));
  await expect(post('/tickets', ticket)).rejects.toMatchObject({ status: 0 });
  phone.network = toServer;
  app = await phone.open();
  await post('/tickets', ticket);
  expect(await list('/tickets')).toHaveLength(1);
});
