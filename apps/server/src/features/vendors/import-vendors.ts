// Bank details are never imported: a spreadsheet drops an account number's leading zeros without a trace.
import { readVendorList, UnreadableFile } from '@payables/bank-files';
import type { VendorBody, VendorImport } from '@payables/domain';
import type { FastifyRequest } from 'fastify';
import { vendorKey } from '#features/capture';
import { audit } from '#platform/audit';
import { insertRows } from '#platform/database/rows';
import { broken } from '#platform/errors';
import { uploadedBytes } from '#platform/http/upload';
import type { Scope } from '#platform/scope';
import type { Tx } from '#platform/write';
import { newVendor } from './create-vendor.ts';
import { vendorFrom } from './vendor-cells.ts';

const PREVIEW_ROWS = 10;

export async function receiveVendorList(request: FastifyRequest) {
  const bytes = await uploadedBytes(request);
  try {
    return readVendorList(bytes);
  } catch (cause) {
    throw cause instanceof UnreadableFile ? broken('unreadable', cause.message, 'file') : cause;
  }
}

type Received = Awaited<ReturnType<typeof receiveVendorList>>;

export async function planVendorImport({ db, company }: Scope, { rows, unusedColumns }: Received) {
  const stored = await db.selectFrom('vendors').select('name').execute();
  const known = new Map(stored.map(({ name }) => [vendorKey(name), name]));
  const fresh: VendorBody[] = [];
  const leftOut: VendorImport['leftOut'] = [];
  let skipped = 0;
  for (const { row, cells, overruns } of rows) {
    const leave = (reason: string) =>
      leftOut.push({ row, text: `${cells.name?.slice(0, 200) || 'No name'} · ${reason}` });
    const { vendor, fault } = vendorFrom(cells, company.baseCurrency);
    const twin = vendor && known.get(vendorKey(vendor.name));
    if (overruns) leave('This row has more cells than there are headings.');
    else if (!vendor) leave(fault);
    else if (twin === vendor.name) skipped++;
    else if (twin) leave(`Looks like ${twin}. If it is another vendor, add it by hand.`);
    else {
      known.set(vendorKey(vendor.name), vendor.name);
      fresh.push(vendor);
    }
  }
  const firstRows = fresh.slice(0, PREVIEW_ROWS);
  const result: VendorImport = { imported: fresh.length, skipped, leftOut, unusedColumns, firstRows };
  return { fresh, result };
}

export async function importVendors(tx: Tx, received: Received) {
  const { fresh, result } = await planVendorImport(tx, received);
  await insertRows(tx, 'vendors', fresh.map(newVendor));
  const summary = `Imported a list of vendors: ${fresh.length} new`;
  await audit(tx, { refType: 'company', refId: tx.company.id, action: 'vendor.imported', summary });
  return result;
}
