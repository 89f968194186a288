import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { edit, type Raster } from '../files/raster.ts';
import { once } from '../once.ts';
import type { WordPage } from '../page.ts';
import { parsePaymentCode, type PaymentCode } from './parse.ts';

const loadScanner = once(async () => {
  const { prepareZXingModule, readBarcodes } = await import('zxing-wasm/reader');
  // Left to itself, the library would fetch its binary from a CDN.
  const path = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  await prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(await readFile(path)).buffer },
    fireImmediately: true,
  });
  return readBarcodes;
});

/** A code is printed beside its account number, so other pages need not be drawn and searched. */
export const mayHavePaymentCode = ({ words }: WordPage) =>
  words.some(({ text }) => /IBAN|GiroCode|^(?:CH|LI)\d\d/i.test(text));

export async function findPaymentCode(raster: Raster): Promise<PaymentCode | undefined> {
  const readBarcodes = await loadScanner();
  const data = new Uint8ClampedArray(await edit(raster).ensureAlpha().raw().toBuffer());
  const image = { data, width: raster.width, height: raster.height, colorSpace: 'srgb' as const };
  const codes = await readBarcodes(image, { formats: ['QRCode'], tryInvert: false, textMode: 'Plain' });
  return codes.map(({ text }) => parsePaymentCode(text)).find(Boolean);
}
