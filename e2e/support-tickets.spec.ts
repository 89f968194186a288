import type { Page } from '@playwright/test';
import { expect, sampleUser, signIn, tab, test } from './support/index.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const shown = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });

async function openFromMore(page: Page, name: RegExp) {
  await tab(page, 'More').click();
  await button(page, name).click();
}

test('a new ticket is open, and a support reply moves it and alerts its author', async ({ page, browser, firm }) => {
  const subject = `Export ${firm.id.slice(-6)}`;
  await signIn(page, firm.clerk);
  const buffer = await page.screenshot();
  await openFromMore(page, /^Support/);
  await expect(shown(page, 'No tickets yet')).toBeVisible();
  await button(page, 'New ticket').click();
  await field(page, 'Subject').fill(subject);
  await field(page, 'What happened').fill('Where is the export for our bank?');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from photos').click();
  await (await chooser).setFiles({ name: 'screen.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Send ticket').click();
  await expect(shown(page, 'Open')).toBeVisible();

  const desk = await browser.newPage({ colorScheme: 'dark' });
  await signIn(desk, sampleUser('support'));
  await openFromMore(desk, /^Support desk/);
  await shown(desk, subject).click();
  await expect(button(desk, 'View screenshot').locator('img')).toHaveJSProperty('complete', true);
  await field(desk, 'Reply').fill('Under More, in Bank files.');
  await button(desk, 'Send reply').click();
  await expect(shown(desk, 'Awaiting user')).toBeVisible();

  await expect(shown(page, 'Awaiting your reply')).toBeVisible();
  await page.goto('/alerts');
  await shown(page, 'Support replied').click();
  await expect(shown(page, 'Under More, in Bank files.')).toBeVisible();
  await button(page, 'Mark as resolved').click();
  await expect(shown(page, 'Resolved')).toBeVisible();
  await desk.close();
});

test('a module is new until it is opened, also after a restart', async ({ page, firm }) => {
  await signIn(page, firm.admin);
  await openFromMore(page, /^Modules/);
  await expect(shown(page, 'New')).toHaveCount(5);
  await button(page, /^Receipts and expenses/).click();
  await expect(shown(page, 'No expenses yet')).toBeVisible();
  await page.goBack();
  await expect(shown(page, 'New')).toHaveCount(4);
  await page.reload();
  await expect(shown(page, 'New')).toHaveCount(4);
  await expect(button(page, /^Receipts and expenses/)).not.toContainText('New');
  await page.goto('/settings/whats-new');
  await expect(shown(page, 'Version 1.0')).toBeVisible();
});
