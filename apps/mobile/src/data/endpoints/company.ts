import type {
  Activity,
  Company,
  OneTimeLink,
  OpenInvite,
  User,
  companyBody,
  companyPatch,
  inviteBody,
  userPatch,
} from '@payables/domain';
import type * as z from 'zod';
import { api, asResult } from '../api';
import { paged, readAll, type Cursor, type ListPage } from '../paged';

// Limits, roles and the tolerance decide who holds an item and whether it matches.
const ROUTED = ['Invoice', 'Order', 'Expense', 'Waiting', 'Dashboard', 'Activity'] as const;

const companyApi = api.injectEndpoints({
  endpoints: (build) => ({
    createCompany: build.mutation<Company, z.infer<typeof companyBody>>({
      query: (body) => ({ url: '/companies', method: 'POST', body }),
      invalidatesTags: ['Me'],
    }),
    updateCompany: build.mutation<Company, { id: string } & z.infer<typeof companyPatch>>({
      query: ({ id, ...body }) => ({ url: `/companies/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Company', ...ROUTED],
    }),
    members: build.query<User[], void>({
      queryFn: () => asResult(readAll<User>('/users')),
      providesTags: ['User'],
    }),
    inviteMember: build.mutation<OneTimeLink, { companyId: string } & z.infer<typeof inviteBody>>({
      query: ({ companyId, ...body }) => ({ url: `/companies/${companyId}/invites`, method: 'POST', body }),
      invalidatesTags: ['User', 'Activity'],
    }),
    openInvites: build.query<{ items: OpenInvite[] }, string>({
      query: (companyId) => `/companies/${companyId}/invites`,
      providesTags: ['User'],
    }),
    revokeInvite: build.mutation<unknown, { companyId: string; id: string }>({
      query: ({ companyId, id }) => ({ url: `/companies/${companyId}/invites/${id}`, method: 'DELETE' }),
      invalidatesTags: ['User', 'Activity'],
    }),
    updateMember: build.mutation<User, { id: string } & z.infer<typeof userPatch>>({
      query: ({ id, ...body }) => ({ url: `/users/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['User', 'Me', ...ROUTED],
    }),
    createResetLink: build.mutation<OneTimeLink, string>({
      query: (id) => ({ url: `/users/${id}/reset-link`, method: 'POST' }),
      invalidatesTags: ['Activity'],
    }),
    auditLog: build.infiniteQuery<ListPage<Activity>, { q?: string }, Cursor>({
      ...paged('/audit-log'),
      providesTags: ['Activity'],
    }),
  }),
});

export const {
  useCreateCompanyMutation,
  useUpdateCompanyMutation,
  useMembersQuery,
  useInviteMemberMutation,
  useOpenInvitesQuery,
  useRevokeInviteMutation,
  useUpdateMemberMutation,
  useCreateResetLinkMutation,
  useAuditLogInfiniteQuery,
} = companyApi;
