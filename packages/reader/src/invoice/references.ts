import { isValidIBAN } from 'ibantools';
import { findDates, squash } from '../values/index.ts';
import { findLabelled, type Labelled, type ValueReader } from './labelled.ts';
import type { Sheet } from './layout.ts';
import type { Finding } from './types.ts';
import { NUMBER_LABELS, ORDER_LABELS } from './vocabulary.ts';

const REFERENCE =
  /^((?:[\s:.#°-]|n[or°](?![a-z]))*)((?:[A-Z]{2,4} (?=\d{3}))?[a-z\d](?:[\w/.-]| (?=[-/]\d)|(?<=[-/]) (?=\d))*)(.*)/i;

const readReference: ValueReader<string> = (text) => {
  const [, lead = '', token = '', rest = ''] = REFERENCE.exec(text) ?? [];
  const value = token.replace(/[./-]+$/, '');
  const isDate = findDates(text).some((date) => date.start === lead.length && date.end >= lead.length + value.length);
  const isAmount = /^\d+\.\d{2}$/.test(value) || /^,\d{2}/.test(rest);
  const isAddress = /^\d{1,5}$/.test(value) && /^,? [A-Z][a-z]+ [A-Z][a-z]/.test(rest);
  if (!/\d/.test(value) || isDate || isAmount || isAddress || /^[a-z]* [a-z]/.test(value)) return undefined;
  return { value, start: lead.length, end: lead.length + value.length };
};

/** OCR confuses O with 0 and I with 1. Between digits they are digits. */
const mendDigits = (value: string) =>
  value
    .replace(/(?<=\d)[Oo]+(?=\d)|(?<=-)[Oo]+(?=\d)/g, (run) => '0'.repeat(run.length))
    .replace(/^P0(?=[-\d])/, 'PO')
    .replace(/^[1l]NV/, 'INV');

function settle(sheet: Sheet, found: Labelled<string>[], trusted: boolean): Finding<string> | undefined {
  const best = found.find(({ position }) => position !== 'below') ?? found[0];
  if (!best) return undefined;
  const value = sheet.scanned ? mendDigits(best.value) : best.value;
  const agreed = found.every((other) => squash(other.value) === squash(best.value));
  const mayBeMisread =
    sheet.scanned && (value !== best.value || /[OIl]\d|\d[OIl]|[A-Z]0[A-Z]|[a-z]/.test(value.replace(/^PO/, '')));
  return { value, place: best.place, sure: trusted && agreed && !mayBeMisread && value.length > 2 };
}

export function readNumber(sheet: Sheet): Finding<string> | undefined {
  const find = (label: RegExp) => findLabelled(sheet, label, readReference);
  // A sentence that names an invoice is usually about another one, such as the one that is credited.
  const named = find(NUMBER_LABELS.named).filter(({ label }) => label.folded.search(NUMBER_LABELS.named) < 12);
  const titled = find(NUMBER_LABELS.titled).filter(({ position }) => position !== 'below');
  const titledInline = titled.filter(({ position }) => position === 'inline');
  const bare = find(NUMBER_LABELS.bare).filter(({ position, label }) => position !== 'below' && label.page === 0);
  return (
    settle(sheet, named, true) ??
    settle(sheet, titledInline.slice(0, 1), true) ??
    settle(sheet, titled, false) ??
    settle(sheet, bare, false) ??
    settle(sheet, find(NUMBER_LABELS.titled), false)
  );
}

export function readPoNumber(sheet: Sheet): Finding<string> | undefined {
  const find = (label: RegExp) =>
    findLabelled(sheet, label, readReference).filter(
      (found) => !/box/.test(found.label.folded) && found.value.length > 1,
    );
  // In "PO-3333" the label is a part of the number.
  const whole = find(ORDER_LABELS.buyers).map((found) => {
    const joined =
      found.position === 'inline' &&
      found.label.words.find(({ text }) => /^p[o0][-_/]?\d/i.test(text) && text.includes(found.value));
    return joined ? { ...found, value: joined.text.replace(/[.,;]$/, '') } : found;
  });
  return settle(sheet, whole, true) ?? settle(sheet, find(ORDER_LABELS.anyones), false);
}

/** Only an IBAN whose check digits hold is offered. */
export function readIban(sheet: Sheet): Finding<string> | undefined {
  const found = sheet.cells.flatMap((cell) => {
    const compact = cell.text.replace(/\s/g, '');
    return [...compact.matchAll(/(?=([A-Z]{2}\d{2}[A-Z\d]{11,30}))/g)].flatMap(([, run = '']) => {
      const value = Array.from({ length: run.length - 14 }, (_, extra) => run.slice(0, 15 + extra)).find((iban) =>
        isValidIBAN(iban),
      );
      return value ? [{ value, place: cell }] : [];
    });
  });
  const [first] = found;
  return first && { ...first, sure: found.every(({ value }) => value === first.value) };
}
