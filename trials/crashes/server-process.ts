import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const BUILT_SERVER = fileURLToPath(new URL('../../dist/payables.js', import.meta.url));

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'payables-crash-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The built server as a process of its own, until the test ends. `launcher` is a command that execs what follows it. */
export async function runServer(mode: 'start' | 'demo', settings: NodeJS.ProcessEnv = {}, launcher: string[] = []) {
  const [port, dataDir] = [await freePort(), await scratchFolder()];
  const url = `http://127.0.0.1:${port}`;
  // Nothing is inherited, so that a trial cannot reach the database or mail server of whoever runs it.
  const env = { PATH: process.env.PATH, PORT: `${port}`, DATA_DIR: dataDir, OPEN_SIGN_UP: 'true', ...settings };
  const [command = '', ...words] = [...launcher, process.execPath, BUILT_SERVER, mode];
  let child: ChildProcess;
  let exited: Promise<unknown[]>;
  let log = '';

  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const isReady = () =>
    fetch(`${url}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    );

  async function start() {
    child = spawn(command, words, { env, stdio: ['ignore', 'pipe', 'pipe'] });
    exited = once(child, 'exit');
    for (const output of [child.stdout, child.stderr]) output?.on('data', (text) => (log = (log + text).slice(-4000)));
    while (!(await isReady())) {
      if (!isRunning()) throw new Error(`The server did not start:\n${log}`);
      await pause(50);
    }
  }

  /** Answers the exit code. */
  async function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return (await exited)[0];
  }

  onTestFinished(async ({ task }) => {
    await stop('SIGKILL');
    if (task.result?.state === 'fail') console.log(`The server's last words:\n${log}`);
  });
  await start();
  return { url, dataDir, start, stop, isRunning, pid: () => child.pid };
}
