import type { Page } from '@playwright/test';
import {
  ACH_ACCOUNT,
  button,
  confirmRun,
  daysAfter,
  enterPin,
  expect,
  field,
  type Firm,
  PASSWORD,
  PIN,
  press,
  see,
  signIn,
  test,
  US_BANK,
} from './support/index.ts';

/** Takes an approved invoice of 500 from its page to the PIN pad. */
async function reachPinPad(page: Page, firm: Firm) {
  await firm.openAccount({ rail: 'stand_in', balance: 2000 });
  const vendor = await firm.vendor(US_BANK);
  const invoice = await firm.approved(vendor, [[10, 50]]);
  await signIn(page, firm.payer);
  await page.goto(`/invoice/${invoice.id}`);
  await button(page, 'Schedule payment').click();
  await button(page, 'Review 1 payment · $500.00').click();
  await see(page, '$1,500.00');
  await button(page, 'Confirm with PIN').click();
  return invoice;
}

test('acceptance 6: a transfer for today goes from processing to paid, and so does its invoice', async ({
  page,
  firm,
}) => {
  await firm.payer.put('/demo/provider', { outcome: 'silent' });
  const invoice = await reachPinPad(page, firm);
  await enterPin(page, '000000');
  await expect(page.getByRole('alert').filter({ hasText: 'PIN' })).toBeVisible();
  await enterPin(page);
  await see(page, 'Processing');
  const [{ id }] = (await firm.payer.get('/payments')).items;
  await firm.payer.post(`/demo/payments/${id}/events`, { id: 'settled', type: 'payment.paid' });
  await see(page, 'Paid');
  await page.getByRole('button', { name: invoice.number }).click();
  await see(page, 'Payment paid');
  await see(page, 'Paid');
});

test('acceptance 7: a failed transfer reopens its invoice and alerts the payer', async ({ page, firm }) => {
  await signIn(page, firm.payer);
  await page.goto('/more');
  await page.getByRole('button', { name: 'Demo settings' }).click();
  await page.getByRole('radio', { name: 'Fail' }).click();
  await expect(page.getByRole('radio', { name: 'Fail' })).toBeChecked();
  const invoice = await reachPinPad(page, firm);
  await enterPin(page);
  await see(page, 'Failed');
  await expect(button(page, 'Pay again')).toBeVisible();
  await page.getByRole('button', { name: invoice.number }).click();
  await see(page, 'Approved');
  await page.goto('/alerts');
  await page.getByText('Payment failed').first().click();
  await expect(button(page, 'Pay again')).toBeVisible();
});

test('a change of bank details holds a reimbursement until it is confirmed and released', async ({ page, firm }) => {
  const { clerk, payer, admin } = firm;
  await payer.put('/me/pin', { password: PASSWORD, pin: PIN });
  await clerk.put('/me/bank', { password: PASSWORD, bankCode: '021000021', accountNumber: '11112222' });
  await admin.post(`/users/${clerk.id}/bank-change/confirm`, { note: 'Asked in person' });
  const claim = await clerk.post('/expenses', {
    category: 'Travel',
    amount: 40,
    currency: 'USD',
    date: firm.today,
    paidBy: 'personal',
    receiptIds: [],
  });
  const { version } = await clerk.post(`/expenses/${claim.id}/submit`);
  await admin.post(`/expenses/${claim.id}/approve`, { version });

  await signIn(page, payer);
  await page.goto(`/expense/${claim.id}`);
  await button(page, 'Schedule payment').click();
  await button(page, 'Add an account').click();
  await field(page, 'Name').fill('Operating');
  await field(page, 'Routing number').fill('011000015');
  await field(page, 'Account number').fill('99887766');
  await field(page, 'ACH company ID').fill('1234567890');
  await field(page, 'Balance today').fill('900');
  await button(page, 'Save account').click();
  await see(page, /\$900\.00 available/);
  await page.getByRole('radio', { name: 'A date' }).click();
  await page.getByLabel('Pay date').fill(daysAfter(firm.today, 3));
  await button(page, 'Review 1 payment · $40.00').click();
  await button(page, 'Confirm with PIN').click();
  await enterPin(page);
  await see(page, 'Scheduled');

  await clerk.put('/me/bank', { password: PASSWORD, bankCode: '021000021', accountNumber: '33334444' });
  await button(page, 'Open bank details').click();
  await button(page, 'Confirm the change').click();
  await field(page, 'How you checked').fill('Rang her desk');
  await button(page, 'Confirm').click();
  await expect(button(page, 'Confirm the change')).toBeHidden();
  await see(page, /for Cleo Clerk: Rang her desk/);
  await button(page, 'Back').click();
  await button(page, 'Release payment').click();
  await enterPin(page);
  await expect(page.getByText(/^Released to .*4444/)).toBeVisible();
});

