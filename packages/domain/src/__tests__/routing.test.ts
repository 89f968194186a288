import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assignApprovers } from '../index.ts';

const id = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const people = fc.uniqueArray(fc.record({ id, limit: fc.nat(5), standInId: fc.option(id) }), {
  selector: (person) => person.id,
});
const item = fc.record({
  baseAmount: fc.integer({ min: 1, max: 5 }),
  authors: fc.array(id, { maxLength: 2 }),
  approvedBy: fc.array(id, { maxLength: 1 }),
});

test('an item goes only to people who may decide it, and to someone whenever anyone may', () => {
  fc.assert(
    fc.property(people, item, fc.nat(2), (staff, pending, escalations) => {
      const able = staff.filter(
        (person) =>
          person.limit >= pending.baseAmount && ![...pending.authors, ...pending.approvedBy].includes(person.id),
      );
      const holders = assignApprovers(staff, pending, escalations, 'USD');
      expect(able.map((person) => person.id)).toEqual(expect.arrayContaining(holders));
      expect(holders.length > 0).toBe(able.length > 0);
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test('an absence that the stand-in cannot cover brings in the next limit', () => {
  const staff = [
    { id: 'away', limit: 500, standInId: 'junior' },
    { id: 'junior', limit: 100, standInId: null },
    { id: 'senior', limit: 900, standInId: null },
  ];
  expect(assignApprovers(staff, { baseAmount: 300, authors: [], approvedBy: [] }, 0, 'USD')).toEqual([
    'away',
    'senior',
  ]);
});
