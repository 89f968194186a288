// A discount is earned by when the money leaves, not by when the payer confirmed it.
import { type Day, NO_MONEY, spellMoney, sumMoney } from '@payables/domain';
import type { AllocationRow, PaymentRow } from '#platform/database/tables/index';
import type { CompanyTx } from '#platform/write';
import { alertPayers } from './alerts.ts';
import { recordEvent } from './record-event.ts';
import { allocationsOf } from './settlement.ts';

export const lapsedBy = (today: Day, shares: AllocationRow[]) =>
  shares.filter(({ discount, discountUntil }) => discount > 0 && discountUntil && discountUntil < today);

/** For a transfer that leaves now. Its cash stays as the PIN confirmed it, so a lapsed discount is owed again. */
export async function dropLapsedDiscounts(tx: CompanyTx, payment: PaymentRow) {
  const lapsed = lapsedBy(tx.today, await allocationsOf(tx, payment.id));
  if (lapsed.length === 0) return payment;
  const ids = lapsed.map(({ id }) => id);
  await tx.db.updateTable('allocations').set({ discount: NO_MONEY }).where('id', 'in', ids).execute();
  const owed = spellMoney(sumMoney(lapsed.map(({ discount }) => discount)), payment.currency);
  const summary = `Sent after the last discount day, so ${owed} of ${lapsed.map(({ label }) => label).join(', ')} is still to pay`;
  // Whoever exports or releases it was warned on the screen.
  if (!tx.user) await alertPayers(tx, payment, 'payment.discount_lapsed', 'Discount missed', `${summary}.`);
  return recordEvent(tx, payment, { type: 'payment.discount_lapsed', summary }, { status: payment.status });
}
