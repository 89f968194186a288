import { type CardEntry, type cardQuery, type CardTransaction, NO_MONEY, toAmount } from '@payables/domain';
import type * as z from 'zod';
import { enteredMoney } from '#platform/amounts';
import { audit } from '#platform/audit';
import { readPage } from '#platform/database/listing';
import type { CardTransactionRow } from '#platform/database/tables/cards';
import { notFound } from '#platform/errors';
import { newId } from '#platform/ids';
import type { Scope } from '#platform/scope';
import type { Tx } from '#platform/write';

export const present = (row: CardTransactionRow): CardTransaction => ({
  ...row,
  amount: toAmount(row.amount, row.currency),
  reconciled: row.receiptId !== null,
});

export const load = ({ db }: Scope, id: string) =>
  db
    .selectFrom('cardTransactions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('card transaction'));

export const record = (tx: Tx, row: CardTransactionRow, verb: 'Entered' | 'Paired' | 'Unpaired' | 'Deleted') =>
  audit(tx, {
    refType: 'card_transaction',
    refId: row.id,
    action: `card_transaction.${verb.toLowerCase()}`,
    summary: `${verb} a card transaction at ${row.merchant}`,
  });

export async function listTransactions({ db }: Scope, { filter, ...page }: z.infer<typeof cardQuery>) {
  const all = db.selectFrom('cardTransactions').selectAll();
  // A refund or a repayment of the card waits for no receipt.
  const filtered = {
    paired: all.where('receiptId', 'is not', null),
    unpaired: all.where('receiptId', 'is', null).where('amount', '>', NO_MONEY),
  };
  const chosen = filter ? filtered[filter] : all;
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
