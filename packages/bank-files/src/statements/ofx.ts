// OFX 1 is SGML, where a value's closing tag may be left out, and OFX 2 is XML. An HTML tokenizer reads both.
import { isCurrency } from '@payables/domain';
import { Parser } from 'htmlparser2';
import { UnreadableFile } from '../table.ts';
import { amountFrom } from './amounts.ts';
import type { Choose } from './choices.ts';
import { dayFrom } from './dates.ts';
import { SIGN_QUESTION } from './signs.ts';
import { leftOutRow, limitRows, type Statement, tidyMerchant } from './statement.ts';

type Values = Partial<Record<string, string>>;

function parseEntries(text: string) {
  const entries: Values[] = [];
  const outside: Values = {};
  let [values, tag] = [outside, ''];
  const parser = new Parser(
    {
      onopentagname(name) {
        tag = name;
        if (name === 'stmttrn') limitRows(entries.push((values = { curdef: outside.curdef })));
        values[name] = '';
      },
      ontext(part) {
        if (tag) values[tag] += part;
      },
      onclosetag(name) {
        tag = '';
        if (name === 'stmttrn') values = outside;
      },
    },
    { xmlMode: true, lowerCaseTags: true },
  );
  parser.end(text);
  return entries.map((entry) =>
    Object.fromEntries(Object.entries(entry).map(([name, value]) => [name, value?.trim()])),
  );
}

/** OFX writes money spent as negative, but some card issuers write their debits as positive. */
function hasPositiveDebits(entries: { type?: string; amount: number }[]) {
  const debits = entries.filter(({ type }) => type === 'DEBIT');
  return debits.length > 0 && debits.every(({ amount }) => amount > 0);
}

export function readOfx(text: string, choose: Choose): Statement {
  if (!/<\/OFX\s*>/i.test(text)) throw new UnreadableFile('This OFX file is cut short. Download it again.');
  const leftOut: Statement['leftOut'] = [];
  const entries = parseEntries(text).flatMap((entry, index) => {
    const { dtuser = '', dtposted = '', trnamt = '', name, memo, curdef = '', cursym = '' } = entry;
    const date = [dtuser, dtposted].map((day) => dayFrom(day.slice(0, 8), false)).find(Boolean);
    // OFX has no thousands separators, so a lone comma is the decimal mark.
    const amount = amountFrom(trnamt, /,\d*$/.test(trnamt));
    const merchant = tidyMerchant(name || memo || '');
    // Under CURRENCY the amount is in that currency; under ORIGCURRENCY it is converted already.
    const currency = ['currency' in entry ? cursym : '', curdef].find(isCurrency);
    if (date && amount !== undefined) return [{ date, merchant, amount, currency, type: entry.trntype?.toUpperCase() }];
    leftOut.push(
      leftOutRow(index + 1, [dtposted, merchant, trnamt], `No ${date ? 'amount' : 'date'} that can be read`),
    );
    return [];
  });
  const spending = hasPositiveDebits(entries) ? choose('spending', SIGN_QUESTION, 'positive') : 'negative';
  const rows = entries.map(({ type, amount, ...row }) => ({
    ...row,
    amount: spending === 'negative' ? 0 - amount : type === 'CREDIT' ? 0 - Math.abs(amount) : amount,
  }));
  return { rows, leftOut };
}
