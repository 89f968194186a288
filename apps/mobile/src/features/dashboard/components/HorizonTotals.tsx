import { type Dashboard, type Horizon, HORIZONS } from '@payables/domain';
import { Segments } from '@/components';
import { formatAmount, formatShort } from '@/format';

interface Props {
  figures: Dashboard;
  horizon: Horizon;
  onChange: (horizon: Horizon) => void;
}

/** A longer total would not fit a third of a small phone. */
const LONGEST_TOTAL = 11;

/** All three totals stay in view, and choose the period of the hero and the chart. */
export function HorizonTotals({ figures: { horizons, currency }, horizon, onChange }: Props) {
  const options = HORIZONS.map((value) => {
    const amount = horizons.find(({ days }) => days === value)?.amount ?? 0;
    const total = formatAmount(amount, currency);
    return { value, label: `${value} days`, note: total.length > LONGEST_TOTAL ? formatShort(amount) : total };
  });
  return <Segments label="Period" options={options} value={horizon} onChange={onChange} />;
}
