import * as z from 'zod';
import { idText } from './fields.ts';

/** POST /media (multipart `file`). GET /media/:fileKey/pages/:page draws any page as a JPEG. */
export const mediaSchema = z.object({ fileKey: z.string(), mediaType: z.string(), size: z.number() });
export type Media = z.infer<typeof mediaSchema>;
/** GET /media/:fileKey/info. `pageCount` is null for a file that cannot be opened. */
export const mediaInfoSchema = mediaSchema.extend({ pageCount: z.number().nullable() });
export type MediaInfo = z.infer<typeof mediaInfoSchema>;

/** POST /invoices/extract and POST /receipts/extract. An unreadable file is a 422 that says why. */
export const extractBody = z.object({ fileKey: idText });

const evidence = z.record(
  z.string(),
  z.object({
    sure: z.boolean(),
    /** From 1. */
    page: z.number().optional(),
    /** In fractions of the page. */
    box: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }).optional(),
  }),
);

export const invoiceReadingSchema = z
  .object({
    kind: z.enum(['invoice', 'credit_note']),
    vendorName: z.string(),
    vendorId: z.string(),
    number: z.string(),
    issueDate: z.string(),
    dueDate: z.string(),
    currency: z.string(),
    tax: z.number(),
    total: z.number(),
    /** Only where the document says that some of the total, or all, has been paid. */
    amountDue: z.number(),
    poNumber: z.string(),
    poId: z.string(),
    iban: z.string(),
    pageCount: z.number(),
    /** For each page, the quarter turns clockwise that stand it upright. Only where one needs turning. */
    turns: z.array(z.number()),
    /** Pages of a long scan that there was no time for, from 1. Asking again reads on from there. */
    unreadPages: z.array(z.number()),
    lines: z.array(
      z.object({ desc: z.string(), qty: z.number(), unitPrice: z.number(), poLineId: z.string().optional() }),
    ),
  })
  .partial()
  .extend({ evidence });
export type InvoiceReading = z.infer<typeof invoiceReadingSchema>;

/** Asks for a long scan again for as long as each answer leaves fewer pages unread. */
export async function readOn<Answer>(ask: () => Promise<Answer>, unreadIn: (answer: Answer) => number[] | undefined) {
  for (let left = Infinity; ;) {
    const answer = await ask();
    const unread = unreadIn(answer)?.length ?? 0;
    if (unread === 0 || unread >= left) return answer;
    left = unread;
  }
}

export const receiptReadingSchema = z
  .object({ merchant: z.string(), date: z.string(), amount: z.number(), currency: z.string() })
  .partial()
  .extend({ evidence });
export type ReceiptReading = z.infer<typeof receiptReadingSchema>;
