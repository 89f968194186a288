// How audit entries are chained. Stored logs depend on every byte that is signed here, so it must never change.
import type { AuditHead, AuditRow } from './database/tables/index.ts';

export type Sign = (text: string) => string;
export type Unchained = Omit<AuditRow, 'place' | 'seal'>;

export const EMPTY_LOG: AuditHead = { auditLength: 0, auditHead: '' };

/**
 * What the company's row holds while this entry is its newest. No entry holds it and only the key can make it, so
 * whoever removes the newest entries cannot set the head back to match.
 */
export const headAt = (sign: Sign, { place, seal }: Pick<AuditRow, 'place' | 'seal'>): AuditHead => ({
  auditLength: place,
  auditHead: sign(JSON.stringify(['audit head', seal])),
});

/** The place and seal of the entry that follows `head`. */
export function linkAfter(sign: Sign, companyId: string, head: AuditHead, entry: Unchained) {
  const { id, at, userId, userName, refType, refId, action, summary, changes, searchText } = entry;
  const place = head.auditLength + 1;
  const content = [id, at, userId, userName, refType, refId, action, summary, changes, searchText];
  return { place, seal: sign(JSON.stringify(['audit entry', companyId, place, head.auditHead, content])) };
}
