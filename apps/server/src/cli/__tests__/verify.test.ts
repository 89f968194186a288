import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { extract } from 'tar';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { verifyInstallation } from '#features/integrity';
import { audit } from '#platform/audit';
import { headAt, linkAfter } from '#platform/audit-chain';
import { engineOf } from '#platform/database/engines';
import { script } from '#platform/database/migrations/script';
import { openServices } from '#platform/services';
import { lockCompany, writeUnattended } from '#platform/write';
import { Firm, serve, useServer } from '#testing';
import { foundSmallCompany } from '../../../test/small-company.ts';
import { restoreBackup, takeBackup } from '../backup.ts';
import { withDatabase, withInstallation } from '../command.ts';
import { runCommand } from '../index.ts';
import { moveInstallation } from '../move-to-postgres.ts';
import { emptyPlace, served, signIn } from './support.ts';

const server = useServer();
let firm, facts;
beforeAll(async () => {
  ({ firm, facts } = await foundSmallCompany(server.url));
  const vendor = { id: (await firm.reread({ id: facts.partPaidId })).vendorId, currency: 'USD' };
  const note = await firm.approved(vendor, [[1, 20]], { kind: 'credit_note' });
  await firm.payer.post(`/invoices/${facts.partPaidId}/credits`, { creditNoteId: note.id, amount: 15 });
});

const faultsIn = async (services) => (await verifyInstallation(services)).flatMap(({ faults }) => faults);
const run = (db, ...statements) => script(engineOf(db), statements).up(db);
const UNGUARD = {
  sqlite: ['drop trigger audit_no_update', 'drop trigger audit_no_delete'],
  postgres: ['drop trigger audit_no_change on auditLog'],
};

/** What is found after the damage, which is then undone. */
async function faultsAfter(damage) {
  const trx = await server.services.db.startTransaction().execute();
  try {
    if (engineOf(trx) === 'postgres') await sql`set transaction isolation level repeatable read`.execute(trx);
    await run(trx, ...UNGUARD[engineOf(trx)]);
    await damage(trx);
    const sameTransaction = { transaction: () => ({ execute: (work) => work(trx) }) };
    return (await faultsIn({ ...server.services, db: sameTransaction })).join('\n');
  } finally {
    await trx.rollback().execute();
  }
}

const NEWEST = 'place = (select max(place) from auditLog)';
const entry = { refType: 'company', refId: 'any', action: 'company.noted', summary: 'Noted' };

test('an untouched company is sound', async () => expect(await faultsAfter(() => {})).toBe(''));

