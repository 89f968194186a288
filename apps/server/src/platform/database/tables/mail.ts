import type { MailState } from '@payables/domain';

export interface MailRow {
  id: string;
  recipient: string;
  refType: string;
  refId: string;
  /** Sealed, because a letter can hold a link that is a credential. Erased once no try is left to make. */
  sealedLetter: string | null;
  state: MailState['state'];
  attempts: number;
  /** On the real clock; null once sent or given up. */
  nextTryAt: string | null;
  lastError: string | null;
  queuedAt: string;
  sentAt: string | null;
}
