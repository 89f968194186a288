import { audit } from '#platform/audit';
import type { Tx } from '#platform/write';
import { loadApproval } from './approval-record.ts';
import { closeApproval } from './assign.ts';
import type { ItemType } from './item-type.ts';
import { moveItem, notPending, requireEditor } from './move-item.ts';

export async function recallItem(tx: Tx, type: ItemType, id: string) {
  const row = await type.load(tx, id);
  requireEditor(tx, type, row);
  if (row.status !== type.pendingStatus) throw notPending(type);

  const { title } = await loadApproval(tx, id);
  await closeApproval(tx, id);
  await moveItem(tx, type, row, 'draft');
  await audit(tx, { refType: type.kind, refId: id, action: `${type.kind}.recalled`, summary: `Recalled ${title}` });
}
