import {
  type Action,
  can,
  hasActivity,
  isOpenOrder,
  OPEN_ORDER_STATUSES,
  type orderQuery,
  orderSchema,
  type PurchaseOrder,
  toAmount,
} from '@payables/domain';
import type * as z from 'zod';
import { type ItemType, withApprovals } from '#features/approvals';
import { receiptsLinkedTo } from '#features/receipts';
import { contains, readPage } from '#platform/database/listing';
import type { OrderRow } from '#platform/database/tables/index';
import { notFound } from '#platform/errors';
import type { Scope } from '#platform/scope';
import { checkSubmit, putInForce } from './approval-steps.ts';
import { linesInForce, paidQuantities, withProgress } from './order-lines.ts';
import { vendorNames } from './order-vendor.ts';
import { dispatches } from './portal-links.ts';

function visibleOrders({ db, user }: Scope) {
  const all = db.selectFrom('purchaseOrders').selectAll();
  return can(user.role, 'books') ? all : all.where('status', 'in', OPEN_ORDER_STATUSES);
}

export async function loadOrder(scope: Scope, id: string): Promise<OrderRow> {
  const order = await visibleOrders(scope).where('id', '=', id).executeTakeFirst();
  if (!order) throw notFound('PO');
  return order;
}

function ownActions({ user }: Scope, order: OrderRow): Action[] {
  const isOpen = isOpenOrder(order.status);
  if (!can(user.role, 'books')) return isOpen ? ['receive'] : [];
  const ending = linesInForce(order).some(hasActivity) ? 'close' : 'cancel';
  if (isOpen) return ['receive', 'send', 'edit', ending];
  return order.status === 'draft' ? [ending] : [];
}

async function presentOrders(scope: Scope, orders: OrderRow[]): Promise<PurchaseOrder[]> {
  const ids = orders.map(({ id }) => id);
  const vendorIds = orders.map(({ vendorId }) => vendorId);
  const nameOf = await vendorNames(scope, vendorIds);
  const receipts = await receiptsLinkedTo(scope, ids);
  const paid = await paidQuantities(scope, ids);
  const dispatchOf = await dispatches(scope, orders);
  return (await withApprovals(scope, orderApproval, orders)).map(({ row, shared }) => ({
    ...row,
    ...shared,
    ...dispatchOf(row),
    vendorName: nameOf(row.vendorId),
    lines: withProgress(row, row.lines).map((line) => ({ ...line, paidQty: paid[line.id] ?? 0 })),
    total: toAmount(row.total, row.currency),
    attachmentIds: receipts.filter(({ linkedId }) => linkedId === row.id).map(({ id }) => id),
    actions: [...shared.actions, ...ownActions(scope, row)],
  }));
}

export const readOrder = async (scope: Scope, id: string) =>
  (await presentOrders(scope, [await loadOrder(scope, id)]))[0] as PurchaseOrder;

export async function listOrders(scope: Scope, { status, vendorId, q, ...page }: z.infer<typeof orderQuery>) {
  let orders = visibleOrders(scope);
  if (status) orders = orders.where('status', 'in', status);
  if (vendorId) orders = orders.where('vendorId', '=', vendorId);
  if (q) {
    const named = scope.db.selectFrom('vendors').select('id').where(contains('searchName', q));
    // Only the digits are compared, since the two engines differ on the case of the prefix.
    const digits = q.replace(/^po(?=[\s\d-])[\s-]*/i, '');
    orders = orders.where((row) => row.or([row('vendorId', 'in', named), contains('number', digits)]));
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
