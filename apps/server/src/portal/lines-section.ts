import {
  linesTotal,
  type OrderChange,
  type OrderLine,
  spellMoney,
  spellPrice,
  spellQty,
  toAmount,
} from '@payables/domain';
import { linesInForce } from '#features/purchase-orders';
import { html } from './html.ts';
import { clipped, inParts } from './parts.ts';
import type { Visit } from './visit.ts';

const PART_BYTES = 10_000;
const CHANGE_BYTES = 4000;

function lineRow(line: OrderLine, currency: string) {
  const received = `${spellQty(line.receivedQty)} of ${spellQty(line.qty)} received`;
  const priced = `${spellQty(line.qty)} × ${spellPrice(line.unitPrice, currency)}`;
  return html`<li class="pair">
    <p>${clipped(line.desc, 400)}<small>${priced}</small></p>
    <p>
      ${spellPrice(toAmount(linesTotal([line], currency), currency), currency)}
      ${line.receivedQty > 0 && html`<small class="good">${received}</small>`}
    </p>
  </li>`;
}

export function linesSection({ order }: Visit, path: string, wanted: number) {
  const rows = linesInForce(order).map((line) => lineRow(line, order.currency));
  const parts = inParts(rows, PART_BYTES);
  const part = parts[wanted - 1] ? wanted : 1;
  const shown = parts[part - 1] ?? [];
  const before = parts.slice(0, part - 1).flat().length;
  const turn = (to: number, label: string) => parts[to - 1] && html`<a href="${path}?part=${to}#lines">${label}</a>`;
  const paging = html`<nav aria-label="Lines">
    <small>Lines ${before + 1}–${before + shown.length} of ${rows.length}. The PDF has them all.</small>
    ${turn(part - 1, 'Previous')} ${turn(part + 1, 'Next')}
  </nav>`;
  return html`<section id="lines">
    <h2>Ordered</h2>
    <ul>
      ${shown}
    </ul>
    ${parts.length > 1 && paging}
    <p class="pair total"><span>Total before tax</span><span>${spellMoney(order.total, order.currency)}</span></p>
  </section>`;
}

function changeRow({ what, from, to }: OrderChange) {
  const [was, is] = [from, to].map((text) => text && clipped(text, 120));
  const change = is
    ? [was ? html`<del>${was}</del> → ` : 'Added: ', html`<ins>${is}</ins>`]
    : html`Removed: <del>${was}</del>`;
  return html`<li>${clipped(what, 120)}<small>${change}</small></li>`;
}

export function changesSection({ changes }: Visit) {
  const [shown] = inParts(changes.map(changeRow), CHANGE_BYTES);
  if (!shown) return null;
  const more = changes.length - shown.length;
  return html`<section>
    <h2>What changed</h2>
    <ul>
      ${shown}
    </ul>
    ${more > 0 && html`<small>And ${more} more. Check each line below.</small>`}
  </section>`;
}
