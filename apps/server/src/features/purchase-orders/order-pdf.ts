import { dayIn, linesTotal, spellDay, spellMoney, spellPrice, spellQty, spellTerms, toAmount } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import type { OrderRow } from '#platform/database/tables/index';
import { renderPdf } from '#platform/pdf';
import type { CompanyScope } from '#platform/scope';
import { loadVendor } from './order-vendor.ts';
import { findRevision, revisionColumns } from './revisions.ts';

const CAUTIONS: Partial<Record<OrderRow['status'], string>> = {
  draft: 'Draft: not approved',
  pending: 'Draft: not approved',
  cancelled: 'Cancelled',
};
const countries = new Intl.DisplayNames('en', { type: 'region' });

export const orderTitle = ({ number, revision }: OrderRow) =>
  revision > 1 ? `${number}, revision ${revision}` : number;

const stacked = (...lines: (string | null | undefined)[]) => lines.filter(Boolean).join('\n');

export async function orderPdf(scope: CompanyScope, order: OrderRow, contactId = order.createdBy) {
  const { company } = scope;
  const { number, revision, currency } = order;
  const vendor = await loadVendor(scope, order.vendorId);
  const person = (await scope.people()).get(contactId);
  const contact = person?.active ? person : undefined;
  const place = [vendor.town, vendor.country && countries.of(vendor.country)].filter(Boolean).join(', ');
  const billing = `Quote ${number} on your invoice and delivery note. Payment: ${spellTerms(fromJson(vendor.terms))}.`;
  const content = await renderPdf({
    issuer: company.name,
    country: company.country,
    title: 'Purchase order',
    reference: orderTitle(order),
    caution: CAUTIONS[order.status],
    parties: [
      { label: 'Vendor', text: stacked(vendor.name, place, vendor.email) },
      { label: 'Deliver to', text: order.deliveryAddress ?? company.name },
      { label: 'Ordered by', text: stacked(company.name, contact?.name, contact?.email) },
    ],
    facts: [
      { label: 'Order date', value: spellDay(dayIn(company.timeZone, new Date(order.createdAt))) },
      { label: 'Deliver by', value: spellDay(order.deliveryDate) },
      { label: 'Currency', value: currency },
    ],
    columns: [
      { label: '#', width: 32 },
      { label: 'Description' },
      { label: 'Quantity', width: 68, align: 'right' },
      { label: 'Unit price', width: 88, align: 'right' },
      { label: 'Amount', width: 100, align: 'right' },
    ],
    rows: fromJson(order.lines).map((line, index) => [
      String(index + 1),
      line.desc,
      spellQty(line.qty),
      spellPrice(line.unitPrice, currency),
      spellPrice(toAmount(linesTotal([line], currency), currency), currency),
    ]),
    totals: [{ label: 'Total before tax', value: spellMoney(order.total, currency) }],
    notes: [
      ...(order.vendorNote ? [{ label: 'Note', text: order.vendorNote }] : []),
      { label: 'Terms', text: stacked(billing, revision > 1 ? 'This revision replaces all earlier ones.' : null) },
    ],
  });
  return { filename: revision > 1 ? `${number}-revision-${revision}.pdf` : `${number}.pdf`, content };
}

/** The revision that a link was made for, whatever has happened to the PO since. */
export async function linkedPdf(scope: CompanyScope, linkId: string) {
  const { db } = scope;
  const link = await db.selectFrom('portalLinks').selectAll().where('id', '=', linkId).executeTakeFirstOrThrow();
  const order = await db.selectFrom('purchaseOrders').selectAll().where('id', '=', link.poId).executeTakeFirstOrThrow();
  const kept = await findRevision(scope, order.id, link.revision);
  return orderPdf(scope, { ...order, ...(kept && revisionColumns(order, kept)), status: 'sent' }, link.sentBy);
}
