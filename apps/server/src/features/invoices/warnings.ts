import { invoiceNumberKey, isAgreedPrice, plausibilityWarnings, type Warning } from '@payables/domain';
import { sql } from 'kysely';
import { MAY_BE_UNBILLED } from '#features/matching';
import type { CompanyDb } from '#platform/database/company-scope';
import { fromJson } from '#platform/database/json';
import { prepared } from '#platform/database/prepared';
import type { InvoiceRow } from '#platform/database/tables/index';
import type { Scope } from '#platform/scope';
import { accountPrint } from './compose-draft.ts';
import { figuresOf, findOrder, findVendor } from './load.ts';

export const invoiceWarnings = async (scope: Scope, row: InvoiceRow): Promise<Warning[]> => [
  ...(await lookAlike(scope, row)),
  ...(await otherBankAccount(scope, row)),
  ...(await unusedOrder(scope, row)),
  ...(await priceCreditOnGoods(scope, row)),
  ...plausibilityWarnings(figuresOf(row), scope.today),
];

type Likeness = Pick<InvoiceRow, 'id' | 'kind' | 'total' | 'imageHash' | 'vendorId' | 'issueDate' | 'liveNumber'>;

const otherLive = (db: CompanyDb, { id, kind }: Likeness) =>
  db
    .selectFrom('invoices')
    .select(['id', 'number'])
    .where('liveNumber', 'is not', null)
    .where('kind', '=', kind)
    .where('id', '<>', id)
    .limit(sql.lit(1));

/** Null equals nothing, so a draft is like no other in what it still lacks. */
const LIKENESSES = {
  'was made from the same file': prepared((db, own: Likeness) =>
    otherLive(db, own).where('imageHash', '=', own.imageHash),
  ),
  'has the same vendor, total and date': prepared((db, own: Likeness) =>
    otherLive(db, own)
      .where('total', '=', own.total)
      .where('vendorId', '=', own.vendorId)
      .where('issueDate', '=', own.issueDate),
  ),
  'has the same number and total, under another vendor': prepared((db, own: Likeness) =>
    otherLive(db, own)
      .where('total', '=', own.total)
      .where('liveNumber', '=', own.liveNumber)
      .where('vendorId', '<>', own.vendorId),
  ),
};

async function lookAlike(scope: Scope, row: InvoiceRow) {
  const own = { ...row, liveNumber: row.number && invoiceNumberKey(row.number) };
  for (const [likeness, search] of Object.entries(LIKENESSES)) {
    const [other] = await search(scope, own);
    if (other)
      return [
        {
          code: 'possible_duplicate',
          invoiceId: other.id,
          message: `Possible duplicate: ${other.number} ${likeness}.`,
        },
      ];
  }
  return [];
}

async function otherBankAccount(scope: Scope, { printedAccount, vendorId }: InvoiceRow) {
  const bank = printedAccount && (await findVendor(scope, vendorId))?.bank;
  if (!bank || accountPrint(scope, scope.services.secrets.unseal(fromJson(bank).sealedAccount)) === printedAccount)
    return [];
  const message =
    'The bank account printed on this invoice is not the one on file. Check with the vendor, on a number that you already have.';
  return [{ code: 'bank_details_differ', message }];
}

const unbilledOrdersOf = prepared((db, { vendorId }: { vendorId: string }) =>
  db
    .selectFrom('purchaseOrders')
    .select(['number', 'approvedLines', 'billed'])
    .where('vendorId', '=', vendorId)
    .where(MAY_BE_UNBILLED),
);

async function unusedOrder(scope: Scope, { kind, poId, vendorId }: InvoiceRow) {
  if (kind !== 'invoice' || poId || !vendorId) return [];
  const orders = await unbilledOrdersOf(scope, { vendorId });
  const open = orders.find((order) => {
    const billed = fromJson(order.billed);
    return order.approvedLines && fromJson(order.approvedLines).some(({ id, qty }) => (billed[id] ?? 0) < qty);
  });
  return open ? [{ code: 'open_po', message: `No PO is linked, though ${open.number} is open for this vendor.` }] : [];
}

/** A credit for a price difference gives no goods back, yet its link to a PO line would let them be billed again. */
async function priceCreditOnGoods(scope: Scope, { kind, poId, lines }: InvoiceRow) {
  const ordered = kind === 'credit_note' && (await findOrder(scope, poId))?.approvedLines;
  if (!ordered) return [];
  const prices = new Map(fromJson(ordered).map(({ id, unitPrice }) => [id, unitPrice]));
  const place = fromJson(lines).findIndex(({ poLineId, unitPrice }) => {
    const agreed = prices.get(poLineId ?? '') ?? 0;
    return unitPrice < agreed && !isAgreedPrice(unitPrice, agreed, scope.company.priceTolerancePercent);
  });
  if (place < 0) return [];
  const message = `Line ${place + 1} credits less than the PO's price, yet frees its quantity to be billed again. Unlink it if it corrects only a price.`;
  return [{ code: 'credit_frees_goods', message }];
}
