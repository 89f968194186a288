import { convertMoney, linesTotal, sumQty } from '@payables/domain';
import { fromJson, toJson } from '#platform/database/json';
import type { OrderRow } from '#platform/database/tables/index';
import { newId } from '#platform/ids';
import type { CompanyTx } from '#platform/write';
import { notBefore, STILL_STANDING } from './standing.ts';

/** Records what the PO has received and not been invoiced for, where that has changed. */
export async function postAccrual(tx: CompanyTx, order: OrderRow, on = tx.today) {
  const { id: poId, vendorId, number, currency } = order;
  const [received, billed] = [fromJson(order.received), fromJson(order.billed)];
  const lines = (order.approvedLines ? fromJson(order.approvedLines) : [])
    .map(({ id, desc, unitPrice }) => ({ desc, qty: sumQty([received[id] ?? 0, -(billed[id] ?? 0)]), unitPrice }))
    .filter(({ qty }) => qty > 0);
  const standing = await tx.db
    .selectFrom('accruals')
    .select(['id', 'day', 'lines'])
    .where('poId', '=', poId)
    .where('standsUntil', '=', STILL_STANDING)
    .executeTakeFirst();
  if (toJson(lines) === (standing?.lines ?? toJson([]))) return;

  const day = notBefore(on, standing);
  if (standing) await tx.db.updateTable('accruals').set({ standsUntil: day }).where('id', '=', standing.id).execute();
  if (lines.length === 0) return;
  const amount = linesTotal(lines, currency);
  const baseAmount = convertMoney(amount, currency, order.fxRate ?? 1, tx.company.baseCurrency);
  const accrual = { poId, vendorId, number, currency, amount, baseAmount, day, standsUntil: STILL_STANDING };
  await tx.db
    .insertInto('accruals')
    .values({ ...accrual, id: newId(), lines: toJson(lines) })
    .execute();
}
