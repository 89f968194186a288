import { goodsReceiptBody, goodsReceiptQuery, goodsReceiptSchema, pageOf } from '@payables/domain';
import { command, query } from '#platform/http/route';
import { listGoodsReceipts, readGoodsReceipt } from './queries.ts';
import { receiveGoods } from './receive-goods.ts';

export const goodsReceiptRoutes = [
  query({
    path: '/goods-receipts',
    summary: 'List deliveries and returns, newest first',
    access: 'member',
    query: goodsReceiptQuery,
    response: pageOf(goodsReceiptSchema),
    run: (scope, input) => listGoodsReceipts(scope, input.query),
  }),
  query({
    path: '/goods-receipts/:id',
    summary: 'Read a delivery or return',
    access: 'member',
    response: goodsReceiptSchema,
    run: (scope, { params }) => readGoodsReceipt(scope, params.id),
  }),
  command({
    path: '/goods-receipts',
    summary: 'Record a delivery or, with negative quantities, a return',
    access: 'member',
    creates: true,
    body: goodsReceiptBody,
    response: goodsReceiptSchema,
    run: (tx, { body }) => receiveGoods(tx, body),
  }),
];
