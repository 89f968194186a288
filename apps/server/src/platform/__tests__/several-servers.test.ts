import { expect, test } from 'vitest';
import { signUp, useServer } from '#testing';
import { readSettings } from '../settings.ts';
import { SWEEP_EVERY_MS, sweepAll } from '../sweeps.ts';

const [plain, direct, proxied] = [
  useServer(),
  useServer({ REQUESTS_A_MINUTE: '10' }),
  useServer({ REQUESTS_A_MINUTE: '250', TRUST_PROXY: 'loopback' }),
];

async function admitted({ url }, count, addressOf) {
  const ask = (_, n) => fetch(`${url}/api/health`, { headers: { 'x-forwarded-for': addressOf(n) } });
  return (await Promise.all(Array.from({ length: count }, ask))).filter(({ ok }) => ok).length;
}

test("one limit holds across servers, for the address that a trusted proxy gives and nobody else's word", async () => {
  expect(await admitted(direct, 30, (n) => `192.0.2.${n}`)).toBe(10);
  expect(await admitted(proxied, 300, () => '192.0.2.1')).toBe(250);
  expect(await admitted(proxied, 5, () => '192.0.2.2')).toBe(5);
});

test('however many servers sweep, each company is swept once a round', async () => {
  const founded = [];
  for (const name of ['Tern', 'Heron', 'Wren']) {
    const founder = await signUp(plain.url, 'Ada');
    founded.push((await founder.post('/companies', { name, baseCurrency: 'USD', country: 'US' })).id);
  }
  async function round() {
    const swept = [];
    const note = async ({ company }) => void swept.push(company.id);
    await Promise.all([1, 2, 3].map(() => sweepAll(plain.services, [note], (error) => swept.push(error))));
    return swept.sort();
  }
  expect(await round()).toEqual(founded.sort());
  expect(await round()).toEqual([]);
  for (const jumpMs of [SWEEP_EVERY_MS, -24 * 3_600_000]) {
    plain.passMs(jumpMs);
    expect(await round()).toEqual(founded);
  }
});

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://db'],
  ['S3_URL', 'http://127.0.0.1/no-keys-given'],
  ['S3_SECRET_KEY', 'no-address-given'],
  ['SECRET_KEY', 'short'],
  ['TRUST_PROXY', 'true'],
  ['REQUESTS_A_MINUTE', '0'],
])('a bad %s is named, and not repeated', (name, value) => {
  expect(() => readSettings('real', { [name]: value })).toThrow(name);
  if (name.includes('KEY')) expect(() => readSettings('real', { [name]: value })).not.toThrow(value);
});
