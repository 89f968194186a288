import {
  addDays,
  linesTotal,
  toAmount,
  type Company,
  type OrderBody,
  type OrderedLine,
  type PurchaseOrder,
} from '@payables/domain';
import type { DeepPartial } from 'react-hook-form';

type TypedLine = Partial<OrderBody['lines'][number]>;

const USUAL_LEAD_DAYS = 14;

export const BLANK_LINE: TypedLine = { desc: '', qty: 1, accountCode: '' };

export const toTypedLine = ({ desc, qty, unitPrice, accountCode }: Omit<OrderedLine, 'id'>) => ({
  desc,
  qty,
  unitPrice,
  accountCode,
});

export function toOrderForm(order: PurchaseOrder | undefined, company: Company): DeepPartial<OrderBody> {
  if (!order) {
    const deliveryDate = addDays(company.today, USUAL_LEAD_DAYS);
    return { vendorId: '', currency: company.baseCurrency, deliveryDate, lines: [BLANK_LINE], attachmentIds: [] };
  }
  const { vendorId, currency, deliveryDate, deliveryAddress, vendorNote, attachmentIds } = order;
  const fxRate = currency === company.baseCurrency ? null : order.fxRate;
  const lines = order.lines.map((line) => ({ id: line.id, ...toTypedLine(line) }));
  return { vendorId, currency, fxRate, deliveryDate, deliveryAddress, vendorNote, attachmentIds, lines };
}

/** "Order again": the same goods at the same prices, with a new date, no rate and none of the attachments. */
export function toRepeatForm(order: PurchaseOrder, company: Company): DeepPartial<OrderBody> {
  const { vendorId, currency, deliveryAddress, vendorNote } = order;
  return {
    ...toOrderForm(undefined, company),
    vendorId,
    currency,
    deliveryAddress,
    vendorNote,
    lines: order.lines.map(toTypedLine),
  };
}

const orZero = (figure?: number) => (figure !== undefined && Number.isFinite(figure) ? figure : 0);

/** A figure that is blank or half typed counts as nothing. */
export function runningTotal(lines: readonly TypedLine[], currency: string): number {
  const priced = lines.map(({ qty, unitPrice }) => ({ qty: orZero(qty), unitPrice: orZero(unitPrice) }));
  return toAmount(linesTotal(priced, currency), currency);
}
