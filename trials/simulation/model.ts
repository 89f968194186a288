// The simulation's own books, kept from what was asked for and acknowledged. Money is in cents.
// No server code runs here: the domain package lends its types only.
import type { Invoice, Payment, PurchaseOrder, Rail, Role } from '@payables/domain';
import type { Login } from './client.ts';

export interface Staffer extends Login {
  id: string;
  name: string;
  role: Role;
  limit: number;
  /** The highest limit that they had at any moment of this turn. */
  peakLimit: number;
}

export type TradedCurrency = 'USD' | 'EUR';

export const DISCOUNT_DAYS = 10;

export interface Vendor {
  id: string;
  currency: TradedCurrency;
  discountPercent: number;
  account: string;
  /** The accounts that were confirmed at some moment of this turn. */
  trusted: string[];
  change: { account: string; by: Staffer } | null;
}

export interface Line {
  qty: number;
  price: number;
  poLineId?: string;
}

interface Approvable {
  id: string;
  name: string;
  path: string;
  stage: 'draft' | 'pending' | 'approved' | 'ended';
  total: number;
  currency: TradedCurrency;
  /** Base cents for 10,000 of the item's own. */
  rate: number;
  owner: Staffer;
  authors: Set<Staffer>;
  approvers: Set<Staffer>;
  /** As last read, which is all that a person would know. */
  version: number;
}

export interface Order extends Approvable {
  kind: 'purchase_order';
  vendor: Vendor;
  lines: Line[];
  approvedLines: Line[];
  received: Record<string, number>;
  /** Its invoices and credit notes, in the order of their last submission. */
  bills: Bill[];
  seen: PurchaseOrder;
}

export interface Bill extends Approvable {
  kind: 'invoice';
  isCredit: boolean;
  vendor: Vendor;
  order?: Order;
  lines: Line[];
  issueDate: string;
  dueDate: string;
  credited: number;
  shares: Share[];
  /** For each line, the quantity ahead of delivery that an approver has overridden. */
  overridden: number[];
  /** The turn since which it has billed goods that neither a receipt nor an override covers. */
  uncoveredSince: number | null;
  seen: Invoice;
}

export interface Claim extends Approvable {
  kind: 'expense';
  credited: 0;
  shares: Share[];
}

export type Item = Order | Bill | Claim;
export type Debt = Bill | Claim;

export interface Share {
  payout: Payout;
  debt: Debt;
  cash: number;
  discount: number;
}

export interface PayingAccount {
  id: string;
  rail: Rail;
  currency: TradedCurrency;
}

export interface Payout {
  kind: 'payment';
  id: string;
  name: string;
  account: PayingAccount;
  amount: number;
  isManual: boolean;
  payDate: string;
  shares: Share[];
  /** What the server has been told of it. */
  fate: 'open' | 'paid' | 'failed' | 'cancelled';
  hasLeft: boolean;
  seen: Payment;
}

export const addUp = <Row>(rows: readonly Row[], figure: (row: Row) => number) =>
  rows.reduce((total, row) => total + figure(row), 0);

export const cents = (amount: number) => Math.round(amount * 100);
export const inBase = (amount: number, { rate }: Item) => Math.floor((amount * rate + 5000) / 10_000);
export const linesTotal = (lines: Line[]) => addUp(lines, ({ qty, price }) => qty * price);
export const daysAfter = (day: string, days: number) =>
  new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);

export const isLive = ({ stage }: Item) => stage === 'pending' || stage === 'approved';

const settledBy = (debt: Debt, fate: Payout['fate']) =>
  addUp(debt.shares, ({ payout, cash, discount }) => (payout.fate === fate ? cash + discount : 0));
export const unpaid = (debt: Debt) => debt.total - debt.credited - settledBy(debt, 'paid');
export const uncommitted = (debt: Debt) => unpaid(debt) - settledBy(debt, 'open');

/** For each line of each live invoice, how much of it is for goods that are not here or that an earlier invoice took. */
export function aheadOfDelivery(order: Order) {
  const left = { ...order.received };
  for (const note of order.bills.filter(({ isCredit, stage }) => isCredit && stage === 'approved')) {
    for (const { poLineId, qty } of note.lines) if (poLineId) left[poLineId] = (left[poLineId] ?? 0) + qty;
  }
  const ahead = new Map<Bill, number[]>();
  for (const bill of order.bills.filter((bill) => !bill.isCredit && isLive(bill))) {
    const quantities = bill.lines.map(({ poLineId, qty }) => {
      if (!poLineId) return 0;
      const here = left[poLineId] ?? 0;
      left[poLineId] = here - qty;
      return Math.max(0, qty - Math.max(0, here));
    });
    ahead.set(bill, quantities);
  }
  return ahead;
}

export const aheadOn = (bill: Bill) => (bill.order && aheadOfDelivery(bill.order).get(bill)) ?? [];
export const isUncovered = (bill: Bill, ahead = aheadOn(bill)) =>
  ahead.some((qty, line) => qty > (bill.overridden[line] ?? 0));
