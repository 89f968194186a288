import type { PurchaseOrder, Vendor } from '@payables/domain';
import { beforeAll, expect, test } from 'vitest';
import { Firm, PIXEL, useServer } from '#testing';

const server = useServer();
let firm: Firm;
let vendor: Vendor;

beforeAll(async () => {
  firm = await Firm.open(server.url);
  vendor = await firm.vendor();
});

const reread = ({ id }: PurchaseOrder) => firm.clerk.get(`/purchase-orders/${id}`);
const onFirstLine = (order: PurchaseOrder, ...quantities: number[]) => ({
  poId: order.id,
  lines: quantities.map((qty) => ({ poLineId: order.lines[0]?.id, qty })),
});
const refusalOf = async (body: object) => (await firm.clerk.try('POST', '/goods-receipts', body)).codes;

test('the status follows deliveries and returns, in exact fractions', async () => {
  const order = await firm.order(vendor, [[0.3, 100]]);
  await firm.receive(order, 0.1);
  expect((await reread(order)).status).toBe('partially_received');
  await firm.receive(order, 0.2);
  expect(await reread(order)).toMatchObject({ status: 'received', lines: [{ receivedQty: 0.3 }] });
  await firm.receive(order, -0.3);
  expect((await reread(order)).status).toBe('approved');
  expect((await firm.clerk.get(`/goods-receipts?poId=${order.id}`)).items).toHaveLength(3);
});

test('net received stays between 0 and ordered', async () => {
  const order = await firm.order(vendor, [[10, 20]]);
  await firm.receive(order, 6);
  expect(await refusalOf(onFirstLine(order, 4.0001))).toEqual(['over_receipt']);
  expect(await refusalOf(onFirstLine(order, 3, 3))).toContain('over_receipt');
  expect(await refusalOf({ ...onFirstLine(order, -7), reason: 'Warped' })).toEqual(['over_receipt']);
  expect(await refusalOf(onFirstLine(order, -1))).toEqual(['reason_required']);
  expect(await refusalOf(onFirstLine(order, 0))).toEqual(['required']);
  expect(await refusalOf({ poId: order.id, lines: [{ poLineId: 'other', qty: 1 }] })).toEqual(['not_on_po']);
});

test('two people cannot both receive the last of an order', async () => {
  const order = await firm.order(vendor, [[10, 20]]);
  await Promise.all([firm.clerk, firm.payer].map((one) => one.try('POST', '/goods-receipts', onFirstLine(order, 6))));
  expect((await reread(order)).lines[0].receivedQty).toBe(6);
});

test('goods are received and returned against the last approved revision while a new one waits', async () => {
  const employee = await firm.hire('employee');
  const order = await firm.order(vendor, [[10, 20]]);
  const path = `/purchase-orders/${order.id}`;
  const lines = [{ ...order.lines[0], qty: 15 }];
  await firm.clerk.patch(path, { version: order.version, deliveryDate: '2099-01-01', lines });
  expect(await refusalOf(onFirstLine(order, 11))).toEqual(['over_receipt']);
  await employee.post('/goods-receipts', onFirstLine(order, 10));
  expect(await reread(order)).toMatchObject({ status: 'draft', awaitedBy: null, linesInForce: [{ qty: 10 }] });
  await firm.receive(order, -1);
  expect(await employee.get(path)).toMatchObject({
    status: 'partially_received',
    revision: 1,
    awaitedBy: order.deliveryDate,
    lines: [{ qty: 10, receivedQty: 9 }],
    actions: ['receive'],
  });
  const { version } = await firm.clerk.post(`${path}/submit`);
  expect(await firm.admin.post(`${path}/approve`, { version })).toMatchObject({ awaitedBy: '2099-01-01' });
});

test("an employee's delivery, with its photo, clears the invoice that came first", async () => {
  const employee = await firm.hire('employee', { name: 'Eli Yard' });
  const order = await firm.order(vendor, [[10, 20]]);
  const invoice = await firm.submitted(vendor, [[10, 20]], { order });
  const photoId = await employee.upload(PIXEL);
  const entry = await employee.post('/goods-receipts', { ...onFirstLine(order, 10), photoId });
  expect(entry).toMatchObject({ photoId, receiver: { name: 'Eli Yard' } });
  expect([invoice.matchStatus, (await firm.reread(invoice)).matchStatus]).toEqual(['exception', 'matched']);
});
