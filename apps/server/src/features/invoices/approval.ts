import { invoiceNumberKey, invoiceSchema, isLive, NO_MONEY, needsOverride, overrideFor } from '@payables/domain';
import { baseTotal, currentWarnings, isEditable, type ItemType } from '#features/approvals';
import { learnFromInvoice } from '#features/capture';
import { postInvoice } from '#features/ledger';
import { rematchOrder } from '#features/matching';
import { fromJson, toFlag, toJson } from '#platform/database/json';
import type { InvoiceRow } from '#platform/database/tables/index';
import { refuseIfAny } from '#platform/errors';
import { newId } from '#platform/ids';
import type { CompanyScope, Scope } from '#platform/scope';
import type { Tx } from '#platform/write';
import { submitBlockers } from './blockers.ts';
import { findVendor, loadInvoice, storeInvoice } from './load.ts';
import { presentInvoices } from './present.ts';
import { invoiceWarnings } from './warnings.ts';

/** The columns that follow from an invoice's status and balance. */
export function balanceColumns(scope: CompanyScope, row: InvoiceRow) {
  const balance = row.status === 'void' ? NO_MONEY : row.balance;
  return {
    balance,
    baseBalance: baseTotal(scope, { ...row, total: balance }),
    owed: toFlag(row.kind === 'invoice' && isLive(row.status) && balance > 0),
  };
}

async function followStatus(tx: Tx, row: InvoiceRow) {
  // Approval changes nothing that is owed, held or reserved, except that a credit note starts to count.
  if (row.status !== 'approved') {
    await storeInvoice(tx, row.id, {
      ...balanceColumns(tx, row),
      liveNumber: isLive(row.status) ? invoiceNumberKey(row.number ?? '') : null,
      submission: row.status === 'pending_approval' ? newId() : row.submission,
      override: toJson({}),
    });
  }
  if (row.createdBy === null)
    await tx.db.updateTable('arrivals').set({ toReview: 0 }).where('id', '=', row.id).execute();
  if (row.status !== 'approved' || row.kind === 'credit_note') await postInvoice(tx, row);
  if (row.poId) await rematchOrder(tx, row.poId, row.id);
}

export const invoiceApproval: ItemType<InvoiceRow> = {
  kind: 'invoice',
  table: 'invoices',
  noun: 'invoice',
  access: 'books',
  schema: invoiceSchema,
  pendingStatus: 'pending_approval',
  rejectedStatus: 'rejected',
  load: loadInvoice,
  read: readInvoice,
  describe: async (scope, row) => ({
    title: (await findVendor(scope, row.vendorId))?.name ?? 'No vendor',
    subtitle: `${row.kind === 'invoice' ? 'Invoice' : 'Credit note'} ${row.number ?? ''}`,
  }),
  async checkSubmit(tx, row) {
    refuseIfAny(await submitBlockers(tx, row));
    await learnFromInvoice(tx, row);
  },
  warnings: invoiceWarnings,
  afterChange: followStatus,
  exceptions: {
    recheck: async (tx, row) => (row.poId ? rematchOrder(tx, row.poId).then(() => loadInvoice(tx, row.id)) : row),
    matchStatus: ({ matchStatus }) => matchStatus,
    areOpen: ({ matchStatus, match, override }) =>
      matchStatus === 'exception' && needsOverride(fromJson(match), fromJson(override)),
    override: async (tx, { id, match }) =>
      void (await storeInvoice(tx, id, { override: toJson(overrideFor(fromJson(match))) })),
  },
};

/** Until the decision, warnings are worked out afresh; after it, they are those that stood at submit. */
export async function readInvoice(scope: Scope, id: string) {
  const row = await loadInvoice(scope, id);
  const [invoice] = await presentInvoices(scope, invoiceApproval, [row]);
  if (!invoice) throw new Error('A row is always presented.');
  const isUndecided = isEditable(row) || row.status === 'pending_approval';
  return isUndecided ? { ...invoice, warnings: await currentWarnings(scope, invoiceApproval, row) } : invoice;
}
