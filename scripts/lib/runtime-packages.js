// The workspaces declare what they import. The package that people install must list the same, as npm reads only that.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './run.js';

export const readJson = (path) => JSON.parse(readFileSync(join(root, path), 'utf8'));

const { packages: locked } = readJson('package-lock.json');
const serverWorkspaces = Object.keys(locked).filter((path) => /^(apps\/server|packages\/[^/]+)$/.test(path));

/** Our own code, and any package that npm nested in a workspace over a version clash, where dist/ cannot find it. */
export const isBundled = (name) =>
  name.startsWith('@payables/') || serverWorkspaces.some((workspace) => `${workspace}/node_modules/${name}` in locked);

/** What the root package.json's `dependencies` must be. */
export function runtimePackages() {
  const declared = Object.assign({}, ...serverWorkspaces.map((path) => readJson(`${path}/package.json`).dependencies));
  // dist/ carries onnxruntime-node itself: see copy-onnxruntime.js.
  delete declared['onnxruntime-node'];
  declared['onnxruntime-common'] = locked['node_modules/onnxruntime-node'].dependencies['onnxruntime-common'];
  const needed = Object.entries(declared).filter(([name]) => !isBundled(name));
  return Object.fromEntries(needed.sort(([a], [b]) => a.localeCompare(b, 'en')));
}
