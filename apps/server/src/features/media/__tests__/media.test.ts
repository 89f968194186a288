import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { expect, test } from 'vitest';
import { Firm, PIXEL, useServer } from '#testing';

const server = useServer();

test('an upload comes back byte for byte after a restart, but not to an employee or another company', async () => {
  const firm = await Firm.open(server.url);
  const path = `/media/${await firm.clerk.upload(PIXEL)}`;
  await server.restart();
  expect(await firm.approver.get(path)).toEqual(PIXEL);
  for (const outsider of [await firm.hire('employee'), (await Firm.open(server.url)).admin]) {
    expect((await outsider.try('GET', path)).status).toBe(404);
  }
});

test('a file is known by its bytes, and limited to 10 MB', async () => {
  const { clerk } = await Firm.open(server.url);
  const padded = (size) => Buffer.concat([PIXEL], size);
  await expect(clerk.upload('<html><body>Hello</body></html>', 'scan.png')).rejects.toThrow('unsupported_file');
  await expect(clerk.upload(padded(10 * 1024 * 1024 + 1))).rejects.toThrow('413');
  await expect(clerk.upload(padded(10 * 1024 * 1024))).resolves.toBeTypeOf('string');
});

test('the pages of a PDF are counted, and those of a damaged one are unknown', async () => {
  const { clerk } = await Firm.open(server.url);
  const pdf = new PDFDocument().addPage().addPage();
  pdf.end();
  const count = async (bytes: Buffer) => (await clerk.get(`/media/${await clerk.upload(bytes)}/info`)).pageCount;
  expect([await count(await buffer(pdf)), await count(PIXEL), await count(Buffer.from('%PDF-1.7 torn'))]).toEqual([
    3,
    1,
    null,
  ]);
});
