import { afterAll, beforeAll, expect, test } from 'vitest';
import { Firm, openMailbox, pdfText, useServer } from '#testing';

const mailbox = await openMailbox();
const server = useServer({ SMTP_URL: mailbox.url });
let firm;
beforeAll(async () => {
  firm = await Firm.open(server.url, { name: 'Žluťoučký kůň\r\nBcc: spy@example.test' });
});
afterAll(() => mailbox.close());

const pathOf = ({ id }) => `/purchase-orders/${id}`;
const reread = (order) => firm.clerk.get(pathOf(order));
const sentTo = async (email, buyer = firm) =>
  buyer.clerk.post(`${pathOf(await buyer.order(await buyer.vendor({ email }), [[3, 10]]))}/send`);

test('the email carries the link and the PDF, and typed text makes no header', async () => {
  const order = await sentTo('desk@vendor.test');
  expect(order.sending.mail).toMatchObject({ to: 'desk@vendor.test', state: 'waiting' });
  await server.sendMail();
  const [letter] = mailbox.to('desk@vendor.test');
  expect(letter).toMatchObject({
    recipients: ['desk@vendor.test'],
    attachments: [{ filename: `${order.number}.pdf` }],
  });
  expect(letter.bcc).toBeUndefined();
  expect(letter.text).toContain(order.portalUrl);
  expect(letter.replyTo.text).toBe(firm.clerk.email);
  expect((await reread(order)).sending.mail.state).toBe('sent');
  expect((await sentTo(null)).sending.mail).toBeUndefined();
});

test('mail is tried again, unless the PO was cancelled meanwhile', async () => {
  mailbox.refusal = 451;
  const [kept, cancelled] = [await sentTo('kept@vendor.test'), await sentTo('gone@vendor.test')];
  await server.sendMail();
  expect((await reread(kept)).sending.mail).toMatchObject({
    state: 'waiting',
    problem: expect.stringContaining('451'),
  });
  await firm.clerk.post(`${pathOf(cancelled)}/cancel`, { reason: 'Not needed' });
  mailbox.refusal = null;
  server.passMs(61_000);
  await server.sendMail();
  expect([mailbox.to('kept@vendor.test').length, mailbox.to('gone@vendor.test').length]).toEqual([1, 0]);
});

test('the PDF holds every line over several pages, in any Latin script', async () => {
  const names = ['Łódź żółć', 'Příliš žluťoučký', 'İğne şişe', 'Țară șură', 'Gỗ sồi Việt', '<b>(Oak)\\'];
  const lines = Array.from({ length: 60 }, (_, place) => [1, 2, `${names[place % names.length]} ${place}.`]);
  const order = await firm.order(await firm.vendor(), lines, { vendorNote: 'Rear dock' });
  const text = await pdfText(await firm.clerk.get(`${pathOf(order)}/pdf`));
  for (const words of [...lines.map((line) => line[2]), 'Page 3 of', '120.00 USD', 'Net 30 days', 'Rear dock'])
    expect(text).toContain(words);
});

test('the PDF keeps a long figure on one line, and its total on a page with a line', async () => {
  const vendor = await firm.vendor();
  for (let count = 15; count <= 20; count++) {
    const order = await firm.order(vendor, Array(count).fill([12345.6789, 1]));
    const pages = (await pdfText(await firm.clerk.get(`${pathOf(order)}/pdf`))).split('\f');
    expect(pages.find((page) => page.includes('Total before tax'))).toContain('12,345.6789');
  }
});

test('the buyer is reminded once of a missing answer, and once of a link about to expire', async () => {
  const buyer = await Firm.open(server.url);
  const [silent, answered] = [await sentTo(null, buyer), await sentTo(null, buyer)];
  const body = new URLSearchParams({ name: 'Order desk' });
  await fetch(`${server.url}${new URL(answered.portalUrl).pathname}/acknowledge`, { method: 'POST', body });
  async function remindedAfter(days) {
    await server.passDays(buyer, days);
    const { items } = await buyer.clerk.get('/notifications');
    const about = (ending) => items.filter(({ kind }) => kind.endsWith(ending)).map(({ refId }) => refId);
    return [about('unacknowledged'), about('link_expiring').length];
  }
  expect(await remindedAfter(2)).toEqual([[], 0]);
  expect(await remindedAfter(1)).toEqual([[silent.id], 0]);
  expect(await remindedAfter(23)).toEqual([[silent.id], 0]);
  expect(await remindedAfter(1)).toEqual([[silent.id], 2]);
  expect(await remindedAfter(1)).toEqual([[silent.id], 2]);
  await buyer.receive(answered, 3);
  expect((await buyer.clerk.get('/purchase-orders?delivery=late')).items).toMatchObject([{ id: silent.id }]);
});

test('suggestions give each thing once, at the price last approved', async () => {
  const vendor = await firm.vendor();
  await firm.order(vendor, [[5, 10]], { deliveryAddress: '4 Mill Lane' });
  await firm.order(vendor, [[2, 11]]);
  await firm.clerk.post(`${pathOf(await firm.order(vendor, [[9, 99]]))}/cancel`, { reason: 'Too dear' });
  expect(await firm.clerk.get(`/purchase-orders/suggestions?vendorId=${vendor.id}`)).toMatchObject({
    lines: [{ desc: 'Oak boards', qty: 2, unitPrice: 11 }],
    deliveryAddress: '4 Mill Lane',
  });
});

test('a second letter says that it is the same order, and a revision says what changed', async () => {
  const order = await sentTo('twice@vendor.test');
  await server.sendMail();
  await firm.clerk.post(`${pathOf(order)}/send`);
  await server.sendMail();
  await firm.clerk.patch(pathOf(order), { version: order.version, lines: [{ ...order.lines[0], qty: 5 }] });
  const { version } = await firm.clerk.post(`${pathOf(order)}/submit`);
  await firm.admin.post(`${pathOf(order)}/approve`, { version });
  const { portalUrl } = await firm.clerk.post(`${pathOf(order)}/send`);
  await server.sendMail();
  const [first, again, revised] = mailbox.to('twice@vendor.test').map(({ text }) => text);
  expect(first).not.toMatch(/same order|replaces/);
  expect(again).toContain('the same order with a new link');
  expect(revised).toContain('- Oak boards: 3 × 10.00 → 5 × 10.00');

  await firm.clerk.post(`${pathOf(order)}/cancel`, { reason: 'Found cheaper' });
  const page = await fetch(server.url + new URL(portalUrl).pathname);
  const text = await page.text();
  expect([page.status, text.includes('This order was cancelled'), text.includes('cheaper')]).toEqual([
    410,
    true,
    false,
  ]);
});
