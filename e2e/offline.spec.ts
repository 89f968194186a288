import type { Page } from '@playwright/test';
import { button, expect, field, Firm, inView, press, sampleUser, see } from './support/index.ts';
import { ACH_ACCOUNT, enterPin, US_BANK } from './support/index.ts';
import { signIn, startServer, tab, test } from './support/index.ts';
import { invoicePicture } from './support/invoice-picture.ts';

async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await see(page, "You're offline");
}

const goOnline = (page: Page) => page.context().setOffline(false);

const storedKeys = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('payables');
        opening.onsuccess = () => {
          const reading = opening.result.transaction('rows').objectStore('rows').getAllKeys();
          reading.onsuccess = () => resolve(reading.result.map(String));
        };
      }),
  );

const stored = (page: Page, part: string) => expect.poll(async () => (await storedKeys(page)).join()).toContain(part);

/** Signs in, and waits until the app and its lists are on the device. */
async function prepare(page: Page, person: Parameters<typeof signIn>[1]) {
  await page.context().grantPermissions(['camera']);
  await signIn(page, person);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  for (const list of ['orders({"limit"', 'receipts({})', 'vendors(', 'invoices({})']) await stored(page, list);
}

async function captureReceipt(page: Page) {
  await tab(page, 'Receipts').click();
  await button(page, 'Capture receipt').first().click();
  await press(page, 'Take photo');
  await see(page, 'Pending');
}

async function fillExpense(page: Page, amount: string) {
  await press(page, /^Category:/);
  await page.getByRole('dialog').getByText('Travel').click();
  await field(page, 'Amount').fill(amount);
}

test('acceptance 8: a receipt captured offline is pending, and goes up once online', async ({ page, firm }) => {
  await page.context().grantPermissions(['camera']);
  await signIn(page, firm.clerk);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await goOffline(page);
  await captureReceipt(page);
  expect((await firm.clerk.get('/receipts')).items).toEqual([]);

  await goOnline(page);
  await button(page, /.Unassigned$/).waitFor();
  await expect(inView(page, 'Pending')).toHaveCount(0);
  expect((await firm.clerk.get('/receipts')).items).toHaveLength(1);
});

test('with the server gone, the app reloads on its dashboard, lists and details, with their age', async ({ page }) => {
  const server = await startServer('start');
  try {
    const firm = await Firm.open(server.url);
    await firm.submitted(await firm.vendor({ name: 'Alder Creek' }), [[4, 25]]);
    await prepare(page, firm.clerk);
  } finally {
    await server.stop();
  }
  await page.reload();
  await see(page, "You're offline");
  await see(page, 'Updated just now');
  await see(page, /Overdue/);
  await tab(page, 'Invoices').click();
  await press(page, /Alder Creek/);
  await see(page, /Oak boards/);
  await page.reload();
  await see(page, /Oak boards/);
  await see(page, 'Updated just now');

  const paths = await page.evaluate(async () => {
    const requests = await (await caches.open((await caches.keys())[0] ?? '')).keys();
    return requests.map(({ url }) => new URL(url).pathname);
  });
  expect(paths.filter((path) => /^\/(api|portal)/.test(path))).toEqual([]);
});

test('an invoice captured offline outlasts a reload, and is read on arrival', async ({ page, browser, firm }) => {
  const printed = { vendor: 'Alder Creek Timber', number: 'AC-2041', tax: 0, date: firm.today };
  const buffer = await invoicePicture(browser, { ...printed, lines: [[12, 18.5, 'Oak boards']] });
  await prepare(page, firm.clerk);
  await goOffline(page);
  await press(page, 'Capture invoice');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose from photos');
  await (await chooser).setFiles({ name: 'page.png', mimeType: 'image/png', buffer });
  await see(page, 'Pending');
  await page.reload();
  await see(page, 'Pending');

  await goOnline(page);
  await expect
    .poll(async () => (await firm.clerk.get('/invoices')).items, { timeout: 60_000 })
    .toMatchObject([{ status: 'draft', number: 'AC-2041', total: 222 }]);
});

test('an invoice whose upload is cut off by closing the app still arrives', async ({ page, firm }) => {
  await page.context().grantPermissions(['camera']);
  await signIn(page, firm.clerk);
  await page.route('**/api/media', () => {}, { times: 1 });
  for (const step of ['Capture invoice', 'Take photo']) await press(page, step);
  const uploading = page.waitForRequest('**/api/media');
  await press(page, /^Use /);
  await uploading;
  await page.goto('/');
  await expect.poll(async () => (await firm.clerk.get('/invoices')).items).toMatchObject([{ status: 'draft' }]);
});

