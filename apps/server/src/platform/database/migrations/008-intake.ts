import { owned, refers } from './script.ts';

export const intakeTables = [
  'alter table invoices alter column createdBy drop not null',
  'alter table media alter column uploadedBy drop not null',
  owned(
    'arrivals',
    `source text not null, sender text not null, fileName text, state text not null, failure text,
    toReview integer not null, given text not null, attempts integer not null, nextTryAt text, printedName text,
    document text, ${refers('id', 'invoices')} on delete cascade`,
  ),
  'create index arrivalsToReview on arrivals (companyId, toReview, id, state)',
  'create index arrivalsToRead on arrivals (nextTryAt) where nextTryAt is not null',
  owned('intakeAddresses', 'createdAt text not null'),
  'create table mailboxes (id text primary key, lastUid bigint not null)',
  owned('inboundMail', 'mailbox text not null, uid bigint not null, attempts integer not null, nextTryAt text'),
  'create index inboundMailToFetch on inboundMail (mailbox, nextTryAt) where nextTryAt is not null',
  owned('mailedFiles', 'at text not null'),
  'alter table credits add column undoneAt text',
  'alter table credits add column undoneReason text',
];
