import { type Day, dayIn, type Role } from '@payables/domain';
import { type CompanyDb, scopeToCompany } from './database/company-scope.ts';
import type { Database } from './database/open.ts';
import { prepared, preparedUnscoped } from './database/prepared.ts';
import type { CompanyRow, UserRow } from './database/tables/index.ts';
import { notFound } from './errors.ts';
import type { Services } from './services.ts';

export type Member = UserRow & { companyId: string; role: Role };

/** One company at one moment. `user` is null while a sweep runs. */
export interface CompanyScope {
  db: CompanyDb;
  company: CompanyRow;
  user: Member | null;
  /** On the company's business clock. */
  now: string;
  today: Day;
  services: Omit<Services, 'db'>;
  /** The company's users, read at most once. */
  people(): Promise<Map<string, UserRow>>;
}

/** What a feature is handed: one company, as one of its members. */
export interface Scope extends CompanyScope {
  user: Member;
}

export const isMember = (user: UserRow): user is Member => user.companyId !== null && user.role !== null;

const findCompany = preparedUnscoped((db, { id }: { id: string }) =>
  db.selectFrom('companies').selectAll().where('id', '=', id),
);
const findUsers = prepared((db) => db.selectFrom('users').selectAll());

export function openScope<User extends Member | null>(
  services: Services,
  source: Database,
  company: CompanyRow,
  user: User,
) {
  const db = scopeToCompany(source, company.id);
  const instant = new Date(services.clock().getTime() + company.clockOffsetMs);
  let people: Promise<Map<string, UserRow>> | undefined;
  const readPeople = async () => new Map((await findUsers({ db, company }, {})).map((row) => [row.id, row]));
  const scope: CompanyScope = {
    db,
    company,
    user,
    services,
    now: instant.toISOString(),
    today: dayIn(company.timeZone, instant),
    people: () => (people ??= readPeople()),
  };
  return { ...scope, user };
}

/** A scope for reading, outside any transaction. */
export async function readScope<User extends Member | null>(services: Services, companyId: string, user: User) {
  const [company] = await findCompany(services.db, { id: companyId });
  if (!company) throw notFound('company');
  return openScope(services, services.db, company, user);
}
