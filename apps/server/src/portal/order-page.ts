import { dayIn, type InvoiceStatus, linesTotal, minorDigits, type OrderLine, spellMoney } from '@payables/domain';
import { linesInForce } from '#features/purchase-orders';
import { fromJson } from '#platform/database/json';
import { frame, whomToAsk } from './frame.ts';
import { html } from './html.ts';
import type { Visit } from './visit.ts';

/** A form that was refused, to be shown again with what was typed. */
export interface Refusal {
  field: 'name' | 'comment';
  typed: string;
  message: string;
}

const STAGES: Partial<Record<InvoiceStatus, { word: string; tone: string }>> = {
  pending_approval: { word: 'Received', tone: 'grey' },
  approved: { word: 'Approved', tone: 'good' },
  scheduled: { word: 'Scheduled', tone: 'info' },
  paid: { word: 'Paid', tone: 'good' },
};

const calendar = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeZone: 'UTC' });
const spellDay = (day: string) => calendar.format(new Date(day));
const dayOf = ({ buyer }: Visit, instant: string) => spellDay(dayIn(buyer.timeZone, new Date(instant)));

const pair = (label: string, value: string) =>
  html`<p class="pair"><span class="grey">${label}</span><span>${value}</span></p>`;

function lineRow(line: OrderLine, currency: string) {
  const digits = { minimumFractionDigits: minorDigits(currency), maximumFractionDigits: 6 };
  return html`<div class="pair">
    <p>${line.desc}<small>${line.qty} × ${line.unitPrice.toLocaleString('en-US', digits)}</small></p>
    <p>
      ${spellMoney(linesTotal([line], currency), currency)}
      ${line.receivedQty > 0 && html`<small class="good">${`${line.receivedQty} of ${line.qty} received`}</small>`}
    </p>
  </div>`;
}

function invoiceRow({ kind, number, status, total, currency }: Visit['invoices'][number]) {
  // A credit note is never paid out.
  const stage = STAGES[kind === 'credit_note' && status !== 'pending_approval' ? 'approved' : status];
  return html`<div class="pair">
    <p>${kind === 'credit_note' ? 'Credit note' : 'Invoice'} ${number}</p>
    <p>${spellMoney(total, currency)}<small class="${stage?.tone}">${stage?.word}</small></p>
  </div>`;
}

function standing(visit: Visit) {
  const { acknowledgement, decline } = visit.link;
  if (acknowledgement) {
    const { name, at } = fromJson(acknowledgement);
    return html`<section role="status">
      <h2 class="good">Acknowledged</h2>
      <p>By ${name} on ${dayOf(visit, at)}.</p>
    </section>`;
  }
  if (!decline) return null;
  const { comment, at } = fromJson(decline);
  return html`<section role="status">
    <h2 class="bad">Declined on ${dayOf(visit, at)}</h2>
    <p>${comment}</p>
  </section>`;
}

function answerForms({ link, buyer }: Visit, path: string, refusal?: Refusal) {
  const [name, comment] = ['name', 'comment'].map((field) => (refusal?.field === field ? refusal : undefined));
  const fault = (refused?: Refusal) => refused && html`<p class="bad" role="alert">${refused.message}</p>`;
  const declining = html`<details ${comment && 'open'}>
    <summary>Can’t supply this order?</summary>
    <form method="post" action="${path}/decline">
      <label for="comment">Tell ${buyer.name} why</label>
      <textarea id="comment" name="comment" rows="3" maxlength="5000" required>${comment?.typed}</textarea>
      ${fault(comment)}
      <button class="bad">Decline order</button>
    </form>
  </details>`;
  return html`<section class="answer">
    <h2>Confirm this order</h2>
    <form method="post" action="${path}/acknowledge">
      <label for="name">Your name</label>
      <input id="name" name="name" autocomplete="name" maxlength="200" required value="${name?.typed}" />
      ${fault(name)}
      <button>Acknowledge order</button>
    </form>
    ${!link.decline && declining}
  </section>`;
}

export function orderPage(visit: Visit, path: string, refusal?: Refusal) {
  const { order, link, buyer, invoices } = visit;
  const title = order.revision > 1 ? `${order.number}, revision ${order.revision}` : order.number;
  return frame(
    `${title} from ${buyer.name}`,
    html`<header>
        <p class="grey">Purchase order from ${buyer.name}</p>
        <h1>${title}</h1>
      </header>
      ${order.status === 'closed' && html`<section><p>This order is closed. Deliver nothing more on it.</p></section>`}
      ${standing(visit)}
      <section>
        ${pair('To', visit.vendorName)} ${pair('Sent', dayOf(visit, link.sentAt))}
        ${pair('Deliver by', spellDay(order.deliveryDate))}
      </section>
      <section>
        <h2>Ordered</h2>
        ${linesInForce(order).map((line) => lineRow(line, order.currency))}
        <p class="pair total"><span>Total</span><span>${spellMoney(order.total, order.currency)}</span></p>
      </section>
      ${visit.awaitsAnswer && answerForms(visit, path, refusal)}
      ${
        invoices.length > 0 &&
        html`<section>
          <h2>Your invoices</h2>
          ${invoices.map(invoiceRow)}
        </section>`
      }
      <footer>
        <small>
          Quote ${order.number} on your invoice. For questions, ask ${whomToAsk(visit)}. This link works until
          ${dayOf(visit, link.expiresAt)}.
        </small>
      </footer>`,
  );
}
