import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise((closed) => probe.close(closed));
  return port;
}

/** Runs the built server with data and settings of its own, for a journey that the shared demo cannot host. */
export async function startServer(mode: 'start' | 'demo', settings = {}) {
  const [PORT, DATA_DIR] = [await freePort(), await mkdtemp(join(tmpdir(), 'payables-e2e-'))];
  const server = spawn(process.execPath, ['dist/payables.js', mode], {
    env: { PATH: process.env.PATH, PORT, DATA_DIR, OPEN_SIGN_UP: 'true', ...settings },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const url = `http://127.0.0.1:${PORT}`;
  const exited = once(server, 'exit');
  async function stop() {
    server.kill();
    await exited;
    await rm(DATA_DIR, { recursive: true });
  }
  await expect(() => fetch(`${url}/api/health`))
    .toPass({ timeout: 90_000 })
    .catch((error) => stop().then(() => Promise.reject(error)));
  return { url, stop };
}
