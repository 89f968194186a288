import { type Company, dayIn, type PageQuery } from '@payables/domain';
import { toUser } from '#features/accounts';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import { notFound } from '#platform/errors';
import type { Scope } from '#platform/scope';

export const toCompany = ({ company, now }: Pick<Scope, 'company' | 'now'>): Company => ({
  id: company.id,
  name: company.name,
  baseCurrency: company.baseCurrency,
  country: company.country,
  timeZone: company.timeZone,
  today: dayIn(company.timeZone, new Date(now)),
  approvalLimits: fromJson(company.approvalLimits),
  priceTolerancePercent: company.priceTolerancePercent,
  secondApproverAbove: company.secondApproverAbove,
});

/** Gives the scope back if `companyId`, from a route's path, is its company. */
export function ownCompany<Given extends Scope>(scope: Given, companyId: string) {
  if (companyId !== scope.company.id) throw notFound('company');
  return scope;
}

export const loadMember = ({ db }: Scope, id: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('person'));

export async function listMembers({ db }: Scope, query: PageQuery) {
  const { items, nextCursor } = await readPage(db.selectFrom('users').selectAll(), query, ['id'], 'asc');
  return { items: items.map(toUser), nextCursor };
}
