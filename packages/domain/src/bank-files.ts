import * as z from 'zod';
import { dayText, idText } from './fields.ts';
import { PAYMENT_STATUSES, releaseBody } from './payments.ts';

/** POST /bank-files. GET /bank-files lists them, and GET /bank-files/:id/content downloads one. */
export const bankFileBody = releaseBody.extend({ sourceAccountId: idText, through: dayText.optional() });
/** GET /bank-files/preview → `{payments}`: what a file made now would hold. */
export const bankFileQuery = bankFileBody.omit({ pin: true });
export const bankFileSchema = z.object({
  id: z.string(),
  sourceAccountId: z.string(),
  fileName: z.string(),
  paymentIds: z.array(z.string()),
  /** How many of its transfers are known to be paid, and to have failed. */
  paidCount: z.number(),
  failedCount: z.number(),
  total: z.number(),
  currency: z.string(),
  createdAt: z.string(),
});
export type BankFile = z.infer<typeof bankFileSchema>;

/** POST /bank-reports (multipart `file`) */
export const bankReportSchema = z.object({
  matched: z.array(
    z.object({ paymentId: z.string(), payeeName: z.string(), status: z.enum(PAYMENT_STATUSES), isNew: z.boolean() }),
  ),
  unmatched: z.array(z.object({ reference: z.string(), why: z.string() })),
});
export type BankReportResult = z.infer<typeof bankReportSchema>;
