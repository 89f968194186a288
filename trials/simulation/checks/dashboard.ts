import type { Dashboard, Tile } from '@payables/domain';
import { cents, daysAfter, inBase, isLive, addUp, unpaid } from '../model.ts';
import { insistEqual, read, readAll, type World } from '../world.ts';

const tell = (amounts: number[]) => `${addUp(amounts, (amount) => amount)} in ${amounts.length}`;
const insistSums = (what: string, { amount, count }: Tile, amounts: number[]) =>
  insistEqual('dashboard', what, `${cents(amount)} in ${count}`, tell(amounts));

/** Goes round the horizons and the people, by the turn. */
async function openDashboard(world: World) {
  const viewers = world.people.filter(({ role }) => role !== 'employee');
  const [viewer, horizon] = [viewers[world.turn % viewers.length], [7, 30, 60][world.turn % 3] ?? 30];
  const dashboard = await read<Dashboard>(world, `/dashboard?horizon=${horizon}`, viewer);
  // A server on the real clock passes midnight by itself.
  world.today = dashboard.today;
  return { viewer, horizon, dashboard };
}

/** The figures of money, against the rows that the books would list. */
export async function checkFigures(world: World) {
  const { horizon, dashboard } = await openDashboard(world);
  const { today } = dashboard;
  const owed = world.bills.filter((bill) => !bill.isCredit && isLive(bill) && unpaid(bill) > 0);
  const due = (from: string, to: string) =>
    owed.filter(({ dueDate }) => dueDate >= from && dueDate <= to).map((bill) => inBase(unpaid(bill), bill));

  insistSums('overdue', dashboard.overdue, due('', daysAfter(today, -1)));
  insistSums(`due in ${horizon} days`, dashboard.due, due(today, daysAfter(today, horizon)));
  for (const tile of dashboard.horizons)
    insistSums(`the horizon of ${tile.days} days`, tile, due(today, daysAfter(today, tile.days)));
  for (const bar of dashboard.buckets) insistSums(`the bar from ${bar.from}`, bar, due(bar.from, bar.to));
  const inBars = addUp(dashboard.buckets, ({ amount }) => cents(amount));
  insistEqual('dashboard', 'the sum of the bars', inBars, cents(dashboard.due.amount));
  const scheduled = world.payouts
    .filter(({ seen }) => seen.status === 'scheduled')
    .map(({ shares }) => addUp(shares, ({ cash, debt }) => inBase(cash, debt)));
  insistSums('scheduled', dashboard.scheduled, scheduled);
}

function tilesIn(value: unknown): Tile[] {
  if (typeof value !== 'object' || value === null) return [];
  return 'list' in value && 'count' in value ? [value as Tile] : Object.values(value).flatMap(tilesIn);
}

/** Every figure that names a list, against that list as the server gives it. */
export async function checkLists(world: World) {
  const { viewer, dashboard } = await openDashboard(world);
  for (const tile of tilesIn(dashboard)) {
    const rows = await readAll<{ baseBalance?: number; baseAmount?: number; amount: number }>(world, tile.list, viewer);
    const amounts = rows.map((row) => cents(row.baseBalance ?? row.baseAmount ?? row.amount));
    if (tile.amount === undefined) insistEqual('dashboard', `the count for ${tile.list}`, tile.count, rows.length);
    else insistSums(`the figure for ${tile.list}`, tile, amounts);
  }
}
