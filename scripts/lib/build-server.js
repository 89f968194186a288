import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { copyOnnxruntime, ONNXRUNTIME_ENTRY } from './copy-onnxruntime.js';
import { freshness } from './freshness.js';
import { root, step } from './run.js';
import { isBundled } from './runtime-packages.js';

/** Bundles the workspace's own code and leaves npm packages, some of them native, in node_modules. */
const npmPackagesExternal = {
  name: 'npm-packages-external',
  setup: (build) =>
    build.onResolve({ filter: /^[\w@]/ }, ({ path }) => {
      if (path === 'onnxruntime-node') return { path: ONNXRUNTIME_ENTRY, external: true };
      return isBundled(path) ? undefined : { path, external: true };
    }),
};

async function bundle() {
  // Imported late: on a fresh clone it is installed only after this file has loaded.
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: {
      payables: './apps/server/src/main.ts',
      'reader-process': './packages/reader/src/reader-process.ts',
    },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // A bundled CommonJS package still calls `require` for the packages that are not bundled.
    banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
    write: false,
    plugins: [npmPackagesExternal],
  });
  mkdirSync(join(root, 'dist'), { recursive: true });
  copyOnnxruntime();
  for (const { path, contents } of outputFiles) {
    writeFileSync(`${path}.next`, contents, { mode: 0o755 });
    renameSync(`${path}.next`, path);
  }
}

export async function buildServer() {
  const sources = ['apps/server/src', 'packages', 'package-lock.json', 'scripts/lib/build-server.js'];
  const { isFresh, record } = freshness('dist/.server-stamp', sources);
  return isFresh || step('Building the server', () => bundle().then(record));
}
