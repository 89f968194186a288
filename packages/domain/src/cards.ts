import * as z from 'zod';
import { daysBetween } from './dates.ts';
import { dayText, foldText, idText, importResultSchema, nameText, pageQuery, signedAmount } from './fields.ts';

export const MAX_STATEMENT_ROWS = 50_000;
export const cardDigits = z.string('Enter the last 4 digits.').regex(/^\d{4}$/, 'Enter the last 4 digits.');

/** POST /card-transactions. The amount is positive for money spent. */
export const cardEntryBody = z.object({
  cardLast4: cardDigits,
  date: dayText,
  merchant: nameText,
  amount: signedAmount,
});
export type CardEntry = z.infer<typeof cardEntryBody>;

export const cardTransactionSchema = z.object({
  id: z.string(),
  cardLast4: z.string(),
  date: z.string(),
  merchant: z.string(),
  amount: z.number(),
  currency: z.string(),
  receiptId: z.string().nullable(),
  reconciled: z.boolean(),
  /** In a list: a free receipt is suggested for it. */
  hasSuggestion: z.boolean().optional(),
});
export type CardTransaction = z.infer<typeof cardTransactionSchema>;
export const cardQuery = pageQuery.extend({ filter: z.enum(['unpaired', 'paired']).optional() });

/** What a person tells us where a statement cannot. */
export const statementChoices = z.object({
  dateOrder: z.enum(['day_first', 'month_first']).optional(),
  decimalMark: z.enum(['point', 'comma']).optional(),
  spending: z.enum(['positive', 'negative']).optional(),
});
export type StatementChoices = z.infer<typeof statementChoices>;

/** POST /card-transactions/import and /preview: the multipart fields that come before `file`. */
export const statementFields = statementChoices.extend({ cardLast4: cardDigits });
export type StatementFields = z.infer<typeof statementFields>;

const statementRow = z.object({ date: z.string(), merchant: z.string(), amount: z.number(), currency: z.string() });
export type StatementRow = z.infer<typeof statementRow>;

export const statementResultSchema = importResultSchema.extend({
  firstRows: z.array(statementRow),
  /** Of every row that was read, new or not, to hold against the printed statement. */
  period: z.object({ from: z.string(), to: z.string() }),
  totals: z.array(z.object({ currency: z.string(), spent: z.number(), credited: z.number() })),
  /** What this reading rests on that the file itself does not prove. */
  assumed: statementChoices,
});
export type StatementResult = z.infer<typeof statementResultSchema>;

/** POST /card-transactions/:id/pair */
export const pairBody = z.object({ receiptId: idText });

/** GET /card-transactions/:id/receipt */
export const cardReceiptSchema = z.object({
  id: z.string(),
  merchant: z.string().nullable(),
  amount: z.number().nullable(),
  currency: z.string().nullable(),
  date: z.string().nullable(),
  fileKey: z.string(),
  ownerName: z.string(),
});
export type CardReceipt = z.infer<typeof cardReceiptSchema>;

export const pairCandidateSchema = cardReceiptSchema.extend({ suggested: z.boolean() });
export type PairCandidate = z.infer<typeof pairCandidateSchema>;

export const POSTING_DAYS = 5;
const TIP_SHARE = 0.25;
export const SUGGESTED_SCORE = 4;

/** The charge is the receipt's amount, or that with a tip on it. An amount in another currency says nothing. */
export function mayBeFor({ amount, currency }: StatementRow, receipt: CardReceipt) {
  const share = receipt.amount && (receipt.currency ?? currency) === currency ? Math.abs(amount) / receipt.amount : 0;
  return share >= 1 && share <= 1 + TIP_SHARE;
}

/** An equal amount is suggested when the date or merchant agrees; an amount with a tip on it needs both. */
export function pairScore(charge: StatementRow, receipt: CardReceipt) {
  const gap = receipt.date ? Math.abs(daysBetween(receipt.date, charge.date)) : Infinity;
  const words = foldText(receipt.merchant ?? '').match(/\p{L}{4,}/gu) ?? [];
  const forAmount = !mayBeFor(charge, receipt) ? 0 : Math.abs(charge.amount) === receipt.amount ? 3 : 1;
  const forDate = gap <= POSTING_DAYS ? 2 - gap / (2 * POSTING_DAYS) : 0;
  const forMerchant = words.some((word) => foldText(charge.merchant).includes(word)) ? 1.5 : 0;
  return forAmount + forDate + forMerchant;
}
