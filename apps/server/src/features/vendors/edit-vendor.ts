import { DEFAULT_TERMS, foldText, type vendorPatch } from '@payables/domain';
import type * as z from 'zod';
import { audit, changesBetween } from '#platform/audit';
import { fromJson, toFlag, toJson } from '#platform/database/json';
import type { VendorRow } from '#platform/database/tables/index';
import type { Tx } from '#platform/write';
import { enterBankDetails } from './enter-bank-details.ts';
import { loadVendor, readVendor } from './queries.ts';

function describe(vendor: VendorRow) {
  const terms = fromJson(vendor.terms);
  return {
    Name: vendor.name,
    Email: vendor.email,
    Currency: vendor.currency,
    Town: vendor.town,
    Country: vendor.country,
    'Days to pay': terms.netDays,
    'Discount %': terms.discountPercent,
    'Discount days': terms.discountDays,
    Active: vendor.active ? 'yes' : 'no',
  };
}

export async function editVendor(tx: Tx, id: string, patch: z.infer<typeof vendorPatch>) {
  const before = await loadVendor(tx, id);
  const { bankCode, accountNumber, terms, active, ...details } = patch;
  const edits = {
    ...details,
    searchName: foldText(details.name ?? before.name),
    ...(terms !== undefined && { terms: toJson(terms ?? DEFAULT_TERMS) }),
    ...(active !== undefined && { active: toFlag(active) }),
  };
  const vendor = { ...before, ...edits };
  await tx.db.updateTable('vendors').set(edits).where('id', '=', id).execute();
  const changes = changesBetween(describe(before), describe(vendor));
  if (changes.length > 0)
    await audit(tx, {
      refType: 'vendor',
      refId: id,
      action: 'vendor.edited',
      summary: `Edited ${vendor.name}`,
      changes,
    });
  await enterBankDetails(tx, vendor, { bankCode, accountNumber });
  return readVendor(tx, id);
}
