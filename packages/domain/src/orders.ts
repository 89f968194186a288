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
  deliveryAddress: longText.max(300, 'Use at most 300 characters.').nullish(),
  /** Printed on the PO. */
  vendorNote: longText.max(2000, 'Use at most 2000 characters.').nullish(),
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
  /** Goods are still to come; for `late`, after their date. */
  delivery: z.enum(['awaited', 'late']).optional(),
});
/** PUT /purchase-orders/:id/attachments/:receiptId */
export const sharingBody = z.object({ shared: z.boolean() });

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

/** What a revision fixes between buyer and vendor. */
export interface OrderTerms {
  deliveryDate: string;
  deliveryAddress: string | null;
  vendorNote: string | null;
  lines: OrderedLine[];
}

/** `from` is null for what was added, and `to` for what was removed. */
const orderChangeSchema = z.object({ what: z.string(), from: z.string().nullable(), to: z.string().nullable() });
export type OrderChange = z.infer<typeof orderChangeSchema>;

/** `paidQty` is what is on invoices that are settled in full. */
const followedLines = z.array(orderLineSchema.extend({ paidQty: z.number() }));

export const orderSchema = approvableSchema.extend({
  number: z.string(),
  revision: z.number(),
  vendorId: z.string(),
  vendorName: z.string(),
  lines: followedLines,
  total: z.number(),
  currency: z.string(),
  fxRate: z.number().nullable(),
  status: z.enum(ORDER_STATUSES),
  deliveryDate: z.string(),
  /** The approved delivery date while goods are still to come, and null otherwise. */
  awaitedBy: z.string().nullable(),
  deliveryAddress: z.string().nullable(),
  vendorNote: z.string().nullable(),
  /** Against the revision before. */
  changes: z.array(orderChangeSchema),
  /** Only while a revision waits: the last approved lines, which goods are received against. */
  linesInForce: followedLines.optional(),
  attachmentIds: z.array(z.string()),
  /** The attachments that the vendor can open. */
  sharedAttachmentIds: z.array(z.string()),
  ...dispatchSchema.shape,
});
export type PurchaseOrder = z.infer<typeof orderSchema>;

/** GET /purchase-orders/suggestions */
export const suggestionQuery = z.object({ vendorId: idText.optional() });
export const suggestionsSchema = z.object({
  lines: z.array(
    orderLineSchema
      .pick({ desc: true, qty: true, unitPrice: true, accountCode: true })
      .extend({ currency: z.string(), orderedAt: z.string() }),
  ),
  deliveryAddress: z.string().nullable(),
});
export type OrderSuggestions = z.infer<typeof suggestionsSchema>;

/** GET /purchase-orders/:id/timeline, oldest first. `kind` is such as `opened`, `invoiced` or `payment_paid`. */
export const timelineSchema = z.object({
  items: z.array(z.object({ id: z.string(), at: z.string(), kind: z.string(), summary: z.string() })),
});
export type OrderEvent = z.infer<typeof timelineSchema>['items'][number];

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
