import { type MinorUnits, NO_MONEY, spellMoney, statusByBalance, subtractMoney, sumMoney } from '@payables/domain';
import { netBalance, postInvoice } from '#features/ledger';
import { enteredMoney } from '#platform/amounts';
import { audit } from '#platform/audit';
import type { InvoiceRow } from '#platform/database/tables/index';
import { broken, notFound } from '#platform/errors';
import { newId } from '#platform/ids';
import type { Tx } from '#platform/write';
import { balanceColumns } from './approval.ts';
import { loadInvoice, nameOf, storeInvoice } from './load.ts';
import { isApproved } from './present.ts';

const inDoubt = () => broken('on_hold', 'A payment of this invoice is in doubt. Resolve it first.');

async function storeBalance(tx: Tx, row: InvoiceRow, balance: MinorUnits, entry: { action: string; summary: string }) {
  const status = row.kind === 'invoice' ? statusByBalance(balance, row.reserved) : row.status;
  await storeInvoice(tx, row.id, {
    ...balanceColumns(tx, { ...row, balance, status }),
    status,
    version: row.version + 1,
  });
  await postInvoice(tx, row);
  await audit(tx, { ...entry, refType: 'invoice', refId: row.id });
}

export async function applyCredit(tx: Tx, id: string, creditNoteId: string, entered: number) {
  const [invoice, note] = [await loadInvoice(tx, id), await loadInvoice(tx, creditNoteId)];
  if (invoice.kind !== 'invoice' || note.kind !== 'credit_note' || note.vendorId !== invoice.vendorId) {
    throw broken('credit_mismatch', 'Apply a credit note to an invoice of the same vendor.', 'creditNoteId');
  }
  if (note.currency !== invoice.currency)
    throw broken('currency_mismatch', `This credit note is in ${note.currency}.`, 'creditNoteId');
  if (!isApproved(invoice) || !isApproved(note))
    throw broken('not_approved', 'Both the invoice and the credit note must be approved.');
  if (invoice.disputed) throw inDoubt();
  const amount = enteredMoney(entered, invoice.currency, 'amount');
  const available = subtractMoney(invoice.balance, invoice.reserved);
  const most = available < note.balance ? available : note.balance;
  if (amount > most)
    throw broken('exceeds_balance', `At most ${spellMoney(most, invoice.currency)} can be applied.`, 'amount');

  await tx.db.insertInto('credits').values({ id: newId(), invoiceId: id, creditNoteId, amount, at: tx.now }).execute();
  const summary = `Applied ${spellMoney(amount, invoice.currency)} of ${nameOf(note)} to ${nameOf(invoice)}`;
  for (const row of [invoice, note])
    await storeBalance(tx, row, subtractMoney(row.balance, amount), { action: 'invoice.credited', summary });
}

/** `id` is either document. The credit's row stays, with both its dates, so that a past month's balances do not change. */
export async function takeBackCredit(tx: Tx, id: string, creditId: string, reason: string) {
  const credit = await tx.db.selectFrom('credits').selectAll().where('id', '=', creditId).executeTakeFirst();
  if (!credit || ![credit.invoiceId, credit.creditNoteId].includes(id)) throw notFound('credit');
  if (credit.undoneAt) throw broken('already_undone', 'This credit has already been taken back.');
  const [invoice, note] = [await loadInvoice(tx, credit.invoiceId), await loadInvoice(tx, credit.creditNoteId)];
  if (invoice.disputed) throw inDoubt();

  const undone = { undoneAt: tx.now, undoneReason: reason };
  await tx.db.updateTable('credits').set(undone).where('id', '=', creditId).execute();
  const amount = spellMoney(credit.amount, invoice.currency);
  const summary = `Took back ${amount} of ${nameOf(note)} from ${nameOf(invoice)}: ${reason}`;
  const entry = { action: 'invoice.credit_undone', summary };
  // On an overpaid invoice, the credit may have covered nothing.
  const owed = await netBalance(tx, invoice);
  await storeBalance(tx, invoice, owed > 0 ? owed : NO_MONEY, entry);
  await storeBalance(tx, note, sumMoney([note.balance, credit.amount]), entry);
}
