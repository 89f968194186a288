export const mainAccount = ['alter table sourceAccounts add column isMain integer not null default 0'];
