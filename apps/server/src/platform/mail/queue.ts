// Mail is stored in the transaction of the change that it tells of, and sent once that has committed.
import type { MailState } from '@payables/domain';
import { newId } from '../ids.ts';
import type { CompanyScope } from '../scope.ts';
import type { CompanyTx } from '../write.ts';

export interface Letter {
  subject: string;
  /** Plain text. No letter has an HTML part, so whatever a user typed stays text. */
  text: string;
  replyTo?: string;
  /** A key of `Enclosures`. The file is made from `refId` at sending, which keeps that work out of the company's lock. */
  enclosure?: string;
}

/** Answers false, and stores nothing, where no mail server is set. */
export async function queueMail(
  { db, services }: CompanyTx,
  { to, refType, refId, ...letter }: Letter & { to: string; refType: string; refId: string },
) {
  if (!services.settings.smtpUrl) return false;
  const now = services.clock().toISOString();
  await db
    .insertInto('mail')
    .values({
      id: newId(),
      recipient: to,
      refType,
      refId,
      sealedLetter: services.secrets.seal(JSON.stringify(letter)),
      state: 'waiting',
      attempts: 0,
      nextTryAt: now,
      queuedAt: now,
    })
    .execute();
  return true;
}

/** Stops the mail about these records that has not gone yet. */
export async function withdrawMail({ db }: CompanyTx, refIds: readonly string[]) {
  if (refIds.length === 0) return;
  await db
    .updateTable('mail')
    .set({ state: 'failed', lastError: 'It was withdrawn before it was sent.', nextTryAt: null, sealedLetter: null })
    .where('refId', 'in', refIds)
    .where('state', '=', 'waiting')
    .execute();
}

/** The state of the newest mail of this type about each of these records, by record. */
export async function mailAbout({ db }: CompanyScope, refType: string, refIds: readonly string[]) {
  if (refIds.length === 0) return new Map<string, MailState>();
  const rows = await db
    .selectFrom('mail')
    .select(['refId', 'recipient as to', 'state', 'lastError as problem', 'sentAt'])
    .where('refType', '=', refType)
    .where('refId', 'in', refIds)
    .orderBy('refId')
    .orderBy('id')
    .execute();
  return new Map<string, MailState>(rows.map(({ refId, ...state }) => [refId, state]));
}
