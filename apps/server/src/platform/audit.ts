import { type Activity, foldText } from '@payables/domain';
import { headAt, linkAfter, type Unchained } from './audit-chain.ts';
import { batched } from './database/batch.ts';
import { toJson } from './database/json.ts';
import { prepared } from './database/prepared.ts';
import { insertRows } from './database/rows.ts';
import type { AuditHead } from './database/tables/index.ts';
import { newId } from './ids.ts';
import type { CompanyTx } from './write.ts';

export interface AuditedChange {
  refType: string;
  refId: string;
  /** Such as `invoice.submitted`. */
  action: string;
  /** A sentence for people. Never a password, token or whole account number. */
  summary: string;
  changes?: Activity['changes'];
}

/** As either engine gives it back, which is what must be sealed: with no NUL and no half of a surrogate pair. */
const storable = (text: string) => Buffer.from(text).toString().replaceAll('\0', '');

const moveHead = prepared((db, { from, auditLength, auditHead }: AuditHead & { from: string }) =>
  db.updateTable('companies').set({ auditLength, auditHead }).where('auditHead', '=', from).returning('id'),
);

/**
 * Moves the company's head on past these entries. The head came with the company's lock, so this is one statement,
 * unless a savepoint was rolled back or another scope of the same transaction has written since.
 */
async function takeNextLinks(tx: CompanyTx, entries: readonly Unchained[]) {
  const { db, company, services } = tx;
  const { sign } = services.secrets;
  for (;;) {
    let head: AuditHead = company;
    const rows = entries.map((entry) => {
      const link = linkAfter(sign, company.id, head, entry);
      head = headAt(sign, link);
      return Object.assign({}, entry, link);
    });
    if ((await moveHead(tx, { from: company.auditHead, ...head })).length > 0) {
      Object.assign(company, head);
      return rows;
    }
    Object.assign(
      company,
      await db.selectFrom('companies').select(['auditLength', 'auditHead']).executeTakeFirstOrThrow(),
    );
  }
}

const append = batched(async (tx: CompanyTx, entries: readonly Unchained[]) =>
  insertRows(tx, 'auditLog', await takeNextLinks(tx, entries)),
);

export async function audit(tx: CompanyTx, { changes = [], ...entry }: AuditedChange): Promise<Activity> {
  const [userName, summary] = [storable(tx.user?.name ?? 'Payables'), storable(entry.summary)];
  const activity = { id: newId(), at: tx.now, userId: tx.user?.id ?? null, userName, ...entry, summary };
  const row = { changes: toJson(changes), searchText: foldText(`${userName} ${entry.action} ${summary}`), ...activity };
  await append(tx, row);
  return { changes, ...activity };
}

type Plain = string | number | boolean | null | undefined;

/** The fields that differ, for an audit entry. The keys are shown to people. */
export const changesBetween = (before: Record<string, Plain>, after: Record<string, Plain>) =>
  Object.keys({ ...before, ...after })
    .map((field) => ({ field, from: String(before[field] ?? ''), to: String(after[field] ?? '') }))
    .filter(({ from, to }) => from !== to);
