import type { jobs } from './jobs.ts';
import type { UnreadableReason } from './unreadable.ts';

export type Jobs = typeof jobs;

/** What the server sends to the reader's process. */
export type JobRequest = { [Name in keyof Jobs]: { name: Name; input: Parameters<Jobs[Name]> } }[keyof Jobs];

/** What comes back. `detail` is for the log. */
export type JobReply = { result: unknown } | { reason: UnreadableReason; detail?: string };
