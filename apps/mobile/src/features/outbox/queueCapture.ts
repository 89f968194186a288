import { enqueue, keepFile } from '@/data';
import { formatCount } from '@/format';
import type { LocalFile } from '@/platform/localFile';

export async function queueReceipt(file: LocalFile): Promise<void> {
  await enqueue({ kind: 'receipt', body: { fileKey: await keepFile(file) }, summary: { title: 'Receipt' } });
}

/** The pages of one invoice. It becomes a draft to review, and is read when it arrives. */
export async function queueInvoice(pages: LocalFile[]): Promise<void> {
  const fileKeys = await Promise.all(pages.map(keepFile));
  const summary = { title: 'Captured invoice', note: formatCount(pages.length, 'page') };
  await enqueue({ kind: 'capture', body: { fileKeys }, summary });
}
