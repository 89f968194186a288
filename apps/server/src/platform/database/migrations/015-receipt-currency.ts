export const receiptCurrency = ['alter table receipts add column currency text'];
