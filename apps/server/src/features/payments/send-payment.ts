import type { PageQuery, Reason } from '@payables/domain';
import { together } from '#platform/database/batch';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import type { PaymentRow } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';
import { sendingPause } from '#platform/sending-pause';
import type { CompanyTx } from '#platform/write';
import { alertPayers } from './alerts.ts';
import { dropLapsedDiscounts } from './lapsed-discounts.ts';
import { PROVIDERS } from './providers.ts';
import { hasEvent, recordEvent } from './record-event.ts';
import { loadPayee, transferObstacle } from './payees.ts';
import { allocationsOf } from './settlement.ts';
import { findSource } from './sources.ts';

const WITH_THE_BANK = { type: 'payment.processing', summary: 'With the bank' };

/** Live, and still ours to stop: in no bank file and with no provider. */
export const isUnsent = ({ status, providerRef }: PaymentRow) =>
  (status === 'scheduled' || status === 'processing') && !providerRef;

/** What has changed since the payer confirmed this payment, so that it must not leave. */
export async function holdOn(scope: CompanyScope, payment: PaymentRow): Promise<Reason | null> {
  if (payment.bank) {
    const pause = sendingPause(scope);
    if (pause) return pause;
    const payee = await loadPayee(scope, payment.payeeType, payment.payeeId);
    const obstacle = transferObstacle(payee);
    if (obstacle) return obstacle;
    if (payee.bank?.sealedAccount !== fromJson(payment.bank).sealedAccount) {
      return {
        code: 'needs_release',
        message: `${payee.name} is now paid at ${payee.bank?.maskedAccount}. Release this with your PIN.`,
      };
    }
  }
  const shares = await allocationsOf(scope, payment.id);
  for (const source of await together(shares, ({ sourceId }) => findSource(scope, sourceId))) {
    if (source?.obstacle) return source.obstacle;
    if (source?.isOvercommitted)
      return { code: 'exceeds_balance', message: `${source.label} has been paid meanwhile. Cancel this payment.` };
  }
  return null;
}

/** Sends a scheduled payment whose day has come, unless something holds it. */
export async function sendIfDue(tx: CompanyTx, payment: PaymentRow) {
  if (payment.status !== 'scheduled' || payment.payDate > tx.today) return payment;
  const hold = isUnsent(payment) ? await holdOn(tx, payment) : null;
  if (hold) {
    const id = `held:${hold.code}`;
    if (hasEvent(payment, id)) return payment;
    await alertPayers(tx, payment, 'payment.held', 'Payment held', hold.message);
    return recordEvent(tx, payment, { id, type: 'payment.held', summary: hold.message }, { chasedOn: tx.today });
  }
  if (payment.method === 'manual') {
    const paid = { status: 'paid', sentAt: tx.now, paidOn: payment.paidOn ?? payment.payDate } as const;
    return recordEvent(tx, payment, { type: 'payment.paid', summary: 'Recorded as paid by hand' }, paid);
  }
  if (payment.providerRef) return recordEvent(tx, payment, WITH_THE_BANK, { status: 'processing', sentAt: tx.now });
  const providerRef = PROVIDERS[payment.rail]?.submit(payment);
  if (!providerRef)
    return recordEvent(tx, payment, { ...WITH_THE_BANK, summary: 'Ready for a bank file' }, { status: 'processing' });
  const sent = { status: 'processing', sentAt: tx.now, providerRef, chasedOn: null } as const;
  return recordEvent(tx, await dropLapsedDiscounts(tx, payment), WITH_THE_BANK, sent);
}

export async function sendDuePayments(tx: CompanyTx, page: PageQuery) {
  const due = tx.db
    .selectFrom('payments')
    .selectAll()
    .where('status', '=', 'scheduled')
    .where('payDate', '<=', tx.today);
  const { items, nextCursor } = await readPage(due, page, ['id'], 'asc');
  for (const payment of items) await sendIfDue(tx, payment);
  return nextCursor;
}
