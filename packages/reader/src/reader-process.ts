// The reader's own process. Decoders and models run here, where a crash or a hang cannot stop the server.
import { jobs } from './jobs.ts';
import type { JobReply, JobRequest } from './messages.ts';
import { Unreadable } from './unreadable.ts';

function run({ name, input }: JobRequest): Promise<unknown> {
  switch (name) {
    case 'readInvoice':
      return jobs.readInvoice(...input);
    case 'readReceipt':
      return jobs.readReceipt(...input);
    case 'countPages':
      return jobs.countPages(...input);
    case 'renderPage':
      return jobs.renderPage(...input);
  }
}

async function answer(request: JobRequest): Promise<JobReply> {
  try {
    return { result: await run(request) };
  } catch (error) {
    if (error instanceof Unreadable) return { reason: error.reason };
    return { reason: 'failed', detail: error instanceof Error ? error.stack : String(error) };
  }
}

process.on('message', (request: JobRequest) => void answer(request).then((reply) => process.send?.(reply)));
process.on('disconnect', () => process.exit());
process.send?.('ready');
