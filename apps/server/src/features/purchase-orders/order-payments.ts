import type { CompanyScope } from '#platform/scope';

/** Each payment's share of each of these invoices. */
export const paymentsOf = async ({ db }: CompanyScope, invoiceIds: string[]) =>
  invoiceIds.length === 0
    ? []
    : db
        .selectFrom('allocations')
        .innerJoin('payments', 'payments.id', 'allocations.paymentId')
        .select(['allocations.id', 'allocations.sourceId', 'allocations.amount', 'allocations.label'])
        .select(['payments.status', 'payments.currency', 'payments.payDate', 'payments.paidOn'])
        .select(['payments.createdAt', 'payments.events'])
        .where('allocations.sourceId', 'in', invoiceIds)
        .execute();
