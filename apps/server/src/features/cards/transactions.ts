import {
  addDays,
  type CardEntry,
  type cardQuery,
  type CardTransaction,
  pairScore,
  POSTING_DAYS,
  SUGGESTED_SCORE,
  toAmount,
} from '@payables/domain';
import type * as z from 'zod';
import { enteredMoney } from '#platform/amounts';
import { audit } from '#platform/audit';
import { readPage } from '#platform/database/listing';
import type { CardTransactionRow } from '#platform/database/tables/cards';
import { broken, notFound } from '#platform/errors';
import { newId, oldestFirst } from '#platform/ids';
import type { Scope } from '#platform/scope';
import type { Tx } from '#platform/write';

const MAX_CANDIDATES = 100;

const present = (row: CardTransactionRow): CardTransaction => ({
  ...row,
  amount: toAmount(row.amount, row.currency),
  reconciled: row.receiptId !== null,
});

const load = ({ db }: Scope, id: string) =>
  db
    .selectFrom('cardTransactions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('card transaction'));

const record = (tx: Tx, row: CardTransactionRow, verb: 'Entered' | 'Paired' | 'Unpaired' | 'Deleted') =>
  audit(tx, {
    refType: 'card_transaction',
    refId: row.id,
    action: `card_transaction.${verb.toLowerCase()}`,
    summary: `${verb} a card transaction at ${row.merchant}`,
  });

export async function listTransactions({ db }: Scope, { filter, ...page }: z.infer<typeof cardQuery>) {
  const all = db.selectFrom('cardTransactions').selectAll();
  const chosen = filter ? all.where('receiptId', filter === 'paired' ? 'is not' : 'is', null) : all;
  const { items, nextCursor } = await readPage(chosen, page, ['date', 'id'], 'desc');
  return { items: items.map(present), nextCursor };
}

export async function enterTransaction(tx: Tx, entry: CardEntry) {
  const currency = tx.company.baseCurrency;
  const amount = enteredMoney(entry.amount, currency, 'amount');
  const row = { ...entry, id: newId(), currency, amount, receiptId: null };
  await tx.db.insertInto('cardTransactions').values(row).execute();
  await record(tx, row, 'Entered');
  return present(row);
}

export async function deleteTransaction(tx: Tx, id: string) {
  await record(tx, await load(tx, id), 'Deleted');
  await tx.db.deleteFrom('cardTransactions').where('id', '=', id).execute();
  return {};
}

const cardReceipts = ({ db }: Scope) =>
  db
    .selectFrom('receipts')
    .leftJoin('cardTransactions', 'cardTransactions.receiptId', 'receipts.id')
    .innerJoin('users', 'users.id', 'receipts.userId')
    .select([
      'receipts.id',
      'receipts.merchant',
      'receipts.amount',
      'receipts.currency',
      'receipts.date',
      'receipts.fileKey',
      'users.name as ownerName',
      'cardTransactions.id as pairedWith',
    ]);

/** A colleague's receipt is offered only once they have marked it paid by card or attached it to something. */
const offeredReceipts = (scope: Scope) =>
  cardReceipts(scope).where((is) =>
    is.or([is('userId', '=', scope.user.id), is('paidByCard', '=', 1), is('linkedId', 'is not', null)]),
  );

export const readPairedReceipt = (scope: Scope, id: string) =>
  cardReceipts(scope)
    .where('cardTransactions.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('receipt'));

export async function listCandidates(scope: Scope, id: string) {
  const charge = present(await load(scope, id));
  const free = offeredReceipts(scope).where('cardTransactions.id', 'is', null);
  // Only a receipt of the same amount, or of a day nearby, can be suggested. The newest fill the list up.
  const found = await Promise.all([
    free.where('receipts.amount', '=', Math.abs(charge.amount)).execute(),
    free
      .where('receipts.date', '>=', addDays(charge.date, -POSTING_DAYS))
      .where('receipts.date', '<=', addDays(charge.date, POSTING_DAYS))
      .execute(),
    free.orderBy('receipts.id', 'desc').limit(MAX_CANDIDATES).execute(),
  ]);
  const ranked = oldestFirst([...new Map(found.flat().map((receipt) => [receipt.id, receipt])).values()])
    .reverse()
    .map((receipt) => ({ receipt, score: pairScore(charge, receipt) }))
    .sort((a, b) => b.score - a.score);
  return {
    items: ranked
      .slice(0, MAX_CANDIDATES)
      .map(({ receipt, score }) => ({ ...receipt, suggested: score >= SUGGESTED_SCORE })),
  };
}

/** Null unpairs. */
export async function setReceipt(tx: Tx, id: string, receiptId: string | null) {
  const row = await load(tx, id);
  if (row.receiptId === receiptId) return present(row);
  if (receiptId) {
    const receipt = await offeredReceipts(tx).where('receipts.id', '=', receiptId).executeTakeFirst();
    if (!receipt) throw broken('unknown_receipt', 'This receipt was not found.', 'receiptId');
    if (row.receiptId || receipt.pairedWith)
      throw broken('already_paired', 'One of these is already paired. Unpair it first.');
  }
  await tx.db.updateTable('cardTransactions').set({ receiptId }).where('id', '=', id).execute();
  await record(tx, row, receiptId ? 'Paired' : 'Unpaired');
  return present({ ...row, receiptId });
}
