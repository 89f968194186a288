import { beforeEach, expect, test } from 'vitest';
import { writeUnattended } from '#platform/write';
import { daysAfter, Firm, PASSWORD, PIN, useServer } from '#testing';
import { hearAnswer, loadPayment } from '../record-event.ts';

const BANK = { bankCode: '021000021', accountNumber: '55501234' };
const server = useServer();
let firm, vendor, invoice;
beforeEach(async () => {
  firm = await Firm.open(server.url);
  await firm.openAccount({
    rail: 'nacha',
    bankCode: '011000015',
    accountNumber: '99001122',
    originatorId: '1234567890',
    balance: 1000,
  });
  vendor = await firm.vendor({ ...BANK, terms: { netDays: 30, discountPercent: 2, discountDays: 10 } });
  invoice = await firm.approved(vendor, [[1, 100]]);
});
const pay = (amount, fields) => firm.payer.post('/payments', firm.paymentBody([invoice], amount, fields));
const exportFile = () => firm.payer.post('/bank-files', { sourceAccountId: firm.account.id, pin: PIN });
const resolve = ({ id }, outcome) =>
  firm.payer.post(`/payments/${id}/resolve`, { outcome, note: 'Statement', pin: PIN });
const listed = async (query) => (await firm.payer.get(`/payments?${query}`)).items.map(({ id }) => id);
const alerts = async (kind) => (await firm.payer.get('/notifications')).items.filter((alert) => alert.kind === kind);

test('a transfer exported on its last discount day keeps the discount', async () => {
  const payment = await pay(98, { takeDiscount: true });
  await server.passDays(firm, 10);
  await exportFile();
  await server.passDays(firm, 2);
  await resolve(payment, 'paid');
  expect(await firm.reread(invoice)).toMatchObject({ status: 'paid', balance: 0 });
});

test('a transfer exported after its last discount day says so, and leaves the discount to pay', async () => {
  const payment = await pay(98, { takeDiscount: true });
  await server.passDays(firm, 11);
  const preview = await firm.payer.get(`/bank-files/preview?sourceAccountId=${firm.account.id}`);
  expect(preview.payments).toMatchObject([{ amount: 98, lapsedDiscount: 2 }]);
  await exportFile();
  expect(await resolve(payment, 'paid')).toMatchObject({ amount: 98, allocations: [{ amount: 98, discount: 0 }] });
  expect(await firm.reread(invoice)).toMatchObject({ status: 'approved', balance: 2 });
  const { events } = await firm.payer.get(`/payments/${payment.id}`);
  expect(events.find(({ type }) => type === 'payment.discount_lapsed').summary).toContain('2.00 USD');
});

test('transfers that wait for a file get one alert a day, and unanswered ones one a week', async () => {
  const [first, second] = [await pay(30), await pay(20)];
  await server.passDays(firm, 0);
  expect(await alerts('payment.needs_bank_file')).toEqual([]);
  for (const days of [1, 0]) await server.passDays(firm, days);
  expect(await alerts('payment.needs_bank_file')).toMatchObject([{ refType: 'payments', refId: 'unsent' }]);
  expect(await listed('attention=unsent')).toEqual([second.id, first.id]);

  await exportFile();
  await resolve(second, 'paid');
  await server.passDays(firm, 2);
  expect([await listed('attention=unsent'), await listed('attention=unanswered')]).toEqual([[], []]);
  for (const days of [1, 6]) await server.passDays(firm, days);
  expect(await alerts('payment.no_answer')).toMatchObject([{ refType: 'payment', refId: first.id }]);
  expect((await firm.payer.get('/payments/attention')).unanswered).toEqual({ count: 1, amount: 30 });
  await server.passDays(firm, 1);
  expect(await alerts('payment.no_answer')).toHaveLength(2);
});

test('a failed payment needs attention until it is paid again', async () => {
  const [first] = [await pay(30), await pay(20)];
  await exportFile();
  expect((await resolve(first, 'failed')).actions).toEqual(['pay_again']);
  expect(await listed('attention=failed')).toEqual([first.id]);
  expect((await firm.payer.get('/bank-files')).items).toMatchObject([{ paidCount: 0, failedCount: 1 }]);
  const again = await pay(30);
  expect(await listed('attention=failed')).toEqual([]);
  await firm.payer.post(`/payments/${again.id}/cancel`, { reason: 'Wrong day' });
  expect(await listed('attention=failed')).toEqual([first.id]);
});

test("one word settles a file's due transfers, and leaves the failed and the future ones alone", async () => {
  const [returned] = [
    await pay(10),
    await pay(20),
    await pay(30),
    await pay(40, { payDate: daysAfter(firm.today, 2) }),
  ];
  const file = await firm.payer.post('/bank-files', {
    sourceAccountId: firm.account.id,
    pin: PIN,
    through: daysAfter(firm.today, 2),
  });
  await resolve(returned, 'failed');
  const settle = (pin) =>
    firm.payer.try('POST', `/bank-files/${file.id}/resolve`, { outcome: 'paid', note: 'Statement', pin });
  expect((await settle('000000')).codes).toEqual(['wrong_pin']);
  expect((await settle(PIN)).body).toMatchObject({ paidCount: 2, failedCount: 1 });
  expect((await settle(PIN)).codes).toEqual(['nothing_to_resolve']);
  expect(await firm.reread(invoice)).toMatchObject({ balance: 50, available: 10 });
});

