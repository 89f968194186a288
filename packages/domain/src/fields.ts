// The building blocks of every request and record.
import Big from 'big.js';
import * as z from 'zod';
import { isCurrency, MAX_TOTAL } from './money.ts';

export const MAX_LINES = 500;
export const MAX_FILES = 20;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

const text = (limit: number) =>
  z
    .string('Fill this in.')
    .trim()
    .max(limit, `Use at most ${limit} characters.`)
    .refine((value) => !value.includes('\0'), 'Remove the null character.');

export const shortText = text(200);
export const longText = text(5000);
export const nameText = shortText.min(1, 'Fill this in.');
export const reasonText = longText.min(1, 'Give a reason.');
export const idText = z.string('Choose one.').regex(/^[\w-]{1,200}$/, 'Choose one.');
export const emailText = shortText.toLowerCase().pipe(z.email('Enter an email address, such as name@company.com.'));
export const currencyCode = z.string('Choose a currency.').refine(isCurrency, 'Use a currency code such as USD.');
export const countryCode = z.string('Choose a country.').regex(/^[A-Z]{2}$/, 'Use a country code such as US.');
export const dayText = z.iso
  .date('Enter a date.')
  .refine((day) => day >= '1900' && day < '3000', 'Check the year of this date.');

const figure = (decimals: number) =>
  z
    .number('Enter a number.')
    .min(-MAX_TOTAL, 'This figure is too large.')
    .max(MAX_TOTAL, 'This figure is too large.')
    .refine((value) => new Big(value).round(decimals).eq(value), `Use at most ${decimals} decimals.`)
    .refine((value) => new Big(value).c.length <= 15, 'Use at most 15 digits.');

export const signedQty = figure(4);
export const qtyFigure = signedQty.positive('Enter a quantity above 0.');
export const priceFigure = figure(6);
export const signedAmount = figure(3);
export const amountFigure = signedAmount.nonnegative('Enter 0 or more.');
export const rateFigure = figure(10).positive('Enter a rate above 0.');
export const percentFigure = figure(2).min(0, 'Enter 0 or more.').max(100, 'Enter 100 or less.');
export const versionNumber = z.int('Send the version that you last read.');

export const reasonSchema = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });
/** Why something is refused. `field` is a dotted path, such as `lines.0.qty`. */
export type Reason = z.infer<typeof reasonSchema>;

export const errorSchema = z.object({ message: z.string(), reasons: z.array(reasonSchema) });
export const reasonBody = z.object({ reason: reasonText });

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: text(1000).optional(),
});
export type PageQuery = z.infer<typeof pageQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export interface ListPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** What all the pages of a list come to. */
export const listTotals = z.object({ count: z.number(), amount: z.number(), currency: z.string() });
export type TotalledPage<Item> = ListPage<Item> & { totals: z.infer<typeof listTotals> | null };

/** A query parameter such as `status=draft,rejected`. */
export const commaList = <const Value extends string>(values: readonly Value[]) =>
  z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.enum(values)).max(values.length));

/** Lower case without accents, for searching alike on every database. */
export const foldText = (value: string) =>
  value
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** What importing a file did, or would do. `skipped` rows are on file already; each row left out is listed. */
export const importResultSchema = z.object({
  imported: z.number(),
  skipped: z.number(),
  leftOut: z.array(z.object({ row: z.number(), text: z.string() })),
});
export type ImportResult = z.infer<typeof importResultSchema>;
