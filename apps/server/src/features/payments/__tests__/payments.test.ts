import { beforeEach, expect, test } from 'vitest';
import { daysAfter, Firm, PASSWORD, Colleague, PIN, useServer } from '#testing';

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
  });
  vendor = await firm.vendor({ ...BANK, terms: { netDays: 30, discountPercent: 2, discountDays: 10 } });
  invoice = await firm.approved(vendor, [[1, 100]]);
});
const pay = (amount, fields, headers) =>
  firm.payer.try('POST', '/payments', firm.paymentBody([invoice], amount, fields), headers);

test('racing payments never pass the total, and a cancelled one frees only its own part', async () => {
  const replies = await Promise.all(Array.from({ length: 8 }, () => pay(30)));
  const made = replies.filter(({ status }) => status === 201);
  expect([made.length, new Set(replies.flatMap(({ codes }) => codes))]).toEqual([3, new Set(['exceeds_balance'])]);
  await firm.payer.post(`/payments/${made[0].body.id}/cancel`, { reason: 'Too soon' });
  expect(await firm.reread(invoice)).toMatchObject({ status: 'approved', balance: 100, available: 40 });
  expect((await firm.payer.try('POST', `/invoices/${invoice.id}/void`, { reason: 'No' })).codes).toEqual([
    'has_payments',
  ]);
});

test('a lost answer pays once, whatever PIN the retry carries', async () => {
  const key = { 'idempotency-key': 'lost' };
  const first = await pay(40, {}, key);
  expect((await pay(40, { pin: '000000' }, key)).body.id).toBe(first.body.id);
  expect((await firm.payer.get('/payments')).items).toHaveLength(1);
});

test('five wrong PINs lock paying, also in parallel, and alert the admins', async () => {
  const guesses = await Promise.all(Array.from({ length: 7 }, (_, guess) => pay(1, { pin: `00000${guess}` })));
  expect(guesses.filter(({ codes }) => codes.includes('wrong_pin'))).toHaveLength(5);
  await firm.payer.put('/me/pin', { password: PASSWORD, pin: PIN });
  expect((await pay(1)).codes).toEqual(['pin_locked']);
  expect((await firm.admin.get('/notifications')).items[0].kind).toBe('pin.locked');
  await server.passDays(firm, 1);
  expect((await pay(1, { payDate: daysAfter(firm.today, 1) })).status).toBe(201);
});

test('a password reset by link clears the PIN and blocks paying', async () => {
  const { token } = await firm.admin.post(`/users/${firm.payer.id}/reset-link`);
  firm.payer = new Colleague(
    server.url,
    await new Colleague(server.url).post('/auth/reset-password', { token, password: PASSWORD }),
  );
  expect((await pay(1)).codes).toEqual(['pin_not_set']);
  await firm.payer.put('/me/pin', { password: PASSWORD, pin: PIN });
  expect((await pay(1)).codes).toEqual(['pin_locked']);
});

test('a discount settles the invoice up to its last day, and a reversal reopens all of it', async () => {
  const discounted = { method: 'manual', takeDiscount: true };
  expect((await pay(98, { ...discounted, payDate: daysAfter(firm.today, 11) })).codes).toEqual(['no_discount']);
  const { body } = await pay(98, discounted);
  expect(body).toMatchObject({ status: 'paid', allocations: [{ amount: 98, discount: 2 }] });
  expect(await firm.reread(invoice)).toMatchObject({ status: 'paid', balance: 0 });
  await firm.payer.post(`/payments/${body.id}/resolve`, { outcome: 'failed', note: 'Cheque stopped', pin: PIN });
  expect(await firm.reread(invoice)).toMatchObject({ status: 'approved', balance: 100 });
});

test('a change of bank details holds a scheduled transfer until it is confirmed and released', async () => {
  const { body: payment } = await pay(100, { payDate: daysAfter(firm.today, 2) });
  await firm.payer.patch(`/vendors/${vendor.id}`, { ...BANK, accountNumber: '77709876' });
  await firm.admin.post(`/vendors/${vendor.id}/bank-change/confirm`, { note: 'Phoned them' });
  await server.passDays(firm, 2);
  expect(await firm.payer.get(`/payments/${payment.id}`)).toMatchObject({
    status: 'scheduled',
    attention: { code: 'needs_release' },
  });
  expect(await firm.payer.post(`/payments/${payment.id}/release`, { pin: PIN })).toMatchObject({
    status: 'processing',
    payeeAccount: expect.stringContaining('9876'),
  });
});

test('a PO line shows what has been paid of it', async () => {
  const order = await firm.order(vendor, [[10, 5]]);
  await firm.receive(order, 6);
  invoice = await firm.approved(vendor, [[4, 5]], { order });
  await firm.approved(vendor, [[2, 5]], { order });
  await pay(20, { method: 'manual' });
  expect((await firm.clerk.get(`/purchase-orders/${order.id}`)).lines).toMatchObject([
    { receivedQty: 6, billedQty: 6, paidQty: 4 },
  ]);
});

test('a run is all or none', async () => {
  const payments = [firm.paymentBody([invoice], 60), firm.paymentBody([invoice], 60)];
  const { body } = await firm.payer.try('POST', '/payment-runs', { payments, pin: PIN });
  expect(body.reasons).toMatchObject([{ code: 'exceeds_balance', field: 'payments.1.amount' }]);
  expect((await firm.payer.get('/payments')).items).toEqual([]);
});

test('a personal expense is reimbursed to a confirmed account, and never by its owner', async () => {
  async function claim(owner) {
    const { id } = await owner.post('/expenses', {
      category: 'Taxi',
      amount: 20,
      currency: 'USD',
      date: firm.today,
      paidBy: 'personal',
    });
    return firm.admin.post(`/expenses/${id}/approve`, {
      version: (await owner.post(`/expenses/${id}/submit`)).version,
    });
  }
  const reimburse = (expense) => firm.payer.try('POST', '/payments', firm.paymentBody([expense], 20));
  expect((await reimburse(await claim(firm.payer))).codes).toEqual(['self_approval']);
  const expense = await claim(firm.clerk);
  await firm.clerk.put('/me/bank', { ...BANK, password: PASSWORD });
  expect((await reimburse(expense)).codes).toEqual(['bank_change_pending']);
  await firm.admin.post(`/users/${firm.clerk.id}/bank-change/confirm`, { note: 'Asked in person' });
  expect((await reimburse(expense)).body).toMatchObject({ payeeType: 'employee', status: 'processing' });
});

test('a real server has no stand-in', async () => {
  expect(
    (await firm.payer.try('POST', '/source-accounts', { name: 'Toy', currency: 'USD', rail: 'stand_in' })).codes,
  ).toEqual(['demo_only']);
  expect((await firm.payer.try('PUT', '/demo/provider', { outcome: 'succeed' })).status).toBe(404);
});
