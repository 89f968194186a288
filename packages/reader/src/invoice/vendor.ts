import { distance } from 'fastest-levenshtein';
import { fold, squash } from '../values/index.ts';
import { addUp } from './figures.ts';
import { cellAbove, cellBelow, isClear, type Cell, type Sheet } from './layout.ts';
import { blocksOf, linesFrom, nameIn, stemOf, type Name } from './names.ts';
import type { Finding, InvoiceContext } from './types.ts';
import {
  ADDRESSEE,
  BANK,
  BUYER_LABEL,
  IMPRINT,
  LEGAL_FORM,
  PAYEE_LABEL,
  POSTCODE,
  REGISTER,
  SELLER_LABEL,
  SHIPPER_LABEL,
  SOLD_BY,
  STREET,
} from './vocabulary.ts';

const SURE_SCORE = 7;
const SURE_LEAD = 3;

const alike = (a: string, b: string) => a.length > 2 && distance(a, b) <= Math.floor(Math.min(a.length, b.length) / 8);

const isPerson = (line: Cell | undefined, company: string) =>
  /^\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+$/u.test(line?.text ?? '') && !squash(line?.text ?? '').startsWith(company);
const isStreet = (line?: Cell) => Boolean(line && STREET.test(line.folded));

/** What each clue says for or against one printing of a name, always in the same order. */
function cluesOf(sheet: Sheet, context: InvoiceContext, names: Name[]): (name: Name) => number[] {
  const namedBy = (label: RegExp) =>
    blocksOf(sheet, label).map((block) => block.find((cell) => names.some((other) => other.cell === cell)));
  const sellers = [...namedBy(SELLER_LABEL), ...namedBy(SOLD_BY)];
  const shippers = namedBy(SHIPPER_LABEL);
  const payees = blocksOf(sheet, PAYEE_LABEL).map((block) => block[0]);
  const buyers = blocksOf(sheet, BUYER_LABEL);
  const buyerStems = names.filter(({ cell }) => buyers.some((block) => block[0] === cell)).map(({ stem }) => stem);
  const domains = (pattern: RegExp) => [...fold(sheet.text).matchAll(pattern)].map(([, domain = '']) => squash(domain));
  const [sites, mailHosts] = [domains(/(?:www\.|\/\/(?!www))([a-z\d-]{4,})/g), domains(/@ ?([a-z\d-]{4,})/g)];
  const heights = sheet.cells.map(({ box }) => box.height).sort((a, b) => a - b);
  const depthOf = ({ page, box }: Cell) => (page > 0 ? 1 : box.y / (sheet.pages[0]?.height ?? 1));
  const isLarge = (cell: Cell) => cell.box.height > 1.25 * (heights[heights.length >> 1] ?? 1);
  const logos = names.filter(({ cell }) => isLarge(cell) && depthOf(cell) < 0.25);
  const knownStems = context.vendorNames.map(stemOf);
  const ownStem = stemOf(context.companyName);

  return (printing) => {
    const { name, stem, cell } = printing;
    const block = linesFrom(sheet, cellBelow(sheet, cell, 3), 5);
    const [second, third] = block;
    const above = cellAbove(sheet, cell, 1.8);
    const nameAbove = names.find((other) => other.cell === above);
    const hasForm = LEGAL_FORM.test(fold(name));
    const isSeller = sellers.includes(cell) || shippers.includes(cell);
    const isBuyer = buyers.some((lines) => lines.includes(cell)) && !isSeller;
    const runsOn = name.length < cell.text.length && /(?<![\w-])\d{4}/.test(cell.text);
    const isPostal = !names.some((other) => other.cell === second) && POSTCODE.test(third?.folded ?? '');
    const hasAddress = isStreet(second) || runsOn || isPostal || (isLarge(cell) && isStreet(third));
    const blockHas = (words: RegExp) =>
      !isBuyer && (hasAddress || hasForm) && [cell, ...block].some(({ folded }) => words.test(folded));
    const isItsDomain = (domain: string) => stem.length > 3 && (domain.includes(stem) || stem.startsWith(domain));
    const clues: [boolean, number][] = [
      [true, Math.max(0, 2 - 6 * depthOf(cell))],
      // A forwarder's invoice names a shipper too.
      [isSeller, sellers.includes(cell) ? 7 : 5],
      [payees.includes(cell), 2.5],
      [knownStems.some((known) => alike(known, stem)), 6],
      [hasForm, 2.5],
      [[...sites, ...mailHosts].some(isItsDomain), sites.some(isItsDomain) ? 4 : 3],
      [hasAddress, 2.5],
      [blockHas(IMPRINT) || blockHas(REGISTER), hasForm && blockHas(REGISTER) ? 4 : 2],
      [names.some((other) => other !== printing && other.stem === stem), 1],
      [hasForm && logos.some((logo) => logo.stem !== stem && stem.includes(logo.stem.replace(/(?:com|de)$/, ''))), 2.5],
      [cell.row === names[0]?.cell.row, 1.5],
      [logos.includes(printing), 1.5],
      // A person between a name and its street is the one whom a letter is for.
      [isPerson(second, stem) && isStreet(third) && !isSeller && !isLarge(cell), -2.5],
      [!isSeller && !isLarge(cell) && [above, second].some((line) => line && ADDRESSEE.test(line.folded)), -4],
      [Boolean(above && (isStreet(above) || (nameAbove && above.box.height < 1.25 * cell.box.height))), -2.5],
      // A slogan, or a part of a sentence.
      [!hasForm && (/^\p{Ll}|[a-z]{5}\.$/u.test(name) || (Boolean(nameAbove) && / \p{Ll}{4}/u.test(name))), -1.5],
      [stem.length < 4 && !hasForm, -1.5],
      [BANK.test(fold(name)) && !logos.includes(printing), -4],
      [isBuyer, -8],
      [buyerStems.includes(stem), -4],
      [alike(stem, ownStem), -20],
    ];
    return clues.map(([holds, weight]) => (holds ? weight : 0));
  };
}

/** A vendor of the company whose name stands inside a longer line, such as a footer or a sentence of thanks. */
function mentions(sheet: Sheet, { vendorNames }: InvoiceContext): Name[] {
  const text = squash(sheet.text);
  return vendorNames.flatMap((name) => {
    const stem = stemOf(name);
    const cell =
      stem.length >= 8 && text.includes(stem) && sheet.cells.find((each) => squash(each.text).includes(stem));
    return cell ? [{ name, stem, cell, place: cell }] : [];
  });
}

/** Weighs every name on the document as the seller's. A name has the best of each clue among all its printings. */
export function readVendor(sheet: Sheet, context: InvoiceContext, tableRows: Set<number>): Finding<string> | undefined {
  const lastPage = sheet.pages.length - 1;
  const names = sheet.cells
    .filter(({ page, row }) => (page === 0 || page === lastPage) && !tableRows.has(row))
    .flatMap((cell) => nameIn(cell) ?? []);
  const cluesFor = cluesOf(sheet, context, names);
  const mentioned = mentions(sheet, context).filter(({ stem }) => !names.some((other) => other.stem.includes(stem)));
  const printings = [...names, ...mentioned].map((name) => ({ ...name, clues: cluesFor(name) }));
  const ranked = printings
    .map((printing) => {
      const same = printings.filter(({ stem }) => stem === printing.stem);
      const pooled = printing.clues.map((_, at) => Math.max(...same.map(({ clues }) => clues[at] ?? 0)));
      return { ...printing, score: addUp(pooled) };
    })
    .sort((a, b) => b.score - a.score || addUp(b.clues) - addUp(a.clues));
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
