import { distance } from 'fastest-levenshtein';
import type { Row, Sheet } from '../invoice/layout.ts';
import type { Finding } from '../invoice/types.ts';
import { fold, squash } from '../values/index.ts';

const HEAD_ROWS = 8;
const LEGAL_FORM =
  /\b(?:sdn\.? ?bhd|bhd|s\/?b|ltd|limited|llc|inc|gmbh|plc|sarl|sas|s\.?r\.?l|s\.p\.a|b\.v|s\.[al]\.)(?![a-z])\.?/;
const NOT_A_NAME =
  /thank|shopping (?:with|at)|welcome$|please|receipt|invoice|cash ?(?:sale|bill)|^cash$|\bcopy\b|feedback|goods sold|duplicate|customer|\b(?:tel|fax|phone|date|table|order|server|cashier|total|reg)\b|www|http|@|rechnung|quittung|bienvenue$|merci|danke|gracias|\d[.,:]\d\d/;
const ADDRESS =
  /^(?:no|lot|unit|level)\b.{0,3}\d|\d{5}|^\d+.*\b(?:st|street|ave|avenue|rd|road|blvd|drive|rue|calle)\b|\b(?:jalan|jln|suite)\b|stra.{1,2}e ?\d/;

/** A row without the registration or branch number that often follows the name. */
function nameIn({ text }: Row): string {
  const name = text
    .replace(/\s+/g, ' ')
    .replace(/^welcome to /i, '')
    .replace(/\s*(?:\([^)]*\d{3}|#\s?\d|\b\d{5,}).*$/, '')
    .replace(/^(?:[^\p{L}\d]+|\d\s)|[^\p{L}\d.)]+$/gu, '')
    // A zero between letters is a misread O.
    .replace(/(?<=[A-Z])0(?!\d)|(?<!\d)0(?=[A-Z]{2})/g, 'O');
  const form = LEGAL_FORM.exec(fold(name));
  return form ? name.slice(0, form.index + form[0].length) : name;
}

function isName(row: Row): boolean {
  const name = fold(nameIn(row));
  const letters = name.replace(/[^a-z]/g, '').length;
  return letters >= 3 && letters > name.length / 2 && !NOT_A_NAME.test(name) && !ADDRESS.test(name);
}

const letterHeight = ({ cells }: Row) => Math.max(...cells.map(({ box }) => box.height));

/** A logo or a long name may run over several rows of like height. */
function withFollowingRows(row: Row, head: Row[]): string {
  const name = nameIn(row);
  const next = head[row.index + 1];
  if (!next || !isName(next)) return name;
  const rest = nameIn(next);
  const isLike = Math.abs(Math.log(letterHeight(next) / letterHeight(row))) < 0.3;
  const runsOn =
    /(?:&|\band)$/i.test(row.text) ||
    (isLike && !/[ .]/.test(name) && !rest.includes(' ') && squash(rest) !== squash(name));
  return runsOn ? `${name} ${rest}` : name;
}

/** A logo is read worse than plain print, so a word that recurs almost alike further down is spelled as it is there. */
function respell(name: string, below: Row[]): string {
  const printed = below.flatMap(({ text }) => text.match(/\p{L}{6,}/gu) ?? []);
  return name.replace(/\p{L}{6,}/gu, (word) => {
    const near = printed.filter((other) => other.length === word.length && distance(fold(other), fold(word)) <= 1);
    return near.some((other) => fold(other) === fold(word)) ? word : (near[0] ?? word);
  });
}

/** The company's registered name where the head of the receipt has one, else its first name-like row. */
export function readMerchant(sheet: Sheet): Finding<string> | undefined {
  const head = sheet.rows.slice(0, HEAD_ROWS);
  const names = head.filter(isName);
  const registered = names.find((row) => LEGAL_FORM.test(fold(nameIn(row))));
  const row = registered ?? names[0];
  if (!row) return undefined;

  let value = registered ? nameIn(row) : withFollowingRows(row, head);
  const above = head[row.index - 1];
  const formAt = LEGAL_FORM.exec(fold(value))?.index;
  if (above && isName(above) && formAt !== undefined && formAt < 6) value = `${nameIn(above)} ${value}`;
  // Names have no check but a second printing: one misread letter would otherwise pass as sure.
  const repeated = sheet.rows.some((other) => other !== row && squash(other.text).endsWith(squash(value)));
  const usualHeight = sheet.rows.map(letterHeight).sort((a, b) => a - b)[sheet.rows.length >> 1] ?? 0;
  if (letterHeight(row) > usualHeight * 1.5) value = respell(value, sheet.rows.slice(row.index + 1));
  return { value, sure: repeated && squash(value).length >= 8 && row === names[0], place: row };
}
