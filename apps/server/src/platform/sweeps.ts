import type { Services } from './services.ts';
import { type CompanyTx, writeUnattended } from './write.ts';

/** Time-driven work over stored state. It can run twice, late or on two servers with the same result. */
export type Sweep = (tx: CompanyTx) => Promise<void>;

export async function sweepAll(services: Services, sweeps: Sweep[], report: (error: unknown) => void) {
  for (const { id } of await services.db.selectFrom('companies').select('id').execute()) {
    for (const sweep of sweeps) await writeUnattended(services, id, sweep).catch(report);
    // SQLite answers without yielding, so requests get their turn here.
    await new Promise(setImmediate);
  }
}
