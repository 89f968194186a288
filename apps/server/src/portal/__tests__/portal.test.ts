import { beforeAll, expect, test } from 'vitest';
import { Firm, useServer } from '#testing';

const server = useServer();
let firm;
beforeAll(async () => {
  firm = await Firm.open(server.url);
});

const pathOf = ({ id }) => `/purchase-orders/${id}`;
const send = (order) => firm.clerk.post(`${pathOf(order)}/send`);
const reread = (order) => firm.clerk.get(pathOf(order));
const sentOrder = async (desc?) => send(await firm.order(await firm.vendor(), [[3, 10, desc]]));
const visit = ({ portalUrl }, tail = '', options?) => fetch(server.url + new URL(portalUrl).pathname + tail, options);
const answer = (order, action, form) => visit(order, `/${action}`, { method: 'POST', body: new URLSearchParams(form) });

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
