import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  expect,
  field,
  Firm,
  openMailbox,
  PASSWORD,
  press,
  see,
  signIn,
  signUp,
  startServer,
  tab,
  test,
} from './support/index.ts';

async function openFromMore(page: Page, entry: string) {
  await tab(page, 'More').click();
  await press(page, new RegExp(`^${entry}`));
}

async function pick(page: Page, label: string, option: string) {
  await press(page, new RegExp(`^${label}(:|,|$)`));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${option}`) })
    .click();
}

/** The link's path, so that it opens on the server under test whatever its public address. */
async function linkIn(page: Page, label: string) {
  const { pathname, search } = new URL(await field(page, label).inputValue());
  return pathname + search;
}

test('acceptance 1: a new company starts with zero totals and first steps', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Create an account');
  await field(page, 'Your name').fill('Nora Finch');
  await field(page, 'Email').fill(`${randomUUID()}@example.test`);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Create account');

  await press(page, 'Create company');
  await see(page, 'Fill this in.');
  await field(page, 'Company name').fill('Finch Ceramics');
  await press(page, 'Create company');

  await see(page, '$0.00');
  await see(page, 'Add your first invoice');
  await page.reload();
  await see(page, 'Add your first invoice');
});

test('an invite link admits one person, with the role and limit given', async ({ page, firm }) => {
  await signIn(page, firm.admin);
  await openFromMore(page, 'People');
  await press(page, 'Invite someone');
  await field(page, 'Email').fill(`${randomUUID()}@example.test`);
  await pick(page, 'Role', 'Approver');
  await field(page, 'Personal limit (USD)').fill('750');
  await press(page, 'Create invite link');
  const link = await linkIn(page, 'Invite link');

  await page.goto(link);
  await press(page, 'Sign out and continue');
  await see(page, 'Join Tern Joinery');
  await field(page, 'Your name').fill('Ivo Invitee');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Create account');
  await tab(page, 'More').click();
  await see(page, 'Approver · Approves up to $750.00');
  await expect(page.getByText('Approval rules')).toBeHidden();

  await press(page, 'Sign out');
  await expect(field(page, 'Email')).toBeVisible();
  await page.goto(link);
  await see(page, 'This link has ended');
});

test('an open invite is revoked, and a new one admits an account that has no company', async ({ page, firm }) => {
  const { email } = await signUp(firm.url, 'Eli Early');
  const invite = async () => {
    const { token } = await firm.admin.post(`/companies/${firm.id}/invites`, { email, role: 'clerk' });
    return `/sign-up?token=${token}`;
  };
  const revoked = await invite();
  await signIn(page, firm.admin);
  await openFromMore(page, 'People');
  await press(page, new RegExp(`^${email}`));
  await press(page, 'Revoke invite');
  await expect(page.getByText('Invited, not yet joined')).toBeHidden();

  await page.goto(revoked);
  await press(page, 'Sign out and continue');
  await see(page, 'This link has ended');
  await page.goto(await invite());
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign in and join');
  await expect(tab(page, 'Invoices')).toBeVisible();
});

test('with a mail server, an invite and a forgotten password need no link passed by hand', async ({ page }) => {
  test.slow();
  const mailbox = await openMailbox();
  const { url, stop } = await startServer('start', { SMTP_URL: mailbox.url });
  const email = 'ivo@example.test';
  async function openLetter(place: number) {
    await expect.poll(() => mailbox.to(email).length).toBeGreaterThan(place);
    await page.goto(mailbox.to(email)[place].text.match(/http\S+/)[0]);
  }
  try {
    await signIn(page, (await Firm.open(url)).admin);
    await page.goto(`${url}/settings/invite`);
    await field(page, 'Email').fill(email);
    await press(page, 'Send invite');
    await openLetter(0);
    await press(page, 'Sign out and continue');
    await field(page, 'Your name').fill('Ivo Invitee');
    await field(page, 'Password').fill(PASSWORD);
    await press(page, 'Create account');
    await tab(page, 'More').click();
    await press(page, 'Sign out');

    await field(page, 'Email').fill(email);
    await press(page, "Can't get in?");
    await press(page, 'Email me a reset link');
    await openLetter(1);
    await field(page, 'New password').fill('walnut-harbour-violin-31');
    await field(page, 'New password').press('Enter');
    await expect(tab(page, 'More')).toBeVisible();
  } finally {
    await stop();
    await mailbox.close();
  }
});

test('a stand-in gets the approvals of someone who is away', async ({ page, firm }) => {
  const deputy = await firm.hire('approver', { name: 'Dee Deputy', approvalLimit: 20_000 });
  await signIn(page, firm.approver);
  await openFromMore(page, 'Stand-in');
  await pick(page, 'Stand-in', 'Dee Deputy');
  await press(page, 'Save stand-in');
  await see(page, /Dee Deputy stands in for you/);

  const vendor = await firm.vendor({ name: 'Alder Timber' });
  expect((await firm.submitted(vendor, [[1, 80]])).assignedTo).toContain(deputy.id);
  await press(page, "I'm back");
  await see(page, 'Welcome back');
  expect((await firm.submitted(vendor, [[1, 90]])).assignedTo).toEqual([firm.approver.id]);
});

test('an admin tries a limit, saves it and finds it in the audit log', async ({ page, firm }) => {
  await signIn(page, firm.admin);
  await openFromMore(page, 'Approval rules');
  await field(page, 'Try an amount (USD)').fill('600');
  await see(page, 'Abe Approver');
  await field(page, 'Approver limit').fill('500');
  await expect(page.getByText('Abe Approver')).toBeHidden();
  await field(page, 'Second approver above').fill('100');
  await see(page, 'There is no second approver');
  await field(page, 'Price tolerance (%)').fill('3.25');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save rules');
  await see(page, 'Rules saved');

  await field(page, 'Second approver above').fill('');
  await press(page, 'Save rules');
  await expect
    .poll(() => firm.admin.get(`/companies/${firm.id}`))
    .toMatchObject({ approvalLimits: { approver: 500 }, priceTolerancePercent: 3.25, secondApproverAbove: null });

  await press(page, 'Back');
  await press(page, /^Audit log/);
  await page.getByRole('searchbox').fill('Ada');
  await see(page, /→ 3\.25/);
});

test('an admin lifts a personal limit, hands out a reset link and deactivates', async ({ page, browser, firm }) => {
  const person = await firm.hire('approver', { name: 'Lou Leaver', approvalLimit: 300 });
  await signIn(page, firm.admin);
  await openFromMore(page, 'People');
  await press(page, /^Lou Leaver/);
  await field(page, 'Personal limit (USD)').fill('');
  await press(page, 'Save changes');
  await press(page, /^Lou Leaver.*10,000/);
  await press(page, 'Create password reset link');

  const theirs = await browser.newPage();
  await theirs.goto(await linkIn(page, 'Reset link'));
  await field(theirs, 'New password').fill('another-long-password');
  await press(theirs, 'Save password');
  await expect(tab(theirs, 'More')).toBeVisible();

  await press(page, 'Deactivate');
  await press(page, 'Deactivate now');
  await see(page, /is deactivated and cannot sign in/);
  await theirs.reload();
  await field(theirs, 'Email').fill(person.email);
  await field(theirs, 'Password').fill('another-long-password');
  await press(theirs, 'Sign in');
  await expect(theirs.getByRole('alert')).toBeVisible();
  await theirs.close();
});

test('a wrong current password is shown at its field and keeps the session', async ({ page, firm }) => {
  await signIn(page, firm.clerk);
  await openFromMore(page, 'Profile and password');
  await field(page, 'Current password').fill('not my password');
  await field(page, 'New password').fill('another-long-password');
  await press(page, 'Change password');
  await expect(field(page, 'Current password')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Current password').fill(PASSWORD);
  await press(page, 'Change password');
  await see(page, 'Password changed');
  await signIn(page, { email: firm.clerk.email, password: 'another-long-password' });
});

test('two tabs outlive an expired token together, go offline, and sign out together', async ({
  page,
  context,
  firm,
}) => {
  await signIn(page, firm.clerk);
  const other = await context.newPage();
  await page.evaluate(() => {
    const stored = JSON.parse(localStorage.getItem('payables.credentials') ?? '{}');
    localStorage.setItem('payables.credentials', JSON.stringify({ ...stored, accessToken: 'expired' }));
  });
  await Promise.all([page.reload(), other.goto('/')]);
  for (const open of [page, other]) await see(open, 'Add your first invoice');

  await context.setOffline(true);
  await see(page, "You're offline");
  await context.setOffline(false);
  await expect(page.getByText("You're offline")).toBeHidden();

  await tab(page, 'More').click();
  await press(page, 'Sign out');
  await expect(field(other, 'Email')).toBeVisible();
});

test('the server address is checked before it is kept', async ({ page, baseURL }) => {
  await page.goto('/');
  await press(page, /^Server:/);
  await field(page, 'Server address').fill(`${baseURL}/elsewhere`);
  await press(page, 'Connect');
  await see(page, /No Payables server answers/);
  await field(page, 'Server address').fill(`${baseURL}/`);
  await press(page, 'Connect');
  await press(page, 'Clerk');
  await expect(tab(page, 'Invoices')).toBeVisible();
});
