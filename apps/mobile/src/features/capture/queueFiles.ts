import { flash } from '@/components';
import { enqueue, keepFile, showFailure, toFailure } from '@/data';
import type { LocalFile } from '@/platform/localFile';
import { shrinkPhoto } from '@/platform/shrinkPhoto';

const NAME_LIMIT = 200;

async function queueFile(file: LocalFile) {
  const fileKeys = [await keepFile(file.type.startsWith('image/') ? await shrinkPhoto(file) : file)];
  const fileName = file.name.slice(0, NAME_LIMIT);
  await enqueue({ kind: 'capture', body: { fileKeys, fileName }, summary: { title: fileName } });
}

/** Each file becomes a draft to review. They go through the outbox, so a batch outlives its screen and the connection. */
export async function queueFiles(files: LocalFile[]) {
  const oversize: string[] = [];
  // One at a time: a decoded photo takes about 50 MB.
  for (const file of files) {
    try {
      await queueFile(file);
    } catch (error) {
      if (toFailure(error).status !== 413) return showFailure(error);
      oversize.push(file.name);
    }
  }
  if (oversize.length > 0) flash.error(`Left out, being over 10 MB: ${oversize.join(', ')}`);
}
