import type { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { expect, it, onTestFinished } from 'vitest';
import { createReader } from '../index.ts';
import { cii, context, ubl } from './documents.ts';

it('fails only the file in hand when its process dies, and starts another', async () => {
  const started: ChildProcess[] = [];
  subscribe('child_process', (message) => started.push((message as { process: ChildProcess }).process));
  const reader = createReader({ timeLimitMs: 120_000 });
  onTestFinished(() => reader.close());
  const readings = Promise.allSettled([reader.readInvoice(cii, context), reader.readInvoice(ubl(), context)]);
  started[0]?.kill('SIGKILL');

  expect(await readings).toMatchObject([{ reason: { reason: 'stopped' } }, { value: { total: 72 } }]);
  expect(started).toHaveLength(2);
});
