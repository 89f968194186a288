import { type Day, dayText, type Payable } from '@payables/domain';
import { PICKS, type RunTerms } from './runPlan';

/** What the scheduler's address can ask for. */
export type RunLink = {
  /** Comma-separated. */
  sourceId?: string;
  /** `<id>:<YYYY-MM-DD>,…` */
  plan?: string;
  pick?: 'due' | 'discounts';
};

export const readPlan = (text = ''): RunTerms['plan'] =>
  Object.fromEntries(
    text.split(',').flatMap((entry) => {
      const [id, day] = entry.split(':');
      return id && day && dayText.safeParse(day).success ? [[id, day]] : [];
    }),
  );

/** What is ticked when the scheduler opens, and for when. */
export function openingOf(link: RunLink, payables: Payable[], today: Day) {
  const plan = readPlan(link.plan);
  const open = (ids: string[], timing: RunTerms['timing']) => ({ ids: new Set(ids), timing, plan });
  if (link.plan) return open(Object.keys(plan), 'plan');
  const matches = link.pick && PICKS[link.pick];
  if (!matches) return open(link.sourceId?.split(',') ?? [], 'today');
  const picked = payables.filter((payable) => matches(payable, today));
  const timing = picked.some((payable) => PICKS.discounts(payable, today)) ? 'discount' : 'due';
  return open(
    picked.map(({ id }) => id),
    timing,
  );
}
