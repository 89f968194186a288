import { broken } from '#platform/errors';
import type { Scope } from '#platform/scope';

/** Once a failed transfer has been replaced, the bank would pay a second time from the old file. */
export async function refuseIfPaidAgain({ db }: Scope, bankFileId: string) {
  const replaced = await db
    .selectFrom('payments as failed')
    .innerJoin('allocations as share', 'share.paymentId', 'failed.id')
    .innerJoin('allocations as later', 'later.sourceId', 'share.sourceId')
    .innerJoin('payments as again', 'again.id', 'later.paymentId')
    .select('share.label')
    .where('failed.bankFileId', '=', bankFileId)
    .where('failed.status', '=', 'failed')
    .whereRef('again.createdAt', '>=', 'failed.failedAt')
    .where('again.status', 'in', ['scheduled', 'processing', 'paid'])
    .executeTakeFirst();
  if (replaced)
    throw broken(
      'paid_again',
      `${replaced.label} failed and has been paid again, so this file must not go to the bank.`,
    );
}