test('scheduled payments are listed soonest first, over pages', async () => {
  const firm = await Firm.open(server.url);
  await firm.openAccount({ rail: 'manual' });
  const invoice = await firm.approved(await firm.vendor(), [[1, 100]]);
  for (const days of [2, 3, 1])
    await firm.payer.post(
      '/payments',
      firm.paymentBody([invoice], days, { method: 'manual', payDate: daysAfter(firm.today, days) }),
    );
  const first = await firm.payer.get('/payments?status=scheduled&limit=2');
  const second = await firm.payer.get(`/payments?status=scheduled&limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ amount }) => amount)).toEqual([1, 2, 3]);
});

test('payments are found by their payee', async () => {
  const { id } = await pay(30);
  expect([await listed('q=TIMBER'), await listed('q=cleo')]).toEqual([[id], []]);
});

test('a run applies its credits first, and keeps none of them when it is refused', async () => {
  const note = await firm.approved(vendor, [[1, 40]], { kind: 'credit_note' });
  expect((await firm.payer.get('/payables')).items).toMatchObject([{ creditNotes: [{ id: note.id, available: 40 }] }]);
  const credits = [{ invoiceId: invoice.id, creditNoteId: note.id, amount: 40 }];
  const run = (amount) =>
    firm.payer.try('POST', '/payment-runs', {
      credits,
      payments: [firm.paymentBody([invoice], amount, { takeDiscount: true })],
      pin: PIN,
    });
  expect((await run(98)).codes).toEqual(['exceeds_balance']);
  expect((await firm.reread(note)).balance).toBe(40);
  expect((await run(58.8)).status).toBe(201);
  expect(await firm.reread(invoice)).toMatchObject({ status: 'scheduled', balance: 60, available: 0 });
});

test('taking a credit back from an overpaid invoice leaves nothing to pay again', async () => {
  const payment = await pay(100);
  await exportFile();
  await resolve(payment, 'failed');
  const note = await firm.approved(vendor, [[1, 30]], { kind: 'credit_note' });
  const { credits } = await firm.clerk.post(`/invoices/${invoice.id}/credits`, { creditNoteId: note.id, amount: 30 });
  await writeUnattended(server.services, firm.id, async (tx) =>
    hearAnswer(tx, await loadPayment(tx, payment.id), { id: 'late', outcome: 'paid' }),
  );
  await resolve(payment, 'paid');
  await firm.clerk.post(`/invoices/${invoice.id}/credits/${credits[0].id}/undo`, { reason: 'It was paid in full' });
  expect(await firm.reread(invoice)).toMatchObject({ status: 'paid', balance: 0, available: 0 });
  expect((await firm.reread(note)).balance).toBe(30);
});

test('a new balance still lacks the unsent transfers, and already holds an earlier cheque', async () => {
  await pay(30);
  await firm.payer.patch(`/source-accounts/${firm.account.id}`, { balance: 500 });
  await pay(20, { method: 'manual', paidOn: daysAfter(firm.today, -2) });
  expect((await firm.payer.get(`/source-accounts/${firm.account.id}`)).projectedBalance).toBe(470);
});

test('the history of bank details says who checked them and how', async () => {
  await firm.clerk.patch(`/vendors/${vendor.id}`, { ...BANK, accountNumber: '77709876', town: 'Bath' });
  await firm.admin.post(`/vendors/${vendor.id}/bank-change/confirm`, { note: 'Phoned them' });
  const { items } = await firm.clerk.get(`/vendors/${vendor.id}/bank-history`);
  expect(items.map(({ userName }) => userName)).toEqual(['Ada Admin', 'Cleo Clerk', 'Pia Payer']);
  expect(items[0].summary).toMatch(/•••• 9876.*Phoned them/);
});

test("a colleague's new account can be declined by a reviewer or withdrawn by its holder", async () => {
  const enter = () => firm.clerk.put('/me/bank', { ...BANK, password: PASSWORD });
  const decline = (by) => by.try('POST', `/users/${firm.clerk.id}/bank-change/decline`, { note: 'Not hers' });
  await enter();
  expect((await decline(await firm.hire('employee'))).status).toBe(403);
  expect((await decline(firm.admin)).body).toMatchObject({ accountNumber: null, bankChange: null });
  expect((await firm.clerk.get('/notifications')).items[0].kind).toBe('staff_bank.declined');
  await enter();
  expect((await decline(firm.clerk)).body.bankChange).toBeNull();
  expect((await firm.clerk.get('/me/bank-history')).items).toHaveLength(4);
});
