import type { Reason } from './fields.ts';
import { sumQty } from './money.ts';
import type { GoodsReceiptBody, OrderLine, OrderStatus } from './orders.ts';

type ReceivableLine = Pick<OrderLine, 'id' | 'desc' | 'qty' | 'receivedQty'>;

/** Approved, and neither closed nor cancelled. */
export const OPEN_ORDER_STATUSES: readonly OrderStatus[] = ['approved', 'sent', 'partially_received', 'received'];
export const isOpenOrder = (status: OrderStatus) => OPEN_ORDER_STATUSES.includes(status);

export const outstandingQty = (line: ReceivableLine) => sumQty([line.qty, -line.receivedQty]);
export const hasActivity = (line: OrderLine) => line.receivedQty > 0 || line.billedQty > 0;
export const isFulfilled = (lines: readonly OrderLine[]) =>
  lines.every((line) => line.receivedQty >= line.qty && line.billedQty >= line.qty);

/** The status of an approved PO, from what has arrived. */
export function deliveryStatus(lines: readonly ReceivableLine[], wasSent = false): OrderStatus {
  if (lines.every((line) => line.receivedQty >= line.qty)) return 'received';
  if (lines.some((line) => line.receivedQty > 0)) return 'partially_received';
  return wasSent ? 'sent' : 'approved';
}

/** Why a delivery or return cannot be recorded. Net received stays between 0 and ordered. */
export function goodsReceiptFaults(
  ordered: readonly ReceivableLine[],
  { lines, reason }: Pick<GoodsReceiptBody, 'lines' | 'reason'>,
): Reason[] {
  const faults = lines.flatMap(({ poLineId }, index): Reason[] => {
    const line = ordered.find(({ id }) => id === poLineId);
    if (!line) return [{ code: 'not_on_po', field: `lines.${index}.poLineId`, message: 'This line is not on the PO.' }];
    const moved = lines.filter((entry) => entry.poLineId === poLineId).map(({ qty }) => qty);
    const net = sumQty([line.receivedQty, ...moved]);
    if (net >= 0 && net <= line.qty) return [];
    const message =
      net < 0
        ? `Only ${line.receivedQty} received, so no more can go back.`
        : `Only ${outstandingQty(line)} of ${line.qty} still to come. To take more, revise the PO.`;
    return [{ code: 'over_receipt', field: `lines.${index}.qty`, message }];
  });
  if (lines.every(({ qty }) => qty === 0))
    faults.push({ code: 'required', field: 'lines', message: 'Enter a quantity for at least one line.' });
  if (!reason && lines.some(({ qty }) => qty < 0))
    faults.push({ code: 'reason_required', field: 'reason', message: 'Say why the goods go back.' });
  return faults;
}

/** A revision never goes below what is received or billed. */
export function revisionFaults(
  current: readonly OrderLine[],
  revised: readonly { id?: string; qty: number }[],
): Reason[] {
  return current.filter(hasActivity).flatMap((line): Reason[] => {
    // An invoice for more than was ordered must not force the order up.
    const floor = Math.min(line.qty, Math.max(line.receivedQty, line.billedQty));
    const index = revised.findIndex(({ id }) => id === line.id);
    const kept = revised[index];
    if (!kept)
      return [{ code: 'has_activity', field: 'lines', message: `Keep “${line.desc}”: it is received or billed.` }];
    if (kept.qty >= floor) return [];
    const message = `Keep at least ${floor}, which is already received or billed.`;
    return [{ code: 'has_activity', field: `lines.${index}.qty`, message }];
  });
}
