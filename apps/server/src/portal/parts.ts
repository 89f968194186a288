// What the portal's pages are made of.
import { dayIn, type Reason, spellDay } from '@payables/domain';
import { html, type Markup, type Part } from './html.ts';
import type { Visit } from './visit.ts';

/** A form that was refused, to be shown again with what was typed. */
export interface Refused {
  action: string;
  typed: Record<string, string>;
  reasons: Reason[];
}

export const refusalOf = (action: string, refused?: Refused) => (refused?.action === action ? refused : undefined);

export const dayOf = ({ buyer }: Visit, instant: string) => spellDay(dayIn(buyer.timeZone, new Date(instant)));

/** Keeps a page small. The PDF has every word. */
export const clipped = (text: string, most: number) => {
  const letters = [...text];
  return letters.length > most ? `${letters.slice(0, most).join('')}…` : text;
};

/** Splits rows into runs of at most `bytes`, so that no page passes 30 kB. */
export function inParts(rows: Markup[], bytes: number) {
  const parts: Markup[][] = [];
  let room = 0;
  for (const row of rows) {
    const size = Buffer.byteLength(row.source);
    if (size > room) {
      parts.push([]);
      room = bytes;
    }
    parts.at(-1)?.push(row);
    room -= size;
  }
  return parts;
}

export const fact = (label: string, value: Part) =>
  html`<div>
    <dt>${label}</dt>
    <dd class="typed">${value}</dd>
  </div>`;

export const notice = (tone: string, title: string, detail: Part) =>
  html`<section class="notice ${tone}" role="status">
    <h2>${title}</h2>
    ${detail && html`<p class="typed">${detail}</p>`}
  </section>`;

export function faultOf(name: string, refused?: Refused) {
  const message = refused?.reasons.find(({ field }) => field === name)?.message;
  return message && html`<small class="bad" role="alert">${message}</small>`;
}

/** The first field at fault takes the focus, which also scrolls to it. */
const marksOf = (name: string, refused?: Refused) => [
  faultOf(name, refused) && html` aria-invalid="true"`,
  refused?.reasons[0]?.field === name && html` autofocus`,
];

export const input = (name: string, attributes: Part, refused?: Refused, initial: string | number = '') =>
  html`<input name="${name}" value="${refused?.typed[name] ?? initial}" ${attributes}${marksOf(name, refused)} />`;

export const field = (label: string, name: string, attributes: Part, refused?: Refused, initial?: string) =>
  html`<label>${label}${input(name, attributes, refused, initial)}</label>${faultOf(name, refused)}`;

export function commentField(label: string, attributes: Part, refused?: Refused) {
  const all = [attributes, marksOf('comment', refused)];
  const box = html`<textarea name="comment" rows="3" maxlength="5000" ${all}>${refused?.typed.comment}</textarea>`;
  return html`<label>${label}${box}</label>${faultOf('comment', refused)}`;
}
