// Polling cannot wake a closed app, so the alerts that must not wait are also mailed.
import { addMinutes, ALERTS_SCREEN, alertScreen } from '@payables/domain';
import type { NotificationRow } from '#platform/database/tables/index';
import { oldestFirst } from '#platform/ids';
import { type Letter, queueMail } from '#platform/mail/queue';
import type { Services } from '#platform/services';
import { type CompanyTx, writeUnattended } from '#platform/write';

/** After a letter, a person's alerts gather for this long, so a failed run of 500 payments is not 500 letters. */
const QUIET_MINUTES = 5;
const MOST_LISTED = 20;
const ALERT_MAIL = 'alerts';

/** Within one letter, the first of each kind leads, so that a flood of one kind cannot bury a bank change. */
function listed(alerts: NotificationRow[]) {
  const kinds = new Set<string>();
  const leaders = new Set(alerts.filter(({ kind }) => !kinds.has(kind) && kinds.add(kind)));
  return [...leaders, ...alerts.filter((alert) => !leaders.has(alert))].slice(0, MOST_LISTED);
}

function letterOf(alerts: NotificationRow[], publicUrl: string): Letter {
  const shown = listed(alerts);
  const others = alerts.length - shown.length;
  const titles = [...new Set(shown.map(({ title }) => title))].slice(0, 3).join(', ');
  return {
    subject: alerts.length === 1 ? titles : `${alerts.length} alerts: ${titles}`,
    text: [
      ...shown.map((alert) => `${alert.title}\n${alert.body}\n${publicUrl}${alertScreen(alert)}`),
      ...(others > 0 ? [`And ${others} more:\n${publicUrl}${ALERTS_SCREEN}`] : []),
      `To stop these emails, turn notifications off:\n${publicUrl}/settings/notifications`,
    ].join('\n\n'),
  };
}

async function mailPerson(tx: CompanyTx, userId: string) {
  const taken = await tx.db
    .updateTable('notifications')
    .set({ toMail: null })
    .where('userId', '=', userId)
    .where('toMail', 'is not', null)
    .returningAll()
    .execute();
  const person = (await tx.people()).get(userId);
  if (!person?.active || !person.pushEnabled) return;
  const held = await tx.db.selectFrom('assignments').select('itemId').where('userId', '=', userId).execute();
  const onDesk = new Set(held.map(({ itemId }) => itemId));
  const news = taken.filter(({ read, kind, refId }) => !read && (!kind.startsWith('approval.') || onDesk.has(refId)));
  if (news.length === 0) return;
  const letter = letterOf(oldestFirst(news), tx.services.settings.publicUrl);
  await queueMail(tx, { ...letter, to: person.email, refType: ALERT_MAIL, refId: userId });
}

async function wasMailedLately({ db, clock }: Services, companyId: string, userId: string) {
  const last = await db
    .selectFrom('mail')
    .select('queuedAt')
    .where('companyId', '=', companyId)
    .where('refId', '=', userId)
    .where('refType', '=', ALERT_MAIL)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return !!last && last.queuedAt > addMinutes(clock(), -QUIET_MINUTES);
}

/** Queues one letter for each person with alerts to mail. It can run on several servers at once. */
export async function mailAlerts(services: Services) {
  if (!services.settings.smtpUrl) return;
  const people = await services.db
    .selectFrom('notifications')
    .select(['companyId', 'userId'])
    .distinct()
    .where('toMail', 'is not', null)
    .execute();
  for (const { companyId, userId } of people) {
    if (await wasMailedLately(services, companyId, userId)) continue;
    await writeUnattended(services, companyId, (tx) => mailPerson(tx, userId));
  }
}
