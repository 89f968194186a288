import type { Page } from '@playwright/test';
import { invoicePicture } from './support/invoice-picture.ts';
import { button, daysAfter, expect, field, inView, PIXEL, press, see, signIn, tab, test } from './support/index.ts';

async function fillLine(page: Page, line: number, [desc, qty, price]: [string, string, string]) {
  const fields = page.getByRole('group', { name: `Line ${line}` });
  await field(fields, 'Description').fill(desc);
  await field(fields, 'Quantity').fill(qty);
  await field(fields, 'Unit price').fill(price);
}

async function openFirstOrder(page: Page) {
  await tab(page, 'POs').click();
  await press(page, /PO-1001/);
}

test('acceptance 2: a clerk raises a PO of 35.50, and an approver approves it', async ({ page, firm }) => {
  await signIn(page, firm.clerk);
  await tab(page, 'POs').click();
  await press(page, 'New PO');
  await press(page, /^Vendor:/);
  await page.getByRole('searchbox', { name: 'Search or add a vendor' }).fill('Alder Supply');
  await press(page, 'Add “Alder Supply”');
  await fillLine(page, 1, ['Brass hinges', '3', '10.00']);
  await press(page, 'Add line');
  await fillLine(page, 2, ['Screws', '1', '5.50']);
  await expect(page.getByLabel('Total $35.50')).toBeVisible();
  await press(page, 'Submit PO');
  await expect(page.getByRole('button', { name: 'Recall' })).toBeVisible();
  await see(page, 'Awaiting approval');

  await signIn(page, firm.approver);
  await openFirstOrder(page);
  await press(page, 'Approve');
  await expect
    .poll(async () => (await firm.clerk.get('/purchase-orders')).items)
    .toMatchObject([{ status: 'approved', total: 35.5, vendorName: 'Alder Supply' }]);
});

test('an employee receives part, then the rest, then returns some', async ({ page, firm }) => {
  await firm.order(await firm.vendor(), [[10, 20, 'Oak boards']]);
  await signIn(page, await firm.hire('employee'));
  await openFirstOrder(page);

  await press(page, 'Receive goods');
  await field(page, 'Oak boards').fill('11');
  await press(page, 'Record delivery');
  await see(page, /^Only 10 of 10 still to come/);
  await field(page, 'Oak boards').fill('6');
  await press(page, 'Record delivery');
  await see(page, '6 of 10 received');

  await press(page, 'Receive goods');
  await press(page, 'Receive all');
  await see(page, '10 of 10 received');

  await press(page, 'Return goods');
  await field(page, 'Oak boards').fill('2');
  await press(page, 'Record return');
  await see(page, 'Say why the goods go back.');
  await field(page, 'Reason').fill('Warped');
  await press(page, 'Record return');
  await see(page, '8 of 10 received');
});

test('a revision keeps what has arrived, and needs approval again', async ({ page, firm }) => {
  await firm.receive(await firm.order(await firm.vendor(), [[10, 20]]), 6);
  await signIn(page, firm.clerk);
  await openFirstOrder(page);
  await press(page, 'Revise');
  await field(page, 'Quantity').fill('5');
  await press(page, 'Submit PO');
  await see(page, /^Keep at least 6/);
  await field(page, 'Quantity').fill('6');
  await press(page, 'Submit PO');
  await see(page, 'Revision 2');
  await see(page, '6 of 6 received');
  await see(page, '10 × 20.00 → 6 × 20.00');
  await press(page, 'Receive goods');
  await see(page, '4 of 10 still to come');
});

test('a late delivery is found by its filter, and recorded with a photo', async ({ page, browser, firm }) => {
  const vendor = await firm.vendor();
  await firm.order(vendor, [[10, 20]], { deliveryDate: daysAfter(firm.today, -3) });
  await firm.order(vendor, [[1, 5]]);
  const note = { vendor: vendor.name, number: 'DN-1', date: firm.today, lines: [], tax: 0 };
  const buffer = await invoicePicture(browser, note);
  await signIn(page, await firm.hire('employee'));
  await tab(page, 'POs').click();
  await page.getByRole('radio', { name: 'Late' }).click();
  await see(page, '3 days late');
  await expect(page.getByRole('button', { name: /PO-1002/ })).toHaveCount(0);

  await press(page, /PO-1001/);
  await press(page, 'Receive goods');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose from photos');
  await (await chooser).setFiles({ name: 'note.png', mimeType: 'image/png', buffer });
  await see(page, 'Remove photo');
  await press(page, 'Receive all');
  await press(page, /^Received /);
  await expect(page.getByRole('dialog').getByRole('img').first()).toBeVisible();
  expect((await firm.clerk.get('/goods-receipts')).items).toMatchObject([{ photoId: expect.any(String) }]);
});

