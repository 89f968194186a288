import { can } from '@payables/domain';
import { closeApproval, moveItem } from '#features/approvals';
import { audit } from '#platform/audit';
import { broken, forbidden } from '#platform/errors';
import type { Tx } from '#platform/write';
import { invoiceApproval } from './approval.ts';
import { loadInvoice, nameOf } from './load.ts';
import { hasSettlements, isApproved } from './present.ts';

export async function voidInvoice(tx: Tx, id: string, reason: string) {
  const row = await loadInvoice(tx, id);
  if (row.status === 'void') throw broken('already_void', 'This invoice is already void.');
  if (isApproved(row) && !can(tx.user.role, 'treasury'))
    throw forbidden('Only a payer or admin can void an approved invoice.');
  if (hasSettlements(row)) throw broken('has_payments', 'It has a payment or a credit, so this cannot be voided.');

  await closeApproval(tx, id);
  await moveItem(tx, invoiceApproval, row, 'void');
  await audit(tx, {
    refType: 'invoice',
    refId: id,
    action: 'invoice.voided',
    summary: `Voided ${nameOf(row)}: ${reason}`,
  });
}
