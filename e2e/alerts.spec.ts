import type { Page } from '@playwright/test';
import { button, expect, field, inView, PASSWORD, press, see, signIn, tab, test } from './support/index.ts';

/** Headless Chromium shows no notifications, so the page gets a tray that a test can read and click. */
const withTray = (page: Page, answer: NotificationPermission) =>
  page.addInitScript((answer) => {
    class Shown {
      static permission = 'default';
      static tray: Shown[] = [];
      static requestPermission = async () => (Shown.permission = answer);
      constructor(public title: string) {
        Shown.tray.push(this);
      }
      close() {}
    }
    Object.assign(window, { Notification: Shown });
  }, answer);

type Tray = { tray: { title: string; onclick(): void }[] };
const shownTitles = (page: Page) =>
  page.evaluate(() => (Notification as unknown as Tray).tray.map(({ title }) => title));

test('once allowed, a new alert is raised and its click opens the record', async ({ page, firm }) => {
  await withTray(page, 'granted');
  await signIn(page, firm.approver);
  await press(page, 'Alerts');
  await press(page, 'Allow notifications');
  await expect(button(page, 'Allow notifications')).toHaveCount(0);

  await firm.submitted(await firm.vendor(), [[2, 50]]);
  await see(page, 'New');
  await expect.poll(() => shownTitles(page)).toEqual(['Approval needed']);
  await page.evaluate(() => (Notification as unknown as Tray).tray[0]?.onclick());
  await expect(button(page, 'Approve')).toBeVisible();
  await expect.poll(async () => (await firm.approver.get('/notifications')).unread).toBe(0);
});

test('with notifications denied, the list still gets the alert', async ({ page, firm }) => {
  await withTray(page, 'denied');
  await signIn(page, firm.approver);
  await press(page, 'Alerts');
  await press(page, 'Allow notifications');
  await firm.submitted(await firm.vendor(), [[2, 50]]);
  await inView(page, 'Approval needed').click();
  await expect(button(page, 'Approve')).toBeVisible();
  expect(await shownTitles(page)).toEqual([]);
});

test('the toggle is kept, and is not changed offline', async ({ page, firm }) => {
  await signIn(page, firm.clerk);
  await tab(page, 'More').click();
  await inView(page, 'Notifications').click();
  const toggle = page.getByRole('switch', { name: 'Notifications' });
  await see(page, /This server sends no email/);
  await toggle.click();
  await expect.poll(async () => (await firm.clerk.get('/me')).pushEnabled).toBe(false);
  await page.reload();
  await expect(toggle).not.toBeChecked();

  await page.context().setOffline(true);
  await see(page, "You're offline");
  await toggle.click();
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  await expect(toggle).not.toBeChecked();
});

test('a link opened while signed out leads to its record, which an alert then refreshes', async ({ page, firm }) => {
  const { id, version } = await firm.submitted(await firm.vendor(), [[2, 50]]);
  await page.goto(`/invoice/${id}`);
  await field(page, 'Email').fill(firm.clerk.email);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign in');
  await expect(button(page, 'Recall')).toBeVisible();
  await press(page, 'Back');
  await expect(tab(page, 'More')).toBeVisible();

  const polled = page.waitForResponse(/notifications/);
  await page.goto(`/invoice/${id}`);
  await expect(button(page, 'Recall')).toBeVisible();
  await polled;
  await firm.approver.post(`/invoices/${id}/approve`, { version });
  await expect(button(page, 'Recall')).toHaveCount(0);
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('amounts are typed and shown, and dates shown, as they are written there', async ({ page, firm }) => {
    const claim = { category: 'Travel', amount: 12.5, currency: 'USD', date: '2024-03-09', paidBy: 'personal' };
    const { id } = await firm.clerk.post('/expenses', claim);
    await signIn(page, firm.clerk);
    await page.goto(`/expense/edit?id=${id}`);
    await expect(field(page, 'Amount')).toHaveValue('12,5');
    await field(page, 'Amount').fill('1.250');
    await press(page, 'Save draft');
    await expect.poll(async () => (await firm.clerk.get(`/expenses/${id}`)).amount).toBe(1250);
    await page.goto(`/expense/${id}`);
    await see(page, /1\.250,00\s\$/);
    await see(page, /9\. März 2024/);
  });
});
