import { owned, refers } from './script.ts';

export const orderingInDepth = [
  'alter table purchaseOrders add column deliveryAddress text',
  'alter table purchaseOrders add column vendorNote text',
  "alter table purchaseOrders add column sharedIds text not null default '[]'",
  'alter table purchaseOrders add column awaitedBy text',
  `update purchaseOrders set awaitedBy = deliveryDate
    where approvedLines is not null and status not in ('received', 'closed', 'cancelled')`,
  'create index awaitedOrders on purchaseOrders (companyId, id, awaitedBy) where awaitedBy is not null',
  'create index latestOrdersByVendor on purchaseOrders (companyId, vendorId, id)',
  owned(
    'orderRevisions',
    `poId text not null, revision integer not null, deliveryDate text not null, deliveryAddress text, vendorNote text,
    lines text not null, ${refers('poId', 'purchaseOrders')}`,
  ),
  'create unique index revisionsByOrder on orderRevisions (companyId, poId, revision)',
  `insert into orderRevisions (companyId, id, poId, revision, deliveryDate, lines)
    select companyId, id, id, case when status in ('draft', 'pending') then revision - 1 else revision end,
    deliveryDate, approvedLines from purchaseOrders where approvedLines is not null`,
  'alter table portalLinks add column openedAt text',
  'alter table portalLinks add column proposal text',
  'alter table portalLinks add column chaseAt text',
  'update portalLinks set chaseAt = sentAt where endedAt is null',
  'create index portalLinksToChase on portalLinks (companyId, chaseAt) where chaseAt is not null',
];
