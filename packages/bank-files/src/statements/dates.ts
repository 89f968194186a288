import { dayText, foldText } from '@payables/domain';
import { UnreadableFile } from '../table.ts';
import type { Choose } from './choices.ts';

const LANGUAGES = ['en', 'de', 'de-AT', 'fr', 'es', 'it', 'pt', 'nl', 'sv', 'da', 'nb', 'pl', 'tr'];
let monthNames: [name: string, month: number][] | undefined;

function listMonthNames() {
  const formats = LANGUAGES.map((language) => new Intl.DateTimeFormat(language, { month: 'long', day: 'numeric' }));
  const names = formats.flatMap((format) =>
    Array.from({ length: 12 }, (_, month): [string, number] => {
      const name = format.formatToParts(new Date(2000, month, 15)).find(({ type }) => type === 'month');
      return [foldText(name?.value ?? ''), month + 1];
    }),
  );
  return names.concat([
    ['mrz', 3],
    ['mrt', 3],
  ]);
}

/** A name may be cut short, so long as it still fits one month alone. */
function monthOf(word: string) {
  const fitting = (monthNames ??= listMonthNames()).filter(([name]) => name.startsWith(word));
  const [month, other] = new Set(fitting.map(([, number]) => number));
  return month && !other ? String(month) : '';
}

const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b[.,]?/;
const FILLER = /(?<=\d)(st|nd|rd|th|er)\b| de(?= )/g;
const TIME = /(?:,? +|t)\d{1,2}(:\d.*|\.\d\d\.\d\d)$/;
const PARTS = /^(\d{1,4}|\p{L}{3,12})[-/. 年]+(\d{1,2}|\p{L}{3,12})[-/., 月]+(\d{1,4})[.日]?$/u;
const PACKED = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:\d{4,6}(?:\.\d+)?)?(?:\[.*\])?$|^(\d{1,2})(\p{L}{3})(\d{2,4})$/u;

function partsOf(cell: string) {
  if (cell.length > 60 || !/\d/.test(cell)) return [];
  const text = foldText(cell).replace(WEEKDAY, '').replace(FILLER, '').trim().replace(TIME, '');
  return (PARTS.exec(text) ?? PACKED.exec(text))?.slice(1).filter(Boolean) ?? [];
}

/** The day as it is written, whatever time or zone follows it. */
export function dayFrom(cell: string, dayFirst: boolean) {
  const [a, b = '', c = ''] = partsOf(cell);
  if (!a) return undefined;
  const isName = (part: string) => /\D/.test(part);
  const [year, month, day] = /^\d{4}$/.test(a)
    ? [a, b, c]
    : isName(b) || (dayFirst && !isName(a))
      ? [c, b, a]
      : [c, a, b];
  const monthNumber = isName(month) ? monthOf(month) : month;
  const text = `${year.length === 2 ? '20' : ''}${year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dayText.safeParse(text).data;
}

export const isDate = (cell: string) => !!(dayFrom(cell, true) ?? dayFrom(cell, false));

/** In 26/03/14, 26/03/09 and 26/03/02, the "years" change more than the "days" do. */
function refuseShortYearFirst(cells: string[]) {
  const short = cells.filter((cell) => /^\d\d\D\d\d\D\d\d(?!\d)/.test(cell));
  const kinds = (from: number) => new Set(short.map((cell) => cell.slice(from, from + 2))).size;
  if (kinds(6) > kinds(0) && kinds(6) >= kinds(3) && kinds(0) <= 2)
    throw new UnreadableFile(`In ${short[0]}, the year may come first. Save the file with years of four digits.`);
}

/** `others` are the file's other dates, such as the day of posting, which may tell where these cannot. */
export function isDayFirst(cells: string[], others: string[], choose: Choose) {
  const read = (some: string[]) =>
    [...new Set(some)].map((cell) => ({ cell, day: dayFrom(cell, true), month: dayFrom(cell, false) }));
  const proofs = (readings: ReturnType<typeof read>) => ({
    dayOnly: readings.find(({ day, month }) => day && !month),
    monthOnly: readings.find(({ day, month }) => month && !day),
  });
  refuseShortYearFirst(cells);
  const readings = read(cells);
  const { dayOnly, monthOnly } = proofs(readings);
  if (dayOnly && monthOnly)
    throw new UnreadableFile(`This file mixes date orders: ${dayOnly.cell} and ${monthOnly.cell}. Export it again.`);
  if (dayOnly || monthOnly) return !!dayOnly;
  const doubt = readings.find(({ day, month }) => day !== month);
  if (!doubt) return true;
  const elsewhere = proofs(read(others));
  if (!elsewhere.dayOnly !== !elsewhere.monthOnly) return !!elsewhere.dayOnly;
  return choose('dateOrder', `In ${doubt.cell}, does the day or the month come first?`) === 'day_first';
}
