// What holds a bill back once a payment that was taken for failed turns out to have been made.
import { invoiceNumberKey } from '@payables/domain';
import { sql } from 'kysely';
import { lookUp } from '#platform/database/batch';
import type { InvoiceRow } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';

export const inDoubt = (label: string) => ({
  code: 'on_hold',
  message: `A failed payment of ${label} was later reported as paid. Resolve that payment first.`,
});

const paymentsInDoubt = lookUp(
  (db, ids) =>
    db.selectFrom('payments').select(['id', 'payeeId']).where('payeeId', 'in', ids).where('disputed', '=', sql.lit(1)),
  'payeeId',
);

/** A voided invoice may have been entered again, so a payment in doubt on it holds all of that vendor's invoices. */
export async function doubtOnVoided(scope: CompanyScope, vendorId: string) {
  const doubted = await paymentsInDoubt(scope, vendorId);
  if (doubted.length === 0) return null;
  const voided = await scope.db
    .selectFrom('allocations')
    .innerJoin('invoices', 'invoices.id', 'allocations.sourceId')
    .select('label')
    .where(
      'paymentId',
      'in',
      doubted.map(({ id }) => id),
    )
    .where('status', '=', 'void')
    .executeTakeFirst();
  return voided ? inDoubt(voided.label) : null;
}

const voidYetPaid = lookUp(
  (db, ids) =>
    db
      .selectFrom('invoices')
      .select(['vendorId', 'number'])
      .where('vendorId', 'in', ids)
      .where('status', '=', sql.lit('void' as const))
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom('allocations')
            .innerJoin('payments', 'payments.id', 'allocations.paymentId')
            .select('paymentId')
            .whereRef('sourceId', '=', 'invoices.id')
            .where('payments.status', '=', 'paid'),
        ),
      ),
  'vendorId',
);

/** Once the doubt is resolved as paid, only the invoice that was entered again stays held. */
export async function paidAsVoided(scope: CompanyScope, { vendorId, liveNumber }: InvoiceRow) {
  const voided = await voidYetPaid(scope, vendorId ?? '');
  const twin = voided.find(({ number }) => invoiceNumberKey(number ?? '') === liveNumber);
  if (!twin) return null;
  const message = `The bank paid ${twin.number} before it was voided and entered again. Cancel this copy's payments and void it.`;
  return { code: 'on_hold', message };
}
