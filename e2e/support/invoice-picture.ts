import type { Browser, Page } from '@playwright/test';

export type PrintedLine = [qty: number, unitPrice: number, desc: string];

interface PrintedInvoice {
  vendor: string;
  number: string;
  date: string;
  poNumber?: string;
  lines: PrintedLine[];
  tax: number;
}

/** A PNG of an ordinary invoice, for the server to read. */
export async function invoicePicture(browser: Browser, { vendor, number, date, poNumber, lines, tax }: PrintedInvoice) {
  const subtotal = lines.reduce((sum, [qty, unitPrice]) => sum + qty * unitPrice, 0);
  const row = (...cells: (string | number)[]) => `<tr>${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`;
  const page = await browser.newPage({ viewport: { width: 900, height: 1200 } });
  await page.setContent(`
    <style>
      body { font: 20px/1.6 sans-serif; margin: 60px }
      table { width: 100%; margin-top: 40px; border-collapse: collapse }
      td { padding: 8px 0 } td + td { text-align: right } thead { font-weight: bold; border-bottom: 1px solid }
    </style>
    <h1>${vendor}</h1>
    <p>14 Quarry Road<br>Salem, OR 97301</p>
    <h2>Invoice</h2>
    <p>Invoice number: ${number}<br>Invoice date: ${date}${poNumber ? `<br>PO number: ${poNumber}` : ''}</p>
    <p>Bill to:<br>Tern Joinery</p>
    <table>
      <thead>${row('Description', 'Qty', 'Unit price', 'Amount')}</thead>
      ${lines.map(([qty, price, desc]) => row(desc, qty, price.toFixed(2), (qty * price).toFixed(2))).join('')}
      ${row('', '', 'Subtotal', subtotal.toFixed(2))}
      ${row('', '', 'Sales tax', tax.toFixed(2))}
      ${row('', '', '<b>Total USD</b>', `<b>$${(subtotal + tax).toFixed(2)}</b>`)}
    </table>`);
  const picture = await page.screenshot();
  await page.close();
  return picture;
}

/** Makes the camera see this PNG. */
export async function holdBeforeCamera(page: Page, picture: Buffer) {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript((base64) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const seen = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]));
      const canvas = Object.assign(document.createElement('canvas'), { width: seen.width, height: seen.height });
      setInterval(() => canvas.getContext('2d').drawImage(seen, 0, 0), 50);
      return canvas.captureStream();
    };
  }, picture.toString('base64'));
}
