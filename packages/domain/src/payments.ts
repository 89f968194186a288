import * as z from 'zod';
import {
  amountFigure,
  commaList,
  currencyCode,
  dayText,
  idText,
  nameText,
  pageOf,
  pageQuery,
  reasonSchema,
  reasonText,
  shortText,
  signedAmount,
  listTotals,
} from './fields.ts';
import { creditBody } from './invoices.ts';
import { mailStateSchema } from './mail.ts';

export const PAYMENT_STATUSES = ['scheduled', 'processing', 'paid', 'failed', 'cancelled'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];
export const RAILS = ['nacha', 'pain001', 'manual', 'stand_in'] as const;
export type Rail = (typeof RAILS)[number];

export const PIN_TRIES = 5;
export const PIN_LOCK_MINUTES = 15;
/** How early a scheduled transfer may enter a bank file. */
export const BANK_NOTICE_DAYS = 5;
/** How far ahead a run of due bills looks. */
export const DUE_SOON_DAYS = 7;
export const MAX_RUN = 500;
/** How many invoices or expenses one payment can cover. */
export const MAX_SOURCES = 200;
/** How long after its pay date a transfer may go unanswered before the payers are told. */
export const ANSWER_DAYS = 3;
/** Due but not with the bank; with the bank but unanswered; failed and not paid again. */
export const PAYMENT_ATTENTIONS = ['unsent', 'unanswered', 'failed'] as const;
export type PaymentAttention = (typeof PAYMENT_ATTENTIONS)[number];
export const ATTENTION_LABELS: Record<PaymentAttention, string> = {
  unsent: 'Not sent yet',
  unanswered: 'No answer yet',
  failed: 'Failed payments',
};

const pin = z.string('Enter your PIN.').regex(/^\d{6}$/, 'A PIN has six digits.');
const password = z.string('Enter your password.').min(1, 'Enter your password.').max(200);
const method = z.enum(['transfer', 'manual']);
const payeeType = z.enum(['vendor', 'employee']);
const sourceType = z.enum(['invoice', 'expense']);

/** PUT /me/pin → the same as GET /me/pin */
export const pinBody = z.object({ password, pin });
export const pinStateSchema = z.object({
  isSet: z.boolean(),
  triesLeft: z.number(),
  lockedUntil: z.string().nullable(),
});
export type PinState = z.infer<typeof pinStateSchema>;

/** PUT /me/bank. Also GET /me/bank, GET /users/:id/bank and POST /users/:id/bank-change/{confirm,decline} `{note, requestedAt?}`. */
export const staffBankBody = z.object({ password, bankCode: shortText.nullish(), accountNumber: nameText });
export const staffBankSchema = z.object({
  userId: z.string(),
  userName: z.string(),
  bankCode: z.string().nullable(),
  /** Masked. */
  accountNumber: z.string().nullable(),
  bankChange: z
    .object({
      bankCode: z.string().nullable(),
      accountNumber: z.string(),
      requestedAt: z.string(),
      canConfirm: z.boolean(),
      canDecline: z.boolean(),
    })
    .nullable(),
});
export type StaffBank = z.infer<typeof staffBankSchema>;

/** POST /source-accounts; GET /source-accounts lists them. `stand_in` exists in the demo only. */
export const sourceAccountBody = z.object({
  name: nameText,
  currency: currencyCode,
  rail: z.enum(RAILS, 'Choose how this account pays.'),
  bankCode: shortText.nullish(),
  accountNumber: shortText.nullish(),
  /** The company id that the bank gave for ACH files. */
  originatorId: shortText.regex(/^[A-Za-z0-9]{0,10}$/, 'Use up to 10 letters and digits.').nullish(),
  balance: signedAmount.nullish(),
});
export type SourceAccountBody = z.infer<typeof sourceAccountBody>;
/** PATCH /source-accounts/:id. A new balance is dated today. The masked number, sent back, keeps the one on file. */
export const sourceAccountPatch = sourceAccountBody
  .pick({ name: true, bankCode: true, accountNumber: true, originatorId: true })
  .extend({ balance: signedAmount, isMain: z.literal(true) })
  .partial();
export type SourceAccountPatch = z.infer<typeof sourceAccountPatch>;
export const sourceAccountSchema = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  rail: z.enum(RAILS),
  bankCode: z.string().nullable(),
  /** Masked. */
  accountNumber: z.string().nullable(),
  originatorId: z.string().nullable(),
  balance: z.number(),
  balanceDate: z.string(),
  /** Offered first for bills in its currency, and taken by the forecast to pay those not yet scheduled. */
  isMain: z.boolean(),
  /** The balance, less the live payments made since it was entered. */
  projectedBalance: z.number(),
});
export type SourceAccount = z.infer<typeof sourceAccountSchema>;

const offer = z.object({ amount: z.number(), percent: z.number(), until: z.string() });

/** GET /payables: approved invoices by due date; the first page also has the approved personal expenses. */
export const payableSchema = z.object({
  id: z.string(),
  sourceType,
  label: z.string(),
  payeeType,
  payeeId: z.string(),
  payeeName: z.string(),
  /** Masked. */
  payeeAccount: z.string().nullable(),
  currency: z.string(),
  dueDate: z.string(),
  available: z.number(),
  /** What paying in full by `until` saves. */
  discount: offer.nullable(),
  /** A discount whose last day has passed. Only a manual payment made by then can still claim it. */
  pastDiscount: offer.nullable(),
  /** The vendor's approved credit notes in this currency, oldest first. */
  creditNotes: z.array(z.object({ id: z.string(), label: z.string(), available: z.number() })),
  /** The kinds of source account whose transfers reach the payee. */
  rails: z.array(z.enum(RAILS)),
  /** Why it cannot be paid at all. */
  obstacle: reasonSchema.nullable(),
  /** Why it cannot be paid by transfer. */
  transferObstacle: reasonSchema.nullable(),
});
export type Payable = z.infer<typeof payableSchema>;
export const payablePage = pageOf(payableSchema);

