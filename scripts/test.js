// Behind `npm test`: runs every check, or only those named, as in `npm test -- lint unit`.
import { join } from 'node:path';
import { buildServer } from './lib/build-server.js';
import { buildWeb } from './lib/build-web.js';
import { findChromium } from './lib/chromium.js';
import { install } from './lib/install.js';
import { root, run, step } from './lib/run.js';

const checks = {
  lint: () => step('Lint and formatting', () => run('npm', ['run', 'lint'])),
  types: () => step('Types', () => run('npm', ['run', 'typecheck'])),
  unit: () => step('Unit and API tests', () => run('npx', ['vitest', 'run'])),
  // The app's cache keeps timers that outlive the tests, hence --forceExit.
  app: () =>
    step('App tests, as iOS and as Android', () =>
      run('npx', ['jest', '--forceExit'], { cwd: join(root, 'apps/mobile') }),
    ),
  browser: async () =>
    (await buildServer()) &&
    (await buildWeb()) &&
    step('Browser tests', async () => {
      if (!findChromium()) await run('npx', ['playwright', 'install', 'chromium']);
      await run('npx', ['playwright', 'test']);
    }),
};

const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(checks);
if (!asked.every((name) => Object.hasOwn(checks, name))) {
  console.error(`Name any of these checks: ${Object.keys(checks).join(', ')}.`);
  process.exit(1);
}

await install();
const failed = [];
for (const name of asked) if (!(await checks[name]())) failed.push(name);
console.log(failed.length ? `\n✗ Failed: ${failed.join(', ')}` : '\n✓ All checks passed');
