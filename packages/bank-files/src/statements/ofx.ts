import { parseSync } from 'ofx-js';
import { dayFrom } from './dates.ts';
import { limitRows, type Statement, tidyMerchant } from './statement.ts';
import { UnreadableFile } from '../table.ts';

type Entry = Partial<Record<'DTUSER' | 'DTPOSTED' | 'TRNAMT' | 'NAME' | 'MEMO', unknown>>;

const textOf = (value: unknown) => (typeof value === 'string' ? value.trim() : '');

const entriesIn = (node: unknown): Entry[] =>
  node && typeof node === 'object'
    ? Object.entries(node).flatMap(([tag, child]) =>
        tag === 'STMTTRN' ? ([child].flat() as Entry[]) : entriesIn(child),
      )
    : [];

function parseEntries(text: string) {
  try {
    return entriesIn(parseSync(text).OFX);
  } catch {
    throw new UnreadableFile('This OFX file is damaged. Download it again.');
  }
}

export function readOfx(text: string): Statement {
  const entries = parseEntries(text);
  if (entries.length === 0) throw new UnreadableFile('This OFX file holds no transactions.');
  limitRows(entries.length);
  const statement: Statement = { rows: [], leftOut: [] };
  entries.forEach((entry, index) => {
    const date = dayFrom((textOf(entry.DTUSER) || textOf(entry.DTPOSTED)).slice(0, 8), false);
    const amount = Number(textOf(entry.TRNAMT).replace(',', '.') || NaN);
    const merchant = tidyMerchant(textOf(entry.NAME) || textOf(entry.MEMO));
    // OFX writes money spent as negative.
    if (date && Number.isFinite(amount)) statement.rows.push({ date, merchant, amount: 0 - amount });
    else statement.leftOut.push({ row: index + 1, text: merchant });
  });
  return statement;
}
