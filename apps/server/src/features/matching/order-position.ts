import {
  addQuantities,
  isLive,
  matchInvoice,
  type MatchResult,
  moneyAtStake,
  toAmount,
  type OrderPosition,
  type Quantities,
} from '@payables/domain';
import { sql } from 'kysely';
import { fromJson, toJson } from '#platform/database/json';
import type { InvoiceRow, OrderRow } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';

export type Matchable = Pick<InvoiceRow, 'kind' | 'currency' | 'vendorId' | 'lines' | 'tax' | 'fxRate'>;

/** In the words of a partial index, which leaves out the many POs that are delivered and billed in full, but not closed. */
export const MAY_BE_UNBILLED = sql<boolean>`status not in ('closed', 'cancelled') and (status <> 'received' or billed <> received)`;

export const canBeBilled = (order: OrderRow, invoice: Pick<InvoiceRow, 'vendorId' | 'currency'>) =>
  order.approvedLines !== null &&
  order.status !== 'cancelled' &&
  order.vendorId === invoice.vendorId &&
  order.currency === invoice.currency;

/** A draft can name a PO that it cannot be billed on; it has no match until that is put right. */
export function matchAgainst(
  { company }: CompanyScope,
  invoice: Matchable,
  order: OrderRow | undefined,
  billedBefore?: Quantities,
) {
  const position: OrderPosition | null =
    order?.approvedLines && canBeBilled(order, invoice)
      ? {
          lines: fromJson(order.approvedLines),
          received: fromJson(order.received),
          billedBefore: billedBefore ?? fromJson(order.billed),
          tolerancePercent: company.priceTolerancePercent,
        }
      : null;
  return matchInvoice({ ...invoice, lines: fromJson(invoice.lines) }, position);
}

export const matchColumns = ({ currency, fxRate }: Matchable, match: MatchResult) => ({
  match: toJson(match),
  matchStatus: match.status,
  stakeOrder: 0 - toAmount(moneyAtStake(match, currency), currency) * (fxRate ?? 1),
});

/** The quantities that approved credit notes give back, as negative figures. */
export const creditedQuantities = (documents: InvoiceRow[]) =>
  documents
    .filter(({ kind, status }) => kind === 'credit_note' && isLive(status) && status !== 'pending_approval')
    .reduce<Quantities>((credited, note) => addQuantities(credited, fromJson(note.lines), -1), {});
