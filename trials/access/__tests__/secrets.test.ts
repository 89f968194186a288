import { randomUUID } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { PASSWORD, PIN } from '../../../apps/server/test/index.ts';
import { CALLS } from './calls.ts';
import { leavesOf, prepare, readEveryTable, send, useOperatedServer } from './harness.ts';
import { ACCOUNT_NUMBERS, IBAN, openCompany } from './records.ts';

const written = [];
const spies = [process.stdout, process.stderr].map((stream) =>
  vi.spyOn(stream, 'write').mockImplementation((text) => written.push(String(text)) > 0),
);
afterAll(() => spies.forEach((spy) => spy.mockRestore()));
const server = useOperatedServer({ LOG_LEVEL: 'info' }, { alone: true });

/** Of a portal link only the signature is secret. */
const tokensIn = (whole) =>
  leavesOf(whole).flatMap(({ path, value }) =>
    value && /token|portalUrl/i.test(String(path.at(-1))) ? value.split('.').at(-1) : [],
  );

/** A number counts only where it stands alone, as six digits can turn up inside any id or time. */
const foundIn = (text, secrets) =>
  secrets.filter((secret) =>
    /^\d+$/.test(secret) ? new RegExp(`(?<![\\w.+/-])${secret}(?!\\w)`).test(text) : text.includes(secret),
  );

test('no password, PIN, token, link or account number is logged, audited or stored as it was sent', async () => {
  const firm = await openCompany(server.url, 'Tern');
  const typed = [PASSWORD, PIN, ...Object.values(ACCOUNT_NUMBERS)];
  const tokens = new Set();
  const { db } = server.services;
  for (const call of CALLS) {
    const { caller, ...request } = await prepare(server, firm, call);
    const keyed = { ...request, headers: { 'idempotency-key': randomUUID() } };
    const failing = vi.spyOn(db, 'transaction').mockImplementation(() => {
      throw Object.assign(new Error('The row was refused'), { detail: JSON.stringify(request) });
    });
    await send(server, keyed, caller).finally(() => failing.mockRestore());
    await send(server, { ...keyed, path: `${request.path}/unknown` }, caller);
    const { ok, json } = await send(server, keyed, caller);
    expect(ok, call.name).toBe(true);
    const { params, body } = request;
    const answered = call.path.endsWith('openapi.json') ? {} : json;
    for (const token of tokensIn({ params, body, answered, accessToken: caller.accessToken })) tokens.add(token);
    if (!/bank-files.*content/.test(call.path)) expect(foundIn(JSON.stringify(json ?? ''), typed)).toEqual([]);
  }

  const [log, tables] = [written.join(''), await readEveryTable(server)];
  expect(log).toMatch(/"url":"\/portal\/"[^]*request failed/);
  expect(tokens.size).toBeGreaterThan(20);
  expect(foundIn(log, [...typed, IBAN, ...tokens])).toEqual([]);
  for (const [name, rows] of Object.entries(tables))
    expect(foundIn(JSON.stringify(rows), [...typed, ...tokens]), name).toEqual([]);
  const answers = tables.idempotencyKeys.map(({ sealedAnswer }) => server.services.secrets.unseal(sealedAnswer));
  expect(answers.length).toBeGreaterThan(50);
  expect(foundIn(answers.join(), typed)).toEqual([]);
  expect(foundIn(JSON.stringify([tables.auditLog, tables.idempotencyKeys, tables.notifications]), [IBAN])).toEqual([]);
});
