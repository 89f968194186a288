import type { PageQuery } from '@payables/domain';
import type { Services } from './services.ts';
import { type CompanyTx, writeUnattended } from './write.ts';

/**
 * Time-driven work over stored state. It can run twice, late or on two servers with the same result. One with many
 * records to go through does a page of them, and answers the cursor of the next.
 */
export type Sweep = (tx: CompanyTx, page: PageQuery) => Promise<string | null | void>;

/** So few that no request waits long for the company's lock. */
const RECORDS_A_TURN = 10;

/** Runs a sweep to its end. */
export async function takeTurns(turn: (page: PageQuery) => ReturnType<Sweep>) {
  let cursor: string | undefined;
  do cursor = (await turn({ limit: RECORDS_A_TURN, cursor })) ?? undefined;
  while (cursor);
}

/** Each turn is a transaction of its own. */
export const sweepCompany = (services: Services, companyId: string, sweep: Sweep) =>
  takeTurns(async (page) => {
    // SQLite answers without yielding, so requests get in here.
    await new Promise(setImmediate);
    return writeUnattended(services, companyId, (tx) => sweep(tx, page));
  });

export async function sweepAll(services: Services, sweeps: Sweep[], report: (error: unknown) => void) {
  for (const { id } of await services.db.selectFrom('companies').select('id').execute())
    for (const sweep of sweeps) await sweepCompany(services, id, sweep).catch(report);
}
