import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './run.js';

const NOT_SOURCE = /^(\..*|node_modules|__tests__|android|ios|dist)$/;

function filesUnder(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  const names = readdirSync(join(root, path)).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(join(path, name)));
}

/**
 * Tells whether `sources` still hold what they held when `stampFile` was written. It compares contents,
 * because a checkout or a copy changes file times.
 */
export function freshness(stampFile, sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder)) hash.update(file).update(readFileSync(join(root, file)));
  const digest = hash.digest('hex');
  const stamp = join(root, stampFile);
  return {
    isFresh: existsSync(stamp) && readFileSync(stamp, 'utf8') === digest,
    record: () => writeFileSync(stamp, digest),
  };
}
