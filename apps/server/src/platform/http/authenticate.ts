import { can, type Permission } from '@payables/domain';
import type { FastifyRequest } from 'fastify';
import type { UserRow } from '../database/tables/index.ts';
import { forbidden, notSignedIn } from '../errors.ts';
import { isMember } from '../scope.ts';
import { sha256 } from '../secrets.ts';
import type { Services } from '../services.ts';

export type Caller = UserRow & { sessionId: string };

/** Read afresh for each request, so that a new role or a deactivation takes effect at once. */
export async function authenticate({ db, clock }: Services, request: FastifyRequest): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw notSignedIn();
  const caller = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.id as sessionId')
    .where('accessHash', '=', sha256(token))
    .where('accessExpiresAt', '>', clock().toISOString())
    .executeTakeFirst();
  if (!caller?.active) throw notSignedIn();
  return caller;
}

export function authorize(caller: Caller, permission: Permission) {
  if (!isMember(caller)) throw forbidden('Set up or join a company first.');
  if (!can(caller.role, permission)) throw forbidden();
  return caller;
}
