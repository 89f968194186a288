import { spellMoney, statusByBalance, subtractMoney } from '@payables/domain';
import { enteredMoney } from '#platform/amounts';
import { audit } from '#platform/audit';
import { broken } from '#platform/errors';
import { newId } from '#platform/ids';
import type { Tx } from '#platform/write';
import { balanceColumns } from './approval.ts';
import { loadInvoice, nameOf, storeInvoice } from './load.ts';
import { isApproved } from './present.ts';

export async function applyCredit(tx: Tx, id: string, creditNoteId: string, entered: number) {
  const [invoice, note] = [await loadInvoice(tx, id), await loadInvoice(tx, creditNoteId)];
  if (invoice.kind !== 'invoice' || note.kind !== 'credit_note' || note.vendorId !== invoice.vendorId) {
    throw broken('credit_mismatch', 'Apply a credit note to an invoice of the same vendor.', 'creditNoteId');
  }
  if (note.currency !== invoice.currency)
    throw broken('currency_mismatch', `This credit note is in ${note.currency}.`, 'creditNoteId');
  if (!isApproved(invoice) || !isApproved(note))
    throw broken('not_approved', 'Both the invoice and the credit note must be approved.');
  if (invoice.disputed) throw broken('on_hold', 'A payment of this invoice is in doubt. Resolve it first.');
  const amount = enteredMoney(entered, invoice.currency, 'amount');
  const available = subtractMoney(invoice.balance, invoice.reserved);
  const most = available < note.balance ? available : note.balance;
  if (amount > most)
    throw broken('exceeds_balance', `At most ${spellMoney(most, invoice.currency)} can be applied.`, 'amount');

  await tx.db.insertInto('credits').values({ id: newId(), invoiceId: id, creditNoteId, amount, at: tx.now }).execute();
  const summary = `Applied ${spellMoney(amount, invoice.currency)} of ${nameOf(note)} to ${nameOf(invoice)}`;
  for (const row of [invoice, note]) {
    const balance = subtractMoney(row.balance, amount);
    const status = row.kind === 'invoice' ? statusByBalance(balance, row.reserved) : row.status;
    await storeInvoice(tx, row.id, {
      ...balanceColumns(tx, { ...row, balance, status }),
      status,
      version: row.version + 1,
    });
    await audit(tx, { refType: 'invoice', refId: row.id, action: 'invoice.credited', summary });
  }
}
