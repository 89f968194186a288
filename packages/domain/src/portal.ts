import * as z from 'zod';
import { amountFigure, dayText, longText, nameText, reasonText, signedQty } from './fields.ts';
import { mailStateSchema } from './mail.ts';

export const PORTAL_LINK_DAYS = 30;
/** The buyer is reminded this long after sending an unanswered PO, and this long before its link expires. */
export const PORTAL_REMINDER_DAYS = 3;
/** So that one link cannot flood "To review". */
export const MAX_UNREVIEWED_INVOICES = 20;

/** POST {portalUrl}/acknowledge, a plain form. */
export const acknowledgeForm = z.object({ name: nameText });
/** POST {portalUrl}/decline, a plain form. */
export const declineForm = z.object({ comment: reasonText });
/** POST {portalUrl}/propose, a plain form. */
export const proposalForm = z.object({ date: dayText, comment: longText.default('') });
/** POST {portalUrl}/invoice, a plain form with a field `qty.LINE_ID` for each line. A blank figure is 0. */
export const typedInvoiceForm = z.object({
  number: nameText,
  issueDate: dayText,
  tax: amountFigure,
  qty: z.record(z.string(), signedQty.nonnegative('Enter 0 or more.')),
});

/** POST /purchase-orders/:id/proposal. `date` is the one that the buyer saw, in case the vendor has changed it. */
export const proposalAnswerBody = z.object({ date: dayText, accept: z.boolean() });

export const acknowledgementSchema = z.object({ name: z.string(), at: z.string() });
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
const declineSchema = z.object({ comment: z.string(), at: z.string() });
export type Decline = z.infer<typeof declineSchema>;
const proposalSchema = declineSchema.extend({ date: z.string(), state: z.enum(['open', 'accepted', 'refused']) });
export type Proposal = z.infer<typeof proposalSchema>;

/** How a PO's current revision stands with the vendor. Absent until it is sent, and for employees. */
export const dispatchSchema = z.object({
  /** Only while the link works. */
  portalUrl: z.string().optional(),
  sending: z
    .object({
      at: z.string(),
      expiresAt: z.string(),
      link: z.enum(['live', 'expired', 'ended']),
      /** Absent where no email was due: there is no mail server, or the vendor has no address. */
      mail: mailStateSchema.optional(),
    })
    .optional(),
  acknowledgement: acknowledgementSchema.optional(),
  decline: declineSchema.optional(),
  proposal: proposalSchema.optional(),
});
export type OrderDispatch = z.infer<typeof dispatchSchema>;