test('pages that were photographed but not yet used outlast the app', async ({ page, firm }) => {
  await prepare(page, firm.clerk);
  for (const step of ['Capture invoice', 'Take photo', 'Add page', 'Take photo']) await press(page, step);
  await button(page, 'Use 2 pages').waitFor();
  // Typing pauses are stored after a moment; leaving the app stores at once.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await stored(page, 'form/');
  await page.goto('/');
  await press(page, 'Outbox: 1 unfinished form');
  await press(page, 'Continue');
  await press(page, 'Use 2 pages');
  await expect(page).toHaveURL(/fileKeys=[\w-]+(,|%2C)[\w-]+$/);
  await expect.poll(async () => (await storedKeys(page)).join()).not.toContain('/capture');
});

test('a capture that the device cannot store is said to be unsaved, and can be tried again', async ({ page, firm }) => {
  await prepare(page, firm.clerk);
  await tab(page, 'Receipts').click();
  await button(page, 'Capture receipt').first().click();
  const storage = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return { free: () => void (IDBObjectStore.prototype.put = put) };
  });
  await press(page, 'Take photo');
  await see(page, /could not store your work/);
  await storage.evaluate(({ free }) => free());
  await press(page, 'Take photo');
  await expect.poll(async () => (await firm.clerk.get('/receipts')).items).toHaveLength(1);
});

test('approving, sending and paying say that they need a connection, and keep what was typed', async ({
  page,
  firm,
}) => {
  const vendor = await firm.vendor(US_BANK);
  const waiting = await firm.submitted(vendor, [[1, 40]]);
  const order = await firm.order(vendor, [[1, 10]]);
  await firm.approved(vendor, [[1, 70]]);
  await firm.openAccount(ACH_ACCOUNT);
  const isRefused = () => expect(page.getByRole('alert').filter({ hasText: "You're offline" }).first()).toBeVisible();
  async function offlineAt(path: string, action: string | RegExp) {
    await goOnline(page);
    await page.goto(path);
    await button(page, action).waitFor();
    await goOffline(page);
    await press(page, action);
  }

  await prepare(page, firm.admin);
  await offlineAt(`/invoice/${waiting.id}`, 'Approve');
  await isRefused();
  await offlineAt(`/order/${order.id}`, /^Send/);
  await isRefused();

  await goOnline(page);
  await signIn(page, firm.payer);
  await page.goto('/pay');
  await page.getByRole('checkbox').first().click();
  await press(page, /^Review/);
  await goOffline(page);
  await press(page, 'Confirm with PIN');
  await see(page.getByRole('dialog'), "You're offline");
  expect((await firm.payer.get('/payments')).items).toEqual([]);
  await goOnline(page);
  await expect(inView(page.getByRole('status'), "You're offline")).toHaveCount(0);
  await enterPin(page);
  await expect.poll(async () => (await firm.payer.get('/payments')).items).toMatchObject([{ amount: 70 }]);
});

test('an invoice typed offline is kept when Submit is refused, and goes up as a draft', async ({ page, firm }) => {
  await firm.vendor({ name: 'Alder Creek' });
  await prepare(page, firm.clerk);
  await goOffline(page);
  await tab(page, 'Invoices').click();
  await press(page, 'Type in an invoice');
  await press(page, /^Vendor:/);
  await page.getByRole('searchbox', { name: 'Search or add a vendor' }).fill('creek');
  await page.getByRole('dialog').getByText('Alder Creek').click();
  await field(page, 'Invoice number').fill('AC-7');
  await press(page, 'Submit');
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  await press(page, 'Save draft');
  await button(page, /Invoice AC-7.*Pending/).waitFor();
  await goOnline(page);
  await expect
    .poll(async () => (await firm.clerk.get('/invoices')).items)
    .toMatchObject([{ status: 'draft', number: 'AC-7', vendorName: 'Alder Creek' }]);
});

