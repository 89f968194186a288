// Paying on a real server, where nothing is paid until a bank's report or the payer says so.
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  ACH_ACCOUNT,
  confirmRun,
  enterPin,
  expect,
  field,
  Firm,
  openMailbox,
  press,
  see,
  signIn,
  startServer,
  test,
  US_BANK,
} from './support/index.ts';

let server, mailbox;
test.beforeAll(async () => {
  mailbox = await openMailbox();
  server = await startServer('start', { SMTP_URL: mailbox.url });
});
test.afterAll(() => Promise.all([server.stop(), mailbox.close()]));

/** Takes an invoice through the PIN into a bank file, and answers the file as it was downloaded. */
async function exportInvoice(page: Page, firm: Firm, invoice: { id: string }, total: string) {
  await signIn(page, firm.payer);
  await page.goto(`${server.url}/invoice/${invoice.id}`);
  await press(page, 'Schedule payment');
  await confirmRun(page, `Review 1 payment · ${total}`);
  await press(page, 'Make the bank file');
  await press(page, 'Export file');
  const download = page.waitForEvent('download');
  await enterPin(page);
  return readFile(await (await download).path(), 'utf8');
}

async function importReport(page: Page, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Import a bank report');
  await (await chooser).setFiles({ name: 'report.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });
  await see(page, '1 matched, 0 not matched.');
}

test("a pain.001 file and the bank's report take an invoice to paid, and the vendor is advised", async ({ page }) => {
  const firm = await Firm.open(server.url, { baseCurrency: 'EUR', country: 'DE' });
  await firm.openAccount({ rail: 'pain001', accountNumber: 'DE89370400440532013000' });
  const vendor = await firm.vendor({ accountNumber: 'FR1420041010050500013M02606', email: 'ar@vendor.test' });
  const invoice = await firm.approved(vendor, [[10, 50]]);
  const file = await exportInvoice(page, firm, invoice, '€500.00');
  expect(file).toContain('<InstdAmt Ccy="EUR">500.00</InstdAmt>');
  expect((await firm.reread(invoice)).status).toBe('scheduled');

  const report = `<Document><CstmrPmtStsRpt><OrgnlPmtInfAndSts><TxInfAndSts>
    <OrgnlEndToEndId>${/<EndToEndId>(.*?)</.exec(file)[1]}</OrgnlEndToEndId><TxSts>ACSC</TxSts>
    </TxInfAndSts></OrgnlPmtInfAndSts></CstmrPmtStsRpt></Document>`;
  await importReport(page, report);
  await press(page, 'Done');
  await importReport(page, report);
  await page.getByRole('button', { name: 'Already recorded' }).click();
  await see(page, 'Emailed');
  expect(mailbox.to('ar@vendor.test')).toMatchObject([{ attachments: [{ contentType: 'application/pdf' }] }]);
  await page.getByRole('button', { name: invoice.number }).click();
  await see(page, 'Payment paid');
  expect((await firm.reread(invoice)).status).toBe('paid');
});

test('an ACH return takes an invoice back to approved, with the reason in plain words', async ({ page }) => {
  const firm = await Firm.open(server.url);
  await firm.openAccount(ACH_ACCOUNT);
  const invoice = await firm.approved(await firm.vendor(US_BANK), [[10, 50]]);
  const records = (await exportInvoice(page, firm, invoice, '$500.00')).split('\r\n');

  await importReport(page, records.toSpliced(3, 1, `799R03${records[2].slice(79)}`.padEnd(94)).join('\r\n'));
  await press(page, 'Done');
  await press(page, /^Download payments-/);
  await see(page, /never upload it again/);
  await page.goto(`${server.url}/payments`);
  await page.getByRole('button', { name: 'Failed payments' }).click();
  await page.getByRole('button', { name: invoice.number }).click();
  await see(page, 'The account was not found (R03)');
  await press(page, 'Pay again');
  await see(page, 'Review 1 payment · $500.00');
  await page.goto(`${server.url}/invoice/${invoice.id}`);
  await see(page, 'Approved');
});

test("the payer's word settles a whole ACH file", async ({ page }) => {
  const firm = await Firm.open(server.url);
  await firm.openAccount(ACH_ACCOUNT);
  const invoice = await firm.approved(await firm.vendor(US_BANK), [[10, 50]]);
  await exportInvoice(page, firm, invoice, '$500.00');
  await press(page, 'All were paid');
  await field(page, 'How you know').fill('On the statement');
  await press(page, 'Confirm with PIN');
  await enterPin(page);
  await press(page, /1 paid$/);
  await expect(page.getByLabel('1 payment $500.00')).toBeVisible();
  expect((await firm.reread(invoice)).status).toBe('paid');
});
