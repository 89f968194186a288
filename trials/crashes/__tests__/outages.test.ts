import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile, rm, statfs, writeFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { Firm } from '../../../apps/server/test/firm.ts';
import { openMailbox } from '../../../apps/server/test/mailbox.ts';
import { drawInvoice, makePdf } from '../../../packages/reader/src/__tests__/documents.ts';
import { runPostgres } from '../postgres-process.ts';
import { freePort, runServer } from '../server-process.ts';

const scan = (size) => Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(size)]);

function tryUpload(person, bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'scan.pdf');
  return person.try('POST', '/media', form);
}

/** A company with one invoice of 100. `pay` always sends the same request under the same key. */
async function readyToPay(server) {
  const firm = await Firm.open(server.url);
  await firm.openAccount({ rail: 'manual' });
  const invoice = await firm.approved(await firm.vendor(), [[1, 100]]);
  const body = firm.paymentBody([invoice], 40, { method: 'manual' });
  const pay = () => firm.payer.try('POST', '/payments', body, { 'idempotency-key': 'part-payment' });
  async function expectToPayOnce() {
    await expect.poll(async () => (await pay()).status).toBe(201);
    expect((await firm.payer.get('/payments')).items).toHaveLength(1);
    expect((await firm.reread(invoice)).balance).toBe(60);
  }
  return { firm, invoice, pay, expectToPayOnce };
}

const DISK_FULL = { status: 507, codes: ['storage_full'], body: { message: expect.stringContaining('no room') } };
const MOUNT = 'mount -t tmpfs -o size=24m none "$DATA_DIR" && exec "$@"';
const canMount = spawnSync('unshare', ['-rm', 'mount', '-t', 'tmpfs', 'none', '/mnt']).status === 0;

test.runIf(canMount)('a full disk refuses writes in plain words, serves reads, and needs no restart', async () => {
  const server = await runServer('start', {}, ['unshare', '-rm', 'sh', '-c', MOUNT, 'sh']);
  const disk = `/proc/${server.pid()}/root${server.dataDir}`;
  const { firm, invoice, pay, expectToPayOnce } = await readyToPay(server);
  const { bavail, bsize } = await statfs(disk);

  await writeFile(`${disk}/ballast`, Buffer.alloc(bavail * bsize - 1_000_000));
  expect(await tryUpload(firm.clerk, scan(2_000_000))).toMatchObject(DISK_FULL);
  expect((await readdir(disk, { recursive: true })).filter((name) => name.endsWith('.partial'))).toEqual([]);

  await expect(writeFile(`${disk}/more-ballast`, Buffer.alloc(2_000_000))).rejects.toThrow('ENOSPC');
  // SQLite first uses up the room that its log already has.
  let refusal;
  do refusal = await firm.payer.try('POST', '/vendors', { name: randomBytes(8).toString('hex'), currency: 'USD' });
  while (refusal.status === 201);
  expect(refusal).toMatchObject(DISK_FULL);
  expect(await pay()).toMatchObject(DISK_FULL);
  expect((await firm.reread(invoice)).balance).toBe(100);

  await rm(`${disk}/ballast`);
  await expectToPayOnce();
  expect((await tryUpload(firm.clerk, scan(2_000_000))).status).toBe(201);
});

test('a limit on file size does the same', async () => {
  const server = await runServer('start');
  const limitTo = (bytes) => execFileSync('prlimit', [`--pid=${server.pid()}`, `--fsize=${bytes}:`]);
  const { firm, pay, expectToPayOnce } = await readyToPay(server);

  limitTo(1000);
  expect(await tryUpload(firm.clerk, scan(50_000))).toMatchObject(DISK_FULL);
  expect(await pay()).toMatchObject({ status: 507, body: { message: expect.stringContaining('disk') } });
  limitTo('unlimited');
  await expectToPayOnce();
});

