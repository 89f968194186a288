import { expect, test } from 'vitest';
import { writeNacha, writePain001 } from '../index.ts';

const US = { name: 'Timber', bankCode: '021000021', accountNumber: '55501234' };
const iban = (accountNumber, name = 'Timber') => ({ name, bankCode: null, accountNumber });
const GERMAN = iban('DE89370400440532013000');

const fileOf = (payer, currency, transfers) => ({
  messageId: 'M',
  createdAt: '2027-03-01T21:30:05',
  earlierToday: 1,
  currency,
  payer,
  transfers: transfers.map((fields, index) => ({
    reference: `01100001000000${index + 1}`,
    payee: payer,
    isStaff: false,
    amount: 1234,
    payDate: '2027-03-02',
    numbers: ['INV-1'],
    ...fields,
  })),
});
const ach = (...transfers) =>
  writeNacha(fileOf({ ...US, name: 'Tern', bankCode: '011000015', originatorId: '123456789' }, 'USD', transfers))
    .trimEnd()
    .split('\r\n');
const numbered = (count) => Array.from({ length: count }, (_, index) => `INV-${1001 + index}`);
const texts = (xml, tag) => [...xml.matchAll(new RegExp(`<${tag}[^>]*>([^<]*)</${tag}>`, 'g'))].map(([, text]) => text);

test('an ACH file has a batch for vendors and one for staff, and controls that add them up', () => {
  const records = ach({ payee: US }, { payee: US }, { payee: US, isStaff: true, numbers: ['Taxi 2027-02-20'] });
  expect(records.map(({ length }) => length)).toEqual(Array(20).fill(94));
  expect(records.map(([type]) => type).join('')).toBe('15676785678999999999');
  expect(records[0].slice(0, 40)).toBe('101 011000015 1234567892703012130B094101');
  expect([1, 7].map((line) => records[line].slice(40, 75))).toEqual([
    '123456789 CCDVENDOR PAY      270302',
    '123456789 PPDEXPENSES        270302',
  ]);
  expect(records[6].slice(0, 44)).toBe('82200000040004200004000000000000000000002468');
  expect(records[11].trimEnd()).toBe('9000002000002000000060006300006000000000000000000003702');
});

test.each([
  [['INV-1'], 'INV-1', 'RMR*IV*INV-1\\'],
  [['a*b\\c', 'é'], 'A B C, E', 'RMR*IV*A B C\\RMR*IV*E\\'],
  [['2027-000000012345'], 'SEE ADVICE', 'RMR*IV*2027-000000012345\\'],
  [numbered(9), 'SEE ADVICE', `NTE*PMT*${numbered(6).join(', ')} +3 MORE\\`],
])('ACH names %j in X12 segments, and cuts no number short', (numbers, identification, addenda) => {
  const [, , entry, extra] = ach({ payee: US, numbers });
  expect([entry.slice(39, 54).trim(), extra.slice(3, 83).trim()]).toEqual([identification, addenda]);
});

test('pain.001 cuts no number short, and spells other scripts in Latin letters', () => {
  const payee = iban('GR1601101250000000012300695', 'Αθήνα & Müller');
  const xml = writePain001(fileOf(GERMAN, 'EUR', [{ payee, numbers: numbered(20) }]));
  expect(texts(xml, 'Ustrd')).toEqual([`${numbered(13).join(', ')} +7 more`]);
  expect(texts(xml, 'Nm').at(-1)).toBe('Athina + Muller');
});

test('euros that leave SEPA go in a batch of their own, with shared charges', () => {
  const xml = writePain001(fileOf(GERMAN, 'EUR', [{}, { payee: iban('TR330006100519786457841326') }]));
  expect(texts(xml, 'PmtInfId')).toEqual(['M-2027-03-02', 'M-2027-03-02-X']);
  expect([texts(xml, 'ChrgBr'), texts(xml, 'Cd')]).toEqual([['SLEV', 'SHAR'], ['SEPA']]);
});

test.each([
  ['JPY', '1234'],
  ['EUR', '12.34'],
  ['KWD', '1.234'],
])('1234 minor units of %s are written %s', (currency, figure) => {
  expect(texts(writePain001(fileOf(GERMAN, currency, [{}])), 'InstdAmt')).toEqual([figure]);
});
