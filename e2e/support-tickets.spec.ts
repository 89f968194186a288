import type { Page } from '@playwright/test';
import { expect, field, inView, sampleUser, see, signIn, tab, test } from './support/index.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function openFromMore(page: Page, name: RegExp) {
  await tab(page, 'More').click();
  await button(page, name).click();
}

test('acceptance 10: a new ticket is open, and a support reply moves it and alerts its author', async ({
  page,
  browser,
  firm,
}) => {
  const subject = `Export ${firm.id.slice(-6)}`;
  await signIn(page, firm.clerk);
  const buffer = await page.screenshot();
  await openFromMore(page, /^Support/);
  await see(page, 'No tickets yet');
  await button(page, 'New ticket').click();
  await field(page, 'Subject').fill(subject);
  await field(page, 'What happened').fill('Where is the export for our bank?');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from photos').click();
  await (await chooser).setFiles({ name: 'screen.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Send ticket').click();
  await see(page, 'Open');

  const desk = await browser.newPage({ colorScheme: 'dark' });
  await signIn(desk, sampleUser('support'));
  await openFromMore(desk, /^Support desk/);
  await inView(desk, subject).click();
  await expect(button(desk, 'View screenshot').locator('img')).toHaveJSProperty('complete', true);
  await field(desk, 'Reply').fill('Under More, in Bank files.');
  await button(desk, 'Send reply').click();
  await see(desk, 'Awaiting user');

  await see(page, 'Awaiting your reply');
  await page.goto('/alerts');
  await inView(page, 'Support replied').click();
  await see(page, 'Under More, in Bank files.');
  await button(page, 'Mark as resolved').click();
  await see(page, 'Resolved');
  await desk.close();
});

test('acceptance 11: a module is new until it is opened, also after a restart', async ({ page, firm }) => {
  await signIn(page, firm.admin);
  await openFromMore(page, /^Modules/);
  await expect(inView(page, 'New')).toHaveCount(9);
  await button(page, /^Receipts and expenses/).click();
  await see(page, 'No expenses yet');
  await page.goBack();
  await expect(inView(page, 'New')).toHaveCount(8);
  await page.reload();
  await expect(inView(page, 'New')).toHaveCount(8);
  await expect(button(page, /^Receipts and expenses/)).not.toContainText('New');
  await page.goto('/settings/whats-new');
  await see(page, 'Version 1.0');
});