test.for(['immediate', 'fast'])('PostgreSQL stops (%s) halfway through a payment, and returns', async (mode) => {
  const postgres = await runPostgres();
  const server = await runServer('start', { DATABASE_URL: postgres.url });
  const { firm, pay, expectToPayOnce } = await readyToPay(server);
  const away = { status: 503, codes: ['database_away'], body: { message: expect.stringContaining('database') } };

  // The payment's own row is written by the time that it waits for this lock.
  const blocker = new pg.Client(postgres.url).on('error', () => 'It goes down with the database.');
  await blocker.connect();
  await blocker.query('begin; lock table allocations in exclusive mode');
  const halfway = pay();
  await expect.poll(async () => (await blocker.query('select from pg_locks where not granted')).rowCount).toBe(1);
  // An orderly stop ends sessions one by one, and must not end the blocker's first.
  if (mode === 'fast') await blocker.query('select pg_terminate_backend(pid) from pg_locks where not granted');
  await postgres.stop(mode);

  expect(await halfway).toMatchObject(away);
  expect(await firm.clerk.try('GET', '/invoices')).toMatchObject(away);
  expect(await firm.clerk.try('GET', '/health')).toMatchObject(away);
  await postgres.start();
  await expect.poll(async () => (await firm.payer.try('GET', '/payments')).body.items).toEqual([]);
  await expectToPayOnce();
});

test('a reader that is killed is reported, and the next reading starts another', async () => {
  const server = await runServer('start');
  const { clerk } = await Firm.open(server.url);
  const fileKey = await clerk.upload(await makePdf(drawInvoice));
  const childOfServer = async () => Number(await readFile(`/proc/${server.pid()}/task/${server.pid()}/children`));

  const reading = clerk.try('POST', '/invoices/extract', { fileKey });
  await expect.poll(childOfServer, { interval: 5 }).toBeGreaterThan(0);
  process.kill(await childOfServer(), 'SIGKILL');
  const stopped = { status: 503, codes: ['reader_stopped'], body: { message: expect.stringContaining('Try again') } };
  expect(await reading).toMatchObject(stopped);
  expect(await clerk.post('/invoices/extract', { fileKey })).toMatchObject({ number: 'HT-2041', total: 182.6 });
});

test('SIGTERM finishes the request in hand, takes no new one, and exits', async () => {
  const server = await runServer('start');
  const { clerk } = await Firm.open(server.url);
  const bytes = scan(200_000);
  const upload = request(`${server.url}/api/media`, {
    method: 'POST',
    // A phone keeps its connection open, which must not keep the server up.
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${clerk.accessToken}`,
      'content-type': 'multipart/form-data; boundary=part',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  upload.write('--part\r\nContent-Disposition: form-data; name="file"; filename="scan.pdf"\r\n\r\n');

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => clerk.get('/health').catch(() => 'turned away')).toBe('turned away');
  upload.end(Buffer.concat([bytes, Buffer.from('\r\n--part--\r\n')]));
  const [answer] = await once(upload, 'response');
  expect(answer.statusCode).toBe(201);
  const { fileKey } = await json(answer);
  await expect.poll(server.isRunning).toBe(false);
  expect(await exitCode).toBe(0);

  await server.start();
  expect(bytes.equals(await clerk.get(`/media/${fileKey}`))).toBe(true);
});

test('a dead mail server stops no work, is named on the record, and gets the letter when it returns', async () => {
  const port = await freePort();
  const server = await runServer('start', { SMTP_URL: `smtp://127.0.0.1:${port}` });
  const firm = await Firm.open(server.url);
  const order = await firm.order(await firm.vendor({ email: 'orders@example.test' }), [[2, 50]]);
  const mailState = async () => (await firm.clerk.get(`/purchase-orders/${order.id}`)).sending.mail;

  await firm.clerk.post(`/purchase-orders/${order.id}/send`);
  await expect.poll(mailState).toMatchObject({ state: 'waiting', problem: 'The mail server could not be reached.' });
  const mailbox = await openMailbox(port);
  onTestFinished(mailbox.close);
  // The second try comes a minute after the first.
  await expect.poll(mailState, { timeout: 120_000, interval: 1000 }).toMatchObject({ state: 'sent', problem: null });
  expect(mailbox.to('orders@example.test')).toHaveLength(1);
});
