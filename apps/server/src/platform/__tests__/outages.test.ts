import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Firm, useServer } from '#testing';

const server = useServer({ LOG_LEVEL: 'silent' }, { alone: true });

test.skipIf(process.env.TEST_DATABASE_URL)('a full database says so, and works again once it has room', async () => {
  const { payer } = await Firm.open(server.url);
  const limitPages = (pages) => sql.raw(`pragma max_page_count = ${pages}`).execute(server.services.db);
  const lines = Array(20).fill({ desc: 'Oak '.repeat(1000), qty: 1, unitPrice: 1 });

  await limitPages(1);
  expect(await payer.try('POST', '/invoices', { lines })).toMatchObject({ status: 507, codes: ['storage_full'] });
  await limitPages(1e9);
  await payer.post('/invoices', { lines });
  expect((await payer.get('/invoices')).items).toHaveLength(1);
});

test.for([
  [Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }), 507, 'storage_full'],
  [Object.assign(new Error('the database system is shutting down'), { code: '57P03' }), 503, 'database_away'],
  [new Error('Connection terminated unexpectedly'), 503, 'database_away'],
  [new TypeError('fetch failed'), 503, 'file_store_away'],
  [new TypeError('x is not a function'), 500, 'server_error'],
])('%s is answered %i', async ([error, status, code]) => {
  const { clerk } = await Firm.open(server.url);
  const storing = vi.spyOn(server.services.files, 'put').mockRejectedValue(error);
  onTestFinished(() => storing.mockRestore());
  const form = new FormData();
  form.append('file', new Blob(['%PDF-1.7\n']), 'scan.pdf');
  expect(await clerk.try('POST', '/media', form)).toMatchObject({ status, codes: [code] });
});
