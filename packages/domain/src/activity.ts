import * as z from 'zod';
import { longText, pageOf, pageQuery, shortText } from './fields.ts';

/** GET /things/:id/activity (invoices, POs, expenses) and GET /audit-log (admins), newest first. */
export const activitySchema = z.object({
  id: z.string(),
  at: z.string(),
  userId: z.string().nullable(),
  userName: z.string(),
  refType: z.string(),
  refId: z.string(),
  /** Such as `invoice.submitted`. A comment is `comment`, with its text in `summary`. */
  action: z.string(),
  summary: z.string(),
  changes: z.array(z.object({ field: z.string(), from: z.string(), to: z.string() })),
});
export type Activity = z.infer<typeof activitySchema>;
export const auditQuery = pageQuery.extend({ q: shortText.optional() });

/** POST /things/:id/comments → activity */
export const commentBody = z.object({ body: longText.min(1, 'Write a comment.') });

/** POST /notifications/:id/read → notification; POST /notifications/read marks all. */
export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** `receipt.requested` names a PO whose goods receipt should be opened. */
  kind: z.string(),
  /** `invoice`, `purchase_order`, `expense` or `vendor`. */
  refType: z.string(),
  refId: z.string(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  at: z.string(),
});
export type Notification = z.infer<typeof notificationSchema>;

/** GET /notifications */
export const notificationPage = pageOf(notificationSchema).extend({ unread: z.number() });
export type NotificationPage = z.infer<typeof notificationPage>;
