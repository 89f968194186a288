// The simulation's checks do the judging: all that was acknowledged is there, nothing else is, and the bank agrees.
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { runPostgres } from '../postgres-process.ts';
import { runServer } from '../server-process.ts';
import { strikeRounds } from '../strike-rounds.ts';

const rounds = Number(process.env.ROUNDS ?? 6);
const seed = Number(process.env.SEED ?? 1);
const timeout = 240_000 + rounds * 60_000;

const killRounds = (server) => strikeRounds(server.url, rounds, seed, () => server.stop('SIGKILL').then(server.start));

test(`${rounds} kills of a server on SQLite lose nothing and pay nothing twice`, { timeout }, async () => {
  const server = await runServer('demo');
  console.log(await killRounds(server));

  await server.stop('SIGKILL');
  const database = new Sqlite(join(server.dataDir, 'payables.db'));
  expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
  database.close();
});

test(`${rounds} kills of a server on PostgreSQL lose nothing and pay nothing twice`, { timeout }, async () => {
  const postgres = await runPostgres();
  console.log(await killRounds(await runServer('demo', { DATABASE_URL: postgres.url })));
});

test(`${rounds} crashes of PostgreSQL lose nothing, and the server outlives them`, { timeout }, async () => {
  const postgres = await runPostgres();
  const server = await runServer('demo', { DATABASE_URL: postgres.url });
  console.log(await strikeRounds(server.url, rounds, seed, () => postgres.stop('immediate').then(postgres.start)));
  expect(server.isRunning()).toBe(true);
});
