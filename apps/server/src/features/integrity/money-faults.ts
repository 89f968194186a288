// Works every balance out again from payments and credits, with none of the code that stored it.
import { isLive, type MinorUnits, spellMoney } from '@payables/domain';
import { STILL_STANDING } from '#features/ledger';
import { fromJson } from '#platform/database/json';
import type { CompanyScope } from '#platform/scope';

const spell = (amount: number, currency: string) => spellMoney(amount as MinorUnits, currency);

class Totals extends Map<string, number> {
  of = (id: string) => this.get(id) ?? 0;
  add = (id: string, amount: number) => this.set(id, this.of(id) + amount);
}

async function readBooks({ db }: CompanyScope) {
  const [paid, inFlight, credited, allocated] = [new Totals(), new Totals(), new Totals(), new Totals()];
  const payments = await db
    .selectFrom('payments')
    .select(['id', 'payeeName', 'amount', 'currency', 'status', 'events'])
    .execute();
  const byId = new Map(payments.map((payment) => [payment.id, payment]));
  /** Sources of a payment that the bank made after reporting it failed. They may have been paid again meanwhile. */
  const paidLate = new Set<string>();
  const allocations = await db
    .selectFrom('allocations')
    .select(['paymentId', 'sourceId', 'amount', 'discount'])
    .execute();
  for (const { paymentId, sourceId, amount, discount } of allocations) {
    const payment = byId.get(paymentId);
    allocated.add(paymentId, amount);
    if (payment?.status === 'scheduled' || payment?.status === 'processing') inFlight.add(sourceId, amount + discount);
    if (payment?.status !== 'paid') continue;
    paid.add(sourceId, amount + discount);
    if (fromJson(payment.events).some(({ type }) => type === 'payment.failed')) paidLate.add(sourceId);
  }
  for (const credit of await db.selectFrom('credits').selectAll().where('undoneAt', 'is', null).execute())
    for (const id of [credit.invoiceId, credit.creditNoteId]) credited.add(id, credit.amount);
  return { payments, allocations, paid, inFlight, credited, allocated, paidLate };
}

type Books = Awaited<ReturnType<typeof readBooks>>;

function* overpaid(
  books: Books,
  name: string,
  { id, total, currency }: { id: string; total: number; currency: string },
) {
  const claimed = books.paid.of(id) + books.inFlight.of(id) + books.credited.of(id);
  if (claimed > total && !books.paidLate.has(id))
    yield `${name} has ${spell(claimed, currency)} paid, in flight or credited, over its total of ${spell(total, currency)}.`;
}

async function readLedger({ db }: CompanyScope) {
  const [entered, standing] = [new Totals(), new Totals()];
  for (const entry of await db
    .selectFrom('ledger')
    .select(['invoiceId', 'amount', 'balance', 'standsUntil'])
    .execute()) {
    entered.add(entry.invoiceId, entry.amount);
    if (entry.standsUntil === STILL_STANDING) standing.add(entry.invoiceId, entry.balance);
  }
  const awaited = new Set((await db.selectFrom('unposted').select('id').execute()).map(({ id }) => id));
  return { entered, standing, awaited };
}

async function* invoiceFaults(scope: CompanyScope, books: Books, unclaimed: Set<string>) {
  const ledger = await readLedger(scope);
  const invoices = await scope.db
    .selectFrom('invoices')
    .select(['id', 'kind', 'number', 'status', 'currency', 'total', 'balance', 'reserved'])
    .execute();
  for (const invoice of invoices) {
    const { id, kind, status, currency, total, balance, reserved } = invoice;
    unclaimed.delete(id);
    const name = `${kind === 'invoice' ? 'Invoice' : 'Credit note'} ${invoice.number ?? 'draft'} (${id})`;
    const differs = (what: string, stored: number, source: string, due: number) =>
      stored === due ? [] : [`${name}: ${what} is ${spell(stored, currency)}, but ${source} ${spell(due, currency)}.`];
    const settled = books.paid.of(id) + books.credited.of(id);
    const left = status === 'void' ? 0 : Math.max(0, total - settled);
    const isApproved = isLive(status) && status !== 'pending_approval';

    yield* overpaid(books, name, invoice);
    yield* differs('the balance', balance, 'its payments and credits leave', left);
    yield* differs('the amount in flight', reserved, 'its payments have', books.inFlight.of(id));
    if (!isApproved && settled + books.inFlight.of(id) > 0 && !books.paidLate.has(id))
      yield `${name} is ${status}, yet has payments or credits.`;
    if (kind === 'invoice' && isApproved && (status === 'paid') !== (left === 0))
      yield `${name} is ${status}, with ${spell(left, currency)} left to pay.`;

    if (ledger.awaited.has(id)) continue;
    const owed = kind === 'invoice' ? (isLive(status) ? total : 0) - settled : settled - (isApproved ? total : 0);
    yield* differs("the sum of the ledger's entries", ledger.entered.of(id), 'the document stands at', owed);
    yield* differs("the ledger's balance", ledger.standing.of(id), 'the document stands at', owed);
  }
}

export async function* moneyFaults(scope: CompanyScope) {
  const books = await readBooks(scope);
  for (const { id, payeeName, amount, currency } of books.payments) {
    const allocated = books.allocated.of(id);
    if (allocated !== amount)
      yield `Payment ${id} to ${payeeName} is for ${spell(amount, currency)}, but its allocations sum to ${spell(allocated, currency)}.`;
  }
  const unclaimed = new Set(books.allocations.map(({ sourceId }) => sourceId));
  yield* invoiceFaults(scope, books, unclaimed);
  for (const expense of await scope.db.selectFrom('expenses').select(['id', 'status', 'currency', 'total']).execute()) {
    const { id, status, currency, total } = expense;
    unclaimed.delete(id);
    yield* overpaid(books, `Expense ${id}`, expense);
    if ((status === 'reimbursed') !== books.paid.of(id) >= total)
      yield `Expense ${id} is ${status}, with ${spell(books.paid.of(id), currency)} of ${spell(total, currency)} paid.`;
  }
  for (const id of unclaimed) yield `A payment is allocated to ${id}, which is no invoice or expense.`;
}
