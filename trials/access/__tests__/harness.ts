import { beforeAll, beforeEach } from 'vitest';
import { firstAccountLink } from '../../../apps/server/src/features/accounts/index.ts';
import { inSnapshot, listTables, readTable } from '../../../apps/server/src/platform/database/engines.ts';
import { signUp, useServer } from '../../../apps/server/test/index.ts';
import { Stage } from './records.ts';

const HUNG_MS = 60_000;

/** A server with an `operator`, and its OpenAPI `document`. */
export function useOperatedServer(variables = {}, options = {}) {
  const settings = {
    REQUESTS_A_MINUTE: '1000000',
    // So that mail is queued, and each company has an address for invoices. Nothing here sends or fetches any.
    SMTP_URL: 'smtp://127.0.0.1',
    IMAP_URL: 'imap://bills%40example.test:unused@127.0.0.1',
  };
  const server = useServer({ ...settings, ...variables }, options);
  beforeAll(async () => {
    const inviteToken = new URL(await firstAccountLink(server.services)).searchParams.get('token');
    server.operator = await signUp(server.url, 'Olu Operator', { inviteToken });
    server.document = await (await fetch(`${server.url}/api/openapi.json`)).json();
  });
  // A long run outlasts an access token.
  beforeEach(() => server.services.db.updateTable('sessions').set({ accessExpiresAt: '2999' }).execute());
  return server;
}

/** Makes the records of one of `CALLS`, and gives the request with which `me` would succeed. */
export async function prepare(server, firm, call, me = firm.callers.admin) {
  const stage = new Stage(server, firm, me);
  const { method, path, params, query, body, form, fields, files, as } = call;
  const parts = await stage.fill({ params, query, body, form, fields, files });
  return { method, path, ...parts, caller: as ? await stage.make(as) : me };
}

const textOf = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value)).toWellFormed();

const pairsOf = (values = {}) =>
  Object.entries(values).flatMap(([name, value]) => [value ?? []].flat().map((one) => [name, textOf(one)]));

function contentOf({ raw, body, form, fields, files }) {
  if (raw) return { body: raw.bytes, type: raw.type };
  if (form) return { body: new URLSearchParams(pairsOf(form)) };
  if (!files) return body === undefined ? {} : { body: JSON.stringify(body), type: 'application/json' };
  const parts = new FormData();
  for (const [name, value] of pairsOf(fields)) parts.append(name, value);
  parts.append('file', new Blob([files[0]]), 'file');
  return { body: parts };
}

export async function send(server, request, caller = request.caller) {
  const { method, params, query, headers } = request;
  const path = request.path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(textOf(params[name])));
  const { body, type } = contentOf(request);
  const reply = await fetch(`${server.url}${path}?${new URLSearchParams(pairsOf(query))}`, {
    method,
    body,
    redirect: 'manual',
    signal: AbortSignal.timeout(HUNG_MS),
    headers: {
      ...(type && { 'content-type': type }),
      ...(caller && { authorization: `Bearer ${caller.accessToken}` }),
      ...headers,
    },
  });
  const text = await reply.text();
  const json = reply.headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined;
  return { status: reply.status, headers: reply.headers, text, json, ok: reply.status < 400 };
}

/** A copy of `whole` with `value` at a path of keys. */
export function withValue(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  const isKept = whole && typeof whole === 'object' && Array.isArray(whole) === (typeof key === 'number');
  const copy = typeof key === 'number' ? [...(isKept ? whole : [])] : { ...(isKept && whole) };
  copy[key] = withValue(copy[key], rest, value);
  return copy;
}

/** Each plain value in `whole`, with its path of keys. */
export const leavesOf = (whole, path = []) =>
  whole && typeof whole === 'object'
    ? Object.entries(whole).flatMap(([key, part]) => leavesOf(part, [...path, Array.isArray(whole) ? +key : key]))
    : [{ path, value: whole }];

export const readEveryTable = ({ services }) =>
  inSnapshot(services.db, async (db) => {
    const tables = {};
    for (const name of await listTables(db)) {
      tables[name] = [];
      for await (const rows of readTable(db, name)) tables[name].push(...rows);
    }
    return tables;
  });
