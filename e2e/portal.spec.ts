import { expect, signIn, test } from './support/index.ts';

test('a clerk sends a PO, the vendor acknowledges it, and the clerk revokes the link', async ({
  page,
  firm,
  browser,
}) => {
  const order = await firm.order(await firm.vendor(), [
    [3, 10],
    [12, 1.25, 'Brass hinges'],
  ]);
  const press = (name: string) => page.getByRole('button', { name, exact: true }).last().click();
  await signIn(page, firm.clerk);
  await page.goto(`/order/${order.id}`);
  await press('Send to vendor');
  const link = await page.getByRole('textbox', { name: 'Link ready' }).inputValue();

  const vendor = await browser.newPage({ javaScriptEnabled: false });
  await vendor.goto(link);
  await expect(vendor.getByRole('heading', { name: order.number })).toBeVisible();
  await vendor.screenshot({ path: test.info().outputPath('portal.png'), fullPage: true });
  await vendor.getByLabel('Your name').fill('Order desk');
  await vendor.getByRole('button', { name: 'Acknowledge order' }).click();
  await expect(vendor.getByRole('heading', { name: 'Acknowledged' })).toBeVisible();

  await page.reload();
  await expect(page.getByText('Acknowledged by Order desk')).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('card.png') });
  await press('Revoke link');
  await press('Revoke');
  await expect(page.getByText('The link no longer works')).toBeVisible();
  await vendor.reload();
  await expect(vendor.getByRole('heading', { name: 'This link has ended' })).toBeVisible();
  await vendor.close();
});
