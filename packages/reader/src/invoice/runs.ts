import type { Item } from './items.ts';

/** Finds the rows that add up to an amount, give or take a cent. */
export type RunFinder = (amount: number) => Item[] | undefined;

const MOST_SKIPPED_ROWS = 6;
const MOST_INDENTS = 8;

const cents = (value: number) => Math.round(value * 100);

/** The ways to tell lines from sub-rows and stray figures, the plainest first. */
function selections(all: Item[]): Item[][] {
  const items = all.filter(({ doubtful }) => !doubtful);
  const indents = [...new Set(items.map(({ indent }) => Math.round(indent)))].slice(0, MOST_INDENTS);
  const at = (indent: number) => items.filter((item) => Math.abs(item.indent - indent) < 0.35 * item.row.box.height);
  return [
    items,
    items.filter(({ proven }) => proven),
    ...indents.map(at),
    items.map(({ untaxed, ...item }) => (untaxed ? { ...item, amount: item.qty * untaxed, unitPrice: untaxed } : item)),
    items.map((item) =>
      item.eachMayCost ? { ...item, amount: item.qty * item.eachMayCost, unitPrice: item.eachMayCost } : item,
    ),
    all.filter(({ doubtful, amount }) => !doubtful || amount !== 0),
  ];
}

/** Indexes the longest unbroken stretch of rows for each sum. */
export function indexRuns(items: Item[]): RunFinder {
  const provenCount = items.filter(({ proven }) => proven).length;
  const runs = new Map<number, { list: Item[]; start: number; length: number }>();
  for (const list of selections(items)) {
    for (let start = 0; start < Math.min(list.length, MOST_SKIPPED_ROWS); start++) {
      let [amount, proven] = [0, 0];
      for (const [at, item] of list.slice(start).entries()) {
        amount += cents(item.amount);
        proven += Number(item.proven);
        if (2 * proven >= provenCount && at >= (runs.get(amount)?.length ?? 0))
          runs.set(amount, { list, start, length: at + 1 });
      }
    }
  }
  return (amount) => {
    const run = [0, 1, -1].map((slack) => runs.get(cents(amount) + slack)).find(Boolean);
    return run?.list.slice(run.start, run.start + run.length);
  };
}
