import { expect, test } from 'vitest';
import { exceptionsOf, matchInvoice, needsOverride, overrideFor } from '../index.ts';

const match = (lines, { price = 100, received = 10, tax = 0 } = {}) =>
  matchInvoice(
    {
      kind: 'invoice',
      currency: 'USD',
      tax,
      lines: lines.map(([qty, unitPrice, poLineId = 'a']) => ({ qty, unitPrice, poLineId })),
    },
    {
      lines: [{ id: 'a', desc: 'Oak', qty: 10, unitPrice: price }],
      received: { a: received },
      billedBefore: {},
      tolerancePercent: 2,
    },
  );
const codes = (result) => exceptionsOf(result).map(({ code }) => code);

test.each([
  [100, 98, []],
  [100, 102, []],
  [100, 97.99, ['price']],
  [100, 102.01, ['price']],
  [5.5, 5.61, []],
  [0, 0.01, ['price']],
])('ordered at %d and billed at %d gives %j', (price, billed, expected) =>
  expect(codes(match([[1, billed]], { price }))).toEqual(expected),
);

test('a quantity exception is told in figures, with the money at stake', () => {
  expect(exceptionsOf(match([[8, 100]], { received: 6 }))).toEqual([
    {
      code: 'quantity',
      atStake: 200,
      message: expect.stringContaining('8 billed, 6 received: 200.00 USD ahead of delivery'),
    },
  ]);
});

test('fractions add up exactly', () => {
  expect(
    match(
      [
        [0.1, 100],
        [0.2, 100],
      ],
      { received: 0.3 },
    ).status,
  ).toBe('matched');
});

test('an unlinked charge is an exception and an unlinked discount is not', () => {
  expect(
    codes(
      match([
        [1, 100],
        [1, 15, null],
        [1, -5, null],
      ]),
    ),
  ).toEqual(['not_on_po']);
});

test('tax of exactly 30% passes', () => {
  expect([3000, 3001].map((tax) => codes(match([[1, 100]], { tax })))).toEqual([[], ['tax']]);
});

test('an override covers an exception that shrinks, but not one that grows', () => {
  const override = overrideFor(match([[8, 100]], { received: 6 }));
  expect([7, 6, 5].map((received) => needsOverride(match([[8, 100]], { received }), override))).toEqual([
    false,
    false,
    true,
  ]);
});
