import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  convertMoney,
  dayIn,
  dueWindows,
  addDays,
  invoiceNumberKey,
  linesTotal,
  spellMoney,
  toAmount,
  toMoney,
} from '../index.ts';

test.each([
  [
    [
      [3, 10],
      [1, 5.5],
    ],
    'USD',
    3550,
  ],
  [[[1, 1.005]], 'USD', 101],
  [[[1, -1.005]], 'USD', -101],
  [
    [
      [1, 0.004],
      [1, 0.004],
    ],
    'USD',
    1,
  ],
  [[[3, 33.5]], 'JPY', 101],
  [[[3, 1.255]], 'KWD', 3765],
])('%j in %s totals %i minor units', (lines, currency, total) => {
  expect(
    linesTotal(
      lines.map(([qty, unitPrice]) => ({ qty, unitPrice })),
      currency,
    ),
  ).toBe(total);
});

test('money survives the trip through a JSON number', () => {
  const minorUnits = fc.integer({ min: 0, max: 99_999_999_999_900 });
  fc.assert(
    fc.property(
      minorUnits,
      fc.constantFrom('USD', 'JPY', 'JOD'),
      (money, currency) => toMoney(toAmount(money, currency), currency) === money,
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('conversion respects the minor units of both currencies', () => {
  expect(spellMoney(convertMoney(1_500_000, 'JPY', 0.0067, 'USD'), 'USD')).toBe('10,050.00 USD');
});

test('invoice numbers are compared as runs of letters and digits', () => {
  expect(invoiceNumberKey('INV-007')).toBe(invoiceNumberKey(' inv7'));
  expect(invoiceNumberKey('INV–7')).toBe(invoiceNumberKey('inv/7'));
  expect(invoiceNumberKey('1-23')).not.toBe(invoiceNumberKey('12-3'));
  expect(invoiceNumberKey('СЧ-7')).not.toBe(invoiceNumberKey('АК-7'));
});

test("today is the date in the company's time zone", () => {
  const instant = new Date('2027-03-01T02:00:00Z');
  expect([dayIn('America/Los_Angeles', instant), dayIn('Asia/Tokyo', instant)]).toEqual(['2027-02-28', '2027-03-01']);
});

test.each([7, 30, 60])('the bars of %i days leave no gap', (horizon) => {
  const bars = dueWindows('2027-02-20', horizon);
  expect(bars.map(({ from }) => from)).toEqual(['2027-02-20', ...bars.slice(0, -1).map(({ to }) => addDays(to, 1))]);
  expect(bars.at(-1).to).toBe(addDays('2027-02-20', horizon));
});
