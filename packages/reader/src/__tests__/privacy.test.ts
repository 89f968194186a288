import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createReader } from '../index.ts';
import { context, drawInvoice, makePdf, ubl } from './documents.ts';

it('loads no OCR runtime into the process that imports it', () => {
  const { sharedObjects } = process.report.getReport() as { sharedObjects: string[] };
  expect(sharedObjects.filter((path) => path.includes('onnxruntime'))).toEqual([]);
});

it('opens no connection while it reads', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'payables-reader-'));
  const log = join(folder, 'connections');
  vi.stubEnv('CONNECTION_LOG', log);
  vi.stubEnv('ORT_DISABLE_TELEMETRY', undefined);
  vi.stubEnv('NODE_OPTIONS', `--require ${JSON.stringify(join(import.meta.dirname, 'note-connections.cjs'))}`);
  const reader = createReader({ timeLimitMs: 120_000 });
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await reader.close();
    await rm(folder, { recursive: true });
  });

  // A picture with euro signs takes every engine: PDFium draws it, PP-OCR reads it, Tesseract finds the signs.
  const picture = await reader.renderPage(await makePdf((pdf) => drawInvoice(pdf, '€')), 1);
  expect(await reader.readInvoice(picture, context)).toMatchObject({ currency: 'EUR', total: 182.6 });
  await reader.readInvoice(ubl(), context);

  expect(await readFile(log, 'utf8')).toBe('telemetry off\n');
});
