import type { PageQuery } from '@payables/domain';
import type { ExpressionBuilder } from 'kysely';
import type { AllTables } from './database/tables/index.ts';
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

export const SWEEP_EVERY_MS = 5 * 60_000;
/** A little less, so that a server finds its own last round due again. */
const CLAIM_MS = SWEEP_EVERY_MS - 30_000;

/** A claim from the future was made on a clock that has since been put right. */
const isDue = (now: Date) => (row: ExpressionBuilder<AllTables, 'companies'>) =>
  row.or([
    row('sweptAt', 'is', null),
    row('sweptAt', '<', new Date(now.getTime() - CLAIM_MS).toISOString()),
    row('sweptAt', '>', new Date(now.getTime() + CLAIM_MS).toISOString()),
  ]);

async function claim({ db, clock }: Services, companyId: string) {
  const now = clock();
  const due = db.updateTable('companies').where('id', '=', companyId).where(isDue(now));
  return (await due.set({ sweptAt: now.toISOString() }).executeTakeFirstOrThrow()).numUpdatedRows > 0;
}

/** Servers share the companies out: each is swept by whichever claims it first. A lost claim only runs out. */
export async function sweepAll(services: Services, sweeps: Sweep[], report: (error: unknown) => void) {
  const due = await services.db.selectFrom('companies').select('id').where(isDue(services.clock())).execute();
  for (const { id } of due) {
    if (!(await claim(services, id))) continue;
    for (const sweep of sweeps) await sweepCompany(services, id, sweep).catch(report);
  }
}
