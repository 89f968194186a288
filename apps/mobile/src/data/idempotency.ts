import { randomKey } from './randomKey';

/** POSTs with no definite answer yet. Repeating one reuses its key, so that the server acts on it once. */
const unanswered = new Map<string, { url: string; key: string }>();

// The PIN is left out, so that it is never kept.
const fingerprint = (url: string, body: unknown) =>
  `${url} ${JSON.stringify(body, (key, value: unknown) => (key === 'pin' ? undefined : value))}`;

/** "/invoices/7" for "/invoices/7/submit"; nothing for a collection. */
const recordOf = (url: string) => /^\/[^/]+\/[^/]+/.exec(url)?.[0];

export function idempotencyKey(url: string, body: unknown): string {
  const entry = unanswered.get(fingerprint(url, body)) ?? { url, key: randomKey() };
  unanswered.set(fingerprint(url, body), entry);
  return entry.key;
}

/** Once a record has moved on, an action repeated on it (submit, recall, submit) is a new one. */
export function noteSuccess(url: string, body: unknown): void {
  unanswered.delete(fingerprint(url, body));
  const record = recordOf(url);
  for (const [print, entry] of unanswered) {
    if (record && entry.url !== url && recordOf(entry.url) === record) unanswered.delete(print);
  }
}

export const forgetIdempotencyKeys = (): void => unanswered.clear();
