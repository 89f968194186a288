import { fromJson } from '#platform/database/json';
import type { CompanyScope } from '#platform/scope';

const NOUNS = { invoices: 'Invoice', purchaseOrders: 'PO', expenses: 'Expense' } as const;
/** In these an item may never have been approved, or have been edited since by someone who once approved it. */
const UNAPPROVED = ['draft', 'pending', 'pending_approval', 'submitted', 'rejected', 'void', 'cancelled', 'closed'];

export async function* approvalFaults(scope: CompanyScope) {
  const people = await scope.people();
  const records = await scope.db
    .selectFrom('approvals')
    .select(['id', 'title', 'authors', 'trail', 'approvedBy'])
    .execute();
  const byItem = new Map(records.map((record) => [record.id, record]));
  for (const table of ['invoices', 'purchaseOrders', 'expenses'] as const) {
    for (const { id, status, createdBy } of await scope.db
      .selectFrom(table)
      .select(['id', 'status', 'createdBy'])
      .execute()) {
      const record = byItem.get(id);
      const name = `${NOUNS[table]} ${id}${record?.title ? ` (${record.title})` : ''}`;
      if (!record) {
        yield `${name} has no record of its authors and approvals.`;
        continue;
      }
      const trail = fromJson(record.trail);
      const last = UNAPPROVED.includes(status) ? null : trail.at(-1);
      if (last !== null && last?.decision !== 'approved') yield `${name} is ${status}, but nobody approved it.`;

      const standing = [...fromJson(record.approvedBy), last?.userId];
      const isOwn = (userId: string) =>
        userId === createdBy || (standing.includes(userId) && fromJson(record.authors).includes(userId));
      const approvers = trail.filter(({ decision }) => decision === 'approved').map(({ userId }) => userId);
      for (const userId of new Set(approvers.filter(isOwn)))
        yield `${name} was approved by its own author, ${people.get(userId)?.name ?? userId}.`;
    }
  }
}
