import { dayIn, type Money, type SourceAccount, subtractMoney, toAmount } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import type { SourceAccountRow } from '#platform/database/tables/index';
import { notFound } from '#platform/errors';
import type { CompanyScope } from '#platform/scope';

export const loadSourceAccounts = ({ db }: CompanyScope) =>
  db.selectFrom('sourceAccounts').selectAll().orderBy('id').execute();

export const loadSourceAccount = ({ db }: CompanyScope, id: string) =>
  db
    .selectFrom('sourceAccounts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('source account'));

/** `all` is oldest first. */
export function isMainAmong(all: SourceAccountRow[], { id, currency }: SourceAccountRow) {
  const rivals = all.filter((account) => account.currency === currency);
  return (rivals.find(({ isMain }) => isMain) ?? rivals[0])?.id === id;
}

export async function presentSourceAccount(scope: CompanyScope, row: SourceAccountRow): Promise<SourceAccount> {
  const balanceDate = dayIn(scope.company.timeZone, new Date(row.balanceAt));
  const { spent } = await scope.db
    .selectFrom('payments')
    .select(({ fn }) => fn.sum<Money | null>('amount').as('spent'))
    .where('sourceAccountId', '=', row.id)
    .where('status', 'in', ['scheduled', 'processing', 'paid'])
    .where((payment) => payment('sentAt', 'is', null).or('sentAt', '>=', row.balanceAt))
    // What was paid before the balance was read is already out of it, however late it was recorded.
    .where((payment) => payment('paidOn', 'is', null).or('paidOn', '>=', balanceDate))
    .executeTakeFirstOrThrow();
  const bank = row.bank && fromJson(row.bank);
  return {
    ...row,
    bankCode: bank?.bankCode ?? null,
    accountNumber: bank?.maskedAccount ?? null,
    balance: toAmount(row.balance, row.currency),
    balanceDate,
    isMain: isMainAmong(await loadSourceAccounts(scope), row),
    projectedBalance: toAmount(spent ? subtractMoney(row.balance, spent) : row.balance, row.currency),
  };
}
