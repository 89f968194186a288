import { type ExpectedInflow, type InflowBody, type PageQuery, spellMoney, toAmount } from '@payables/domain';
import { loadSourceAccount } from '#features/source-accounts';
import { enteredMoney } from '#platform/amounts';
import { audit } from '#platform/audit';
import { readPage } from '#platform/database/listing';
import { notFound } from '#platform/errors';
import { newId } from '#platform/ids';
import type { Scope } from '#platform/scope';
import type { Tx } from '#platform/write';

export async function listInflows({ db }: Scope, page: PageQuery) {
  const rows = db
    .selectFrom('inflows')
    .innerJoin('sourceAccounts', 'sourceAccounts.id', 'inflows.sourceAccountId')
    .selectAll('inflows')
    .select('currency');
  const { items, nextCursor } = await readPage(rows, page, ['inflows.id'], 'asc');
  return { items: items.map((row) => ({ ...row, amount: toAmount(row.amount, row.currency) })), nextCursor };
}

const loadInflow = ({ db }: Scope, id: string) =>
  db
    .selectFrom('inflows')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('inflow'));

/** Replaces the inflow `id`, or adds one. */
export async function saveInflow(tx: Tx, body: InflowBody, id?: string): Promise<ExpectedInflow> {
  const stored = id ? await loadInflow(tx, id) : undefined;
  const { currency } = await loadSourceAccount(tx, body.sourceAccountId);
  const row = {
    ...body,
    id: stored?.id ?? newId(),
    amount: enteredMoney(body.amount, currency, 'amount'),
    lastDate: body.repeat === 'once' ? null : (body.lastDate ?? null),
    createdAt: stored?.createdAt ?? tx.now,
  };
  if (stored) await tx.db.updateTable('inflows').set(row).where('id', '=', row.id).execute();
  else await tx.db.insertInto('inflows').values(row).execute();
  await audit(tx, {
    refType: 'inflow',
    refId: row.id,
    action: stored ? 'inflow.edited' : 'inflow.created',
    summary: `Expects ${row.name}: ${spellMoney(row.amount, currency)} ${row.repeat}, from ${row.firstDate}`,
  });
  return { ...row, amount: body.amount, currency };
}

export async function removeInflow(tx: Tx, id: string) {
  const { name } = await loadInflow(tx, id);
  await tx.db.deleteFrom('inflows').where('id', '=', id).execute();
  await audit(tx, { refType: 'inflow', refId: id, action: 'inflow.deleted', summary: `No longer expects ${name}` });
  return {};
}
