import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a command from the project's root with its output shown, and throws if it fails. */
export async function run(command, args, { cwd = root, env } = {}) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
    // On Windows, npm and npx are batch files.
    shell: process.platform === 'win32',
  });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) throw new Error(`"${[command, ...args].join(' ')}" ended with ${signal ?? `code ${code}`}`);
}

/** Announces a piece of work and its time. A failure is printed, sets the exit code and gives false. */
export async function step(title, work) {
  const started = Date.now();
  console.log(`\n▸ ${title}`);
  try {
    await work();
    console.log(`✓ Done in ${((Date.now() - started) / 1000).toFixed(1)} s`);
    return true;
  } catch (error) {
    console.error(`✗ ${title} failed: ${error.message}`);
    process.exitCode = 1;
    return false;
  }
}
