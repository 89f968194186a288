import { formatAmount, formatPrice, formatShort } from '..';

test.each([
  [1234.5, 'USD', '1,234.50'],
  [1234, 'JPY', '1,234'],
  [1234.567, 'IQD', '1,234.567'],
  [1234.56, 'IDR', '1,234.56'],
])('%d %s keeps its minor unit', (amount, currency, figure) => {
  expect(formatAmount(amount, currency).replace(/[^\d.,]/g, '')).toBe(figure);
});

test('a price keeps decimals that an amount would lose', () => {
  expect([formatPrice(0.123456, 'USD'), formatPrice(5, 'USD')]).toEqual(['$0.123456', '$5.00']);
});

test('a chart figure takes the unit that it rounds to', () => {
  expect([999, 999.6, -4520, 999_990, 2.5e9].map(formatShort)).toEqual(['999', '1K', '-4.5K', '1M', '2.5B']);
});
