import { type Day, type PayDates, type Planning, suggestPlan, tryPlan } from '@payables/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { formatCount } from '@/format';

export type Bill = Planning['bills'][number];

export function usePlan(planning: Planning) {
  const [payDates, setPayDates] = useState<PayDates>({});
  const [isSuggested, setSuggested] = useState(false);
  const [isCarried, setCarried] = useState(false);
  const [editing, setEditing] = useState<Bill>();
  const outcome = tryPlan(planning, payDates);
  const paymentFor = new Map(outcome.payments.map((payment) => [payment.id, payment]));
  const rows = planning.bills.map((bill) => ({ bill, payment: paymentFor.get(bill.id) }));
  const planned = rows.flatMap(({ bill, payment }) => (payment ? [{ bill, payment }] : []));
  const currencies = [...new Set(planned.map(({ bill }) => bill.paidIn))];

  const change = (dates: PayDates, suggested = false) => {
    setPayDates(dates);
    setSuggested(suggested);
    setCarried(false);
  };
  return {
    outcome,
    rows,
    delayed: planned.filter(({ payment }) => payment.isDelayed),
    isSuggested,
    isUnsaved: planned.length > 0 && !isCarried,
    editing,
    setEditing,
    suggest: () => change(suggestPlan(planning), true),
    reset: () => change({}),
    setPayDate(id: string, day: Day | undefined) {
      const others = Object.fromEntries(Object.entries(payDates).filter(([key]) => key !== id));
      change(day ? { ...others, [id]: day } : others);
      setEditing(undefined);
    },
    /** A payment run draws on one account, so each currency has its own. */
    runs: currencies.map((currency) => {
      const own = planned.filter(({ bill }) => bill.paidIn === currency);
      const plan = own.map(({ payment }) => `${payment.id}:${payment.payDate}`).join(',');
      return {
        label:
          currencies.length > 1
            ? `Schedule ${own.length} in ${currency}`
            : `Schedule ${formatCount(own.length, 'invoice')}`,
        onPress() {
          setCarried(true);
          router.push({ pathname: '/pay', params: { plan } });
        },
      };
    }),
  };
}
export type Plan = ReturnType<typeof usePlan>;
