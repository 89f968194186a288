import { can, type Permission } from '@payables/domain';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../database/open.ts';
import { preparedUnscoped } from '../database/prepared.ts';
import type { UserRow } from '../database/tables/index.ts';
import { forbidden, notSignedIn } from '../errors.ts';
import { isMember } from '../scope.ts';
import { sha256 } from '../secrets.ts';
import type { Services } from '../services.ts';

export type Caller = UserRow & { sessionId: string };

const callers = (db: Database) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.id as sessionId')
    .where('active', '=', 1);

const byToken = preparedUnscoped((db, { accessHash, now }: { accessHash: string; now: string }) =>
  callers(db).where('accessHash', '=', accessHash).where('accessExpiresAt', '>', now),
);
const bySession = preparedUnscoped((db, { sessionId }: Caller) => callers(db).where('sessions.id', '=', sessionId));

function signedIn([caller]: Caller[]) {
  if (!caller) throw notSignedIn();
  return caller;
}

/** Read afresh for each request, so that a new role or a deactivation takes effect at once. */
export async function authenticate({ db, clock }: Services, request: FastifyRequest): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw notSignedIn();
  return signedIn(await byToken(db, { accessHash: sha256(token), now: clock().toISOString() }));
}

/** The caller as they stand now. A request is let in before its body arrives, and its sender can hold that back. */
export const stillSignedIn = (db: Database, caller: Caller) => bySession(db, caller).then(signedIn);

export function authorize(caller: Caller, permission: Permission) {
  if (!isMember(caller)) throw forbidden('Set up or join a company first.');
  if (!can(caller.role, permission)) throw forbidden();
  return caller;
}
