import { expect, it } from 'vitest';
import { detectCurrency, findDates, printedAmount } from '../index.ts';

it.each([
  ['$1,234.50', '.', 1234.5],
  ['1.234,50 €', ',', 1234.5],
  ['1 234,50', ',', 1234.5],
  ["CHF 1'234.50", '.', 1234.5],
  ['1,23,456.00', '.', 123456],
  ['1.234', ',', 1234],
  ['1.234', '.', 1.234],
  ['45,-', ',', 45],
  ['(12.00)', '.', -12],
  ['€ -9,32', ',', -9.32],
  ['7.50-', '.', -7.5],
  ['01.02.2026', ',', undefined],
  ['AB-1234', '.', undefined],
] as const)('reads the amount %s with the decimal mark %s', (text, mark, value) =>
  expect(printedAmount(text, mark)).toBe(value),
);

it.each([
  'March 14th, 2026',
  '14. März 2026',
  '14 mars 2026',
  '14 de marzo de 2026',
  '14 mrt. 2026',
  '14-MAR-26',
  '2026-03-14',
  '03/14/26',
  '14/03/20261:22',
])('reads the date %s', (text) =>
  expect(findDates(text)).toMatchObject([{ dayFirst: '2026-03-14', monthFirst: '2026-03-14' }]),
);

it('keeps both readings of an ambiguous date and refuses an impossible one', () => {
  expect(findDates('04/03/2026 31/02/2026')).toMatchObject([{ dayFirst: '2026-03-04', monthFirst: '2026-04-03' }]);
});

it('is sure of a dollar sign only where the page says whose dollar it is', () => {
  expect(detectCurrency('Dayton, OH 45402 $5.00', 'CA')).toEqual({ code: 'USD', sure: true });
  expect(detectCurrency('$5.00', 'CA')).toEqual({ code: 'CAD', sure: false });
});