export const paymentOrderSchema = z.object({
  sourceIds: z.array(idText).min(1, 'Choose what to pay.').max(MAX_SOURCES),
  /** The cash sent, after any discount. */
  amount: amountFigure.positive('Enter an amount above 0.'),
  method,
  payDate: dayText,
  sourceAccountId: idText,
  takeDiscount: z.boolean().optional(),
  /** For a manual payment. */
  chequeNumber: shortText.nullish(),
  paidOn: dayText.nullish(),
});
export type PaymentOrder = z.infer<typeof paymentOrderSchema>;
/** POST /payments */
export const paymentBody = paymentOrderSchema.extend({ pin });
/** POST /payment-runs → `{payments}`, all or none. A refusal's fields start with `payments.<index>`. */
export const paymentRunBody = z
  .object({
    payments: z.array(paymentOrderSchema).max(MAX_RUN),
    /** Applied before the payments. */
    credits: z
      .array(creditBody.extend({ invoiceId: idText }))
      .max(MAX_RUN)
      .optional(),
    pin,
  })
  .refine(({ payments, credits }) => payments.length > 0 || !!credits?.length, {
    path: ['payments'],
    message: 'Choose what to pay.',
  });
export type PaymentRun = Omit<z.infer<typeof paymentRunBody>, 'pin'>;
/** POST /payments/:id/release. POST /payments/:id/cancel takes `{reason}`. */
export const releaseBody = z.object({ pin });
/** POST /payments/:id/resolve */
export const resolveBody = z.object({ outcome: z.enum(['paid', 'failed']), note: reasonText, pin });
/** GET /payments, newest first; the scheduled ones alone, soonest first */
export const paymentQuery = pageQuery.extend({
  status: commaList(PAYMENT_STATUSES).optional(),
  sourceId: idText.optional(),
  bankFileId: idText.optional(),
  attention: z.enum(PAYMENT_ATTENTIONS).optional(),
  /** Part of the payee's name. */
  q: shortText.optional(),
});
export type PaymentFilter = Omit<z.infer<typeof paymentQuery>, 'limit' | 'cursor'>;

/** GET /payments/attention, in the base currency */
export const attentionSchema = z.record(
  z.enum(PAYMENT_ATTENTIONS),
  z.object({ count: z.number(), amount: z.number() }),
);
export type AttentionTotals = z.infer<typeof attentionSchema>;

export const paymentEventSchema = z.object({ id: z.string(), type: z.string(), at: z.string(), summary: z.string() });
export type PaymentEvent = z.infer<typeof paymentEventSchema>;

export const paymentSchema = z.object({
  id: z.string(),
  payeeType,
  payeeId: z.string(),
  payeeName: z.string(),
  payeeAccount: z.string().nullable(),
  sourceIds: z.array(z.string()),
  allocations: z.array(
    z.object({
      sourceId: z.string(),
      sourceType,
      label: z.string(),
      amount: z.number(),
      discount: z.number(),
      discountUntil: z.string().nullable(),
    }),
  ),
  amount: z.number(),
  baseAmount: z.number(),
  currency: z.string(),
  method,
  payDate: z.string(),
  paidOn: z.string().nullable(),
  chequeNumber: z.string().nullable(),
  sourceAccountId: z.string(),
  status: z.enum(PAYMENT_STATUSES),
  providerRef: z.string().nullable(),
  bankFileId: z.string().nullable(),
  failureReason: z.string().nullable(),
  /** What the payer must see to: `bank_change_pending`, `needs_release`, `on_hold`, `needs_bank_file`, `no_answer` or `paid_after_failed`. */
  attention: reasonSchema.nullable(),
  /** The discounts whose last day passed while this transfer waited. Sending it leaves that much to pay. */
  lapsedDiscount: z.number(),
  events: z.array(paymentEventSchema),
  actions: z.array(z.enum(['cancel', 'release', 'resolve', 'pay_again'])),
  createdAt: z.string(),
});
export type Payment = z.infer<typeof paymentSchema>;
/** `totals` is in base currency, and comes with the first page of payments that are scheduled, need attention or share a bank file. */
export const paymentPage = pageOf(paymentSchema).extend({ totals: listTotals.nullable() });
export const paymentRunSchema = z.object({ payments: z.array(paymentSchema) });

/** GET /payments/:id/remittance; POST emails it again. GET /payments/:id/remittance/pdf is the advice itself. */
export const remittanceSchema = z.object({
  fileName: z.string(),
  /** Where it would be emailed. Null without a mail server or an address. */
  emailTo: z.string().nullable(),
  mail: mailStateSchema.nullable(),
});
export type Remittance = z.infer<typeof remittanceSchema>;

/** GET and PUT /demo/provider */
export const standInSchema = z.object({ outcome: z.enum(['succeed', 'fail', 'silent']) });
export type StandInOutcome = z.infer<typeof standInSchema>['outcome'];
