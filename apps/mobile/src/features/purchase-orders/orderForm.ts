import { addDays, linesTotal, toAmount, type Company, type OrderBody, type PurchaseOrder } from '@payables/domain';
import type { DeepPartial } from 'react-hook-form';

type TypedLine = Partial<OrderBody['lines'][number]>;

const USUAL_LEAD_DAYS = 14;

export const BLANK_LINE: TypedLine = { desc: '', qty: 1, accountCode: '' };

export function toOrderForm(order: PurchaseOrder | undefined, company: Company): DeepPartial<OrderBody> {
  if (!order) {
    const deliveryDate = addDays(company.today, USUAL_LEAD_DAYS);
    return { vendorId: '', currency: company.baseCurrency, deliveryDate, lines: [BLANK_LINE], attachmentIds: [] };
  }
  const { vendorId, currency, deliveryDate, attachmentIds } = order;
  const fxRate = currency === company.baseCurrency ? null : order.fxRate;
  const lines = order.lines.map(({ id, desc, qty, unitPrice, accountCode }) => ({
    id,
    desc,
    qty,
    unitPrice,
    accountCode,
  }));
  return { vendorId, currency, fxRate, deliveryDate, attachmentIds, lines };
}

const orZero = (figure?: number) => (figure !== undefined && Number.isFinite(figure) ? figure : 0);

/** A figure that is blank or half typed counts as nothing. */
export function runningTotal(lines: readonly TypedLine[], currency: string): number {
  const priced = lines.map(({ qty, unitPrice }) => ({ qty: orZero(qty), unitPrice: orZero(unitPrice) }));
  return toAmount(linesTotal(priced, currency), currency);
}
