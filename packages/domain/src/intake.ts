// Invoices that arrive without anyone typing them, and wait in "To review".
import * as z from 'zod';
import { type InvoiceReading, invoiceReadingSchema } from './capture.ts';
import { idText, MAX_FILES, pageOf, shortText } from './fields.ts';

export const ARRIVAL_SOURCES = ['upload', 'mail', 'portal'] as const;
export type ArrivalSource = (typeof ARRIVAL_SOURCES)[number];

/** POST /invoices/intake → one draft, whose pages are these files. It is read in the background. */
export const intakeBody = z.object({
  fileKeys: z.array(idText).min(1, 'Add a file.').max(MAX_FILES),
  fileName: shortText.optional(),
});

export const arrivalSchema = z.object({
  source: z.enum(ARRIVAL_SOURCES),
  /** A colleague's name, a mail address or a vendor's name. A mail address is as the message states it. */
  sender: z.string(),
  fileName: z.string().nullable(),
  /** `typed` came with no file to read. */
  state: z.enum(['waiting', 'reading', 'read', 'failed', 'typed']),
  /** Why it was not read. */
  failure: z.string().nullable(),
  /** Until it is first submitted. */
  toReview: z.boolean(),
});
export type Arrival = z.infer<typeof arrivalSchema>;
export const isBeingRead = ({ state }: Pick<Arrival, 'state'>) => state === 'waiting' || state === 'reading';

const spotSchema = z.object({
  fileKey: z.string(),
  page: z.number(),
  box: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }),
});
/** Where on a file a value was read. */
export type Spot = z.infer<typeof spotSchema>;

export const documentReadingSchema = z.object({
  reading: invoiceReadingSchema,
  spots: z.record(z.string(), spotSchema.optional()),
  turns: z.record(z.string(), invoiceReadingSchema.shape.turns).optional(),
});
export type DocumentReading = z.infer<typeof documentReadingSchema>;
/** By file, how its pages must be turned to stand upright. */
export type PageTurns = NonNullable<DocumentReading['turns']>;

const reviewItemSchema = arrivalSchema.extend({
  /** The draft's. */
  id: z.string(),
  arrivedAt: z.string(),
  imageId: z.string().nullable(),
  /** The vendor, or else the name on the document. */
  vendorName: z.string().nullable(),
  number: z.string().nullable(),
  total: z.number(),
  currency: z.string(),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

/** GET /intake, oldest first. The counts cover all pages. */
export const reviewPage = pageOf(reviewItemSchema).extend({ count: z.number(), beingRead: z.number() });
export type ReviewPage = z.infer<typeof reviewPage>;

/** GET /intake/:id: what was read for a draft, and the draft to review after it. */
export const reviewSchema = z.object({ document: documentReadingSchema.nullable(), nextId: z.string().nullable() });
export type Review = z.infer<typeof reviewSchema>;

/** GET /intake/address. Null where the server reads no mailbox. */
export const intakeAddressSchema = z.object({ address: z.string().nullable() });
export type IntakeAddress = z.infer<typeof intakeAddressSchema>;

const SUMS = ['tax', 'total', 'amountDue'];
const FIELDS = Object.keys(invoiceReadingSchema.shape).filter(
  (name) => !['evidence', 'turns'].includes(name),
) as (keyof InvoiceReading)[];

/** Whether lines and tax make the total, to the cent a line that rounding may cost. */
export const addsUp = ({ lines = [], tax = 0, total = 0 }: Pick<InvoiceReading, 'lines' | 'tax' | 'total'>) =>
  Math.abs(lines.reduce((sum, { qty, unitPrice }) => sum + qty * unitPrice, tax) - total) < 0.01 * lines.length + 0.001;

/**
 * Joins photographed pages. Lines come from all, and the heading from the first page that has it. The sums come from
 * the page whose total the lines bear out, since a page of terms may follow it.
 */
export function joinPages(pages: { fileKey: string; reading: InvoiceReading }[]): DocumentReading {
  const linesTo = (last: number) => pages.slice(0, last + 1).flatMap(({ reading }) => reading.lines ?? []);
  const totalled = pages.filter(({ reading }) => reading.total);
  const balanced = totalled.findLast((page) => addsUp({ ...page.reading, lines: linesTo(pages.indexOf(page)) }));
  // An early page may close with its own sum, which adds up too.
  const isLast = balanced && totalled.every(({ reading }) => (reading.total ?? 0) <= (balanced.reading.total ?? 0));
  const foot = isLast ? balanced : (totalled.at(-1) ?? pages.at(-1));

  const values: Record<string, unknown> = {};
  const evidence: InvoiceReading['evidence'] = {};
  const spots: DocumentReading['spots'] = {};
  for (const name of FIELDS) {
    const page = SUMS.includes(name) ? foot : pages.find(({ reading }) => reading[name] !== undefined);
    if (page?.reading[name] === undefined) continue;
    values[name] = page.reading[name];
    const found = page.reading.evidence[name];
    if (!found) continue;
    evidence[name] = found;
    spots[name] = found.box && { fileKey: page.fileKey, page: found.page ?? 1, box: found.box };
  }
  const lines = pages.flatMap(({ reading }) =>
    (reading.lines ?? []).map((line) => (reading.poId === values.poId ? line : { ...line, poLineId: undefined })),
  );
  if (pages.length > 1 && evidence.lines)
    evidence.lines = { ...evidence.lines, sure: addsUp({ ...foot?.reading, lines }) };
  const turns = Object.fromEntries(pages.map(({ fileKey, reading }) => [fileKey, reading.turns]));
  return { reading: { ...values, lines, evidence }, spots, turns };
}

export const NOTHING_READ = 'No invoice details were found in it.';
export const foundNothing = ({ number, total, vendorName, lines }: InvoiceReading) =>
  !number && !total && !vendorName && !lines?.length;
