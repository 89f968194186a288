import { dayIn, sumMoney } from '@payables/domain';
import { paymentsOf } from '#features/purchase-orders';
import type { OrderRow } from '#platform/database/tables/index';
import type { CompanyScope } from '#platform/scope';

export type Stage = 'received' | 'approved' | 'scheduled' | 'paid' | 'void';

const latest = (days: (string | null)[]) =>
  days
    .filter((day) => day !== null)
    .sort()
    .at(-1);

/** Those that the vendor sent through the portal, and those that a clerk has submitted. */
const knownInvoices = ({ db }: CompanyScope, order: OrderRow) =>
  db
    .selectFrom('invoices')
    .innerJoin('approvals', 'approvals.id', 'invoices.id')
    .leftJoin('arrivals', 'arrivals.id', 'invoices.id')
    .select(['invoices.id', 'invoices.kind', 'number', 'status', 'total', 'currency', 'createdAt', 'vendorId'])
    .select(['lines', 'submission', 'imageHash', 'approvedAt', 'source'])
    .where('poId', '=', order.id)
    .orderBy('invoices.id')
    .execute()
    .then((rows) =>
      rows.filter((row) => row.vendorId === order.vendorId && (row.submission ?? row.source === 'portal')),
    );

/** A rejection or recall is the buyer's own business, so such an invoice is still just "received". */
export async function readInvoices(scope: CompanyScope, order: OrderRow) {
  const invoices = await knownInvoices(scope, order);
  const ids = invoices.map(({ id }) => id);
  const payments = await paymentsOf(scope, ids);
  const dayAt = (instant: string) => dayIn(scope.company.timeZone, new Date(instant));
  return invoices.map((invoice) => {
    const own = payments.filter(({ sourceId }) => sourceId === invoice.id);
    const made = own.filter(({ status }) => status === 'paid');
    const coming = own.filter(({ status }) => status === 'scheduled' || status === 'processing');
    const paidOn = latest(made.map((payment) => payment.paidOn ?? payment.payDate));

    function standing(): { stage: Stage; day?: string } {
      const { status, kind, approvedAt, createdAt } = invoice;
      if (status === 'void') return { stage: 'void' };
      if (status === 'draft' || status === 'rejected' || status === 'pending_approval')
        return { stage: 'received', day: dayAt(createdAt) };
      if (coming.length > 0) return { stage: 'scheduled', day: latest(coming.map(({ payDate }) => payDate)) };
      // A credit note is never paid out.
      if (status === 'paid' && kind === 'invoice') return { stage: 'paid', day: paidOn };
      return { stage: 'approved', day: dayAt(approvedAt ?? createdAt) };
    }
    return { ...invoice, ...standing(), paid: sumMoney(made.map(({ amount }) => amount)), paidOn };
  });
}
export type VendorInvoice = Awaited<ReturnType<typeof readInvoices>>[number];
