// Only types come from the modules that read: the server that imports this loads no decoder or model.
import { superviseChild } from './child.ts';
import type { JobReply, JobRequest, Jobs } from './messages.ts';
import { Unreadable } from './unreadable.ts';

export type { InvoiceContext, InvoiceLine, Mention } from './invoice/index.ts';
export type { DocumentReading } from './jobs.ts';
export type { ReceiptContext } from './receipt/index.ts';
export { Unreadable, type UnreadableReason } from './unreadable.ts';

/** Each call rejects with `Unreadable` where the file gives no result. */
export interface Reader extends Jobs {
  close(): Promise<void>;
}

/** The app gives up on a reading after 20 seconds. */
const TIME_LIMIT_MS = 18_000;
/** Every waiting job holds its file in memory. */
const MAX_WAITING = 60;

interface Waiting {
  request: JobRequest;
  settle: (reply: JobReply) => void;
}

export function createReader({ timeLimitMs = TIME_LIMIT_MS } = {}): Reader {
  const child = superviseChild(timeLimitMs);
  const renders: Waiting[] = [];
  const readings: Waiting[] = [];
  let working = false;

  async function work() {
    if (working) return;
    working = true;
    // Drawing a page is quick and someone is looking at the gap, so it goes first.
    for (let next; (next = renders.shift() ?? readings.shift());) {
      next.settle(
        await child.run(next.request).catch((error) => ({ reason: 'failed', detail: String(error) }) as const),
      );
    }
    working = false;
  }

  async function enqueue<Result>(queue: Waiting[], request: JobRequest): Promise<Result> {
    if (queue.length >= MAX_WAITING) throw new Unreadable('busy');
    const reply = await new Promise<JobReply>((settle) => {
      queue.push({ request, settle });
      void work();
    });
    if ('reason' in reply) throw new Unreadable(reply.reason, { cause: reply.detail });
    return reply.result as Result;
  }

  return {
    readInvoice: (...input) => enqueue(readings, { name: 'readInvoice', input }),
    readReceipt: (...input) => enqueue(readings, { name: 'readReceipt', input }),
    countPages: (...input) => enqueue(renders, { name: 'countPages', input }),
    renderPage: (...input) => enqueue(renders, { name: 'renderPage', input }),
    async close() {
      for (const { settle } of [...renders.splice(0), ...readings.splice(0)]) settle({ reason: 'failed' });
      child.stop();
    },
  };
}
