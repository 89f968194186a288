import { type Company, type companyPatch, limitOf } from '@payables/domain';
import type * as z from 'zod';
import { reroutePending } from '#features/approvals';
import { rematchUnpaid } from '#features/matching';
import { audit, changesBetween } from '#platform/audit';
import { toJson } from '#platform/database/json';
import { broken } from '#platform/errors';
import type { Tx } from '#platform/write';
import { toCompany } from './queries.ts';

const audited = (company: Company) => ({
  Name: company.name,
  'Base currency': company.baseCurrency,
  Country: company.country,
  'Time zone': company.timeZone,
  'Price tolerance (%)': company.priceTolerancePercent,
  'Second approver above': company.secondApproverAbove,
  ...Object.fromEntries(Object.entries(company.approvalLimits).map(([role, limit]) => [`Limit for ${role}s`, limit])),
});

async function hasDocuments({ db }: Tx) {
  for (const table of ['invoices', 'purchaseOrders', 'expenses'] as const) {
    if (await db.selectFrom(table).select('id').limit(1).executeTakeFirst()) return true;
  }
  return false;
}

export async function editCompany(tx: Tx, edits: z.infer<typeof companyPatch>) {
  const before = toCompany(tx);
  const approvalLimits = { ...before.approvalLimits, ...edits.approvalLimits };
  if (limitOf(tx.user, approvalLimits) !== limitOf(tx.user, before.approvalLimits))
    throw broken('own_limit', 'This would change your own limit.', `approvalLimits.${tx.user.role}`);
  if (edits.baseCurrency && edits.baseCurrency !== before.baseCurrency && (await hasDocuments(tx)))
    throw broken(
      'currency_fixed',
      'The base currency is fixed once there is an invoice, PO or expense.',
      'baseCurrency',
    );

  const company = await tx.db
    .updateTable('companies')
    .set({ ...edits, approvalLimits: toJson(approvalLimits) })
    .returningAll()
    .executeTakeFirstOrThrow();
  const edited = { ...tx, company };
  const after = toCompany(edited);
  const changes = changesBetween(audited(before), audited(after));
  if (changes.length > 0) {
    const summary = 'The company settings were changed.';
    await audit(edited, { refType: 'company', refId: company.id, action: 'company.edited', summary, changes });
    await reroutePending(edited);
  }
  if (after.priceTolerancePercent !== before.priceTolerancePercent) await rematchUnpaid(edited);
  return after;
}
