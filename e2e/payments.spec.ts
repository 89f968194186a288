import type { Page } from '@playwright/test';
import { daysAfter, expect, type Firm, PASSWORD, see, signIn, test } from './support/index.ts';

const PIN = '482913';
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function enterPin(page: Page, pin = PIN) {
  for (const digit of pin) await button(page, digit).click();
}

/** Takes an approved invoice of 500 from its page to the PIN pad. */
async function reachPinPad(page: Page, firm: Firm, account: object = { rail: 'stand_in' }) {
  await firm.payer.put('/me/pin', { password: PASSWORD, pin: PIN });
  await firm.payer.post('/source-accounts', { name: 'Operating', currency: 'USD', balance: 2000, ...account });
  const vendor = await firm.vendor({ bankCode: '021000021', accountNumber: '123456789' });
  const invoice = await firm.approved(vendor, [[10, 50]]);
  await signIn(page, firm.payer);
  await page.goto(`/invoice/${invoice.id}`);
  await button(page, 'Schedule payment').click();
  await button(page, 'Review 1 payment · $500.00').click();
  await see(page, '$1,500.00');
  await button(page, 'Confirm with PIN').click();
  return invoice;
}

test('a transfer for today goes from processing to paid, and so does its invoice', async ({ page, firm }) => {
  await firm.payer.put('/demo/provider', { outcome: 'succeed' });
  const invoice = await reachPinPad(page, firm);
  await enterPin(page, '000000');
  await expect(page.getByRole('alert').filter({ hasText: 'PIN' })).toBeVisible();
  await enterPin(page);
  await see(page, 'Processing');
  await see(page, 'Paid');
  await page.getByRole('button', { name: invoice.number }).click();
  await see(page, 'Payment paid');
  await see(page, 'Paid');
});

test('a failed transfer reopens its invoice and alerts the payer', async ({ page, firm }) => {
  await firm.payer.put('/demo/provider', { outcome: 'fail' });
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

test("a transfer goes into a bank file, and the bank's report marks it paid", async ({ page, firm }) => {
  const invoice = await reachPinPad(page, firm, {
    rail: 'nacha',
    bankCode: '011000015',
    accountNumber: '99887766',
    originatorId: '1234567890',
  });
  await enterPin(page);
  await button(page, 'Make the bank file').click();
  await button(page, 'Export file').click();
  const download = page.waitForEvent('download');
  await enterPin(page);
  await download;

  const [{ providerRef }] = (await firm.payer.get('/payments')).items;
  const report = `<Document xmlns="urn:iso:std:iso:20022:tech:xsd:pain.002.001.10"><CstmrPmtStsRpt>
    <GrpHdr><MsgId>R1</MsgId><CreDtTm>${firm.today}T12:00:00</CreDtTm></GrpHdr>
    <OrgnlGrpInfAndSts><OrgnlMsgId>F1</OrgnlMsgId><OrgnlMsgNmId>pain.001.001.09</OrgnlMsgNmId></OrgnlGrpInfAndSts>
    <OrgnlPmtInfAndSts><OrgnlPmtInfId>B1</OrgnlPmtInfId>
      <TxInfAndSts><OrgnlEndToEndId>${providerRef}</OrgnlEndToEndId><TxSts>ACSC</TxSts></TxInfAndSts>
    </OrgnlPmtInfAndSts></CstmrPmtStsRpt></Document>`;
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import a bank report').click();
  await (await chooser).setFiles({ name: 'report.xml', mimeType: 'text/xml', buffer: Buffer.from(report) });
  await see(page, '1 matched, 0 not matched.');
  expect((await firm.reread(invoice)).status).toBe('paid');
});

test('a change of bank details holds a reimbursement until it is confirmed and released', async ({ page, firm }) => {
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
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
  await button(page, 'Open accounts').click();
  await button(page, 'New account').click();
  await field('Name').fill('Operating');
  await field('Routing number').fill('011000015');
  await field('Account number').fill('99887766');
  await field('ACH company ID').fill('1234567890');
  await button(page, 'Save account').click();
  await button(page, 'Update balance').click();
  await field('Balance today').fill('900');
  await button(page, 'Save amount').click();
  await see(page, '$900.00');
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'A date' }).click();
  await page.getByLabel('Pay date').fill(daysAfter(firm.today, 3));
  await button(page, 'Review 1 payment · $40.00').click();
  await button(page, 'Confirm with PIN').click();
  await enterPin(page);
  await see(page, 'Scheduled');

  await clerk.put('/me/bank', { password: PASSWORD, bankCode: '021000021', accountNumber: '33334444' });
  await button(page, 'Open bank details').click();
  await button(page, 'Confirm the change').click();
  await field('How you checked').fill('Rang her desk');
  await button(page, 'Confirm').click();
  await expect(button(page, 'Confirm the change')).toBeHidden();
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
