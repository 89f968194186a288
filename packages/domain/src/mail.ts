import * as z from 'zod';

/** How an email is getting on. `sent` means that the mail server took it; `problem` is why the last try failed. */
export const mailStateSchema = z.object({
  to: z.string(),
  state: z.enum(['waiting', 'sent', 'failed']),
  problem: z.string().nullable(),
  sentAt: z.string().nullable(),
});
export type MailState = z.infer<typeof mailStateSchema>;
