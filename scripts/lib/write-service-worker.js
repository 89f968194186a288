import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { root } from './run.js';

/** Puts the app's service worker in an exported `folder`, headed by the list of every file there. */
export function writeServiceWorker(folder) {
  const names = readdirSync(folder, { recursive: true })
    .filter((name) => name !== 'metadata.json' && statSync(join(folder, name)).isFile())
    .sort();
  const hash = createHash('sha256');
  for (const name of names) hash.update(name).update(readFileSync(join(folder, name)));
  const build = { id: hash.digest('hex').slice(0, 16), paths: names.map((name) => `/${name.replaceAll(sep, '/')}`) };
  const worker = readFileSync(join(root, 'apps/mobile/web/service-worker.js'), 'utf8');
  writeFileSync(join(folder, 'service-worker.js'), `const BUILD = ${JSON.stringify(build)};\n${worker}`);
}
