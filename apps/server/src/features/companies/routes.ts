import {
  companyBody,
  companyPatch,
  companySchema,
  inviteBody,
  linkSchema,
  openInviteSchema,
  pageOf,
  pageQuery,
  userPatch,
  userSchema,
} from '@payables/domain';
import * as z from 'zod';
import { command, nothing, personal, query } from '#platform/http/route';
import { editCompany } from './edit-company.ts';
import { editMember } from './edit-member.ts';
import { invite } from './invite.ts';
import { issueResetLink } from './issue-reset-link.ts';
import { listOpenInvites, revokeInvite } from './open-invites.ts';
import { listMembers, ownCompany, toCompany } from './queries.ts';
import { setUpCompany } from './set-up-company.ts';

export const companyRoutes = [
  personal({
    path: '/companies',
    summary: 'Set up a company, with yourself as its admin',
    body: companyBody,
    response: companySchema,
    creates: true,
    run: ({ services, caller, transact }, { body }) => transact((trx) => setUpCompany(services, trx, caller.id, body)),
  }),
  query({
    path: '/companies/:id',
    summary: 'Read your company',
    access: 'member',
    response: companySchema,
    run: async (scope, { params }) => toCompany(ownCompany(scope, params.id)),
  }),
  command({
    method: 'PATCH',
    path: '/companies/:id',
    summary: "Edit your company's settings",
    access: 'administer',
    body: companyPatch,
    response: companySchema,
    run: (tx, { params, body }) => editCompany(ownCompany(tx, params.id), body),
  }),
  command({
    path: '/companies/:id/invites',
    summary: 'Make an invite link, which replaces any earlier one for that email',
    access: 'treasury',
    body: inviteBody,
    response: linkSchema,
    creates: true,
    run: (tx, { params, body }) => invite(ownCompany(tx, params.id), body),
  }),
  query({
    path: '/companies/:id/invites',
    summary: 'List the invites that nobody has used',
    access: 'treasury',
    response: z.object({ items: z.array(openInviteSchema) }),
    run: async (scope, { params }) => ({ items: await listOpenInvites(ownCompany(scope, params.id)) }),
  }),
  command({
    method: 'DELETE',
    path: '/companies/:id/invites/:inviteId',
    summary: 'Revoke an invite',
    access: 'treasury',
    response: nothing,
    run: (tx, { params }) => revokeInvite(ownCompany(tx, params.id), params.inviteId),
  }),
  query({
    path: '/users',
    summary: "List your company's people",
    access: 'member',
    query: pageQuery,
    response: pageOf(userSchema),
    run: (scope, input) => listMembers(scope, input.query),
  }),
  command({
    method: 'PATCH',
    path: '/users/:id',
    summary: "Change someone's role or limit, or deactivate them",
    access: 'administer',
    body: userPatch,
    response: userSchema,
    run: (tx, { params, body }) => editMember(tx, params.id, body),
  }),
  command({
    path: '/users/:id/reset-link',
    summary: 'Make a password reset link for someone',
    access: 'administer',
    response: linkSchema,
    creates: true,
    run: (tx, { params }) => issueResetLink(tx, params.id),
  }),
];
