import type { VendorTwinQuery } from '@payables/domain';
import { isSameVendor } from '#features/capture';
import type { Scope } from '#platform/scope';

const MOST_TWINS = 3;

/** Vendors on file that may be this one. An invoice entered under each of two twins would pass as no duplicate. */
export async function findTwins({ db }: Scope, { name, email, except }: VendorTwinQuery) {
  const vendors = await db.selectFrom('vendors').select(['id', 'name', 'email']).execute();
  const twins = vendors.filter(
    (vendor) => vendor.id !== except && (vendor.email === email?.toLowerCase() || isSameVendor(name, vendor.name)),
  );
  return { items: twins.slice(0, MOST_TWINS) };
}
