import {
  addMinutes,
  DAY_MINUTES,
  DAY_MS,
  ESCALATE_AFTER_DAYS,
  type PageQuery,
  REMIND_AFTER_DAYS,
} from '@payables/domain';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import { notify } from '#platform/notify';
import type { CompanyTx } from '#platform/write';
import { aboutItem, reroutePending, routeItem } from './assign.ts';

export const daysAfter = (instant: string, days: number) => addMinutes(instant, days * DAY_MINUTES);

/** Ends absences that are over, reminds holders every two days, and adds the next higher limit every four. */
export async function chaseApprovals(tx: CompanyTx, page: PageQuery) {
  const back = await tx.db
    .updateTable('users')
    .set({ standInId: null, awayUntil: null })
    .where('awayUntil', '<', tx.today)
    .returning('id')
    .execute();
  if (back.length > 0) await reroutePending(tx);

  const due = tx.db.selectFrom('approvals').selectAll().where('chaseAt', '<=', tx.now);
  const { items, nextCursor } = await readPage(due, page, ['chaseAt', 'id'], 'asc');
  for (const approval of items) {
    const submittedAt = approval.submittedAt ?? tx.now;
    const days = Math.floor((Date.parse(tx.now) - Date.parse(submittedAt)) / DAY_MS);
    const chased = {
      escalations: Math.floor(days / ESCALATE_AFTER_DAYS),
      chaseAt: daysAfter(submittedAt, days - (days % REMIND_AFTER_DAYS) + REMIND_AFTER_DAYS),
    };
    await notify(tx, fromJson(approval.assignedTo), {
      ...aboutItem(approval),
      kind: 'approval.reminder',
      title: `Waiting for ${days} days`,
    });
    await routeItem(tx, approval, chased);
  }
  return nextCursor;
}
