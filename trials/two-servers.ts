// Behind `npm run two-servers -- [steps]`, which first starts PostgreSQL and SeaweedFS.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPayables } from './payables-process.ts';
import { overHttp } from './simulation/client.ts';
import { runCompany } from './simulation/run-company.ts';

const STEPS = Number(process.argv[2] ?? 1000);
const { TEST_DATABASE_URL, TEST_S3_URL, TEST_S3_ACCESS_KEY, TEST_S3_SECRET_KEY } = process.env;
assert(TEST_DATABASE_URL && TEST_S3_URL, 'Run this through `npm run two-servers`.');

console.log(`\n▸ ${STEPS} simulated steps on two processes, one of them killed halfway and started again`);
const folder = mkdtempSync(join(tmpdir(), 'payables-two-'));
process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
const shared = {
  DATABASE_URL: TEST_DATABASE_URL,
  S3_URL: TEST_S3_URL,
  S3_ACCESS_KEY: TEST_S3_ACCESS_KEY,
  S3_SECRET_KEY: TEST_S3_SECRET_KEY,
  SECRET_KEY: randomBytes(64).toString('base64'),
};
const start = (name: string, PORT?: string) => startPayables('demo', { ...shared, PORT, DATA_DIR: join(folder, name) });
const [steady, doomed] = [await start('steady'), await start('doomed')];

let revived: ReturnType<typeof start> | undefined;
let [steps, resent] = [0, 0];
const inTurn = overHttp([steady.url, doomed.url], () => resent++);
const result = await runCompany(
  (call) => {
    const answer = inTurn(call);
    // Shortly after a write has set out, so that the kill falls among requests in hand.
    if (!revived && steps >= STEPS / 2 && call.method === 'POST') {
      const soon = new Promise((later) => setTimeout(later, 5));
      revived = soon.then(() => doomed.stop('SIGKILL')).then(() => start('doomed', new URL(doomed.url).port));
    }
    return answer;
  },
  { seed: 1, steps: STEPS, fullCheckEvery: 250, onStep: () => void steps++ },
);
assert(revived && resent > 0, 'The kill met no request.');
await Promise.all([steady.stop(), (await revived).stop()]);
assert.deepEqual(
  readdirSync(folder, { recursive: true }).sort(),
  ['doomed', 'steady'],
  'A server kept data to itself.',
);
console.log(
  `✓ Every check held for ${result.steps} steps and ${result.days} days. ${resent} requests were sent again.`,
);

console.log('\n▸ The API tests, each file on two servers that take requests in turn until one is stopped halfway');
execFileSync('npx', ['vitest', 'run', 'apps/server', 'trials/access'], { stdio: 'inherit' });
