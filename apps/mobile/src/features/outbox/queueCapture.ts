import { enqueue, keepFile, type OutboxEntry } from '@/data';
import { formatCount } from '@/format';
import type { LocalFile } from '@/platform/localFile';

export async function queueReceipt(file: LocalFile): Promise<void> {
  await enqueue({ kind: 'receipt', body: { fileKey: await keepFile(file) }, summary: { title: 'Receipt' } });
}

/** Stores the pages of one invoice, and gives the entry that makes a draft of them. */
export async function keepPages(pages: LocalFile[]): Promise<OutboxEntry> {
  const fileKeys = await Promise.all(pages.map(keepFile));
  const summary = { title: 'Captured invoice', note: formatCount(pages.length, 'page') };
  return { kind: 'capture', body: { fileKeys }, summary };
}
