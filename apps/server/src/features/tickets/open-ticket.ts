import type { Ticket, TicketBody, TicketMessage } from '@payables/domain';
import { requireUploads } from '#features/media';
import { toJson } from '#platform/database/json';
import { newId } from '#platform/ids';
import type { Tx } from '#platform/write';

export async function openTicket(tx: Tx, { subject, body, attachmentId = null }: TicketBody): Promise<Ticket> {
  if (attachmentId) await requireUploads(tx, [attachmentId], 'attachmentId');
  const messages: TicketMessage[] = [{ from: 'user', body, attachmentId, at: tx.now }];
  const ticket = { id: newId(), userId: tx.user.id, subject, status: 'open' as const, updatedAt: tx.now };
  await tx.db
    .insertInto('tickets')
    .values({ ...ticket, messages: toJson(messages) })
    .execute();
  return { ...ticket, messages, userName: tx.user.name, companyName: tx.company.name };
}
