// The forecast is read for one account in its own currency, or for all of them in the base currency.
import { convertMoney, type Day, dayIn, type FlowKind, type MinorUnits, NO_MONEY } from '@payables/domain';
import { lastApprovedRate } from '#features/approvals';
import { isMainAmong, loadSourceAccounts } from '#features/source-accounts';
import type { SourceAccountRow } from '#platform/database/tables/index';
import { notFound } from '#platform/errors';
import type { CompanyScope } from '#platform/scope';

/** Money that moves on a day: one record's, or the sum of `count` records. */
export interface Movement {
  flow: FlowKind;
  date: Day;
  count: number;
  currency: string;
  amount: MinorUnits;
  baseAmount: MinorUnits;
  /** Set once the account is chosen, as for a payment or an inflow. */
  accountId?: string;
}

export interface CashAccount extends SourceAccountRow {
  balanceDate: Day;
  rate: number | null;
  /** The main account of a currency is taken to pay whatever is not yet scheduled in it. */
  paysBills: boolean;
}

export async function loadAccounts(scope: CompanyScope): Promise<CashAccount[]> {
  const { timeZone, baseCurrency } = scope.company;
  const rows = await loadSourceAccounts(scope);
  return Promise.all(
    rows.map(async (row) => ({
      ...row,
      balanceDate: dayIn(timeZone, new Date(row.balanceAt)),
      rate: row.currency === baseCurrency ? 1 : await lastApprovedRate(scope, row.currency),
      paysBills: isMainAmong(rows, row),
    })),
  );
}

/** Nothing while there is no rate. */
export const inBase = ({ company }: CompanyScope, money: MinorUnits, currency: string, rate: number | null) =>
  currency === company.baseCurrency
    ? money
    : rate
      ? convertMoney(money, currency, rate, company.baseCurrency)
      : NO_MONEY;

export function openView({ company }: CompanyScope, all: CashAccount[], accountId?: string) {
  const account = all.find(({ id }) => id === accountId);
  if (accountId && !account) throw notFound('source account');
  return {
    /** The key of its minimum. */
    id: account?.id ?? company.id,
    account,
    accounts: account ? [account] : all.filter(({ rate }) => rate !== null),
    currency: account?.currency ?? company.baseCurrency,
    holds: (movement: Pick<Movement, 'accountId' | 'currency'>) =>
      !account ||
      (movement.accountId
        ? movement.accountId === account.id
        : account.paysBills && movement.currency === account.currency),
    worth: ({ amount, baseAmount }: Pick<Movement, 'amount' | 'baseAmount'>) => (account ? amount : baseAmount),
  };
}
export type CashView = ReturnType<typeof openView>;

export const loadView = async (scope: CompanyScope, accountId?: string) =>
  openView(scope, await loadAccounts(scope), accountId);
