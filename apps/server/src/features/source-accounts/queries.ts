import {
  dayIn,
  type MinorUnits,
  NO_MONEY,
  type SourceAccount,
  subtractMoney,
  sumMoney,
  toAmount,
} from '@payables/domain';
import { sql } from 'kysely';
import { fromJson } from '#platform/database/json';
import { loadRow } from '#platform/database/rows';
import type { SourceAccountRow } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';

export const loadSourceAccounts = ({ db }: CompanyScope) =>
  db.selectFrom('sourceAccounts').selectAll().orderBy('id').execute();

export const loadSourceAccount = (scope: CompanyScope, id: string) =>
  loadRow(scope, 'sourceAccounts', id, 'source account');

/** `all` is oldest first. */
export function isMainAmong(all: SourceAccountRow[], { id, currency }: SourceAccountRow) {
  const rivals = all.filter((account) => account.currency === currency);
  return (rivals.find(({ isMain }) => isMain) ?? rivals[0])?.id === id;
}

export async function presentSourceAccount(scope: CompanyScope, row: SourceAccountRow): Promise<SourceAccount> {
  const balanceDate = dayIn(scope.company.timeZone, new Date(row.balanceAt));
  const payments = scope.db
    .selectFrom('payments')
    .select(({ fn }) => fn.coalesce(fn.sum<MinorUnits>('amount'), sql.lit(NO_MONEY)).as('amount'))
    .where('sourceAccountId', '=', row.id)
    .where('status', 'not in', ['failed', 'cancelled'])
    // What was paid before the balance was read is already out of it, however late it was recorded.
    .where((payment) => payment('paidOn', 'is', null).or('paidOn', '>=', balanceDate));
  const sums = await payments
    .where('sentAt', 'is', null)
    .unionAll(payments.where('sentAt', '>=', row.balanceAt))
    .execute();
  const spent = sumMoney(sums.map(({ amount }) => amount));
  const bank = row.bank && fromJson(row.bank);
  return {
    ...row,
    bankCode: bank?.bankCode ?? null,
    accountNumber: bank?.maskedAccount ?? null,
    balance: toAmount(row.balance, row.currency),
    balanceDate,
    isMain: isMainAmong(await loadSourceAccounts(scope), row),
    projectedBalance: toAmount(subtractMoney(row.balance, spent), row.currency),
  };
}
