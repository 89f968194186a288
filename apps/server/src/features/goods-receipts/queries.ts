import { can, type GoodsReceipt, type goodsReceiptQuery } from '@payables/domain';
import type * as z from 'zod';
import { openForGoods } from '#features/purchase-orders';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import type { GoodsReceiptRow } from '#platform/database/tables/index';
import { notFound } from '#platform/errors';
import type { Scope } from '#platform/scope';

/** An employee sees their own entries, and those of the POs that are open for receiving. */
function visibleEntries({ db, user }: Scope) {
  const all = db.selectFrom('goodsReceipts').selectAll();
  if (can(user.role, 'books')) return all;

  // Not `in` or `exists`, for which each engine would first gather every open PO.
  return all.where(({ eb, selectFrom }) => {
    const order = selectFrom('purchaseOrders').select('id').whereRef('purchaseOrders.id', '=', 'poId');
    return eb('receivedBy', '=', user.id).or('poId', '=', order.where(openForGoods));
  });
}

export const presentGoodsReceipt = async (scope: Scope, entry: GoodsReceiptRow): Promise<GoodsReceipt> => ({
  ...entry,
  lines: fromJson(entry.lines),
  receiver: { id: entry.receivedBy, name: (await scope.people()).get(entry.receivedBy)?.name ?? '' },
});

export async function readGoodsReceipt(scope: Scope, id: string) {
  const entry = await visibleEntries(scope).where('id', '=', id).executeTakeFirst();
  if (!entry) throw notFound('goods receipt');
  return presentGoodsReceipt(scope, entry);
}

export async function listGoodsReceipts(scope: Scope, { poId, ...page }: z.infer<typeof goodsReceiptQuery>) {
  const entries = poId ? visibleEntries(scope).where('poId', '=', poId) : visibleEntries(scope);
  const { items, nextCursor } = await readPage(entries, page, ['id'], 'desc');
  return { items: await Promise.all(items.map((entry) => presentGoodsReceipt(scope, entry))), nextCursor };
}
