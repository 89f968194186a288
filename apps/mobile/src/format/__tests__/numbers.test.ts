import { formatFullDate, formatMonth, formatNumber, parseTypedNumber } from '..';

test.each([
  // Typed, read where decimals follow a point, read where they follow a comma.
  ['12,5', 12.5, 12.5],
  ['12.5', 12.5, 12.5],
  ['1,250', 1250, 1.25],
  ['1.250', 1.25, 1250],
  ['0,125', 0.125, 0.125],
  ['0.125', 0.125, 0.125],
  ['1,250.75', 1250.75, 1250.75],
  ['1.250,75', 1250.75, 1250.75],
  ['1.250.000', 1_250_000, 1_250_000],
  ['1,23,456.50', 123_456.5, 123_456.5],
  ["1'250.75", 1250.75, 1250.75],
  ['-1 250,75', -1250.75, -1250.75],
  ['1,2,3', NaN, NaN],
  ['1e3', NaN, NaN],
  [' ', undefined, undefined],
])('%s', (typed, withPoint, withComma) => {
  expect([parseTypedNumber(typed, '.'), parseTypedNumber(typed, ',')]).toEqual([withPoint, withComma]);
});

test.each(['.', ','] as const)('a number shown with "%s" reads back as itself', (mark) => {
  for (const value of [1.125, 123.456, 1250, -0.5, 0.000001, 999_999_999_999])
    expect(parseTypedNumber(formatNumber(value, mark), mark)).toBe(value);
});

test('a calendar date keeps its day, and text that is no date stays as it is', () => {
  const local = (parts: Intl.DateTimeFormatOptions) => new Date(2027, 0, 1, 12).toLocaleDateString(undefined, parts);
  expect(formatFullDate('2027-01-01')).toBe(local({ day: 'numeric', month: 'short', year: 'numeric' }));
  expect(formatMonth('2027-01')).toBe(local({ month: 'short', year: 'numeric' }));
  expect(formatFullDate('soon')).toBe('soon');
});
