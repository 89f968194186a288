import { can, type Receipt, type receiptQuery } from '@payables/domain';
import type * as z from 'zod';
import { readPage } from '#platform/database/listing';
import type { ReceiptRow } from '#platform/database/tables/index';
import { notFound } from '#platform/errors';
import { oldestFirst } from '#platform/ids';
import type { Scope } from '#platform/scope';

export const presentReceipt = ({ linkedType, linkedId, ...row }: ReceiptRow): Receipt => ({
  ...row,
  paidByCard: row.paidByCard === 1,
  linkedTo: linkedType && linkedId ? { type: linkedType, id: linkedId } : null,
});

/** A receipt is its owner's alone, until it is attached to something that those who keep the books must check. */
export async function loadReceipt({ db, user }: Scope, id: string, purpose: 'read' | 'change') {
  const row = await db.selectFrom('receipts').selectAll().where('id', '=', id).executeTakeFirst();
  const isShared = purpose === 'read' && row?.linkedId && can(user.role, 'books');
  if (!row || (row.userId !== user.id && !isShared)) throw notFound('receipt');
  return row;
}

export async function listReceipts({ db, user }: Scope, { filter, ...page }: z.infer<typeof receiptQuery>) {
  const own = db.selectFrom('receipts').selectAll().where('userId', '=', user.id);
  const chosen = filter ? own.where('linkedId', filter === 'attached' ? 'is not' : 'is', null) : own;
  const { items, nextCursor } = await readPage(chosen, page, ['id'], 'desc');
  return { items: items.map(presentReceipt), nextCursor };
}

export const receiptsLinkedTo = async ({ db }: Scope, recordIds: string[]) =>
  recordIds.length > 0
    ? db.selectFrom('receipts').selectAll().where('linkedId', 'in', recordIds).execute().then(oldestFirst)
    : [];
