import * as z from 'zod';
import { matchStatus, approvableSchema, warningSchema } from './approvals.ts';
import {
  amountFigure,
  commaList,
  currencyCode,
  dayText,
  idText,
  longText,
  MAX_FILES,
  MAX_LINES,
  pageOf,
  pageQuery,
  priceFigure,
  qtyFigure,
  rateFigure,
  reasonSchema,
  shortText,
  versionNumber,
  listTotals,
} from './fields.ts';
import { arrivalSchema } from './intake.ts';

export const INVOICE_STATUSES = [
  'draft',
  'pending_approval',
  'approved',
  'rejected',
  'scheduled',
  'paid',
  'void',
] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];
/** Invoices that count: they are owed, reserve received goods and hold their number. */
export const LIVE_STATUSES: readonly InvoiceStatus[] = ['pending_approval', 'approved', 'scheduled', 'paid'];
export const isLive = (status: InvoiceStatus) => LIVE_STATUSES.includes(status);

const kind = z.enum(['invoice', 'credit_note']);
export type InvoiceKind = z.infer<typeof kind>;

const invoiceLineBody = z.object({
  id: idText.optional(),
  desc: longText.default(''),
  qty: qtyFigure,
  unitPrice: priceFigure,
  poLineId: idText.nullish(),
  accountCode: shortText.nullish(),
});

/** POST /invoices → a draft, which may be incomplete. DELETE /invoices/:id removes one that was never submitted. */
export const invoiceBody = z
  .object({
    kind,
    vendorId: idText.nullable(),
    number: shortText.nullable(),
    issueDate: dayText.nullable(),
    dueDate: dayText.nullable(),
    currency: currencyCode.nullable(),
    fxRate: rateFigure.nullable(),
    lines: z.array(invoiceLineBody).max(MAX_LINES),
    tax: amountFigure.nullable(),
    total: amountFigure.nullable(),
    poId: idText.nullable(),
    imageId: idText.nullable(),
    /** Pages after the first. */
    extraImageIds: z.array(idText).max(MAX_FILES),
    /** The bank account printed on the invoice, only ever compared with the vendor's. */
    iban: shortText.nullable(),
  })
  .partial();
export type InvoiceBody = z.infer<typeof invoiceBody>;
/** PATCH /invoices/:id */
export const invoicePatch = invoiceBody.extend({ version: versionNumber });
/** POST /invoices/:id/credits. POST /invoices/:id/credits/:creditId/undo `{reason}` takes one back. */
export const creditBody = z.object({ creditNoteId: idText, amount: amountFigure.positive('Enter an amount above 0.') });

/** GET /invoices. Newest first; with `owed` by due date; with `matchStatus=exception` by money at stake, then age. */
export const invoiceQuery = pageQuery.extend({
  status: commaList(INVOICE_STATUSES).optional(),
  q: shortText.optional(),
  kind: kind.optional(),
  vendorId: idText.optional(),
  poId: idText.optional(),
  matchStatus: matchStatus.optional(),
  /** Only live invoices with an unpaid balance. */
  owed: z.literal('true').optional(),
  dueFrom: dayText.optional(),
  dueTo: dayText.optional(),
});
export type InvoiceQuery = z.infer<typeof invoiceQuery>;

export const exceptionSchema = z.object({
  code: z.enum(['quantity', 'price', 'not_on_po', 'tax']),
  message: z.string(),
  atStake: z.number(),
});
export type MatchException = z.infer<typeof exceptionSchema>;

export const lineMatchSchema = z.object({
  reasons: z.array(exceptionSchema),
  /** Null where the line is linked to no PO line. */
  po: z
    .object({
      desc: z.string(),
      orderedQty: z.number(),
      receivedQty: z.number(),
      billedBeforeQty: z.number(),
      unitPrice: z.number(),
      priceDifference: z.number(),
    })
    .nullable(),
});
export type LineMatch = z.infer<typeof lineMatchSchema>;

export const invoiceLineSchema = z.object({
  id: z.string(),
  desc: z.string(),
  qty: z.number(),
  unitPrice: z.number(),
  poLineId: z.string().nullable(),
  accountCode: z.string().nullable(),
  match: lineMatchSchema,
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;
export type BilledLine = Omit<InvoiceLine, 'match'>;

/** Also POST /invoices/:id/void `{reason}` and POST /invoices/:id/request-receipt. */
export const invoiceSchema = approvableSchema.extend({
  kind,
  vendorId: z.string().nullable(),
  vendorName: z.string().nullable(),
  number: z.string().nullable(),
  issueDate: z.string().nullable(),
  dueDate: z.string().nullable(),
  currency: z.string(),
  fxRate: z.number().nullable(),
  lines: z.array(invoiceLineSchema),
  tax: z.number(),
  total: z.number(),
  poId: z.string().nullable(),
  poNumber: z.string().nullable(),
  imageId: z.string().nullable(),
  extraImageIds: z.array(z.string()),
  status: z.enum(INVOICE_STATUSES),
  matchStatus,
  exceptions: z.array(z.string()),
  /** Exceptions of the whole invoice rather than of a line. */
  invoiceExceptions: z.array(exceptionSchema),
  atStake: z.number(),
  /** Has exceptions that no override covers, so approving needs `overrideReason`. */
  needsOverride: z.boolean(),
  /** Approved, but an exception has appeared since. */
  onHold: z.boolean(),
  balance: z.number(),
  baseBalance: z.number(),
  available: z.number(),
  /** Credit applied to this invoice, or from this credit note. `invoiceId` is the other document. */
  credits: z.array(
    z.object({ id: z.string(), invoiceId: z.string(), number: z.string(), amount: z.number(), at: z.string() }),
  ),
  /** Null for an invoice that a person entered. */
  arrival: arrivalSchema.nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** `totals` covers all pages, in base currency, and comes with the first page of an `owed` list. */
export const invoicePage = pageOf(invoiceSchema).extend({
  totals: listTotals.nullable(),
});
export type InvoicePage = z.infer<typeof invoicePage>;

/** POST /invoices/check: what submitting this form would find. Stores nothing. */
export const invoiceCheckBody = invoiceBody.extend({ id: idText.optional() });
export const invoiceCheckSchema = z.object({
  matchStatus,
  lines: z.array(lineMatchSchema),
  exceptions: z.array(z.string()),
  warnings: z.array(warningSchema),
  /** What would refuse the submit, such as `duplicate` or `total_mismatch`. */
  blockers: z.array(reasonSchema),
});
export type InvoiceCheck = z.infer<typeof invoiceCheckSchema>;
