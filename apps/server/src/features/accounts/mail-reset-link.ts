import { addMinutes } from '@payables/domain';
import { audit } from '#platform/audit';
import { queueMail } from '#platform/mail/queue';
import { isMember } from '#platform/scope';
import type { Services } from '#platform/services';
import { type Tx, writeUnattended } from '#platform/write';
import { issueLink } from './links.ts';

const RESET_MAIL = 'password_reset';
const MINUTES_APART = 15;

const wasJustMailed = ({ db, services, user }: Tx) =>
  db
    .selectFrom('mail')
    .select('id')
    .where('refType', '=', RESET_MAIL)
    .where('refId', '=', user.id)
    .where('queuedAt', '>', addMinutes(services.clock(), -MINUTES_APART))
    .executeTakeFirst();

/** Anyone may ask, so it answers alike for every address, ends no earlier link, and cannot flood a mailbox. */
export async function mailResetLink(services: Services, email: string) {
  const user = await services.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  if (!services.settings.smtpUrl || !user?.active || !isMember(user)) return;
  await writeUnattended(services, user.companyId, async (locked) => {
    const tx = { ...locked, user };
    if (await wasJustMailed(tx)) return;
    const { url } = await issueLink(tx, 'reset', { userId: user.id });
    await queueMail(tx, {
      to: user.email,
      refType: RESET_MAIL,
      refId: user.id,
      subject: 'Choose a new password for Payables',
      text: [
        `Hello ${user.name},`,
        `Choose a new password here. The link works once, for 24 hours.\n${url}`,
        'If you did not ask for this, ignore it: your password stays as it is.',
      ].join('\n\n'),
    });
    const summary = `A password reset link was emailed to ${user.name}, on a request from the sign-in page.`;
    await audit(locked, { refType: 'user', refId: user.id, action: 'user.reset_link_issued', summary });
  });
}