test('a delivery with a photo is recorded offline, and two tabs send it once', async ({ page, context, firm }) => {
  await firm.order(await firm.vendor(), [[10, 20, 'Oak boards']]);
  await prepare(page, firm.clerk);
  const second = await context.newPage();
  await second.goto('/outbox');
  await see(second, 'Everything is sent');
  await goOffline(page);
  await tab(page, 'POs').click();
  await press(page, /PO-1001/);
  await press(page, 'Receive goods');
  await field(page, 'Oak boards').fill('4');
  await press(page, 'Use camera');
  await press(page, 'Take photo');
  await button(page, 'Remove photo').waitFor();
  await press(page, 'Record delivery');
  await see(page, 'Pending');
  await see(second, 'Delivery for PO-1001');

  await context.route('**/api/goods-receipts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await goOnline(page);
  await see(second, 'Everything is sent');
  await see(page, '4 of 10 received');
  expect((await firm.clerk.get('/goods-receipts')).items).toMatchObject([{ photoId: expect.any(String) }]);
});

test('offline, an expense cannot be submitted, but is saved with its pending receipt', async ({ page, firm }) => {
  await prepare(page, firm.clerk);
  await goOffline(page);
  await captureReceipt(page);
  await page.goto('/expenses');
  await press(page, 'New expense');
  await fillExpense(page, '24.50');
  await page.getByRole('checkbox', { name: /Pending/ }).click();
  await press(page, /^Submit/);
  await expect(page.getByRole('alert')).toHaveText("You're offline");
  await expect(field(page, 'Amount')).toHaveValue('24.50');
  await press(page, 'Save draft');

  await press(page, /Travel.*Pending/);
  await press(page, 'Edit');
  await expect(field(page, 'Amount')).toHaveValue('24.5');
  await field(page, 'Amount').fill('26');
  await press(page, 'Save draft');
  await see(page, /\$26\.00/);
  await goOnline(page);
  await see(page, 'Everything is sent');
  const [receipt] = (await firm.clerk.get('/receipts')).items;
  expect((await firm.clerk.get('/expenses')).items).toMatchObject([{ amount: 26, receiptIds: [receipt.id] }]);
});

test('a draft that was changed meanwhile is parked, and its fix keeps both changes', async ({ page, firm }) => {
  const vendor = await firm.vendor();
  const lines = [{ desc: 'Oak boards', qty: 10, unitPrice: 20 }];
  const body = { vendorId: vendor.id, currency: 'USD', deliveryDate: firm.today, lines };
  const { id, version } = await firm.clerk.post('/purchase-orders', body);
  await prepare(page, firm.clerk);
  await goOffline(page);
  await page.goto(`/order/edit?id=${id}`);
  await field(page, 'Quantity').fill('12');
  await press(page, 'Save draft');
  await stored(page, '/outbox/');
  await firm.clerk.patch(`/purchase-orders/${id}`, { version, deliveryDate: '2099-01-01' });

  await goOnline(page);
  await press(page, 'Outbox: 1 item could not be sent');
  await see(page, /^Someone else has changed this/);
  await press(page, 'Fix');
  await expect(field(page, 'Quantity')).toHaveValue('12');
  await press(page, 'Save draft');
  await see(page, 'Everything is sent');
  const saved = await firm.clerk.get(`/purchase-orders/${id}`);
  expect(saved).toMatchObject({ deliveryDate: '2099-01-01', lines: [{ qty: 12 }] });
});

test('a half-filled form outlasts the app, until it is discarded', async ({ page, firm }) => {
  await signIn(page, firm.clerk);
  for (const [path, name] of Object.entries({ '/ticket/new': 'Subject', '/invoice/edit': 'Invoice number' })) {
    await page.goto(path);
    await field(page, name).fill('Half done');
    await stored(page, path);
    await page.goto('/');
    await press(page, 'Outbox: 1 unfinished form');
    await press(page, 'Continue');
    await expect(field(page, name)).toHaveValue('Half done');
    await press(page, 'Close');
    await press(page, 'Discard');
    await see(page, 'Everything is sent');
    await expect.poll(async () => (await storedKeys(page)).join()).not.toContain(path);
  }
});

test('signing out warns of unsent work, and clears the cache', async ({ page, firm }) => {
  await prepare(page, firm.clerk);
  await goOffline(page);
  await captureReceipt(page);
  await tab(page, 'More').click();
  await press(page, 'Sign out');
  await see(page, '1 item not sent yet');
  await press(page, 'Sign out anyway');
  await expect.poll(async () => (await storedKeys(page)).join()).not.toMatch(/\/(cache|account)\//);

  await goOnline(page);
  await signIn(page, firm.approver);
  await page.goto('/outbox');
  await see(page, 'Everything is sent');
  await signIn(page, firm.clerk);
  await expect.poll(async () => (await firm.clerk.get('/receipts')).items).toHaveLength(1);
});

test('the app asks no host but its own server', async ({ page, context, baseURL }) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  // The page's security policy would stop a request elsewhere before the browser reported it.
  const refused: string[] = [];
  page.on('console', (message) => /Content Security Policy/.test(message.text()) && refused.push(message.text()));

  await prepare(page, sampleUser('admin'));
  for (const name of ['Invoices', 'POs', 'More', 'Receipts']) await tab(page, name).click();
  await goOffline(page);
  await goOnline(page);
  await press(page, 'Capture receipt');
  await button(page, 'Take photo').waitFor();
  expect([...origins]).toEqual([baseURL]);
  expect(refused.filter((words) => /https?:/.test(words))).toEqual([]);
});
