import { CURRENCY_MARK } from './currency.ts';
import { fold } from './text.ts';

export type DecimalMark = '.' | ',';

export interface Amount {
  value: number;
  /** Digits after the decimal mark. */
  decimals: number;
  /** Printed with a currency sign or code. */
  hasCurrency: boolean;
  percent: boolean;
}

export interface FoundAmount extends Amount {
  start: number;
  end: number;
}

const DIGITS = String.raw`\d{1,3}(?:[ ']\d{3})+[.,]\d{2}(?!\d)|\d[\d.,']*\d|\d|(?<![a-z.])\.\d{2}`;
const AMOUNT = new RegExp(
  String.raw`(?<open>\()?(?<minus>(?<![a-z\d])-|- ?(?=[$€£]))?(?<before>(?:${CURRENCY_MARK}) ?)?(?<inner>(?<![a-z\d])[-(])?` +
    String.raw`(?<digits>${DIGITS})(?<even>[.,]-{1,2})?(?<percent> ?%)?(?<after> ?(?:${CURRENCY_MARK})(?! ?-?\d))?(?<close>\)|-(?![a-z\d]))?`,
  'g',
);

function parseDigits(digits: string, mark: DecimalMark): Pick<Amount, 'value' | 'decimals'> | undefined {
  const plain = digits.replace(/[ ']/g, '');
  const groups = plain.split(/[.,]/);
  const marks = plain.match(/[.,]/g) ?? [];
  const [first = '', last = ''] = [groups[0], groups.at(-1)];
  if (marks.length === 0) return { value: Number(plain), decimals: 0 };

  const mayGroup = last.length === 3 && /^[1-9]\d{0,2}$/.test(first) && new Set(marks).size === 1;
  if (mayGroup && (marks.length > 1 || marks[0] !== mark)) {
    return groups.slice(1).every((group) => group.length >= 2)
      ? { value: Number(groups.join('')), decimals: 0 }
      : undefined;
  }
  // The group before the decimals has three digits (also in India), which rules out dates and addresses.
  if (marks.length > 1 && (groups.at(-2)?.length !== 3 || first.length > 3)) return undefined;
  return { value: Number(`${groups.slice(0, -1).join('')}.${last}`), decimals: last.length };
}

/** Every free-standing number of a text. `mark` only settles the likes of "1.234". */
export function findAmounts(text: string, mark: DecimalMark = '.'): FoundAmount[] {
  const folded = fold(text);
  return [...folded.matchAll(AMOUNT)].flatMap((match) => {
    const { open, minus, before, inner, digits = '', percent, after, close } = match.groups ?? {};
    const [start, end] = [match.index, match.index + match[0].length];
    const parsed = parseDigits(digits, mark);
    if (!parsed || !Number.isFinite(parsed.value)) return [];
    const isMoney = parsed.decimals === 2 || Boolean(before ?? after ?? percent);
    const [lead, tail] = [folded.slice(Math.max(0, start - 2), start), folded.slice(end)];
    if (!isMoney && (/[a-z#_][-/]?$|\d[-/:]$/.test(lead) || /^[-/:]\d|^[a-z]+\d/.test(tail))) return [];
    const bracketed = Boolean(open ?? inner) && close === ')' && !percent;
    const negative = Boolean(minus) || inner === '-' || close === '-' || bracketed;
    const value = negative && parsed.value ? -parsed.value : parsed.value;
    return [
      {
        value,
        decimals: parsed.decimals,
        hasCurrency: Boolean(before ?? after),
        percent: Boolean(percent),
        start,
        end,
      },
    ];
  });
}

/** The value of a text that holds exactly one number. */
export function printedAmount(text: string, mark: DecimalMark = '.'): number | undefined {
  const found = findAmounts(text, mark);
  return found.length === 1 ? found[0]?.value : undefined;
}

/** The mark that most two-decimal numbers of a document use. */
export function detectDecimalMark(text: string): DecimalMark {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return count(/\d,\d{2}(?![.,]?\d)/g) > count(/\d\.\d{2}(?![.,]?\d)/g) ? ',' : '.';
}

export const roundCents = (value: number): number => Math.round(value * 100 + Math.sign(value) * 1e-6) / 100 || 0;
