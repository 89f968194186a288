import { randomKey } from './randomKey';
import { shelf, showStorageFailure } from './storage/shelf';

/** A POST with no definite answer yet. Repeating it reuses its key, also after a restart, so the server acts once. */
type Attempt = { path: string; key: string; at: number };

const stored = shelf<Attempt>('attempt');
const unanswered = new Map<string, Attempt>();

/** After this long, the same request is meant as a new one. */
const REPEAT_WITHIN_MS = 24 * 3600_000;

/** 32 bits of FNV-1a: enough to tell a person's few open requests apart, and too few to give a body away. */
function fingerprint(userId: string, path: string, body: unknown): string {
  const content = JSON.stringify([userId, path, body], (name, part: unknown) => (name === 'pin' ? undefined : part));
  let hash = 0x811c9dc5;
  for (let index = 0; index < content.length; index++) hash = Math.imul(hash ^ content.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(16);
}

/** "/invoices/7" for "/invoices/7/submit"; nothing for a collection. */
const recordOf = (path: string) => /^\/[^/]+\/[^/]+/.exec(path)?.[0];

async function forget(userId: string, isOver: (attempt: Attempt, print: string) => boolean): Promise<void> {
  const prints = [...unanswered].filter(([print, attempt]) => isOver(attempt, print)).map(([print]) => print);
  prints.forEach((print) => unanswered.delete(print));
  await stored.remove(userId, ...prints).catch(showStorageFailure);
}

const isOld = ({ at }: Attempt) => Date.now() - at > REPEAT_WITHIN_MS;

export async function loadIdempotencyKeys(userId: string): Promise<void> {
  for (const [print, attempt] of await stored.readAll(userId)) unanswered.set(print, attempt);
  await forget(userId, isOld);
}

export async function idempotencyKey(userId: string, path: string, body: unknown): Promise<string> {
  const print = fingerprint(userId, path, body);
  const earlier = unanswered.get(print);
  const attempt = earlier && !isOld(earlier) ? earlier : { path, key: randomKey(), at: Date.now() };
  unanswered.set(print, attempt);
  await stored.write(userId, print, attempt).catch(showStorageFailure);
  return attempt.key;
}

/** Once a record has moved on, an action repeated on it (submit, recall, submit) is a new one. */
export function noteSuccess(userId: string, path: string, body: unknown): Promise<void> {
  const [answered, record] = [fingerprint(userId, path, body), recordOf(path)];
  return forget(
    userId,
    (other, print) => print === answered || (!!record && other.path !== path && recordOf(other.path) === record),
  );
}

export const forgetIdempotencyKeys = (): void => unanswered.clear();
