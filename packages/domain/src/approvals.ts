// What invoices, POs and expenses share. Each has POST /things/:id/{submit,recall,approve,reject}.
import * as z from 'zod';
import { idText, longText, pageOf, reasonSchema, reasonText, versionNumber, listTotals } from './fields.ts';

export const ITEM_KINDS = ['invoice', 'purchase_order', 'expense'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const ITEM_PATHS = { invoice: '/invoices', purchase_order: '/purchase-orders', expense: '/expenses' } as const;

export const matchStatus = z.enum(['none', 'matched', 'exception']);
export type MatchStatus = z.infer<typeof matchStatus>;

export const personSchema = z.object({ id: z.string(), name: z.string() });

export const trailEntrySchema = z.object({
  userId: z.string(),
  userName: z.string(),
  /** `approved` with a `reason` is an override. */
  decision: z.enum(['approved', 'rejected']),
  reason: z.string().nullable(),
  at: z.string(),
});
export type TrailEntry = z.infer<typeof trailEntrySchema>;

export const ACTIONS = [
  'edit',
  'delete',
  'submit',
  'recall',
  'approve',
  'reject',
  'void',
  'apply_credit',
  'request_receipt',
  'receive',
  'send',
  'cancel',
  'close',
] as const;
export type Action = (typeof ACTIONS)[number];

/** Shown to the approver; never blocks. `invoiceId` names a look-alike. */
export const warningSchema = z.object({ code: z.string(), message: z.string(), invoiceId: z.string().optional() });
export type Warning = z.infer<typeof warningSchema>;

export const approvableSchema = z.object({
  id: z.string(),
  version: z.number(),
  /** Null for an invoice that arrived by itself. */
  createdBy: z.string().nullable(),
  createdAt: z.string(),
  approvals: z.array(trailEntrySchema),
  assignedTo: z.array(z.string()),
  /** The people of `assignedTo`. Empty on a waiting item when nobody may approve it; `routingNote` then says whom to invite. */
  holders: z.array(personSchema),
  heldSince: z.string().nullable(),
  routingNote: z.string().nullable(),
  warnings: z.array(warningSchema),
  actions: z.array(z.enum(ACTIONS)),
});
export type Approvable = z.infer<typeof approvableSchema>;

export const approveBody = z.object({ version: versionNumber, overrideReason: longText.nullish() });
export const rejectBody = z.object({ version: versionNumber, reason: reasonText });

export const waitingItemSchema = z.object({
  id: z.string(),
  kind: z.enum(ITEM_KINDS),
  version: z.number(),
  title: z.string(),
  subtitle: z.string(),
  amount: z.number(),
  currency: z.string(),
  baseAmount: z.number(),
  heldSince: z.string(),
  matchStatus,
  warnings: z.array(warningSchema),
  /** Has exceptions or warnings, so it cannot be approved in bulk. */
  flagged: z.boolean(),
});
export type WaitingItem = z.infer<typeof waitingItemSchema>;
/** GET /approvals: what waits on the caller, oldest first. */
export const waitingPage = pageOf(waitingItemSchema).extend({ totals: listTotals.nullable() });

/** POST /approvals/approve */
export const bulkApproveBody = z.object({
  items: z
    .array(z.object({ id: idText, kind: z.enum(ITEM_KINDS), version: versionNumber }))
    .min(1)
    .max(200),
});
export const bulkResultSchema = z.object({
  results: z.array(z.object({ id: z.string(), approved: z.boolean(), reasons: z.array(reasonSchema) })),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;

/** GET /approvals/route?amount=: who would get an item of that amount in base currency. */
export const routePreviewSchema = z.object({ holders: z.array(personSchema), approversNeeded: z.number() });
