// The records that take something off an invoice, a credit note or an expense.
import { lookUp } from '#platform/database/batch';

/** Its share of each payment, whatever became of that payment. */
export const paymentShares = lookUp(
  (db, ids) =>
    db
      .selectFrom('allocations')
      .innerJoin('payments', 'payments.id', 'allocations.paymentId')
      .select(['sourceId', 'paymentId', 'allocations.amount', 'discount', 'paidOn', 'status', 'disputed'])
      .where('sourceId', 'in', ids),
  'sourceId',
);

const creditsBy = (side: 'invoiceId' | 'creditNoteId') =>
  lookUp((db, ids) => db.selectFrom('credits').selectAll().where(side, 'in', ids).where('undoneAt', 'is', null), side);

/** The credits that have not been taken back, by the kind of document. */
export const creditsOn = { invoice: creditsBy('invoiceId'), credit_note: creditsBy('creditNoteId') };
