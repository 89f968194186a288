import { resolvePayment } from '#features/payments';
import { broken } from '#platform/errors';
import type { Tx } from '#platform/write';
import { loadBankFile, presentBankFile } from './present.ts';

/**
 * The payer's word on all of a file's transfers that have no answer, since ACH never says that a payment was made.
 * Their own reimbursement is left to a colleague, and nothing is paid before its day.
 */
export async function resolveBankFile(tx: Tx, id: string, outcome: 'paid' | 'failed', note: string) {
  const file = await loadBankFile(tx, id);
  const open = await tx.db
    .selectFrom('payments')
    .select('id')
    .where('bankFileId', '=', id)
    .where('status', 'in', ['scheduled', 'processing'])
    .where('payeeId', '!=', tx.user.id)
    .$if(outcome === 'paid', (rows) => rows.where('payDate', '<=', tx.today))
    .execute();
  if (open.length === 0)
    throw broken('nothing_to_resolve', `No transfer in this file can be marked as ${outcome} by you now.`);
  for (const payment of open) await resolvePayment(tx, payment.id, outcome, note);
  return presentBankFile(tx, file);
}