test("the payer's word settles a transfer that the bank never answers", async ({ page, firm }) => {
  await firm.payer.put('/demo/provider', { outcome: 'silent' });
  const invoice = await reachPinPad(page, firm);
  await enterPin(page);
  await button(page, 'Mark as paid').click();
  await page.getByRole('textbox', { name: 'How you know' }).fill('On the statement');
  await button(page, 'Confirm with PIN').click();
  await enterPin(page);
  await see(page, 'Paid');
  expect((await firm.reread(invoice)).status).toBe('paid');
});

test('five wrong PINs lock the pad, which says until when', async ({ page, firm }) => {
  await reachPinPad(page, firm);
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin(page, '000000');
    await see(page, `Wrong PIN. ${left} left.`);
  }
  await enterPin(page, '000000');
  await see(page, 'Paying is locked');
  await see(page, /Try again after .*\d:\d\d/);
  expect((await firm.payer.get('/payments')).items).toEqual([]);
});

test('a forgotten PIN is replaced at the pad, and a lost answer pays once', async ({ page, firm }) => {
  await reachPinPad(page, firm);
  await press(page, 'Forgot your PIN?');
  await field(page, 'Your password').fill(PASSWORD);
  for (const name of ['New PIN', 'Repeat the PIN']) await field(page, name).fill('905317');
  await press(page, 'Save PIN');
  await page.route('**/api/payment-runs', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await enterPin(page, '905317');
  await see(page, /^No answer came/);
  await enterPin(page, '905317');
  await see(page, 'Paid');
  expect((await firm.payer.get('/payments')).items).toHaveLength(1);
});

test('cheques already written are recorded with their numbers, a credit and the discount of their day', async ({
  page,
  firm,
}) => {
  await firm.openAccount({ rail: 'stand_in' });
  const oak = await firm.vendor({ terms: { netDays: 30, discountPercent: 2, discountDays: 10 } });
  const invoice = await firm.approved(oak, [[1, 600]], { issueDate: daysAfter(firm.today, -12), dueDate: firm.today });
  await firm.approved(oak, [[1, 100]], { kind: 'credit_note', number: 'CN-1' });
  await firm.approved(await firm.vendor(), [[1, 50]]);
  await signIn(page, firm.payer);
  await page.goto('/pay');
  await see(page, /has no bank details/);
  await page.getByRole('button', { name: 'From Operating' }).click();
  await page.getByRole('radio', { name: 'Cheque or manual' }).click();
  await press(page, 'Done');
  await page.getByRole('radio', { name: 'Already paid' }).click();
  await page.getByLabel('Paid on').fill(daysAfter(firm.today, -3));
  await field(page, 'Cheque number (optional)').fill('0099');
  await page.getByRole('checkbox', { name: 'All (2)' }).click();
  await confirmRun(page, 'Review 2 payments · $540.00');
  await page.getByRole('button', { name: oak.name }).click();
  await see(page, '0099');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share the PDF' }).click();
  expect((await download).suggestedFilename()).toMatch(/^remittance-.*\.pdf$/);
  expect((await firm.payer.get('/payments')).items).toMatchObject([
    { chequeNumber: '0100', amount: 50 },
    { chequeNumber: '0099', amount: 490, paidOn: daysAfter(firm.today, -3) },
  ]);
  expect((await firm.reread(invoice)).status).toBe('paid');
});

test("a plan's link gives each invoice its day, and a weekend gets a notice", async ({ page, firm }) => {
  await firm.openAccount({ rail: 'stand_in' });
  const vendor = await firm.vendor({ ...US_BANK, terms: { netDays: 30, discountPercent: 2, discountDays: 10 } });
  const [early, late] = [await firm.approved(vendor, [[1, 100]]), await firm.approved(vendor, [[1, 200]])];
  const sunday = daysAfter(firm.today, 7 - new Date(firm.today).getUTCDay());
  const wednesday = daysAfter(sunday, 10);
  await signIn(page, firm.payer);
  await page.goto(`/pay?plan=${early.id}:${sunday},${late.id}:${wednesday}`);
  await see(page, /falls on a weekend/);
  await confirmRun(page, 'Review 2 payments · $298.00');
  await see(page, 'Payments');
  expect((await firm.payer.get('/payments')).items).toMatchObject([
    { amount: 200, payDate: wednesday, status: 'scheduled' },
    { amount: 98, payDate: sunday, status: 'scheduled' },
  ]);
});

test("from the dashboard, this week's bills are scheduled for their due dates with a typed PIN", async ({
  page,
  firm,
}) => {
  await firm.openAccount({ rail: 'stand_in', balance: 1000 });
  const vendor = await firm.vendor(US_BANK);
  for (const [amount, days] of [
    [10, 2],
    [20, 7],
    [40, 8],
  ])
    await firm.approved(vendor, [[1, amount]], { dueDate: daysAfter(firm.today, days) });
  await signIn(page, firm.payer);
  await see(page, '$30.00 ready to pay');
  await press(page, 'Pay bills');
  await press(page, 'Review 2 payments · $30.00');
  await press(page, 'Confirm with PIN');
  await see(page, 'Enter your six-digit PIN');
  await page.keyboard.type(PIN);
  await see(page, 'Payments');
  expect((await firm.payer.get('/payments')).items).toMatchObject([
    { amount: 20, payDate: daysAfter(firm.today, 7) },
    { amount: 10, payDate: daysAfter(firm.today, 2) },
  ]);
  await press(page, 'Back');
  await see(page, 'Nothing to schedule');
});

test('a run that a colleague has overtaken pays nobody, names the payee and can be confirmed again', async ({
  page,
  firm,
}) => {
  const invoice = await reachPinPad(page, firm);
  await firm.payer.post('/payments', firm.paymentBody([invoice], 100, { method: 'manual' }));
  await enterPin(page);
  await see(page, /^Only 400\.00 USD is left to pay Timber Yard/);
  await press(page, /^Pay part of/);
  await field(page, 'Amount to pay').fill('150');
  await press(page, 'Save amount');
  await confirmRun(page, 'Review 1 payment · $150.00');
  await see(page, 'Paid');
  expect(await firm.reread(invoice)).toMatchObject({ status: 'approved', balance: 250 });
});

test("an account's details are corrected, its balance updated, and it becomes the main one", async ({ page, firm }) => {
  await firm.openAccount({ rail: 'manual' });
  const { id } = await firm.payer.post('/source-accounts', { name: 'Checking', currency: 'USD', ...ACH_ACCOUNT });
  await signIn(page, firm.payer);
  await page.goto('/source-accounts');
  await press(page, 'Edit Checking');
  await field(page, 'Routing number').fill('011000016');
  await press(page, 'Save account');
  await see(page, /no valid routing number/);
  await field(page, 'Routing number').fill('021000021');
  await press(page, 'Save account');
  await press(page, 'Make it main');
  await button(page, 'Update balance').last().click();
  await field(page, 'Balance today').fill('900');
  await press(page, 'Save amount');
  await see(page, '$900.00');
  expect(await firm.payer.get(`/source-accounts/${id}`)).toMatchObject({
    bankCode: '021000021',
    accountNumber: '•••• 7766',
    isMain: true,
  });
});
