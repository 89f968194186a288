import type { Expense, Invoice } from '@payables/domain';
import type { Dice } from '../dice.ts';
import { type Bill, type Claim, daysAfter, isLive, type Line, linesTotal, type Order } from '../model.ts';
import { cents, addUp, uncommitted, unpaid } from '../model.ts';
import { bookkeeper, move, type Planner, someone, treasurer } from '../world.ts';
import { asSent, goodsOf, newDraft, newLine, newRate } from './drafting.ts';

/** Mostly what has arrived and is not billed yet. Sometimes more, the same goods again, or at another price. */
function linesFor(dice: Dice, order: Order, isCredit: boolean) {
  const billed = order.bills.filter((bill) => isLive(bill) && !bill.isCredit).flatMap(({ lines }) => lines);
  return order.approvedLines.flatMap(({ poLineId = '', qty: ordered, price }): Line | [] => {
    const taken = addUp(billed, (line) => (line.poLineId === poLineId ? line.qty : 0));
    const fair = isCredit ? Math.min(taken, dice.between(1, 8) / 2) : (order.received[poLineId] ?? 0) - taken;
    const qty = !isCredit && dice.chance(0.25) ? dice.between(1, ordered * 2) / 2 : fair;
    return qty > 0 ? { poLineId, qty, price: dice.chance(0.1) ? price + 2 * dice.between(1, 100) : price } : [];
  });
}

const enterBill =
  (isCredit: boolean): Planner =>
  (world) => {
    const { dice } = world;
    const order = dice.chance(0.7) ? dice.recent(world.orders.filter((po) => po.approvedLines.length > 0)) : undefined;
    const [by, vendor] = [bookkeeper(world), order?.vendor ?? dice.any(world.vendors)];
    const lines = order ? linesFor(dice, order, isCredit) : [newLine(dice)];
    if (!vendor || lines.length === 0) return;
    const { currency } = vendor;
    const [name, rate] = [`${isCredit ? 'credit' : 'invoice'} ${++world.serial}`, newRate(dice, currency)];
    const tax = Math.round(linesTotal(lines) * dice.one([0, 0, 0.08, 0.19]));
    const total = linesTotal(lines) + tax;
    const issueDate = daysAfter(world.today, -dice.between(0, 8));
    const dueDate = daysAfter(issueDate, dice.one([0, 7, 14, 30, 45, 60, 75]));
    return move<Invoice>({
      by,
      path: '/invoices',
      body: {
        ...{ vendorId: vendor.id, poId: order?.id, number: name, issueDate, dueDate, currency, lines: asSent(lines) },
        kind: isCredit ? 'credit_note' : 'invoice',
        fxRate: rate / 10_000,
        tax: tax / 100,
        total: total / 100,
      },
      done(seen) {
        const bill: Bill = {
          ...newDraft(by, '/invoices', seen),
          ...{ kind: 'invoice', name, isCredit, vendor, order, lines, total, currency, rate, issueDate, dueDate, seen },
          ...{ credited: 0, shares: [], overridden: [], uncoveredSince: null },
        };
        world.bills.push(bill);
        order?.bills.push(bill);
        world.touched.add(bill);
      },
    });
  };

export const enterInvoice = enterBill(false);
export const enterCreditNote = enterBill(true);

export const editInvoice: Planner = (world) => {
  const { dice } = world;
  const bill = dice.recent(world.bills.filter(({ stage }) => stage === 'draft'));
  if (!bill) return;
  const by = someone(world, 'clerk', 'approver', 'admin');
  const lines = bill.lines.map((line) => ({ ...line, qty: Math.max(0.5, line.qty + dice.between(-2, 1) / 2) }));
  const [total, desc] = [linesTotal(lines), `Correction ${++world.serial}`];
  return move<Invoice>({
    by,
    method: 'PATCH',
    path: bill.path,
    body: { version: bill.version, lines: asSent(lines, desc), tax: 0, total: total / 100 },
    about: [bill],
    arrived: (record) => record.lines[0]?.desc === desc,
    done() {
      Object.assign(bill, { lines, total });
      bill.authors.add(by);
    },
  });
};

export const voidInvoice: Planner = (world) => {
  const bill = world.dice.recent(world.bills.filter(({ stage }) => stage !== 'ended'));
  if (!bill) return;
  return move({
    by: treasurer(world),
    path: `${bill.path}/void`,
    body: { reason: 'Entered in error' },
    about: [bill],
    alone: goodsOf(bill),
    done: () => (bill.stage = 'ended'),
  });
};

export const applyCredit: Planner = (world) => {
  const { dice } = world;
  const open = world.bills.filter((bill) => bill.stage === 'approved' && unpaid(bill) > 0);
  const note = dice.recent(open.filter(({ isCredit }) => isCredit));
  const bill = dice.recent(open.filter(({ isCredit, vendor }) => !isCredit && vendor === note?.vendor));
  if (!note || !bill) return;
  const most = Math.max(1, Math.min(unpaid(note), uncommitted(bill)));
  const amount = dice.one([most, most, dice.between(1, most), unpaid(note), unpaid(bill)]);
  return move({
    by: treasurer(world),
    path: `${bill.path}/credits`,
    body: { creditNoteId: note.id, amount: amount / 100 },
    about: [bill, note],
    done() {
      bill.credited += amount;
      note.credited += amount;
    },
  });
};

export const takeBackCredit: Planner = (world) => {
  const bill = world.dice.recent(world.bills.filter(({ isCredit, credited }) => !isCredit && credited > 0));
  const credit = world.dice.any(bill?.seen.credits ?? []);
  const note = world.bills.find(({ id }) => id === credit?.invoiceId);
  if (!bill || !credit || !note) return;
  return move({
    by: treasurer(world),
    path: `${bill.path}/credits/${credit.id}/undo`,
    body: { reason: 'It was for another invoice' },
    about: [bill, note],
    done() {
      bill.credited -= cents(credit.amount);
      note.credited -= cents(credit.amount);
    },
  });
};

export const claimExpense: Planner = (world) => {
  const by = someone(world, 'employee', 'approver', 'payer');
  const [name, total] = [`expense ${++world.serial}`, world.dice.between(500, 120_000)];
  return move<Expense>({
    by,
    path: '/expenses',
    body: { category: 'Travel', amount: total / 100, currency: 'USD', date: world.today, paidBy: 'personal' },
    done(answer) {
      const claim: Claim = {
        ...newDraft(by, '/expenses', answer),
        ...{ kind: 'expense', name, total, currency: 'USD', rate: 10_000, credited: 0, shares: [] },
      };
      world.claims.push(claim);
      world.touched.add(claim);
    },
  });
};
