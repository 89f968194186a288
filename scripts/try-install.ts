// Behind `npm run try-install`: installs the package as an operator would, in empty folders, and does the main job.
// Name `tarball` or `git` for one way only. The second installs the last commit.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { Firm } from '../apps/server/test/firm.ts';
import { startPayables } from '../trials/payables-process.ts';

const root = fileURLToPath(new URL('..', import.meta.url));
const scratch = mkdtempSync(join(tmpdir(), 'payables-install-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));

// `npm run` hands this checkout's settings on to whatever it starts, and an operator has none of them.
const OURS = /^(npm_(package|lifecycle|command|config_(local_prefix|onnxruntime|allow_scripts))|INIT_CWD)/;
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !OURS.test(name)));
const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', args, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });

const sources: Record<string, () => string> = {
  tarball() {
    npm(root, 'pack', '--loglevel', 'warn', '--pack-destination', scratch);
    return join(scratch, readdirSync(scratch).find((name) => name.endsWith('.tgz')) ?? '');
  },
  git: () => `git+${pathToFileURL(root)}`,
};

/** Pixels only, so that reading it needs the OCR models and their runtime. */
function invoicePicture() {
  const lines = [
    'Alder Timber Ltd',
    'Invoice',
    'Invoice number: AT-2041',
    'Invoice date: 2026-03-02',
    'Total USD $482.50',
  ];
  const text = lines.map((line, row) => `<text x="80" y="${120 + row * 90}">${line}</text>`).join('');
  const page = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1300" font-family="sans-serif" font-size="32">${text}</svg>`;
  return sharp(Buffer.from(page)).flatten({ background: 'white' }).png().toBuffer();
}

async function doMainJob(url: string) {
  const script = /src="([^"]+\.js)"/.exec(await (await fetch(url)).text())?.[1];
  assert((await fetch(`${url}${script}`)).ok, 'The web app is not served');
  const firm = await Firm.open(url);
  const vendor = await firm.vendor({ name: 'Alder Timber Ltd' });
  const order = await firm.order(vendor, [[10, 48.25]]);
  await firm.receive(order, 10);
  const imageId = await firm.clerk.upload(await invoicePicture());
  const read = async (triesLeft: number): Promise<string> => {
    const { body, codes } = await firm.clerk.try('POST', '/invoices/extract', { fileKey: imageId });
    // On a busy machine the first reading, which loads the models, can run out of time.
    return codes.includes('file_slow') && triesLeft > 0 ? read(triesLeft - 1) : JSON.stringify(body);
  };
  const reading = await read(2);
  for (const value of ['"AT-2041"', ':482.5', vendor.id])
    assert(reading.includes(value), `${value} is not in ${reading}`);
  const invoice = await firm.approved(vendor, [[10, 48.25]], { order, imageId });
  assert.deepEqual([invoice.status, invoice.matchStatus], ['approved', 'matched']);
}

const filesOf = (folder: string) =>
  readdirSync(folder, { recursive: true }).filter((name) => /\.(ttf|png)$/.test(String(name)));

for (const way of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(sources)) {
  console.log(`\n▸ Installing from the ${way}`);
  const folder = join(scratch, way);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--no-audit', sources[way]?.() ?? assert.fail('Name tarball or git.'));

  const installed = (path: string) => join(folder, 'node_modules', path);
  for (const name of ['expo', 'react-native', 'typescript', 'vitest', 'esbuild', 'onnxruntime-node'])
    assert(!existsSync(installed(name)), `${name} was installed`);
  assert(filesOf(installed('payables/dist/web')).length > 0, "The web app's fonts were left out");
  assert.match(String(execFileSync(installed('.bin/payables'), ['--help'])), /backup FILE/);
  for (const mode of ['start', 'demo'] as const) {
    const server = await startPayables(
      mode,
      { DATA_DIR: join(folder, mode), OPEN_SIGN_UP: 'true' },
      installed('.bin/payables'),
    );
    await doMainJob(server.url).finally(() => server.stop());
    console.log(`✓ payables ${mode} read, matched and approved an invoice`);
  }
}
