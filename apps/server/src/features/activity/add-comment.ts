import { type ItemType, loadApproval } from '#features/approvals';
import { audit } from '#platform/audit';
import { fromJson } from '#platform/database/json';
import { notify } from '#platform/notify';
import type { Tx } from '#platform/write';

/** A comment is an entry in the item's history, and reaches its authors, its holders and all who commented before. */
export async function addComment(tx: Tx, type: ItemType, id: string, body: string) {
  const { title } = await type.describe(tx, await type.load(tx, id));
  const { authors, assignedTo } = await loadApproval(tx, id);
  const earlier = await tx.db
    .selectFrom('auditLog')
    .select('userId')
    .where('refId', '=', id)
    .where('action', '=', 'comment')
    .execute();
  const involved = [...fromJson(authors), ...fromJson(assignedTo), ...earlier.flatMap(({ userId }) => userId ?? [])];

  const about = { refType: type.kind, refId: id };
  await notify(tx, involved, { ...about, kind: 'comment.added', title: `${tx.user.name} commented on ${title}`, body });
  return audit(tx, { ...about, action: 'comment', summary: body });
}
