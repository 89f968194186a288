// The one path that every change takes.
import type { Permission } from '@payables/domain';
import type { Database } from './database/open.ts';
import { authorize, type Caller, stillSignedIn } from './http/authenticate.ts';
import { preparedUnscoped } from './database/prepared.ts';
import { broken, notFound } from './errors.ts';
import { type CompanyScope, type Member, openScope, type Scope } from './scope.ts';
import type { Services } from './services.ts';

/** A scope inside a write: its company is locked, and all that it stores commits together or not at all. */
export type CompanyTx = CompanyScope & { readonly locked: true };
export type Tx = Scope & CompanyTx;

const touchCompany = preparedUnscoped((db, { id }: { id: string }) =>
  db
    .updateTable('companies')
    .set((row) => ({ name: row.ref('name') }))
    .where('id', '=', id)
    .returningAll(),
);

/** Locks the company's row in the transaction `trx`, which makes the company's writes serial on either engine. */
export async function lockCompany<User extends Member | null>(
  services: Services,
  trx: Database,
  companyId: string,
  user: User,
) {
  const [company] = await touchCompany(trx, { id: companyId });
  if (!company) throw notFound('company');
  return { locked: true as const, ...openScope(services, trx, company, user) };
}

/** A write that no request asked for, such as a sweep. */
export const writeUnattended = <Result>(
  services: Services,
  companyId: string,
  work: (tx: CompanyTx) => Promise<Result>,
) => services.db.transaction().execute(async (trx) => work(await lockCompany(services, trx, companyId, null)));

/** A request that carried an Idempotency-Key. `fingerprint` stands for its path and body. */
export interface Attempt {
  userId: string;
  key: string;
  fingerprint: string;
}

export const earlierAnswer = (db: Database, { userId, key }: Attempt) =>
  db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'sealedAnswer'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();

/** Gives the answer that this attempt got before, or runs `work` and stores its answer. Call it under a lock. */
export async function once<Result>(
  { secrets }: Services,
  trx: Database,
  attempt: Attempt | null,
  work: () => Promise<Result>,
) {
  if (!attempt) return work();
  const earlier = await earlierAnswer(trx, attempt);
  if (earlier) {
    if (earlier.fingerprint === attempt.fingerprint) return JSON.parse(secrets.unseal(earlier.sealedAnswer)) as Result;
    throw broken('idempotency_mismatch', 'This Idempotency-Key was already used for a different request.');
  }
  const answer = await work();
  // Sealed, because an answer can hold an invite link.
  await trx
    .insertInto('idempotencyKeys')
    .values({ ...attempt, sealedAnswer: secrets.seal(JSON.stringify(answer)) })
    .execute();
  return answer;
}

/** The caller is read again under the lock, so a write never rests on a role, limit or session that has ended. */
export const write = <Result>(
  services: Services,
  caller: Caller & Member,
  access: Permission,
  attempt: Attempt | null,
  work: (tx: Tx) => Promise<Result>,
) =>
  services.db.transaction().execute(async (trx) => {
    const locked = await lockCompany(services, trx, caller.companyId, null);
    const user = authorize(await stillSignedIn(trx, caller), access);
    return once(services, trx, attempt, () => work({ ...locked, user }));
  });
