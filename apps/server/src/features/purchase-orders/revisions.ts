// Each approved revision is kept, to show what the next one changes and to receive against while that one waits.
import { isOpenOrder, type OrderTerms, revisionChanges } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import type { OrderRevisionRow, OrderRow } from '#platform/database/tables/index';
import { newId } from '#platform/ids';
import type { CompanyScope } from '#platform/scope';
import type { CompanyTx } from '#platform/write';
import { orderTotal } from './order-lines.ts';

type Worded = OrderRow | OrderRevisionRow;

const termColumns = ({ deliveryDate, deliveryAddress, vendorNote, lines }: Worded) => ({
  deliveryDate,
  deliveryAddress,
  vendorNote,
  lines,
});
const termsOf = (row: Worded): OrderTerms => ({ ...row, lines: fromJson(row.lines) });

export const awaitsRevision = ({ status, approvedLines }: OrderRow) =>
  approvedLines !== null && (status === 'draft' || status === 'pending');

/** From its first approval until it is closed or cancelled. */
export const takesGoods = (order: OrderRow) => isOpenOrder(order.status) || awaitsRevision(order);

export const keepRevision = ({ db }: CompanyTx, order: OrderRow) =>
  db
    .insertInto('orderRevisions')
    .values({ id: newId(), poId: order.id, revision: order.revision, ...termColumns(order) })
    .execute();

/** Finds the revision before each PO's current one, which is the one in force while the current one waits. */
export async function previousRevisions({ db }: CompanyScope, orders: OrderRow[]) {
  const ids = orders.filter(({ revision }) => revision > 1).map(({ id }) => id);
  const rows =
    ids.length > 0 ? await db.selectFrom('orderRevisions').selectAll().where('poId', 'in', ids).execute() : [];
  return (order: OrderRow) => rows.find(({ poId, revision }) => poId === order.id && revision === order.revision - 1);
}

export const findRevision = ({ db }: CompanyScope, poId: string, revision: number) =>
  db
    .selectFrom('orderRevisions')
    .selectAll()
    .where('poId', '=', poId)
    .where('revision', '=', revision)
    .executeTakeFirst();

/** The columns that make a PO read as it did in that revision. */
export const revisionColumns = (order: OrderRow, kept: OrderRevisionRow) => ({
  ...termColumns(kept),
  revision: kept.revision,
  total: orderTotal(fromJson(kept.lines), order.currency),
});

/** What takes a revision that is not yet approved back out of the PO. Empty where there is none. */
export async function columnsInForce(scope: CompanyScope, order: OrderRow) {
  const kept = awaitsRevision(order) && (await findRevision(scope, order.id, order.revision - 1));
  return kept ? revisionColumns(order, kept) : {};
}

export const changesSince = (kept: OrderRevisionRow | undefined, order: OrderRow) =>
  kept ? revisionChanges(termsOf(kept), termsOf(order), order.currency) : [];

/** Against the last revision that the vendor was sent, since they may never have seen the one before this. */
export async function changesForVendor(scope: CompanyScope, order: OrderRow) {
  if (order.revision === 1) return [];
  const earlier = await scope.db
    .selectFrom('portalLinks')
    .select('revision')
    .where('poId', '=', order.id)
    .where('revision', '<', order.revision)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return changesSince(earlier && (await findRevision(scope, order.id, earlier.revision)), order);
}
