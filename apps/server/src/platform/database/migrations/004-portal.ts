import { owned, refers } from './script.ts';

export const portalTables = [
  owned(
    'portalLinks',
    `poId text not null, revision integer not null, sentBy text not null, sentAt text not null, expiresAt text not null,
    endedAt text, acknowledgement text, decline text, ${refers('poId', 'purchaseOrders')}`,
  ),
  'create unique index portalLinksById on portalLinks (id)',
  'create index portalLinksByOrder on portalLinks (companyId, poId, id)',
];
