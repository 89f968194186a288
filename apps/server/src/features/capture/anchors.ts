import type { Mention } from '@payables/reader';
import type { Anchor, LearntField } from '#platform/database/tables/index';
import { likeness } from './likeness.ts';

export const MENTION_TYPES: Record<LearntField, Mention['type']> = {
  number: 'reference',
  poNumber: 'reference',
  issueDate: 'date',
  dueDate: 'date',
  tax: 'amount',
  total: 'amount',
};
export const LEARNT_FIELDS = Object.keys(MENTION_TYPES) as LearntField[];

const ALIKE = 0.8;
/** In fractions of the page. */
const NEAR = 0.04;

/** A label finds a value wherever the table has pushed it. A place has to do only for a value that has no label. */
function fitOf(anchor: Anchor, { label, heading, box }: Mention): number {
  const gap = Math.hypot(box.x + box.width / 2 - anchor.box.x - anchor.box.width / 2, box.y - anchor.box.y);
  const [sameLabel, sameHeading] = [likeness(anchor.label, label) >= ALIKE, likeness(anchor.heading, heading) >= ALIKE];
  const isUnlabelled = !anchor.label && !label;
  const fits = sameLabel || (isUnlabelled && (sameHeading || gap < NEAR)) || (sameHeading && gap < NEAR);
  return fits ? 3 * likeness(anchor.label, label) + Number(sameHeading) + 1 / (1 + gap / NEAR) : 0;
}

/** The mention that stands where a remembered one stood. */
export function findAnchored(anchor: Anchor, mentions: Mention[]): Mention | undefined {
  return mentions
    .filter(({ type }) => type === anchor.type)
    .map((mention) => ({ mention, fit: fitOf(anchor, mention) }))
    .filter(({ fit }) => fit > 0)
    .sort((a, b) => b.fit - a.fit)[0]?.mention;
}

/** Of the places that print a value, the first with a label is the likeliest to hold it next time. */
export function anchorAmong(mentions: Mention[]): Anchor | undefined {
  const best = mentions.find(({ label }) => label) ?? mentions[0];
  return best && { type: best.type, label: best.label, heading: best.heading, box: best.box };
}
