import * as z from 'zod';
import { approvableSchema } from './approvals.ts';
import {
  amountFigure,
  currencyCode,
  dayText,
  idText,
  MAX_FILES,
  nameText,
  pageQuery,
  rateFigure,
  shortText,
  versionNumber,
} from './fields.ts';

/** PATCH /receipts/:id */
export const receiptPatch = z
  .object({
    merchant: shortText.nullable(),
    amount: amountFigure.nullable(),
    currency: currencyCode.nullable(),
    date: dayText.nullable(),
    paidByCard: z.boolean(),
  })
  .partial();
/** POST /receipts */
export const receiptBody = receiptPatch.extend({ fileKey: idText });
/** GET /receipts: the caller's own, newest first. */
export const receiptQuery = pageQuery.extend({ filter: z.enum(['unassigned', 'attached']).optional() });

export const receiptSchema = z.object({
  id: z.string(),
  userId: z.string(),
  fileKey: z.string(),
  merchant: z.string().nullable(),
  amount: z.number().nullable(),
  /** Null where it was neither read nor entered. */
  currency: z.string().nullable(),
  date: z.string().nullable(),
  paidByCard: z.boolean(),
  linkedTo: z.object({ type: z.enum(['purchase_order', 'expense']), id: z.string() }).nullable(),
  createdAt: z.string(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const EXPENSE_STATUSES = ['draft', 'pending', 'approved', 'rejected', 'reimbursed'] as const;
export type ExpenseStatus = (typeof EXPENSE_STATUSES)[number];
const paidBy = z.enum(['personal', 'company_card']);

/** POST /expenses */
export const expenseBody = z.object({
  category: nameText,
  amount: amountFigure.positive('Enter an amount above 0.'),
  currency: currencyCode,
  fxRate: rateFigure.nullish(),
  date: dayText,
  paidBy,
  receiptIds: z.array(idText).max(MAX_FILES).optional(),
});
export type ExpenseBody = z.infer<typeof expenseBody>;
/** PATCH /expenses/:id */
export const expensePatch = expenseBody.partial().extend({ version: versionNumber });

/** GET /expenses lists the caller's own and, for those who review, everyone's submitted ones. */
export const expenseSchema = approvableSchema.extend({
  userId: z.string(),
  userName: z.string(),
  category: z.string(),
  amount: z.number(),
  currency: z.string(),
  fxRate: z.number().nullable(),
  date: z.string(),
  paidBy,
  receiptIds: z.array(z.string()),
  /** The pictures of `receiptIds`, in the same order. */
  fileKeys: z.array(z.string()),
  /** The card transaction that one of its receipts is paired with. */
  cardTxnId: z.string().nullable(),
  /** The pay date of its latest payment that is made or on its way. An employee cannot see the payment itself. */
  payDate: z.string().nullable(),
  status: z.enum(EXPENSE_STATUSES),
});
export type Expense = z.infer<typeof expenseSchema>;
