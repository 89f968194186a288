import { addDays, type BilledLine, foldText, type InvoiceBody, NO_MONEY, toAmount } from '@payables/domain';
import { sql } from 'kysely';
import { baseTotal, rateFor } from '#features/approvals';
import { matchAgainst, matchColumns } from '#features/matching';
import { requireUploads } from '#features/media';
import { enteredMoney } from '#platform/amounts';
import { fromJson, toJson } from '#platform/database/json';
import { prepared } from '#platform/database/prepared';
import type { InvoiceRow, OrderRow } from '#platform/database/tables/index';
import { broken } from '#platform/errors';
import { newId } from '#platform/ids';
import type { CompanyScope } from '#platform/scope';
import { findOrder, findVendor } from './load.ts';

/** A keyed fingerprint, so that accounts can be compared without storing the number. */
export const accountPrint = ({ services }: CompanyScope, account: string) =>
  services.secrets.sign(account.replace(/[\s-]/g, '').toUpperCase());

function asBody(row: InvoiceRow, edit: InvoiceBody): InvoiceBody {
  const keepsOrder = edit.poId === undefined || edit.poId === row.poId;
  return {
    ...row,
    // A rate belongs to the currency that it was entered for, and a line's link to its PO.
    fxRate: (edit.currency ?? row.currency) === row.currency ? row.fxRate : null,
    lines: fromJson(row.lines).map((line) => ({ ...line, poLineId: keepsOrder ? line.poLineId : null })),
    tax: toAmount(row.tax, row.currency),
    total: toAmount(row.total, row.currency),
    extraImageIds: fromJson(row.extraImageIds),
  };
}

/** The row that `edit` makes of `stored`, or of nothing, with its defaults filled in and its match run. Stores nothing. */
export async function composeDraft(scope: CompanyScope, edit: InvoiceBody, stored?: InvoiceRow): Promise<InvoiceRow> {
  const body = { ...(stored && asBody(stored, edit)), ...edit };
  const { vendorId = null, poId = null, imageId = null, issueDate = null, extraImageIds = [] } = body;
  const [vendor, order] = [await findVendor(scope, vendorId), await findOrder(scope, poId)];
  if (vendorId && !vendor) throw broken('unknown_vendor', 'This vendor was not found.', 'vendorId');
  if (poId && !order) throw broken('po_mismatch', 'This PO was not found.', 'poId');
  const [image] = await requireUploads(scope, imageId ? [imageId, ...extraImageIds] : extraImageIds, 'imageId');

  const currency = body.currency ?? vendor?.currency ?? scope.company.baseCurrency;
  const total = enteredMoney(body.total ?? 0, currency, 'total');
  const priced = {
    kind: body.kind ?? 'invoice',
    vendorId,
    currency,
    fxRate: rateFor(scope, currency, body.fxRate),
    lines: toJson(await composeLines(scope, body, order, stored)),
    tax: enteredMoney(body.tax ?? NO_MONEY, currency, 'tax'),
    total,
  };
  return {
    id: stored?.id ?? newId(),
    ...priced,
    ...matchColumns(priced, matchAgainst(scope, priced, order)),
    status: stored?.status ?? 'draft',
    version: (stored?.version ?? 0) + 1,
    createdBy: stored ? stored.createdBy : (scope.user?.id ?? null),
    createdAt: stored?.createdAt ?? scope.now,
    submission: stored?.submission ?? null,
    number: body.number || null,
    searchNumber: foldText(body.number ?? ''),
    liveNumber: null,
    issueDate,
    dueDate: body.dueDate ?? (issueDate && vendor ? addDays(issueDate, fromJson(vendor.terms).netDays) : null),
    poId,
    imageId,
    imageHash: image?.sha256 ?? null,
    extraImageIds: toJson(extraImageIds),
    printedAccount: edit.iban ? accountPrint(scope, edit.iban) : (stored?.printedAccount ?? null),
    override: toJson({}),
    balance: total,
    baseBalance: baseTotal(scope, priced),
    reserved: NO_MONEY,
    disputed: 0,
    owed: 0,
  };
}

/** A line's account code defaults from its PO line, or else from the vendor's last invoice. */
async function composeLines(
  scope: CompanyScope,
  { lines = [], vendorId }: InvoiceBody,
  order?: OrderRow,
  stored?: InvoiceRow,
) {
  const unclaimedIds = new Set(stored && fromJson(stored.lines).map(({ id }) => id));
  const orderedCodes = new Map(
    order && fromJson(order.approvedLines ?? order.lines).map(({ id, accountCode }) => [id, accountCode]),
  );
  const lastLines =
    vendorId && lines.some(({ accountCode }) => !accountCode) ? await lastInvoicedLines(scope, vendorId) : [];
  const lastCodes = new Map(lastLines.map(({ desc, accountCode }) => [desc, accountCode]));
  return lines.map(({ id, desc, qty, unitPrice, poLineId = null, accountCode }): BilledLine => ({
    id: id && unclaimedIds.delete(id) ? id : newId(),
    desc,
    qty,
    unitPrice,
    poLineId,
    accountCode:
      accountCode || orderedCodes.get(poLineId ?? '') || lastCodes.get(desc) || lastLines[0]?.accountCode || null,
  }));
}

const lastInvoiceOf = prepared((db, { vendorId }: { vendorId: string }) =>
  db
    .selectFrom('invoices')
    .select('lines')
    .where('vendorId', '=', vendorId)
    .where('status', 'not in', ['draft', 'rejected', 'void'])
    .orderBy('id', 'desc')
    .limit(sql.lit(1)),
);

async function lastInvoicedLines(scope: CompanyScope, vendorId: string) {
  const [last] = await lastInvoiceOf(scope, { vendorId });
  return last ? fromJson(last.lines) : [];
}
