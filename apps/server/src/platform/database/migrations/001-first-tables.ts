import { type Engine, owned, refers } from './script.ts';

const item = `status text not null, version integer not null, currency text not null, fxRate double precision,
  total bigint not null, createdBy text not null references users (id), createdAt text not null`;

const accounts = [
  'create table installation (id integer primary key, mode text not null, keyCheck text not null)',
  `create table companies (id text primary key, name text not null, baseCurrency text not null, country text not null,
    timeZone text not null, approvalLimits text not null, priceTolerancePercent double precision not null,
    secondApproverAbove double precision, clockOffsetMs bigint not null, createdAt text not null)`,
  `create table users (id text primary key, companyId text references companies (id), email text not null unique,
    name text not null, passwordHash text not null, role text, approvalLimit double precision, active integer not null,
    isOperator integer not null, pushEnabled integer not null, seenModules text not null, standInId text,
    awayUntil text, invitedBy text, createdAt text not null)`,
  'create index usersByCompany on users (companyId, id)',
  `create table sessions (id text primary key, userId text not null references users (id),
    accessHash text not null unique, accessExpiresAt text not null)`,
  'create index sessionsByUser on sessions (userId)',
  `create table refreshTokens (hash text primary key, sessionId text not null references sessions (id) on delete cascade,
    expiresAt text not null, usedAt text, attemptHash text)`,
  'create index refreshTokensBySession on refreshTokens (sessionId)',
  `create table oneTimeLinks (hash text primary key, purpose text not null, companyId text references companies (id),
    email text, role text, approvalLimit double precision, userId text, createdBy text, expiresAt text not null)`,
  'create table signInFailures (email text primary key, failures integer not null, lastAt text not null)',
];

const records = [
  `create table idempotencyKeys (userId text not null, key text not null, fingerprint text not null,
    sealedAnswer text not null, primary key (userId, key))`,
  owned(
    'auditLog',
    `at text not null, userId text, userName text not null, refType text not null, refId text not null,
    action text not null, summary text not null, changes text not null, searchText text not null`,
  ),
  'create index auditByRecord on auditLog (companyId, refId, id)',
  owned(
    'notifications',
    `userId text not null, kind text not null, refType text not null, refId text not null,
    title text not null, body text not null, read integer not null, at text not null`,
  ),
  'create index notificationsByUser on notifications (companyId, userId, id, read)',
  owned('media', 'sha256 text not null, mediaType text not null, size integer not null, uploadedBy text not null'),
];

const appendOnlyAudit = {
  sqlite: ['update', 'delete'].map(
    (change) =>
      `create trigger audit_no_${change} before ${change} on auditLog begin select raise(abort, 'The audit log is append-only'); end`,
  ),
  postgres: [
    `create function refuse_change() returns trigger language plpgsql as $$ begin raise 'The audit log is append-only'; end $$`,
    'create trigger audit_no_change before update or delete or truncate on auditLog execute function refuse_change()',
  ],
};

const ordering = [
  owned(
    'vendors',
    `name text not null, searchName text not null, email text, currency text not null, town text,
    country text, terms text not null, active integer not null, bank text, pendingBank text, everBanked integer not null`,
  ),
  'create index vendorsByName on vendors (companyId, searchName, id)',
  owned(
    'purchaseOrders',
    `${item}, sequence integer not null, number text not null, revision integer not null,
    vendorId text not null, deliveryDate text not null, lines text not null, approvedLines text, received text not null,
    billed text not null, unique (companyId, sequence), ${refers('vendorId', 'vendors')}`,
  ),
  'create index ordersByVendor on purchaseOrders (companyId, vendorId, status)',
  'create index ordersByStatus on purchaseOrders (companyId, status, id)',
  owned(
    'goodsReceipts',
    `poId text not null, lines text not null, photoId text, reason text, receivedBy text not null,
    receivedAt text not null, ${refers('poId', 'purchaseOrders')}, ${refers('photoId', 'media')}`,
  ),
  'create index goodsReceiptsByOrder on goodsReceipts (companyId, poId, id)',
  owned(
    'receipts',
    `userId text not null, fileKey text not null, merchant text, amount double precision, date text,
    paidByCard integer not null, linkedType text, linkedId text, createdAt text not null, ${refers('fileKey', 'media')}`,
  ),
  'create index receiptsByUser on receipts (companyId, userId, id)',
  'create index receiptsByLink on receipts (companyId, linkedId, id)',
  owned('expenses', `${item}, category text not null, date text not null, paidBy text not null`),
  'create index expensesByUser on expenses (companyId, createdBy, id)',
];

const invoices = [
  owned(
    'invoices',
    `${item}, kind text not null, vendorId text, number text, searchNumber text not null, liveNumber text,
    submission text, issueDate text, dueDate text, tax bigint not null, poId text, imageId text, imageHash text,
    printedAccount text, matchStatus text not null, stakeOrder double precision not null,
    balance bigint not null check (balance >= 0), baseBalance bigint not null, owed integer not null,
    extraImageIds text not null, override text not null, lines text not null, match text not null,
    ${refers('vendorId', 'vendors')}, ${refers('poId', 'purchaseOrders')}, ${refers('imageId', 'media')}`,
  ),
  'create unique index invoicesByLiveNumber on invoices (companyId, liveNumber, vendorId, kind) where liveNumber is not null',
  'create index invoicesByStatus on invoices (companyId, status, id)',
  'create index invoicesByVendor on invoices (companyId, vendorId, id)',
  'create index invoicesBySearch on invoices (companyId, id, vendorId, searchNumber)',
  'create index invoicesByLikeness on invoices (companyId, vendorId, total, issueDate) where liveNumber is not null',
  'create index invoicesByOrder on invoices (companyId, poId, id) where poId is not null',
  'create index invoicesByImage on invoices (companyId, imageHash) where imageHash is not null',
  "create index invoicesByStake on invoices (companyId, stakeOrder, id, status) where matchStatus = 'exception'",
  "create index exceptionsByStatus on invoices (companyId, status, baseBalance) where matchStatus = 'exception'",
  'create index invoicesByDueDate on invoices (companyId, dueDate, id, status, baseBalance, owed) where owed = 1',
  'create index owedByDay on invoices (companyId, dueDate, status, baseBalance) where owed = 1',
  owned(
    'credits',
    `invoiceId text not null, creditNoteId text not null, amount bigint not null, at text not null,
    ${refers('invoiceId', 'invoices')}, ${refers('creditNoteId', 'invoices')}`,
  ),
  'create index creditsByInvoice on credits (companyId, invoiceId)',
  'create index creditsByNote on credits (companyId, creditNoteId)',
  owned(
    'approvals',
    `kind text not null, authors text not null, trail text not null, approvedBy text not null,
    assignedTo text not null, baseAmount bigint not null, title text not null, submittedAt text, heldSince text,
    escalations integer not null, chaseAt text, warnings text not null, approvedRate double precision,
    approvedCurrency text, approvedAt text`,
  ),
  'create index approvalsByRate on approvals (companyId, approvedCurrency, approvedAt) where approvedCurrency is not null',
  'create index approvalsByChase on approvals (companyId, chaseAt) where chaseAt is not null',
  `create table assignments (companyId text not null, userId text not null, itemId text not null, since text not null,
    baseAmount bigint not null, primary key (companyId, itemId, userId), ${refers('itemId', 'approvals')})`,
  'create index assignmentsByUser on assignments (companyId, userId, since, itemId, baseAmount)',
];

export const firstTables = (engine: Engine) => [
  ...accounts,
  ...records,
  ...appendOnlyAudit[engine],
  ...ordering,
  ...invoices,
];
