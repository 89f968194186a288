// One record as the server shows it, against the books.
import type { Expense, Invoice, Payment, PurchaseOrder } from '@payables/domain';
import {
  aheadOn,
  type Bill,
  cents,
  daysAfter,
  DISCOUNT_DAYS,
  type Claim,
  type Debt,
  isLive,
  isUncovered,
  type Item,
} from '../model.ts';
import { type Order, type Payout, addUp, uncommitted, unpaid } from '../model.ts';
import { insist, insistEqual, type World } from '../world.ts';

const STAGES: Record<string, Item['stage']> = {
  draft: 'draft',
  rejected: 'draft',
  pending: 'pending',
  pending_approval: 'pending',
  void: 'ended',
  closed: 'ended',
  cancelled: 'ended',
};

function checkStage(item: Item, { status, version }: { status: string; version: number }) {
  const stage = STAGES[status] ?? 'approved';
  insistEqual(stage === 'approved' ? 'approval' : 'books', `the stage of ${item.name}`, stage, item.stage);
  item.version = version;
}

function checkNotOverpaid(debt: Debt) {
  const committed = debt.total - uncommitted(debt);
  const most = debt.stage === 'approved' ? debt.total : 0;
  insist(committed <= most, 'overpaid', () => `${committed} is paid or in flight on ${debt.name}, of ${most} owed`);
}

export function checkOrder(order: Order, seen: PurchaseOrder) {
  checkStage(order, seen);
  order.seen = seen;
  // Ending an order drops a revision that was still open.
  if (order.stage !== 'ended') insistEqual('books', `the total of ${order.name}`, cents(seen.total), order.total);
  for (const { id, receivedQty } of seen.lines)
    insistEqual('books', `what ${order.name} has received`, receivedQty, order.received[id] ?? 0);
}

export function checkBill(bill: Bill, seen: Invoice) {
  checkStage(bill, seen);
  bill.seen = seen;
  checkNotOverpaid(bill);
  insistEqual('books', `the total of ${bill.name}`, cents(seen.total), bill.total);
  if (!isLive(bill)) return;
  insistEqual('books', `the balance of ${bill.name}`, cents(seen.balance), unpaid(bill));
  if (bill.isCredit) return;

  const ahead = aheadOn(bill);
  for (const [line, qty] of ahead.entries()) {
    const isFlagged = seen.lines[line]?.match.reasons.some(({ code }) => code === 'quantity');
    insistEqual('goods', `the flag on line ${line + 1} of ${bill.name}, ${qty} ahead of delivery,`, isFlagged, qty > 0);
  }
  if (bill.stage !== 'approved') return;
  insistEqual('books', `what is available on ${bill.name}`, cents(seen.available), uncommitted(bill));
  const status = unpaid(bill) === 0 ? 'paid' : uncommitted(bill) === 0 ? 'scheduled' : 'approved';
  insistEqual('books', `the status of ${bill.name}`, seen.status, status);
  if (status !== 'paid' && isUncovered(bill, ahead))
    insist(seen.onHold, 'goods', () => `${bill.name} bills goods that no receipt or override covers, and is not held`);
}

export function checkClaim(claim: Claim, seen: Expense) {
  checkStage(claim, seen);
  checkNotOverpaid(claim);
  insistEqual('books', `whether ${claim.name} is reimbursed`, seen.status === 'reimbursed', unpaid(claim) === 0);
}

/** The server chooses the moment at which a payment leaves, so the books follow it and check that it was allowed. */
function noteDeparture(world: World, payout: Payout) {
  const { name, account, seen } = payout;
  payout.hasLeft = true;
  if (payout.isManual && payout.fate === 'open') payout.fate = 'paid';
  if (payout.isManual || account.rail === 'stand_in')
    insist(payout.payDate <= world.today, 'bank', () => `${name} left before ${payout.payDate}`);
  if (seen.providerRef && account.rail === 'stand_in') {
    const transfer = { reference: seen.providerRef, account, amount: cents(seen.amount), state: 'received' } as const;
    world.bank.transfers.set(seen.providerRef, transfer);
  }
  for (const share of payout.isManual ? [] : payout.shares) {
    if (share.debt.kind !== 'invoice') continue;
    // A discount is earned by the day on which the transfer leaves. One that raced a jump of the clock left on either.
    const isKept = seen.allocations.some(({ sourceId, discount }) => sourceId === share.debt.id && discount > 0);
    const leftOn = isKept ? (world.dayAtTurnStart ?? world.today) : world.today;
    if (leftOn > daysAfter(share.debt.issueDate, DISCOUNT_DAYS)) share.discount = 0;
  }
  const payeeAccount = world.bank.transfers.get(seen.providerRef ?? '')?.payeeAccount;
  for (const { debt } of payout.shares) {
    if (debt.kind !== 'invoice') continue;
    const isCovered = (debt.uncoveredSince ?? world.turn) === world.turn;
    insist(isCovered, 'goods', () => `${name} left while ${debt.name} billed goods ahead of delivery`);
    const isTrusted = !payeeAccount || debt.vendor.trusted.includes(payeeAccount);
    insist(isTrusted, 'bank', () => `${name} went to ${payeeAccount}, which is not the vendor's confirmed account`);
  }
}

export function checkPayout(world: World, payout: Payout, seen: Payment) {
  const { name } = payout;
  if (payout.hasLeft) insistEqual('bank', `the reference of ${name}`, seen.providerRef, payout.seen.providerRef);
  payout.seen = seen;
  if (!payout.hasLeft && (seen.providerRef || seen.status === 'paid')) noteDeparture(world, payout);
  const fate = seen.status === 'scheduled' || seen.status === 'processing' ? 'open' : seen.status;
  insistEqual('bank', `the status of ${name}`, fate, payout.fate);
  insistEqual('books', `the amount of ${name}`, cents(seen.amount), payout.amount);
  if (!seen.providerRef) return;
  insist(fate !== 'cancelled', 'bank', () => `${name} is cancelled, and the bank has it`);
  const instructed = world.bank.transfers.get(seen.providerRef)?.amount;
  insistEqual('bank', `what the bank was told to pay for ${name}`, instructed, payout.amount);
}

/** Run once the payer has entered all that the bank's statement shows. */
export function checkLedger({ accounts, bank }: World, payments: Payment[]) {
  for (const account of accounts) {
    const debits = [...bank.transfers.values()].filter(
      (debit) => debit.account === account && debit.state === 'debited',
    );
    const paid = payments.filter(
      ({ sourceAccountId, method, status }) =>
        sourceAccountId === account.id && method === 'transfer' && status === 'paid',
    );
    insistEqual(
      'bank',
      `what is paid from the ${account.rail} account in ${account.currency}`,
      `${addUp(paid, ({ amount }) => cents(amount))} in ${paid.length}`,
      `${addUp(debits, ({ amount }) => amount)} in ${debits.length}`,
    );
  }
}
