import {
  ATTENTION_LABELS,
  can,
  type Dashboard,
  type Forecast,
  LAPSING_DAYS,
  type Role,
  type Tile,
} from '@payables/domain';
import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import ScanText from 'lucide-react-native/icons/scan-text';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconType } from '@/components';
import { cashNewsOf } from '@/features/forecast';
import { formatAmount, formatCount } from '@/format';
import { openList } from '@/navigation';
import type { Tone } from '@/theme';

export interface Concern {
  title: string;
  note: string;
  icon: IconType;
  tone: Tone;
  value?: string;
  /** It stands above the chart. */
  isUrgent: boolean;
  onPress: () => void;
}

const CONCERNS = {
  failed: { title: ATTENTION_LABELS.failed, noun: 'payment', ending: 'to make again', icon: CircleX, tone: 'bad' },
  unsent: { title: ATTENTION_LABELS.unsent, noun: 'payment', ending: 'due to leave', icon: Send, tone: 'waiting' },
  unanswered: {
    title: ATTENTION_LABELS.unanswered,
    noun: 'payment',
    ending: 'with the bank',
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

type Kind = keyof typeof CONCERNS | 'cash';

/** What a role acts on comes first. An approver's work is the first tile, so nothing goes above it. */
function orderFor(role: Role): { urgent: Kind[]; rest: Kind[] } {
  if (can(role, 'treasury'))
    return { urgent: ['failed', 'unsent', 'cash'], rest: ['discounts', 'unanswered', 'exceptions', 'toReview'] };
  return can(role, 'review')
    ? { urgent: [], rest: ['exceptions', 'discounts', 'toReview', 'failed'] }
    : { urgent: ['toReview', 'exceptions'], rest: ['discounts', 'failed'] };
}

function cashConcern(forecast: Forecast | undefined) {
  const news = forecast && cashNewsOf(forecast);
  if (!news) return undefined;
  const { accountId, ...words } = news;
  const onPress = () => router.push({ pathname: '/forecast', params: { accountId } });
  return { ...words, icon: { bad: TrendingDown, waiting: Landmark, good: ShieldCheck }[news.tone], onPress };
}

function tileConcern(kind: keyof typeof CONCERNS, figures: Dashboard) {
  const { payments, lapsingDiscounts: discounts, exceptions, toReview, currency } = figures;
  const tile: Omit<Tile, 'amount'> & { amount?: number } = { ...payments, discounts, exceptions, toReview }[kind];
  if (tile.count === 0) return undefined;
  const { noun, ending, ...look } = CONCERNS[kind];
  const value = tile.amount === undefined ? undefined : formatAmount(tile.amount, currency);
  return {
    ...look,
    value,
    note: `${formatCount(tile.count, noun)} ${ending}`,
    onPress: () => openList(look.title, tile),
  };
}

export function concernsOf(role: Role, figures: Dashboard, forecast: Forecast | undefined): Concern[] {
  const { urgent, rest } = orderFor(role);
  return [...urgent, ...rest].flatMap((kind) => {
    const concern = kind === 'cash' ? cashConcern(forecast) : tileConcern(kind, figures);
    return concern ? [{ ...concern, isUrgent: urgent.includes(kind) }] : [];
  });
}
