import { sql } from 'kysely';
import { EMPTY_LOG, headAt, linkAfter, type Sign, type Unchained } from '../../audit-chain.ts';
import type { Database } from '../open.ts';
import { type Engine, script } from './script.ts';

export const AUDIT_CHAIN = '014-audit-chain';

const BATCH_ROWS = 500;

/**
 * Data from before the chain has another key check. Otherwise, whoever can edit the database could make it look old,
 * and the upgrade would seal their edits for them.
 */
export const keyCheck = (sign: Sign, isChained: boolean) => sign(isChained ? 'chained installation' : 'installation');

const columns = [
  'alter table companies add column auditLength integer not null default 0',
  "alter table companies add column auditHead text not null default ''",
  'alter table auditLog add column place integer not null default 0',
  "alter table auditLog add column seal text not null default ''",
];

const allowUpdates = {
  sqlite: 'drop trigger audit_no_update',
  postgres: 'alter table auditLog disable trigger audit_no_change',
};
const refuseUpdates = {
  sqlite:
    "create trigger audit_no_update before update on auditLog begin select raise(abort, 'The audit log is append-only'); end",
  postgres: 'alter table auditLog enable trigger audit_no_change',
};

async function chainEntries(trx: Database, sign: Sign, companyId: string) {
  let [head, after] = [EMPTY_LOG, ''];
  for (;;) {
    const { rows } = await sql<Unchained>`select * from "auditLog"
      where "companyId" = ${companyId} and id > ${after} order by id limit ${BATCH_ROWS}`.execute(trx);
    if (rows.length === 0) break;
    const links = rows.map((row) => {
      const link = linkAfter(sign, companyId, head, row);
      [head, after] = [headAt(sign, link), row.id];
      return sql`(${row.id}, cast(${link.place} as integer), ${link.seal})`;
    });
    await sql`with links (id, place, seal) as (values ${sql.join(links)})
      update "auditLog" set place = links.place, seal = links.seal
      from links where "companyId" = ${companyId} and "auditLog".id = links.id`.execute(trx);
  }
  await trx.updateTable('companies').set(head).where('id', '=', companyId).execute();
}

/** `sign` is null for a new database, which has no key yet and nothing to chain. */
export const auditChain = (engine: Engine, sign: Sign | null) => ({
  async up(trx: Database) {
    await script(engine, [...columns, allowUpdates[engine]]).up(trx);
    if (sign) {
      for (const { id } of await trx.selectFrom('companies').select('id').execute()) await chainEntries(trx, sign, id);
      await trx
        .updateTable('installation')
        .set({ keyCheck: keyCheck(sign, true) })
        .execute();
    }
    const index = 'create unique index auditByPlace on auditLog (companyId, place)';
    await script(engine, [refuseUpdates[engine], index]).up(trx);
  },
});
