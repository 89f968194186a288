import type { DocumentReading, Mention } from '@payables/reader';
import type { LearntField, Lessons } from '#platform/database/tables/index';
import { findAnchored, LEARNT_FIELDS, MENTION_TYPES } from './anchors.ts';

function valueOf({ type, value, monthFirst }: Mention, { dateOrder }: Lessons, read?: string | number) {
  if (type === 'amount') return Number(value);
  // With no order learnt, the reader's own choice stands.
  return monthFirst && (dateOrder ? dateOrder === 'monthFirst' : read === monthFirst) ? monthFirst : value;
}

/** The date that was read, where it can be read both ways. */
const twoWayDate = (field: LearntField, { mentions = [], ...reading }: DocumentReading) =>
  MENTION_TYPES[field] === 'date' && reading.evidence[field]?.box
    ? mentions.find(({ value, monthFirst }) => monthFirst && [value, monthFirst].some((day) => day === reading[field]))
    : undefined;

/** Reads as the vendor's last corrections say. A lesson may change a value or cast doubt on it, but never makes it sure. */
export function applyLessons(reading: DocumentReading, lessons: Lessons): DocumentReading {
  if (!reading.mentions) return reading;
  const taught = { ...reading, evidence: { ...reading.evidence } };
  for (const field of LEARNT_FIELDS) {
    const anchor = lessons.anchors[field];
    const anchored = anchor && findAnchored(anchor, reading.mentions);
    const mention = anchored ?? twoWayDate(field, reading);
    const value = mention && valueOf(mention, lessons, reading[field]);
    if (mention && value !== reading[field]) {
      Object.assign(taught, { [field]: value });
      taught.evidence[field] = { sure: false, page: mention.page, box: mention.box };
    } else if (anchor && !anchored && reading.evidence[field]) {
      taught.evidence[field] = { ...reading.evidence[field], sure: false };
    }
  }
  return taught;
}
