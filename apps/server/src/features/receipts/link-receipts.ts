import type { Receipt } from '@payables/domain';
import { broken } from '#platform/errors';
import type { Tx } from '#platform/write';

/** Makes these the record's receipts. New ones must be the caller's own, and linked to nothing else. */
export async function linkReceipts(
  { db, user }: Tx,
  record: NonNullable<Receipt['linkedTo']>,
  receiptIds: readonly string[],
  field: string,
) {
  for (const id of receiptIds) {
    const receipt = await db
      .selectFrom('receipts')
      .select(['userId', 'linkedId'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (receipt?.linkedId === record.id) continue;
    if (receipt?.userId !== user.id) throw broken('unknown_receipt', 'This receipt is not in your gallery.', field);
    if (receipt.linkedId) throw broken('already_linked', 'This receipt is already attached to something else.', field);
  }
  await db
    .updateTable('receipts')
    .set({ linkedType: null, linkedId: null })
    .where('linkedId', '=', record.id)
    .execute();
  if (receiptIds.length === 0) return;
  await db
    .updateTable('receipts')
    .set({ linkedType: record.type, linkedId: record.id })
    .where('id', 'in', receiptIds)
    .execute();
}
