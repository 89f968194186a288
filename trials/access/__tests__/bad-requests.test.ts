import { beforeAll, expect, test } from 'vitest';
import { verifyInstallation } from '../../../apps/server/src/features/integrity/index.ts';
import { CALLS } from './calls.ts';
import { leavesOf, prepare, send, useOperatedServer, withValue } from './harness.ts';
import { openCompany } from './records.ts';
import { badValue, BROKEN_BODIES, diceFor, placesIn, ROUNDS, SEED, spoilFile } from './spoil.ts';

const TRIES_A_PLACE = 3;
const TRIES_A_FILE = 12;
/** A portal link takes 30 forms a minute. */
const TRIES_A_REQUEST = 25;
const INSIDES = /node_modules|\.[jt]s:\d+|SQLITE_|syntax for type|Cannot read prop|is not a function|\[big\.js\]/;

const server = useOperatedServer();
let sharedFirm;
beforeAll(async () => void (sharedFirm = await openCompany(server.url, 'Tern')));

function placesOf({ method, path }, request) {
  const { parameters = [], requestBody } = server.document.paths[path][method.toLowerCase()];
  const { query, form, fields } = request;
  return [
    ...parameters.flatMap(({ name, schema, in: where }) =>
      placesIn(schema, [where === 'path' ? 'params' : 'query', name]),
    ),
    ...(requestBody ? placesIn(requestBody.content['application/json'].schema, ['body']) : []),
    ...leavesOf({ query, form, fields }).flatMap(({ path, value }) => (value ? { path, schema: {} } : [])),
  ];
}

/** Each turns a good request into a bad one. */
function spoilersOf(call, request, dice) {
  const places = placesOf(call, request);
  const spoil = (good, place) => {
    const value = place.path.reduce((part, key) => part?.[key], good);
    return withValue(good, place.path, badValue(dice, place, value));
  };
  const atPlace = (place) => (good) => spoil(dice.chance(0.3) ? spoil(good, dice.any(places)) : good, place);
  const inFile = (_file, index) => (good) => ({ ...good, files: [spoilFile(dice, good.files[index])] });
  const times = (count, spoilers) => Array.from({ length: count * ROUNDS }, () => spoilers).flat();
  const bodies = call.files ? BROKEN_BODIES : times(2, [null]).map(() => dice.any(BROKEN_BODIES));
  return [
    ...times(TRIES_A_PLACE, places.map(atPlace)),
    ...times(TRIES_A_FILE, call.files?.map(inFile) ?? []),
    ...(call.method === 'GET' ? [] : bodies.map((raw) => (good) => ({ ...good, raw }))),
    (good) => ({ ...good, headers: { 'idempotency-key': dice.one(['\xff', 'k'.repeat(201), '__proto__']) } }),
  ];
}

async function sendAndJudge(request, faults) {
  const answer = await send(server, request).catch(({ message }) => ({ status: 599, text: message }));
  const { status, text, json } = answer;
  const isExplained = status < 400 || (json ? json.reasons?.length > 0 : !request.path.startsWith('/api'));
  const isRunnable = !json && request.path.startsWith('/portal') && text.includes('<script>');
  if (status >= 500 || !isExplained || isRunnable || INSIDES.test(text)) {
    const { caller, files, ...shown } = request;
    const input = JSON.stringify({ ...shown, file: files?.[0].toString() }).replace(/(.{1,4}?)\1{20,}/g, '$1$1$1…');
    faults.push(`SEED=${SEED}: ${status} ${text.slice(0, 200)} for ${input.slice(0, 1500)}`);
  }
  return answer;
}

/** An odd value that was let in must not break the steps that come after it. */
async function carryOn(firm, request, { json }, faults) {
  const [, path] = /^(\/api\/(?:invoices|purchase-orders|expenses))(\/{id})?$/.exec(request.path) ?? [];
  if (!path || !json?.id) return;
  const step = (method, path, body, caller) => sendAndJudge({ method, path, body, caller }, faults);
  const submitted = await step('POST', `${path}/${json.id}/submit`, {}, request.caller);
  if (!submitted.ok) return;
  const decision = { version: submitted.json.version, overrideReason: 'Agreed' };
  await step('POST', `${path}/${json.id}/approve`, decision, firm.admin);
  if (path.endsWith('orders')) await step('GET', `${path}/${json.id}/pdf`, undefined, firm.admin);
  else await step('POST', '/api/payments', firm.paymentBody([json], 1, { method: 'manual' }), firm.payer);
}

// Reads come last, so that they also meet whatever the writes let in.
const inOrder = CALLS.toSorted((a, b) => (a.method === 'GET') - (b.method === 'GET'));

test.each(inOrder.map((call) => [call.name, call]))(
  '%s answers bad input with a reason',
  async (name, call) => {
    const faults = [];
    const firm = call.alone ? await openCompany(server.url, 'Heron') : sharedFirm;
    let good = await prepare(server, firm, call);
    for (const [index, spoil] of spoilersOf(call, good, diceFor(name)).entries()) {
      const request = spoil(good);
      const answer = await sendAndJudge(request, faults);
      const hasChanged = answer.ok && call.method !== 'GET';
      if (hasChanged) await carryOn(firm, request, answer, faults);
      if (hasChanged || (index + 1) % TRIES_A_REQUEST === 0) good = await prepare(server, firm, call);
      // So that wrong passwords and PINs never add up to a lock, behind which nothing would be tried.
      await server.services.db.deleteFrom('signInFailures').execute();
      await server.services.db.updateTable('pins').set({ misses: 0 }).execute();
    }
    await sendAndJudge(good, faults);
    expect(faults.length, faults.join('\n')).toBe(0);
  },
  120_000 * ROUNDS,
);

test('an address that cannot be decoded is refused with a reason', async () => {
  const faults = [];
  for (const path of ['/api/invoices/%ff', '/api/%', '/portal/%c0'])
    expect((await sendAndJudge({ method: 'GET', path }, faults)).ok).toBe(false);
  expect(faults.length, faults.join('\n')).toBe(0);
});

test(
  'what was let in can be read and swept, and the books are sound',
  async () => {
    await server.readArrivals();
    await server.passDays(sharedFirm, 40);
    expect((await verifyInstallation(server.services)).flatMap(({ faults }) => faults)).toEqual([]);
  },
  120_000 * ROUNDS,
);
