import { expect, test } from 'vitest';
import { scopeToCompany } from '#platform/database/company-scope';
import { openServices } from '#platform/services';
import { readSettings } from '#platform/settings';
import { Firm, Colleague, useServer } from '#testing';

const server = useServer();

test('a key gives its first success again, and a refusal uses up no key', async () => {
  const { clerk } = await Firm.open(server.url);
  const create = (body) => clerk.try('POST', '/invoices', body, { 'idempotency-key': 'k' });
  expect((await create({ vendorId: 'nobody' })).codes).toEqual(['unknown_vendor']);
  const [first, second] = await Promise.all([create({ number: '1' }), create({ number: '1' })]);
  expect(second).toEqual(first);
  expect((await create({ number: '2' })).codes).toEqual(['idempotency_mismatch']);
  expect((await clerk.get('/invoices')).items).toHaveLength(1);
});

test("a scoped database cannot read, join, change or delete another company's rows", async () => {
  const [ours, theirs] = [await Firm.open(server.url), await Firm.open(server.url)];
  const invoice = await theirs.draft(await theirs.vendor(), [[1, 5]]);
  const db = scopeToCompany(server.services.db, ours.id);
  const either = (row) => row('id', '=', invoice.id).or('version', '>', 0);

  expect(await db.selectFrom('invoices').selectAll().where(either).execute()).toEqual([]);
  expect(
    await db
      .selectFrom('users')
      .innerJoin('invoices as i', (join) => join.onTrue())
      .select('i.id')
      .execute(),
  ).toEqual([]);
  await db.updateTable('invoices').set({ number: 'ours' }).execute();
  await db.deleteFrom('invoices').execute();
  expect((await theirs.reread(invoice)).number).toBe(invoice.number);
});

test('the audit log cannot be changed', async () => {
  const firm = await Firm.open(server.url);
  await firm.clerk.post('/invoices');
  const db = scopeToCompany(server.services.db, firm.id);
  await expect(db.updateTable('auditLog').set({ summary: '' }).execute()).rejects.toThrow('append-only');
  await expect(db.deleteFrom('auditLog').execute()).rejects.toThrow('append-only');
});

test('every documented route that needs a token refuses a stranger', async () => {
  const stranger = new Colleague(server.url);
  const { paths } = await stranger.get('/openapi.json');
  const guarded = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods)
      .filter(([, { security }]) => security)
      .map(([method]) => [method.toUpperCase(), path.replace(/^\/api/, '').replace(/\{\w+\}/g, '1')]),
  );
  expect(guarded.length).toBeGreaterThan(50);
  for (const [method, path] of guarded) expect([path, (await stranger.try(method, path)).status]).toEqual([path, 401]);
});

test('bad input is a 422 that names the field', async () => {
  const { clerk } = await Firm.open(server.url);
  const { body } = await clerk.try('POST', '/invoices', {
    number: 'a\0b',
    issueDate: '2027-02-30',
    lines: [{ qty: 0, unitPrice: 1 }],
  });
  expect(body.reasons.map(({ field }) => field)).toEqual(['number', 'issueDate', 'lines.0.qty']);
  expect((await clerk.try('GET', '/invoices?cursor=x')).codes).toEqual(['invalid']);
});

test('the demo refuses real data, and a bad setting is named', async () => {
  await expect(openServices({ ...server.services.settings, isDemo: true })).rejects.toThrow('This is real data');
  expect(() => readSettings('real', { PORT: 'eighty' })).toThrow('Setting PORT');
});
