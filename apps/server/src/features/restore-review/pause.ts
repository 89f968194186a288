import { sendDuePayments } from '#features/payments';
import { audit } from '#platform/audit';
import type { Database } from '#platform/database/open';
import { broken } from '#platform/errors';
import { notify, peopleWho } from '#platform/notify';
import { takeTurns } from '#platform/sweeps';
import type { CompanyTx, Tx } from '#platform/write';

const about = ({ company }: CompanyTx) => ({ refType: 'restore', refId: company.id });

/** For every company, in the transaction of the restore. Mail that is written later is news, and does not wait. */
export async function pauseSending(trx: Database, backupTakenAt: string) {
  // A backup taken before an earlier restore was reviewed keeps that earlier date.
  await trx.updateTable('companies').set({ restoredFrom: backupTakenAt }).where('restoredFrom', 'is', null).execute();
  await trx.updateTable('mail').set({ nextTryAt: null }).where('nextTryAt', 'is not', null).execute();
}

export async function announcePause(tx: CompanyTx) {
  const summary = `Restored from the backup of ${tx.company.restoredFrom}. Sending is paused.`;
  await audit(tx, { ...about(tx), action: 'company.restored', summary });
  await notify(tx, await peopleWho(tx, 'treasury'), {
    ...about(tx),
    kind: 'company.restored',
    title: 'Sending is paused',
    body: 'The server was restored from a backup. Review the payments in flight.',
  });
}

export async function resumeSending(tx: Tx) {
  if (!tx.company.restoredFrom) throw broken('not_paused', 'Sending is not paused.');
  const company = await tx.db
    .updateTable('companies')
    .set({ restoredFrom: null })
    .returningAll()
    .executeTakeFirstOrThrow();
  await tx.db
    .updateTable('mail')
    .set({ nextTryAt: tx.services.clock().toISOString() })
    .where('state', '=', 'waiting')
    .where('nextTryAt', 'is', null)
    .execute();
  const summary = `${tx.user.name} reviewed the payments in flight and resumed sending.`;
  await audit(tx, { ...about(tx), action: 'company.sending_resumed', summary });
  await takeTurns((page) => sendDuePayments({ ...tx, company, user: null }, page));
}
