export const paymentFollowUp = [
  'alter table payments add column failedAt text',
  "update payments set failedAt = createdAt where status = 'failed'",
  'alter table payments add column chasedOn text',
  'create index paymentsByPayee on payments (companyId, payeeId, id)',
  'alter table allocations add column discountUntil text',
  // The pay date is the last day on which an older discount is known to have been open.
  `update allocations set discountUntil = (select payDate from payments
    where payments.companyId = allocations.companyId and payments.id = allocations.paymentId) where discount > 0`,
  "create index openCreditNotes on invoices (companyId, vendorId) where kind = 'credit_note' and balance > 0",
];
