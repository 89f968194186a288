import { type InvoiceBody, spellMoney } from '@payables/domain';
import { addAuthor, dropApproval, isEditable, openApproval } from '#features/approvals';
import { audit, changesBetween } from '#platform/audit';
import { fromJson } from '#platform/database/json';
import { insertRows } from '#platform/database/rows';
import type { InvoiceRow } from '#platform/database/tables/index';
import { broken, requireVersion } from '#platform/errors';
import type { CompanyTx, Tx } from '#platform/write';
import { composeDraft } from './compose-draft.ts';
import { findOrder, findVendor, loadInvoice, nameOf, storeInvoice } from './load.ts';

export async function insertDraft(tx: CompanyTx, body: InvoiceBody) {
  const row = await composeDraft(tx, body);
  await insertRows(tx, 'invoices', [row]);
  await openApproval(tx, 'invoice', row.id);
  return row;
}

export async function createDraft(tx: Tx, body: InvoiceBody) {
  const row = await insertDraft(tx, body);
  await audit(tx, { refType: 'invoice', refId: row.id, action: 'invoice.created', summary: `Created ${nameOf(row)}` });
  return row.id;
}

export async function editDraft(tx: Tx, id: string, { version, ...edit }: InvoiceBody & { version: number }) {
  const stored = await loadInvoice(tx, id);
  requireVersion(stored, version);
  if (!isEditable(stored)) throw broken('frozen', 'Only a draft or rejected invoice can be edited. Recall it first.');

  const row = await composeDraft(tx, edit, stored);
  await storeInvoice(tx, id, row);
  await addAuthor(tx, id);
  const changes = changesBetween(await shown(tx, stored), await shown(tx, row));
  await audit(tx, {
    refType: 'invoice',
    refId: id,
    action: 'invoice.edited',
    summary: `Edited ${nameOf(row)}`,
    changes,
  });
}

export async function deleteDraft(tx: Tx, id: string) {
  const row = await loadInvoice(tx, id);
  if (row.submission)
    throw broken('was_submitted', 'This invoice has been submitted before, so it can only be voided.');
  await tx.db.deleteFrom('invoices').where('id', '=', id).execute();
  await dropApproval(tx, id);
  await audit(tx, {
    refType: 'invoice',
    refId: id,
    action: 'invoice.deleted',
    summary: `Deleted the draft of ${nameOf(row)}`,
  });
  return {};
}

const shown = async (tx: Tx, row: InvoiceRow) => ({
  Kind: row.kind,
  Vendor: (await findVendor(tx, row.vendorId))?.name,
  Number: row.number,
  'Issue date': row.issueDate,
  'Due date': row.dueDate,
  PO: (await findOrder(tx, row.poId))?.number,
  Rate: row.fxRate,
  Tax: spellMoney(row.tax, row.currency),
  Total: spellMoney(row.total, row.currency),
  Picture: row.imageId,
  ...Object.fromEntries(
    fromJson(row.lines).map(({ desc, qty, unitPrice, poLineId, accountCode }, index) => [
      `Line ${index + 1}`,
      [`${qty} × ${unitPrice}`, desc, poLineId && 'on the PO', accountCode].filter(Boolean).join(', '),
    ]),
  ),
});
