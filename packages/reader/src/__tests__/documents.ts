// Documents drawn for the tests. None is a real one.
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

export const context = { companyName: 'Quayside Works', country: 'US', today: '2026-04-01', vendorNames: [] };

export async function makePdf(draw: (pdf: PDFKit.PDFDocument) => void, options: PDFKit.PDFDocumentOptions = {}) {
  const pdf = new PDFDocument({ size: 'A4', ...options });
  draw(pdf);
  pdf.end();
  const chunks: Buffer[] = [];
  for await (const chunk of pdf) chunks.push(chunk as Buffer);
  return Buffer.concat(chunks);
}

export function drawInvoice(pdf: PDFKit.PDFDocument, sign = '$') {
  pdf.fontSize(20).text('Harbour Timber Ltd', 50, 50).fontSize(12);
  [
    ['Invoice number: HT-2041'],
    ['Invoice date: 16 March 2026'],
    ['Due date: 15 April 2026'],
    [],
    ['Bill to: Quayside Works'],
    [],
    ['Description', 'Qty', 'Unit price', 'Amount'],
    ['Oak plank, planed', '10', `${sign}14.00`, `${sign}140.00`],
    ['Wood glue', '4', `${sign}6.50`, `${sign}26.00`],
    [],
    ['', '', 'Subtotal', `${sign}166.00`],
    ['', '', 'Tax 10%', `${sign}16.60`],
    ['', '', 'Total', `${sign}182.60`],
  ].forEach((cells, row) =>
    cells.forEach((cell, column) => pdf.text(cell, [50, 290, 360, 470][column], 110 + row * 24, { lineBreak: false })),
  );
}

export const INVOICE_FIELDS = {
  vendorName: 'Harbour Timber Ltd',
  number: 'HT-2041',
  issueDate: '2026-03-16',
  dueDate: '2026-04-15',
  total: 182.6,
  lines: [
    { qty: 10, unitPrice: 14 },
    { qty: 4, unitPrice: 6.5 },
  ],
};

/** A page as a careless photo: tilted, then turned by `quarters`. */
export async function photograph(page: Buffer, quarters = 0) {
  const tilted = await sharp(page).resize(1200).rotate(3, { background: '#776655' }).blur(0.5).toBuffer();
  return sharp(tilted)
    .rotate(quarters * 90)
    .jpeg({ quality: 65 })
    .toBuffer();
}

export const ubl = ({ sign = '', root = 'Invoice' } = {}) =>
  Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>
<${root} xmlns:a="urn:aggregate" xmlns:b="urn:basic">
  <b:ID>0071</b:ID><b:IssueDate>2026-03-16</b:IssueDate><b:DueDate>2026-04-15</b:DueDate>
  <b:DocumentCurrencyCode>EUR</b:DocumentCurrencyCode><a:OrderReference><b:ID>PO-0003</b:ID></a:OrderReference>
  <a:AccountingSupplierParty><a:Party><a:PartyName><b:Name>M&#252;ller &amp; Söhne</b:Name></a:PartyName></a:Party></a:AccountingSupplierParty>
  <a:AllowanceCharge><b:ChargeIndicator>true</b:ChargeIndicator><b:AllowanceChargeReason>Freight</b:AllowanceChargeReason><b:Amount>${sign}10</b:Amount></a:AllowanceCharge>
  <a:TaxTotal><b:TaxAmount currencyID="SEK">${sign}130.00</b:TaxAmount></a:TaxTotal>
  <a:TaxTotal><b:TaxAmount currencyID="EUR">${sign}12.00</b:TaxAmount></a:TaxTotal>
  <a:LegalMonetaryTotal><b:TaxInclusiveAmount>${sign}72.00</b:TaxInclusiveAmount><b:PayableAmount>${sign}22.00</b:PayableAmount></a:LegalMonetaryTotal>
  <a:InvoiceLine><b:InvoicedQuantity>${sign}200</b:InvoicedQuantity><b:LineExtensionAmount>${sign}50.00</b:LineExtensionAmount>
    <a:Item><b:Name>Screws</b:Name></a:Item><a:Price><b:PriceAmount>25</b:PriceAmount><b:BaseQuantity>100</b:BaseQuantity></a:Price></a:InvoiceLine>
</${root}>`);

export const cii = Buffer.from(`<r:CrossIndustryInvoice xmlns:r="urn:root">
  <r:ExchangedDocument><ID>AV-9</ID><TypeCode>381</TypeCode><IssueDateTime><DateTimeString format="102">20260316</DateTimeString></IssueDateTime></r:ExchangedDocument>
  <r:SupplyChainTradeTransaction>
    <ApplicableHeaderTradeAgreement><SellerTradeParty><Name>Atelier Roux</Name></SellerTradeParty></ApplicableHeaderTradeAgreement>
    <ApplicableHeaderTradeSettlement><InvoiceCurrencyCode>EUR</InvoiceCurrencyCode>
      <SpecifiedTradeSettlementHeaderMonetarySummation><TaxTotalAmount currencyID="EUR">20.10</TaxTotalAmount><GrandTotalAmount>120.60</GrandTotalAmount></SpecifiedTradeSettlementHeaderMonetarySummation>
    </ApplicableHeaderTradeSettlement>
  </r:SupplyChainTradeTransaction>
</r:CrossIndustryInvoice>`);
