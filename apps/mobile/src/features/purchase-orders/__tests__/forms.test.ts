import type { PurchaseOrder } from '@payables/domain';
import { goodsFormSchema, toGoodsReceiptBody, type GoodsForm } from '../goodsForm';
import { runningTotal } from '../orderForm';

const order = { id: 'po', lines: [{ id: 'oak', desc: 'Oak', qty: 10, receivedQty: 6 }] } as PurchaseOrder;
const entry = (direction: GoodsForm['direction'], qty?: number, reason = ''): GoodsForm => ({
  direction,
  lines: [{ poLineId: 'oak', qty }],
  reason,
});
const faultsAt = (form: GoodsForm) =>
  goodsFormSchema(order)
    .safeParse(form)
    .error?.issues.map(({ path }) => path.join('.'));

test('the running total is exact and skips half-typed lines', () => {
  expect(runningTotal([{ qty: 3, unitPrice: 0.1 }, { qty: 1 }, { qty: NaN, unitPrice: 4 }], 'USD')).toBe(0.3);
});

test('a return is typed without a sign and sent with one', () => {
  expect(toGoodsReceiptBody('po', entry('return', 2, 'Warped')).lines).toEqual([{ poLineId: 'oak', qty: -2 }]);
});

test('each fault of a goods receipt lands on its field', () => {
  expect(faultsAt(entry('receive', 4))).toBeUndefined();
  expect(faultsAt(entry('receive', 5))).toEqual(['lines.0.qty']);
  expect(faultsAt(entry('receive'))).toEqual(['lines']);
  expect(faultsAt(entry('return', 1))).toEqual(['reason']);
  expect(faultsAt(entry('return', 7, 'Warped'))).toEqual(['lines.0.qty']);
});
