import { convertMoney, MAX_TOTAL, rateWarnings, toAmount } from '@payables/domain';
import type { ItemRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import type { CompanyScope } from '#platform/scope';

type Priced = Pick<ItemRow<string>, 'currency' | 'fxRate' | 'total'>;

/** The rate to store with an item: always 1 in the base currency. */
export const rateFor = ({ company }: CompanyScope, currency: string, entered: number | null | undefined) =>
  currency === company.baseCurrency ? 1 : (entered ?? null);

/** Zero while a foreign item has no rate. */
export function baseTotal(scope: CompanyScope, { total, currency, fxRate }: Priced) {
  const { baseCurrency } = scope.company;
  const converted = convertMoney(total, currency, rateFor(scope, currency, fxRate) ?? 0, baseCurrency);
  if (toAmount(converted, baseCurrency) > MAX_TOTAL)
    throw broken('too_large', 'At this rate the total is too large.', 'fxRate');
  return converted;
}

export function missingRate(scope: CompanyScope, { currency, fxRate }: Priced) {
  if (rateFor(scope, currency, fxRate) !== null) return [];
  return [
    {
      code: 'fx_rate_required',
      field: 'fxRate',
      message: `Enter how many ${scope.company.baseCurrency} one ${currency} is worth.`,
    },
  ];
}

/** The rate of the last item approved in a foreign currency. There is no other source of rates. */
export async function lastApprovedRate({ db }: CompanyScope, currency: string) {
  const last = await db
    .selectFrom('approvals')
    .select('approvedRate')
    .where('approvedCurrency', '=', currency)
    .orderBy('approvedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.approvedRate ?? null;
}

export async function unusualRate(scope: CompanyScope, { currency, fxRate }: Priced) {
  if (currency === scope.company.baseCurrency || fxRate === null) return [];
  const last = await lastApprovedRate(scope, currency);
  return last ? rateWarnings(currency, fxRate, last) : [];
}
