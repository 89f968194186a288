import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll } from 'vitest';
import { readNextArrival } from '#features/intake';
import { sendWaitingMail } from '#platform/mail/send';
import { openServices } from '#platform/services';
import { readSettings } from '#platform/settings';
import { writeUnattended } from '#platform/write';
import { createApp } from '../src/app.ts';
import { enclosures, sweeps } from '../src/background.ts';

export * from './firm.ts';
export * from './mailbox.ts';
export * from './pdf-text.ts';
export * from './papers.ts';

export const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACAQAAAABazTCJAAAADElEQVQI12M4wHAAAAMEAYHFO6KpAAAAAElFTkSuQmCC',
  'base64',
);

/** A new database on the PostgreSQL server at TEST_DATABASE_URL, where that is set. */
async function newDatabaseUrl() {
  if (!process.env.TEST_DATABASE_URL) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
}

/** Runs a real server with data of its own for the tests of one file. Has `url` and `services` once they start. */
export function useServer(variables = {}) {
  let app;
  let aheadMs = 0;
  let settings;
  const start = async () => {
    server.services = await openServices(settings, () => new Date(Date.now() + aheadMs));
    app = await createApp(server.services);
    server.url = await app.listen({ host: '127.0.0.1', port: Number(server.url?.split(':')[2] ?? 0) });
  };
  const stop = async () => {
    await app.close();
    await server.services.close();
  };
  const server = {
    restart: () => stop().then(start),
    /** Sends the mail that is due, as the running server does each second. */
    sendMail: () => sendWaitingMail(server.services, enclosures),
    /** Reads the arrived drafts that are due, as the running server does. */
    async readArrivals() {
      while (await readNextArrival(server.services));
    },
    /** Moves the real clock, which sessions follow too. */
    passMs: (ms) => (aheadMs += ms),
    /** Moves one company's business clock and runs what falls due. */
    async passDays(firm, days) {
      await server.services.db
        .updateTable('companies')
        .set((row) => ({ clockOffsetMs: row('clockOffsetMs', '+', days * 86_400_000) }))
        .where('id', '=', firm.id)
        .execute();
      for (const sweep of sweeps) await writeUnattended(server.services, firm.id, sweep);
    },
  };
  beforeAll(async () => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'payables-test-'));
    settings = readSettings('real', {
      DATA_DIR,
      DATABASE_URL: await newDatabaseUrl(),
      OPEN_SIGN_UP: 'true',
      ...variables,
    });
    await start();
  });
  afterAll(async () => {
    await stop();
    await rm(settings.dataDir, { recursive: true });
  });
  return server;
}
