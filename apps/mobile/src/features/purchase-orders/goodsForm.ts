import {
  goodsReceiptBody,
  goodsReceiptFaults,
  signedQty,
  type GoodsReceiptBody,
  type PurchaseOrder,
} from '@payables/domain';
import * as z from 'zod';

export type Direction = 'receive' | 'return';

// Quantities are typed without a sign in both directions, one for each PO line; a blank is none.
const typedEntry = goodsReceiptBody.pick({ photoId: true, reason: true }).extend({
  direction: z.enum(['receive', 'return']),
  lines: z.array(z.object({ poLineId: z.string(), qty: signedQty.nonnegative('Enter 0 or more.').nullish() })),
});
export type GoodsForm = z.infer<typeof typedEntry>;

export const blankLines = (order: PurchaseOrder) => order.lines.map(({ id }) => ({ poLineId: id, qty: null }));

/** Keeps blank lines, so that the server's reasons name the same places as the form's fields. */
export const toGoodsReceiptBody = (
  poId: string,
  { direction, lines, photoId, reason }: GoodsForm,
): GoodsReceiptBody => ({
  poId,
  lines: lines.map(({ poLineId, qty }) => ({ poLineId, qty: qty ? (direction === 'return' ? -qty : qty) : 0 })),
  photoId,
  reason: reason || null,
});

export const goodsFormSchema = (order: PurchaseOrder) =>
  typedEntry.superRefine((form, context) => {
    for (const { field = '', message } of goodsReceiptFaults(order.lines, toGoodsReceiptBody(order.id, form)))
      context.addIssue({ code: 'custom', path: field.split('.'), message });
  });
