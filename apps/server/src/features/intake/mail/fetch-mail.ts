// Reads the operator's mailbox and changes nothing in it. How far it has got is kept in the database.
import { addMinutes } from '@payables/domain';
import type { ImapFlow } from 'imapflow';
import type { InboundMailRow } from '#platform/database/tables/intake';
import { sha256 } from '#platform/secrets';
import type { Services } from '#platform/services';
import { writeUnattended } from '#platform/write';
import { companiesByTag, tagsIn } from './address.ts';
import { type Postmark, reportSkipped, takeMessage, tidy } from './take-message.ts';

/** Where mail servers leave the address of a blind copy or a forwarding rule. */
const RECIPIENT_HEADERS = [
  'to',
  'cc',
  'delivered-to',
  'x-original-to',
  'envelope-to',
  'x-forwarded-to',
  'resent-to',
  'received',
];
const MAX_MESSAGE_BYTES = 40 * 1024 * 1024;
/** The wait doubles from two minutes, so a message is given up after about eight hours. */
const MOST_TRIES = 8;
const BATCH = 20;
const LOOPBACK = ['localhost', '127.0.0.1', '::1'];

type Inbound = InboundMailRow & { companyId: string };

/** Notes each new message that bears a company's tag. Of other mail, only the recipients are ever fetched. */
async function noteNewMail(services: Services, client: ImapFlow, mailbox: string) {
  const { db, clock } = services;
  const known = await db.selectFrom('mailboxes').select('lastUid').where('id', '=', mailbox).executeTakeFirst();
  const from = (known?.lastUid ?? 0) + 1;
  const companies = await companiesByTag(services);
  let lastUid = 0;
  for await (const { uid, headers } of client.fetch(`${from}:*`, { headers: RECIPIENT_HEADERS }, { uid: true })) {
    // A range that ends in * always holds the last message, however old.
    if (uid < from) continue;
    lastUid = Math.max(lastUid, uid);
    for (const tag of tagsIn(headers?.toString('latin1') ?? '')) {
      const companyId = companies.get(tag);
      if (!companyId) continue;
      await db
        .insertInto('inboundMail')
        .values({ companyId, id: `${mailbox}-${uid}`, mailbox, uid, attempts: 0, nextTryAt: clock().toISOString() })
        .onConflict((row) => row.doNothing())
        .execute();
    }
  }
  if (lastUid === 0) return;
  await db
    .insertInto('mailboxes')
    .values({ id: mailbox, lastUid })
    .onConflict((row) => row.column('id').doUpdateSet({ lastUid }))
    .execute();
}

const update = ({ db }: Services, { companyId, id }: Inbound, changes: Partial<InboundMailRow>) =>
  db.updateTable('inboundMail').set(changes).where('companyId', '=', companyId).where('id', '=', id);

/** The try is counted before it is made, so even a message that kills the server falls behind the others. */
async function claim(services: Services, mail: Inbound) {
  const attempts = mail.attempts + 1;
  const nextTryAt = addMinutes(services.clock(), 2 ** Math.min(attempts, MOST_TRIES));
  const { numUpdatedRows } = await update(services, mail, { attempts, nextTryAt })
    .where('attempts', '=', mail.attempts)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function fetchOne(services: Services, client: ImapFlow, { companyId, id, uid, attempts }: Inbound) {
  const message = await client.fetchOne(String(uid), { envelope: true, size: true }, { uid: true });
  if (!client.usable) throw new Error('The connection to the mailbox was lost.');
  // Its owner has moved or deleted it.
  if (!message) return;
  const { envelope, size = 0 } = message;
  const postmark: Postmark = {
    messageId: envelope?.messageId || id,
    sender: tidy(envelope?.from?.[0]?.address) || 'an unknown sender',
    subject: tidy(envelope?.subject),
  };
  const skip = (why: string) => writeUnattended(services, companyId, (tx) => reportSkipped(tx, postmark, why));
  if (size > MAX_MESSAGE_BYTES) return skip('It is over 40 MB.');
  if (attempts >= MOST_TRIES) return skip('It could not be opened.');
  const whole = await client.fetchOne(String(uid), { source: true }, { uid: true });
  if (!whole || !whole.source) throw new Error('The mailbox did not hand over a message.');
  await takeMessage(services, companyId, postmark, whole.source);
}

async function takeDueMail(services: Services, client: ImapFlow, mailbox: string, report: (error: unknown) => void) {
  const due = await services.db
    .selectFrom('inboundMail')
    .selectAll()
    .where('mailbox', '=', mailbox)
    .where('nextTryAt', '<=', services.clock().toISOString())
    .orderBy('nextTryAt')
    .orderBy('uid')
    .limit(BATCH)
    .execute();
  for (const mail of due) {
    if (!client.usable) return false;
    if (!(await claim(services, mail))) continue;
    await fetchOne(services, client, mail).then(() => update(services, mail, { nextTryAt: null }).execute(), report);
  }
  return due.length === BATCH;
}

/** Turns new mail into drafts, and says whether more is waiting. It can run on several servers at once. */
export async function fetchMail(services: Services, report: (error: unknown) => void) {
  if (!services.settings.imap) return false;
  const { host, port, secure, user, pass, folder } = services.settings.imap;
  const { ImapFlow } = await import('imapflow');
  const client = new ImapFlow({
    host,
    port,
    secure,
    // The password never crosses a network in the clear.
    doSTARTTLS: secure ? undefined : !LOOPBACK.includes(host),
    auth: { user, pass },
    logger: false,
    disableAutoIdle: true,
    connectionTimeout: 10_000,
    socketTimeout: 60_000,
  });
  // Unheard, the event would end the process. The command in hand fails as well.
  client.on('error', () => {});
  try {
    const { uidValidity, exists } = await client
      .connect()
      .then(() => client.mailboxOpen(folder, { readOnly: true }))
      .catch((error: Error & { responseText?: string }) => {
        throw new Error(`The mailbox of IMAP_URL did not open: ${error.responseText ?? error.message}`);
      });
    if (exists === 0) return false;
    // A rebuilt folder numbers its messages anew, and so is looked through again.
    const mailbox = sha256(JSON.stringify([host, user, folder, String(uidValidity)]));
    await noteNewMail(services, client, mailbox);
    return await takeDueMail(services, client, mailbox, report);
  } finally {
    await client.logout().catch(() => client.close());
  }
}
