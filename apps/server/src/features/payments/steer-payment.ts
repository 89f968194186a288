// What a payer can do to a payment once it exists.
import { dayIn } from '@payables/domain';
import { loadSourceAccount } from '#features/source-accounts';
import type { PaymentRow } from '#platform/database/tables/index';
import { broken, refuseIfAny } from '#platform/errors';
import type { Tx } from '#platform/write';
import { alertPayers } from './alerts.ts';
import { requireReachable } from './create-payment.ts';
import { loadPayment, recordEvent } from './record-event.ts';
import { holdOn, isUnsent, sendIfDue } from './send-payment.ts';
import { loadPayee, ownClaim } from './payees.ts';
import { allocationsOf, isOverpaid } from './settlement.ts';

export const isResolvable = (payment: PaymentRow) =>
  payment.status === 'paid' ||
  payment.disputed === 1 ||
  ((payment.status === 'processing' || payment.status === 'scheduled') && !isUnsent(payment));

export async function cancelPayment(tx: Tx, id: string, reason: string) {
  const payment = await loadPayment(tx, id);
  if (!isUnsent(payment))
    throw broken('already_sent', 'Only a payment that has not gone to the bank can be cancelled.');
  return recordEvent(
    tx,
    payment,
    { type: 'payment.cancelled', summary: `Cancelled by ${tx.user.name}: ${reason}` },
    { status: 'cancelled' },
  );
}

async function loadOthersPayment(tx: Tx, id: string) {
  const payment = await loadPayment(tx, id);
  refuseIfAny([ownClaim(tx, payment.payeeId) ?? []].flat());
  return payment;
}

export async function releasePayment(tx: Tx, id: string) {
  const payment = await loadOthersPayment(tx, id);
  if (!isUnsent(payment) || !payment.bank || !(await holdOn(tx, payment)))
    throw broken('not_held', 'This is not a held transfer.');
  const payee = await loadPayee(tx, payment.payeeType, payment.payeeId);
  const bank = requireReachable(tx, await loadSourceAccount(tx, payment.sourceAccountId), payee, payment.amount);
  refuseIfAny([(await holdOn(tx, { ...payment, bank })) ?? []].flat());
  const summary = `Released to ${payee.bank?.maskedAccount} by ${tx.user.name}`;
  return sendIfDue(tx, await recordEvent(tx, payment, { type: 'payment.released', summary }, { bank }));
}

/** The payer's word, where the bank's is missing or contradicts itself. */
export async function resolvePayment(tx: Tx, id: string, outcome: 'paid' | 'failed', note: string) {
  const payment = await loadOthersPayment(tx, id);
  if (!isResolvable(payment) || (payment.status === outcome && !payment.disputed)) {
    throw broken('nothing_to_resolve', `This payment cannot be marked as ${outcome} now.`);
  }
  if (outcome === 'failed' && !payment.disputed)
    await alertPayers(tx, payment, 'payment.failed', 'Payment failed', note);
  const sentAt = payment.sentAt ?? tx.now;
  // The word may come weeks after the money left.
  const result =
    outcome === 'paid'
      ? { paidOn: dayIn(tx.company.timeZone, new Date(sentAt)), failureReason: null }
      : { paidOn: null, failureReason: note, failedAt: payment.failedAt ?? tx.now };
  const event = { type: `payment.${outcome}`, summary: `Marked as ${outcome} by ${tx.user.name}: ${note}` };
  const changes = { ...result, status: outcome, disputed: 0, sentAt } as const;
  const resolved = await recordEvent(tx, payment, event, changes);
  return outcome === 'paid' && payment.disputed ? noteOverpayment(tx, resolved) : resolved;
}

/** A payment that failed, was made again, and then turned out to be paid. Only the payee can undo that. */
async function noteOverpayment(tx: Tx, payment: PaymentRow) {
  const labels = [];
  for (const { sourceId, label } of await allocationsOf(tx, payment.id))
    if (await isOverpaid(tx, sourceId)) labels.push(label);
  if (labels.length === 0) return payment;
  const summary = `${labels.join(', ')} was voided or is covered by another payment. Cancel any other payment, or ask for a refund if it has left`;
  await alertPayers(tx, payment, 'payment.overpaid', 'Paid twice', `${summary}.`);
  return recordEvent(tx, payment, { type: 'payment.overpaid', summary });
}
