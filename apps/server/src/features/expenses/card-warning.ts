import type { Warning } from '@payables/domain';
import { lookUp } from '#platform/database/batch';
import type { ExpenseRow } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';

const chargesOn = lookUp(
  (db, ids) =>
    db
      .selectFrom('receipts')
      .innerJoin('cardTransactions', 'cardTransactions.receiptId', 'receipts.id')
      .select(['linkedId', 'cardLast4'])
      .where('linkedId', 'in', ids),
  'linkedId',
);

/** A claim for something that the company's own card paid for would be paid twice. */
export async function cardWarnings(scope: CompanyScope, { id, paidBy }: ExpenseRow): Promise<Warning[]> {
  const [charge] = paidBy === 'personal' ? await chargesOn(scope, id) : [];
  if (!charge) return [];
  const message = `A receipt of this claim is paired with a charge on company card ${charge.cardLast4}. It cannot be reimbursed unless that pairing is undone.`;
  return [{ code: 'paid_by_card', message }];
}
