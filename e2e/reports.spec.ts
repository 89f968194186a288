import { readFile } from 'node:fs/promises';
import { daysAfter, expect, field, press, see, signIn, tab, test } from './support/index.ts';

async function exported(page, name = 'Export as CSV') {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return readFile(await download.path(), 'utf8');
}

test('a clerk closes the month: each figure opens its list, and exports', async ({ page, firm }) => {
  const alder = await firm.vendor({ name: 'Alder Timber' });
  const birke = await firm.vendor({ name: 'Birke GmbH', currency: 'EUR' });
  const late = await firm.approved(alder, [[1, 500]], {
    number: 'A-7',
    dueDate: daysAfter(firm.today, -40),
    issueDate: daysAfter(firm.today, -50),
  });
  await firm.approved(birke, [[1, 200]], { fxRate: 1.1 });
  await firm.receive(await firm.order(alder, [[10, 25]]), 6);
  await firm.openAccount({ rail: 'manual' });
  await firm.payer.post('/payments', firm.paymentBody([late], 100, { method: 'manual' }));
  const back = () => press(page, 'Back');

  await signIn(page, firm.clerk);
  await tab(page, 'More').click();
  await press(page, /^Month end/);
  expect(await exported(page, 'Export payments as CSV')).toContain('Alder Timber,paid,manual,Operating,,A-7,USD,100');

  await press(page, /^Aged payables/);
  await expect(page.getByLabel('Owed $620.00')).toBeVisible();
  await see(page, 'Includes €200.00');
  expect(await exported(page)).toContain(`${firm.today},Alder Timber,0,0,400,0,0,0,400`);
  await press(page, /^31–60 days/);
  await see(page, 'A-7');
  await back();
  await page.getByRole('radio', { name: 'Other' }).click();
  await field(page, 'As of').fill(daysAfter(firm.today, -1));
  await press(page, 'Show');
  await see(page, 'Nothing owed on this date');
  await back();

  await press(page, /^Received, not invoiced/);
  await expect(page.getByLabel('To accrue $150.00')).toBeVisible();
  await back();

  await press(page, /^Roll-forward/);
  await press(page, '− Payments $100.00');
  await see(page, 'Payment · A-7');
  await back();
  await back();

  await press(page, /^Vendor statement/);
  await press(page, /^Vendor/);
  await press(page, /^Alder Timber/);
  await expect(page.getByRole('button', { name: 'Closing balance $400.00' })).toBeVisible();
  await back();

  await press(page, /^Spend/);
  await press(page, /^Birke GmbH/);
  await expect(page.getByLabel('Total $220.00')).toBeVisible();
});
