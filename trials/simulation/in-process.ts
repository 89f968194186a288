import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { build, type Plugin } from 'esbuild';
import type * as Embedded from './embedded-server.ts';
import { type Plan, runCompany } from './run-company.ts';

/** One change to the server's source, made in a temporary bundle only. */
export interface Sabotage {
  find: string | RegExp;
  replace: string;
}

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const QUICK_HASH = here('quick-hash.ts');
const IN_MEMORY = existsSync('/dev/shm') ? '/dev/shm' : tmpdir();
const FIRST_START = Date.parse('2027-01-01T00:00:00Z');

const resolver: Plugin = {
  name: 'simulation',
  setup: (bundler) =>
    bundler.onResolve({ filter: /^[\w@]/ }, ({ path, importer }) => {
      if (path === '@node-rs/argon2' && importer !== QUICK_HASH) return { path: QUICK_HASH };
      return path.startsWith('@payables/') ? undefined : { path, external: true };
    }),
};

const saboteur = ({ find, replace }: Sabotage): Plugin => ({
  name: 'sabotage',
  setup(bundler) {
    let changedFiles = 0;
    bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      const contents = source.replace(find, replace);
      if (contents !== source) changedFiles++;
      return { contents, loader: 'ts' };
    });
    bundler.onEnd(() => ({
      errors: changedFiles > 0 ? [] : [{ text: `The server's source no longer holds ${find}` }],
    }));
  },
});

/** Bundles the server as it stands now, and answers a function that runs one company on new data of its own. */
export async function loadServer(sabotage?: Sabotage) {
  // From there the bundle finds the same npm packages as the server.
  const outfile = here(`../../apps/server/.cache/simulation-${randomUUID()}.js`);
  const options = { bundle: true, platform: 'node', format: 'esm', logLevel: 'silent' } as const;
  await build({
    ...options,
    outfile,
    entryPoints: [here('embedded-server.ts')],
    plugins: sabotage ? [resolver, saboteur(sabotage)] : [resolver],
  });
  const loading: Promise<typeof Embedded> = import(pathToFileURL(outfile).href);
  const { openServer } = await loading.finally(() => rm(outfile));

  return async (plan: Plan) => {
    const dataDir = await mkdtemp(join(IN_MEMORY, 'payables-simulation-'));
    // The seed sets the day and hour. From there, time moves only when the simulation moves it.
    const start = FIRST_START + ((plan.seed * 7919) % 8760) * 3_600_000;
    const server = await openServer(dataDir, () => new Date(start));
    try {
      return await runCompany(server.transport, plan);
    } finally {
      await server.close();
      await rm(dataDir, { recursive: true });
    }
  };
}
