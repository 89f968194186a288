import { spellDay, spellMoney, spellTerms } from '@payables/domain';
import { orderTitle } from '#features/purchase-orders';
import { answerForms, answerNotices } from './answer-section.ts';
import { frame, masthead, whomToAsk } from './frame.ts';
import { html } from './html.ts';
import { changesSection, linesSection } from './lines-section.ts';
import { clipped, dayOf, fact, inParts, notice, type Refused } from './parts.ts';
import type { Stage, VendorInvoice } from './vendor-invoices.ts';
import type { Visit } from './visit.ts';

const INVOICE_BYTES = 5000;

const STAGES: Record<Stage, { word: string; joint?: string; tone: string }> = {
  received: { word: 'Received', joint: 'on', tone: 'grey' },
  approved: { word: 'Approved', joint: 'on', tone: 'good' },
  scheduled: { word: 'Scheduled', joint: 'for', tone: 'info' },
  paid: { word: 'Paid', joint: 'on', tone: 'good' },
  void: { word: 'Cancelled', tone: 'grey' },
};

function invoiceRow({ kind, number, stage, day, total, currency, paid, paidOn }: VendorInvoice) {
  const { word, joint, tone } = STAGES[stage];
  const partly = paidOn && paid < total && `${spellMoney(paid, currency)} paid by ${spellDay(paidOn)}`;
  const steps = kind === 'invoice' && stage !== 'void' && `steps ${stage}`;
  return html`<li class="pair ${steps}">
    <p>
      ${kind === 'credit_note' ? 'Credit note' : 'Invoice'} ${number ?? 'sent as a file'}
      <small><b class="${tone}">${word}${day && ` ${joint} ${spellDay(day)}`}</b></small>
      ${partly && html`<small>${partly}</small>`}
    </p>
    <p>${total > 0 && spellMoney(total, currency)}</p>
  </li>`;
}

/** What is still to be paid comes first, and then the latest. */
function invoiceList(invoices: VendorInvoice[]) {
  const isDone = ({ stage }: VendorInvoice) => Number(stage === 'paid' || stage === 'void');
  const rows = [...invoices]
    .reverse()
    .sort((first, second) => isDone(first) - isDone(second))
    .map(invoiceRow);
  const [shown = []] = inParts(rows, INVOICE_BYTES);
  return html`<ul>
      ${shown}
    </ul>
    ${rows.length > shown.length && html`<small>And ${rows.length - shown.length} earlier.</small>`}`;
}

const invoicesSection = ({ invoices, awaitsAnswer }: Visit, path: string) =>
  html`<section class="${invoices.length === 0 && 'screen'}">
    <h2>Your invoices</h2>
    ${
      invoices.length > 0
        ? invoiceList(invoices)
        : html`<p class="grey">Send your invoice here, then come back to see when it will be paid.</p>`
    }
    <a class="button screen ${(awaitsAnswer || invoices.length > 0) && 'plain'}" href="${path}/invoice"
      >Send an invoice</a
    >
  </section>`;

export const extensionOf = (mediaType: string) => mediaType.split('/')[1] ?? 'bin';

function filesSection({ files }: Visit, path: string) {
  if (files.length === 0) return null;
  const rows = files.map(({ id, merchant, mediaType, size }, index) => {
    const name = merchant ? clipped(merchant, 60) : `Attachment ${index + 1}`;
    const kind = `${extensionOf(mediaType).toUpperCase()}, ${Math.ceil(size / 1024)} kB`;
    return html`<li class="pair"><a href="${path}/files/${id}">${name}</a><small>${kind}</small></li>`;
  });
  return html`<section>
    <h2>Attachments</h2>
    <ul class="files">
      ${rows}
    </ul>
  </section>`;
}

const particulars = (visit: Visit) =>
  html`<section>
    <dl>
      ${fact('Vendor', visit.vendorName)} ${fact('Deliver by', spellDay(visit.order.deliveryDate))}
      ${fact('Deliver to', visit.order.deliveryAddress ?? visit.buyer.name)} ${fact('Payment', spellTerms(visit.terms))}
      ${
        visit.order.vendorNote &&
        html`<div class="wide">
          <dt>Note</dt>
          <dd class="typed">${visit.order.vendorNote}</dd>
        </div>`
      }
    </dl>
  </section>`;

interface View {
  refused?: Refused;
  /** Of a long order's lines. */
  part?: number;
  justInvoiced?: boolean;
}

export function orderPage(visit: Visit, path: string, { refused, part = 1, justInvoiced }: View = {}) {
  const { order, link, buyer } = visit;
  const invoices = invoicesSection(visit, path);
  // Once there is an invoice, its payment is what the vendor comes back for.
  const invoicesLead = visit.invoices.length > 0;
  return frame(
    `${orderTitle(order)} from ${buyer.name}`,
    html`${masthead(visit)}
      <header>
        <p class="grey">Purchase order · sent ${dayOf(visit, link.sentAt)}</p>
        <h1>${orderTitle(order)}</h1>
        <p><b>${spellMoney(order.total, order.currency)}</b> before tax</p>
        <p class="actions screen">
          ${visit.awaitsAnswer && html`<a class="button" href="#answer">Respond</a>`}
          <a class="button plain" href="${path}/pdf">Download PDF</a>
        </p>
      </header>
      ${justInvoiced && invoicesLead && notice('good screen', 'Your invoice has arrived', `${buyer.name} will review it.`)}
      ${order.status === 'closed' && notice('info', 'This order is closed', 'Deliver nothing more on it.')}
      ${answerNotices(visit)} ${changesSection(visit)} ${invoicesLead && invoices} ${particulars(visit)}
      ${linesSection(visit, path, part)} ${filesSection(visit, path)} ${answerForms(visit, path, refused)}
      ${!invoicesLead && invoices}
      <footer>
        <small>
          Quote ${order.number} on your invoice. For questions, ask ${whomToAsk(visit)}. This link works until
          ${dayOf(visit, link.expiresAt)}.
        </small>
      </footer>`,
  );
}
