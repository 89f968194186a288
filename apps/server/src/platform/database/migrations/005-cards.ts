import { owned } from './script.ts';

export const cardTables = [
  owned(
    'cardTransactions',
    `cardLast4 text not null, date text not null, merchant text not null, amount bigint not null,
    currency text not null, receiptId text, unique (receiptId)`,
  ),
  'create index cardTransactionsByDate on cardTransactions (companyId, date, id)',
  owned('cardHabits', 'cardLast4 text not null, choices text not null, unique (companyId, cardLast4)'),
];
