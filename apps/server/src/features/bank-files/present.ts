import { type BankFile, toAmount } from '@payables/domain';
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

export async function presentBankFile({ db }: Scope, file: Omit<BankFileRow, 'sealedContent'>): Promise<BankFile> {
  const { id, sourceAccountId, fileName, currency, createdAt } = file;
  const counts = await db
    .selectFrom('payments')
    .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
    .where('bankFileId', '=', file.id)
    .groupBy('status')
    .execute();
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
