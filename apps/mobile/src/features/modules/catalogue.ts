import type { Permission } from '@payables/domain';
import type { Href } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Camera from 'lucide-react-native/icons/camera';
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
    notes: 'Photograph an invoice or add a PDF. Payables reads the vendor, dates, lines and total for you to check.',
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
    key: 'expenses',
    title: 'Receipts and expenses',
    releasedIn: '1.0',
    notes: 'Keep receipts in one place and turn them into expense claims.',
    icon: Wallet,
    href: '/expenses',
    access: 'member',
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
