import { pageOf, ticketBody, ticketQuery, ticketReplyBody, ticketSchema } from '@payables/domain';
import { command, personal, personalDownload } from '#platform/http/route';
import { replyToTicket, resolveTicket } from './answer-ticket.ts';
import { openTicket } from './open-ticket.ts';
import { listTickets, readAttachment, readTicket } from './queries.ts';

export const ticketRoutes = [
  personal({
    method: 'GET',
    path: '/tickets',
    summary: "List the caller's support tickets, or every company's for the operator",
    query: ticketQuery,
    response: pageOf(ticketSchema),
    run: ({ services, caller }, { query }) => listTickets(services.db, caller, query),
  }),
  personal({
    method: 'GET',
    path: '/tickets/:id',
    summary: 'Read a support ticket',
    response: ticketSchema,
    run: ({ services, caller }, { params }) => readTicket(services.db, caller, params.id),
  }),
  personalDownload({
    path: '/tickets/:id/attachments/:fileKey',
    summary: "Download a ticket's attachment",
    run: (services, caller, { params }) => readAttachment(services, caller, params.id, params.fileKey),
  }),
  command({
    path: '/tickets',
    summary: 'Raise a support ticket',
    access: 'member',
    creates: true,
    body: ticketBody,
    response: ticketSchema,
    run: (tx, { body }) => openTicket(tx, body),
  }),
  personal({
    path: '/tickets/:id/messages',
    summary: "Reply to a ticket; the operator's message is from support",
    creates: true,
    body: ticketReplyBody,
    response: ticketSchema,
    run: ({ services, caller, transact }, { params, body }) =>
      transact((trx) => replyToTicket(services, trx, caller, params.id, body.body)),
  }),
  personal({
    path: '/tickets/:id/resolve',
    summary: 'Mark a ticket as resolved',
    response: ticketSchema,
    run: ({ services, caller, transact }, { params }) =>
      transact((trx) => resolveTicket(services, trx, caller, params.id)),
  }),
];
