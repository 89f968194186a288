// The limits that docs/api.md states, each at its edge.
import { request as httpRequest } from 'node:http';
import { beforeAll, describe, expect, test } from 'vitest';
import { PIXEL } from '../../../apps/server/test/index.ts';
import { CALLS } from './calls.ts';
import { prepare, send, useOperatedServer, withValue } from './harness.ts';
import { openCompany } from './records.ts';
import { E_INVOICE, statusReport } from './samples.ts';
import { placesIn } from './spoil.ts';

const MB = 1024 * 1024;
const server = useOperatedServer();
let firm;
beforeAll(async () => void (firm = await openCompany(server.url, 'Tern')));

const callNamed = (name) => CALLS.find((call) => call.name === name);
async function sendWith(name, path, change) {
  const request = await prepare(server, firm, callNamed(name));
  return send(server, withValue(request, path, change(path.reduce((part, key) => part?.[key], request))));
}
const sendFile = (name, content) => sendWith(name, ['files'], () => [Buffer.from(content)]);
const extract = async (content) =>
  firm.clerk.try('POST', '/invoices/extract', { fileKey: await firm.clerk.upload(Buffer.from(content)) });

describe('size', () => {
  test.each(CALLS.filter(({ files }) => files).map(({ name }) => name))(
    '%s refuses a file over 10 MB',
    async (name) => {
      expect((await sendFile(name, Buffer.alloc(10 * MB + 1))).status).toBe(413);
    },
  );

  test('a JSON body is refused by its stated length, before it is read', async () => {
    const status = await new Promise((answered, failed) => {
      const headers = { 'content-type': 'application/json', 'content-length': 4 * MB + 1 };
      const asking = httpRequest(`${server.url}/api/auth/sign-in`, { method: 'POST', headers }, ({ statusCode }) => {
        answered(statusCode);
        asking.destroy();
      });
      asking.on('error', failed).flushHeaders();
    });
    expect(status).toBe(413);
  });

  test('a portal form takes 64 kB', async () => {
    const sent = await sendWith('POST /portal/{token}/decline', ['form', 'comment'], () => 'a'.repeat(64 * 1024));
    expect(sent.status).toBe(413);
  });

  test.each(['POST /api/invoices', 'POST /api/purchase-orders'])('%s takes 500 lines', async (name) => {
    const withLines = (count) => sendWith(name, ['body', 'lines'], ([line]) => Array(count).fill(line));
    expect((await withLines(500)).status).toBe(201);
    expect((await withLines(501)).json.reasons).toMatchObject([{ field: 'lines' }]);
  });

  test('every text and list of every request has a greatest length', () => {
    const isBounded = ({ type, enum: choices, const: only, maxLength, maxItems, format, pattern }) =>
      type === 'array' ? maxItems : type !== 'string' || choices || only || maxLength || format || pattern;
    const endless = Object.entries(server.document.paths).flatMap(([route, methods]) =>
      Object.values(methods)
        .flatMap(({ requestBody }) => (requestBody ? placesIn(requestBody.content['application/json'].schema, []) : []))
        .filter(({ path, schema }) => !isBounded(schema) && !/currency$/i.test(String(path.at(-1))))
        .map(({ path }) => `${route} ${path.join('.')}`),
    );
    expect(endless.join('\n')).toBe('');
  });

  test.each([
    ['POST /api/vendors/preview', `Name${',x'.repeat(500)}\nAlder`, 'over 500 columns'],
    ['POST /api/vendors/preview', `Name${'\nAlder'.repeat(5001)}`, 'over 5,000 vendors'],
    [
      'POST /api/card-transactions/preview',
      `Date,Name,Amount${'\n2026-03-14,Taxi,1.50'.repeat(50_001)}`,
      'over 50,000',
    ],
  ])('%s refuses a table that is too large (%#)', async (name, content, words) => {
    expect((await sendFile(name, content)).json.message).toContain(words);
  });
});

describe('XML', () => {
  const nested = (xml, depth) =>
    String(xml).replace(/<\/\w+>$/, (end) => `${'<a>'.repeat(depth)}${'</a>'.repeat(depth)}${end}`);
  const withEntity = (xml) => String(xml).replace(/<(Invoice|Document)>/, '<!DOCTYPE a [<!ENTITY e "text">]>$&');

  test('a bank report may nest 100 deep and declare no entity', async () => {
    const statusOf = async (xml) => (await sendFile('POST /api/bank-reports', xml)).status;
    const report = statusReport('E1');
    expect(await statusOf(nested(report, 99))).toBeLessThan(300);
    for (const xml of [nested(report, 101), nested(report, 100_000), withEntity(report)])
      expect(await statusOf(xml)).toBe(422);
  });

  test('an e-invoice may nest 100 deep and declare no entity', async () => {
    expect((await extract(nested(E_INVOICE, 99))).body.total).toBe(143);
    for (const xml of [nested(E_INVOICE, 101), nested(E_INVOICE, 100_000), withEntity(E_INVOICE)])
      expect((await extract(xml)).status).toBe(422);
  });
});

describe('uploads', () => {
  const SCRIPT = '<script xmlns="http://www.w3.org/1999/xhtml">alert(1)</script>';
  const disguised = [
    String(E_INVOICE).replace('<ID>', `${SCRIPT}<ID>`),
    `<html><Invoice >${SCRIPT}</html>`,
    `<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg">${SCRIPT}</svg>`,
    `%PDF-1.4\n${SCRIPT}`,
    Buffer.concat([PIXEL, Buffer.from(SCRIPT)]),
  ];

  test('a page or an SVG is refused, whatever its name', async () => {
    for (const content of [`<html>${SCRIPT}</html>`, `<svg>${SCRIPT}</svg>`])
      await expect(firm.clerk.upload(Buffer.from(content), 'scan.png')).rejects.toThrow('unsupported_file');
  });

  test.each(disguised)(
    'a script inside an accepted file cannot run from any route that serves it (%#)',
    async (content) => {
      const { clerk } = firm;
      const fileKey = await clerk.upload(Buffer.from(content), 'page.html');
      const ticket = await clerk.post('/tickets', { subject: 'Look', body: 'At this', attachmentId: fileKey });
      const receipt = await clerk.post('/receipts', { fileKey });
      const order = await firm.order(await firm.vendor(), [[1, 1]], { attachmentIds: [receipt.id] });
      await clerk.put(`/purchase-orders/${order.id}/attachments/${receipt.id}`, { shared: true });
      const { portalUrl } = await clerk.post(`/purchase-orders/${order.id}/send`);
      for (const path of [
        `/api/media/${fileKey}`,
        `/api/tickets/${ticket.id}/attachments/${fileKey}`,
        `${new URL(portalUrl).pathname}/files/${receipt.id}`,
      ]) {
        const { text, headers } = await send(server, { method: 'GET', path }, clerk);
        expect(text).toContain(SCRIPT);
        expect(Object.fromEntries(headers)).toMatchObject({
          'content-type': expect.not.stringMatching(/html|svg/),
          'content-disposition': expect.stringMatching(/^attachment/),
          'content-security-policy': expect.stringContaining("default-src 'none'"),
          'x-content-type-options': 'nosniff',
        });
      }
    },
  );
});
