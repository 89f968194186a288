// Code that handles one record can run for many at once, and still make one query where each would have made its own.
// Nothing is remembered between calls, so no answer is ever stale.
import { gatherBy } from '@payables/domain';
import DataLoader from 'dataloader';
import type { Compilable } from 'kysely';
import type { CompanyDb } from './company-scope.ts';
import { prepared, type Scoped } from './prepared.ts';

/** Keeps a statement within either engine's limit on parameters. */
const MOST_AT_ONCE = 500;

/** Gathers the calls that one scope makes in the same tick. `work` answers each input in its place. */
export function batched<Scope extends Scoped, Input, Output>(
  work: (scope: Scope, inputs: readonly Input[]) => Promise<readonly Output[]>,
) {
  const loaders = new WeakMap<CompanyDb, DataLoader<Input, Output>>();
  return (scope: Scope, input: Input) => {
    const loader =
      loaders.get(scope.db) ??
      new DataLoader((inputs: readonly Input[]) => work(scope, inputs), { cache: false, maxBatchSize: MOST_AT_ONCE });
    loaders.set(scope.db, loader);
    return loader.load(input);
  };
}

/** Finds the rows of a key, among those that `read` gives for many. */
export function lookUp<Column extends string, Row extends Record<Column, string | null>>(
  read: (db: CompanyDb, keys: string[]) => Compilable<Row>,
  column: Column,
) {
  const readOne = prepared((db, { key }: { key: string }) => read(db, [key]));
  return batched(async (scope, keys: readonly string[]) => {
    const [key = '', ...others] = new Set(keys);
    const rows =
      others.length === 0
        ? await readOne(scope, { key })
        : (await scope.db.executeQuery(read(scope.db, [key, ...others]).compile())).rows;
    const found = gatherBy(rows, (row) => row[column] ?? '');
    return keys.map((asked) => found.get(asked) ?? []);
  });
}

/**
 * `Promise.all` for writes, whose records must not depend on each other. It fails with the first item's error, and only
 * once all have stopped, so that none goes on after its transaction.
 */
export async function together<Item, Result>(
  items: readonly Item[],
  work: (item: Item, place: number) => Promise<Result>,
) {
  const outcomes = await Promise.allSettled(items.map(work));
  return outcomes.map((outcome) => {
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  });
}
