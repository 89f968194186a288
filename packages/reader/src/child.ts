import { fork, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { JobReply, JobRequest } from './messages.ts';

/** The models hold most of a gigabyte, which an idle server gets back. */
const IDLE_MS = 5 * 60_000;
/** A slow start on a busy machine is no fault of the file that waits for it. */
const START_LIMIT_MS = 60_000;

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
  let isReady = false;
  let timer: NodeJS.Timeout | undefined;

  function stopAfter(ms: number, reply?: JobReply) {
    clearTimeout(timer);
    timer = setTimeout(() => stop(reply), ms).unref();
  }

  function stop(reply: JobReply = { reason: 'failed' }) {
    child?.kill('SIGKILL');
    child = undefined;
    isReady = false;
    settle?.(reply);
  }

  function running(): ChildProcess {
    if (child) return child;
    const started = start();
    const lost = (cause: unknown) => {
      if (child === started) stop({ reason: 'stopped', detail: `The reader's process ended: ${String(cause)}` });
    };
    started.on('error', lost).on('exit', (code, signal) => lost(signal ?? code));
    started.on('message', (reply: JobReply | 'ready') => {
      if (child !== started) return;
      if (reply === 'ready') {
        isReady = true;
        return stopAfter(timeLimitMs, { reason: 'slow' });
      }
      // After an unforeseen error a decoder's memory cannot be trusted.
      if ('reason' in reply && reply.reason === 'failed') stop(reply);
      else settle?.(reply);
    });
    return (child = started);
  }

  const run = (request: JobRequest) =>
    new Promise<JobReply>((resolve) => {
      const target = running();
      if (isReady) stopAfter(timeLimitMs, { reason: 'slow' });
      else stopAfter(START_LIMIT_MS, { reason: 'stopped', detail: "The reader's process did not start" });
      settle = (reply) => {
        settle = undefined;
        stopAfter(IDLE_MS);
        resolve(reply);
      };
      target.send(request);
    });

  return { run, stop };
}
