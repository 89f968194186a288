import { isValidIBAN } from 'ibantools';
import { findDates, squash } from '../values/index.ts';
import { findLabelled, type Labelled, type ValueReader } from './labelled.ts';
import { cellAbove, cellBefore, isClear, type Sheet } from './layout.ts';
import type { Finding } from './types.ts';
import { CREDIT_TITLE, NUMBER_LABELS, ORDER_LABELS, TITLE } from './vocabulary.ts';

const CREDIT_LABEL = /credit|gutschrift|korrektur|storno|avoir|rectificativa|abono/;
const DATE_HEAD = /^(?:date|datum|fecha|data)/;

const REFERENCE =
  /^((?:[\s:.#°-]|n[or°](?![a-z]))*)((?:[A-Z]{1,4} (?=\d{3}|\d+[/-]\d))?[a-z\d](?:[\w/.-]| (?=[-/]\d)|(?<=[-/]) (?=\d))*)(.*)/i;

const readReference: ValueReader<string> = (text) => {
  const [, lead = '', token = '', rest = ''] = REFERENCE.exec(text) ?? [];
  const value = token.replace(/ ?\/ ?\d\d\.\d\d\.\d{2,4}$|[./-]+$/, '');
  const isDate = findDates(text).some((date) => date.start === lead.length && date.end >= lead.length + value.length);
  const isAmount = /^\d+\.\d{2}$/.test(value) || /^,\d{2}/.test(rest);
  const isAddress = /^\d{1,5}$/.test(value) && /^,? [A-Z][a-z]+ [A-Z][a-z]/.test(rest);
  if (
    !/\d/.test(value) ||
    /^[A-Z]*0[A-Z]{2,}$/.test(value) ||
    isDate ||
    isAmount ||
    isAddress ||
    /^[a-z]* [a-z]/.test(value)
  )
    return undefined;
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
    sheet.scanned &&
    (value !== best.value ||
      !isClear(sheet, best.place) ||
      /[OIl]\d|\d[OIl]|[A-Z]0[A-Z]|[a-z]/.test(value.replace(/^PO/, '')));
  return { value, place: best.place, sure: trusted && agreed && !mayBeMisread && value.length > 2 };
}

const leadOf = ({ label }: Labelled<string>, pattern: RegExp) => label.folded.slice(0, label.folded.search(pattern));

export function readNumber(sheet: Sheet): Finding<string> | undefined {
  const find = (label: RegExp) => findLabelled(sheet, label, readReference);
  // A sentence that names an invoice is usually about another one, such as the one that is credited.
  const named = find(NUMBER_LABELS.named).filter((found) => {
    const lead = leadOf(found, NUMBER_LABELS.named);
    return lead.length < 12 && !NUMBER_LABELS.another.test(lead);
  });
  const titled = find(NUMBER_LABELS.titled).filter(({ position }) => position !== 'below');
  const titledInline = titled.filter(({ position }) => position === 'inline');
  const ofCredit = [...named, ...titledInline].filter(({ label }) => CREDIT_LABEL.test(label.folded));
  const bare = find(NUMBER_LABELS.bare).filter(({ label }) => label.page === 0);
  // Over a column of the item table, the same word heads line numbers or article codes.
  const amongFacts = bare.filter(({ label }) =>
    sheet.rows[label.row]?.cells.some(({ folded }) => DATE_HEAD.test(folded)),
  );
  const byTitle = bare.filter(
    ({ label, position }) =>
      position === 'inline' &&
      [cellAbove(sheet, label), cellBefore(sheet, label)].some(
        (near) => near && near.words.length <= 2 && TITLE.test(near.folded),
      ),
  );
  const isCredit = sheet.cells.some(({ folded }) => CREDIT_TITLE.test(folded));
  return (
    settle(sheet, ofCredit, true) ??
    settle(sheet, named, !isCredit || bare.length === 0) ??
    settle(sheet, titledInline.slice(0, 1), true) ??
    settle(sheet, byTitle, true) ??
    settle(sheet, titled, false) ??
    settle(
      sheet,
      bare.filter(({ position }) => position !== 'below'),
      false,
    ) ??
    settle(
      sheet,
      amongFacts.filter(({ value }) => value.length > 2),
      false,
    ) ??
    settle(sheet, find(NUMBER_LABELS.standIn), false) ??
    settle(sheet, find(NUMBER_LABELS.titled), false)
  );
}

/** `number` is the invoice's own, which a bare "Reference" may also label. */
export function readPoNumber(sheet: Sheet, number?: string): Finding<string> | undefined {
  const find = (label: RegExp) =>
    findLabelled(sheet, label, readReference).filter(
      (found) => !/box/.test(found.label.folded) && found.value.length > 1,
    );
  const anyones = find(ORDER_LABELS.anyones);
  const bare = find(ORDER_LABELS.bare).filter(
    ({ value, label }) =>
      value !== number &&
      !sheet.rows[label.row]?.cells.some(({ folded }) => /descr|design|bezeich|omschr/.test(folded)),
  );
  // In "PO-3333", and in "Reference: PO 3333", the label is a part of the number.
  const whole = find(ORDER_LABELS.buyers).map((found) => {
    const asReference = [...anyones, ...bare].find(({ value }) => squash(value) === squash(`po${found.value}`));
    if (asReference) return asReference;
    const joined =
      found.position === 'inline' &&
      new RegExp(`(?<![a-z])p[o0][-_/]?${found.value.replaceAll('.', '\\.')}`, 'i').exec(found.label.text)?.[0];
    return joined ? { ...found, value: joined } : found;
  });
  return (
    settle(sheet, whole, true) ??
    settle(sheet, find(ORDER_LABELS.likely), false) ??
    settle(sheet, anyones, false) ??
    settle(sheet, bare, false)
  );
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
