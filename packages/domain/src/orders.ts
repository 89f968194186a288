import * as z from 'zod';
import { approvableSchema, personSchema } from './approvals.ts';
import {
  commaList,
  currencyCode,
  dayText,
  idText,
  longText,
  MAX_FILES,
  MAX_LINES,
  pageQuery,
  priceFigure,
  qtyFigure,
  rateFigure,
  shortText,
  signedQty,
  versionNumber,
} from './fields.ts';
import { dispatchSchema } from './portal.ts';

export const ORDER_STATUSES = [
  'draft',
  'pending',
  'approved',
  'sent',
  'partially_received',
  'received',
  'closed',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

const orderLineBody = z.object({
  id: idText.optional(),
  desc: longText.min(1, 'Describe this line.'),
  qty: qtyFigure,
  unitPrice: priceFigure.nonnegative('Enter 0 or more.'),
  accountCode: shortText.nullish(),
});

/** POST /purchase-orders */
export const orderBody = z.object({
  vendorId: idText,
  currency: currencyCode,
  fxRate: rateFigure.nullish(),
  deliveryDate: dayText,
  lines: z.array(orderLineBody).min(1, 'Add at least one line.').max(MAX_LINES),
  attachmentIds: z.array(idText).max(MAX_FILES).optional(),
});
export type OrderBody = z.infer<typeof orderBody>;
/** PATCH /purchase-orders/:id */
export const orderPatch = orderBody.partial().extend({ version: versionNumber });
/** GET /purchase-orders, newest first. Employees get only the POs that are open for receiving. */
export const orderQuery = pageQuery.extend({
  status: commaList(ORDER_STATUSES).optional(),
  q: shortText.optional(),
  vendorId: idText.optional(),
});

export const orderLineSchema = z.object({
  id: z.string(),
  desc: z.string(),
  qty: z.number(),
  unitPrice: z.number(),
  accountCode: z.string().nullable(),
  receivedQty: z.number(),
  billedQty: z.number(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;
/** A line as it was ordered, without what has happened to it since. */
export type OrderedLine = Omit<OrderLine, 'receivedQty' | 'billedQty'>;

export const orderSchema = approvableSchema.extend({
  number: z.string(),
  revision: z.number(),
  vendorId: z.string(),
  vendorName: z.string(),
  /** `paidQty` is what is on invoices that are settled in full. */
  lines: z.array(orderLineSchema.extend({ paidQty: z.number() })),
  total: z.number(),
  currency: z.string(),
  fxRate: z.number().nullable(),
  status: z.enum(ORDER_STATUSES),
  deliveryDate: z.string(),
  attachmentIds: z.array(z.string()),
  ...dispatchSchema.shape,
});
export type PurchaseOrder = z.infer<typeof orderSchema>;

/** POST /goods-receipts. A negative quantity is a return, and needs a reason. */
export const goodsReceiptBody = z.object({
  poId: idText,
  lines: z
    .array(z.object({ poLineId: idText, qty: signedQty }))
    .min(1, 'Enter a quantity.')
    .max(MAX_LINES),
  photoId: idText.nullish(),
  reason: longText.nullish(),
});
export type GoodsReceiptBody = z.infer<typeof goodsReceiptBody>;
/** GET /goods-receipts */
export const goodsReceiptQuery = pageQuery.extend({ poId: idText.optional() });

export const goodsReceiptSchema = z.object({
  id: z.string(),
  poId: z.string(),
  lines: z.array(z.object({ poLineId: z.string(), qty: z.number() })),
  photoId: z.string().nullable(),
  reason: z.string().nullable(),
  receivedBy: z.string(),
  receiver: personSchema,
  receivedAt: z.string(),
});
export type GoodsReceipt = z.infer<typeof goodsReceiptSchema>;
