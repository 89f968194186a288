import {
  type Action,
  can,
  exceptionsOf,
  type Invoice,
  isLive,
  type MatchResult,
  moneyAtStake,
  subtractMoney,
  toAmount,
} from '@payables/domain';
import { isHeld, type ItemType, withApprovals } from '#features/approvals';
import { creditsOn } from '#features/ledger';
import { lookUp, together } from '#platform/database/batch';
import { fromJson } from '#platform/database/json';
import type { InvoiceRow } from '#platform/database/tables/index';
import { oldestFirst } from '#platform/ids';
import type { Scope } from '#platform/scope';
import { loadInvoice } from './load.ts';

export const awaitsGoods = (match: MatchResult) => exceptionsOf(match).some(({ code }) => code === 'quantity');
const isPartSettled = (row: InvoiceRow) => row.status !== 'void' && row.balance !== row.total;
/** A credit, or a payment that is live or in doubt. */
export const hasSettlements = (row: InvoiceRow) => isPartSettled(row) || row.reserved > 0 || row.disputed === 1;
export const isApproved = ({ status }: InvoiceRow) => isLive(status) && status !== 'pending_approval';

function ownActions({ user }: Scope, row: InvoiceRow, match: MatchResult) {
  const offered: Partial<Record<Action, boolean>> = {
    delete: row.status === 'draft' && !row.submission,
    void:
      row.status !== 'void' &&
      row.submission !== null &&
      !hasSettlements(row) &&
      (!isApproved(row) || can(user.role, 'treasury')),
    apply_credit: row.kind === 'invoice' && row.status === 'approved',
    request_receipt: row.status !== 'void' && awaitsGoods(match),
  };
  return (Object.keys(offered) as Action[]).filter((action) => offered[action]);
}

const vendorNames = lookUp((db, ids) => db.selectFrom('vendors').select(['id', 'name']).where('id', 'in', ids), 'id');
const orderNumbers = lookUp(
  (db, ids) => db.selectFrom('purchaseOrders').select(['id', 'number']).where('id', 'in', ids),
  'id',
);

async function creditsOf(scope: Scope, row: InvoiceRow) {
  const credits = isPartSettled(row) ? oldestFirst(await creditsOn[row.kind](scope, row.id)) : [];
  return together(credits, async ({ id, amount, at, ...sides }) => {
    const other = await loadInvoice(scope, row.kind === 'invoice' ? sides.creditNoteId : sides.invoiceId);
    return { id, invoiceId: other.id, number: other.number ?? '', amount: toAmount(amount, row.currency), at };
  });
}

async function arrivalsOf({ db }: Scope, rows: InvoiceRow[]) {
  const ids = rows.filter(({ createdBy }) => createdBy === null).map(({ id }) => id);
  const columns = ['id', 'source', 'sender', 'fileName', 'state', 'failure', 'toReview'] as const;
  const found = ids.length > 0 ? await db.selectFrom('arrivals').select(columns).where('id', 'in', ids).execute() : [];
  return new Map(found.map(({ id, toReview, ...arrival }) => [id, { ...arrival, toReview: toReview === 1 }]));
}

export async function presentInvoices(
  scope: Scope,
  type: ItemType<InvoiceRow>,
  rows: InvoiceRow[],
): Promise<Invoice[]> {
  const arrivals = await arrivalsOf(scope, rows);
  return Promise.all(
    (await withApprovals(scope, type, rows)).map(async ({ row, shared }) => {
      const { kind, vendorId, number, issueDate, dueDate, currency, fxRate, poId, imageId, status, matchStatus } = row;
      const [vendor] = vendorId ? await vendorNames(scope, vendorId) : [];
      const [order] = poId ? await orderNumbers(scope, poId) : [];
      const match = fromJson(row.match);
      const balance = toAmount(row.balance, currency);
      return {
        kind,
        vendorId,
        number,
        issueDate,
        dueDate,
        currency,
        fxRate,
        poId,
        imageId,
        status,
        matchStatus,
        vendorName: vendor?.name ?? null,
        poNumber: order?.number ?? null,
        extraImageIds: fromJson(row.extraImageIds),
        lines: fromJson(row.lines).map((line, index) => ({
          match: match.lines[index] ?? { reasons: [], po: null },
          ...line,
        })),
        tax: toAmount(row.tax, currency),
        total: toAmount(row.total, currency),
        exceptions: exceptionsOf(match).map(({ message }) => message),
        invoiceExceptions: match.invoiceExceptions,
        atStake: toAmount(moneyAtStake(match, currency), currency),
        needsOverride: type.exceptions?.areOpen(row) === true,
        onHold: isHeld(type, row) || row.disputed === 1,
        balance,
        baseBalance: toAmount(row.baseBalance, scope.company.baseCurrency),
        available: Math.max(0, toAmount(subtractMoney(row.balance, row.reserved), currency)),
        credits: await creditsOf(scope, row),
        arrival: arrivals.get(row.id) ?? null,
        ...shared,
        actions: [...shared.actions, ...ownActions(scope, row, match)],
      };
    }),
  );
}
