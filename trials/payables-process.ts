// Runs a built `payables` command as its own process, with no settings but those given.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { fileURLToPath } from 'node:url';

export const BUILT = fileURLToPath(new URL('../dist/payables.js', import.meta.url));

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return String(port);
}

/** Resolves once it serves. */
export async function startPayables(mode: 'start' | 'demo', settings: NodeJS.ProcessEnv, program = BUILT) {
  const PORT = settings.PORT ?? (await freePort());
  const child = spawn(process.execPath, [program, mode], {
    env: { ...settings, PORT },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');
  process.once('exit', () => child.kill('SIGKILL'));
  await new Promise((ready, failed) => {
    child.stdout.on('data', (output) =>
      String(output).includes('is ready') ? ready(null) : process.stdout.write(output),
    );
    void ended.then(() => failed(new Error('The server did not start.')));
  });
  return {
    url: `http://127.0.0.1:${PORT}`,
    pid: child.pid as number,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await ended;
    },
  };
}
