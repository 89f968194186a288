import type { Age, Figure, Movement } from '@payables/domain';
import { formatAmount } from '@/format';
import type { Tone } from '@/theme';

export const AGE_TONES: Record<Age, Tone> = {
  current: 'good',
  upTo30: 'waiting',
  upTo60: 'bad',
  upTo90: 'bad',
  over90: 'bad',
  credit: 'info',
};

export const MOVEMENT_LABELS: Record<Movement, string> = {
  invoices: 'Invoices',
  credits: 'Credits',
  discounts: 'Discounts',
  payments: 'Payments',
};

export const foreignNote = ({ foreign }: Figure) =>
  foreign.length > 0
    ? `Includes ${foreign.map(({ amount, currency }) => formatAmount(amount, currency)).join(', ')}`
    : null;

/** A foreign amount as it was billed, which stands beside its value in base currency. */
export const billedAs = ({ amount, currency }: { amount: number; currency: string }, baseCurrency: string) =>
  currency === baseCurrency ? [] : [{ label: formatAmount(amount, currency), tone: 'neutral' as const }];
