import { owned, refers } from './script.ts';

export const paymentTables = [
  owned('pins', 'hash text, misses integer not null, lockedUntil text'),
  owned('staffBanks', 'bank text, pendingBank text'),
  owned(
    'sourceAccounts',
    `name text not null, currency text not null, rail text not null, bank text, originatorId text,
    balance bigint not null, balanceAt text not null`,
  ),
  owned(
    'bankFiles',
    `sourceAccountId text not null, messageId text not null, fileName text not null, paymentIds text not null,
    total bigint not null, currency text not null, createdAt text not null, sealedContent text not null,
    unique (companyId, messageId), ${refers('sourceAccountId', 'sourceAccounts')}`,
  ),
  owned(
    'payments',
    `payeeType text not null, payeeId text not null, payeeName text not null, amount bigint not null check (amount > 0),
    baseAmount bigint not null, currency text not null, method text not null, payDate text not null, paidOn text,
    chequeNumber text, sourceAccountId text not null, rail text not null, status text not null, providerRef text,
    bankFileId text, sentAt text, answered integer not null, disputed integer not null, failureReason text,
    createdBy text not null, createdAt text not null, bank text, events text not null, unique (companyId, providerRef),
    ${refers('sourceAccountId', 'sourceAccounts')}, ${refers('bankFileId', 'bankFiles')}`,
  ),
  'create index paymentsByStatus on payments (companyId, status, id)',
  'create index paymentsByAccount on payments (companyId, sourceAccountId, sentAt)',
  'create index paymentsInDoubt on payments (companyId, payeeId) where disputed = 1',
  'create index paymentsByFile on payments (companyId, bankFileId)',
  "create index paymentsAtStandIn on payments (companyId, rail) where rail = 'stand_in' and status = 'processing' and answered = 0",
  owned(
    'allocations',
    `paymentId text not null, sourceId text not null, sourceType text not null, label text not null,
    amount bigint not null, discount bigint not null, ${refers('paymentId', 'payments')}`,
  ),
  'create index allocationsByPayment on allocations (companyId, paymentId)',
  'create index allocationsBySource on allocations (companyId, sourceId)',
  owned('standIns', 'outcome text not null'),
  'alter table invoices add column reserved bigint not null default 0',
  'alter table invoices add column disputed integer not null default 0',
];
