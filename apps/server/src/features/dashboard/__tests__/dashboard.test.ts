import { expect, test } from 'vitest';
import { daysAfter, Firm, useServer } from '#testing';

const server = useServer();

test('every figure equals the list that it opens', async () => {
  const firm = await Firm.open(server.url);
  const vendor = await firm.vendor({ currency: 'EUR' });
  const due = (days) => ({ dueDate: daysAfter(firm.today, days), fxRate: 2 });
  await firm.approved(vendor, [[1, 1]], due(-1));
  await firm.approved(vendor, [[1, 2]], due(0));
  await firm.submitted(vendor, [[1, 4]], due(30));
  await firm.approved(vendor, [[1, 8]], due(31));
  await firm.draft(vendor, [[1, 16]], due(3));
  await firm.approved(vendor, [[1, 32]], { ...due(3), kind: 'credit_note' });

  const board = await firm.approver.get('/dashboard?horizon=30');
  expect([board.overdue, board.due, board.waitingOnMe, ...board.horizons].map(({ amount }) => amount)).toEqual([
    2, 12, 8, 4, 12, 28,
  ]);
  expect(board.readyToPay).toMatchObject({ count: 2, amount: 6 });
  for (const tile of [
    board.readyToPay,
    board.overdue,
    board.due,
    board.scheduled,
    board.waitingOnMe,
    ...board.buckets,
    ...Object.values(board.dueByStatus),
  ]) {
    const { items } = await firm.approver.get(tile.list);
    expect([items.length, items.reduce((sum, row) => sum + (row.baseBalance ?? row.baseAmount), 0)]).toEqual([
      tile.count,
      tile.amount,
    ]);
  }
});
