import type { Page } from '@playwright/test';
import { daysAfter, expect, signIn, tab, test } from './support/index.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });

test('the dashboard follows the period, and a tile opens the invoices that it counted', async ({ page, firm }) => {
  const vendor = await firm.vendor();
  const dueIn = (days: number) => ({ issueDate: daysAfter(firm.today, -20), dueDate: daysAfter(firm.today, days) });
  await firm.approved(vendor, [[1, 100]], { ...dueIn(3), number: 'SOON-1' });
  await firm.approved(vendor, [[1, 250]], dueIn(45));
  await firm.approved(vendor, [[1, 40]], { ...dueIn(-2), number: 'LATE-1' });
  await signIn(page, firm.payer);

  await expect(button(page, /^Due in 7 days/i)).toContainText('$100.00');
  await expect(page.getByRole('radio', { name: '60 days' })).toContainText('$350.00');
  await page.getByRole('radio', { name: '60 days' }).click();
  await expect(button(page, /^Due in 60 days/i)).toContainText('$350.00');
  await button(page, /^Overdue/).click();
  await expect(text(page, 'LATE-1')).toBeVisible();
  await expect(text(page, 'SOON-1')).toHaveCount(0);
});

test('an alert arrives without a reload, updates the dashboard and opens its record', async ({ page, firm }) => {
  await signIn(page, firm.approver);
  await expect(button(page, /^Waiting on me/)).toContainText('0 items');
  await firm.submitted(await firm.vendor(), [[2, 30]]);

  await expect(button(page, /^Waiting on me/)).toContainText('$60.00');
  await button(page, 'Alerts, 1 unread').click();
  await button(page, /^Approval needed/).click();
  await button(page, 'Reject').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Not ours');
  await button(page, 'Reject and send back').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(
    page
      .getByRole('status')
      .filter({ hasText: /rejected|sent back/i })
      .first(),
  ).toBeVisible();
  await page.goto('/');
  await expect(button(page, 'Alerts')).toBeVisible();
});

test('an employee has no Invoices tab, and files an expense without losing what was typed', async ({ page, firm }) => {
  const employee = await firm.hire('employee');
  await signIn(page, employee);
  await expect(page.getByRole('tab')).toHaveCount(4);
  await expect(tab(page, 'Invoices')).toHaveCount(0);

  await button(page, 'New expense').click();
  await page.getByRole('textbox', { name: 'Amount' }).pressSequentially('18,4');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, /^Category/).click();
  await button(page, 'Meals').click();
  await button(page, 'Save draft').click();

  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('19.25');
  await button(page, 'Submit for approval').click();
  await expect(text(page, 'Awaiting approval')).toBeVisible();
  await expect(button(page, 'Approve')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(button(page, /Meals/)).toContainText('$19.25');
});
