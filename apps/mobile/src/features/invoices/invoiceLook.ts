import { daysBetween, isLive, type Day, type Invoice, type InvoiceStatus } from '@payables/domain';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FileText from 'lucide-react-native/icons/file-text';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PillProps } from '@/components';
import { MATCH_PILLS } from '@/features/approvals';
import { formatCount, formatFullDate } from '@/format';
import type { Tone } from '@/theme';

export const statusLook: Record<InvoiceStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  pending_approval: { label: 'Awaiting approval', tone: 'waiting' },
  approved: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'bad' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  paid: { label: 'Paid', tone: 'good' },
  void: { label: 'Void', tone: 'neutral' },
};

export const isCreditNote = ({ kind }: Invoice) => kind === 'credit_note';
export const kindName = (invoice: Invoice) => (isCreditNote(invoice) ? 'Credit note' : 'Invoice');
export const iconOf = (invoice: Invoice) => (isCreditNote(invoice) ? FileMinus : FileText);
export const vendorOf = ({ vendorName }: Invoice) => vendorName ?? 'No vendor yet';

function matchPill({ status, matchStatus, needsOverride, onHold }: Invoice): PillProps | false {
  if (status === 'void' || matchStatus === 'none') return false;
  if (matchStatus === 'matched') return MATCH_PILLS.matched;
  if (onHold) return { label: 'On hold', tone: 'bad', icon: Pause };
  return isLive(status) && !needsOverride
    ? { label: 'Overridden', tone: 'waiting', icon: TriangleAlert }
    : MATCH_PILLS.exception;
}

export function pillsOf(invoice: Invoice): PillProps[] {
  const { status, warnings } = invoice;
  const pills: (PillProps | false)[] = [
    isCreditNote(invoice) && { label: 'Credit note', tone: 'info' },
    isCreditNote(invoice) && status === 'paid' ? { label: 'Used up', tone: 'good' } : statusLook[status],
    !isCreditNote(invoice) &&
      status === 'approved' &&
      invoice.balance < invoice.total && { label: 'Part-paid', tone: 'info' },
    matchPill(invoice),
    warnings.length > 0 &&
      (status === 'draft' || status === 'pending_approval') && {
        label: formatCount(warnings.length, 'warning'),
        tone: 'waiting',
      },
  ];
  return pills.filter((pill) => !!pill);
}

/** The date that matters now: how late it is, when it is due, or else when it was issued. */
export function timingOf(invoice: Invoice, today: Day): { text: string; tone?: Tone } {
  const { dueDate, issueDate, status, balance } = invoice;
  if (!dueDate || isCreditNote(invoice) || status === 'paid' || status === 'void') {
    return { text: issueDate ? `Issued ${formatFullDate(issueDate)}` : '' };
  }
  const daysLate = daysBetween(dueDate, today);
  if (!isLive(status) || balance <= 0 || daysLate < 0) return { text: `Due ${formatFullDate(dueDate)}` };
  if (daysLate === 0) return { text: 'Due today', tone: 'waiting' };
  return { text: `${formatCount(daysLate, 'day')} overdue`, tone: 'bad' };
}
