import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { expect, it } from 'vitest';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { context, drawInvoice, makePdf } from '../../__tests__/documents.ts';
import { jobs } from '../../jobs.ts';
import { confirmWith } from '../confirm.ts';
import { parsePaymentCode } from '../parse.ts';

const iban = 'DE89370400440532013000';
const epc = ['BCD', '002', '1', 'SCT', '', 'Harbour Timber Ltd', iban, 'EUR182.6'].join('\n');

it('parses a Swiss QR-bill with billing information', () => {
  const empty = (count: number) => Array<string>(count).fill('');
  const lines = [
    'SPC',
    '0200',
    '1',
    'CH9300762011623852957',
    'S',
    'Holzbau Egli AG',
    ...empty(12),
    '1949.75',
    'CHF',
    ...empty(7),
    'NON',
    '',
    '',
    'EPD',
    '//S1/10/26\\/118/11/260316/40/0:30',
  ];
  expect(parsePaymentCode(lines.join('\r\n'))).toEqual({
    iban: 'CH9300762011623852957',
    vendorName: 'Holzbau Egli AG',
    total: 1949.75,
    currency: 'CHF',
    number: '26/118',
    issueDate: '2026-03-16',
  });
});

it('passes over other codes, and one with a wrong account number', () => {
  expect(parsePaymentCode('Scan to rate us')).toBeUndefined();
  expect(parsePaymentCode(epc.replace('DE89', 'DE88'))).toBeUndefined();
});

it('keeps a proven total over a part payment, and doubts an account that differs', () => {
  const reading = {
    total: 500,
    iban: 'GB82WEST12345698765432',
    evidence: { total: { sure: true }, iban: { sure: true } },
  };
  expect(confirmWith({ iban, total: 200 }, reading)).toMatchObject({
    ...reading,
    evidence: { total: { sure: true }, iban: { sure: false } },
  });
});

it('finds the code on an invoice', async () => {
  const binary = await readFile(createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(binary).buffer } });
  const { image } = await writeBarcode(epc, { format: 'QRCode', scale: 6 });
  const code = Buffer.from(await new Response(image).arrayBuffer());
  const invoice = await makePdf((pdf) => {
    drawInvoice(pdf, '');
    pdf.text('Pay by GiroCode', 50, 580).image(code, 50, 600, { width: 110 });
  });
  expect(await jobs.readInvoice(invoice, context)).toMatchObject({
    iban,
    currency: 'EUR',
    evidence: { total: { sure: true }, vendorName: { sure: true } },
  });
});
