import { expect, test } from 'vitest';
import { readStatement } from '../read-statement.ts';

const read = (text: string) => readStatement(Buffer.from(text));

test.each([
  'Date,Description,Amount\n03/14/2026,Cafe,"1,204.50"',
  'Card;4242\n\nDatum;Beschreibung;Betrag\n14.03.26;Cafe;-1.204,50 €',
  'Date\tDetails\tDebit\tCredit\n14 Mar 2026\tCafe\t1204.50\t',
  '2026-03-14,Cafe,1204.50',
  '<OFX><STMTTRN><DTPOSTED>20260314<TRNAMT>-1204.50<NAME>Cafe</STMTTRN></OFX>',
])('reads %j', (text) => expect(read(text).rows).toEqual([{ date: '2026-03-14', merchant: 'Cafe', amount: 1204.5 }]));

test.each([
  ['03/04/2026,Cafe,4.50', /day or the month/],
  ['2026-03-04;Cafe;1.204', /decimal mark/],
  ['2026-03-04,Cafe,4.50\n2026-03-05,Shop,-9.00', /positive or negative/],
  ['2026-03-04,Cafe,4.50\n'.repeat(50_001), /50,000/],
])('refuses what it cannot tell or hold (%#)', (text, cause) => expect(() => read(text)).toThrow(cause));

test('lists the rows that it leaves out', () => {
  expect(read('Date,Description,Amount\n2026-03-14,Cafe,4.50\n,Total,4.50').leftOut).toEqual([
    { row: 3, text: 'Total 4.50' },
  ]);
});
