import { enclose, isClear, type Row, type Sheet } from '../invoice/layout.ts';
import type { Finding } from '../invoice/types.ts';
import { TITLE } from '../invoice/vocabulary.ts';
import { fold, squash } from '../values/index.ts';
import { respell } from './spelling.ts';
import { ADDRESS, GREETING, LABEL, LEGAL_FORM, NOTICE, REGISTRATION, TRADE } from './vocabulary.ts';

const HEAD_ROWS = 12;
const SURE_SCORE = 6;
const SURE_LEAD = 3;

/** A name, on one row or several. */
interface Candidate {
  name: string;
  first: Row;
  last: Row;
}

/** A row without its greeting, and without the registration number or branch that often follows the name. */
function nameIn({ text }: Row): string {
  const line = text.replace(/\s+/g, ' ');
  const name = line
    .slice(GREETING.exec(fold(line))?.[0].length)
    .replace(/\s*(?:\([^)]*\d{3}|#\s?\d|\b\d{5,}|\b(?:store|no\.?) \d+$).*$/i, '')
    .replace(/^(?:[^\p{L}\d]+|\d\s)|[^\p{L}\d.)]+$/gu, '')
    // A zero between letters is a misread O.
    .replace(/(?<=[A-Z])0(?!\d)|(?<!\d)0(?=[A-Z]{2})/g, 'O')
    .replace(/(?<=[a-z])0(?=[a-z])/g, 'o');
  const form = LEGAL_FORM.exec(fold(name));
  if (!form) return name;
  return name.slice(0, form.index + form[0].length).replace(/S[DO]N(\W{0,2})[BHR8][HN]D/i, (read, gap: string) => {
    return read === read.toUpperCase() ? `SDN${gap}BHD` : `Sdn${gap}Bhd`;
  });
}

const hasForm = (name: string) => LEGAL_FORM.test(fold(name));

function isName(row: Row): boolean {
  const name = fold(nameIn(row));
  const letters = name.replace(/[^a-z]/g, '').length;
  if (letters < 2 || letters <= name.length / 2 || (letters < 3 && row.index > 0)) return false;
  return (
    (hasForm(name) && !/^(?:bill|sold|ship) ?to|^cust|^attn/.test(name)) ||
    !(NOTICE.test(squash(name)) || LABEL.test(name) || ADDRESS.test(name))
  );
}

const letterHeight = ({ cells }: Row) => Math.max(...cells.map(({ box }) => box.height));

/** A logo or a long name may run over two rows. */
function candidateAt(first: Row, next?: Row): Candidate {
  const name = nameIn(first);
  const rest = next && isName(next) && !hasForm(name) ? nameIn(next) : '';
  if (!next || !rest) return { name, first, last: first };
  const isLike = Math.abs(Math.log(letterHeight(next) / letterHeight(first))) < 0.3;
  const isTail =
    (LEGAL_FORM.exec(fold(rest))?.index ?? Infinity) < 6 ||
    /^(?:&|co\.(?! ?(?:no|reg))|enterprise$|trading$)/i.test(rest);
  const isStacked = isLike && !/[ .]/.test(name) && !rest.includes(' ') && squash(rest) !== squash(name);
  const runsOn = isTail || isStacked || /(?:&|\band)$/i.test(first.text);
  return runsOn ? { name: `${name} ${rest}`, first, last: next } : { name, first, last: first };
}

function scoreOf(sheet: Sheet, { name, first, last }: Candidate, rank: number, usualHeight: number): number {
  const [stem, below] = [squash(name), fold(sheet.rows[last.index + 1]?.text ?? '')];
  const elsewhere = sheet.rows.filter(({ index }) => index < first.index || index > last.index);
  const above = sheet.rows
    .slice(0, first.index)
    .map(({ text }) => fold(text))
    .filter((text) => /[a-z]{3}/.test(text));
  const clues: [boolean, number][] = [
    [hasForm(name), 7],
    [rank === 0, 3],
    [rank === 1, 1],
    [TRADE.test(stem), 1.5],
    [REGISTRATION.test(below) || REGISTRATION.test(fold(last.text)), 2.5],
    [ADDRESS.test(below) && !REGISTRATION.test(below), 1.5],
    [letterHeight(first) > 1.3 * usualHeight, 1.5],
    [stem.length > 3 && elsewhere.some(({ text }) => squash(text).includes(stem)), 1.5],
    [!hasForm(name) && above.some((text) => ADDRESS.test(text)), -3],
    // Under the seller's address and the title comes the customer.
    [above.some((text, at) => TITLE.test(text) && above.slice(0, at).some((line) => ADDRESS.test(line))), -7],
    // Notes in pen and the remains of a logo.
    [name === name.toLowerCase(), -2.5],
    [stem.length < 4, -1.5],
    [name.split(' ').length > 6, -1.5],
  ];
  return clues.reduce((sum, [holds, weight]) => sum + (holds ? weight : 0), 0);
}

/** Weighs the names at the head of a receipt. A registered name counts for more than a logo, which is read worse. */
export function readMerchant(sheet: Sheet): Finding<string> | undefined {
  const usualHeight = sheet.rows.map(letterHeight).sort((a, b) => a - b)[sheet.rows.length >> 1] ?? 0;
  const ranked = sheet.rows
    .slice(0, HEAD_ROWS)
    .filter(isName)
    .map((row) => candidateAt(row, sheet.rows[row.index + 1]))
    .filter(({ first }, at, all) => all[at - 1]?.last !== first)
    .map((candidate, rank) => ({ ...candidate, rank, score: scoreOf(sheet, candidate, rank, usualHeight) }))
    .sort((a, b) => b.score - a.score);
  const [best] = ranked;
  if (!best) return undefined;

  const { name, first, last, score, rank } = best;
  const rival = ranked.find((other) => squash(other.name) !== squash(name));
  const isLogo = letterHeight(first) > usualHeight * 1.5;
  const wordsOf = (from: number, to?: number) =>
    sheet.rows.slice(from, to).flatMap(({ cells }) => cells.flatMap(({ words }) => words));
  const value = respell(name, wordsOf(first.index, last.index + 1), wordsOf(last.index + 1), isLogo);
  const isRepeated = sheet.rows.some((other) => other !== first && squash(other.text).endsWith(squash(value)));
  // Names have no check but a clear print or a second one: one misread letter would otherwise pass as sure.
  const isSpeltRight = isRepeated || (isClear(sheet, first) && isClear(sheet, last));
  const sure = isSpeltRight && rank === 0 && score >= SURE_SCORE && score - (rival?.score ?? 0) >= SURE_LEAD;
  return { value, sure, place: { page: first.page, box: enclose([first.box, last.box]) } };
}
