import type { Page } from '@playwright/test';
import { accessFaults } from './screens/look.ts';
import {
  daysAfter,
  expect,
  field,
  Firm,
  openMailbox,
  PIN,
  PIXEL,
  press,
  see,
  signIn,
  startServer,
  test,
} from './support/index.ts';

const follow = (page: Page, name: string) => page.getByRole('link', { name }).click();

test('a PO goes by email to a vendor without scripts, who invoices it and sees it paid', async ({ page, browser }) => {
  test.slow();
  const mailbox = await openMailbox();
  const { url, stop } = await startServer('demo', { SMTP_URL: mailbox.url });
  const vendor = await browser.newPage({ javaScriptEnabled: false });
  const openAs = async (person, path: string) => {
    await signIn(page, person);
    await page.goto(url + path);
  };
  try {
    const firm = await Firm.open(url);
    await firm.openAccount({ rail: 'stand_in', balance: 2000 });
    await firm.payer.put('/demo/provider', { outcome: 'succeed' });
    const supplier = await firm.vendor({
      email: 'desk@vendor.test',
      bankCode: '021000021',
      accountNumber: '123456789',
    });
    const order = await firm.order(supplier, [
      [3, 10],
      [12, 1.25, 'Brass hinges'],
    ]);

    await openAs(firm.clerk, `/order/${order.id}`);
    await press(page, 'Send to vendor');
    await see(page, 'Emailed');
    const [letter] = mailbox.to('desk@vendor.test');
    expect(letter.attachments).toMatchObject([{ filename: 'PO-1001.pdf', contentType: 'application/pdf' }]);

    await vendor.goto(letter.text.match(/http\S+/)[0]);
    await field(vendor, 'Your name').fill('Order desk');
    await press(vendor, 'Acknowledge order');
    await see(vendor, 'Acknowledged');

    await page.reload();
    await see(page, 'Acknowledged by Order desk');
    await press(page, 'Receive goods');
    await press(page, 'Receive all');
    await see(page, '12 of 12 received');

    await vendor.reload();
    await see(vendor, '12 of 12 received');
    await follow(vendor, 'Send an invoice');
    await field(vendor, 'Invoice number').fill('TY-881');
    await vendor.getByLabel('Tax in USD').fill('3.60');
    await press(vendor, 'Send invoice');
    await see(vendor, /^Received on /);

    const [draft] = (await firm.clerk.get(`/invoices?poId=${order.id}`)).items;
    expect(draft).toMatchObject({ status: 'draft', total: 48.6 });
    await page.goto(`${url}/invoice/${draft.id}`);
    await press(page, 'Submit for approval');
    await see(page, 'Awaiting approval');
    await see(page, 'Matched');

    await openAs(firm.approver, `/invoice/${draft.id}`);
    await press(page, 'Approve');
    await expect.poll(async () => (await firm.reread(draft)).status).toBe('approved');
    await vendor.reload();
    await see(vendor, /^Approved on /);

    await openAs(firm.payer, `/pay?plan=${draft.id}:${firm.today}`);
    await press(page, /^Review 1 payment/);
    await press(page, 'Confirm with PIN');
    for (const digit of PIN) await press(page, digit);
    await see(page, 'Paid');
    await vendor.reload();
    await see(vendor, /^Paid on /);

    await page.goto(`${url}/order/${order.id}`);
    await see(page, 'The link to PO-1001 was opened');
    await see(page, /^Paid 48.60 USD/);
  } finally {
    await vendor.close();
    await stop();
    await mailbox.close();
  }
});

test('with no mail server the link is shared by hand; a new date is accepted, and the link revoked', async ({
  page,
  firm,
  browser,
}) => {
  const order = await firm.order(await firm.vendor({ email: 'desk@vendor.test' }), [[3, 10]]);
  await signIn(page, firm.clerk);
  await page.goto(`/order/${order.id}`);
  await press(page, 'Send to vendor');
  const link = await field(page, 'Link ready').inputValue();
  await expect(page.getByText(/Emailed|Sending/)).toHaveCount(0);

  const vendor = await browser.newPage({ javaScriptEnabled: false });
  await vendor.goto(link);
  await vendor.getByText('Propose another delivery date').click();
  await vendor.getByLabel('Delivery date').fill(daysAfter(firm.today, 20));
  await field(vendor, 'Comment (optional)').fill('The kiln is down');
  await press(vendor, 'Propose date');
  await see(vendor, /^You proposed/);

  await page.goto('/alerts');
  await page.getByText('The kiln is down').click();
  await press(page, /^Accept /);
  await see(page, /^Accepted delivery by/);
  await vendor.reload();
  await see(vendor, 'New date accepted');

  await press(page, /^Share, resend or revoke/);
  await press(page, 'Revoke link');
  await press(page, 'Revoke');
  await see(page, 'The link no longer works.');
  await vendor.reload();
  await see(vendor, 'This link has ended');
  await vendor.close();
});

test('every portal page passes the access check and fits a small phone, light and dark', async ({ page, firm }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  async function check(heading: string) {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      expect(await accessFaults(page), `${heading}, ${colorScheme}`).toEqual([]);
    }
    expect(await page.evaluate(() => document.documentElement.scrollWidth), heading).toBe(320);
  }
  const vendor = await firm.vendor({ name: 'Çağlayan Öğütücü İnşaat ve Ticaret Anonim Şirketi' });
  const receipt = await firm.clerk.post('/receipts', { fileKey: await firm.clerk.upload(PIXEL) });
  const lines = Array.from({ length: 120 }, (_, line) => [1000, 2500.25, `Deska dębowa łączona ${line}`]);
  const order = await firm.order(vendor, lines, { attachmentIds: [receipt.id], vendorNote: 'Gate 3' });
  const path = `/purchase-orders/${order.id}`;
  await firm.clerk.put(`${path}/attachments/${receipt.id}`, { shared: true });
  const { portalUrl } = await firm.clerk.post(`${path}/send`);

  await page.goto(portalUrl);
  await page.getByText('Propose another delivery date').click();
  await page.getByText('Can’t supply this order?').click();
  await check('Confirm this order');
  await page.getByLabel(/^Tell .* why/).fill('No oak left');
  await press(page, 'Decline order');
  await check('Declined on');
  await field(page, 'Your name').fill('Order desk');
  await press(page, 'Acknowledge order');
  await firm.receive(order, 10);

  await follow(page, 'Send an invoice');
  await field(page, 'Invoice number').fill('TY-1');
  await page.getByRole('spinbutton').first().fill('1001');
  await press(page, 'Send invoice');
  await see(page, /^Only 1,?000 left/);
  await check('Send an invoice');
  await page.getByRole('spinbutton').first().fill('10');
  await press(page, 'Send invoice');
  await check('Your invoice has arrived');

  await firm.clerk.patch(path, { version: (await firm.clerk.get(path)).version, vendorNote: 'Gate 4' });
  await page.reload();
  await check('This link has ended');
  await firm.admin.post(`${path}/approve`, { version: (await firm.clerk.post(`${path}/submit`)).version });
  await page.goto((await firm.clerk.post(`${path}/send`)).portalUrl);
  await check('What changed');
  await page.goto(`${portalUrl}x`);
  await check('This link does not work');
});
