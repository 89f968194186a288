import type { PageQuery } from '@payables/domain';
import { readPage } from '#platform/database/listing';
import type { Scope } from '#platform/scope';

/** Who entered, confirmed, declined or removed the bank details of a vendor or colleague, with each checker's note. */
export async function listBankHistory({ db }: Scope, holderId: string, page: PageQuery) {
  const entries = db
    .selectFrom('auditLog')
    .selectAll()
    .where('refId', '=', holderId)
    .where((entry) => entry('refType', '=', 'staff_bank').or('action', 'like', 'vendor.bank%'));
  const { items, nextCursor } = await readPage(entries, page, ['id'], 'desc');
  return { items: items.map((entry) => ({ ...entry, changes: [] })), nextCursor };
}
