import { MAX_UPLOAD_BYTES, spellPrice, spellQty } from '@payables/domain';
import { frame, masthead } from './frame.ts';
import { html } from './html.ts';
import { clipped, faultOf, field, inParts, input, refusalOf, type Refused } from './parts.ts';
import { billableLines } from './take-invoice.ts';
import type { Visit } from './visit.ts';

const FIGURE = html`type="number" min="0" step="any"`;
const ROW_BYTES = 22_000;

const byFile = (path: string, refused?: Refused) =>
  html`<section>
    <h2>Upload your invoice</h2>
    <form method="post" action="${path}/invoice-file" enctype="multipart/form-data">
      <label>
        Invoice file
        <input type="file" name="file" accept=".pdf,.xml,image/*" required />
      </label>
      <small>A PDF, a photo or an XML e-invoice, up to ${MAX_UPLOAD_BYTES / 2 ** 20} MB.</small>
      ${faultOf('file', refused)}
      <button>Send file</button>
    </form>
  </section>`;

function byQuantities(visit: Visit, path: string, refused?: Refused) {
  const { currency } = visit.order;
  const lines = billableLines(visit).filter(({ id, leftQty }) => leftQty > 0 || faultOf(`qty.${id}`, refused));
  // Where not all lines fit, those with goods to invoice must.
  lines.sort((first, second) => Math.sign(second.dueQty) - Math.sign(first.dueQty));
  if (lines.length === 0 && !refused) return html`<small>Every line of this order has been invoiced.</small>`;
  const rows = lines.map(({ id, desc, unitPrice, leftQty, dueQty }) => {
    const terms = `${spellPrice(unitPrice, currency)} each · ${spellQty(leftQty)} left to invoice`;
    const box = input(`qty.${id}`, FIGURE, refused, dueQty || '');
    const row = html`<label class="pair"
      ><span>${clipped(desc, 80)}<small>${terms}</small></span
      >${box}</label
    >`;
    return html`${row}${faultOf(`qty.${id}`, refused)}`;
  });
  const [shown = []] = inParts(rows, ROW_BYTES);
  const more = rows.length - shown.length;
  return html`<section>
    <h2>Or fill in quantities</h2>
    <small>At the order’s prices, starting from what was received. For other charges, upload a file.</small>
    <form method="post" action="${path}/invoice">
      ${field('Invoice number', 'number', html`maxlength="200" required`, refused)}
      ${field('Invoice date', 'issueDate', html`type="date" required`, refused, visit.today)}
      <fieldset>
        <legend>Quantities</legend>
        ${shown}${more > 0 && html`<small>To invoice the other ${more} lines too, upload a file.</small>`}
        ${faultOf('lines', refused)}
      </fieldset>
      ${field(`Tax in ${currency} (optional)`, 'tax', FIGURE, refused)}
      <button>Send invoice</button>
    </form>
  </section>`;
}

export const invoicePage = (visit: Visit, path: string, refused?: Refused) =>
  frame(
    `Invoice ${visit.buyer.name} for ${visit.order.number}`,
    html`${masthead(visit)}
      <header>
        <a class="back" href="${path}">‹ Back to ${visit.order.number}</a>
        <h1>Send an invoice</h1>
      </header>
      ${byFile(path, refusalOf('invoice-file', refused))} ${byQuantities(visit, path, refusalOf('invoice', refused))}`,
  );
