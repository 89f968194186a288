// A backup on disk is a gzipped tar file. Each part is small, so neither end holds more than one in memory.
import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { createGunzip, createGzip } from 'node:zlib';
import { writeDurably } from '../files.ts';

export interface Part {
  path: string;
  bytes: Buffer;
}

const BLOCK = 512;

async function* asTar(parts: AsyncIterable<Part>) {
  const { Header } = await import('tar');
  for await (const { path, bytes } of parts) {
    const header = Buffer.alloc(BLOCK);
    new Header({ path, size: bytes.length, type: 'File', mode: 0o600, mtime: new Date() }).encode(header);
    yield Buffer.concat([header, bytes, Buffer.alloc(-bytes.length & (BLOCK - 1))]);
  }
  yield Buffer.alloc(2 * BLOCK);
}

/** An error on the way ends the last stream too, and so reaches whoever reads it. */
const leftToReader = () => {};

export const writeArchive = (file: string, parts: AsyncIterable<Part>) =>
  writeDurably(file, pipeline(Readable.from(asTar(parts), { objectMode: false }), createGzip(), leftToReader));

/** Throws, at the latest after the last part, if the file was cut short or altered. */
export async function* readArchive(file: string): AsyncGenerator<Part> {
  const { Parser } = await import('tar');
  const whole: Part[] = [];
  let flaw: unknown;
  const parser = new Parser({
    strict: true,
    onReadEntry(entry) {
      const chunks: Buffer[] = [];
      entry.on('end', () => whole.push({ path: entry.path, bytes: Buffer.concat(chunks) }));
      entry.on('data', (chunk) => chunks.push(chunk));
    },
  });
  parser.on('error', (error) => (flaw = error));
  try {
    for await (const chunk of pipeline(createReadStream(file), createGunzip(), leftToReader)) {
      parser.write(chunk as Buffer);
      if (flaw) throw flaw;
      yield* whole.splice(0);
    }
  } catch (error) {
    throw new Error(`${file} cannot be read as a backup: ${(error as Error).message}`, { cause: error });
  }
}
