import { expect, test } from 'vitest';
import { Firm, PIXEL, useServer } from '#testing';

const server = useServer();

const TWO_COFFEES = '03/04/2026,Corner Cafe,4.50\n03/04/2026,Corner Cafe,4.50';

function statement(answers: Record<string, string> = {}, content = TWO_COFFEES) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ cardLast4: '4242', ...answers })) form.append(name, value);
  form.append('file', new Blob([content]), 'card.csv');
  return form;
}

test('a statement is asked about once, never doubled, and paired one to one', async () => {
  const { clerk } = await Firm.open(server.url);
  const answer = { dateOrder: 'day_first' };
  expect((await clerk.try('POST', '/card-transactions/import', statement())).codes).toEqual(['ambiguous']);
  expect(await clerk.post('/card-transactions/preview', statement(answer))).toMatchObject({ imported: 2 });
  expect(await clerk.post('/card-transactions/import', statement(answer))).toMatchObject({ imported: 2 });
  expect(await clerk.post('/card-transactions/import', statement())).toMatchObject({
    imported: 0,
    skipped: 2,
    assumed: answer,
  });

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

test('a statement keeps the currency that it names, and its preview totals every row', async () => {
  const { clerk } = await Firm.open(server.url);
  const csv =
    'Datum;Beschreibung;Betrag (EUR)\n14.03.2026;Bahn;-61,20\n15.03.2026;Cafe;-4,50\n20.03.2026;Gutschrift;10,00';
  expect(await clerk.post('/card-transactions/import', statement({}, csv))).toMatchObject({
    period: { from: '2026-03-14', to: '2026-03-20' },
    totals: [{ currency: 'EUR', spent: 65.7, credited: 10 }],
  });
  expect((await clerk.get('/card-transactions')).items[0]).toMatchObject({ amount: -10, currency: 'EUR' });
  const { body } = await clerk.try('POST', '/card-transactions/import', statement({}, '2026-03-14,Fuel,61.2049'));
  expect(body.message).toBe('The amount 61.2049 at Fuel on 2026-03-14 has more than the 2 decimals of USD.');
});

test('the unpaired list marks a charge with a tip on its receipt, and leaves repayments out', async () => {
  const { clerk, today: date } = await Firm.open(server.url);
  for (const [merchant, amount] of [
    ['HARBOUR CAFE 0231', 23],
    ['TAXI', 23],
    ['PAYMENT THANK YOU', -46],
  ])
    await clerk.post('/card-transactions', { cardLast4: '4242', merchant, amount, date });
  await clerk.post('/receipts', { fileKey: await clerk.upload(PIXEL), merchant: 'Harbour Café', amount: 20, date });
  expect((await clerk.get('/card-transactions?filter=unpaired')).items).toMatchObject([
    { merchant: 'TAXI', hasSuggestion: false },
    { merchant: 'HARBOUR CAFE 0231', hasSuggestion: true },
  ]);
});
