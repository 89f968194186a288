import { rm } from 'node:fs/promises';
import { expect, onTestFinished } from 'vitest';
import { inSnapshot, listTables, readTable } from '#platform/database/engines';
import { newSettings, PASSWORD, Colleague, PIN, serve } from '#testing';
import { SCAN } from '../../../test/small-company.ts';
import { withDatabase } from '../command.ts';

export async function emptyPlace(variables = {}) {
  const settings = await newSettings({ SECRET_KEY: '', ...variables });
  onTestFinished(() => rm(settings.dataDir, { recursive: true }));
  return settings;
}

export async function served(settings, options) {
  const server = await serve(settings, options);
  onTestFinished(() => server.stop());
  return server;
}

export const signIn = async (url, email, password = PASSWORD) =>
  new Colleague(url, await new Colleague(url).post('/auth/sign-in', { email, password }));

/** Every table's rows, in an order that is the same on both engines. */
export const dump = (settings) =>
  withDatabase(settings, (db) =>
    inSnapshot(db, async (snapshot) => {
      const tables = {};
      for (const name of await listTables(snapshot)) {
        if (/^kysely|^rateCounts/.test(name)) continue;
        tables[name] = [];
        for await (const rows of readTable(snapshot, name))
          tables[name].push(...rows.map((row) => JSON.stringify(row)));
        tables[name].sort();
      }
      return tables;
    }),
  );

/** Finds what `foundSmallCompany` made, and carries on with it. */
export async function expectSmallCompany(url, facts) {
  const [admin, payer] = [await signIn(url, facts.emails.admin), await signIn(url, facts.emails.payer)];
  const listed = async (path, ...fields) =>
    (await admin.get(path)).items.map((item) => fields.map((field) => item[field]).join(' ')).sort();

  expect(await listed('/invoices', 'total', 'status')).toEqual([
    '12 draft',
    '199.98 scheduled',
    '433.33 approved',
    '520 pending_approval',
    '723 scheduled',
    '75.25 scheduled',
  ]);
  expect(await listed('/payments', 'amount', 'status', 'payeeName')).toEqual([
    '100 paid Łódź Timber',
    '199.98 scheduled Łódź Timber',
    '723 processing Łódź Timber',
    '75.25 processing Łódź Timber',
  ]);
  expect(await listed('/expenses', 'amount', 'status')).toEqual(['18.4 approved']);
  expect((await admin.get(`/invoices/${facts.partPaidId}`)).balance).toBe(333.33);
  expect((await admin.get(`/invoices/${facts.waitingId}`)).matchStatus).toBe('exception');
  expect(await admin.get(`/purchase-orders/${facts.orderId}`)).toMatchObject({
    total: 1205,
    lines: [{ receivedQty: 6 }],
  });
  expect(await admin.get(`/media/${facts.fileKey}`)).toEqual(SCAN);
  expect(String(await payer.get(`/bank-files/${facts.bankFile.id}/content`))).toBe(facts.bankFile.content);

  // The old PIN still pays, and the sealed account number still reaches the bank.
  const file = await payer.post('/bank-files', { sourceAccountId: facts.accountId, pin: PIN });
  expect(file.total).toBe(75.25);
  expect(String(await payer.get(`/bank-files/${file.id}/content`))).toContain('55501234');
}
