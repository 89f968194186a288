import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { extract } from 'tar';
import { describe, expect, test } from 'vitest';
import { appliedMigrations, pendingMigrations } from '#platform/database/migrate';
import { openServices } from '#platform/services';
import { PIN, serve } from '#testing';
import { restoreBackup } from '../backup.ts';
import { withDatabase } from '../command.ts';
import { moveInstallation } from '../move-to-postgres.ts';
import { dump, emptyPlace, expectSmallCompany, served, signIn } from './support.ts';

const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));
const onOneMachine = (settings) => ({ ...settings, databaseUrl: undefined, s3: undefined });

describe.each(readdirSync(FIXTURES))('the released data folder %s', (name) => {
  async function unpack() {
    const settings = await emptyPlace();
    await extract({ file: join(FIXTURES, name), cwd: settings.dataDir });
    const facts = JSON.parse(readFileSync(join(settings.dataDir, 'facts.json'), 'utf8'));
    return { settings, facts, clock: () => new Date(facts.madeAt) };
  }

  test('opens with its records and money intact, and is backed up before it is upgraded', async () => {
    const { settings, facts, clock } = await unpack();
    const folder = onOneMachine(settings);
    const [first] = pendingMigrations(await withDatabase(folder, appliedMigrations));
    const server = await served(folder, { clock });
    await expectSmallCompany(server.url, facts);
    if (!first) return;

    const target = await emptyPlace();
    await restoreBackup(target, join(settings.dataDir, 'backups', `before-${first}.tar.gz`));
    const payer = await signIn((await served(target, { clock })).url, facts.emails.payer);
    await payer.post('/restore-review/confirm', { pin: PIN });
    expect((await payer.get('/bank-files')).items).toHaveLength(1);
  });

  test.runIf(process.env.TEST_DATABASE_URL)('moves to PostgreSQL, once no server is using it', async () => {
    const { settings, facts, clock } = await unpack();
    const folder = onOneMachine(settings);
    const running = await serve(folder, { clock });
    await expect(moveInstallation(settings)).rejects.toThrow('Stop it first');
    await running.stop();

    const { installation: _, ...before } = await dump(folder);
    await moveInstallation(settings);
    expect(await dump(settings)).toMatchObject(before);
    await expectSmallCompany((await served(settings, { clock })).url, facts);
    await expect(openServices(folder)).rejects.toThrow('moved to PostgreSQL');
  });
});

test('a server refuses data that a newer release wrote', async () => {
  const settings = await emptyPlace();
  const services = await openServices(settings);
  await sql`insert into kysely_migration values ('999-later', '')`.execute(services.db);
  await services.close();
  await expect(openServices(settings)).rejects.toThrow(/newer release of Payables \(it has 999-later\)/);
});
