import type { Bank } from './bank.ts';
import { demand, type Request, type Transport } from './client.ts';
import type { Dice } from './dice.ts';
import type { PayingAccount, Bill, Claim, Item, Order, Payout, Staffer, Vendor } from './model.ts';

/** One company, its bank and all that the simulation knows of them. */
export interface World {
  transport: Transport;
  dice: Dice;
  bank: Bank;
  turn: number;
  today: string;
  /** Before this turn's jump of the clock, if it had one. */
  dayAtTurnStart?: string;
  /** Numbers what the simulation names, since the server's ids differ from run to run. */
  serial: number;
  secondApproverAbove: number | null;
  founder: Staffer;
  people: Staffer[];
  vendors: Vendor[];
  accounts: PayingAccount[];
  orders: Order[];
  bills: Bill[];
  claims: Claim[];
  payouts: Payout[];
  uploads: { fileKey: string; by: Staffer; sha256: string }[];
  /** What this turn may have changed, to be read again and checked. */
  touched: Set<Item | Payout>;
  /** Checks that wait until all of this turn's answers are in the books. */
  afterTurn: (() => void | Promise<void>)[];
}

/** One request, and what it means for the books once it is acknowledged. */
export interface Move<Answer = never> extends Request {
  by: Staffer;
  about?: (Item | Payout)[];
  /**
   * Two moves whose order the books could not tell from their answers name the same thing here, and never race.
   * Naming an order also has all of its invoices read again.
   */
  alone?: Order | Staffer | Vendor | 'clock';
  /** An edit has no Idempotency-Key, so its repeat is refused as stale. This tells whether the first one arrived. */
  arrived?(record: Answer): boolean;
  done?(answer: Answer): void;
}

/** Plans a move from the books, or none if nothing is there to act on. */
export type Planner = (world: World) => Move | undefined;
export const move = <Answer>(planned: Move<Answer>): Move => planned;

export const RULES = ['overpaid', 'approval', 'goods', 'dashboard', 'bank', 'once', 'books'] as const;
export type Rule = (typeof RULES)[number];

export class Breach extends Error {
  constructor(
    readonly rule: Rule,
    detail: string,
  ) {
    super(`${rule}: ${detail}`);
  }
}

export function insist(holds: unknown, rule: Rule, detail: () => string): asserts holds {
  if (!holds) throw new Breach(rule, detail());
}

export const insistEqual = (rule: Rule, what: string, found: unknown, expected: unknown) =>
  insist(found === expected, rule, () => `${what} is ${found}, and should be ${expected}`);

export const read = async <Body>({ transport, founder }: World, path: string, as = founder) =>
  (await demand(transport, as, { method: 'GET', path })).json<Body>();

export async function readAll<Row>(world: World, path: string, as?: Staffer) {
  const rows: Row[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const query: string = `${path.includes('?') ? '&' : '?'}limit=200${cursor && `&cursor=${encodeURIComponent(cursor)}`}`;
    const page = await read<{ items: Row[]; nextCursor: string | null }>(world, path + query, as);
    rows.push(...page.items);
    cursor = page.nextCursor;
  }
  return rows;
}

/** Mostly someone whose job it is, and now and then anyone at all. */
export function someone({ dice, people, founder }: World, ...roles: Staffer['role'][]) {
  return dice.any(dice.chance(0.03) ? people : people.filter(({ role }) => roles.includes(role))) ?? founder;
}
export const bookkeeper = (world: World) => someone(world, 'clerk', ...(world.dice.chance(0.3) ? SENIORS : []));
export const treasurer = (world: World) => someone(world, 'payer', 'admin');
const SENIORS = ['approver', 'payer', 'admin'] as const;
