// What browser journeys share. Set the scene through the API with `firm`, then do the part under test on the screen.
import { test as base, expect, type Page } from '@playwright/test';
import { Firm, PASSWORD } from '../../apps/server/test/firm.ts';

export * from '../../apps/server/test/firm.ts';
export { expect };

export const test = base.extend<{ firm: Firm }>({
  /** A new company for this test alone, with an `admin`, a `clerk`, an `approver` and a `payer`. */
  firm: async ({ baseURL }, provide) => provide(await Firm.open(baseURL)),
});

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** Signs in through the screen, in place of whoever was signed in, and waits for the tabs. */
export async function signIn(page: Page, { email, password = PASSWORD }: { email: string; password?: string }) {
  if (page.url() !== 'about:blank') {
    // On a page without the app, which would store its session again.
    await page.goto('/api/health');
    await page.evaluate(() => [localStorage, sessionStorage].forEach((storage) => storage.clear()));
  }
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(tab(page, 'More')).toBeVisible();
}

/** A person of the demo's sample company, for `signIn`. Tests share that company, so only read it. */
export const sampleUser = (role: string) => ({ email: `${role}@demo.test`, password: 'payables-demo' });
