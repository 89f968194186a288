import { can, type Notification, type Permission } from '@payables/domain';
import { insertRows } from './database/rows.ts';
import { newId } from './ids.ts';
import type { CompanyTx } from './write.ts';

export type Alert = Pick<Notification, 'kind' | 'refType' | 'refId' | 'title' | 'body'>;

/** Approval requests, payments that went wrong, and changes of bank details. */
const MAILED_KINDS = new Set([
  ...['approval.requested', 'approval.reminder'],
  ...['payment.failed', 'payment.held', 'payment.disputed', 'payment.overpaid'],
  ...['vendor.bank_change', 'vendor.bank_removed', 'staff_bank.bank_change'],
]);

/** Alerts each of these people once, except the one who is acting. */
export async function notify(tx: CompanyTx, userIds: readonly string[], alert: Alert) {
  const { user, now, services } = tx;
  const toMail = services.settings.smtpUrl && MAILED_KINDS.has(alert.kind) ? (1 as const) : null;
  const rows = [...new Set(userIds)]
    .filter((userId) => userId !== user?.id)
    .map((userId) => ({ id: newId(), userId, read: 0 as const, toMail, at: now, ...alert }));
  await insertRows(tx, 'notifications', rows);
}

export const peopleWho = async ({ people }: CompanyTx, permission: Permission) =>
  [...(await people()).values()].filter(({ active, role }) => active && can(role, permission)).map(({ id }) => id);
