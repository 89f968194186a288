// A vendor's invoice becomes a linked draft for a clerk to review. Nothing here submits it.
import {
  addQuantities,
  invoiceNumberKey,
  linesTotal,
  MAX_TOTAL,
  MAX_UNREVIEWED_INVOICES,
  sumMoney,
  sumQty,
  toAmount,
  typedInvoiceForm,
} from '@payables/domain';
import { admitDraft } from '#features/intake';
import { recordUpload, type StoredBytes } from '#features/media';
import { linesInForce } from '#features/purchase-orders';
import { enteredMoney } from '#platform/amounts';
import { fromJson } from '#platform/database/json';
import { broken, refuseIfAny } from '#platform/errors';
import type { CompanyTx } from '#platform/write';
import { checked, type Typed } from './form.ts';
import type { Visit } from './visit.ts';

const unreviewed = ({ invoices }: Visit) => invoices.filter(({ submission }) => !submission);
const standing = ({ invoices }: Visit) => invoices.filter(({ status }) => status !== 'void' && status !== 'rejected');
const arriving = ({ vendorName }: Visit) => ({ source: 'portal', sender: vendorName }) as const;
const linking = ({ order }: Visit) => ({ vendorId: order.vendorId, poId: order.id, currency: order.currency });

/** Each line with what is not yet invoiced of it, and how much of that has been received. */
export function billableLines(visit: Visit) {
  const drafted = unreviewed(visit).flatMap(({ kind, lines }) => (kind === 'invoice' ? fromJson(lines) : []));
  const waiting = addQuantities({}, drafted);
  return linesInForce(visit.order).map((line) => {
    const unbilled = (qty: number) => Math.max(sumQty([qty, -line.billedQty, -(waiting[line.id] ?? 0)]), 0);
    return { ...line, leftQty: unbilled(line.qty), dueQty: unbilled(line.receivedQty) };
  });
}

export function requireRoom(visit: Visit, field: string) {
  if (unreviewed(visit).length < MAX_UNREVIEWED_INVOICES) return;
  throw broken('too_many', `${visit.buyer.name} has yet to look at your earlier invoices. Try again later.`, field);
}

/** The same bytes again, as from a second press of the button, are the same invoice. */
export async function takeFile(tx: CompanyTx, visit: Visit, file: StoredBytes) {
  if (standing(visit).some(({ imageHash }) => imageHash === file.sha256)) return;
  requireRoom(visit, 'file');
  await admitDraft(tx, { ...arriving(visit), fileKeys: [await recordUpload(tx, file)], fields: linking(visit) });
}

export async function takeQuantities(tx: CompanyTx, visit: Visit, typed: Typed) {
  const { currency } = visit.order;
  const offered = billableLines(visit);
  const { number, issueDate, tax, qty } = checked(typedInvoiceForm, {
    ...typed,
    tax: Number(typed.tax ?? 0),
    qty: Object.fromEntries(offered.map(({ id }) => [id, Number(typed[`qty.${id}`] ?? 0)])),
  });
  const billed = offered.map((line) => ({ ...line, qty: qty[line.id] ?? 0 })).filter((line) => line.qty > 0);
  if (billed.length === 0) throw broken('required', 'Enter a quantity for at least one line.', 'lines');
  const total = sumMoney([linesTotal(billed, currency), enteredMoney(tax, currency, 'tax')]);
  if (toAmount(total, currency) > MAX_TOTAL) throw broken('too_large', 'The total is too large.', 'tax');

  const twin = standing(visit).find(
    (other) => other.kind === 'invoice' && other.number && invoiceNumberKey(other.number) === invoiceNumberKey(number),
  );
  if (twin?.total === total) return;
  if (twin) throw broken('duplicate', `Invoice ${twin.number} has arrived already, for another amount.`, 'number');
  refuseIfAny(
    billed
      .filter((line) => line.qty > line.leftQty)
      .map(({ id, leftQty }) => ({ code: 'invalid', field: `qty.${id}`, message: `Only ${leftQty} left to invoice.` })),
  );
  requireRoom(visit, 'number');
  const lines = billed.map((line) => ({
    desc: line.desc,
    qty: line.qty,
    unitPrice: line.unitPrice,
    poLineId: line.id,
  }));
  await admitDraft(tx, {
    ...arriving(visit),
    fields: { ...linking(visit), number, issueDate, lines, tax, total: toAmount(total, currency) },
  });
}
