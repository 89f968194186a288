import type { Company, Invitation, ServerInfo, User, changePasswordBody, profileBody } from '@payables/domain';
import type * as z from 'zod';
import { api, asResult } from '../api';
import { request } from '../request';

export type Membership = { user: User; company: Company | null };

export async function fetchAccount(): Promise<Membership> {
  const user = await request<User>({ url: '/me' });
  return { user, company: user.companyId ? await request<Company>({ url: `/companies/${user.companyId}` }) : null };
}

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    account: build.query<Membership, void>({
      queryFn: () => asResult(fetchAccount()),
      providesTags: ['Me', 'Company'],
    }),
    // The argument only keeps each server's answer apart in the cache.
    serverInfo: build.query<ServerInfo, string>({ query: () => '/server' }),
    invitation: build.query<Invitation, string>({
      query: (token) => ({ url: '/auth/invite', method: 'POST', body: { token } }),
    }),
    mailResetLink: build.mutation<unknown, { email: string }>({
      query: (body) => ({ url: '/auth/forgot-password', method: 'POST', body }),
    }),
    updateProfile: build.mutation<User, z.infer<typeof profileBody>>({
      query: (body) => ({ url: '/me', method: 'PATCH', body }),
      invalidatesTags: ['Me', 'User'],
    }),
    changePassword: build.mutation<User, z.infer<typeof changePasswordBody>>({
      query: (body) => ({ url: '/me/password', method: 'PUT', body }),
    }),
  }),
});

export const {
  useServerInfoQuery,
  useInvitationQuery,
  useMailResetLinkMutation,
  useUpdateProfileMutation,
  useChangePasswordMutation,
} = accountApi;
