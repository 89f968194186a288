// Part payments, discounts and rates, in currencies of every precision.
import { expect, test } from 'vitest';
import { daysAfter, Firm, PASSWORD, PIN, useServer } from '#testing';

const server = useServer();
const TERMS = { netDays: 30, discountPercent: 2.5, discountDays: 10 };

async function openFirm(fields, account) {
  const firm = await Firm.open(server.url, fields);
  await firm.openAccount({ rail: 'manual', ...account });
  const pay = (sources, amount, more) =>
    firm.payer.try('POST', '/payments', firm.paymentBody(sources, amount, { method: 'manual', ...more }));
  return { firm, pay };
}

test.each([
  { currency: 'JPY', total: 1001, tooFine: 0.5, part: 1, cash: 975, discount: 25 },
  { currency: 'KWD', total: 10.021, tooFine: 0.0005, part: 0.001, cash: 9.769, discount: 0.251 },
])('$currency is paid to its own minor unit, with the discount on what is left', async (sums) => {
  const { currency, total, tooFine, part, cash, discount } = sums;
  const { firm, pay } = await openFirm({ baseCurrency: currency });
  const invoice = await firm.approved(await firm.vendor({ terms: TERMS }), [[1, total]], { total });
  expect((await pay([invoice], tooFine)).status).toBe(422);
  await pay([invoice], part);
  expect((await pay([invoice], cash, { takeDiscount: true })).body.allocations).toMatchObject([
    { amount: cash, discount },
  ]);
  expect(await firm.reread(invoice)).toMatchObject({ status: 'paid', balance: 0 });
  expect(await firm.payer.get('/reports/roll-forward')).toMatchObject({
    discounts: { amount: discount },
    closing: { amount: 0 },
  });
});

test('a foreign invoice is paid in its own currency, and thirds of it leave nothing behind in the base one', async () => {
  const { firm, pay } = await openFirm({}, { currency: 'JPY' });
  const invoice = await firm.approved(await firm.vendor({ currency: 'JPY' }), [[1, 1000]], { fxRate: 0.006666 });
  const dollars = await firm.payer.post('/source-accounts', { name: 'Dollars', currency: 'USD', rail: 'manual' });
  expect((await pay([invoice], 5, { sourceAccountId: dollars.id })).codes).toEqual(['currency_mismatch']);
  await pay([invoice], 333);
  expect(await firm.reread(invoice)).toMatchObject({ status: 'approved', balance: 667, baseBalance: 4.45 });
  for (const amount of [333, 334]) await pay([invoice], amount);
  expect(await firm.payer.get('/reports/roll-forward')).toMatchObject({
    payments: { amount: 6.67, foreign: [{ currency: 'JPY', amount: 1000 }] },
    closing: { amount: 0, foreign: [] },
  });
});

test('cash fills the earliest due first, and only a settled invoice earns its discount', async () => {
  const { firm, pay } = await openFirm();
  const vendor = await firm.vendor({ terms: TERMS });
  const later = await firm.approved(vendor, [[1, 200]], { dueDate: daysAfter(firm.today, 20) });
  const sooner = await firm.approved(vendor, [[1, 100]]);
  expect((await pay([later, sooner], 150, { takeDiscount: true })).body.allocations).toMatchObject([
    { sourceId: sooner.id, amount: 97.5, discount: 2.5 },
    { sourceId: later.id, amount: 52.5, discount: 0 },
  ]);
  const { body } = await pay([later, sooner], 147.51);
  expect(body.reasons).toMatchObject([
    { code: 'exceeds_balance', message: `Only 147.50 USD is left to pay ${vendor.name}.` },
  ]);
});

test('a payment and a credit that race never take an invoice past its total', async () => {
  const { firm, pay } = await openFirm();
  const vendor = await firm.vendor();
  const invoice = await firm.approved(vendor, [[1, 100]]);
  const note = await firm.approved(vendor, [[1, 60]], { kind: 'credit_note' });
  const replies = await Promise.all([
    pay([invoice], 60, { payDate: daysAfter(firm.today, 2) }),
    firm.payer.try('POST', `/invoices/${invoice.id}/credits`, { creditNoteId: note.id, amount: 60 }),
  ]);
  expect(replies.flatMap(({ codes }) => codes)).toEqual(['exceeds_balance']);
  expect((await firm.reread(invoice)).available).toBe(40);
});

test('after downtime a cheque is paid once, on its own date', async () => {
  const { firm, pay } = await openFirm();
  const invoice = await firm.approved(await firm.vendor(), [[1, 100]]);
  const payDate = daysAfter(firm.today, 2);
  const { id } = (await pay([invoice], 100, { payDate })).body;
  await server.passDays(firm, 10);
  await server.passDays(firm, 0);
  const { paidOn, events } = await firm.payer.get(`/payments/${id}`);
  expect([paidOn, events.map(({ type }) => type)]).toEqual([payDate, ['payment.scheduled', 'payment.paid']]);
});

test('a card expense is never payable, and a personal one is reimbursed in parts', async () => {
  const { firm, pay } = await openFirm();
  async function claim(paidBy) {
    const body = { category: 'Taxi', amount: 30, currency: 'USD', date: firm.today, paidBy, receiptIds: [] };
    const { id } = await firm.clerk.post('/expenses', body);
    const { version } = await firm.clerk.post(`/expenses/${id}/submit`);
    return firm.admin.post(`/expenses/${id}/approve`, { version });
  }
  expect((await pay([await claim('company_card')], 30)).codes).toEqual(['not_approved']);
  const personal = await claim('personal');
  const statusAfter = async (amount) => {
    await pay([personal], amount);
    return (await firm.admin.get(`/expenses/${personal.id}`)).status;
  };
  expect([await statusAfter(10), await statusAfter(20)]).toEqual(['approved', 'reimbursed']);
});

test('an exception that appears after scheduling holds the payment until the goods are there', async () => {
  const { firm, pay } = await openFirm();
  const vendor = await firm.vendor();
  const order = await firm.order(vendor, [[4, 25]]);
  await firm.receive(order, 4);
  const invoice = await firm.approved(vendor, [[4, 25]], { order });
  const { id } = (await pay([invoice], 100, { payDate: daysAfter(firm.today, 1) })).body;
  await firm.receive(order, -1);
  await server.passDays(firm, 1);
  expect(await firm.payer.get(`/payments/${id}`)).toMatchObject({
    status: 'scheduled',
    attention: { code: 'on_hold' },
  });
  await firm.receive(order, 1);
  await server.passDays(firm, 0);
  expect((await firm.reread(invoice)).status).toBe('paid');
});

test('a new PIN does not lift a lock, which ends after 15 minutes', async () => {
  const { firm, pay } = await openFirm();
  const invoice = await firm.approved(await firm.vendor(), [[1, 100]]);
  for (let miss = 0; miss < 5; miss++) await pay([invoice], 100, { pin: '000000' });
  await firm.payer.put('/me/pin', { password: PASSWORD, pin: PIN });
  expect((await pay([invoice], 100)).codes).toEqual(['pin_locked']);
  await server.passDays(firm, 1 / 96);
  expect((await pay([invoice], 100, { payDate: daysAfter(firm.today, 1) })).status).toBe(201);
});
