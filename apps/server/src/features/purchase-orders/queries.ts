import {
  type Action,
  can,
  hasActivity,
  isOpenOrder,
  type OrderLine,
  type orderQuery,
  orderSchema,
  type PurchaseOrder,
  toAmount,
} from '@payables/domain';
import type { ExpressionBuilder } from 'kysely';
import type * as z from 'zod';
import { type ItemType, withApprovals } from '#features/approvals';
import { receiptsLinkedTo } from '#features/receipts';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import { searching, vendorNamed } from '#platform/database/search';
import type { CompanyTables, OrderRow } from '#platform/database/tables/index';
import { notFound } from '#platform/errors';
import type { Scope } from '#platform/scope';
import { checkSubmit, putInForce } from './approval-steps.ts';
import { linesInForce, paidQuantities, progressColumns, withProgress } from './order-lines.ts';
import { vendorNames } from './order-vendor.ts';
import { dispatches } from './portal-links.ts';
import { awaitsRevision, changesSince, previousRevisions, revisionColumns, takesGoods } from './revisions.ts';

/** `takesGoods`, as a condition. */
export const openForGoods = (row: ExpressionBuilder<CompanyTables, 'purchaseOrders'>) =>
  row('approvedLines', 'is not', null).and('status', 'not in', ['closed', 'cancelled']);

function visibleOrders({ db, user }: Scope) {
  const all = db.selectFrom('purchaseOrders').selectAll();
  return can(user.role, 'books') ? all : all.where(openForGoods);
}

export async function loadOrder(scope: Scope, id: string): Promise<OrderRow> {
  const order = await visibleOrders(scope).where('id', '=', id).executeTakeFirst();
  if (!order) throw notFound('PO');
  return order;
}

function ownActions({ user }: Scope, order: OrderRow): Action[] {
  const receiving: Action[] = takesGoods(order) ? ['receive'] : [];
  if (!can(user.role, 'books')) return receiving;
  const ending = linesInForce(order).some(hasActivity) ? 'close' : 'cancel';
  if (isOpenOrder(order.status)) return [...receiving, 'send', 'edit', ending];
  return order.status === 'draft' ? [...receiving, ending] : receiving;
}

/** An employee only receives goods, so sees the revision in force and not one that waits. */
async function asSeenBy(scope: Scope, orders: OrderRow[]) {
  if (can(scope.user.role, 'books')) return orders;
  const previousOf = await previousRevisions(scope, orders);
  return orders.map((order) => {
    const kept = awaitsRevision(order) && previousOf(order);
    return kept ? { ...order, ...revisionColumns(order, kept), status: progressColumns(order).status } : order;
  });
}

async function presentOrders(scope: Scope, stored: OrderRow[]): Promise<PurchaseOrder[]> {
  const orders = await asSeenBy(scope, stored);
  const previousOf = await previousRevisions(scope, orders);
  const ids = orders.map(({ id }) => id);
  const vendorIds = orders.map(({ vendorId }) => vendorId);
  const nameOf = await vendorNames(scope, vendorIds);
  const receipts = await receiptsLinkedTo(scope, ids);
  const paid = await paidQuantities(scope, ids);
  const withPaid = (line: OrderLine) => ({ ...line, paidQty: paid[line.id] ?? 0 });
  const dispatchOf = await dispatches(scope, orders);
  return (await withApprovals(scope, orderApproval, orders)).map(({ row, shared }) => ({
    ...row,
    ...shared,
    ...dispatchOf(row),
    vendorName: nameOf(row.vendorId),
    lines: withProgress(row, row.lines).map(withPaid),
    total: toAmount(row.total, row.currency),
    attachmentIds: receipts.filter(({ linkedId }) => linkedId === row.id).map(({ id }) => id),
    sharedAttachmentIds: fromJson(row.sharedIds),
    changes: changesSince(previousOf(row), row),
    linesInForce: awaitsRevision(row) ? linesInForce(row).map(withPaid) : undefined,
    actions: [...shared.actions, ...ownActions(scope, row)],
  }));
}

export const readOrder = async (scope: Scope, id: string) =>
  (await presentOrders(scope, [await loadOrder(scope, id)]))[0] as PurchaseOrder;

export async function listOrders(scope: Scope, filters: z.infer<typeof orderQuery>) {
  const { status, vendorId, delivery, q, ...page } = filters;
  let orders = visibleOrders(scope);
  // An employee is never shown a draft, so cannot find a PO by its waiting revision either.
  const shown = can(scope.user.role, 'books') ? status : status?.filter(isOpenOrder);
  if (shown?.length === 0) return { items: [], nextCursor: null };
  if (shown) orders = orders.where('status', 'in', shown);
  if (delivery) orders = orders.where('awaitedBy', 'is not', null);
  if (delivery === 'late') orders = orders.where('awaitedBy', '<', scope.today);
  if (vendorId) orders = orders.where('vendorId', '=', vendorId);
  if (q) {
    // Only the digits are compared, since the two engines differ on the case of the prefix.
    const digits = q.replace(/^po(?=[\s\d-])[\s-]*/i, '');
    orders = orders.where(
      await searching(scope, 'purchaseOrders', { text: digits, or: [vendorNamed(scope, 'vendorId', q)] }),
    );
  }
  const { items, nextCursor } = await readPage(orders, page, ['id'], 'desc');
  return { items: await presentOrders(scope, items), nextCursor };
}

export const orderApproval: ItemType<OrderRow> = {
  kind: 'purchase_order',
  table: 'purchaseOrders',
  noun: 'PO',
  access: 'books',
  schema: orderSchema,
  pendingStatus: 'pending',
  rejectedStatus: 'draft',
  load: loadOrder,
  read: readOrder,
  describe: async (scope, { vendorId, number, revision }) => ({
    title: (await vendorNames(scope, [vendorId]))(vendorId),
    subtitle: revision > 1 ? `${number} revision ${revision}` : number,
  }),
  checkSubmit,
  afterChange: putInForce,
};
