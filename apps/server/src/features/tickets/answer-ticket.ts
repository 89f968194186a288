import { statusAfterMessage, type Ticket, type TicketMessage } from '@payables/domain';
import { toJson } from '#platform/database/json';
import type { Database } from '#platform/database/open';
import type { UserRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import { notify } from '#platform/notify';
import type { Services } from '#platform/services';
import { type CompanyTx, lockCompany } from '#platform/write';
import { readTicket } from './queries.ts';

const MAX_MESSAGES = 200;

/** Locks the ticket's company, which need not be the caller's, and reads the ticket under that lock. */
async function lockTicket(services: Services, trx: Database, caller: UserRow, id: string) {
  const { companyId } = await readTicket(trx, caller, id);
  const tx = await lockCompany(services, trx, companyId, null);
  return { tx, ticket: await readTicket(trx, caller, id) };
}

async function store({ db, now }: CompanyTx, ticket: Ticket): Promise<Ticket> {
  await db
    .updateTable('tickets')
    .set({ status: ticket.status, messages: toJson(ticket.messages), updatedAt: now })
    .where('id', '=', ticket.id)
    .execute();
  return { ...ticket, updatedAt: now };
}

const tellAuthor = (tx: CompanyTx, { id, userId, subject }: Ticket, kind: string, title: string) =>
  notify(tx, [userId], { kind, refType: 'ticket', refId: id, title, body: subject });

export async function replyToTicket(services: Services, trx: Database, caller: UserRow, id: string, body: string) {
  const { tx, ticket } = await lockTicket(services, trx, caller, id);
  if (ticket.messages.length >= MAX_MESSAGES) throw broken('thread_full', 'This ticket is full. Start a new one.');
  const message: TicketMessage = { from: caller.isOperator ? 'support' : 'user', body, attachmentId: null, at: tx.now };
  if (message.from === 'support') await tellAuthor(tx, ticket, 'ticket.replied', 'Support replied');
  return store(tx, { ...ticket, status: statusAfterMessage(message.from), messages: [...ticket.messages, message] });
}

export async function resolveTicket(services: Services, trx: Database, caller: UserRow, id: string) {
  const { tx, ticket } = await lockTicket(services, trx, caller, id);
  if (ticket.status === 'resolved') return ticket;
  if (caller.id !== ticket.userId) await tellAuthor(tx, ticket, 'ticket.resolved', 'Support resolved your ticket');
  return store(tx, { ...ticket, status: 'resolved' });
}
