import { owned, refers } from './script.ts';

export const ledgerTables = [
  owned(
    'ledger',
    `invoiceId text not null, vendorId text not null, number text not null, issueDate text not null,
    dueDate text not null, currency text not null, type text not null, causeId text not null, day text not null,
    amount bigint not null, baseAmount bigint not null, balance bigint not null, baseBalance bigint not null,
    standsUntil text not null, ${refers('invoiceId', 'invoices')}`,
  ),
  'create index ledgerByInvoice on ledger (companyId, invoiceId)',
  `create index ledgerBalances on ledger (companyId, standsUntil, vendorId, currency, dueDate, day, balance, baseBalance)
    where standsUntil > day`,
  'create index ledgerByDay on ledger (companyId, day, id, type, vendorId, currency, amount, baseAmount)',
  `create index ledgerSpend on ledger (companyId, issueDate, vendorId, currency, amount, baseAmount, type)
    where type in ('invoice', 'credit_note')`,
  owned(
    'accruals',
    `poId text not null, vendorId text not null, number text not null, currency text not null, lines text not null,
    amount bigint not null, baseAmount bigint not null, day text not null, standsUntil text not null,
    ${refers('poId', 'purchaseOrders')}`,
  ),
  'create index accrualsByOrder on accruals (companyId, poId, standsUntil)',
  'create index accrualsStanding on accruals (companyId, standsUntil, day)',
  'create index liveByIssueDate on invoices (companyId, issueDate, id) where liveNumber is not null',
  'create index paymentsByPayDate on payments (companyId, payDate, id)',
  owned('unposted', 'kind text not null'),
  "insert into unposted select companyId, id, 'invoice' from invoices where submission is not null",
  "insert into unposted select distinct companyId, poId, 'purchase_order' from goodsReceipts",
];
