import type { receiptBody, receiptPatch } from '@payables/domain';
import type * as z from 'zod';
import { requireUploads } from '#features/media';
import { audit } from '#platform/audit';
import { toFlag } from '#platform/database/json';
import type { ReceiptRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import { newId } from '#platform/ids';
import type { Tx } from '#platform/write';
import { loadReceipt, presentReceipt } from './queries.ts';

const record = (tx: Tx, refId: string, verb: 'Captured' | 'Edited' | 'Deleted') =>
  audit(tx, { refType: 'receipt', refId, action: `receipt.${verb.toLowerCase()}`, summary: `${verb} a receipt` });

export async function createReceipt(tx: Tx, { paidByCard = false, ...body }: z.infer<typeof receiptBody>) {
  await requireUploads(tx, [body.fileKey], 'fileKey');
  const values = { ...body, id: newId(), userId: tx.user.id, paidByCard: toFlag(paidByCard), createdAt: tx.now };
  await record(tx, values.id, 'Captured');
  return presentReceipt(await tx.db.insertInto('receipts').values(values).returningAll().executeTakeFirstOrThrow());
}

export async function editReceipt(tx: Tx, id: string, { paidByCard, ...patch }: z.infer<typeof receiptPatch>) {
  const row = await loadReceipt(tx, id, 'change');
  const changes = { ...patch, paidByCard: paidByCard === undefined ? row.paidByCard : toFlag(paidByCard) };
  await record(tx, id, 'Edited');
  return presentReceipt(
    await tx.db.updateTable('receipts').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow(),
  );
}

/** Where a receipt is in use, and how to free it. */
async function describeUse({ db }: Tx, { id, linkedType, linkedId }: ReceiptRow) {
  if (linkedType === 'expense') {
    const { category } = await db
      .selectFrom('expenses')
      .select('category')
      .where('id', '=', linkedId)
      .executeTakeFirstOrThrow();
    return `attached to an expense for ${category}. Detach it there first.`;
  }
  if (linkedType) {
    const { number } = await db
      .selectFrom('purchaseOrders')
      .select('number')
      .where('id', '=', linkedId)
      .executeTakeFirstOrThrow();
    return `attached to ${number}. Detach it there first.`;
  }
  const charge = await db
    .selectFrom('cardTransactions')
    .select('merchant')
    .where('receiptId', '=', id)
    .executeTakeFirst();
  return charge && `paired with a card transaction at ${charge.merchant}. It must be unpaired under Cards first.`;
}

export async function deleteReceipt(tx: Tx, id: string) {
  const use = await describeUse(tx, await loadReceipt(tx, id, 'change'));
  if (use) throw broken('receipt_linked', `This receipt is ${use}`);
  await tx.db.deleteFrom('receipts').where('id', '=', id).execute();
  await record(tx, id, 'Deleted');
  return {};
}
