import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import type { Raster } from '../files/raster.ts';
import { once } from '../once.ts';
import type { TextRun, Token } from './recognise.ts';
import { cutStrip } from './strip.ts';

const AMOUNT = /\d[.,]\d\d(?!\d|[.,/-]\d)/;
const OTHER_CURRENCY = /\$|(?<![A-Z])(?:RM|CHF)(?![A-Z])/;
/** Amounts tried before deciding that a page has no euro or pound sign. */
const PROBES = 5;
const MAX_REREADS = 40;

const loadTesseract = once(async () => {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  const data = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    // Without a local path it would download the model.
    langPath: join(data, '4.0.0_best_int'),
    cacheMethod: 'none',
    // The failed call rejects as well; without a handler the error would end the process.
    errorHandler: () => undefined,
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_LINE, user_defined_dpi: '300' });
  return worker;
});

async function reread(raster: Raster, { strip }: TextRun): Promise<string> {
  // The detector often leaves a sign that stands apart outside the strip.
  const wider = { ...strip, length: strip.length + strip.thickness * 2 };
  const { data, width, height } = cutStrip(raster, wider);
  const plane = width * height;
  const green = Uint8Array.from(data.subarray(plane, plane * 2), (value) => (value + 1) * 127.5);
  const image = await sharp(green, { raw: { width, height, channels: 1 } })
    .normalise()
    .png()
    .toBuffer();
  return (await (await loadTesseract()).recognize(image)).data.text;
}

const digitsOf = (text: string) => text.replace(/\D/g, '');

/** Puts the signs of a second reading on the amounts of the first. Digits stay the first's. */
export function withSigns(tokens: Token[], secondReading: string): Token[] {
  let signed = tokens;
  for (const [, before, figure = '', after] of secondReading.matchAll(/([€£])?\s?(\d[\d.,]*\d)(?:\s?([€£])(?!\d))?/g)) {
    if (!before && !after) continue;
    const digits = digitsOf(figure);
    const token = signed.find(({ text }) => {
      if (/[€£$]/.test(text) || !AMOUNT.test(text)) return false;
      const own = digitsOf(text);
      return own === digits || (before !== undefined && own.slice(1) === digits && /^[^1]/.test(own));
    });
    if (!token) continue;
    const place = signed.indexOf(token);
    // What the first reading made of the sign: a letter, or a digit too many.
    const bare = digitsOf(token.text) === digits ? token.text : token.text.replace(/\d[.,]?/, '');
    const text = before
      ? bare.replace(/(?:(?<![a-z])[a-z?])?(?=\d)/i, before)
      : bare.replace(/(\d)[a-z?]?(\W*)$/i, `$1${after}$2`);
    const stray = signed[place + (before ? -1 : 1)];
    signed = signed
      .map((other) => (other === token ? { ...token, text } : other))
      .filter((other) => other !== stray || !/^[ECefL?]$/.test(other.text));
  }
  return signed;
}

/** PP-OCR has no € or £, so amounts are read again by Tesseract, which has. */
export async function restoreCurrencySigns(raster: Raster, runs: TextRun[]): Promise<TextRun[]> {
  const amounts = runs.filter(({ tokens }) => tokens.some(({ text }) => AMOUNT.test(text)));
  const marked = runs.filter(({ tokens }) => tokens.some(({ text }) => OTHER_CURRENCY.test(text)));
  if (marked.length > 1) return runs;

  const value = ({ tokens }: TextRun) => Number(digitsOf(tokens.findLast(({ text }) => AMOUNT.test(text))?.text ?? ''));
  const largestFirst = amounts
    .filter(({ tokens }) => tokens.length <= 8)
    .toSorted((a, b) => value(b) - value(a) || b.strip.y - a.strip.y);
  const restored = new Map<TextRun, TextRun>();
  for (const [index, run] of largestFirst.slice(0, MAX_REREADS).entries()) {
    if (index >= PROBES && restored.size === 0) break;
    const tokens = withSigns(run.tokens, await reread(raster, run));
    if (tokens !== run.tokens) restored.set(run, { ...run, tokens });
  }
  return runs.map((run) => restored.get(run) ?? run);
}
