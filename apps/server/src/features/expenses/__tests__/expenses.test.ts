import { expect, test } from 'vitest';
import { Firm, PIXEL, useServer } from '#testing';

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
