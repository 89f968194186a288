import { addDays, ANSWER_DAYS, foldText, type MinorUnits, type PaymentFilter } from '@payables/domain';
import { sql } from 'kysely';
import { searching, vendorNamed } from '#platform/database/search';
import type { CompanyScope } from '#platform/scope';

/** True of a failed payment while something that it covered is still owed, and no payment has been tried since. */
const STILL_UNPAID = sql<boolean>`exists (
  select 1 from allocations share
  where share."companyId" = payments."companyId" and share."paymentId" = payments.id
    and coalesce(
      (select status from invoices where "companyId" = share."companyId" and id = share."sourceId"),
      (select status from expenses where "companyId" = share."companyId" and id = share."sourceId")
    ) = 'approved'
    and not exists (
      select 1 from allocations other
      join payments retry on retry."companyId" = other."companyId" and retry.id = other."paymentId"
      where other."companyId" = share."companyId" and other."sourceId" = share."sourceId"
        and retry.id > payments.id and retry."createdAt" >= payments."failedAt" and retry.status <> 'cancelled'
    )
)`;

export function needingAttention({ db, today }: CompanyScope, attention: PaymentFilter['attention']) {
  const rows = db.selectFrom('payments');
  switch (attention) {
    case 'unsent':
      return rows
        .where('status', 'in', ['scheduled', 'processing'])
        .where('providerRef', 'is', null)
        .where('payDate', '<=', today);
    case 'unanswered':
      return rows
        .where('status', '=', 'processing')
        .where('providerRef', 'is not', null)
        .where('payDate', '<=', addDays(today, -ANSWER_DAYS));
    case 'failed':
      return rows.where('status', '=', 'failed').where((row) => row('disputed', '=', 1).or(STILL_UNPAID));
    default:
      return rows;
  }
}

/** The rows of a list. Figures sum these same rows, so a figure always equals its list. */
export async function filterPayments(
  scope: CompanyScope,
  { status, sourceId, bankFileId, attention, q }: PaymentFilter,
) {
  const { db } = scope;
  let rows = needingAttention(scope, attention).selectAll();
  if (status) rows = rows.where('status', 'in', status);
  if (bankFileId) rows = rows.where('bankFileId', '=', bankFileId);
  if (sourceId)
    rows = rows.where('id', 'in', db.selectFrom('allocations').select('paymentId').where('sourceId', '=', sourceId));
  if (q) {
    const staff = [...(await scope.people()).values()].filter(({ name }) => foldText(name).includes(foldText(q)));
    const or = [vendorNamed(scope, 'payeeId', q)];
    if (staff.length > 0) or.push(sql`"payeeId" in (${sql.join(staff.map(({ id }) => id))})`);
    rows = rows.where(await searching(scope, 'payments', { or }));
  }
  return { rows };
}

/** How many payments a filter lists, and their sum in the base currency. */
export const sumPayments = async (scope: CompanyScope, filter: PaymentFilter) =>
  (await filterPayments(scope, filter)).rows
    .clearSelect()
    .select(({ fn, lit }) => [
      fn.countAll<number>().as('count'),
      fn.coalesce(fn.sum<MinorUnits>('baseAmount'), lit(0 as MinorUnits)).as('amount'),
    ])
    .executeTakeFirstOrThrow();
