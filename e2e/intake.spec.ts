import type { Page } from '@playwright/test';
import { hasDovecot, startDovecot } from '../apps/server/test/dovecot.ts';
import { invoicePdf } from '../apps/server/test/papers.ts';
import { button, expect, field, Firm, inView, press, see, signIn, startServer, tab, test } from './support/index.ts';

const VENDOR = 'Kestrel Lumber';
const SLOW = { timeout: 60_000 };

const pdfFile = async (firm: Firm, number: string) => ({
  name: `${number}.pdf`,
  mimeType: 'application/pdf',
  buffer: await invoicePdf(VENDOR, number, firm.today),
});

async function choose(page: Page, name: string | RegExp, files: object) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, name);
  await (await chooser).setFiles(files);
}

async function arrive(firm: Firm, bytes: Buffer) {
  const draft = await firm.clerk.post('/invoices/intake', { fileKeys: [await firm.clerk.upload(bytes)] });
  await expect.poll(async () => (await firm.reread(draft)).arrival.state, SLOW).toBe('read');
  return draft;
}

test('several files become drafts, which "Submit and next" walks through', async ({ page, firm }) => {
  await firm.vendor({ name: VENDOR });
  const files = await Promise.all(['K-101', 'K-102', 'K-103'].map((number) => pdfFile(firm, number)));
  await signIn(page, firm.clerk);
  await tab(page, 'Invoices').click();
  await press(page, /^To review/);
  await button(page, 'Add invoices').first().click();
  await choose(page, /^Choose files/, [
    ...files,
    { ...files[0], name: 'torn.pdf', buffer: Buffer.from('%PDF-1.7 torn') },
  ]);
  await expect(inView(page, '4 drafts, oldest first')).toBeVisible(SLOW);
  await see(page, /This file is damaged/);

  await press(page, 'Start reviewing');
  for (const [number, step] of [
    ['K-101', 'Submit and next'],
    ['K-102', 'Skip'],
    ['K-103', 'Submit and next'],
  ]) {
    await expect(field(page, 'Invoice number')).toHaveValue(number);
    await press(page, step);
  }
  await see(page, 'This document was not read');
  await press(page, 'Delete draft');
  await press(page, 'Delete');
  await expect(field(page, 'Invoice number')).toHaveValue('K-102');
  await press(page, 'Submit');
  await see(page, 'Nothing to review');
  expect((await firm.clerk.get('/invoices?status=pending_approval')).items).toHaveLength(3);
});

test('thirty dropped files queue, wait out a failure and show the one that is refused', async ({ page, firm }) => {
  const files = await Promise.all(Array.from({ length: 30 }, (_, index) => pdfFile(firm, `K-${200 + index}`)));
  await page.route('**/api/media', (route) => route.fulfill({ status: 503, json: { message: 'Busy.', reasons: [] } }));
  await signIn(page, firm.clerk);
  await tab(page, 'Invoices').click();
  await see(page, 'To review');
  const dataTransfer = await page.evaluateHandle(
    (dropped) => {
      const transfer = new DataTransfer();
      for (const [name, bytes] of dropped) transfer.items.add(new File([new Uint8Array(bytes)], name));
      return transfer;
    },
    [...files.map(({ name, buffer }) => [name, [...buffer]]), ['notes.txt', [104, 105]]],
  );
  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await see(page, 'Drop invoices here');
  await page.dispatchEvent('body', 'drop', { dataTransfer });

  await see(page, '31 files waiting to upload');
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect(inView(page, '30 drafts, oldest first')).toBeVisible(SLOW);
  await expect(button(page, /^notes.txt.*Not sent/)).toBeVisible();
  await page.goto('/invoices');
  await expect(tab(page, 'Invoices, 30 to review')).toBeVisible();
});

test('a draft that is opened before it is read keeps what is typed meanwhile', async ({ page, firm }) => {
  await firm.vendor({ name: VENDOR });
  const fileKeys = [await firm.clerk.upload((await pdfFile(firm, 'K-300')).buffer)];
  const unread = await firm.clerk.post('/invoices/intake', { fileKeys });
  await page.route(`**/api/invoices/${unread.id}`, (route) => route.fulfill({ json: unread }));
  await signIn(page, firm.clerk);
  await page.goto(`/invoice/edit?id=${unread.id}`);
  await see(page, 'Reading the document…');
  await field(page, 'Invoice number').fill('MINE');
  await page.unrouteAll();

  await expect(field(page, 'Total')).toHaveValue('182.6', SLOW);
  await press(page, 'Submit');
  await expect.poll(() => firm.reread(unread)).toMatchObject({ status: 'pending_approval', number: 'MINE' });
});

