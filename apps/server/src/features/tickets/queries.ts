// These reads cross companies, for the operator. All of them go through `visibleTo`.
import type { TicketQuery } from '@payables/domain';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import type { Database } from '#platform/database/open';
import type { UserRow } from '#platform/database/tables/index';
import { notFound } from '#platform/errors';
import { openScope } from '#platform/scope';
import type { Services } from '#platform/services';

function visibleTo(db: Database, caller: UserRow) {
  const all = db
    .selectFrom('tickets')
    .innerJoin('users', 'users.id', 'tickets.userId')
    .innerJoin('companies', 'companies.id', 'tickets.companyId')
    .selectAll('tickets')
    .select(['users.name as userName', 'companies.name as companyName']);
  return caller.isOperator ? all : all.where('tickets.userId', '=', caller.id);
}

export async function listTickets(db: Database, caller: UserRow, { status, ...page }: TicketQuery) {
  const visible = visibleTo(db, caller);
  const wanted = status ? visible.where('tickets.status', 'in', status) : visible;
  const { items, nextCursor } = await readPage(wanted, page, ['tickets.updatedAt', 'tickets.id'], 'desc');
  return { items: items.map((row) => ({ ...row, messages: fromJson(row.messages) })), nextCursor };
}

export async function readTicket(db: Database, caller: UserRow, id: string) {
  const row = await visibleTo(db, caller)
    .where('tickets.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('ticket'));
  return { ...row, messages: fromJson(row.messages) };
}

/** The only way that the operator reaches a file of another company. */
export async function readAttachment(services: Services, caller: UserRow, id: string, fileKey: string) {
  const { companyId, messages } = await readTicket(services.db, caller, id);
  if (!messages.some(({ attachmentId }) => attachmentId === fileKey)) throw notFound('file');
  const company = await services.db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const { sha256, mediaType } = await openScope(services, services.db, company, null)
    .db.selectFrom('media')
    .select(['sha256', 'mediaType'])
    .where('id', '=', fileKey)
    .executeTakeFirstOrThrow(() => notFound('file'));
  return { mediaType, bytes: await services.files.get(companyId, sha256) };
}
