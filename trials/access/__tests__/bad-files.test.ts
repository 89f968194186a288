// Each parser either refuses a spoiled file in its own words, or gives values that are fit to store.
import { readBankReport, readStatement, readVendorList, UnreadableFile, UnreadableReport } from '@payables/bank-files';
import { dayText } from '@payables/domain';
import { expect, test } from 'vitest';
import { layOut, parseEInvoice, toReading } from '../../../packages/reader/src/einvoice/index.ts';
import { parsePaymentCode } from '../../../packages/reader/src/payment-code/parse.ts';
import { Unreadable } from '../../../packages/reader/src/unreadable.ts';
import { detectCurrency, findAmounts, findDates } from '../../../packages/reader/src/values/index.ts';
import { leavesOf } from './harness.ts';
import * as sample from './samples.ts';
import { diceFor, ROUNDS, SEED, spoilFile } from './spoil.ts';

const TRIES = 400 * ROUNDS;
const REFUSALS = [UnreadableFile, UnreadableReport, Unreadable];
const DAY_FIELD = /^(date|issueDate|dueDate|bookedOn|dayFirst|monthFirst)$/;

function readEInvoice(bytes) {
  const stated = parseEInvoice(bytes);
  layOut(stated);
  const { evidence, ...reading } = toReading(stated);
  return reading;
}
const readValues = (text) => [findAmounts(text), findAmounts(text, ','), findDates(text), detectCurrency(text, 'US')];
const readCard = (bytes) => readStatement(bytes, { dateOrder: 'day_first', decimalMark: 'point' });

const PARSERS = [
  ['an ACH return', readBankReport, sample.achReturn('011000010000001')],
  ['a pain.002', readBankReport, sample.statusReport('E1')],
  ['a camt.053', readBankReport, sample.bankStatement('E1', '9900112277')],
  ['a CSV statement', readCard, sample.CSV_STATEMENT],
  ['a statement of debits and credits', readCard, sample.SPLIT_STATEMENT],
  ['an OFX statement', readCard, sample.OFX_STATEMENT],
  ['a vendor list', readVendorList, sample.VENDOR_LIST],
  ['a UBL invoice', readEInvoice, sample.E_INVOICE],
  ['a Cross Industry Invoice', readEInvoice, sample.CROSS_INDUSTRY_INVOICE],
  ['a GiroCode', (bytes) => parsePaymentCode(String(bytes)), sample.GIRO_CODE],
  ['a Swiss QR-bill', (bytes) => parsePaymentCode(String(bytes)), sample.SWISS_CODE],
  ['printed amounts and dates', (bytes) => readValues(String(bytes)), sample.PRINTED_VALUES],
];

function isUnfit({ path, value }) {
  if (typeof value === 'function') return true;
  if (typeof value === 'number') return !Number.isFinite(value);
  if (typeof value !== 'string') return false;
  return DAY_FIELD.test(String(path.at(-1))) ? !dayText.safeParse(value).success : value.includes('\0');
}

test.each(PARSERS)(
  'spoiling %s never crashes its parser or gives an unfit value',
  (name, parse, sound) => {
    expect(leavesOf(parse(sound)).length).toBeGreaterThan(3);
    const dice = diceFor(name);
    const faults = new Map();
    for (let tried = 0; tried < TRIES; tried++) {
      const bytes = spoilFile(dice, sound);
      try {
        for (const { path, value } of leavesOf(parse(bytes)).filter(isUnfit))
          faults.set(path.at(-1), `${path.join('.')} is ${JSON.stringify(String(value).slice(0, 40))}`);
      } catch (error) {
        if (!REFUSALS.some((kind) => error instanceof kind)) faults.set(error.message, error.stack);
      }
    }
    expect(faults.size, [`SEED=${SEED}`, ...faults.values()].join('\n')).toBe(0);
  },
  120_000 * ROUNDS,
);
