import { REMIND_AFTER_DAYS, spellMoney } from '@payables/domain';
import { audit } from '#platform/audit';
import { toJson } from '#platform/database/json';
import type { ItemRow } from '#platform/database/tables/index';
import { broken, refuseIfAny } from '#platform/errors';
import type { Scope } from '#platform/scope';
import type { Tx } from '#platform/write';
import { loadApproval, withAuthor } from './approval-record.ts';
import { routeItem } from './assign.ts';
import { daysAfter } from './chase.ts';
import { isEditable, type ItemType } from './item-type.ts';
import { moveItem, requireEditor } from './move-item.ts';
import { baseTotal, missingRate, rateFor, unusualRate } from './rates.ts';

export const currentWarnings = async (scope: Scope, type: ItemType, row: ItemRow<string>) => [
  ...((await type.warnings?.(scope, row)) ?? []),
  ...(await unusualRate(scope, row)),
];

export async function submitItem(tx: Tx, type: ItemType, id: string) {
  const row = await type.load(tx, id);
  requireEditor(tx, type, row);
  if (!isEditable(row)) throw broken('not_draft', `This ${type.noun} is not a draft.`);
  await type.checkSubmit?.(tx, row);
  refuseIfAny(missingRate(tx, row));

  const { title, subtitle } = await type.describe(tx, row);
  const before = await loadApproval(tx, id);
  const submitted = {
    authors: withAuthor(before, tx.user.id),
    baseAmount: baseTotal(tx, row),
    title: `${title}, ${subtitle}, ${spellMoney(row.total, row.currency)}`,
    warnings: toJson(await currentWarnings(tx, type, row)),
    submittedAt: tx.now,
    escalations: 0,
    chaseAt: daysAfter(tx.now, REMIND_AFTER_DAYS),
  };
  await routeItem(tx, before, submitted);
  await moveItem(tx, type, { ...row, fxRate: rateFor(tx, row.currency, row.fxRate) }, type.pendingStatus);
  await audit(tx, {
    refType: type.kind,
    refId: id,
    action: `${type.kind}.submitted`,
    summary: `Submitted ${submitted.title}`,
  });
}
