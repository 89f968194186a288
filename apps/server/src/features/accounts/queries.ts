import type { User } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import type { Database } from '#platform/database/open';
import type { UserRow } from '#platform/database/tables/index';

export const toUser = (row: UserRow): User => ({
  id: row.id,
  companyId: row.companyId,
  email: row.email,
  name: row.name,
  role: row.role,
  approvalLimit: row.approvalLimit,
  active: row.active === 1,
  isOperator: row.isOperator === 1,
  pushEnabled: row.pushEnabled === 1,
  seenModules: fromJson(row.seenModules),
  standInId: row.standInId,
  awayUntil: row.awayUntil,
});

export const readUser = (db: Database, id: string) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
