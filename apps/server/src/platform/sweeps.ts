import type { Services } from './services.ts';
import { type CompanyTx, writeUnattended } from './write.ts';

const SWEEP_EVERY_MS = 5 * 60_000;

/** Time-driven work over stored state. It can run twice, late or on two servers with the same result. */
export type Sweep = (tx: CompanyTx) => Promise<void>;

export function startSweeps(services: Services, sweeps: Sweep[], report: (error: unknown) => void) {
  async function sweepAll() {
    for (const { id } of await services.db.selectFrom('companies').select('id').execute()) {
      for (const sweep of sweeps) await writeUnattended(services, id, sweep).catch(report);
      // SQLite answers without yielding, so requests get their turn here.
      await new Promise(setImmediate);
    }
  }
  let running = sweepAll().catch(report);
  const timer = setInterval(() => (running = running.then(sweepAll).catch(report)), SWEEP_EVERY_MS);
  return async function stop() {
    clearInterval(timer);
    await running;
  };
}
