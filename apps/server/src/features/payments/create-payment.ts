import {
  allocate,
  cashToSettle,
  convertMoney,
  type MinorUnits,
  type PaymentOrder,
  type PaymentRun,
  spellMoney,
  sumMoney,
} from '@payables/domain';
import { applyCredit } from '#features/invoices';
import { loadSourceAccount } from '#features/source-accounts';
import { enteredMoney } from '#platform/amounts';
import { together } from '#platform/database/batch';
import { toJson } from '#platform/database/json';
import { insertRows } from '#platform/database/rows';
import type { SourceAccountRow } from '#platform/database/tables/index';
import { broken, notFound, Refusal, refuseIfAny } from '#platform/errors';
import { newId } from '#platform/ids';
import type { Tx } from '#platform/write';
import { PROVIDERS } from './providers.ts';
import { loadPayment, recordEvent } from './record-event.ts';
import { sendIfDue } from './send-payment.ts';
import { ownClaim, type Payee, transferObstacle } from './payees.ts';
import { findSource } from './sources.ts';

export async function createPayment(tx: Tx, order: PaymentOrder) {
  const { method, payDate } = order;
  const account = await loadSourceAccount(tx, order.sourceAccountId);
  const { currency } = account;
  const amount = enteredMoney(order.amount, currency, 'amount');
  if (payDate < tx.today) throw broken('past_date', 'The pay date must be today or later.', 'payDate');
  if (order.paidOn && (method !== 'manual' || order.paidOn > tx.today || payDate !== tx.today)) {
    throw broken('invalid', 'Only a manual payment recorded today can have been paid earlier.', 'paidOn');
  }
  const { sources, payee } = await requireSources(tx, order.sourceIds, currency);
  const bank = method === 'transfer' ? requireReachable(tx, account, payee, amount) : null;

  const discountOn = order.takeDiscount ? (order.paidOn ?? payDate) : null;
  const most = cashToSettle(sources, discountOn);
  if (amount > most)
    throw broken('exceeds_balance', `Only ${spellMoney(most, currency)} is left to pay ${payee.name}.`, 'amount');
  const shares = allocate(amount, sources, discountOn);
  if (order.takeDiscount && shares.every(({ discount }) => discount === 0)) {
    const message = `A discount from ${payee.name} needs the invoice paid in full by its last discount day.`;
    throw broken('no_discount', message, 'takeDiscount');
  }

  const id = newId();
  await insertRows(tx, 'payments', [
    {
      id,
      payeeType: payee.type,
      payeeId: payee.id,
      payeeName: payee.name,
      bank,
      amount,
      currency,
      method,
      payDate,
      baseAmount: sumMoney(
        shares.map((share) => convertMoney(share.amount, currency, share.debt.fxRate, tx.company.baseCurrency)),
      ),
      paidOn: order.paidOn,
      chequeNumber: order.chequeNumber,
      sourceAccountId: account.id,
      rail: account.rail,
      status: 'scheduled',
      answered: 0,
      disputed: 0,
      events: toJson([]),
      // Whoever makes a payment for today is told on the screen what it still needs.
      chasedOn: tx.today,
      createdBy: tx.user.id,
      createdAt: tx.now,
    },
  ]);
  await insertRows(
    tx,
    'allocations',
    shares.map(({ debt, ...share }) => ({
      ...share,
      id: newId(),
      paymentId: id,
      sourceId: debt.id,
      sourceType: debt.type,
      label: debt.label,
      discountUntil: share.discount > 0 ? debt.discount?.until : null,
    })),
  );
  const payment = await loadPayment(tx, id);
  const summary = `Confirmed by ${tx.user.name}`;
  return sendIfDue(tx, await recordEvent(tx, payment, { type: 'payment.scheduled', summary }, { status: 'scheduled' }));
}

async function requireSources(tx: Tx, ids: string[], currency: string) {
  const sources = await together([...new Set(ids)], async (id) => {
    const source = await findSource(tx, id);
    if (!source) throw notFound('invoice or expense');
    return source;
  });
  refuseIfAny(sources.flatMap(({ obstacle, payee }) => obstacle ?? ownClaim(tx, payee.id) ?? []));
  const payee = sources[0]?.payee;
  if (!payee || sources.some((source) => source.payee.id !== payee.id))
    throw broken('mixed_payees', 'One payment has one payee.', 'sourceIds');
  const foreign = sources.find((source) => source.currency !== currency);
  if (foreign)
    throw broken(
      'currency_mismatch',
      `${foreign.label} is in ${foreign.currency}, and this account in ${currency}.`,
      'sourceAccountId',
    );
  return { sources, payee };
}

/** The payee's bank details, if a transfer of this amount from this account can get there. */
export function requireReachable(tx: Tx, { rail, name, currency }: SourceAccountRow, payee: Payee, amount: MinorUnits) {
  const obstacle = transferObstacle(payee);
  if (obstacle) throw new Refusal(422, [obstacle]);
  const provider = PROVIDERS[rail];
  if (!payee.bank || !provider?.reaches(tx, payee.bank)) {
    throw broken('wrong_rail', `${name} cannot send a transfer to the account of ${payee.name}.`, 'sourceAccountId');
  }
  const most = provider.limit;
  if (most && amount > most) {
    const message = `One transfer from ${name} carries at most ${spellMoney(most, currency)}. Pay ${payee.name} in parts.`;
    throw broken('too_large', message, 'amount');
  }
  return toJson(payee.bank);
}

/** Makes a refusal's fields start with the place of the entry at fault. */
const at = (place: string, field: string) => (error: unknown) => {
  if (!(error instanceof Refusal)) throw error;
  throw new Refusal(
    error.status,
    error.reasons.map((reason) => ({ ...reason, field: `${place}.${reason.field ?? field}` })),
  );
};

/** All or none: a refusal names the credit or payment at fault and rolls the whole run back. */
export async function createRun(tx: Tx, { credits = [], payments: orders }: PaymentRun) {
  for (const [index, { invoiceId, creditNoteId, amount }] of credits.entries())
    await applyCredit(tx, invoiceId, creditNoteId, amount).catch(at(`credits.${index}`, 'invoiceId'));
  const create = (order: PaymentOrder, index: number) =>
    createPayment(tx, order).catch(at(`payments.${index}`, 'sourceIds'));
  const sourceIds = orders.flatMap((order) => order.sourceIds);
  if (new Set(sourceIds).size === sourceIds.length) return together(orders, create);
  // Payments of the same source must each see what the one before has left.
  const payments = [];
  for (const [index, order] of orders.entries()) payments.push(await create(order, index));
  return payments;
}
