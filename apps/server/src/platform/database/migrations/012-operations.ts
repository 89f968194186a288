export const operationTables = [
  'alter table companies add column restoredFrom text',
  'create table rateCounts (key text primary key, taken integer not null, endsAt bigint not null)',
];
