import {
  addDays,
  type CardTransaction,
  type ListPage,
  mayBeFor,
  pairScore,
  POSTING_DAYS,
  SUGGESTED_SCORE,
} from '@payables/domain';
import { broken, notFound } from '#platform/errors';
import type { Scope } from '#platform/scope';
import type { Tx } from '#platform/write';
import { load, present, record } from './transactions.ts';

const MAX_CANDIDATES = 100;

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

const freeReceipts = (scope: Scope) => offeredReceipts(scope).where('cardTransactions.receiptId', 'is', null);

/** Only a receipt of the same amount as a charge, or of a day nearby, can be suggested. */
async function likelyReceipts(scope: Scope, charges: CardTransaction[]) {
  const days = charges.map(({ date }) => date).sort();
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return [];
  const free = freeReceipts(scope);
  const amounts = charges.map(({ amount }) => Math.abs(amount));
  const found = await Promise.all([
    free.where('receipts.amount', 'in', amounts).execute(),
    free
      .where('receipts.date', '>=', addDays(first, -POSTING_DAYS))
      .where('receipts.date', '<=', addDays(last, POSTING_DAYS))
      .execute(),
  ]);
  return found.flat();
}

export async function markSuggestions(scope: Scope, page: ListPage<CardTransaction>) {
  const likely = await likelyReceipts(
    scope,
    page.items.filter(({ reconciled }) => !reconciled),
  );
  const hasSuggestion = (charge: CardTransaction) =>
    !charge.reconciled &&
    likely.some((receipt) => mayBeFor(charge, receipt) && pairScore(charge, receipt) >= SUGGESTED_SCORE);
  return { ...page, items: page.items.map((charge) => ({ ...charge, hasSuggestion: hasSuggestion(charge) })) };
}

export async function listCandidates(scope: Scope, id: string) {
  const charge = present(await load(scope, id));
  const newest = await freeReceipts(scope).orderBy('receipts.id', 'desc').limit(MAX_CANDIDATES).execute();
  const found = [...newest, ...(await likelyReceipts(scope, [charge]))];
  const ranked = [...new Map(found.map((receipt) => [receipt.id, receipt])).values()]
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
