import { incompleteReasons, invoiceNumberKey, type Reason } from '@payables/domain';
import { canBeBilled } from '#features/matching';
import { fromJson } from '#platform/database/json';
import type { InvoiceRow } from '#platform/database/tables/index';
import type { Scope } from '#platform/scope';
import { figuresOf, findOrder, findVendor } from './load.ts';

/** Everything about the invoice that refuses its submit. */
export const submitBlockers = async (scope: Scope, row: InvoiceRow): Promise<Reason[]> => [
  ...incompleteReasons(figuresOf(row)),
  ...(await vendorBlockers(scope, row)),
  ...(await orderBlockers(scope, row)),
];

async function vendorBlockers(scope: Scope, { id, vendorId, kind, number }: InvoiceRow) {
  const vendor = await findVendor(scope, vendorId);
  if (!vendor) return [];
  if (!vendor.active)
    return [{ code: 'vendor_inactive', field: 'vendorId', message: `${vendor.name} is deactivated.` }];
  if (!number) return [];
  const twin = await scope.db
    .selectFrom('invoices')
    .select(['id', 'number'])
    .where('liveNumber', '=', invoiceNumberKey(number))
    .where('vendorId', '=', vendor.id)
    .where('kind', '=', kind)
    .executeTakeFirst();
  if (!twin || twin.id === id) return [];
  return [
    { code: 'duplicate', field: 'number', message: `${twin.number} from ${vendor.name} has already been submitted.` },
  ];
}

async function orderBlockers(scope: Scope, row: InvoiceRow) {
  const order = await findOrder(scope, row.poId);
  if (order && !canBeBilled(order, row)) {
    const fault =
      order.vendorId !== row.vendorId
        ? 'is for another vendor'
        : order.currency !== row.currency
          ? `is in ${order.currency}`
          : 'is not an approved PO';
    return [{ code: 'po_mismatch', field: 'poId', message: `${order.number} ${fault}.` }];
  }
  const orderedIds = new Set(order?.approvedLines ? fromJson(order.approvedLines).map(({ id }) => id) : []);
  return fromJson(row.lines).flatMap(({ poLineId }, index) =>
    poLineId && !orderedIds.has(poLineId)
      ? {
          code: 'po_mismatch',
          field: `lines.${index}.poLineId`,
          message: `Line ${index + 1} is linked to a line that is not on this invoice's PO.`,
        }
      : [],
  );
}