test('at desk width every page stands beside the form, and a field shows where it was read', async ({ page, firm }) => {
  const draft = await arrive(firm, await invoicePdf(VENDOR, 'K-400', firm.today, 3));
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(page, firm.clerk);
  await page.goto(`/invoice/edit?id=${draft.id}`);
  await expect(page.getByRole('heading', { name: 'Check first' })).toBeVisible();
  await expect(button(page, 'Add as vendor')).toBeInViewport();

  await inView(page, 'Page 3 of 3').scrollIntoViewIfNeeded();
  await expect(page.getByRole('img', { name: 'Page 3 of the document' })).toBeVisible();
  await field(page, 'Total').click();
  await expect(page.getByTestId('read-here').first()).toBeInViewport();
  await press(page, 'Zoom in');
  const download = page.waitForEvent('download');
  await press(page, 'Share');
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
});

test('an XML e-invoice is read and shown as a page', async ({ page, firm }) => {
  const xml = `<Invoice xmlns="urn:oasis:names:specification:ubl:schema:xsd:Invoice-2" xmlns:a="a" xmlns:b="b">
    <b:ID>UBL-7</b:ID><b:IssueDate>${firm.today}</b:IssueDate><b:DocumentCurrencyCode>USD</b:DocumentCurrencyCode>
    <a:AccountingSupplierParty><a:Party><a:PartyName><b:Name>${VENDOR}</b:Name></a:PartyName></a:Party></a:AccountingSupplierParty>
    <a:LegalMonetaryTotal><b:TaxInclusiveAmount>26</b:TaxInclusiveAmount><b:PayableAmount>26</b:PayableAmount></a:LegalMonetaryTotal>
    <a:InvoiceLine><b:InvoicedQuantity>4</b:InvoicedQuantity><b:LineExtensionAmount>26</b:LineExtensionAmount>
    <a:Item><b:Name>Wood glue</b:Name></a:Item><a:Price><b:PriceAmount>6.5</b:PriceAmount></a:Price></a:InvoiceLine></Invoice>`;
  await signIn(page, firm.clerk);
  await page.goto('/capture');
  await choose(page, 'PDF or XML', { name: 'invoice.xml', mimeType: 'text/xml', buffer: Buffer.from(xml) });
  await expect(field(page, 'Invoice number')).toHaveValue('UBL-7', SLOW);
  await press(page, 'View document');
  const drawn = page.getByRole('img', { name: 'Page 1 of the document' }).last();
  await expect.poll(() => drawn.evaluate((picture) => picture.naturalWidth)).toBeGreaterThan(1000);
});

test('an applied credit is taken back with a reason', async ({ page, firm }) => {
  const vendor = await firm.vendor();
  const invoice = await firm.approved(vendor, [[1, 100]]);
  const note = await firm.approved(vendor, [[1, 30]], { kind: 'credit_note' });
  await firm.clerk.post(`/invoices/${invoice.id}/credits`, { creditNoteId: note.id, amount: 30 });
  await signIn(page, firm.clerk);
  await page.goto(`/invoice/${invoice.id}`);
  await press(page, 'Take back $30.00');
  await field(page, 'Reason').fill('Wrong invoice');
  await press(page, 'Take it back');
  await see(page, /Took back.*Wrong invoice/);
  expect((await firm.reread(invoice)).balance).toBe(100);
});

test("the company's mail address is shown and copied", async ({ page }) => {
  test.skip(!hasDovecot, 'Needs dovecot-imapd');
  const imap = await startDovecot();
  const server = await startServer('start', { IMAP_URL: imap.url });
  try {
    const firm = await Firm.open(server.url);
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await signIn(page, firm.clerk);
    await page.goto(`${server.url}/to-review`);
    await button(page, 'Add invoices').first().click();
    await press(page, 'Copy address');
    const { address } = await firm.clerk.get('/intake/address');
    await see(page, address);
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(address);
  } finally {
    await server.stop();
    await imap.stop();
  }
});
