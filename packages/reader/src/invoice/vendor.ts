import { distance } from 'fastest-levenshtein';
import { findDates, fold, squash } from '../values/index.ts';
import { cellAbove, cellAfter, cellBelow, isClear, placeOf, type Cell, type Place, type Sheet } from './layout.ts';
import type { Finding, InvoiceContext } from './types.ts';
import {
  BUYER_LABEL,
  LEGAL_FORM,
  NAME_LABEL,
  NOT_A_NAME,
  PAYEE_LABEL,
  SELLER_LABEL,
  STREET,
  TITLE,
} from './vocabulary.ts';

interface Candidate {
  name: string;
  /** The name without spaces, accents and legal form. */
  stem: string;
  cell: Cell;
  place: Place;
}

const SURE_SCORE = 7;
const SURE_LEAD = 3;

const stemOf = (name: string) => squash(fold(name).replace(LEGAL_FORM, ''));
const alike = (a: string, b: string) => a.length > 2 && distance(a, b) <= Math.floor(Math.min(a.length, b.length) / 8);

const isPerson = (line: Cell | undefined, company: string) =>
  /^\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+$/u.test(line?.text ?? '') && !squash(line?.text ?? '').startsWith(company);

/** Where the text after a label starts, if the cell is that label or opens with it and a colon. */
function afterLabel(cell: Cell, label: RegExp): number | undefined {
  const match = label.exec(cell.folded);
  if (!match) return undefined;
  const end = match.index + match[0].length;
  const closing = (label === PAYEE_LABEL ? /^[\s:.]*/ : /^\s*(?::\s*|\.?$|\/.*)/).exec(cell.folded.slice(end));
  return closing ? end + closing[0].length : undefined;
}

function candidateOf(cell: Cell): Candidate | undefined {
  const start =
    afterLabel(cell, SELLER_LABEL) ??
    afterLabel(cell, PAYEE_LABEL) ??
    afterLabel(cell, BUYER_LABEL) ??
    afterLabel(cell, NAME_LABEL) ??
    0;
  // A sender line runs on into the address.
  const name =
    cell.text
      .slice(start)
      .split(/\s*[·•|]\s*|(?:, ?| - )(?=[^,]*\d)|\s?-\s?(?=\d+,? \p{L})/u)[0]
      ?.trim() ?? '';
  const folded = fold(name);
  const hasForm = LEGAL_FORM.test(folded);
  const looksRight =
    /^[^:@]*[a-z]{3}[^:@]*$/.test(folded) && !/\d{3}|www|http|[$€£%!?]/.test(folded) && name.split(' ').length <= 7;
  const isLabel = NOT_A_NAME.test(cell.folded.slice(start, start + name.length)) && !(hasForm && !TITLE.test(folded));
  if (
    !looksRight ||
    isLabel ||
    findDates(cell.text).some((date) => date.start < start + name.length) ||
    (STREET.test(folded) && !hasForm)
  )
    return undefined;
  return { name, stem: stemOf(name), cell, place: placeOf(cell, start, start + name.length) };
}

function linesFrom(sheet: Sheet, first: Cell | undefined, count: number): Cell[] {
  return first && count > 0 ? [first, ...linesFrom(sheet, cellBelow(sheet, first, 2.4), count - 1)] : [];
}

/** The address blocks that a label introduces, each starting with the line that holds the name. */
function blocksOf(sheet: Sheet, label: RegExp): Cell[][] {
  const isLabel = (cell: Cell) => [SELLER_LABEL, BUYER_LABEL].some((any) => afterLabel(cell, any) !== undefined);
  return sheet.cells.flatMap((cell) => {
    const start = afterLabel(cell, label);
    if (start === undefined) return [];
    const next = cellAfter(sheet, cell);
    const isClose = next && next.box.x - cell.box.x - cell.box.width < 4 * cell.box.height && !isLabel(next);
    const first = start < cell.text.length ? cell : isClose ? next : cellBelow(sheet, cell, 3.5);
    const lines = linesFrom(sheet, first, 4);
    const end = lines.findIndex((line) => line !== cell && isLabel(line));
    return [end < 0 ? lines : lines.slice(0, end)];
  });
}

