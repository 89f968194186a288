// Keeps a small data folder of a release, which the tests of every later release must open.
// Usage: npm run fixture -- NAME [that release's dist/payables.js]
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { create } from 'tar';
import { foundSmallCompany } from '../apps/server/test/small-company.ts';
import { startPayables } from '../trials/payables-process.ts';

const [name, program] = process.argv.slice(2);
if (!name) throw new Error('Name its last migration: npm run fixture -- schema-021');
const file = fileURLToPath(new URL(`../apps/server/src/cli/__tests__/fixtures/${name}.tar.gz`, import.meta.url));

const DATA_DIR = await mkdtemp(join(tmpdir(), 'payables-fixture-'));
const server = await startPayables('start', { DATA_DIR, OPEN_SIGN_UP: 'true' }, program);
const { facts } = await foundSmallCompany(server.url).finally(() => server.stop());
await writeFile(join(DATA_DIR, 'facts.json'), JSON.stringify(facts, null, 2));
await create({ file, cwd: DATA_DIR, gzip: { level: 9 }, portable: true }, await readdir(DATA_DIR));
await rm(DATA_DIR, { recursive: true });
console.log(`Wrote ${file}`);
