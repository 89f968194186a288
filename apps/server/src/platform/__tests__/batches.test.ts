import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { verifyInstallation } from '#features/integrity';
import { together } from '#platform/database/batch';
import { findRow, updateRow } from '#platform/database/rows';
import { readScope } from '#platform/scope';
import { daysAfter, Firm, PIN, useServer } from '#testing';

const server = useServer();

async function firmWithInvoices(count) {
  const firm = await Firm.open(server.url);
  await firm.openAccount({ rail: 'manual' });
  const vendor = await firm.vendor();
  const invoices = [];
  while (invoices.length < count) invoices.push(await firm.approved(vendor, [[1, 10]]));
  const order = (invoice, amount, fields) => firm.paymentBody([invoice], amount, { method: 'manual', ...fields });
  return { firm, vendor, invoices, order };
}

test('rows looked up together stay with their own company, and are never stale', async () => {
  const [ours, theirs] = [await firmWithInvoices(0), await firmWithInvoices(0)];
  const [own, other] = await Promise.all([ours, theirs].map(({ firm }) => readScope(server.services, firm.id, null)));
  const asked = [own, other].flatMap((scope) =>
    [ours, theirs].map(({ vendor }) => findRow(scope, 'vendors', vendor.id)),
  );
  expect((await Promise.all(asked)).map((row) => row?.id)).toEqual([
    ours.vendor.id,
    undefined,
    undefined,
    theirs.vendor.id,
  ]);
  await updateRow(own, 'vendors', ours.vendor.id, { name: 'Renamed' });
  await updateRow(other, 'vendors', ours.vendor.id, { name: 'Taken' });
  expect(await findRow(other, 'vendors', ours.vendor.id)).toBeUndefined();
  expect((await findRow(own, 'vendors', ours.vendor.id)).name).toBe('Renamed');
});

test("work done together fails with the first item's error, once all of it has stopped", async () => {
  const ended = [];
  const work = together([20, 0, 40], async (ms) => {
    ended.push(await pause(ms, ms));
    throw new Error(`After ${ms}`);
  });
  await expect(work).rejects.toThrow('After 20');
  expect(ended).toHaveLength(3);
});

test('a run that names an invoice twice cannot overpay it, and one with a fault pays nothing', async () => {
  const { firm, invoices, order } = await firmWithInvoices(3);
  const run = (...payments) => firm.payer.try('POST', '/payment-runs', { payments, pin: PIN });
  expect((await run(order(invoices[0], 6), order(invoices[0], 6))).codes).toEqual(['exceeds_balance']);
  const { body } = await run(order(invoices[0], 10), order(invoices[1], 11), order(invoices[2], 12));
  expect(body.reasons).toMatchObject([{ field: 'payments.1.amount' }]);
  expect((await firm.payer.get('/payments')).items).toEqual([]);

  expect((await run(...invoices.map((invoice) => order(invoice, 10)))).status).toBe(201);
  for (const invoice of invoices) expect((await firm.reread(invoice)).status).toBe('paid');
  expect((await verifyInstallation(server.services)).flatMap(({ faults }) => faults)).toEqual([]);
});

test('a sweep goes on past its first turn', async () => {
  const { firm, invoices, order } = await firmWithInvoices(1);
  const payments = Array.from({ length: 25 }, () => order(invoices[0], 0.4, { payDate: daysAfter(firm.today, 1) }));
  await firm.payer.post('/payment-runs', { payments, pin: PIN });
  await server.passDays(firm, 1);
  expect(await firm.reread(invoices[0])).toMatchObject({ status: 'paid', balance: 0 });
});
