import { type BankFile, toAmount } from '@payables/domain';
import { lookUp } from '#platform/database/batch';
import { fromJson } from '#platform/database/json';
import type { BankFileRow } from '#platform/database/tables/index';
import { notFound } from '#platform/errors';
import type { Scope } from '#platform/scope';

export const loadBankFile = ({ db }: Scope, id: string) =>
  db
    .selectFrom('bankFiles')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('bank file'));

const countsByStatus = lookUp(
  (db, ids) =>
    db
      .selectFrom('payments')
      .select(({ fn }) => ['bankFileId', 'status', fn.countAll<number>().as('count')])
      .where('bankFileId', 'in', ids)
      .groupBy(['bankFileId', 'status']),
  'bankFileId',
);

export async function presentBankFile(scope: Scope, file: Omit<BankFileRow, 'sealedContent'>): Promise<BankFile> {
  const { id, sourceAccountId, fileName, currency, createdAt } = file;
  const counts = await countsByStatus(scope, id);
  const countOf = (wanted: string) => counts.find(({ status }) => status === wanted)?.count ?? 0;
  return {
    id,
    sourceAccountId,
    fileName,
    currency,
    createdAt,
    paymentIds: fromJson(file.paymentIds),
    paidCount: countOf('paid'),
    failedCount: countOf('failed'),
    total: toAmount(file.total, file.currency),
  };
}
