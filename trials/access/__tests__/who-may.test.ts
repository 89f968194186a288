import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { PIXEL } from '../../../apps/server/test/index.ts';
import { ANYONE, CALLS, SIGNED_IN, VENDOR } from './calls.ts';
import { leavesOf, prepare, readEveryTable, send, useOperatedServer, withValue } from './harness.ts';
import { openCompany, ROLES } from './records.ts';

const server = useOperatedServer();
const callsFor = (test) => CALLS.filter(test).map((call) => [call.name, call]);
const isGuarded = ({ who }) => who !== ANYONE && who !== VENDOR;
const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|[0-9a-f]{64}/g;

test('every route in the OpenAPI document is listed, and says there whether it needs a session', () => {
  const documented = Object.entries(server.document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => [`${method.toUpperCase()} ${path}`, Boolean(security)]),
  );
  expect(Object.fromEntries(documented)).toEqual(Object.fromEntries(CALLS.map((call) => [call.name, isGuarded(call)])));
});

describe('within a company', () => {
  let firm;
  beforeAll(async () => void (firm = await openCompany(server.url, 'Tern')));

  test.each(callsFor(isGuarded))('%s is open to its roles and to nobody else', async (_name, call) => {
    const allowed = call.who === SIGNED_IN ? ROLES : call.who;
    const request = await prepare(server, firm, call);
    expect((await send(server, request, null)).status).toBe(401);
    expect((await send(server, request, { accessToken: request.caller.refreshToken })).status).toBe(401);
    for (const role of ROLES.filter((role) => !allowed.includes(role)))
      expect((await send(server, request, firm.callers[role])).status, role).toBe(403);
    if (call.private)
      for (const colleague of [firm.callers.employee, firm.clerk, firm.payer, firm.admin])
        expect((await send(server, request, colleague)).status, colleague.user.role).toBe(404);
    if (call.who !== SIGNED_IN) expect((await send(server, request, server.operator)).status).toBe(403);

    for (const role of call.as ? ['admin'] : allowed.toReversed()) {
      const own = role === 'admin' ? request : await prepare(server, firm, call, firm.callers[role]);
      const { ok, text } = await send(server, own);
      expect(ok, `${role}: ${text}`).toBe(true);
      if (role === 'employee' && !call.path.includes('/me/bank')) expect(text).not.toMatch(/portalUrl|accountNumber/);
    }
  });

  test.each(callsFor(({ who }) => who === ANYONE))('%s needs no session', async (_name, call) => {
    expect(await send(server, await prepare(server, firm, call), null)).toMatchObject({ ok: true });
  });

  test.each(callsFor(({ who }) => who === VENDOR))('%s needs a live link and no session', async (_name, call) => {
    const request = await prepare(server, firm, call);
    const [linkId, signature] = request.params.token.split('.');
    for (const token of [linkId, `${linkId}.${'A'.repeat(signature.length)}`, `${randomUUID()}.${signature}`])
      expect((await send(server, withValue(request, ['params', 'token'], token))).status).toBe(404);
    expect(await send(server, request, null)).toMatchObject({ ok: true });

    const [{ id }] = (await firm.clerk.get('/purchase-orders?limit=1')).items;
    await firm.clerk.post(`/purchase-orders/${id}/revoke-link`);
    expect((await send(server, request, null)).status).toBe(410);
  });
});

describe('from another company', () => {
  const theirRequests = new Map();
  let ours, theirs, theirRows, theirIds;
  const rowsOf = async ({ id }) =>
    Object.entries(await readEveryTable(server))
      .flatMap(([table, rows]) =>
        rows.filter((row) => (row.companyId ?? row.id) === id).map((row) => `${table} ${JSON.stringify(row)}`),
      )
      .sort();
  const idsIn = ({ params, query, body }) =>
    leavesOf({ params, query, body }).filter(
      ({ value }) => typeof value === 'string' && value.match(ID)?.[0] === value,
    );

  beforeAll(async () => {
    [ours, theirs] = [await openCompany(server.url, 'Heron'), await openCompany(server.url, 'Zephyr')];
    for (const call of CALLS) if (call.who !== ANYONE) theirRequests.set(call, await prepare(server, theirs, call));
    theirRows = await rowsOf(theirs);
    theirIds = new Set(theirRows.join().match(ID));
  }, 300_000);

  function expectNothingOfTheirs({ text }, sentIds = []) {
    expect(text).not.toContain(theirs.name);
    expect((text.match(ID) ?? []).filter((id) => theirIds.has(id) && !sentIds.includes(id))).toEqual([]);
  }

  test.each(callsFor(({ who }) => who !== ANYONE))('%s takes their ids for unknown ones', async (_name, call) => {
    let request = await prepare(server, ours, call);
    for (const { path, value: theirId } of idsIn(theirRequests.get(call))) {
      const answers = [];
      for (const id of [theirId, randomUUID()]) {
        const answer = await send(server, withValue(request, path, id));
        expectNothingOfTheirs(answer, [id]);
        answers.push({ status: answer.status, says: answer.ok || answer.text.replaceAll(id, '') });
        if (answer.ok && call.method !== 'GET') request = await prepare(server, ours, call);
      }
      expect(answers[0], path.join('.')).toEqual(answers[1]);
      if (path[0] === 'params') expect(answers[0].status, path.join('.')).toBe(404);
    }
    const unfiltered = call.method === 'GET' && !call.params ? [await send(server, { ...request, query: {} })] : [];
    for (const answer of [await send(server, request), ...unfiltered]) expectNothingOfTheirs(answer);
  });

  test('the operator, with a company of their own, reaches none of their records but tickets', async () => {
    await server.operator.post('/companies', { name: 'Hosts', baseCurrency: 'USD', country: 'US' });
    for (const [call, request] of theirRequests) {
      if (!isGuarded(call) || call.path.includes('/tickets') || call.as || call.alone) continue;
      const answer = await send(server, request, server.operator);
      expectNothingOfTheirs(
        answer,
        idsIn(request).map(({ value }) => value),
      );
      if (call.params && !call.body?.pin) expect(answer.status, call.name).toBe(404);
    }
  });

  test('none of those calls changed a row of theirs', async () => {
    const rows = await rowsOf(theirs);
    expect(rows.filter((row) => !theirRows.includes(row)).join('\n')).toBe('');
    expect(rows).toHaveLength(theirRows.length);
  });

  test('the operator reads and answers their tickets, and gets only the files attached to them', async () => {
    const tickets = [...theirRequests].filter(([{ path }]) => path.includes('/tickets/'));
    for (const [call, request] of tickets) {
      expect((await send(server, request, server.operator)).ok, call.name).toBe(true);
      if (!call.params.fileKey) continue;
      const unattached = withValue(request, ['params', 'fileKey'], await theirs.clerk.upload(PIXEL));
      expect((await send(server, unattached, server.operator)).status).toBe(404);
    }
  });
});
