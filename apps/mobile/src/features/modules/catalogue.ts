import type { Permission } from '@payables/domain';
import type { Href } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Inbox from 'lucide-react-native/icons/inbox';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Wallet from 'lucide-react-native/icons/wallet';
import type { IconType } from '@/components';

export interface Module {
  /** Stored in each user's `seenModules`, so it never changes. */
  key: string;
  title: string;
  releasedIn: string;
  notes: string;
  icon: IconType;
  href: Href;
  /** Who may open `href`. */
  access: Permission;
}

/** Newest release first. */
export const MODULES: Module[] = [
  {
    key: 'capture',
    title: 'Invoice capture',
    releasedIn: '1.0',
    notes:
      'Photograph an invoice, or add a PDF or an e-invoice. Payables reads the vendor, dates, lines and total for you to check. What vendors send waits in “To review”.',
    icon: Camera,
    href: '/invoices',
    access: 'books',
  },
  {
    key: 'approvals',
    title: 'Matching and approvals',
    releasedIn: '1.0',
    notes: 'Each invoice is checked against its PO and the goods received, then goes to someone whose limit covers it.',
    icon: Inbox,
    href: '/waiting',
    access: 'review',
  },
  {
    key: 'orders',
    title: 'POs and the vendor portal',
    releasedIn: '1.0',
    notes:
      'Send a PO as one link, where the vendor confirms it, sends the invoice and follows its payment. Record deliveries and returns as they happen.',
    icon: ClipboardList,
    href: '/purchase-orders',
    access: 'books',
  },
  {
    key: 'payments',
    title: 'Payments',
    releasedIn: '1.0',
    notes:
      'Schedule approved bills with your PIN, export a file for your bank and follow each payment until it is paid.',
    icon: Banknote,
    href: '/payments',
    access: 'books',
  },
  {
    key: 'cash-flow',
    title: 'Cash flow',
    releasedIn: '1.0',
    notes: 'See your balance over the next 13 weeks, and try other pay dates before you schedule them.',
    icon: ChartLine,
    href: '/forecast',
    access: 'treasury',
  },
  {
    key: 'month-end',
    title: 'Month end',
    releasedIn: '1.0',
    notes: 'Aging, accruals and vendor statements, with exports for your books.',
    icon: BookOpen,
    href: '/reports',
    access: 'books',
  },
  {
    key: 'expenses',
    title: 'Receipts and expenses',
    releasedIn: '1.0',
    notes:
      'Photograph a receipt, even offline, and its merchant, date and amount are read. File it as an expense and see when you will be paid back.',
    icon: Wallet,
    href: '/expenses',
    access: 'member',
  },
  {
    key: 'cards',
    title: 'Card reconciliation',
    releasedIn: '1.0',
    notes: 'Import a statement as CSV or OFX, and pair each charge with the receipt that is suggested for it.',
    icon: CreditCard,
    href: '/cards',
    access: 'books',
  },
  {
    key: 'support',
    title: 'Support',
    releasedIn: '1.0',
    notes: 'Ask a question or report a problem with a screenshot. You get an alert when support replies.',
    icon: LifeBuoy,
    href: '/tickets',
    access: 'member',
  },
];
