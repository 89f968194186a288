import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openServices } from '#platform/services';
import { readSettings } from '#platform/settings';
import { daysAfter, Firm, Colleague } from '#testing';
import { createApp } from '../../app.ts';
import { seedDemo } from '../index.ts';

let services;
let app;
let url;

beforeAll(async () => {
  services = await openServices(readSettings('demo', { DATA_DIR: await mkdtemp(join(tmpdir(), 'payables-test-')) }));
  app = await createApp(services);
  await seedDemo(app, services);
  url = await app.listen({ host: '127.0.0.1', port: 0 });
});

afterAll(async () => {
  await app.close();
  await services.close();
  await rm(services.settings.dataDir, { recursive: true });
});

const signIn = async (email, password = 'payables-demo') =>
  new Colleague(url, await new Colleague(url).post('/auth/sign-in', { email, password }));
const everyOne = async (person, path) => (await person.get(`${path}?limit=200`)).items;
const distinct = (items, field) => [...new Set(items.map((item) => item[field]))].sort().join(' ');

test('each offered account signs in with its role, and support is the operator', async () => {
  const { demoAccounts } = await new Colleague(url).get('/server');
  expect(distinct(demoAccounts, 'role')).toBe('admin approver clerk employee payer');
  for (const { role, email, password } of demoAccounts) expect((await signIn(email, password)).user.role).toBe(role);
  expect((await signIn('support@demo.test')).user.isOperator).toBe(true);
});

test('the sample company has records in each state, and a second start adds none', async () => {
  const admin = await signIn('admin@demo.test');
  const invoices = await everyOne(admin, '/invoices');
  expect(distinct(invoices, 'status')).toBe('approved draft paid pending_approval rejected scheduled void');
  expect(distinct(invoices, 'matchStatus')).toBe('exception matched none');
  expect(distinct(await everyOne(admin, '/purchase-orders'), 'status')).toBe(
    'approved cancelled closed draft partially_received pending received sent',
  );
  await seedDemo(app, services);
  expect(await everyOne(admin, '/invoices')).toHaveLength(invoices.length);
});

test('a sample invoice reads back from its own picture', async () => {
  const clerk = await signIn('clerk@demo.test');
  const { items } = await clerk.get('/invoices?status=draft');
  const { imageId, number, vendorId, issueDate, total, poId } = items.find(({ arrival }) => !arrival);
  const reading = await clerk.post('/invoices/extract', { fileKey: imageId });
  expect(reading).toMatchObject({ number, vendorId, issueDate, total, poId });
});

test("the clock moves for the caller's company alone, and what falls due runs", async () => {
  const [firm, other] = await Promise.all([Firm.open(url), Firm.open(url)]);
  const invoice = await firm.submitted(await firm.vendor(), [[1, 500]]);
  expect(await firm.clerk.post('/demo/clock', { advanceDays: 5 })).toEqual({ today: daysAfter(firm.today, 5) });
  expect((await firm.reread(invoice)).assignedTo).toContain(firm.admin.id);
  expect((await other.admin.get(`/companies/${other.id}`)).today).toBe(other.today);
});

test('the sample forecast dips under its minimum, and the suggested plan mends it', async () => {
  const payer = await signIn('payer@demo.test');
  expect((await payer.get('/forecast')).firstUnder).not.toBeNull();
  expect(await payer.get('/forecast/plan/suggestion')).toMatchObject({ firstUnder: null });
});
