import { expect, test } from 'vitest';
import { Firm, PIXEL, useServer } from '#testing';

const server = useServer();

const capture = async (person, fields = {}) =>
  person.post('/receipts', { fileKey: await person.upload(PIXEL), ...fields });
const idsIn = async (person, filter) => (await person.get(`/receipts?filter=${filter}`)).items.map(({ id }) => id);

test("a receipt is its owner's alone until it is attached, and even then only they change it", async () => {
  const firm = await Firm.open(server.url);
  const { id } = await capture(firm.clerk);
  expect((await firm.admin.try('GET', `/receipts/${id}`)).status).toBe(404);
  const claim = { category: 'Taxi', amount: 5, currency: 'USD', date: firm.today, paidBy: 'personal' };
  expect((await firm.admin.try('POST', '/expenses', { ...claim, receiptIds: [id] })).codes).toEqual([
    'unknown_receipt',
  ]);

  await firm.clerk.post('/expenses', { ...claim, receiptIds: [id] });
  expect((await firm.admin.try('GET', `/receipts/${id}`)).status).toBe(200);
  expect((await firm.admin.try('PATCH', `/receipts/${id}`, { amount: 1 })).status).toBe(404);
  expect((await firm.clerk.try('DELETE', `/receipts/${id}`)).body.message).toContain('an expense for Taxi');
});

test('a receipt on a PO is filtered as attached, names that PO, and is freed when it is cancelled', async () => {
  const firm = await Firm.open(server.url);
  const [attached, free] = [await capture(firm.clerk), await capture(firm.clerk)];
  const order = await firm.order(await firm.vendor(), [[1, 5]], { attachmentIds: [attached.id] });
  expect([await idsIn(firm.clerk, 'attached'), await idsIn(firm.clerk, 'unassigned')]).toEqual([
    [attached.id],
    [free.id],
  ]);
  expect((await firm.clerk.try('DELETE', `/receipts/${attached.id}`)).body.message).toContain(order.number);

  await firm.clerk.post(`/purchase-orders/${order.id}/cancel`, { reason: 'Not needed' });
  expect((await firm.clerk.try('DELETE', `/receipts/${attached.id}`)).status).toBe(200);
});
