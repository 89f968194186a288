import { dayIn, type Day, type PaymentEvent } from '@payables/domain';
import { audit } from '#platform/audit';
import { fromJson, toJson } from '#platform/database/json';
import { loadRow, updateRow } from '#platform/database/rows';
import type { PaymentRow } from '#platform/database/tables/index';
import { newId } from '#platform/ids';
import { withdrawMail } from '#platform/mail/queue';
import type { CompanyScope } from '#platform/scope';
import type { CompanyTx } from '#platform/write';
import { alertPayers, describePayment } from './alerts.ts';
import { mailRemittance } from './remittance-mail.ts';
import { settleSources } from './settlement.ts';

export const loadPayment = (scope: CompanyScope, id: string) => loadRow(scope, 'payments', id, 'payment');

export const hasEvent = (payment: PaymentRow, id: string) => fromJson(payment.events).some((event) => event.id === id);

/** Every change to a payment goes through here: onto its timeline, into the audit log, and on to its sources. */
export async function recordEvent(
  tx: CompanyTx,
  payment: PaymentRow,
  event: Pick<PaymentEvent, 'type' | 'summary'> & { id?: string },
  changes: Partial<PaymentRow> = {},
) {
  const events = toJson([...fromJson(payment.events), { ...event, id: event.id ?? newId(), at: tx.now }]);
  await updateRow(tx, 'payments', payment.id, { ...changes, events });
  await audit(tx, {
    refType: 'payment',
    refId: payment.id,
    action: event.type,
    summary: `${describePayment(payment)}: ${event.summary}`,
  });
  if (changes.status || changes.disputed !== undefined) await settleSources(tx, payment.id);
  const changed = { ...payment, ...changes, events };
  if (changed.status === 'paid' && payment.status !== 'paid') await mailRemittance(tx, changed);
  if (changes.status === 'failed') await withdrawMail(tx, [payment.id]);
  return changed;
}

export interface BankAnswer {
  /** The same answer heard twice has the same id. */
  id: string;
  outcome: 'accepted' | 'paid' | 'failed';
  reason?: string;
  /** The day on which the bank booked it. */
  bookedOn?: Day;
}

/** Answers may come twice and in any order. Answers the payment as it then stands. */
export async function hearAnswer(
  tx: CompanyTx,
  payment: PaymentRow,
  { id, outcome, bookedOn, reason = 'The bank refused the payment' }: BankAnswer,
) {
  if (hasEvent(payment, id)) return payment;
  const record = (summary: string, changes: Partial<PaymentRow> = {}) =>
    recordEvent(tx, payment, { id, type: `payment.${outcome}`, summary }, { answered: 1, ...changes });

  if (outcome === 'accepted')
    return record(
      `The bank accepted it${payment.status === 'paid' || payment.status === 'failed' ? ' earlier' : ', and has not paid it yet'}`,
    );
  if (outcome === payment.status)
    return record(`The bank confirmed that it ${outcome === 'paid' ? 'was paid' : 'failed'}`);
  if (outcome === 'failed') {
    await alertPayers(tx, payment, 'payment.failed', 'Payment failed', reason);
    return record(payment.status === 'paid' ? `Returned: ${reason}` : reason, {
      status: 'failed',
      failureReason: reason,
      failedAt: tx.now,
      paidOn: null,
    });
  }
  if (payment.status === 'failed') {
    await alertPayers(
      tx,
      payment,
      'payment.disputed',
      'Reported paid after it failed',
      'Check with the bank, then resolve it.',
    );
    return record('Reported as paid after it had failed', { disputed: 1 });
  }
  await alertPayers(tx, payment, 'payment.paid', 'Payment made');
  const confirmedOn = dayIn(tx.company.timeZone, new Date(payment.createdAt));
  const paidOn = bookedOn && bookedOn >= confirmedOn && bookedOn < tx.today ? bookedOn : tx.today;
  return record('The bank paid it', { status: 'paid', paidOn, sentAt: payment.sentAt ?? tx.now });
}
