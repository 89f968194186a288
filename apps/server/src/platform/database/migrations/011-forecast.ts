import { owned, refers } from './script.ts';

export const forecastTables = [
  owned(
    'inflows',
    `name text not null, sourceAccountId text not null, amount bigint not null check (amount > 0),
    firstDate text not null, repeat text not null, lastDate text, createdAt text not null,
    ${refers('sourceAccountId', 'sourceAccounts')}`,
  ),
  owned('cashMinimums', 'minimum bigint not null, alertedDay text'),
  `create index owedByCurrency on invoices (companyId, dueDate, status, currency, balance, reserved, baseBalance, id, owed)
    where owed = 1`,
  `create index owedByVendor on invoices (companyId, vendorId, issueDate, status, currency, balance, reserved, fxRate, id, owed)
    where owed = 1`,
  'create index expensesByStatus on expenses (companyId, status, paidBy)',
];
