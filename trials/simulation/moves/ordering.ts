import type { PurchaseOrder } from '@payables/domain';
import { daysAfter, type Line, linesTotal, type Order } from '../model.ts';
import { bookkeeper, move, type Planner, someone, type World } from '../world.ts';
import { asSent, goodsOf, newDraft, newLine, newRate } from './drafting.ts';

const withIds = (lines: Line[], answer: PurchaseOrder) =>
  lines.map((line, index) => ({ ...line, poLineId: answer.lines[index]?.id }));

const openOrder = ({ dice, orders }: World) => dice.recent(orders.filter(({ stage }) => stage === 'approved'));

export const raiseOrder: Planner = (world) => {
  const { dice } = world;
  const [by, vendor] = [bookkeeper(world), dice.any(world.vendors)];
  if (!vendor) return;
  const { currency } = vendor;
  const [name, rate] = [`order ${++world.serial}`, newRate(dice, currency)];
  const lines = Array.from({ length: dice.between(1, 3) }, () => newLine(dice));
  const deliveryDate = daysAfter(world.today, dice.between(1, 20));
  return move<PurchaseOrder>({
    by,
    path: '/purchase-orders',
    body: { vendorId: vendor.id, currency, fxRate: rate / 10_000, deliveryDate, lines: asSent(lines) },
    done(seen) {
      const order: Order = {
        ...newDraft(by, '/purchase-orders', seen),
        ...{ kind: 'purchase_order', name, vendor, currency, rate, seen, approvedLines: [], received: {}, bills: [] },
        lines: withIds(lines, seen),
        total: linesTotal(lines),
      };
      world.orders.push(order);
      world.touched.add(order);
    },
  });
};

export const reviseOrder: Planner = (world) => {
  const { dice } = world;
  const [by, order] = [bookkeeper(world), openOrder(world)];
  if (!order) return;
  const lines = order.lines.map((line) => ({
    ...line,
    qty: Math.max(0.5, line.qty + dice.between(-2, 4)),
    price: dice.chance(0.3) ? line.price + 2 * dice.between(1, 200) : line.price,
  }));
  if (dice.chance(0.2)) lines.push(newLine(dice));
  const desc = `Revision ${++world.serial}`;
  const sent = asSent(lines, desc).map(({ poLineId, ...line }) => ({ ...line, id: poLineId }));
  return move<PurchaseOrder>({
    by,
    method: 'PATCH',
    path: order.path,
    body: { version: order.version, lines: sent },
    about: [order],
    arrived: (record) => record.lines[0]?.desc === desc,
    done(answer) {
      Object.assign(order, { lines: withIds(lines, answer), total: linesTotal(lines) });
      if (order.stage === 'approved') order.stage = 'draft';
      order.authors.add(by);
    },
  });
};

export const sendOrder: Planner = (world) => {
  const order = openOrder(world);
  return order && move({ by: bookkeeper(world), path: `${order.path}/send`, body: {}, about: [order] });
};

export const endOrder: Planner = (world) => {
  const order = world.dice.any(world.orders.filter(({ stage }) => stage === 'approved'));
  if (!order) return;
  return move({
    by: bookkeeper(world),
    path: `${order.path}/${world.dice.one(['close', 'cancel'])}`,
    body: { reason: 'Nothing more is needed' },
    about: [order],
    alone: goodsOf(order),
    done: () => (order.stage = 'ended'),
  });
};

const moveGoods =
  (isReturn: boolean): Planner =>
  (world) => {
    const { dice } = world;
    const order = openOrder(world);
    if (!order) return;
    const lines = order.approvedLines.flatMap(({ poLineId = '', qty: ordered }) => {
      const here = order.received[poLineId] ?? 0;
      const most = isReturn ? here : ordered - here;
      const qty = dice.chance(isReturn ? 0.2 : 0.6) ? most : dice.between(0, most * 2 + 1) / 2;
      return qty > 0 ? { poLineId, qty: isReturn ? -qty : qty } : [];
    });
    if (lines.length === 0) return;
    return move({
      by: someone(world, 'employee', 'clerk'),
      path: '/goods-receipts',
      body: { poId: order.id, lines, reason: isReturn ? 'Warped' : undefined },
      about: [order],
      alone: goodsOf(order),
      done() {
        for (const { poLineId, qty } of lines) order.received[poLineId] = (order.received[poLineId] ?? 0) + qty;
      },
    });
  };

export const receiveGoods = moveGoods(false);
export const returnGoods = moveGoods(true);
