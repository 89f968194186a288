import { createHash } from 'node:crypto';
import type { Expense, Invoice, Payment, PurchaseOrder } from '@payables/domain';
import { demand } from '../client.ts';
import { aheadOfDelivery, isUncovered, type Order } from '../model.ts';
import { Breach, insist, insistEqual, read, readAll, type World } from '../world.ts';
import { checkFigures, checkLists } from './dashboard.ts';
import { checkBill, checkClaim, checkOrder, checkPayout } from './records.ts';

/** An override shrinks with what it covered, and does not grow back. */
function followGoods(order: Order, turn: number) {
  const aheadBy = aheadOfDelivery(order);
  for (const bill of order.bills) {
    const ahead = aheadBy.get(bill) ?? [];
    bill.overridden = ahead.map((qty, line) => Math.min(qty, bill.overridden[line] ?? 0));
    bill.uncoveredSince = isUncovered(bill, ahead) ? (bill.uncoveredSince ?? turn) : null;
  }
}

/** Checks a whole list, which must hold each record of the books and nothing else. */
function checkEach<Known extends { id: string; name: string }, Seen extends { id: string }>(
  known: Known[],
  list: Seen[],
  check: (record: Known, seen: Seen) => void,
) {
  const unexplained = new Map(list.map((seen) => [seen.id, seen]));
  for (const record of known) {
    const seen = unexplained.get(record.id);
    insist(seen, 'once', () => `${record.name} was acknowledged, and is gone`);
    check(record, seen);
    unexplained.delete(record.id);
  }
  insist(unexplained.size === 0, 'once', () => `nobody was told of ${JSON.stringify([...unexplained.values()][0])}`);
}

async function checkTouched(world: World) {
  const { touched } = world;
  for (const payout of [...touched].filter((record) => record.kind === 'payment')) {
    checkPayout(world, payout, await read<Payment>(world, `/payments/${payout.id}`));
    for (const { debt } of payout.shares) touched.add(debt);
  }
  for (const item of touched) {
    if (item.kind === 'expense') checkClaim(item, await read<Expense>(world, item.path, item.owner));
    if (item.kind === 'invoice' && !(item.order && touched.has(item.order)))
      checkBill(item, await read<Invoice>(world, item.path));
    if (item.kind !== 'purchase_order') continue;
    checkOrder(item, await read<PurchaseOrder>(world, item.path));
    if (item.bills.length > 0)
      checkEach(item.bills, await readAll<Invoice>(world, `/invoices?poId=${item.id}`), checkBill);
  }
  await checkFigures(world);
}

/** A running server sweeps by itself, and may send a payment between two reads. A real breach is there both times. */
async function allowingForSweeps(world: World, check: (world: World) => Promise<void>) {
  try {
    await check(world);
  } catch (error) {
    if (!(error instanceof Breach) || error.rule === 'goods' || error.rule === 'bank') throw error;
    for (const payout of world.payouts.filter(({ seen }) => seen.status === 'scheduled'))
      checkPayout(world, payout, await read<Payment>(world, `/payments/${payout.id}`));
    await check(world);
  }
}

/** After every turn: each record that it could have changed, and the dashboard's figures. */
export async function checkTurn(world: World) {
  for (const record of world.touched) {
    const order = record.kind === 'purchase_order' ? record : record.kind === 'invoice' ? record.order : undefined;
    if (order) followGoods(order, world.turn);
  }
  for (const check of world.afterTurn.splice(0)) await check();
  await allowingForSweeps(world, checkTouched);
  world.touched.clear();
  for (const person of world.people) person.peakLimit = person.limit;
  for (const vendor of world.vendors) vendor.trusted = [vendor.account];
}

export const checkEverything = (world: World) =>
  allowingForSweeps(world, async () => {
    const payments = await readAll<Payment>(world, '/payments');
    checkEach(world.payouts, payments, (payout, seen) => checkPayout(world, payout, seen));
    const sent = payments.filter(({ providerRef }) => providerRef).length;
    insistEqual('bank', 'the number of transfers at the bank', world.bank.transfers.size, sent);
    checkEach(world.orders, await readAll<PurchaseOrder>(world, '/purchase-orders'), checkOrder);
    checkEach(world.bills, await readAll<Invoice>(world, '/invoices'), checkBill);
    for (const claim of world.claims) checkClaim(claim, await read<Expense>(world, claim.path, claim.owner));
    await checkLists(world);
  });

export async function checkUploads({ uploads, transport }: World) {
  for (const { fileKey, by, sha256 } of uploads) {
    const { bytes } = await demand(transport, by, { method: 'GET', path: `/media/${fileKey}` });
    insistEqual('once', `the hash of upload ${fileKey}`, createHash('sha256').update(bytes).digest('hex'), sha256);
  }
}
