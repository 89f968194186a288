// Building, scoping and compiling a query takes longer than running it, so those that most requests make do it once.
// `build` runs on stand-ins: it may only hand each value to the query, never look at it.
import type { Compilable, CompiledQuery } from 'kysely';
import { type CompanyDb, scopeToCompany } from './company-scope.ts';
import { engineOf } from './engines.ts';
import type { Engine } from './migrations/script.ts';
import type { Database } from './open.ts';

export interface Scoped {
  db: CompanyDb;
  company: { id: string };
}

class Slot {
  constructor(readonly name: string) {}
}

const SLOTS = new Proxy({}, { get: (_, name) => new Slot(String(name)) });
const COMPANY_SLOT = new Slot('the company');

function compiledOnce<Row>(build: (db: Database) => Compilable<Row>) {
  const templates: Partial<Record<Engine, CompiledQuery<Row>>> = {};
  return async (db: Database, values: object, companyId?: string) => {
    const { parameters, ...template } = (templates[engineOf(db)] ??= build(db).compile());
    const fill = (slot: Slot) => (slot === COMPANY_SLOT ? companyId : values[slot.name as keyof object]) ?? null;
    const filled = parameters.map((given) => (given instanceof Slot ? fill(given) : given));
    return (await db.executeQuery<Row>({ parameters: filled, ...template })).rows;
  };
}

/** A query of one company's rows, scoped like any other. */
export function prepared<Values extends object, Row>(build: (db: CompanyDb, values: Values) => Compilable<Row>) {
  const run = compiledOnce((db) =>
    build(scopeToCompany(db.withoutPlugins(), COMPANY_SLOT as unknown as string), SLOTS as Values),
  );
  return ({ db, company }: Scoped, values: Values) => run(db as unknown as Database, values, company.id);
}

/** A query that is made before the company is known. */
export function preparedUnscoped<Values extends object, Row>(build: (db: Database, values: Values) => Compilable<Row>) {
  const run = compiledOnce((db) => build(db, SLOTS as Values));
  return (db: Database, values: Values) => run(db, values);
}
