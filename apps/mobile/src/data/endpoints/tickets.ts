import type { Ticket, TicketBody, TicketReplyBody, TicketStatus } from '@payables/domain';
import { api } from '../api';
import { paged, type Cursor, type ListPage } from '../paged';

type Filters = { status?: TicketStatus };

export const {
  useTicketsInfiniteQuery,
  useTicketQuery,
  useOpenTicketMutation,
  useReplyToTicketMutation,
  useResolveTicketMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    tickets: build.infiniteQuery<ListPage<Ticket>, Filters, Cursor>({
      ...paged<Filters>('/tickets'),
      providesTags: ['Ticket'],
    }),
    ticket: build.query<Ticket, string>({ query: (id) => `/tickets/${id}`, providesTags: ['Ticket'] }),
    openTicket: build.mutation<Ticket, TicketBody>({
      query: (body) => ({ url: '/tickets', method: 'POST', body }),
      invalidatesTags: ['Ticket'],
    }),
    replyToTicket: build.mutation<Ticket, TicketReplyBody & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/tickets/${id}/messages`, method: 'POST', body }),
      invalidatesTags: ['Ticket'],
    }),
    resolveTicket: build.mutation<Ticket, string>({
      query: (id) => ({ url: `/tickets/${id}/resolve`, method: 'POST', body: {} }),
      invalidatesTags: ['Ticket'],
    }),
  }),
});
