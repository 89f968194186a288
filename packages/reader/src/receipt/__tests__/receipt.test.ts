import { describe, expect, it } from 'vitest';
import { readReceipt } from '../index.ts';
import { respell } from '../spelling.ts';

/** Lays rows out in a till's even type. */
function read(rows: string[], country = 'US') {
  const words = rows.flatMap((row, index) =>
    [...row.matchAll(/\S+/g)].map(({ 0: text, index: column }) => ({
      text,
      box: { x: column * 10, y: index * 30, width: text.length * 10, height: 20 },
    })),
  );
  return readReceipt([{ width: 400, height: 600, words, source: 'ocr' }], { country, today: '2026-06-01' });
}

it('takes the total, not the cash handed over', () => {
  const reading = read([
    'Welcome to Corner Deli',
    'Salem, OR 97301',
    '03/04/2026 12:10',
    'Subtotal   11.00',
    'Tax   0.88',
    'Total   $11.88',
    'Cash   20.00',
    'Change   8.12',
  ]);
  expect(reading).toMatchObject({
    merchant: 'Corner Deli',
    date: '2026-03-04',
    amount: 11.88,
    currency: 'USD',
    evidence: { amount: { sure: true, page: 1 } },
  });
});

it('reads a German receipt day first, whatever the company is used to', () => {
  const reading = read(['Backhaus Lind GmbH', 'Brot   3,20', 'Milch   1,15', 'SUMME EUR   4,35', '03.04.2026 08:15']);
  expect(reading).toMatchObject({ merchant: 'Backhaus Lind GmbH', date: '2026-04-03', amount: 4.35, currency: 'EUR' });
});

it('takes the total with the tip', () => {
  expect(read(['Pier Grill', 'Total   40.00', 'Tip   8.00', 'Total   48.00']).amount).toBe(48);
});

it('takes the rounded total, and not that of the tax summary', () => {
  expect(
    read(['Hill Stores', 'Total   21.18', 'Rounding   0.02', 'Total   21.20', 'Total   19.98   1.20']).amount,
  ).toBe(21.2);
});

it('passes over the last day for returns', () => {
  expect(read(['Hill Stores', 'Return before 05/20/2026', '04/20/2026', 'Total   5.00']).date).toBe('2026-04-20');
});

it('is not sure of what nothing confirms, and leaves out what is missing', () => {
  const reading = read(['Hill Stores', 'Total   5.00']);
  expect(reading.evidence).toMatchObject({ merchant: { sure: false }, amount: { sure: false } });
  expect(reading.date).toBeUndefined();
});

it('takes no price for a date, and is unsure of a date without marks', () => {
  expect(read(['Hill Stores', 'Wall plug 1.25', '20260421 10:20', 'Total   1.25'])).toMatchObject({
    date: '2026-04-21',
    evidence: { date: { sure: false } },
  });
});

describe('a name', () => {
  const word = (text: string, clarity: number) => ({ text, clarity, box: { x: 0, y: 0, width: 1, height: 1 } });

  it('is mended where OCR was not certain of it, and only there', () => {
    expect(respell('Hill Fharmacy', [word('Fharmacy', 0.6)], [], false)).toBe('Hill Pharmacy');
    expect(respell('Hill Farmacy', [word('Farmacy', 0.99)], [], false)).toBe('Hill Farmacy');
    expect(respell('HALDEM CAFE', [word('HALDEM', 0.6)], [word('Halden', 0.99)], false)).toBe('HALDEN CAFE');
  });

  it('has its broken words joined', () => expect(respell('Hill Cof fee Co', [], [], false)).toBe('Hill Coffee Co'));
});
