import { expect, test } from 'vitest';
import { Firm, PIXEL, useServer } from '#testing';

const server = useServer();

function statement(answers: Record<string, string> = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ cardLast4: '4242', ...answers })) form.append(name, value);
  form.append('file', new Blob(['03/04/2026,Corner Cafe,4.50\n03/04/2026,Corner Cafe,4.50']), 'card.csv');
  return form;
}

test('a statement is asked about once, never doubled, and paired one to one', async () => {
  const { clerk } = await Firm.open(server.url);
  const answer = { dateOrder: 'day_first' };
  expect((await clerk.try('POST', '/card-transactions/import', statement())).codes).toEqual(['ambiguous']);
  expect(await clerk.post('/card-transactions/preview', statement(answer))).toMatchObject({ imported: 2 });
  expect(await clerk.post('/card-transactions/import', statement(answer))).toMatchObject({ imported: 2 });
  expect(await clerk.post('/card-transactions/import', statement())).toMatchObject({ imported: 0, skipped: 2 });

  const [first, second] = (await clerk.get('/card-transactions')).items;
  const { id: receiptId } = await clerk.post('/receipts', {
    fileKey: await clerk.upload(PIXEL),
    amount: 4.5,
    date: '2026-04-02',
  });
  expect((await clerk.get(`/card-transactions/${first.id}/suggestions`)).items).toMatchObject([
    { id: receiptId, suggested: true },
  ]);
  await clerk.post(`/card-transactions/${first.id}/pair`, { receiptId });
  expect(await clerk.get(`/card-transactions/${first.id}/receipt`)).toMatchObject({
    id: receiptId,
    ownerName: 'Cleo Clerk',
  });
  expect((await clerk.try('GET', `/card-transactions/${second.id}/receipt`)).status).toBe(404);
  expect((await clerk.try('POST', `/card-transactions/${second.id}/pair`, { receiptId })).codes).toEqual([
    'already_paired',
  ]);
  expect((await clerk.try('DELETE', `/receipts/${receiptId}`)).codes).toEqual(['receipt_linked']);
  await clerk.post(`/card-transactions/${first.id}/unpair`);
  expect((await clerk.try('DELETE', `/receipts/${receiptId}`)).status).toBe(200);
});

test('the same figure in another currency is not suggested', async () => {
  const { clerk, today: date } = await Firm.open(server.url);
  const { id } = await clerk.post('/card-transactions', { cardLast4: '4242', merchant: 'Taxi', amount: 20, date });
  await clerk.post('/receipts', { fileKey: await clerk.upload(PIXEL), amount: 20, currency: 'EUR', date });
  expect((await clerk.get(`/card-transactions/${id}/suggestions`)).items).toMatchObject([
    { currency: 'EUR', suggested: false },
  ]);
});
