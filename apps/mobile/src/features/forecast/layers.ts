import { type ForecastPeriod, type Layer, LAYERS } from '@payables/domain';
import type { Shading, Share } from '@/components';
import { openList } from '@/navigation';

export const LAYER_LOOKS: Record<Layer, Shading & { label: string }> = {
  scheduled: { label: 'Scheduled', tone: 'info', texture: 'upright' },
  approved: { label: 'Approved', tone: 'good', texture: 'solid' },
  awaiting: { label: 'Awaiting approval', tone: 'waiting', texture: 'slanted' },
  ordered: { label: 'Ordered, unbilled', tone: 'neutral', texture: 'dotted' },
  expenses: { label: 'To reimburse', tone: 'bad', texture: 'level' },
};

/** `when` finishes the title of each share's list. */
export const sharesOf = ({ layers }: ForecastPeriod, when: string): Share[] =>
  LAYERS.map((layer) => ({
    ...LAYER_LOOKS[layer],
    amount: layers[layer].amount,
    onPress: () => openList(`${LAYER_LOOKS[layer].label}, ${when}`, layers[layer]),
  }));
