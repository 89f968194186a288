import { DEFAULT_TERMS, foldText, type VendorBody } from '@payables/domain';
import { audit } from '#platform/audit';
import { toJson } from '#platform/database/json';
import type { VendorRow } from '#platform/database/tables/index';
import { newId } from '#platform/ids';
import type { Tx } from '#platform/write';
import { enterBankDetails } from './enter-bank-details.ts';
import { readVendor } from './queries.ts';

export const newVendor = (body: VendorBody): VendorRow => ({
  id: newId(),
  name: body.name,
  searchName: foldText(body.name),
  email: body.email ?? null,
  currency: body.currency,
  town: body.town || null,
  country: body.country ?? null,
  terms: toJson(body.terms ?? DEFAULT_TERMS),
  active: 1,
  bank: null,
  pendingBank: null,
  everBanked: 0,
});

export async function createVendor(tx: Tx, body: VendorBody) {
  const vendor = newVendor(body);
  await tx.db.insertInto('vendors').values(vendor).execute();
  await audit(tx, { refType: 'vendor', refId: vendor.id, action: 'vendor.created', summary: `Added ${vendor.name}` });
  await enterBankDetails(tx, vendor, body);
  return readVendor(tx, vendor.id);
}
