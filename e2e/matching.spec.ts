import type { Page } from '@playwright/test';
import { invoicePdf } from '../apps/server/test/papers.ts';
import { button, expect, inView, signIn, tab, test } from './support/index.ts';

async function openInvoice(page: Page, person: { email: string }, { id }: { id: string }) {
  await signIn(page, person);
  await page.goto(`/invoice/${id}`);
}

async function giveReason(page: Page, reason: string, confirm: string) {
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await button(page, confirm).click();
}

test('acceptance 3: billing 8 with 6 received is an exception, which only an override with a reason gets past', async ({
  page,
  firm,
}) => {
  const vendor = await firm.vendor();
  const order = await firm.order(vendor, [[10, 100]]);
  await firm.receive(order, 6);
  const invoice = await firm.draft(vendor, [[8, 100]], { order });

  await openInvoice(page, firm.clerk, invoice);
  await button(page, 'Submit for approval').click();
  await expect(inView(page, 'Waiting on Abe Approver')).toBeVisible();
  await expect(button(page, 'Approve')).toHaveCount(0);

  await openInvoice(page, firm.approver, invoice);
  await expect(inView(page, 'Exception')).toBeVisible();
  await expect(inView(page, /^8 billed, 6 received/)).toBeVisible();
  await expect(inView(page, '$200.00 at stake')).toBeVisible();
  for (const name of ['Ordered 10', 'Received 6', 'Billed before 0', 'Billed now 8']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await expect(button(page, 'Approve')).toBeDisabled();

  await button(page, 'Override').click();
  await button(page, 'Override and approve').click();
  await expect(inView(page, 'Give a reason.')).toBeVisible();
  await giveReason(page, 'The last two are on the van', 'Override and approve');
  await expect(inView(page, 'Overridden by Abe Approver')).toBeVisible();
  expect(await firm.reread(invoice)).toMatchObject({
    status: 'approved',
    approvals: [{ reason: 'The last two are on the van' }],
  });
});

test('acceptance 4: against a PO price of 100, 101.50 matches and 103 is an exception', async ({ page, firm }) => {
  const vendor = await firm.vendor();
  const order = await firm.order(vendor, [[2, 100]]);
  await firm.receive(order, 2);
  await firm.submitted(vendor, [[1, 101.5]], { order, number: 'NEAR-1' });
  await firm.submitted(vendor, [[1, 103]], { order, number: 'DEAR-1' });

  await signIn(page, firm.clerk);
  await tab(page, 'Invoices').click();
  const near = page.getByRole('button', { name: /NEAR-1/ });
  const dear = page.getByRole('button', { name: /DEAR-1/ });
  await expect(near).toContainText('Matched');
  await expect(dear).toContainText('Exception');

  await page.getByRole('radio', { name: 'Exceptions' }).click();
  await expect(near).toHaveCount(0);
  await dear.click();
  await expect(inView(page, /^Billed at 103.*ordered at 100/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Difference +$3.00' })).toBeVisible();
});

test('an exception clears when the goods arrive, and the approver is told', async ({ page, firm }) => {
  const vendor = await firm.vendor();
  const order = await firm.order(vendor, [[10, 100]]);
  await firm.receive(order, 6);
  const invoice = await firm.submitted(vendor, [[10, 100]], { order });

  await openInvoice(page, firm.approver, invoice);
  await button(page, 'Ask to confirm delivery').click();
  await expect(inView(page, /^Asked Cleo Clerk to confirm delivery/)).toBeVisible();
  expect((await firm.clerk.get('/notifications')).items[0]).toMatchObject({ kind: 'receipt.requested' });
  await firm.receive(order, 4);

  await page.goto('/alerts');
  await page.getByRole('button', { name: /Exception cleared/ }).click();
  await expect(inView(page, 'Matched')).toBeVisible();
  await button(page, 'Approve').click();
  await expect(inView(page, 'Approved by Abe Approver')).toBeVisible();
});

test('a rejected invoice goes back with the reason, is fixed, and is approved', async ({ page, firm }) => {
  const invoice = await firm.submitted(await firm.vendor(), [[1, 80]], { number: 'TY-18' });

  await openInvoice(page, firm.approver, invoice);
  await button(page, 'Reject').click();
  await giveReason(page, 'The paper says TY-81', 'Reject and send back');
  await expect(inView(page, 'Rejected by Abe Approver')).toBeVisible();

  await openInvoice(page, firm.clerk, invoice);
  await expect(page.getByRole('alert').filter({ hasText: 'sent this back' })).toContainText('The paper says TY-81');
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: /number/i }).fill('TY-81');
  await page.getByRole('button', { name: /^Submit/ }).click();
  await expect(inView(page, 'Waiting on Abe Approver')).toBeVisible();

  await openInvoice(page, firm.approver, invoice);
  await expect(page.getByRole('heading', { name: 'Invoice TY-81' })).toBeVisible();
  await button(page, 'Approve').click();
  await expect(inView(page, 'Approved by Abe Approver')).toBeVisible();
  await expect(inView(page, 'Rejected by Abe Approver')).toBeVisible();
});

test('a line that is not on the PO is relinked from its exception', async ({ page, firm }) => {
  const vendor = await firm.vendor();
  const order = await firm.order(vendor, [[2, 40, 'Brass hinges']]);
  await firm.receive(order, 2);
  const invoice = await firm.submitted(vendor, [[2, 40]], { poId: order.id });

  await openInvoice(page, firm.clerk, invoice);
  await button(page, 'Relink line').click();
  await button(page, 'Recall and edit').click();
  await page.getByRole('button', { name: /^PO line/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Brass hinges/ })
    .click();
  await button(page, 'Submit').click();
  await expect(inView(page, 'Waiting on Abe Approver')).toBeVisible();
  await expect(inView(page, 'Matched')).toBeVisible();
});

test('a return after approval holds the invoice until an approver lifts the hold', async ({ page, firm }) => {
  const vendor = await firm.vendor();
  const order = await firm.order(vendor, [[4, 25]]);
  await firm.receive(order, 4);
  const invoice = await firm.approved(vendor, [[4, 25]], { order });
  await firm.receive(order, -1);

  await openInvoice(page, firm.approver, invoice);
  await expect(inView(page, 'On hold')).toBeVisible();
  await button(page, 'Override').click();
  await giveReason(page, 'A replacement is on its way', 'Override and lift the hold');
  await expect(inView(page, 'Overridden')).toBeVisible();
});

test('an override does not cover an exception that grew while its reason was being typed', async ({ page, firm }) => {
  const vendor = await firm.vendor();
  const order = await firm.order(vendor, [[10, 100]]);
  await firm.receive(order, 6);
  const invoice = await firm.submitted(vendor, [[8, 100]], { order });

  await openInvoice(page, firm.approver, invoice);
  await button(page, 'Override').click();
  await firm.receive(order, -5);
  await giveReason(page, 'Only two short', 'Override and approve');
  await expect(page.getByRole('dialog').getByText(/8 billed, 1 received/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue('Only two short');
  expect((await firm.reread(invoice)).status).toBe('pending_approval');
});

test('approving moves on to the next item, and a comment stays with its invoice', async ({ page, firm }) => {
  const first = await firm.submitted(await firm.vendor(), [[1, 10]]);
  const second = await firm.submitted(await firm.vendor(), [[1, 20]]);

  await openInvoice(page, firm.approver, first);
  await button(page, 'Approve').click();
  await expect(page.getByRole('heading', { name: `Invoice ${second.number}` })).toBeVisible();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Which job was this for?');
  await button(page, 'Post comment').click();
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('');

  await openInvoice(page, firm.clerk, second);
  await expect(inView(page, 'Which job was this for?')).toBeVisible();
});

test('clean items are approved together, each with its own result', async ({ page, firm }) => {
  const vendor = await firm.vendor();
  const flagged = await firm.submitted(vendor, [[1, 30]], { order: await firm.order(vendor, [[1, 30]]) });
  const clean = await firm.submitted(await firm.vendor(), [[1, 10]]);
  const recalled = await firm.submitted(await firm.vendor(), [[1, 20]]);

  await signIn(page, firm.approver);
  await page.goto('/waiting');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await button(page, 'Select all').click();
  await firm.clerk.post(`/invoices/${recalled.id}/recall`);
  await button(page, 'Approve 2 items').click();

  await expect(page.getByRole('heading', { name: '1 of 2 approved' })).toBeVisible();
  await expect(inView(page, /^Not approved\. .+/)).toBeVisible();
  expect((await firm.reread(clean)).status).toBe('approved');
  expect((await firm.reread(flagged)).status).toBe('pending_approval');
});

test('a credit is applied, an invoice voided and a draft deleted', async ({ page, firm }) => {
  const vendor = await firm.vendor();
  const invoice = await firm.approved(vendor, [[1, 500]]);
  await firm.approved(vendor, [[1, 120]], { kind: 'credit_note', number: 'CN-1' });
  const mistake = await firm.approved(vendor, [[1, 75]]);
  const draft = await firm.draft(vendor, [[1, 5]]);

  await openInvoice(page, firm.payer, invoice);
  await button(page, 'Apply a credit').click();
  await page.getByRole('dialog').getByRole('button', { name: /CN-1/ }).click();
  await button(page, 'Apply credit').click();
  await expect(inView(page, '$380.00')).toBeVisible();

  await page.goto(`/invoice/${mistake.id}`);
  await button(page, 'Void invoice').click();
  await giveReason(page, 'Sent to us in error', 'Mark as void');
  await expect(inView(page, 'Void')).toBeVisible();

  await page.goto(`/invoice/${draft.id}`);
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(tab(page, 'Invoices')).toBeVisible();
  expect((await firm.payer.try('GET', `/invoices/${draft.id}`)).status).toBe(404);
});

test('a credit note for a price starts at the difference, frees no goods, and takes its PDF', async ({
  page,
  firm,
}) => {
  const vendor = await firm.vendor();
  const order = await firm.order(vendor, [[10, 100]]);
  await firm.receive(order, 10);
  await openInvoice(page, firm.clerk, await firm.submitted(vendor, [[10, 103]], { order }));
  await button(page, 'Record credit note').click();
  await page.getByRole('textbox', { name: 'Credit note number' }).fill('CN-3');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Attach a PDF or XML file').click(),
  ]);
  const buffer = await invoicePdf(vendor.name, 'CN-3', firm.today);
  await chooser.setFiles({ name: 'credit.pdf', mimeType: 'application/pdf', buffer });
  await expect(button(page, 'Remove the document')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(page.getByRole('heading', { name: 'Credit note CN-3' })).toBeVisible();

  const [note] = (await firm.clerk.get('/invoices?kind=credit_note')).items;
  expect(note).toMatchObject({ total: 30, lines: [{ qty: 10, unitPrice: 3, poLineId: null }] });
  expect(await firm.clerk.get(`/media/${note.imageId}`)).toEqual(buffer);
});

test("an edit that meets a colleague's waits in the outbox, and its fix keeps both", async ({ page, firm }) => {
  const draft = await firm.draft(await firm.vendor(), [[1, 10]]);
  await signIn(page, firm.clerk);
  await page.goto(`/invoice/edit?id=${draft.id}`);
  await page.getByRole('textbox', { name: 'Invoice number' }).fill('MINE-1');
  await firm.payer.patch(`/invoices/${draft.id}`, { version: draft.version, dueDate: '2099-01-01' });
  await button(page, 'Save draft').click();
  await expect(inView(page, /^Someone else changed this meanwhile/)).toBeVisible();

  await page.goto('/outbox');
  await button(page, 'Fix').click();
  await expect(page.getByRole('textbox', { name: 'Invoice number' })).toHaveValue('MINE-1');
  await button(page, 'Save draft').click();
  await expect.poll(() => firm.reread(draft)).toMatchObject({ number: 'MINE-1', dueDate: '2099-01-01' });
});
