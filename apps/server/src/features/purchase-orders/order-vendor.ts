import { broken } from '#platform/errors';
import type { CompanyScope, Scope } from '#platform/scope';

export const loadVendor = ({ db }: CompanyScope, id: string) =>
  db
    .selectFrom('vendors')
    .select(['name', 'email', 'town', 'country', 'terms'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

export async function requireActiveVendor({ db }: Scope, id: string) {
  const vendor = await db.selectFrom('vendors').select(['name', 'active']).where('id', '=', id).executeTakeFirst();
  if (!vendor) throw broken('unknown_vendor', 'Choose one of your vendors.', 'vendorId');
  if (!vendor.active) throw broken('inactive_vendor', `${vendor.name} is inactive. Choose another vendor.`, 'vendorId');
  return vendor;
}

export async function vendorNames({ db }: Scope, ids: string[]) {
  const vendors =
    ids.length > 0 ? await db.selectFrom('vendors').select(['id', 'name']).where('id', 'in', ids).execute() : [];
  const names = new Map(vendors.map(({ id, name }) => [id, name]));
  return (id: string) => names.get(id) ?? '';
}
