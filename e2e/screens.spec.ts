// Opens every screen, and fails on what is inaccessible, too small to tap, or cut off.
// With SCREENSHOTS set to a folder, it also keeps a picture of each, in more sizes and states.
import type { Page } from '@playwright/test';
import { awkwardCompany } from './screens/awkward-company.ts';
import { enlargeText, faultsOn } from './screens/look.ts';
import { SIGNED_OUT, type Stop, withoutRecords, withRecords } from './screens/stops.ts';
import { expect, press, sampleUser, signIn, signUp, test } from './support/index.ts';

const folder = process.env.SCREENSHOTS;
const only = new RegExp(process.env.SCREENS ?? '');

const PHONE = { name: 'phone', width: 390, height: 844, colorScheme: 'light' };
const SMALL = { name: 'small', width: 320, height: 640, colorScheme: 'dark' };
const DESK = { name: 'desk', width: 1280, height: 800, colorScheme: 'light' };
const LARGE_TEXT = { name: 'large-text', width: 390, height: 844, colorScheme: 'dark', textScale: 1.35 };

test.describe.configure({ mode: 'parallel', timeout: 900_000 });

async function visit(page: Page, state: string, stops: Stop[], usualLooks = [PHONE]) {
  const looks = folder ? [PHONE, SMALL, DESK, LARGE_TEXT] : usualLooks;
  const faults = [];
  page.on('pageerror', (error) => faults.push(`${page.url()}: ${error.message}`));
  for (const [address, button] of stops.map((stop) => [stop].flat()).filter(([address]) => only.test(address))) {
    await page.goto(address);
    await page.getByRole('heading').first().waitFor();
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).not.toBeInViewport();
    if (button) await press(page, button);
    const screen = `${address.replace(/[?/][\w=]*[\da-f-]{36}/, '-one')}${button ? `-${button}` : ''}`;
    for (const { name, colorScheme, textScale, ...size } of looks) {
      await page.setViewportSize(size);
      await page.emulateMedia({ colorScheme });
      await settle(page);
      if (textScale) await enlargeText(page, textScale);
      faults.push(...(await faultsOn(page)).map((fault) => `${screen}, ${name}: ${fault}`));
      if (folder) await page.screenshot({ path: `${folder}/${state}/${name}/${screen.replace(/\W+/g, '-')}.png` });
    }
  }
  expect([...new Set(faults)]).toEqual([]);
}

/** Waits until the page has stopped changing. */
async function settle(page: Page) {
  const drawn = () =>
    page.evaluate(async () => {
      await new Promise((done) => setTimeout(() => requestAnimationFrame(done), 80));
      const moving = document.getAnimations().filter(({ effect }) => effect.getTiming().iterations === 1);
      await Promise.allSettled(moving.map(({ finished }) => finished));
      return document.body.innerHTML;
    });
  for (let [before, now] = ['', await drawn()]; before !== now; [before, now] = [now, await drawn()]);
}

test('with long names and nine-digit amounts', async ({ page, baseURL }) => {
  const records = await awkwardCompany(baseURL);
  await signIn(page, records.firm.admin);
  await visit(page, 'awkward', [...withoutRecords, ...withRecords(records)], [PHONE, SMALL]);
});

test('in a new company', async ({ page, firm }) => {
  await signIn(page, firm.admin);
  await visit(page, 'empty', withoutRecords, [SMALL]);
});

test('before there is a company', async ({ page, baseURL }) => {
  await visit(page, 'empty', SIGNED_OUT, [PHONE, SMALL]);
  await signIn(page, await signUp(baseURL, 'Nora New'), page.getByRole('heading', { name: /company/ }));
  await visit(page, 'empty', ['/company-setup'], [PHONE, SMALL]);
});

const TABS = ['/', '/purchase-orders', '/receipts', '/more'];

for (const role of ['admin', 'employee']) {
  test(`in the sample company, as its ${role}`, async ({ page }) => {
    await signIn(page, sampleUser(role));
    await visit(page, role, folder && role === 'admin' ? withoutRecords : TABS);
  });
}

test('while the server fails', async ({ page, firm }) => {
  await signIn(page, firm.admin);
  await page.route(/\/api\/(?!health|me$|auth)/, (route) =>
    route.fulfill({ status: 500, json: { message: 'Something went wrong on the server.', reasons: [] } }),
  );
  await visit(page, 'failing', folder ? withoutRecords : [...TABS, '/forecast', '/pay'], [SMALL]);
});

test('offline', async ({ page, context }) => {
  await signIn(page, sampleUser('admin'));
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await visit(page, 'offline', folder ? withoutRecords : [...TABS, '/forecast', '/pay'], [SMALL]);
});
