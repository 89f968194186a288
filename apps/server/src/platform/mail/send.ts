import { addMinutes } from '@payables/domain';
import type { MailRow } from '../database/tables/mail.ts';
import { type CompanyScope, readScope } from '../scope.ts';
import type { Services } from '../services.ts';
import type { Letter } from './queue.ts';

/** The wait doubles from a minute, so the last try is about 34 hours after the first. */
const MOST_TRIES = 12;
/** Longer than a try can take. A server that dies in one leaves the letter to be taken up after this. */
const CLAIM_MINUTES = 5;
const BATCH = 50;
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

export type Enclosures = Record<
  string,
  (scope: CompanyScope, refId: string) => Promise<{ filename: string; content: Buffer }>
>;

type Outgoing = MailRow & { companyId: string };

const update = ({ db }: Services, { companyId, id }: Outgoing, changes: Partial<MailRow>) =>
  db.updateTable('mail').set(changes).where('companyId', '=', companyId).where('id', '=', id);

const inMinutes = ({ clock }: Services, minutes: number) => addMinutes(clock(), minutes);

/** Of several servers that see one letter, one wins it, unless it was withdrawn while those before it went. */
async function claim(services: Services, mail: Outgoing) {
  const { numUpdatedRows } = await update(services, mail, {
    attempts: mail.attempts + 1,
    nextTryAt: inMinutes(services, CLAIM_MINUTES),
  })
    .where('attempts', '=', mail.attempts)
    .where('state', '=', 'waiting')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function handOver(services: Services, enclosures: Enclosures, mail: Outgoing) {
  const { smtpUrl, mailFrom, publicUrl } = services.settings;
  const { enclosure, ...letter } = JSON.parse(services.secrets.unseal(mail.sealedLetter ?? '')) as Letter;
  const scope = await readScope(services, mail.companyId, null);
  const attachment = enclosure ? await enclosures[enclosure]?.(scope, mail.refId) : undefined;
  const { createTransport } = await import('nodemailer');
  await createTransport({ url: smtpUrl, ...TIMEOUTS }).sendMail({
    ...letter,
    from: { name: scope.company.name, address: mailFrom },
    to: { name: '', address: mail.recipient },
    // A letter whose receipt was lost is sent again; one id lets the mailbox drop the twin.
    messageId: `<${mail.id}@${new URL(publicUrl).hostname}>`,
    attachments: attachment && [attachment],
  });
}

function afterFailure(services: Services, mail: Outgoing, error: { command?: string; responseCode?: number }) {
  // A refused login or sender is the operator's to mend, so only a refused recipient or message is final.
  const refused = (error.responseCode ?? 0) >= 500 && ['RCPT TO', 'DATA'].includes(error.command ?? '');
  const lastError = refused
    ? `The mail server refused it (${error.responseCode}). Check the address.`
    : `The mail server ${error.responseCode ? `did not take it (${error.responseCode})` : 'could not be reached'}.`;
  return refused || mail.attempts + 1 >= MOST_TRIES
    ? ({ state: 'failed', lastError, nextTryAt: null, sealedLetter: null } as const)
    : { lastError, nextTryAt: inMinutes(services, 2 ** mail.attempts) };
}

/** Tries the letters that are due. It can run on several servers at once. */
export async function sendWaitingMail(services: Services, enclosures: Enclosures, report?: (error: unknown) => void) {
  if (!services.settings.smtpUrl) return;
  const due = await services.db
    .selectFrom('mail')
    .selectAll()
    .where('nextTryAt', '<=', services.clock().toISOString())
    .orderBy('nextTryAt')
    .limit(BATCH)
    .execute();
  for (const mail of due) {
    if (!(await claim(services, mail))) continue;
    const outcome = await handOver(services, enclosures, mail).then(
      () => {
        const sentAt = services.clock().toISOString();
        return { state: 'sent', sentAt, lastError: null, nextTryAt: null, sealedLetter: null } as const;
      },
      (error: Error) => {
        report?.(error);
        return afterFailure(services, mail, error as object);
      },
    );
    // A letter that was withdrawn during a failed try gets no other.
    await update(services, mail, outcome)
      .$if(outcome.nextTryAt !== null, (rows) => rows.where('state', '=', 'waiting'))
      .execute();
  }
}