function scorer(sheet: Sheet, context: InvoiceContext, candidates: Candidate[]): (candidate: Candidate) => number {
  const sellers = blocksOf(sheet, SELLER_LABEL).map((block) =>
    block.find((cell) => candidates.some((other) => other.cell === cell)),
  );
  const payees = blocksOf(sheet, PAYEE_LABEL).map((block) => block[0]);
  const buyers = blocksOf(sheet, BUYER_LABEL);
  const buyerStems = candidates.filter(({ cell }) => buyers.some((block) => block[0] === cell)).map(({ stem }) => stem);
  const domains = [...fold(sheet.text).matchAll(/(?:@|www\.)([a-z\d-]{4,})/g)].map(([, domain = '']) => squash(domain));
  const heights = sheet.cells.map(({ box }) => box.height).sort((a, b) => a - b);
  const usualHeight = heights[heights.length >> 1] ?? 1;
  const knownStems = context.vendorNames.map(stemOf);
  const ownStem = stemOf(context.companyName);

  return (candidate) => {
    const { name, stem, cell } = candidate;
    const depth = cell.page > 0 ? 1 : cell.box.y / (sheet.pages[0]?.height ?? 1);
    const [second, third] = linesFrom(sheet, cellBelow(sheet, cell, 3), 2);
    const above = cellAbove(sheet, cell, 1.8);
    const isStreet = (line?: Cell) => Boolean(line && STREET.test(line.folded));
    const clues: [boolean, number][] = [
      [sellers.includes(cell), 7],
      [payees.includes(cell), 2.5],
      [knownStems.some((known) => alike(known, stem)), 6],
      [LEGAL_FORM.test(fold(name)), 2.5],
      [stem.length > 3 && domains.some((domain) => domain.includes(stem) || stem.startsWith(domain)), 3],
      [isStreet(second) || (name.length < cell.text.length && /\d{4}/.test(cell.text)), 2.5],
      [candidates.some((other) => other !== candidate && other.stem === stem), 1],
      [candidate === candidates[0], 1.5],
      [cell.box.height > 1.25 * usualHeight && depth < 0.25, 1.5],
      // A person between a name and its street is the one whom a letter is for.
      [
        isPerson(second, stem) && isStreet(third) && !sellers.includes(cell) && cell.box.height < 1.25 * usualHeight,
        -2.5,
      ],
      [
        Boolean(
          above &&
          (isStreet(above) ||
            candidates.some((other) => other.cell === above && above.box.height < 1.25 * cell.box.height)),
        ),
        -2.5,
      ],
      [/^\p{Ll}/u.test(name) || /[a-z]{5}\.$/.test(name), -1],
      [buyers.some((block) => block.includes(cell)) && !sellers.includes(cell), -8],
      [buyerStems.includes(stem), -4],
      [alike(stem, ownStem), -20],
    ];
    return clues.reduce((sum, [holds, weight]) => sum + (holds ? weight : 0), Math.max(0, 2 - 6 * depth));
  };
}

/** A vendor of the company whose name stands inside a longer line, such as a footer or a sentence of thanks. */
function mentions(sheet: Sheet, { vendorNames }: InvoiceContext): Candidate[] {
  const text = squash(sheet.text);
  return vendorNames.flatMap((name) => {
    const stem = stemOf(name);
    const cell =
      stem.length >= 8 && text.includes(stem) && sheet.cells.find((each) => squash(each.text).includes(stem));
    return cell ? [{ name, stem, cell, place: cell }] : [];
  });
}

/** Weighs every name on the document as the seller's. */
export function readVendor(sheet: Sheet, context: InvoiceContext, tableRows: Set<number>): Finding<string> | undefined {
  const lastPage = sheet.pages.length - 1;
  const candidates = sheet.cells
    .filter(({ page, row }) => (page === 0 || page === lastPage) && !tableRows.has(row))
    .flatMap((cell) => candidateOf(cell) ?? []);
  const scoreOf = scorer(sheet, context, candidates);
  const mentioned = mentions(sheet, context).filter(
    ({ stem }) => !candidates.some((other) => other.stem.includes(stem)),
  );
  const ranked = [...candidates, ...mentioned]
    .map((candidate) => ({ ...candidate, score: scoreOf(candidate) }))
    .sort((a, b) => b.score - a.score);
  const [best] = ranked;
  if (!best || best.score < 0) return undefined;

  const rival = ranked.find(({ stem }) => !stem.includes(best.stem) && !best.stem.includes(stem));
  const known = context.vendorNames.find((name) => alike(stemOf(name), best.stem));
  // One misread letter spoils a name, so an unclear one has to be spelt the same way twice.
  const isSpeltRight =
    known !== undefined || isClear(sheet, best.place) || squash(sheet.text).split(best.stem).length > 2;
  const isWhole = !/^\p{Ll}/u.test(best.name);
  const isMention = mentioned.some(({ stem }) => stem === best.stem);
  const sure =
    isSpeltRight && isWhole && !isMention && best.score >= SURE_SCORE && best.score - (rival?.score ?? 0) >= SURE_LEAD;
  return { value: known ?? best.name.replace(/\bl(?=[nm][a-z])/g, 'I'), place: best.place, sure };
}
