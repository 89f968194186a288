import { dayText, type StatementChoices } from '@payables/domain';
import { UnreadableFile } from '../table.ts';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const PARTS = /^(\d{1,4}|[a-z]{3,9})[-/. ]+(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{1,4})(?:,?[ t]\d{1,2}:.*)?$/;

export function dayFrom(cell: string, dayFirst: boolean) {
  const [, a = '', b = '', c = ''] = PARTS.exec(cell.toLowerCase()) ?? /^(20\d\d)(\d\d)(\d\d)$/.exec(cell) ?? [];
  if (!a) return undefined;
  const isName = (part: string) => /^[a-z]/.test(part);
  const [year, month, day] = /^\d{4}$/.test(a)
    ? [a, b, c]
    : isName(b) || (dayFirst && !isName(a))
      ? [c, b, a]
      : [c, a, b];
  const monthNumber = isName(month) ? String(MONTHS.indexOf(month.slice(0, 3)) + 1) : month;
  const text = `${year.length === 2 ? '20' : ''}${year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dayText.safeParse(text).data;
}

export const isDate = (cell: string) => !!(dayFrom(cell, true) ?? dayFrom(cell, false));

export function isDayFirst(cells: string[], chosen: StatementChoices['dateOrder']) {
  const readings = [...new Set(cells)].map((cell) => ({ cell, day: dayFrom(cell, true), month: dayFrom(cell, false) }));
  const dayOnly = readings.find(({ day, month }) => day && !month);
  const monthOnly = readings.find(({ day, month }) => month && !day);
  if (dayOnly && monthOnly)
    throw new UnreadableFile(`This file mixes date orders: ${dayOnly.cell} and ${monthOnly.cell}. Export it again.`);
  if (dayOnly || monthOnly) return !!dayOnly;
  const doubt = readings.find(({ day, month }) => day !== month);
  if (doubt && !chosen)
    throw new UnreadableFile(`In ${doubt.cell}, does the day or the month come first?`, 'dateOrder');
  return chosen === 'day_first';
}
