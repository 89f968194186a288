import { owned, refers } from './script.ts';

export const readingTables = [
  owned('readings', 'reading text not null, readAt text not null'),
  'create index readingsByAge on readings (companyId, readAt)',
  owned('vendorLessons', `lessons text not null, ${refers('id', 'vendors')}`),
  owned('vendorAliases', `vendorId text not null, ${refers('vendorId', 'vendors')}`),
];
