// Reads and writes whole rows of a company's tables, batched and prepared.
import type { Compilable, Insertable, Kysely, Selectable, Updateable } from 'kysely';
import { notFound } from '../errors.ts';
import { batched, lookUp, together } from './batch.ts';
import type { CompanyDb } from './company-scope.ts';
import { prepared, type Scoped } from './prepared.ts';
import type { CompanyTables } from './tables/index.ts';

type Table = keyof CompanyTables;
type TableWithId = { [Name in Table]: CompanyTables[Name] extends { id: string } ? Name : never }[Table];
type AnyRow = { id: string } & Record<string, unknown>;
type AnyDb = Kysely<Record<string, AnyRow>>;

const anyTable = (db: CompanyDb) => db as unknown as AnyDb;

function memoized<Made>(make: (key: string) => Made) {
  const made = new Map<string, Made>();
  return (key: string) => made.get(key) ?? (made.set(key, make(key)).get(key) as Made);
}

/** A statement that is prepared once for each set of columns. As in Kysely, an undefined column is left out. */
function forColumns(build: (db: AnyDb, row: AnyRow) => Compilable) {
  const statements = memoized((columns) =>
    prepared((db, row: AnyRow) =>
      build(anyTable(db), Object.fromEntries(columns.split(',').map((name) => [name, row[name]])) as AnyRow),
    ),
  );
  return (scope: Scoped, row: AnyRow) =>
    statements(
      Object.keys(row)
        .filter((name) => row[name] !== undefined)
        .join(),
    )(scope, row);
}

const finders = memoized((table) =>
  lookUp((db, ids) => anyTable(db).selectFrom(table).selectAll().where('id', 'in', ids), 'id'),
);

export async function findRow<Name extends TableWithId>(scope: Scoped, table: Name, id: string | null) {
  const [row] = id === null ? [] : await finders(table)(scope, id);
  return row as Selectable<CompanyTables[Name]> | undefined;
}

/** Refuses an unknown id, calling the record by `noun`. */
export async function loadRow<Name extends TableWithId>(scope: Scoped, table: Name, id: string, noun: string) {
  const row = await findRow(scope, table, id);
  if (!row) throw notFound(noun);
  return row;
}

const inserters = memoized((table) => {
  const insertOne = forColumns((db, row) => db.insertInto(table).values(row));
  return batched(async (tx, rows: readonly AnyRow[]) => {
    await (rows.length === 1
      ? insertOne(tx, rows[0] as AnyRow)
      : anyTable(tx.db).insertInto(table).values(rows).execute());
    return rows;
  });
});

export const insertRows = <Name extends Table>(tx: Scoped, table: Name, rows: Insertable<CompanyTables[Name]>[]) =>
  together(rows, (row) => inserters(table)(tx, row as unknown as AnyRow));

const updaters = memoized((table) => {
  const updateOne = forColumns((db, { id, ...changes }) => db.updateTable(table).set(changes).where('id', '=', id));
  // Each is a statement of its own. They end together, which keeps their callers in step for the next query.
  return batched(async (tx, edits: readonly AnyRow[]) => {
    for (const edit of edits) await updateOne(tx, edit);
    return edits;
  });
});

export const updateRow = <Name extends TableWithId>(
  tx: Scoped,
  table: Name,
  id: string,
  changes: Updateable<CompanyTables[Name]>,
) => updaters(table)(tx, Object.assign({}, changes, { id }));
