// Who may decide on an invoice, PO or expense, and whose desk it lands on.
import type { Reason } from './fields.ts';
import { type MinorUnits, spellMoney } from './money.ts';

export const REMIND_AFTER_DAYS = 2;
export const ESCALATE_AFTER_DAYS = 4;

export interface Approver {
  id: string;
  /** In base currency. */
  limit: MinorUnits;
  /** Set while they are away. */
  standInId: string | null;
}

export interface PendingItem {
  baseAmount: MinorUnits;
  /** Whoever created, edited or submitted it. */
  authors: readonly string[];
  /** Approvals given since it was last submitted. */
  approvedBy: readonly string[];
}

/** Why this person cannot decide on the item, or null if they can. */
export function decisionObstacle(person: Approver, item: PendingItem, baseCurrency: string): Reason | null {
  if (item.authors.includes(person.id)) {
    return { code: 'self_approval', message: 'You created, edited or submitted this, so someone else must decide.' };
  }
  if (item.approvedBy.includes(person.id)) {
    return { code: 'already_approved', message: 'You have approved this. It needs a second, different approver.' };
  }
  if (person.limit <= 0 || person.limit < item.baseAmount) {
    const [amount, limit] = [item.baseAmount, person.limit].map((money) => spellMoney(money, baseCurrency));
    return { code: 'over_limit', message: `${amount} is over your limit of ${limit}.` };
  }
  return null;
}

/**
 * The eligible people with the lowest sufficient limit, and one higher limit for each escalation. Someone who is away
 * is joined by their stand-in or, where the stand-in's own limit is too low, by the next limit up.
 */
export function assignApprovers(
  people: readonly Approver[],
  item: PendingItem,
  escalations: number,
  baseCurrency: string,
) {
  const eligible = people.filter((person) => !decisionObstacle(person, item, baseCurrency));
  const limits = [...new Set(eligible.map(({ limit }) => limit))].sort((a, b) => a - b);
  const holders = new Set<Approver>();
  for (const [tier, limit] of limits.entries()) {
    for (const person of eligible.filter((candidate) => candidate.limit === limit)) {
      holders.add(person);
      const standIn = eligible.find(({ id }) => id === person.standInId);
      if (standIn) holders.add(standIn);
    }
    if (tier >= escalations && [...holders].some(({ standInId }) => !standInId)) break;
  }
  return [...holders].map(({ id }) => id);
}

export const approversNeeded = (baseAmount: MinorUnits, secondApproverAbove: MinorUnits | null) =>
  secondApproverAbove !== null && baseAmount > secondApproverAbove ? 2 : 1;
