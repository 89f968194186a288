import { orderBody, orderPatch, orderQuery, orderSchema, pageOf, reasonBody } from '@payables/domain';
import { command, query } from '#platform/http/route';
import { createOrder } from './create-order.ts';
import { editOrder } from './edit-order.ts';
import { cancelOrder, closeOrder } from './end-order.ts';
import { listOrders, readOrder } from './queries.ts';
import { revokeLink, sendOrder } from './send-order.ts';

export const orderRoutes = [
  query({
    path: '/purchase-orders',
    summary: 'List POs, newest first',
    access: 'member',
    query: orderQuery,
    response: pageOf(orderSchema),
    run: (scope, input) => listOrders(scope, input.query),
  }),
  query({
    path: '/purchase-orders/:id',
    summary: 'Read a PO',
    access: 'member',
    response: orderSchema,
    run: (scope, { params }) => readOrder(scope, params.id),
  }),
  command({
    path: '/purchase-orders',
    summary: 'Draft a PO',
    access: 'books',
    creates: true,
    body: orderBody,
    response: orderSchema,
    run: (tx, { body }) => createOrder(tx, body),
  }),
  command({
    method: 'PATCH',
    path: '/purchase-orders/:id',
    summary: 'Edit a draft PO, or start a revision of an approved one',
    access: 'books',
    body: orderPatch,
    response: orderSchema,
    run: (tx, { params, body }) => editOrder(tx, params.id, body),
  }),
  command({
    path: '/purchase-orders/:id/cancel',
    summary: 'Cancel a PO with nothing received or billed',
    access: 'books',
    body: reasonBody,
    response: orderSchema,
    run: (tx, { params, body }) => cancelOrder(tx, params.id, body.reason),
  }),
  command({
    path: '/purchase-orders/:id/close',
    summary: 'Close a PO, so that nothing more is received on it',
    access: 'books',
    body: reasonBody,
    response: orderSchema,
    run: (tx, { params, body }) => closeOrder(tx, params.id, body.reason),
  }),
  command({
    path: '/purchase-orders/:id/send',
    summary: "Make the vendor's link to an approved PO, which ends any earlier link",
    access: 'books',
    response: orderSchema,
    run: (tx, { params }) => sendOrder(tx, params.id),
  }),
  command({
    path: '/purchase-orders/:id/revoke-link',
    summary: "End the vendor's link to a PO",
    access: 'books',
    response: orderSchema,
    run: (tx, { params }) => revokeLink(tx, params.id),
  }),
];
