import { invoiceNumberKey, plausibilityWarnings, type Warning } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import type { InvoiceRow } from '#platform/database/tables/index';
import type { Scope } from '#platform/scope';
import { accountPrint } from './compose-draft.ts';
import { figuresOf, findVendor } from './load.ts';

export const invoiceWarnings = async (scope: Scope, row: InvoiceRow): Promise<Warning[]> => [
  ...(await lookAlike(scope, row)),
  ...(await otherBankAccount(scope, row)),
  ...(await unusedOrder(scope, row)),
  ...plausibilityWarnings(figuresOf(row), scope.today),
];

async function lookAlike({ db }: Scope, { id, kind, imageHash, vendorId, total, issueDate, number }: InvoiceRow) {
  const others = db
    .selectFrom('invoices')
    .select(['id', 'number'])
    .where('liveNumber', 'is not', null)
    .where('kind', '=', kind)
    .where('id', '<>', id)
    .limit(1);
  const sameTotal = others.where('total', '=', total);
  const likenesses = [
    ['was made from the same file', imageHash && others.where('imageHash', '=', imageHash)],
    [
      'has the same vendor, total and date',
      vendorId && issueDate && sameTotal.where('vendorId', '=', vendorId).where('issueDate', '=', issueDate),
    ],
    [
      'has the same number and total, under another vendor',
      vendorId &&
        number &&
        sameTotal.where('liveNumber', '=', invoiceNumberKey(number)).where('vendorId', '<>', vendorId),
    ],
  ] as const;
  for (const [likeness, search] of likenesses) {
    const other = search && (await search.executeTakeFirst());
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

async function unusedOrder({ db }: Scope, { kind, poId, vendorId }: InvoiceRow) {
  if (kind !== 'invoice' || poId || !vendorId) return [];
  const orders = await db
    .selectFrom('purchaseOrders')
    .select(['number', 'lines', 'billed'])
    .where('vendorId', '=', vendorId)
    .where('status', 'in', ['approved', 'sent', 'partially_received', 'received'])
    .execute();
  const open = orders.find((order) => {
    const billed = fromJson(order.billed);
    return fromJson(order.lines).some(({ id, qty }) => (billed[id] ?? 0) < qty);
  });
  return open ? [{ code: 'open_po', message: `No PO is linked, though ${open.number} is open for this vendor.` }] : [];
}
