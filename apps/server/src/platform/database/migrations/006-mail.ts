import { owned } from './script.ts';

export const mailTables = [
  owned(
    'mail',
    `recipient text not null, refType text not null, refId text not null, sealedLetter text, state text not null,
    attempts integer not null, nextTryAt text, lastError text, queuedAt text not null, sentAt text`,
  ),
  'create index mailByRecord on mail (companyId, refId, id)',
  'create index mailToSend on mail (nextTryAt) where nextTryAt is not null',
];
