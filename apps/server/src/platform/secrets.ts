import { createCipheriv, createDecipheriv, createHash, createHmac, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDurably } from './files.ts';
import type { Settings } from './settings.ts';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const newToken = () => randomBytes(32).toString('base64url');
export const sha256 = (content: string | Uint8Array) => createHash('sha256').update(content).digest('hex');

const keyFile = ({ dataDir }: Settings) => join(dataDir, 'secret.key');

export const newKey = () => randomBytes(64);

/** The key stays outside the database, so that a copy of the database alone gives no bank account away. */
export const findKey = async (settings: Settings): Promise<Buffer | null> =>
  settings.secretKey ?? (existsSync(keyFile(settings)) ? readFile(keyFile(settings)) : null);

export const storeKey = (settings: Settings, key: Buffer) => writeDurably(keyFile(settings), key).then(() => key);

export function secretsFrom(keys: Buffer) {
  const [sealingKey, signingKey] = [keys.subarray(0, 32), keys.subarray(32)];
  return {
    /** Encrypts text for storage. */
    seal(text: string) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', sealingKey, nonce);
      return Buffer.concat([nonce, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()]).toString(
        'base64',
      );
    },
    unseal(sealed: string) {
      const bytes = Buffer.from(sealed, 'base64');
      const cipher = createDecipheriv('aes-256-gcm', sealingKey, bytes.subarray(0, NONCE_BYTES));
      cipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([cipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), cipher.final()]).toString('utf8');
    },
    /** A fingerprint that cannot be made or guessed at without the key. */
    sign: (text: string) => createHmac('sha256', signingKey).update(text).digest('base64url'),
  };
}
