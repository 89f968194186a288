import type { Page } from '@playwright/test';
import { button, expect, field, inView, see, signIn, tab, test } from './support/index.ts';
import { holdBeforeCamera, invoicePicture, type PrintedLine } from './support/invoice-picture.ts';

const VENDOR = 'Alder Creek Timber';
const LINES: PrintedLine[] = [
  [12, 18.5, 'Oak boards'],
  [4, 7.25, 'Brass hinges'],
];
const printed = { vendor: VENDOR, number: 'AC-2041', lines: LINES, tax: 20.08 };

async function openCapture(page: Page) {
  await tab(page, 'Invoices').click();
  await button(page, 'Capture invoice').first().click();
}

async function choosePhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from photos').click();
  await (await chooser).setFiles({ name: 'page.png', mimeType: 'image/png', buffer });
}

test('a picture of an invoice is read, matched and approved with nothing typed', async ({ page, browser, firm }) => {
  const order = await firm.order(await firm.vendor({ name: VENDOR }), LINES);
  await firm.receive(order, 12, 4);
  const picture = await invoicePicture(browser, { ...printed, date: firm.today, poNumber: order.number });

  await signIn(page, firm.clerk);
  await openCapture(page);
  await choosePhoto(page, picture);
  await expect(inView(page, `Matches ${order.number}`)).toBeVisible({ timeout: 30_000 });
  await expect(field(page, 'Invoice number')).toHaveValue('AC-2041');
  await button(page, 'Submit').click();
  await expect(button(page, 'Recall')).toBeVisible();

  const [invoice] = (await firm.clerk.get('/invoices')).items;
  expect(invoice).toMatchObject({ status: 'pending_approval', matchStatus: 'matched', total: 271.08, poId: order.id });

  await signIn(page, firm.approver);
  await page.goto(`/invoice/${invoice.id}`);
  await button(page, 'Approve').click();
  await expect.poll(async () => (await firm.reread(invoice)).status).toBe('approved');
});

test('with the camera denied, capture explains, links to settings and offers photos', async ({ page, firm }) => {
  await page.context().grantPermissions([]);
  await signIn(page, firm.clerk);
  await openCapture(page);

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(button(page, 'Choose from photos')).toBeVisible();
  await button(page, 'Open settings').click();
  await see(page, 'Allow the camera in your browser');
});

test('camera pages survive a failed upload and a failed reading', async ({ page, firm }) => {
  await page.context().grantPermissions(['camera']);
  await page.route('**/api/media', (route) => route.abort());
  await page.route('**/api/invoices/extract', (route) => route.abort());
  await signIn(page, firm.clerk);
  await openCapture(page);

  for (const step of ['Take photo', 'Retake', 'Take photo', 'Add page', 'Take photo', 'Use 2 pages'])
    await button(page, step).click();
  await button(page, 'Try again').click();
  await see(page, 'The upload failed');
  await page.unroute('**/api/media');
  await see(page, 'This document was not read');
  await expect(field(page, 'Invoice number')).toHaveValue('');

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save draft').click();
  await expect(page).toHaveURL(/\/invoice\/(?!edit)/);
  const [draft] = (await firm.clerk.get('/invoices')).items;
  expect(draft).toMatchObject({ status: 'draft', imageId: expect.any(String), extraImageIds: [expect.any(String)] });

  await button(page, /^Edit/).click();
  await field(page, 'Invoice number').fill('AC-9');
  await button(page, 'Save draft').click();
  await expect(page).toHaveURL(`/invoice/${draft.id}`);
  expect(await firm.reread(draft)).toMatchObject({ number: 'AC-9', extraImageIds: draft.extraImageIds });
});

test('a slow reading keeps what was typed, and a new vendor is added in place', async ({ page, browser, firm }) => {
  let release = () => {};
  const typed = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/api/invoices/extract', (route) => typed.then(() => route.continue()));
  const picture = await invoicePicture(browser, { ...printed, date: firm.today });
  await signIn(page, firm.clerk);
  await openCapture(page);
  await choosePhoto(page, picture);

  await field(page, 'Invoice number').fill('MINE-1');
  release();
  await expect(field(page, 'Total')).toHaveValue('271.08');
  await expect(field(page, 'Invoice number')).toHaveValue('MINE-1');

  await button(page, 'Add as vendor').click();
  await expect(page.getByLabel('Due date')).not.toHaveValue('');
  await field(page, 'Total').fill('286.08');
  await button(page, 'Add it as a line').click();
  await button(page, 'Submit').click();
  await expect(button(page, 'Recall')).toBeVisible();
  const [invoice] = (await firm.clerk.get('/invoices')).items;
  expect(invoice).toMatchObject({ vendorName: VENDOR, number: 'MINE-1', lines: [{}, {}, { unitPrice: 15 }] });
});

