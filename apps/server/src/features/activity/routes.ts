import {
  activitySchema,
  auditQuery,
  commentBody,
  ITEM_PATHS,
  pageOf,
  type PageQuery,
  pageQuery,
} from '@payables/domain';
import type { ItemType, ItemTypes } from '#features/approvals';
import { fromJson } from '#platform/database/json';
import { readPage } from '#platform/database/listing';
import { searching } from '#platform/database/search';
import { command, query } from '#platform/http/route';
import type { Scope } from '#platform/scope';
import { addComment } from './add-comment.ts';

async function listActivity(scope: Scope, { refId, q, ...page }: PageQuery & { refId?: string; q?: string }) {
  let entries = scope.db.selectFrom('auditLog').selectAll();
  if (refId) entries = entries.where('refId', '=', refId);
  if (q) entries = entries.where(await searching(scope, 'auditLog', { text: q }));
  const { items, nextCursor } = await readPage(entries, page, ['id'], 'desc');
  return { items: items.map((entry) => ({ ...entry, changes: fromJson(entry.changes) })), nextCursor };
}

const itemRoutes = (type: ItemType) => [
  query({
    path: `${ITEM_PATHS[type.kind]}/:id/activity`,
    summary: `List this ${type.noun}'s history and comments`,
    access: type.access,
    query: pageQuery,
    response: pageOf(activitySchema),
    run: async (scope, { params, query }) =>
      listActivity(scope, { ...query, refId: (await type.load(scope, params.id)).id }),
  }),
  command({
    path: `${ITEM_PATHS[type.kind]}/:id/comments`,
    summary: `Comment on this ${type.noun}`,
    access: type.access,
    creates: true,
    body: commentBody,
    response: activitySchema,
    run: (tx, { params, body }) => addComment(tx, type, params.id, body.body),
  }),
];

export const activityRoutes = (types: ItemTypes) => [
  ...Object.values(types).flatMap(itemRoutes),
  query({
    path: '/audit-log',
    summary: 'Search the audit log',
    access: 'administer',
    query: auditQuery,
    response: pageOf(activitySchema),
    run: (scope, { query }) => listActivity(scope, query),
  }),
];
