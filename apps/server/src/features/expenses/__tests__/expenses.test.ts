import { expect, test } from 'vitest';
import { daysAfter, Firm, PIXEL, useServer } from '#testing';

const server = useServer();

test('a receipt belongs to one expense, which only its owner edits and only others approve', async () => {
  const firm = await Firm.open(server.url);
  const { approver: owner } = firm;
  const receipt = await owner.post('/receipts', { fileKey: await owner.upload(PIXEL) });
  const body = {
    category: 'Taxi',
    amount: 18.4,
    currency: 'USD',
    date: firm.today,
    paidBy: 'personal',
    receiptIds: [receipt.id],
  };
  const { id } = await owner.post('/expenses', body);

  expect((await owner.try('POST', '/expenses', body)).codes).toEqual(['already_linked']);
  expect((await owner.try('DELETE', `/receipts/${receipt.id}`)).codes).toEqual(['receipt_linked']);
  const { version, actions } = await owner.post(`/expenses/${id}/submit`);
  expect(actions).toEqual(['recall']);
  expect((await owner.try('PATCH', `/expenses/${id}`, { version, receiptIds: [] })).codes).toEqual(['frozen']);
  expect((await firm.clerk.try('GET', `/expenses/${id}`)).status).toBe(404);
  expect((await firm.admin.try('POST', `/expenses/${id}/recall`)).status).toBe(403);
  expect((await firm.admin.post(`/expenses/${id}/approve`, { version })).status).toBe('approved');
});

test('an employee follows a claim to its reimbursement, and a card expense is never paid', async () => {
  const firm = await Firm.open(server.url);
  const employee = await firm.hire('employee');
  await firm.openAccount({ rail: 'manual' });
  async function approved(paidBy) {
    const { id } = await employee.post('/expenses', {
      category: 'Taxi',
      amount: 18.4,
      currency: 'USD',
      date: firm.today,
      paidBy,
    });
    const { version } = await employee.post(`/expenses/${id}/submit`);
    return firm.approver.post(`/expenses/${id}/approve`, { version });
  }
  const payDate = daysAfter(firm.today, 3);
  const pay = (expense) =>
    firm.payer.try('POST', '/payments', firm.paymentBody([expense], 18.4, { method: 'manual', payDate }));
  expect((await pay(await approved('company_card'))).status).toBe(422);

  const claim = await approved('personal');
  const seen = () => employee.get(`/expenses/${claim.id}`);
  await firm.payer.post(`/payments/${(await pay(claim)).body.id}/cancel`, { reason: 'Wrong account' });
  expect(await seen()).toMatchObject({ status: 'approved', payDate: null });
  await pay(claim);
  expect(await seen()).toMatchObject({ status: 'approved', payDate });
  await server.passDays(firm, 3);
  expect(await seen()).toMatchObject({ status: 'reimbursed', payDate });
});

test('a claim whose receipt is paired with a company card charge is flagged, and not reimbursed', async () => {
  const firm = await Firm.open(server.url);
  const { clerk, approver, payer, today: date } = firm;
  await firm.openAccount({ rail: 'manual' });
  const receipt = await clerk.post('/receipts', { fileKey: await clerk.upload(PIXEL) });
  const charge = await clerk.post('/card-transactions', { cardLast4: '4242', merchant: 'Taxi', amount: 18, date });
  await clerk.post(`/card-transactions/${charge.id}/pair`, { receiptId: receipt.id });
  const claim = { category: 'Taxi', amount: 18, currency: 'USD', date, paidBy: 'personal', receiptIds: [receipt.id] };
  const { id } = await clerk.post('/expenses', claim);
  const { version, warnings } = await clerk.post(`/expenses/${id}/submit`);
  expect(warnings).toMatchObject([{ code: 'paid_by_card' }]);
  await approver.post(`/expenses/${id}/approve`, { version });

  const pay = () => payer.try('POST', '/payments', firm.paymentBody([{ id }], 18, { method: 'manual' }));
  expect((await pay()).codes).toEqual(['on_hold']);
  await clerk.post(`/card-transactions/${charge.id}/unpair`);
  expect((await pay()).status).toBe(201);
});
