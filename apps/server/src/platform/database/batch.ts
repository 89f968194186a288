// Code that handles one record can run for many at once, and still make one query where each would have made its own.
// Nothing is remembered between calls, so no answer is ever stale.
import { groupBy } from '@payables/domain';
import DataLoader from 'dataloader';
import type { Insertable, Kysely, Selectable, Updateable } from 'kysely';
import { notFound } from '../errors.ts';

import type { CompanyDb } from './company-scope.ts';
import type { CompanyTables } from './tables/index.ts';

/** Keeps a statement within either engine's limit on parameters. */
const MOST_AT_ONCE = 500;

interface Scoped {
  db: CompanyDb;
}

/** Gathers the calls that one scope makes in the same tick. `work` answers each input in its place. */
export function batched<Scope extends Scoped, Input, Output>(
  work: (scope: Scope, inputs: readonly Input[]) => Promise<Output[]>,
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
export const lookUp = <Column extends string, Row extends Record<Column, string | null>>(
  read: (db: CompanyDb, keys: string[]) => { execute(): Promise<Row[]> },
  column: Column,
) =>
  batched(async ({ db }, keys: readonly string[]) => {
    const found = groupBy(await read(db, [...new Set(keys)]).execute(), (row) => row[column] ?? '');
    return keys.map((key) => found.get(key) ?? []);
  });

type Table = {
  [Name in keyof CompanyTables]: CompanyTables[Name] extends { id: string } ? Name : never;
}[keyof CompanyTables];
type AnyRow = { id: string };

const anyTable = (db: CompanyDb) => db as unknown as Kysely<Record<string, AnyRow>>;

function forEachTable<Made>(make: (table: string) => Made) {
  const made = new Map<string, Made>();
  return (table: Table) => made.get(table) ?? (made.set(table, make(table)).get(table) as Made);
}

const finders = forEachTable((table) =>
  lookUp((db, ids) => anyTable(db).selectFrom(table).selectAll().where('id', 'in', ids), 'id'),
);

export async function findRow<Name extends Table>(scope: Scoped, table: Name, id: string | null) {
  const [row] = id === null ? [] : await finders(table)(scope, id);
  return row as Selectable<CompanyTables[Name]> | undefined;
}

/** Refuses an unknown id, calling the record by `noun`. */
export async function loadRow<Name extends Table>(scope: Scoped, table: Name, id: string, noun: string) {
  const row = await findRow(scope, table, id);
  if (!row) throw notFound(noun);
  return row;
}

const inserters = forEachTable((table) =>
  batched(async ({ db }, rows: readonly AnyRow[]) => {
    await anyTable(db).insertInto(table).values(rows).execute();
    return [...rows];
  }),
);

export const insertRows = <Name extends Table>(tx: Scoped, table: Name, rows: Insertable<CompanyTables[Name]>[]) =>
  together(rows, (row) => inserters(table)(tx, row as unknown as AnyRow));

// Each is a statement of its own. They end together, which keeps their callers in step for the next query.
const updaters = forEachTable((table) =>
  batched(async ({ db }, edits: readonly { id: string; changes: object }[]) => {
    for (const { id, changes } of edits)
      await anyTable(db).updateTable(table).set(changes).where('id', '=', id).execute();
    return [...edits];
  }),
);

export const updateRow = <Name extends Table>(
  tx: Scoped,
  table: Name,
  id: string,
  changes: Updateable<CompanyTables[Name]>,
) => updaters(table)(tx, { id, changes });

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
