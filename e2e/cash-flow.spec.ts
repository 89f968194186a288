import type { Page } from '@playwright/test';
import {
  button,
  daysAfter,
  expect,
  field,
  type Firm,
  PIN,
  press,
  sampleUser,
  see,
  signIn,
  test,
} from './support/index.ts';

const total = (page: Page, label: string) =>
  expect(page.getByLabel(label, { exact: true }).filter({ visible: true })).toBeVisible();

/** 1,000 in the bank, a bill of 700 in ten days, and one of 100 with a discount of 2. */
async function setScene(firm: Firm) {
  await firm.openAccount({ rail: 'stand_in', balance: 1000 });
  const bank = { bankCode: '021000021', accountNumber: '123456789' };
  const timber = await firm.vendor({ name: 'Timber', ...bank });
  const glass = await firm.vendor({
    name: 'Glass',
    ...bank,
    terms: { netDays: 40, discountPercent: 2, discountDays: 5 },
  });
  const day = (days: number) => daysAfter(firm.today, days);
  await firm.approved(timber, [[1, 700]], { number: 'BIG-1', dueDate: day(10) });
  await firm.approved(glass, [[1, 100]], { number: 'EARLY-1', dueDate: day(40) });
  return { day, timber };
}

test('every tile, bar and legend entry opens its list, with its total on top', async ({ page, firm }) => {
  const { day, timber } = await setScene(firm);
  await firm.approved(timber, [[1, 1]], { number: 'LATE-1', issueDate: day(-9), dueDate: day(-1) });
  await firm.approved(timber, [[1, 4]], { number: 'SOON-1', dueDate: day(2) });
  const scheduled = await firm.approved(timber, [[1, 8]], { number: 'SET-1', dueDate: day(2) });
  await firm.payer.post('/payments', firm.paymentBody([scheduled], 8, { payDate: day(2) }));
  await firm.submitted(timber, [[2, 8]], {
    number: 'ODD-1',
    dueDate: day(3),
    order: await firm.order(timber, [[2, 8]]),
  });
  await firm.payer.put('/demo/provider', { outcome: 'fail' });
  const failing = await firm.approved(timber, [[1, 32]], { number: 'BACK-1', dueDate: day(50) });
  await firm.payer.post('/payments', firm.paymentBody([failing], 32));
  await firm.payer.put('/demo/provider', { outcome: 'fail' });

  async function opens(name: RegExp, sum: string, row: RegExp) {
    await press(page, name);
    await total(page, sum);
    await see(page, row);
    await press(page, 'Back');
  }
  await signIn(page, firm.payer);
  await opens(/^Due in 7 days/i, '3 invoices $28.00', /SOON-1/);
  await opens(/^Scheduled \$8\.00$/, '1 invoice $8.00', /SET-1/);
  await opens(/^Approved/, '1 invoice $4.00', /SOON-1/);
  await opens(/^Awaiting approval/, '1 invoice $16.00', /ODD-1/);
  const bar = /: \$12\.00, Scheduled \$8\.00, Approved \$4\.00$/;
  expect((await button(page, bar).boundingBox())?.width).toBeGreaterThanOrEqual(44);
  await opens(bar, '2 invoices $12.00', /SET-1/);
  await opens(/ready to pay/, '2 invoices $5.00', /LATE-1/);
  await opens(/^Overdue/, '1 invoice $1.00', /LATE-1/);
  await opens(/^Scheduled .* 1 payment$/, '1 payment $8.00', /SET-1/);
  await opens(/^Failed payments/, '1 payment $32.00', /BACK-1/);
  await opens(/^Discounts about to lapse/, '1 discount $2.00', /EARLY-1/);
  await opens(/^Exceptions/, '1 invoice $16.00', /ODD-1/);

  await press(page, 'Forecast');
  await opens(/^Going out/, '7 items $861.00', /LATE-1/);
  await press(page, /: \$700\.00 out, \$271\.00 left$/);
  await opens(/^Approved \$700\.00$/, '1 item $700.00', /BIG-1/);

  await signIn(page, firm.approver);
  await opens(/^Waiting on me/, '1 item $16.00', /ODD-1/);
  await expect(page.getByText('Projected balance')).toHaveCount(0);
});

test('a payer finds a dip, tries dates, and carries the suggested plan through to scheduled payments', async ({
  page,
  firm,
}) => {
  const { day } = await setScene(firm);
  await signIn(page, firm.payer);
  await press(page, 'Forecast');
  await press(page, /^Add an inflow/);
  await field(page, 'Name').fill('Hotel fit-out');
  await field(page, 'Amount').fill('900');
  await page.getByLabel('Date', { exact: true }).fill(day(15));
  await press(page, 'Save inflow');
  await expect(button(page, /^Lowest point/i)).toContainText('$300.00');
  await press(page, /^Minimum balance/);
  await field(page, 'Minimum in USD').fill('500');
  await press(page, 'Save minimum');
  await see(page, /^Falls under the \$500\.00 minimum/);
  const curve = page.getByRole('slider').filter({ visible: true });
  await curve.press('ArrowRight');
  await expect(curve).toHaveAttribute('aria-valuetext', /\$1,000\.00$/);

  await press(page, 'Plan pay dates');
  await press(page, /BIG-1/);
  await press(page, /^A week later/);
  await total(page, 'Days late 7');
  await see(page, /^Stays above/);
  await press(page, 'Suggest a plan');
  await see(page, /^Had to delay Timber BIG-1/);
  await total(page, 'Days late 5');
  await total(page, 'Discounts won $2.00');

  await press(page, 'Schedule 2 invoices');
  await press(page, 'Review 2 payments · $798.00');
  await press(page, 'Confirm with PIN');
  for (const digit of PIN) await press(page, digit);
  const scheduled = async () => (await firm.payer.get('/payments?status=scheduled')).items;
  await expect.poll(scheduled).toHaveLength(2);
  expect(await scheduled()).toContainEqual(expect.objectContaining({ amount: 700, payDate: day(15) }));
  await page.goto('/forecast');
  await expect(button(page, /^Lowest point/i)).toContainText('$902.00');
});

test('the alert about the minimum opens the forecast', async ({ page, firm }) => {
  await setScene(firm);
  await firm.payer.put('/forecast/minimum', { minimum: 500 });
  await firm.payer.post('/demo/clock', { advanceDays: 1 });
  await signIn(page, firm.payer);
  await page.goto('/alerts');
  await press(page, /^Cash falls under the minimum/);
  await expect(button(page, /^Lowest point/i)).toContainText('$200.00');
});

test("the sample company's other concerns open their lists", async ({ page }) => {
  await signIn(page, sampleUser('payer'));
  for (const concern of [/^Failed payments/, /^Not sent yet/, /^No answer yet/]) {
    await press(page, concern);
    await expect(page.getByLabel(/^\d+ payments? \$/).filter({ visible: true })).toBeVisible();
    await press(page, 'Back');
  }
  await press(page, /^To review/);
  await see(page, /^\d+ drafts?, /);
});
