import type { BulkResult } from '@payables/domain';
import { aheadOn, inBase, isUncovered, type Item, type Staffer } from '../model.ts';
import { bookkeeper, insist, move, type Planner, someone, type World } from '../world.ts';
import { goodsOf } from './drafting.ts';

const itemsAt = ({ orders, claims, bills }: World, stage: Item['stage']) =>
  [orders, claims, bills].flatMap((items: Item[]) => items.filter((item) => item.stage === stage));

const authorOf = (world: World, item: Item) =>
  item.kind === 'expense' || world.dice.chance(0.8) ? item.owner : bookkeeper(world);

/** Mostly someone who may decide. Otherwise an author, or anyone with a limit, who should be turned away. */
function deciderOf(world: World, item: Item) {
  const { dice, people } = world;
  const eligible = people.filter(
    (person) => !item.authors.has(person) && !item.approvers.has(person) && person.limit >= inBase(item.total, item),
  );
  const tempted = dice.chance(0.5) ? [...item.authors] : people.filter(({ limit }) => limit > 0);
  return dice.any(dice.chance(0.8) ? eligible : tempted) ?? world.founder;
}

export const submit: Planner = (world) => {
  const item = world.dice.any(itemsAt(world, 'draft'));
  if (!item) return;
  const by = authorOf(world, item);
  return move({
    by,
    path: `${item.path}/submit`,
    about: [item],
    alone: goodsOf(item),
    done() {
      if (item.stage === 'draft') item.stage = 'pending';
      item.authors.add(by);
      item.approvers.clear();
      if (item.kind !== 'invoice' || !item.order) return;
      item.overridden = [];
      item.order.bills = [...item.order.bills.filter((bill) => bill !== item), item];
    },
  });
};

const sendBack =
  (action: 'recall' | 'reject'): Planner =>
  (world) => {
    const item = world.dice.any(itemsAt(world, 'pending'));
    if (!item) return;
    return move({
      by: action === 'recall' ? authorOf(world, item) : deciderOf(world, item),
      path: `${item.path}/${action}`,
      body: { version: item.version, reason: 'Look at it again' },
      about: [item],
      alone: goodsOf(item),
      done() {
        if (item.stage !== 'ended') item.stage = 'draft';
      },
    });
  };

export const recall = sendBack('recall');
export const reject = sendBack('reject');

/** Notes what the approver is shown now, and answers what to enter in the books if the approval goes through. */
function decision(world: World, item: Item, by: Staffer, overrides: boolean) {
  const bill = item.kind === 'invoice' ? item : null;
  const [shown, wasUncovered] = bill ? [aheadOn(bill), isUncovered(bill)] : [[], false];
  return () => {
    const amount = inBase(item.total, item);
    insist(!item.authors.has(by), 'approval', () => `${by.name} approved their own ${item.name}`);
    insist(amount <= by.peakLimit, 'approval', () => `${by.name} approved ${amount} with a limit of ${by.peakLimit}`);
    if (bill && overrides) bill.overridden = shown;
    if (bill && !overrides && wasUncovered) {
      const detail = () => `${bill.name} was approved ahead of delivery with no override`;
      world.afterTurn.push(() => insist(!isUncovered(bill), 'goods', detail));
    }
    item.approvers.add(by);
    const needed = amount > (world.secondApproverAbove ?? Infinity) ? 2 : 1;
    if (item.stage !== 'pending' || item.approvers.size < needed) return;
    item.stage = 'approved';
    if (item.kind === 'purchase_order') item.approvedLines = item.lines;
  };
}

const freesGoods = (item: Item) => item.kind === 'invoice' && item.isCredit;

function approval(world: World, item: Item, overrides: boolean) {
  const by = deciderOf(world, item);
  return move({
    by,
    path: `${item.path}/approve`,
    body: { version: item.version, overrideReason: overrides ? 'Agreed with the vendor' : undefined },
    about: [item],
    alone: freesGoods(item) || item.stage === 'approved' ? goodsOf(item) : undefined,
    done: decision(world, item, by, overrides),
  });
}

export const approve: Planner = (world) => {
  const item = world.dice.any(itemsAt(world, 'pending'));
  return item && approval(world, item, false);
};

export const override: Planner = (world) => {
  const flagged = world.bills.filter(({ stage, seen }) => seen.onHold || (stage === 'pending' && seen.needsOverride));
  const bill = world.dice.any(flagged);
  return bill && approval(world, bill, true);
};

export const approveInBulk: Planner = (world) => {
  const by = someone(world, 'approver', 'admin');
  const items = itemsAt(world, 'pending').filter((item) => !freesGoods(item) && world.dice.chance(0.4));
  if (items.length === 0) return;
  const decisions = new Map(items.map((item) => [item.id, decision(world, item, by, false)]));
  return move<BulkResult>({
    by,
    path: '/approvals/approve',
    body: { items: items.map(({ id, kind, version }) => ({ id, kind, version })) },
    about: items,
    done({ results }) {
      for (const { id, approved } of results) if (approved) decisions.get(id)?.();
    },
  });
};

export const changeLimit: Planner = (world) => {
  const { dice } = world;
  const person = dice.any(world.people.filter(({ role }) => role === 'approver' || role === 'payer'));
  if (!person) return;
  const waiting = dice.any(itemsAt(world, 'pending'));
  // A limit at or one cent under a waiting item tries the boundary.
  const limit =
    waiting && dice.chance(0.4) ? inBase(waiting.total, waiting) - dice.between(0, 1) : dice.between(0, 40) * 25_000;
  person.peakLimit = Math.max(person.peakLimit, limit);
  return move({
    by: someone(world, 'admin'),
    method: 'PATCH',
    path: `/users/${person.id}`,
    body: { approvalLimit: limit / 100 },
    alone: person,
    done: () => (person.limit = limit),
  });
};
