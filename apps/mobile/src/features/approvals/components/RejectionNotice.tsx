import type { Approvable } from '@payables/domain';
import { Notice } from '@/components';

/** Tells the author what to fix, for as long as the item is back with them. */
export function RejectionNotice({ item }: { item: Approvable }) {
  const last = item.approvals.at(-1);
  if (last?.decision !== 'rejected' || !item.actions.includes('submit')) return null;
  return <Notice tone="bad" title={`${last.userName} sent this back`} message={last.reason ?? ''} />;
}
