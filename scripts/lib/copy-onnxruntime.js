// As a dependency, onnxruntime-node downloads CUDA libraries from NuGet when it is installed, and no package can turn
// that off for those who install it. So dist/ carries the CPU runtime, for Linux and for the machine that builds it.
import { cpSync, existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './run.js';
import { readJson } from './runtime-packages.js';

const [FROM, TO] = ['node_modules/onnxruntime-node', 'dist/onnxruntime'];

export const ONNXRUNTIME_ENTRY = './onnxruntime/dist/index.js';

export function copyOnnxruntime() {
  const { name, version, license, author, repository } = readJson(`${FROM}/package.json`);
  const manifest = `${TO}/package.json`;
  if (existsSync(join(root, manifest)) && readJson(manifest).version === version) return;
  rmSync(join(root, TO), { recursive: true, force: true });
  for (const folder of ['dist', 'bin/napi-v6/linux', `bin/napi-v6/${process.platform}/${process.arch}`])
    cpSync(join(root, FROM, folder), join(root, TO, folder), { recursive: true });
  writeFileSync(join(root, manifest), JSON.stringify({ name, version, license, author, repository, type: 'commonjs' }));
}
