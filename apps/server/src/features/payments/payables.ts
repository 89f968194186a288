import { type PageQuery, type Payable, RAILS, toAmount } from '@payables/domain';
import { sql } from 'kysely';
import { filterInvoices } from '#features/invoices';
import { readPage } from '#platform/database/listing';
import { oldestFirst } from '#platform/ids';
import type { Scope } from '#platform/scope';
import { PROVIDERS } from './providers.ts';
import { ownClaim, transferObstacle } from './payees.ts';
import { expenseSource, invoiceSource, type Source } from './sources.ts';

// Literals, so that the partial index applies.
const openCreditNotes = ({ db }: Scope) =>
  db
    .selectFrom('invoices')
    .select(['id', 'number', 'vendorId', 'currency', 'balance', 'status'])
    .where(sql<boolean>`kind = 'credit_note' and balance > 0`)
    .execute()
    .then((notes) => oldestFirst(notes.filter(({ status }) => status === 'approved')));

function asPayable(scope: Scope, source: Source, notes: Awaited<ReturnType<typeof openCreditNotes>>): Payable {
  const { id, type, label, payee, currency, dueDate, available, discount, obstacle } = source;
  const offer = discount && {
    amount: toAmount(discount.amount, currency),
    percent: payee.terms?.discountPercent ?? 0,
    until: discount.until,
  };
  const isOpen = !!offer && offer.until >= scope.today;
  return {
    id,
    label,
    currency,
    dueDate,
    sourceType: type,
    payeeType: payee.type,
    payeeId: payee.id,
    payeeName: payee.name,
    payeeAccount: payee.bank?.maskedAccount ?? null,
    available: toAmount(available, currency),
    discount: isOpen ? offer : null,
    pastDiscount: isOpen ? null : offer,
    creditNotes: notes
      .filter((note) => note.vendorId === payee.id && note.currency === currency)
      .map((note) => ({ id: note.id, label: note.number ?? '', available: toAmount(note.balance, currency) })),
    rails: RAILS.filter((rail) => payee.bank && PROVIDERS[rail]?.reaches(scope, payee.bank)),
    obstacle: obstacle ?? ownClaim(scope, payee.id),
    transferObstacle: transferObstacle(payee),
  };
}

export async function listPayables(scope: Scope, page: PageQuery) {
  const invoices = await readPage(
    filterInvoices(scope, { owed: 'true', status: ['approved'] }).selectAll(),
    page,
    ['dueDate', 'id'],
    'asc',
  );
  const claims = scope.db
    .selectFrom('expenses')
    .selectAll()
    .where('status', '=', 'approved')
    .where('paidBy', '=', 'personal');
  const expenses = page.cursor ? [] : await claims.orderBy('date').execute();
  const sources = await Promise.all([
    ...invoices.items.map((row) => invoiceSource(scope, row)),
    ...expenses.map((row) => expenseSource(scope, row)),
  ]);
  const notes = await openCreditNotes(scope);
  return {
    items: sources.filter(({ available }) => available > 0).map((source) => asPayable(scope, source, notes)),
    nextCursor: invoices.nextCursor,
  };
}
