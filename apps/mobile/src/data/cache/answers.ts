// The server's last answers, kept on the device within a fixed budget.
import { withoutSecrets } from '../storage/secrets';
import { bytesOf, MAX_ROW_BYTES, shelf, showStorageFailure } from '../storage/shelf';

export type Answer = { endpoint: string; args: unknown; data: unknown; at: number };

/** Android allows 6 MB in all, and the rest is left to the outbox and to SQLite's own overhead. */
export const CACHE_BYTES = 2_500_000;
const MOST_ANSWERS = 300;
/** Polling brings the same answer again and again, and its age needs no finer record than this. */
const REWRITE_AFTER_MS = 60_000;

const stored = shelf<Answer>('cache');
/** Oldest first. */
const kept = new Map<string, Answer & { bytes: number; source?: unknown }>();
let owner: string | undefined;

export const keptAnswers = (): ReadonlyMap<string, Answer> => kept;

export async function loadAnswers(userId: string): Promise<void> {
  const found = [...(await stored.readAll(userId))].sort(([, a], [, b]) => a.at - b.at);
  owner = userId;
  kept.clear();
  for (const [key, answer] of found) kept.set(key, { ...answer, bytes: bytesOf(JSON.stringify(answer)) });
}

export function dropAnswers(...keys: string[]): void {
  const known = keys.filter((key) => kept.delete(key));
  if (owner && known.length > 0) stored.remove(owner, ...known).catch(showStorageFailure);
}

function makeRoom(): void {
  let bytes = [...kept.values()].reduce((sum, answer) => sum + answer.bytes, 0);
  for (const [key, oldest] of kept) {
    if (bytes <= CACHE_BYTES && kept.size <= MOST_ANSWERS) return;
    bytes -= oldest.bytes;
    dropAnswers(key);
  }
}

/** Of a list, only the first page. */
function firstPage(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}

export function keepAnswer(key: string, answer: Answer): void {
  const earlier = kept.get(key);
  if (!owner || (earlier && earlier.source === answer.data && answer.at - earlier.at < REWRITE_AFTER_MS)) return;
  const text = withoutSecrets({ ...answer, data: firstPage(answer.data) });
  const [copy, bytes] = [JSON.parse(text) as Answer, bytesOf(text)];
  if (bytes > MAX_ROW_BYTES) return dropAnswers(key);
  kept.delete(key);
  kept.set(key, { ...copy, bytes, source: answer.data });
  makeRoom();
  stored.write(owner, key, copy).catch(showStorageFailure);
}

/** Everybody's, so that nothing is left of a session that ended while the app was closed. */
export function clearAnswers(): Promise<void> {
  owner = undefined;
  kept.clear();
  return stored.clear();
}
