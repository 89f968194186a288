import { can, type Dashboard, type Forecast, LAPSING_DAYS, type Role, type Tile } from '@payables/domain';
import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanText from 'lucide-react-native/icons/scan-text';
import Send from 'lucide-react-native/icons/send';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconType } from '@/components';
import { shortfallOf } from '@/features/forecast';
import { formatAmount, formatCount } from '@/format';
import { openList } from '@/navigation';
import type { Tone } from '@/theme';

export interface Concern {
  title: string;
  note: string;
  icon: IconType;
  tone: Tone;
  value?: string;
  onPress: () => void;
}

const CONCERNS = {
  failed: { title: 'Failed payments', noun: 'payment', ending: 'to make again', icon: CircleX, tone: 'bad' },
  unsent: { title: 'Payments waiting', noun: 'payment', ending: 'due and not sent', icon: Send, tone: 'waiting' },
  unanswered: {
    title: 'No answer from the bank',
    noun: 'payment',
    ending: 'to check',
    icon: Hourglass,
    tone: 'waiting',
  },
  discounts: {
    title: 'Discounts about to lapse',
    noun: 'invoice',
    ending: `to pay within ${LAPSING_DAYS} days`,
    icon: BadgePercent,
    tone: 'good',
  },
  exceptions: {
    title: 'Exceptions',
    noun: 'invoice',
    ending: 'not matching the PO',
    icon: TriangleAlert,
    tone: 'waiting',
  },
  toReview: { title: 'To review', noun: 'invoice', ending: 'to check and submit', icon: ScanText, tone: 'info' },
} as const;

type Kind = keyof typeof CONCERNS | 'shortfall';

/** What a role acts on comes first. */
function orderFor(role: Role): Kind[] {
  if (can(role, 'treasury'))
    return ['failed', 'shortfall', 'unsent', 'discounts', 'unanswered', 'exceptions', 'toReview'];
  return can(role, 'review')
    ? ['exceptions', 'discounts', 'toReview', 'failed']
    : ['toReview', 'exceptions', 'discounts', 'failed'];
}

export function concernsOf(role: Role, figures: Dashboard, forecast: Forecast | undefined): Concern[] {
  const { payments, lapsingDiscounts: discounts, exceptions, toReview, currency } = figures;
  const tiles: Record<keyof typeof CONCERNS, Omit<Tile, 'amount'> & { amount?: number }> = {
    ...payments,
    discounts,
    exceptions,
    toReview,
  };
  return orderFor(role).flatMap((kind): Concern[] => {
    if (kind === 'shortfall') {
      const shortfall = forecast && shortfallOf(forecast);
      if (!shortfall) return [];
      const onPress = () => router.push({ pathname: '/forecast', params: { accountId: shortfall.accountId } });
      return [{ title: shortfall.title, note: shortfall.note, icon: TrendingDown, tone: 'bad', onPress }];
    }
    const { noun, ending, ...look } = CONCERNS[kind];
    const tile = tiles[kind];
    if (tile.count === 0) return [];
    const value = tile.amount === undefined ? undefined : formatAmount(tile.amount, currency);
    return [
      { ...look, value, note: `${formatCount(tile.count, noun)} ${ending}`, onPress: () => openList(look.title, tile) },
    ];
  });
}
