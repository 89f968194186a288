import type { Payment } from '@payables/domain';
import { PIN } from '../client.ts';
import { cents, daysAfter, type Debt, DISCOUNT_DAYS, type Payout, addUp, uncommitted, unpaid } from '../model.ts';
import { insist, insistEqual, move, type Planner, treasurer, type World } from '../world.ts';

const payeeOf = (debt: Debt) => (debt.kind === 'invoice' ? debt.vendor : debt.owner);

function discountOn(debt: Debt, payDate: string, owed: number) {
  if (debt.kind !== 'invoice' || payDate > daysAfter(debt.issueDate, DISCOUNT_DAYS)) return 0;
  return Math.round((owed * debt.vendor.discountPercent) / 100);
}

/** One payee's debts: in full, in part, less a discount, or for more than is left, which should be refused. */
function planPayment(world: World) {
  const { dice } = world;
  const isCareless = dice.chance(0.15);
  const owed = [...world.claims, ...world.bills.filter(({ isCredit }) => !isCredit)].filter((debt) =>
    isCareless ? unpaid(debt) > 0 : debt.stage === 'approved' && uncommitted(debt) > 0,
  );
  const first = dice.chance(0.5) ? dice.recent(owed) : dice.any(owed);
  const account = dice.any(world.accounts.filter(({ currency }) => currency === first?.currency));
  if (!first || !account) return;
  const others = owed.filter((debt) => debt !== first && payeeOf(debt) === payeeOf(first) && dice.chance(0.3));
  const debts = [first, ...others.slice(-2)];
  const payDate = daysAfter(world.today, dice.chance(0.55) ? 0 : dice.between(1, 12));
  const saving = addUp(debts, (debt) => discountOn(debt, payDate, uncommitted(debt)));
  const takeDiscount = dice.chance(saving > 0 ? 0.7 : 0.03);
  const full = addUp(debts, isCareless ? unpaid : uncommitted) - (takeDiscount ? saving : 0);
  const amount = !takeDiscount && dice.chance(0.3) ? dice.between(1, full) : full;
  const isManual = first.kind === 'expense' || dice.chance(0.12);

  const enter = (seen: Payment) => {
    const name = `payment ${++world.serial}`;
    const payout: Payout = {
      ...{ kind: 'payment', id: seen.id, name, account, amount, isManual, payDate, seen },
      ...{ shares: [], fate: 'open', hasLeft: false },
    };
    for (const allocation of seen.allocations) {
      const debt = debts.find(({ id }) => id === allocation.sourceId);
      insist(debt, 'books', () => `${name} pays ${allocation.label}, which nobody asked for`);
      const share = { payout, debt, cash: cents(allocation.amount), discount: cents(allocation.discount) };
      const earned = takeDiscount ? discountOn(debt, payDate, share.cash + share.discount) : 0;
      insist(share.discount <= earned, 'books', () => `${name} takes ${share.discount} off, and earned ${earned}`);
      payout.shares.push(share);
      debt.shares.push(share);
    }
    const allocated = addUp(payout.shares, ({ cash }) => cash);
    insistEqual('books', `what ${name} allocates`, allocated, amount);
    for (const { debt } of payout.shares) {
      if (debt.kind !== 'invoice' || debt.uncoveredSince === null) continue;
      const detail = () => `${name} was made for ${debt.name}, which bills goods ahead of delivery`;
      world.afterTurn.push(() => insist(debt.uncoveredSince === null, 'goods', detail));
    }
    world.payouts.push(payout);
    world.touched.add(payout);
  };

  const order = {
    ...{ payDate, takeDiscount, amount: amount / 100, sourceAccountId: account.id },
    sourceIds: debts.map(({ id }) => id),
    method: isManual ? 'manual' : 'transfer',
  };
  return { order, debts, enter };
}

export const pay: Planner = (world) => {
  const plan = planPayment(world);
  if (!plan) return;
  const body = { ...plan.order, pin: PIN };
  return move({ by: treasurer(world), path: '/payments', body, about: plan.debts, done: plan.enter });
};

export const payInRun: Planner = (world) => {
  const plans = [planPayment(world), planPayment(world)].filter((plan) => plan !== undefined);
  if (plans.length === 0) return;
  return move<{ payments: Payment[] }>({
    by: treasurer(world),
    path: '/payment-runs',
    body: { payments: plans.map(({ order }) => order), pin: PIN },
    about: plans.flatMap(({ debts }) => debts),
    done: ({ payments }) => payments.forEach((payment, index) => plans[index]?.enter(payment)),
  });
};

export const cancelPayment: Planner = (world) => {
  const payout = world.dice.any(world.payouts.filter(({ fate }) => fate === 'open'));
  if (!payout) return;
  return move({
    by: treasurer(world),
    path: `/payments/${payout.id}/cancel`,
    body: { reason: 'Not yet' },
    about: [payout],
    done: () => (payout.fate = 'cancelled'),
  });
};

export const releasePayment: Planner = (world) => {
  const waiting = world.payouts.filter(({ fate, hasLeft }) => fate === 'open' && !hasLeft);
  const payout = world.dice.any(waiting.filter(({ seen }) => seen.actions.includes('release')));
  if (!payout) return;
  return move({ by: treasurer(world), path: `/payments/${payout.id}/release`, body: { pin: PIN }, about: [payout] });
};

export const reverseManualPayment: Planner = (world) => {
  const payout = world.dice.recent(world.payouts.filter(({ isManual, fate }) => isManual && fate === 'paid'));
  if (!payout) return;
  return move({
    by: treasurer(world),
    path: `/payments/${payout.id}/resolve`,
    body: { outcome: 'failed', note: 'The cheque was stopped', pin: PIN },
    about: [payout],
    done: () => (payout.fate = 'failed'),
  });
};