test('a clerk orders again, and adds a line that was bought before', async ({ page, firm }) => {
  const vendor = await firm.vendor();
  await firm.order(vendor, [[10, 20]], { deliveryAddress: '4 Mill Lane' });
  await firm.order(vendor, [[12, 1.25, 'Brass hinges']]);
  await signIn(page, firm.clerk);
  await openFirstOrder(page);
  const saved = page.waitForEvent('download');
  await press(page, 'Share the PDF');
  expect((await saved).suggestedFilename()).toBe('PO-1001.pdf');

  await press(page, 'Order again');
  await press(page, 'Add line');
  await press(page, /^Brass hinges/);
  await field(page, 'Note to the vendor (optional)').fill('Rear dock');
  await press(page, 'Save draft');
  await see(page, 'PO-1003');
  expect((await firm.clerk.get('/purchase-orders?status=draft')).items).toMatchObject([
    { total: 215, deliveryAddress: '4 Mill Lane', vendorNote: 'Rear dock', lines: [{ qty: 10 }, { qty: 12 }] },
  ]);
});

test('a clerk ticks an attachment to share it with the vendor', async ({ page, browser, firm }) => {
  const quote = await invoicePicture(browser, { vendor: 'Alder', number: 'Q-7', date: firm.today, lines: [], tax: 0 });
  const receipt = await firm.clerk.post('/receipts', { fileKey: await firm.clerk.upload(quote), merchant: 'Quote 7' });
  const order = await firm.order(await firm.vendor(), [[10, 20]], { attachmentIds: [receipt.id] });
  const { portalUrl } = await firm.clerk.post(`/purchase-orders/${order.id}/send`);
  await signIn(page, firm.clerk);
  await openFirstOrder(page);
  const tick = page.getByRole('checkbox', { name: /^Share with the vendor/ });
  await tick.click();
  await expect(tick).toBeChecked();
  await page.goto(portalUrl);
  await expect(page.getByRole('link', { name: 'Quote 7' })).toBeVisible();
});

test('new bank details take effect once a second person confirms them', async ({ page, firm }) => {
  const vendor = await firm.vendor({ name: 'Alder Supply', bankCode: '011000015', accountNumber: '4410923857' });
  await signIn(page, firm.payer);
  await page.goto('/vendors');
  await press(page, /^Alder Supply/);
  await press(page, 'Replace bank details');
  await field(page, 'Routing number or BIC').fill('021000021');
  await field(page, 'Account number or IBAN').fill('9081726354');
  await press(page, 'Save vendor');
  await see(page, 'New bank details wait for a second person');

  await signIn(page, firm.approver);
  await page.goto(`/vendor/edit?id=${vendor.id}`);
  await press(page, 'Confirm bank details');
  await field(page, 'How did you check them?').fill('Called the number on the contract');
  await press(page, 'Confirm');
  await see(page, 'Bank details confirmed');
  await expect(inView(page, '•••• 3857')).toHaveCount(0);
  await see(page, '•••• 6354');
});

test("a colleague's attachment can be looked at, and taken off in a revision", async ({ page, firm }) => {
  const receipt = await firm.clerk.post('/receipts', { fileKey: await firm.clerk.upload(PIXEL), merchant: 'Quote 17' });
  const order = await firm.order(await firm.vendor(), [[10, 20]], { attachmentIds: [receipt.id] });
  await signIn(page, firm.payer);
  await page.goto(`/order/${order.id}`);
  await press(page, /^Quote 17/);
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  await expect(button(page, 'Delete receipt')).toHaveCount(0);
  await press(page, 'Back');
  await press(page, 'Revise');
  await page.getByRole('checkbox', { name: /^Quote 17/ }).click();
  await press(page, 'Save draft');
  await see(page, 'Revision 2');
  expect((await firm.clerk.get(`/receipts/${receipt.id}`)).linkedTo).toBeNull();
});