test.each([
  ["update auditLog set summary = 'Nothing happened' where place = 5", /^Audit entry 5 .* was changed[^\n]*$/],
  ['update auditLog set userId = null where place = 1', /Audit entry 1 .* was changed/],
  ['delete from auditLog where place in (7, 8)', /^Audit entries 7 to 8 are missing\.$/],
  [`delete from auditLog where ${NEWEST}`, /^Audit entry \d+ is missing\.$/],
  [
    `delete from auditLog where ${NEWEST};update companies set auditLength = auditLength - 1, auditHead = (select seal from auditLog where ${NEWEST})`,
    /later entries were removed/,
  ],
  ['update auditLog set place = -1 where place = 3', /Audit entry -1 .* was changed/],
  ['update invoices set balance = balance + 1 where total = 43333', /T-\d+ .*balance is .*318\.34.*leave .*318\.33/],
  ['update invoices set total = 7000 where total = 7525', /75\.25.* over its total of .*70\.00/],
  ['update invoices set reserved = 0 where total = 7525', /amount in flight/],
  ["update invoices set status = 'paid' where total = 43333", /is paid, with .*318\.33.* left to pay/],
  ["update invoices set status = 'rejected' where total = 7525", /is rejected, yet has payments/],
  ['update payments set amount = 9999 where amount = 10000', /for .*99\.99.*allocations sum to .*100\.00/],
  ["update allocations set sourceId = 'gone' where amount = 7525", /allocated to gone/],
  ['delete from credits', /Credit note .*balance is .*5\.00.*leave .*20\.00/],
  ["delete from ledger where type = 'payment'", /sum of the ledger's entries/],
  ['update ledger set balance = 1 where amount = 7525', /^[^\n]*ledger's balance[^\n]*$/],
  ["update expenses set status = 'reimbursed'", /Expense .* is reimbursed, with .*0\.00/],
  ["update invoices set status = 'approved' where total = 52000", /is approved, but nobody approved it/],
  ["update expenses set createdBy = (select id from users where role = 'admin')", /its own author, Ada Admin/],
  ["update approvals set trail = '{'", /approvals met a value that cannot be read/],
])('notices: %s', async (damage, fault) => {
  expect(await faultsAfter((trx) => run(trx, ...damage.split(';')))).toMatch(fault);
});

test('notices that someone who edited an item approved it', async () => {
  const damage = `update approvals set authors = '["${firm.admin.id}"]' where id = '${facts.partPaidId}'`;
  expect(await faultsAfter((trx) => run(trx, damage))).toMatch(/^Invoice .* by its own author, Ada Admin\.$/);
});

test('a log chained again without the key is refused', async () => {
  const faults = await faultsAfter(async (trx) => {
    const sign = (text) => `forged ${text.length}`;
    const [newest, before] = await trx.selectFrom('auditLog').selectAll().orderBy('place', 'desc').limit(2).execute();
    const link = linkAfter(sign, firm.id, headAt(sign, before), { ...newest, summary: 'Edited' });
    await trx
      .updateTable('auditLog')
      .set({ ...link, summary: 'Edited' })
      .where('id', '=', newest.id)
      .execute();
    await trx.updateTable('companies').set(headAt(sign, link)).execute();
  });
  expect(faults).toMatch(/was changed/);
});

test.each([
  [`delete from auditLog where ${NEWEST};update companies set auditLength = auditLength - 1`, /was changed/],
  ["delete from auditLog;update companies set auditLength = 0, auditHead = ''", /lost its beginning/],
])('later writes do not heal: %s', async (damage, fault) => {
  const faults = await faultsAfter(async (trx) => {
    await run(trx, ...damage.split(';'));
    await audit(await lockCompany(server.services, trx, firm.id, null), entry);
  });
  expect(faults).toMatch(fault);
});

test('the chain holds through savepoints, entries written together, parallel writes and unstorable text', async () => {
  await writeUnattended(server.services, firm.id, async (tx) => {
    await sql`savepoint undone`.execute(tx.db);
    await audit(tx, entry);
    await sql`rollback to savepoint undone`.execute(tx.db);
    await Promise.all(['half \ud83d', 'nul \0', 'whole 😀'].map((summary) => audit(tx, { ...entry, summary })));
  });
  await Promise.all(Array.from({ length: 10 }, () => firm.vendor()));
  expect(await faultsIn(server.services)).toEqual([]);
});

test('the chain survives a backup and restore', async () => {
  const target = await emptyPlace();
  const file = join((await emptyPlace()).dataDir, 'backup.tar.gz');
  await takeBackup(server.services.settings, file);
  await restoreBackup(target, file);
  expect(await withInstallation(faultsIn, target)).toEqual([]);
});

test('entries from before the chain are chained on upgrade, and stay so on PostgreSQL', async () => {
  const settings = await emptyPlace();
  await extract({ file: fileURLToPath(new URL('fixtures/schema-005.tar.gz', import.meta.url)), cwd: settings.dataDir });
  const { emails } = JSON.parse(readFileSync(join(settings.dataDir, 'facts.json'), 'utf8'));
  const running = await serve({ ...settings, databaseUrl: undefined, s3: undefined });
  await (await signIn(running.url, emails.payer)).post('/vendors', { name: 'After', currency: 'USD' });
  const [{ company, faults }] = await verifyInstallation(running.services).finally(() => running.stop());
  expect(faults).toEqual([]);
  expect(company.auditLength).toBeGreaterThan(30);
  if (!settings.databaseUrl) return;
  await moveInstallation(settings);
  expect(await withInstallation(verifyInstallation, settings)).toEqual([{ company, faults: [] }]);
});

test('data made to look older than the chain is not chained again', async () => {
  const settings = await emptyPlace();
  await (await openServices(settings)).close();
  await withDatabase(settings, (db) => run(db, "delete from kysely_migration where name = '014-audit-chain'"));
  await expect(openServices(settings)).rejects.toThrow('does not belong to this database');
});

test('the command exits with 0 while all is sound, and with 1 naming what is not', async () => {
  const settings = await emptyPlace();
  const { url, services } = await served(settings);
  const other = await Firm.open(url);
  await other.approved(await other.vendor(), [[1, 50]], { number: 'K-77' });
  vi.stubEnv('DATA_DIR', settings.dataDir).stubEnv('DATABASE_URL', settings.databaseUrl);
  const [log, error] = ['log', 'error'].map((level) => vi.spyOn(console, level).mockImplementation(() => {}));
  onTestFinished(() => void vi.unstubAllEnvs().restoreAllMocks());

  expect(await runCommand(['verify'])).toBe(0);
  expect(log).toHaveBeenLastCalledWith(expect.stringMatching(/^Tern Joinery: sound, with \d+ audit entries/));
  await run(services.db, 'update invoices set balance = 1');
  expect(await runCommand(['verify'])).toBe(1);
  expect(log).toHaveBeenLastCalledWith(expect.stringMatching(/NOT SOUND\n {2}Invoice K-77 .*the balance is/));
  expect(error).toHaveBeenLastCalledWith('Found 1 fault. Nothing was changed.');
});
