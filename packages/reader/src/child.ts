import { fork, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { JobReply, JobRequest } from './messages.ts';

/** The models hold most of a gigabyte, which an idle server gets back. */
const IDLE_MS = 5 * 60_000;

function start(): ChildProcess {
  // The entry sits beside this file, as source under tsx and as a bundle in dist/.
  const extension = extname(fileURLToPath(import.meta.url));
  const entry = fileURLToPath(new URL(`reader-process${extension}`, import.meta.url));
  const execArgv =
    extension === '.ts' ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href] : [];
  return fork(entry, { execArgv, serialization: 'advanced', stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
}

/** Runs one job at a time in the reader's process, which is started when needed. */
export function superviseChild(timeLimitMs: number) {
  let child: ChildProcess | undefined;
  let settle: ((reply: JobReply) => void) | undefined;
  let idleTimer: NodeJS.Timeout | undefined;

  function stop(reply: JobReply = { reason: 'failed' }) {
    child?.kill('SIGKILL');
    child = undefined;
    settle?.(reply);
  }

  function running(): ChildProcess {
    if (child) return child;
    const started = start();
    const lost = (cause: unknown) => {
      if (child === started) stop({ reason: 'stopped', detail: `The reader's process ended: ${String(cause)}` });
    };
    started.on('error', lost).on('exit', (code, signal) => lost(signal ?? code));
    started.on('message', (reply: JobReply) => {
      if (child !== started) return;
      // After an unforeseen error a decoder's memory cannot be trusted.
      if ('reason' in reply && reply.reason === 'failed') stop(reply);
      else settle?.(reply);
    });
    return (child = started);
  }

  const run = (request: JobRequest) =>
    new Promise<JobReply>((resolve) => {
      clearTimeout(idleTimer);
      const target = running();
      const deadline = setTimeout(() => stop({ reason: 'slow' }), timeLimitMs);
      settle = (reply) => {
        settle = undefined;
        clearTimeout(deadline);
        idleTimer = setTimeout(() => stop(), IDLE_MS).unref();
        resolve(reply);
      };
      target.send(request);
    });

  return { run, stop };
}
