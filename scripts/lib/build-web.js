import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { freshness } from './freshness.js';
import { root, run, step } from './run.js';
import { writeServiceWorker } from './write-service-worker.js';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf)$/;

async function exportWeb() {
  const staging = join(root, 'dist/web.next');
  await run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', '../../dist/web.next'], {
    cwd: join(root, 'apps/mobile'),
  });
  writeServiceWorker(staging);
  for (const name of readdirSync(staging, { recursive: true }).filter((name) => COMPRESSIBLE.test(name))) {
    const file = join(staging, name);
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
  rmSync(join(root, 'dist/web'), { recursive: true, force: true });
  renameSync(staging, join(root, 'dist/web'));
}

export async function buildWeb() {
  const sources = ['apps/mobile', 'packages/domain', 'package-lock.json', 'scripts/lib'];
  const { isFresh, record } = freshness('dist/web/.stamp', sources);
  return isFresh || step('Building the web app (about two minutes, the first time)', () => exportWeb().then(record));
}
