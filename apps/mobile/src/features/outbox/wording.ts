import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Receipt from 'lucide-react-native/icons/receipt';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Wallet from 'lucide-react-native/icons/wallet';
import type { IconType } from '@/components';
import { timeOf, type OutboxItem, type OutboxKind } from '@/data';
import { formatAmount, formatSince } from '@/format';

export const ICONS: Record<OutboxKind, IconType> = {
  receipt: Receipt,
  capture: ScanLine,
  invoice: FileText,
  order: ClipboardList,
  expense: Wallet,
  goodsReceipt: PackageCheck,
};

export const openOutbox = () => router.navigate('/outbox');

export const sinceOf = (at: number) => formatSince(new Date(at).toISOString());

export const noteOf = ({ id, summary: { note, amount, currency } }: OutboxItem) =>
  [note, amount !== undefined && currency && formatAmount(amount, currency), sinceOf(timeOf(id))]
    .filter(Boolean)
    .join(' · ');
