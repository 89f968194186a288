import { beforeAll, expect, test } from 'vitest';
import { daysAfter, Firm, PIXEL, useServer } from '#testing';
import { vendorOf } from './vendor.ts';

const server = useServer();
let firm;
beforeAll(async () => {
  firm = await Firm.open(server.url);
});

const pathOf = ({ id }) => `/purchase-orders/${id}`;
const send = (order) => firm.clerk.post(`${pathOf(order)}/send`);
const reread = (order) => firm.clerk.get(pathOf(order));
const sentOrder = async (desc?) => send(await firm.order(await firm.vendor(), [[3, 10, desc]]));
const { visit, read, answer } = vendorOf(server);

test('the page escapes text, is not kept, and changes nothing', async () => {
  const order = await sentOrder('<script>1</script>');
  const reply = await visit(order);
  const page = await reply.text();
  expect(page).toContain(order.number);
  expect(page).not.toContain('<script');
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
  expect(await reread(order)).toEqual(order);
  for (const tail of ['x', '/x', 'x'.repeat(200)]) expect((await visit(order, tail)).status).toBe(404);
});

test('a vendor declines, then acknowledges once, and the buyer is alerted to each', async () => {
  const order = await sentOrder();
  expect((await answer(order, 'acknowledge', { name: ' ' })).status).toBe(422);
  await answer(order, 'decline', { comment: 'Out of oak' });
  expect(await reread(order)).toMatchObject({ status: 'sent', decline: { comment: 'Out of oak' } });
  for (const name of ['Order desk', 'Someone else']) await answer(order, 'acknowledge', { name });
  expect((await reread(order)).decline).toBeUndefined();
  expect((await send(order)).acknowledgement.name).toBe('Order desk');
  const { items } = await firm.clerk.get('/notifications');
  expect(items.filter(({ refId, kind }) => refId === order.id && /declined|acknowledged/.test(kind))).toHaveLength(2);
});

test.each([
  ['sending again', send],
  ['revoking', (order) => firm.clerk.post(`${pathOf(order)}/revoke-link`)],
  ['cancelling', (order) => firm.clerk.post(`${pathOf(order)}/cancel`, { reason: 'Not needed' })],
  ['revising', (order) => firm.clerk.patch(pathOf(order), { version: order.version, deliveryDate: '2099-01-01' })],
  ['the 30th day', () => server.passDays(firm, 30)],
])('%s ends the link', async (_cause, end) => {
  const order = await sentOrder();
  await end(order);
  const reply = await answer(order, 'acknowledge', { name: 'Late' });
  expect([reply.status, (await visit(order)).status]).toEqual([410, 410]);
  expect(await reply.text()).toContain(firm.clerk.email);
  expect((await reread(order)).acknowledgement).toBeUndefined();
});

test('the vendor sees deliveries and submitted invoices, and a full return goes back to sent', async () => {
  const vendor = await firm.vendor();
  const order = await send(await firm.order(vendor, [[3, 10]]));
  await firm.receive(order, 2);
  await firm.receive(order, -2);
  expect((await reread(order)).status).toBe('sent');
  await firm.receive(order, 2);
  await firm.approved(vendor, [[2, 10]], { order, number: 'SHOWN-1' });
  await firm.draft(vendor, [[1, 10]], { order, number: 'DRAFT-1' });
  const page = await (await visit(order)).text();
  for (const words of ['2 of 3 received', 'SHOWN-1', 'Approved']) expect(page).toContain(words);
  for (const words of ['DRAFT-1', 'Ada Admin']) expect(page).not.toContain(words);
});

test('an employee can neither send a PO nor see its link', async () => {
  const order = await sentOrder();
  const employee = await firm.hire('employee');
  expect((await employee.try('POST', `${pathOf(order)}/send`)).status).toBe(403);
  expect(JSON.stringify([await employee.get(pathOf(order)), await employee.get('/purchase-orders')])).not.toContain(
    'portal',
  );
});

