import type { Page } from '@playwright/test';
import { expect, type Firm, PASSWORD, signIn, test } from './support/index.ts';

const PIN = '482913';
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true }).first();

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
  await expect(shown(page, '$1,500.00')).toBeVisible();
  await button(page, 'Confirm with PIN').click();
  return invoice;
}

test('a transfer for today goes from processing to paid, and so does its invoice', async ({ page, firm }) => {
  await firm.payer.put('/demo/provider', { outcome: 'succeed' });
  const invoice = await reachPinPad(page, firm);
  await enterPin(page, '000000');
  await expect(page.getByRole('alert').filter({ hasText: 'PIN' })).toBeVisible();
  await enterPin(page);
  await expect(shown(page, 'Processing')).toBeVisible();
  await expect(shown(page, 'Paid')).toBeVisible();
  await page.getByRole('button', { name: invoice.number }).click();
  await expect(shown(page, 'Payment paid')).toBeVisible();
  await expect(shown(page, 'Paid')).toBeVisible();
});

test('a failed transfer reopens its invoice and alerts the payer', async ({ page, firm }) => {
  await firm.payer.put('/demo/provider', { outcome: 'fail' });
  const invoice = await reachPinPad(page, firm);
  await enterPin(page);
  await expect(shown(page, 'Failed')).toBeVisible();
  await expect(button(page, 'Pay again')).toBeVisible();
  await page.getByRole('button', { name: invoice.number }).click();
  await expect(shown(page, 'Approved')).toBeVisible();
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
  await expect(shown(page, '1 matched, 0 not matched.')).toBeVisible();
  expect((await firm.reread(invoice)).status).toBe('paid');
});
