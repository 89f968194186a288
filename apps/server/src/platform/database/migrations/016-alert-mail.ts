export const alertMail = [
  'alter table notifications add column toMail integer',
  'create index alertsToMail on notifications (companyId, userId) where toMail is not null',
  'create index unreadAlerts on notifications (companyId, userId, read, id)',
];
