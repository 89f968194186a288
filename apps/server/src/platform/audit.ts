import { type Activity, foldText } from '@payables/domain';
import { toJson } from './database/json.ts';
import { newId } from './ids.ts';
import type { CompanyTx } from './write.ts';

export interface AuditEntry {
  refType: string;
  refId: string;
  /** Such as `invoice.submitted`. */
  action: string;
  /** A sentence for people. Never a password, token or whole account number. */
  summary: string;
  changes?: Activity['changes'];
}

export async function audit({ db, user, now }: CompanyTx, { changes = [], ...entry }: AuditEntry): Promise<Activity> {
  const activity = { ...entry, id: newId(), at: now, userId: user?.id ?? null, userName: user?.name ?? 'Payables' };
  const searchText = foldText(`${activity.userName} ${entry.action} ${entry.summary}`);
  await db
    .insertInto('auditLog')
    .values({ ...activity, changes: toJson(changes), searchText })
    .execute();
  return { ...activity, changes };
}

type Plain = string | number | boolean | null | undefined;

/** The fields that differ, for an audit entry. The keys are shown to people. */
export const changesBetween = (before: Record<string, Plain>, after: Record<string, Plain>) =>
  Object.keys({ ...before, ...after })
    .map((field) => ({ field, from: String(before[field] ?? ''), to: String(after[field] ?? '') }))
    .filter(({ from, to }) => from !== to);
