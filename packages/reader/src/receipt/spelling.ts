import { distance } from 'fastest-levenshtein';
import { CLEAR } from '../invoice/layout.ts';
import type { Word } from '../page.ts';
import { fold } from '../values/index.ts';

/** Words that the names of shops are commonly made of. */
const NAME_WORDS = [
  'bakery bakeries beauty books bookstore brothers burger builders business cafeteria canteen catering center centre',
  'chicken coffee company computer confectionery construction convenience corporation cuisine department development',
  'distribution distributor electric electrical electronic engineering enterprise equipment express factory family',
  'fashion florist fresh furniture gallery garden general global golden grocer grocery group hardware health holdings',
  'hotel house hypermarket industrial industries international kitchen leisure lighting machinery management market',
  'marketing medical motor office packaging parking petrol pharmacy plastic printing products resources restaurant',
  'retail seafood service services solutions station stationers stationery store stores supermarket supplies supply',
  'systems technology timber trading transport travel united ventures wholesale',
  'apotheke backerei baumarkt drogerie tankstelle boulangerie brasserie pharmacie supermarche farmacia restaurante',
  'supermercado ristorante supermercato trattoria bakkerij supermarkt perniagaan restoran syarikat pasaraya',
].flatMap((words) => words.split(' '));

const lettersIn = (words: Word[]) => words.flatMap(({ text }) => fold(text).match(/[a-z]{5,}/g) ?? []);
const isClearWord = ({ clarity = 1 }: Word) => clarity >= CLEAR;

/** Spells `meant` in the case of the word that was read. */
const inCaseOf = (read: string, meant: string) =>
  /^\p{Lu}{2}/u.test(read) ? meant.toUpperCase() : meant.replace(/^./, (first) => first.toUpperCase());

/**
 * Mends a name from the words that the receipt prints clearly elsewhere, and from those common in names:
 * a word that fell in two, and a letter in a word of which OCR was not certain. A logo is never read for certain.
 */
export function respell(name: string, own: Word[], elsewhere: Word[], isLogo: boolean): string {
  const printed = lettersIn(elsewhere.filter(isClearWord));
  const known = new Set([...printed, ...NAME_WORDS]);
  const certain = lettersIn(own.filter(isClearWord));
  const whole = name.replace(/(?<=(\p{L}+)) (?=(\p{L}+))/gu, (space, first: string, second: string) =>
    NAME_WORDS.includes(fold(first + second)) && !known.has(fold(second)) ? '' : space,
  );
  return whole.replace(/\p{L}{5,}/gu, (word) => {
    const read = fold(word);
    if (known.has(read)) return word;
    // "Grocers" is no slip for "grocery".
    const common = NAME_WORDS.filter((other) => !other.startsWith(read.slice(0, -1)));
    const sources = certain.includes(read) ? (isLogo ? printed : []) : [...printed, ...common];
    const slips = (other: string) => (read.length >= 8 && NAME_WORDS.includes(other) ? 2 : 1);
    const [meant] = sources
      .filter((other) => other.length === read.length && distance(other, read) <= slips(other))
      .sort((a, b) => distance(a, read) - distance(b, read));
    return meant ? inCaseOf(word, meant) : word;
  });
}
