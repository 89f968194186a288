import { foldText } from '@payables/domain';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { scopeToCompany } from '#platform/database/company-scope';
import { newId } from '#platform/ids';
import { Firm, useServer } from '#testing';

const server = useServer();
const NUMBERS = ['INV-2041', 'inv-2042', 'Nº 7 "Ölwerk"', '50%_off', 'abc-bcd', '請求書-🧾-1', 'A AND (B) OR c*'];

let firm, vendor;
const found = async (q) =>
  (await firm.clerk.get(`/invoices?q=${encodeURIComponent(q)}`)).items.map(({ number }) => number);

beforeAll(async () => {
  const other = await Firm.open(server.url);
  await other.draft(await other.vendor({ name: 'Zebra' }), [[1, 5]], { number: 'INV-2041' });
  firm = await Firm.open(server.url);
  vendor = await firm.vendor({ name: 'Quym' });
  for (const number of NUMBERS) await firm.draft(vendor, [[1, 5]], { number });
});

test("any part of a number finds exactly the company's invoices that hold it", async () => {
  const parts = NUMBERS.flatMap((number) =>
    [2, 3, 5, 12].flatMap((length) => [0, 3].map((from) => [...number].slice(from, from + length).join(''))),
  );
  for (const part of new Set([...parts.map((text) => text.trim()), 'abcd', 'olwerk', 'zebra', '%%%', '___'])) {
    const holders = NUMBERS.filter((number) => foldText(number).includes(foldText(part)));
    expect(await found(part), part).toEqual(holders.reverse());
  }
  expect(await found('quym')).toEqual(NUMBERS.toReversed());
});

test('the search follows an edit and a deletion, and outlasts a vacuum', async () => {
  const gone = await firm.draft(vendor, [[1, 5]], { number: 'GONE-1' });
  const { id } = await firm.draft(vendor, [[1, 5]], { number: 'OLD-1' });
  await firm.clerk.patch(`/invoices/${id}`, { version: 1, number: 'NEW-1' });
  await firm.clerk.delete(`/invoices/${gone.id}`);
  await sql`vacuum`.execute(server.services.db);
  expect([await found('old-'), await found('gone'), await found('new-')]).toEqual([[], [], ['NEW-1']]);
  expect((await firm.admin.get('/audit-log?q=draft%20of%20invoice%20gone-1')).items).toMatchObject([
    { action: 'invoice.deleted' },
  ]);
});

test('a search with thousands of hits pages through them, newest first', async () => {
  const db = scopeToCompany(server.services.db, firm.id);
  const { companyId: _ours, ...model } = await db.selectFrom('invoices').selectAll().executeTakeFirstOrThrow();
  const rows = Array.from({ length: 3100 }, (_, place) => ({ ...model, id: newId(), searchNumber: `bulk-${place}` }));
  const { companyId: _same, ...approval } = await db.selectFrom('approvals').selectAll().executeTakeFirstOrThrow();
  for (let from = 0; from < rows.length; from += 500) {
    const some = rows.slice(from, from + 500);
    await db.insertInto('invoices').values(some).execute();
    await db
      .insertInto('approvals')
      .values(some.map(({ id }) => ({ ...approval, id })))
      .execute();
  }
  const first = await firm.clerk.get('/invoices?q=bulk&limit=2');
  const second = await firm.clerk.get(`/invoices?q=bulk&limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    rows
      .slice(-4)
      .reverse()
      .map(({ id }) => id),
  );
});
