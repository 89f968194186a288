// What browser journeys share. Set the scene through the API with `firm`, then do the part under test on the screen.
import { test as base, expect, type Page } from '@playwright/test';
import { Firm, PASSWORD } from '../../apps/server/test/firm.ts';
import { field, press, tab } from './screen.ts';

export * from './own-server.ts';
export * from './paying.ts';
export * from './screen.ts';
export * from '../../apps/server/test/mailbox.ts';
export * from '../../apps/server/test/firm.ts';
export { expect };

export const test = base.extend<{ firm: Firm }>({
  /** A new company for this test alone, with an `admin`, a `clerk`, an `approver` and a `payer`. */
  firm: async ({ baseURL }, provide) => provide(await Firm.open(baseURL)),
});

/** Signs in through the screen, in place of whoever was signed in, and waits for the screen that follows. */
export async function signIn(page: Page, { email, password = PASSWORD, url = '' }, next = tab(page, 'More')) {
  if (page.url() !== 'about:blank') {
    // On a page without the app, which would store its session again.
    await page.goto(`${url}/api/health`);
    await page.evaluate(() => [localStorage, sessionStorage].forEach((storage) => storage.clear()));
  }
  await page.goto(`${url}/sign-in`);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
  await expect(next).toBeVisible();
}

/** A person of the demo's sample company, for `signIn`. Tests share that company, so only read it. */
export const sampleUser = (role: string) => ({ email: `${role}@demo.test`, password: 'payables-demo' });
