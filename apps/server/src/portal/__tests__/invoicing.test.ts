import { MAX_UNREVIEWED_INVOICES, MAX_UPLOAD_BYTES, spellDay } from '@payables/domain';
import { beforeAll, expect, test } from 'vitest';
import { daysAfter, Firm, PIXEL, useServer } from '#testing';
import { vendorOf } from './vendor.ts';

const server = useServer();
const { read, answer, upload } = vendorOf(server);
let firm;
beforeAll(async () => {
  firm = await Firm.open(server.url);
  await firm.openAccount({ rail: 'manual' });
});

const sentOrder = async () =>
  firm.clerk.post(`/purchase-orders/${(await firm.order(await firm.vendor(), [[30, 10]])).id}/send`);
const invoicesOn = async (order) => (await firm.clerk.get(`/invoices?poId=${order.id}`)).items;
const bill = (order, qty, fields = {}) =>
  answer(order, 'invoice', { number: 'V-7', issueDate: firm.today, [`qty.${order.lines[0].id}`]: qty, ...fields });

test('quantities sent twice at once make one linked draft in "To review"', async () => {
  const order = await sentOrder();
  await firm.receive(order, 30);
  const replies = await Promise.all([1, 2].map(() => bill(order, '30', { tax: '24.00' })));
  expect(replies.map(({ status }) => status)).toEqual([200, 200]);
  const invoices = await invoicesOn(order);
  expect(invoices).toMatchObject([
    { status: 'draft', number: 'V-7', total: 324, matchStatus: 'matched', lines: [{ poLineId: order.lines[0].id }] },
  ]);
  expect(JSON.stringify(await firm.clerk.get('/intake'))).toContain(invoices[0].id);
  expect(await read(order)).toContain(`Received on ${spellDay(firm.today)}`);
});

test('a refused form says why, keeps what was typed and stores nothing', async () => {
  const order = await sentOrder();
  await bill(order, '5', { number: 'V-1' });
  const refusals = [
    [await bill(order, '26'), 'Only 25 left'],
    [await bill(order, ''), 'at least one line'],
    [await bill(order, '1,5'), 'Enter a number'],
    [await bill(order, '-1'), 'Enter 0 or more'],
    [await bill(order, '1', { tax: '0.001' }), '2 decimals'],
    [await bill(order, '1', { issueDate: '2027-02-30' }), 'Enter a date'],
    [await bill(order, '6', { number: 'v 01' }), 'arrived already'],
  ];
  for (const [reply, words] of refusals) {
    expect(reply.status).toBe(422);
    expect(await reply.text()).toMatch(new RegExp(`name="number" value="(V-7|v 01)"[^]*${words}`));
  }
  expect(await invoicesOn(order)).toHaveLength(1);
});

test('a file sent twice makes one draft, and the upload limits hold', async () => {
  const order = await sentOrder();
  await Promise.all([upload(order, PIXEL), upload(order, PIXEL)]);
  expect((await upload(order, Buffer.from('<html><script>1</script>'))).status).toBe(422);
  expect((await upload(order, Buffer.alloc(0))).status).toBe(422);
  const tooLarge = await upload(order, Buffer.concat([PIXEL, Buffer.alloc(MAX_UPLOAD_BYTES)]));
  expect([tooLarge.status, (await tooLarge.text()).includes('over 10 MB')]).toEqual([413, true]);
  expect(await invoicesOn(order)).toMatchObject([{ status: 'draft', vendorId: order.vendorId }]);
});

test('one link cannot flood the clerk', async () => {
  const order = await sentOrder();
  for (let sent = 0; sent < MAX_UNREVIEWED_INVOICES; sent++) await bill(order, '1', { number: `F-${sent}` });
  expect([(await bill(order, '1')).status, (await upload(order, PIXEL)).status]).toEqual([422, 422]);
});

test('the vendor follows an invoice to its payment, and learns nothing internal', async () => {
  const order = await sentOrder();
  await bill(order, '10');
  const path = `/invoices/${(await invoicesOn(order))[0].id}`;
  const submit = async () => (await firm.clerk.post(`${path}/submit`)).version;
  await firm.approver.post(`${path}/reject`, { version: await submit(), reason: 'Smells wrong' });
  expect(await read(order)).toContain('Received on');
  expect(await read(order)).not.toMatch(/Smells|Abe Approver|reject|exception/i);

  await firm.receive(order, 10);
  const invoice = await firm.approver.post(`${path}/approve`, { version: await submit() });
  expect(await read(order)).toContain(`Approved on ${spellDay(firm.today)}`);
  await firm.payer.post('/payments', firm.paymentBody([invoice], 40, { method: 'manual' }));
  expect(await read(order)).toContain('40.00 USD paid');
  const payDate = daysAfter(firm.today, 2);
  await firm.payer.post('/payments', firm.paymentBody([invoice], 60, { method: 'manual', payDate }));
  expect(await read(order)).toContain(`Scheduled for ${spellDay(payDate)}`);

  const { items } = await firm.clerk.get(`/purchase-orders/${order.id}/timeline`);
  expect(items.map(({ kind }) => kind).join(' ')).toBe(
    'created approved sent invoiced opened received payment_paid payment_scheduled',
  );
});
