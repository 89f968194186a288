// Counts requests in the database, so that a limit holds across all the servers that share it.
import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/open.ts';
import type { Services } from '../services.ts';

/** A server draws a hundredth of a limit at a time, so a large limit costs few queries and a small one is exact. */
const DRAWS_IN_A_LIMIT = 100;
const TIDY_EVERY_MS = 60_000;

/** The places in a window's count that this server may still hand out: those after `used`, up to `last`. */
interface Allowance {
  used: number;
  last: number;
  endsAt: number;
  drawing?: Promise<void>;
}

type Counted = (error: Error | null, result?: { current: number; ttl: number }) => void;

function sharedRateStore(db: Database, name: string): FastifyRateLimitStoreCtor {
  const allowances = new LRUCache<string, Allowance>({
    max: 10_000,
    memoMethod: () => ({ used: 0, last: 0, endsAt: 0 }),
  });
  let tidiedAt = 0;

  async function draw(key: string, windowMs: number, size: number): Promise<Allowance> {
    const now = Date.now();
    const isTidyDue = now - tidiedAt > TIDY_EVERY_MS;
    if (isTidyDue) tidiedAt = now;
    const ended = db.deleteFrom('rateCounts').where('endsAt', '<=', now);
    await (isTidyDue ? ended : ended.where('key', '=', key)).execute();
    const { taken, endsAt } = await db
      .insertInto('rateCounts')
      .values({ key, taken: size, endsAt: now + windowMs })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((row) => ({ taken: row('rateCounts.taken', '+', size) })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    return { used: taken - size, last: taken, endsAt };
  }

  async function count(key: string, windowMs: number, max: number) {
    const allowance = allowances.memo(key);
    // Past the limit there is nothing more to draw, so a flood never reaches the database.
    while (allowance.endsAt <= Date.now() || (allowance.used >= allowance.last && allowance.used < max)) {
      await (allowance.drawing ??= draw(key, windowMs, Math.ceil(max / DRAWS_IN_A_LIMIT))
        .then((drawn) => void Object.assign(allowance, drawn))
        .finally(() => (allowance.drawing = undefined)));
    }
    return { current: ++allowance.used, ttl: allowance.endsAt - Date.now() };
  }

  const storeFor = (scope: string): FastifyRateLimitStore => ({
    incr: (key: string, done: Counted, windowMs = 0, max = 0) =>
      void count(`${scope} ${key}`, windowMs, max).then((result) => done(null, result), done),
    child(options) {
      const { method, url } = (options as { routeInfo?: { method?: string; url?: string } }).routeInfo ?? {};
      return storeFor(`${name} ${method} ${url}`);
    },
  });

  // The plugin calls this with `new`.
  return function () {
    return storeFor(name);
  } as unknown as FastifyRateLimitStoreCtor;
}

/** Options for each registration of the rate limiter, by a name of its own. SQLite has one server, which counts in memory. */
export const sharedCounting = ({ db, settings }: Services, name: string) =>
  settings.databaseUrl ? { store: sharedRateStore(db, name), skipOnError: true } : {};
