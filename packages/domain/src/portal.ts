import * as z from 'zod';
import { nameText, reasonText } from './fields.ts';

export const PORTAL_LINK_DAYS = 30;

/** POST {portalUrl}/acknowledge, a plain form. */
export const acknowledgeForm = z.object({ name: nameText });
/** POST {portalUrl}/decline, a plain form. */
export const declineForm = z.object({ comment: reasonText });

export const acknowledgementSchema = z.object({ name: z.string(), at: z.string() });
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
const declineSchema = z.object({ comment: z.string(), at: z.string() });
export type Decline = z.infer<typeof declineSchema>;

/** How a PO's current revision stands with the vendor. Absent until it is sent, and for employees. */
export const dispatchSchema = z.object({
  /** Only while the link works. */
  portalUrl: z.string().optional(),
  sending: z.object({ at: z.string(), expiresAt: z.string(), link: z.enum(['live', 'expired', 'ended']) }).optional(),
  acknowledgement: acknowledgementSchema.optional(),
  decline: declineSchema.optional(),
});
export type OrderDispatch = z.infer<typeof dispatchSchema>;
