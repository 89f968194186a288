import { type companyBody, DEFAULT_APPROVAL_LIMITS, DEFAULT_PRICE_TOLERANCE_PERCENT } from '@payables/domain';
import type * as z from 'zod';
import { audit } from '#platform/audit';
import { EMPTY_LOG } from '#platform/audit-chain';
import { toJson } from '#platform/database/json';
import type { Database } from '#platform/database/open';
import { broken } from '#platform/errors';
import { newId } from '#platform/ids';
import type { Services } from '#platform/services';
import { lockCompany } from '#platform/write';
import { toCompany } from './queries.ts';

export async function setUpCompany(
  services: Services,
  trx: Database,
  founderId: string,
  { timeZone = 'UTC', ...details }: z.infer<typeof companyBody>,
) {
  const membership = { companyId: newId(), role: 'admin' as const };
  await trx
    .insertInto('companies')
    .values({
      ...details,
      ...EMPTY_LOG,
      id: membership.companyId,
      timeZone,
      approvalLimits: toJson(DEFAULT_APPROVAL_LIMITS),
      priceTolerancePercent: DEFAULT_PRICE_TOLERANCE_PERCENT,
      clockOffsetMs: 0,
      createdAt: services.clock().toISOString(),
    })
    .execute();
  const founder = await trx
    .updateTable('users')
    .set(membership)
    .where('id', '=', founderId)
    .where('companyId', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => broken('has_company', 'You already belong to a company.'));

  const tx = await lockCompany(services, trx, membership.companyId, { ...founder, ...membership });
  const summary = `${details.name} was set up.`;
  await audit(tx, { refType: 'company', refId: membership.companyId, action: 'company.created', summary });
  return toCompany(tx);
}