test('typing by hand shows the match live, and a duplicate before submit', async ({ page, firm }) => {
  const vendor = await firm.vendor({ name: VENDOR });
  const order = await firm.order(vendor, [[10, 100]]);
  await firm.receive(order, 6);
  await firm.submitted(vendor, [[1, 5]], { number: 'INV-007' });
  await signIn(page, firm.clerk);
  await openCapture(page);
  await button(page, 'Type it in').click();

  await button(page, 'Submit').click();
  await see(page, 'Enter the invoice number.');
  await button(page, /^Vendor:/).click();
  await page.getByRole('dialog').getByText(VENDOR).click();
  await button(page, /^Purchase order:/).click();
  await page.getByRole('dialog').getByText(order.number).click();
  await expect(field(page, 'Quantity')).toHaveValue('6');
  await field(page, 'Quantity').fill('8');
  await see(page, /8 billed, 6 received/);
  await field(page, 'Invoice number').fill('inv7');
  await see(page, 'Already entered');
  await expect(page.getByText('Enter the invoice number.')).toBeHidden();
});

test('a credit note starts from its invoice', async ({ page, firm }) => {
  const invoice = await firm.approved(await firm.vendor(), [[4, 25]]);
  await signIn(page, firm.clerk);
  await page.goto(`/invoice/edit?creditFor=${invoice.id}`);
  await field(page, 'Credit note number').fill('CN-1');
  await field(page, 'Quantity').fill('1');
  await button(page, 'Submit').click();
  await expect(button(page, 'Recall')).toBeVisible();
  const { items } = await firm.clerk.get('/invoices?kind=credit_note');
  expect(items).toMatchObject([{ number: 'CN-1', vendorId: invoice.vendorId, total: 25 }]);
});

test('a receipt is saved at once, then edited and deleted', async ({ page, firm }) => {
  await page.context().grantPermissions(['camera']);
  await signIn(page, firm.clerk);
  await tab(page, 'Receipts').click();
  await button(page, 'Capture receipt').click();
  await button(page, 'Take photo').click();

  await button(page, /.Unassigned$/).click();
  await field(page, 'Merchant').fill('Corner Cafe');
  await field(page, 'Amount').fill('12.40');
  await button(page, 'Save').click();
  await button(page, /Corner Cafe.*12\.40/).click();
  await button(page, 'Delete receipt').click();
  await button(page, 'Delete').click();
  await see(page, 'No receipts yet');
});

test('a clean PO invoice goes from the camera to submitted in four taps', async ({ page, browser, firm }) => {
  const order = await firm.order(await firm.vendor({ name: VENDOR }), LINES);
  await firm.receive(order, 12, 4);
  await holdBeforeCamera(page, await invoicePicture(browser, { ...printed, date: firm.today, poNumber: order.number }));
  await signIn(page, firm.clerk);
  await tab(page, 'Invoices').click();

  for (const tap of ['Capture invoice', 'Take photo', 'Use photo']) await button(page, tap).first().click();
  await expect(inView(page, `Matches ${order.number}`)).toBeVisible({ timeout: 30_000 });
  await button(page, 'Submit').click();
  await expect(button(page, 'Recall')).toBeVisible();
});

test('a reading that gets no answer in 20 seconds leaves the form to be typed', async ({ page, browser, firm }) => {
  await page.route('**/api/invoices/extract', () => {});
  // The browser's own timer cannot be wound on, so the limit that the app asks for is cut short.
  await page.addInitScript(() => {
    const { set } = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'timeout');
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {
      set(ms) {
        set.call(this, ms === 20_000 && this.reads ? 100 : ms);
      },
    });
    XMLHttpRequest.prototype.open = new Proxy(XMLHttpRequest.prototype.open, {
      apply: (open, call, input) => open.apply(Object.assign(call, { reads: input[1].endsWith('/extract') }), input),
    });
  });
  await signIn(page, firm.clerk);
  await openCapture(page);
  await choosePhoto(page, await invoicePicture(browser, { ...printed, date: firm.today }));
  await see(page, /did not answer in time/);
  await expect(button(page, 'View document')).toBeVisible();
});

test('a long invoice folds its lines, links one in a tap, and opens the one that is refused', async ({
  page,
  firm,
}) => {
  const vendor = await firm.vendor();
  const order = await firm.order(vendor, [[1, 200, 'Walnut veneer']]);
  const lines = Array.from({ length: 200 }, (_, line) => [1, line + 1]);
  const draft = await firm.draft(vendor, lines, { poId: order.id });
  await signIn(page, firm.clerk);
  await page.goto(`/invoice/edit?id=${draft.id}`);

  await button(page, /^200\. Oak boards/).click();
  await button(page, 'Link to Walnut veneer').click();
  await field(page, 'Quantity').fill('');
  await button(page, /^1\. Oak boards/).click();
  await button(page, 'Save draft').click();
  await page.getByRole('group', { name: 'Line 200' }).getByRole('textbox', { name: 'Quantity' }).fill('2');
  await button(page, 'Save draft').click();
  await expect
    .poll(async () => (await firm.reread(draft)).lines[199])
    .toMatchObject({ qty: 2, poLineId: order.lines[0].id });
});
