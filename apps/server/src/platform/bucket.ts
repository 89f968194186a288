import type { Settings } from './settings.ts';

const TIMEOUT_MS = 30_000;

/** Uploads in an S3-compatible store, which several servers can share. Throws unless the store takes a file. */
export async function openBucket({ url, ...account }: NonNullable<Settings['s3']>) {
  const { AwsClient } = await import('aws4fetch');
  const client = new AwsClient({ ...account, service: 's3', retries: 3 });

  async function send(method: string, name: string, body?: Uint8Array<ArrayBuffer>) {
    const reply = await client.fetch(`${url}/${name}`, { method, body, signal: AbortSignal.timeout(TIMEOUT_MS) });
    const bytes = Buffer.from(await reply.arrayBuffer());
    if (reply.ok) return bytes;
    const reason = /<Code>(\w+)</.exec(String(bytes))?.[1] ?? '';
    const error = new Error(`The file store answered ${reply.status} ${reason}`.trim());
    // As a folder would report it.
    throw Object.assign(error, reason === 'NoSuchKey' && { code: 'ENOENT' });
  }

  await send('PUT', 'write-check', Buffer.from('Payables can write here.\n')).catch((error: Error) => {
    const { message } = error.cause instanceof Error ? error.cause : error;
    throw new Error(`Settings S3_URL, S3_ACCESS_KEY, S3_SECRET_KEY and S3_REGION: no file could be stored. ${message}`);
  });
  return {
    put: async (companyId: string, sha256: string, bytes: Uint8Array) =>
      void (await send('PUT', `${companyId}/${sha256}`, new Uint8Array(bytes))),
    get: (companyId: string, sha256: string) => send('GET', `${companyId}/${sha256}`),
  };
}
