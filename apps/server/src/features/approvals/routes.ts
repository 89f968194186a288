import {
  approveBody,
  bulkApproveBody,
  bulkResultSchema,
  ITEM_PATHS,
  MAX_TOTAL,
  pageQuery,
  rejectBody,
  routePreviewSchema,
  waitingPage,
} from '@payables/domain';
import * as z from 'zod';
import { command, query } from '#platform/http/route';
import { approveMany } from './approve-many.ts';
import { approveItem, rejectItem } from './decide-item.ts';
import type { ItemType, ItemTypes } from './item-type.ts';
import { listWaiting, previewRoute } from './queries.ts';
import { recallItem } from './recall-item.ts';
import { submitItem } from './submit-item.ts';

function itemRoutes(type: ItemType) {
  const { noun, access, schema: response, read } = type;
  const item = `${ITEM_PATHS[type.kind]}/:id` as const;
  return [
    command({
      path: `${item}/submit`,
      summary: `Submit this ${noun} for approval`,
      access,
      response,
      run: (tx, { params: { id } }) => submitItem(tx, type, id).then(() => read(tx, id)),
    }),
    command({
      path: `${item}/recall`,
      summary: `Take this ${noun} back for editing`,
      access,
      response,
      run: (tx, { params: { id } }) => recallItem(tx, type, id).then(() => read(tx, id)),
    }),
    command({
      path: `${item}/approve`,
      summary: `Approve this ${noun}`,
      access: 'review',
      body: approveBody,
      response,
      run: (tx, { params: { id }, body }) =>
        approveItem(tx, type, id, body.version, body.overrideReason).then(() => read(tx, id)),
    }),
    command({
      path: `${item}/reject`,
      summary: `Reject this ${noun}`,
      access: 'review',
      body: rejectBody,
      response,
      run: (tx, { params: { id }, body }) =>
        rejectItem(tx, type, id, body.version, body.reason).then(() => read(tx, id)),
    }),
  ];
}

export const approvalRoutes = (types: ItemTypes) => [
  ...Object.values(types).flatMap(itemRoutes),
  query({
    path: '/approvals',
    summary: 'List what waits on the caller, oldest first',
    access: 'member',
    query: pageQuery,
    response: waitingPage,
    run: (scope, { query }) => listWaiting(scope, types, query),
  }),
  query({
    path: '/approvals/route',
    summary: 'Show who would get an item of this amount',
    access: 'books',
    query: z.object({ amount: z.coerce.number().min(0).max(MAX_TOTAL) }),
    response: routePreviewSchema,
    run: (scope, { query }) => previewRoute(scope, query.amount),
  }),
  command({
    path: '/approvals/approve',
    summary: 'Approve several items that have no exceptions or warnings',
    access: 'review',
    body: bulkApproveBody,
    response: bulkResultSchema,
    run: (tx, { body }) => approveMany(tx, types, body.items),
  }),
];
