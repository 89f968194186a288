import type { Engine } from './script.ts';

const trigramIndex = {
  postgres: (table: string, column: string) => [
    `create index ${table}Search on ${table} using gin (${column} gin_trgm_ops)`,
  ],
  sqlite(table: string, column: string) {
    const index = `${table}Search`;
    const add = `insert into ${index} (rowid, ${column}) values (new.rowid, new.${column});`;
    const remove = `insert into ${index} (${index}, rowid, ${column}) values ('delete', old.rowid, old.${column});`;
    return [
      `create virtual table ${index} using fts5 (${column}, content = ${table}, tokenize = trigram, detail = none, columnsize = 0)`,
      `insert into ${index} (${index}) values ('rebuild')`,
      `create trigger ${index}Add after insert on ${table} begin ${add} end`,
      `create trigger ${index}Remove after delete on ${table} begin ${remove} end`,
      `create trigger ${index}Edit after update of ${column} on ${table} when old.${column} <> new.${column}
        begin ${remove} ${add} end`,
    ];
  },
};

export const speedIndexes = (engine: Engine) => [
  ...(engine === 'postgres' ? ['create extension if not exists pg_trgm'] : []),
  ...trigramIndex[engine]('invoices', 'searchNumber'),
  ...trigramIndex[engine]('purchaseOrders', 'number'),
  ...trigramIndex[engine]('auditLog', 'searchText'),
  "create index creditNotes on invoices (companyId, id, balance) where kind = 'credit_note'",
  `create index unbilledOrders on purchaseOrders (companyId, vendorId)
    where status not in ('closed', 'cancelled') and (status <> 'received' or billed <> received)`,
  'drop index ordersByVendor',
  'create index ordersByVendor on purchaseOrders (companyId, vendorId, status, id)',
  'drop index paymentsByFile',
  'create index paymentsByFile on payments (companyId, bankFileId, status)',
  'create index ledgerByVendor on ledger (companyId, vendorId, day, id, type, currency, amount, baseAmount)',
  'drop index ledgerBalances',
  `create index ledgerBalances on ledger (companyId, standsUntil, vendorId, currency, dueDate, day, balance, baseBalance, id, invoiceId)
    where standsUntil > day`,
  "create index vendorsWithDiscount on vendors (companyId, terms, id) where terms like '%discount%'",
  'create index unpairedCharges on cardTransactions (companyId, date, id) where receiptId is null',
  'create index receiptsByDate on receipts (companyId, date)',
  'create index receiptsByAmount on receipts (companyId, amount)',
];
