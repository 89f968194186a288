import {
  orderBody,
  orderPatch,
  orderQuery,
  orderSchema,
  pageOf,
  proposalAnswerBody,
  reasonBody,
  sharingBody,
  suggestionQuery,
  suggestionsSchema,
  timelineSchema,
} from '@payables/domain';
import { command, download, query } from '#platform/http/route';
import { answerProposal } from './answer-proposal.ts';
import { createOrder } from './create-order.ts';
import { editOrder } from './edit-order.ts';
import { cancelOrder, closeOrder } from './end-order.ts';
import { orderPdf } from './order-pdf.ts';
import { listOrders, loadOrder, readOrder } from './queries.ts';
import { revokeLink, sendOrder } from './send-order.ts';
import { shareAttachment } from './share-attachment.ts';
import { suggestFor } from './suggestions.ts';
import { readTimeline } from './timeline.ts';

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
  query({
    path: '/purchase-orders/suggestions',
    summary: 'List what was last bought from a vendor, with the last delivery address',
    access: 'books',
    query: suggestionQuery,
    response: suggestionsSchema,
    run: (scope, input) => suggestFor(scope, input.query.vendorId),
  }),
  query({
    path: '/purchase-orders/:id/timeline',
    summary: "List a PO's milestones, from raising to payment",
    access: 'books',
    response: timelineSchema,
    run: (scope, { params }) => readTimeline(scope, params.id),
  }),
  download({
    path: '/purchase-orders/:id/pdf',
    summary: 'Download a PO as a PDF, marked as a draft until it is approved',
    access: 'books',
    async run(scope, { params }) {
      const { content } = await orderPdf(scope, await loadOrder(scope, params.id));
      return { bytes: content, mediaType: 'application/pdf' };
    },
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
    summary: "Make the vendor's link to an approved PO and email it, which ends any earlier link",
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
  command({
    path: '/purchase-orders/:id/proposal',
    summary: 'Accept or refuse the delivery date that the vendor proposes',
    access: 'books',
    body: proposalAnswerBody,
    response: orderSchema,
    run: (tx, { params, body }) => answerProposal(tx, params.id, body),
  }),
  command({
    method: 'PUT',
    path: '/purchase-orders/:id/attachments/:receiptId',
    summary: 'Share an attachment with the vendor, or make it private again',
    access: 'books',
    body: sharingBody,
    response: orderSchema,
    run: (tx, { params, body }) => shareAttachment(tx, params.id, params.receiptId, body.shared),
  }),
];
