import { type OrderEvent, spellDay, spellMoney } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import type { AuditRow } from '#platform/database/tables/index';
import type { Scope } from '#platform/scope';
import { paymentsOf } from './order-payments.ts';
import { loadOrder } from './queries.ts';

const by = (verb: string) => (entry: AuditRow) => `${verb} by ${entry.userName}`;
const asLogged = (entry: AuditRow) => entry.summary;

/** The entries of the PO's history that are milestones. */
const MILESTONES: Record<string, (entry: AuditRow) => string> = {
  created: by('Raised'),
  approved: by('Approved'),
  rejected: by('Sent back'),
  revised: by('Revised'),
  sent: by('Sent'),
  link_revoked: by('Link revoked'),
  opened: asLogged,
  acknowledged: asLogged,
  declined: asLogged,
  date_proposed: asLogged,
  date_accepted: asLogged,
  date_refused: asLogged,
  received: by('Delivery recorded'),
  returned: by('Return recorded'),
  closed: by('Closed'),
  cancelled: by('Cancelled'),
};

async function orderEvents({ db }: Scope, poId: string) {
  const entries = await db.selectFrom('auditLog').selectAll().where('refId', '=', poId).orderBy('id').execute();
  return entries.flatMap((entry): OrderEvent[] => {
    const kind = entry.action.replace('purchase_order.', '');
    const summary = MILESTONES[kind]?.(entry);
    return summary ? [{ id: entry.id, at: entry.at, kind, summary }] : [];
  });
}

async function billingEvents(scope: Scope, poId: string): Promise<OrderEvent[]> {
  const invoices = await scope.db
    .selectFrom('invoices')
    .select(['id', 'kind', 'number', 'status', 'total', 'currency', 'createdAt'])
    .where('poId', '=', poId)
    .execute();
  const billed = invoices.map(({ id, kind, number, status, total, currency, createdAt }) => {
    const name = [kind === 'invoice' ? 'Invoice' : 'Credit note', number, 'arrived'].filter(Boolean).join(' ');
    const summary = `${name}${total ? `: ${spellMoney(total, currency)}` : ''}${status === 'void' ? ', since voided' : ''}`;
    return { id, at: createdAt, kind: 'invoiced', summary };
  });
  const ids = invoices.map(({ id }) => id);
  const payments = (await paymentsOf(scope, ids)).map(({ id, status, payDate, createdAt, ...payment }) => {
    const sum = `${spellMoney(payment.amount, payment.currency)} on ${payment.label}`;
    const summary = {
      scheduled: `Scheduled ${sum} for ${spellDay(payDate)}`,
      processing: `Paying ${sum}`,
      paid: `Paid ${sum}`,
      failed: `Payment of ${sum} failed`,
      cancelled: `Payment of ${sum} cancelled`,
    }[status];
    return { id, at: fromJson(payment.events).at(-1)?.at ?? createdAt, kind: `payment_${status}`, summary };
  });
  return [...billed, ...payments];
}

/** From raising to payment, oldest first. */
export async function readTimeline(scope: Scope, id: string) {
  await loadOrder(scope, id);
  const events = [...(await orderEvents(scope, id)), ...(await billingEvents(scope, id))];
  return { items: events.sort((first, second) => Date.parse(first.at) - Date.parse(second.at)) };
}
