import { rm } from 'node:fs/promises';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { readNextArrival } from '#features/intake';
import { sendWaitingMail } from '#platform/mail/send';
import { sweepCompany } from '#platform/sweeps';
import { enclosures, sweeps } from '../src/background.ts';
import { serve } from './serve.ts';
import { newSettings } from './settings.ts';

export * from './firm.ts';
export * from './mailbox.ts';
export * from './serve.ts';
export * from './settings.ts';
export * from './pdf-text.ts';
export * from './papers.ts';

/**
 * Runs a real server with data of its own for the tests of one file. Has `url` and `services` once they start.
 * Tests that replace a part of `services` pass `alone`, so that no second server takes their requests.
 */
export function useServer(variables = {}, { alone = false } = {}) {
  let running;
  let aheadMs = 0;
  let settings;
  const start = async () => {
    const port = Number(server.url?.split(':')[2] ?? 0);
    running = await serve(settings, { port, clock: () => new Date(Date.now() + aheadMs) });
    if (alone) await running.loseTwin();
    Object.assign(server, { url: running.url, services: running.services });
  };
  const stop = () => running.stop();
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
      for (const sweep of sweeps) await sweepCompany(server.services, firm.id, sweep);
    },
  };
  beforeAll(async () => {
    settings = await newSettings(variables);
    await start();
  });
  afterEach(async ({ task }) => {
    const { tasks } = task.suite ?? task.file;
    if (tasks.indexOf(task) + 1 >= tasks.length / 2) await running.loseTwin();
  });
  afterAll(async () => {
    await stop();
    await rm(settings.dataDir, { recursive: true });
  });
  return server;
}
