import * as z from 'zod';
import { commaList, idText, longText, pageQuery, shortText } from './fields.ts';

const TICKET_STATUSES = ['open', 'awaiting_user', 'resolved'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

const ticketMessageSchema = z.object({
  from: z.enum(['user', 'support']),
  body: z.string(),
  /** Read it at GET /tickets/:id/attachments/:attachmentId. */
  attachmentId: z.string().nullable(),
  at: z.string(),
});
export type TicketMessage = z.infer<typeof ticketMessageSchema>;

/** GET /tickets/:id; POST /tickets/:id/resolve → ticket */
export const ticketSchema = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  companyName: z.string(),
  subject: z.string(),
  status: z.enum(TICKET_STATUSES),
  /** Oldest first. */
  messages: z.array(ticketMessageSchema),
  updatedAt: z.string(),
});
export type Ticket = z.infer<typeof ticketSchema>;

/** GET /tickets: the caller's own, or every company's for the operator. */
export const ticketQuery = pageQuery.extend({ status: commaList(TICKET_STATUSES).optional() });
export type TicketQuery = z.infer<typeof ticketQuery>;

/** POST /tickets → ticket */
export const ticketBody = z.object({
  subject: shortText.min(1, 'Give it a subject.'),
  body: longText.min(1, 'Say what happened.'),
  attachmentId: idText.nullish(),
});
export type TicketBody = z.infer<typeof ticketBody>;

/** POST /tickets/:id/messages → ticket */
export const ticketReplyBody = z.object({ body: longText.min(1, 'Write a reply.') });
export type TicketReplyBody = z.infer<typeof ticketReplyBody>;

/** A message passes the turn to the other side, and so reopens a resolved ticket. */
export const statusAfterMessage = (from: TicketMessage['from']): TicketStatus =>
  from === 'support' ? 'awaiting_user' : 'open';
