import { can, type ListPage, type Vendor, type vendorQuery } from '@payables/domain';
import type * as z from 'zod';
import { fromJson } from '#platform/database/json';
import { contains, readPage } from '#platform/database/listing';
import type { StoredBank, VendorRow } from '#platform/database/tables/index';
import { notFound } from '#platform/errors';
import type { Scope } from '#platform/scope';

export async function loadVendor({ db }: Scope, id: string): Promise<VendorRow> {
  const vendor = await db.selectFrom('vendors').selectAll().where('id', '=', id).executeTakeFirst();
  if (!vendor) throw notFound('vendor');
  return vendor;
}

/** A payer can invite clerks, so a change by one of those could be the payer's own under another name. */
export async function isSecondPerson({ user, people }: Scope, { enteredBy }: StoredBank) {
  const invitedBy = (await people()).get(enteredBy)?.invitedBy;
  return can(user.role, 'review') && user.id !== enteredBy && !(user.role === 'payer' && user.id === invitedBy);
}

export async function presentVendor(scope: Scope, vendor: VendorRow): Promise<Vendor> {
  const { id, name, email, currency, town, country } = vendor;
  const bank = vendor.bank && fromJson(vendor.bank);
  const pending = vendor.pendingBank && fromJson(vendor.pendingBank);
  return {
    id,
    companyId: scope.company.id,
    name,
    email,
    currency,
    town,
    country,
    terms: fromJson(vendor.terms),
    active: vendor.active === 1,
    bankCode: bank?.bankCode ?? null,
    accountNumber: bank?.maskedAccount ?? null,
    bankChange: pending && {
      bankCode: pending.bankCode,
      accountNumber: pending.maskedAccount,
      requestedBy: pending.enteredBy,
      requestedAt: pending.enteredAt,
      canConfirm: await isSecondPerson(scope, pending),
    },
  };
}

export const readVendor = async (scope: Scope, id: string) => presentVendor(scope, await loadVendor(scope, id));

export async function listVendors(
  scope: Scope,
  { q, ...page }: z.infer<typeof vendorQuery>,
): Promise<ListPage<Vendor>> {
  let vendors = scope.db.selectFrom('vendors').selectAll();
  if (q) vendors = vendors.where(contains('searchName', q));
  const { items, nextCursor } = await readPage(vendors, page, ['searchName', 'id'], 'asc');
  return { items: await Promise.all(items.map((vendor) => presentVendor(scope, vendor))), nextCursor };
}
