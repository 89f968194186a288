import {
  convertMoney,
  type Day,
  dayIn,
  type EntryType,
  isLive,
  type MinorUnits,
  NO_MONEY,
  subtractMoney,
  sumMoney,
} from '@payables/domain';
import { lookUp } from '#platform/database/batch';
import { insertRows, updateRow } from '#platform/database/rows';
import type { InvoiceRow } from '#platform/database/tables/index';
import type { LedgerRow } from '#platform/database/tables/ledger';
import { newId } from '#platform/ids';
import type { CompanyTx } from '#platform/write';
import { creditsOn, paymentShares } from './settlements.ts';
import { notBefore, STILL_STANDING } from './standing.ts';

interface Effect {
  type: EntryType;
  causeId: string;
  amount: MinorUnits;
  /** When it came about, as near as the records tell. */
  since: Day;
}

const less = (money: MinorUnits) => subtractMoney(NO_MONEY, money);

/** All that bears on the document's balance now. */
async function effectsOn(tx: CompanyTx, row: InvoiceRow): Promise<Effect[]> {
  const { company, today } = tx;
  const dayOf = (instant: string) => dayIn(company.timeZone, new Date(instant));
  const isInvoice = row.kind === 'invoice';
  const isPending = row.status === 'pending_approval';
  const counts = isLive(row.status) && (isInvoice || !isPending);
  const amount = isInvoice ? row.total : less(row.total);
  const own = counts ? [{ type: row.kind, causeId: row.id, amount, since: dayOf(row.createdAt) }] : [];
  if (isPending) return own;

  const credits = await creditsOn[row.kind](tx, row.id);
  const payments = await paymentShares(tx, row.id);
  return [
    ...own,
    ...credits.map(({ id, amount, at }): Effect => {
      return { type: 'credit_applied', causeId: id, amount: isInvoice ? less(amount) : amount, since: dayOf(at) };
    }),
    ...payments
      .filter(({ status }) => status === 'paid')
      .flatMap(({ paymentId: causeId, amount, discount, paidOn }): Effect[] => [
        { type: 'payment', causeId, amount: less(amount), since: paidOn ?? today },
        { type: 'discount', causeId, amount: less(discount), since: paidOn ?? today },
      ]),
  ];
}

/** The document's balance by its records. Unlike the stored one, it goes below zero where it was overpaid. */
export const netBalance = async (tx: CompanyTx, row: InvoiceRow) =>
  sumMoney((await effectsOn(tx, row)).map(({ amount }) => amount));

const entriesOf = lookUp((db, ids) => db.selectFrom('ledger').selectAll().where('invoiceId', 'in', ids), 'invoiceId');

/** What must be entered for the ledger to show `effects`. */
function differences(effects: Effect[], posted: LedgerRow[], today: Day) {
  const byCause = new Map<string, Effect>();
  const undone = posted.map(({ type, causeId, amount }) => ({ type, causeId, amount: less(amount), since: today }));
  for (const effect of [...undone, ...effects]) {
    const key = `${effect.type} ${effect.causeId}`;
    byCause.set(key, { ...effect, amount: sumMoney([byCause.get(key)?.amount ?? NO_MONEY, effect.amount]) });
  }
  return [...byCause.values()].filter(({ amount }) => amount !== 0);
}

/**
 * Brings the ledger into line with an invoice or credit note; call it after any change to its status, credits or
 * payments. Entries are dated today, so that no past figure moves, unless the document is older than the ledger.
 */
export async function postInvoice(tx: CompanyTx, row: InvoiceRow, { backdate = false } = {}) {
  const { vendorId, number, issueDate, dueDate, currency } = row;
  if (!vendorId || !number || !issueDate) return;
  const posted = await entriesOf(tx, row.id);
  const missing = differences(await effectsOn(tx, row), posted, tx.today);
  if (missing.length === 0) return;

  const entries: LedgerRow[] = [];
  const standing = posted.find(({ standsUntil }) => standsUntil === STILL_STANDING);
  let [balance, baseBalance] = [standing?.balance ?? NO_MONEY, standing?.baseBalance ?? NO_MONEY];
  for (const { since, ...effect } of missing.sort((a, b) => a.since.localeCompare(b.since))) {
    const previous = entries.at(-1);
    const day = notBefore(backdate ? since : tx.today, previous ?? standing);
    if (previous) previous.standsUntil = day;
    const baseBefore = baseBalance;
    balance = sumMoney([balance, effect.amount]);
    // The balance is converted, not the entry, so that rounding leaves nothing behind on a settled invoice.
    baseBalance = convertMoney(balance, currency, row.fxRate ?? 1, tx.company.baseCurrency);
    entries.push({
      ...effect,
      id: newId(),
      invoiceId: row.id,
      vendorId,
      number,
      issueDate,
      dueDate: dueDate ?? issueDate,
      currency,
      day,
      baseAmount: subtractMoney(baseBalance, baseBefore),
      balance,
      baseBalance,
      standsUntil: balance === 0 ? day : STILL_STANDING,
    });
  }
  if (standing) await updateRow(tx, 'ledger', standing.id, { standsUntil: entries[0]?.day });
  await insertRows(tx, 'ledger', entries);
}