test('an attachment is private until it is ticked, and again once it is unticked', async () => {
  const receipt = await firm.clerk.post('/receipts', { fileKey: await firm.clerk.upload(PIXEL), merchant: 'Quote 7' });
  const order = await send(await firm.order(await firm.vendor(), [[3, 10]], { attachmentIds: [receipt.id] }));
  const other = await sentOrder();
  const share = (shared) => firm.clerk.put(`${pathOf(order)}/attachments/${receipt.id}`, { shared });
  const file = (through) => visit(through, `/files/${receipt.id}`);
  expect((await file(order)).status).toBe(404);
  expect(await read(order)).not.toContain('Quote 7');

  expect(await share(true)).toMatchObject({ revision: 1, status: 'sent', sharedAttachmentIds: [receipt.id] });
  expect(await read(order)).toContain('Quote 7');
  expect(Buffer.from(await (await file(order)).arrayBuffer())).toEqual(PIXEL);
  expect((await file(other)).status).toBe(404);
  await share(false);
  expect((await file(order)).status).toBe(404);
});

test('an accepted date moves the delivery without a revision, and a changed proposal is not accepted unseen', async () => {
  const order = await sentOrder();
  const [first, second] = [daysAfter(order.deliveryDate, 100), daysAfter(order.deliveryDate, 101)];
  const accept = (date) => firm.clerk.try('POST', `${pathOf(order)}/proposal`, { date, accept: true });
  expect((await answer(order, 'propose', { date: '2020-01-01' })).status).toBe(422);
  await answer(order, 'propose', { date: first, comment: 'Kiln is down' });
  await answer(order, 'propose', { date: second });
  expect((await accept(first)).codes).toEqual(['proposal_changed']);
  expect((await accept(second)).body).toMatchObject({ deliveryDate: second, awaitedBy: second, revision: 1 });
  expect((await accept(second)).codes).toEqual(['no_proposal']);
  expect(await read(order)).toContain('New date accepted');

  await answer(order, 'propose', { date: first });
  expect(await firm.clerk.post(`${pathOf(order)}/proposal`, { date: first, accept: false })).toMatchObject({
    deliveryDate: second,
    proposal: { state: 'refused' },
  });
});

test('a revision shows what changed since the last one sent, and asks again', async () => {
  const order = await sentOrder();
  await answer(order, 'acknowledge', { name: 'Order desk' });
  const revise = async (edit) => {
    await firm.clerk.patch(pathOf(order), { version: (await reread(order)).version, ...edit });
    const { version } = await firm.clerk.post(`${pathOf(order)}/submit`);
    return firm.admin.post(`${pathOf(order)}/approve`, { version });
  };
  await revise({ lines: [{ ...order.lines[0], qty: 5, accountCode: 'SECRET-40' }] });
  const third = await send(await revise({ vendorNote: 'Rear dock' }));
  expect(third.changes).toEqual([{ what: 'Note', from: null, to: 'Rear dock' }]);
  const page = await read(third);
  for (const words of ['<del>3 × 10.00</del> → <ins>5 × 10.00</ins>', 'Confirm this revision'])
    expect(page).toContain(words);
  expect(page).not.toContain('SECRET-40');
});

test('the largest order comes in pages under 30 kB that hold every line', async () => {
  const lines = Array.from({ length: 500 }, (_, place) => [
    1,
    2,
    `Part ${place}: ${'ộ'.repeat(place % 50 ? 9 : 4000)}`,
  ]);
  const order = await send(await firm.order(await firm.vendor(), lines, { vendorNote: 'ộ'.repeat(2000) }));
  const seen = new Set();
  for (let part = 1, page = 'Next'; page.includes('Next'); part++) {
    page = await read(order, `?part=${part}`);
    expect(Buffer.byteLength(page)).toBeLessThan(30_000);
    for (const [name] of page.matchAll(/Part \d+/g)) seen.add(name);
  }
  expect(seen.size).toBe(500);
  expect(Buffer.byteLength(await read(order, '/invoice'))).toBeLessThan(30_000);
});

test('a link that sends too often is slowed, and others are not', async () => {
  const [order, other] = [await sentOrder(), await sentOrder()];
  for (let sent = 0; sent < 30; sent++) await answer(order, 'acknowledge', { name: '' });
  const reply = await answer(order, 'acknowledge', { name: 'Order desk' });
  expect([reply.status, reply.headers.get('referrer-policy')]).toEqual([429, 'no-referrer']);
  expect(await reply.text()).toContain('Wait a minute');
  expect([(await visit(order)).status, (await answer(other, 'acknowledge', { name: 'A' })).status]).toEqual([200, 200]);
});
