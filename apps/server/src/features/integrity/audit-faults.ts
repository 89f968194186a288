import { EMPTY_LOG, headAt, linkAfter } from '#platform/audit-chain';
import type { CompanyScope } from '#platform/scope';

const BATCH_ROWS = 2000;

async function* entriesOf({ db }: CompanyScope) {
  const entries = db.selectFrom('auditLog').selectAll().orderBy('place').limit(BATCH_ROWS);
  let batch = await entries.execute();
  for (let last; (last = batch.at(-1)); batch = await entries.where('place', '>', last.place).execute()) yield* batch;
}

const missing = (from: number, to: number) =>
  from === to ? `Audit entry ${from} is missing.` : `Audit entries ${from} to ${to} are missing.`;

export async function* auditFaults(scope: CompanyScope) {
  const { company } = scope;
  const { sign } = scope.services.secrets;
  let head = EMPTY_LOG;
  let isFounded = false;
  for await (const entry of entriesOf(scope)) {
    if (entry.place > head.auditLength + 1) yield missing(head.auditLength + 1, entry.place - 1);
    else if (entry.seal !== linkAfter(sign, company.id, head, entry).seal)
      yield `Audit entry ${entry.place} (${entry.action}, ${entry.at}) was changed, or is not the server's.`;
    isFounded ||= entry.action === 'company.created';
    head = headAt(sign, entry);
  }
  if (company.auditLength > head.auditLength) yield missing(head.auditLength + 1, company.auditLength);
  else if (company.auditHead !== head.auditHead || company.auditLength !== head.auditLength)
    yield `The audit log did not end at entry ${head.auditLength}: later entries were removed, or its end was changed.`;
  // The head of an empty log needs no key, but the entry that sets a company up is written only once.
  if (!isFounded) yield 'The audit log has lost its beginning, where the company was set up.';
}
