import type { receiptBody, receiptPatch } from '@payables/domain';
import type * as z from 'zod';
import { requireUploads } from '#features/media';
import { audit } from '#platform/audit';
import { toFlag } from '#platform/database/json';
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

export async function deleteReceipt(tx: Tx, id: string) {
  const { linkedType } = await loadReceipt(tx, id, 'change');
  if (linkedType) {
    throw broken(
      'receipt_linked',
      `This receipt is attached to ${linkedType === 'expense' ? 'an expense' : 'a PO'}. Detach it there first.`,
    );
  }
  const charge = await tx.db
    .selectFrom('cardTransactions')
    .select('merchant')
    .where('receiptId', '=', id)
    .executeTakeFirst();
  if (charge)
    throw broken(
      'receipt_linked',
      `This receipt is paired with a card transaction at ${charge.merchant}. Unpair it in Cards first.`,
    );
  await tx.db.deleteFrom('receipts').where('id', '=', id).execute();
  await record(tx, id, 'Deleted');
  return {};
}
