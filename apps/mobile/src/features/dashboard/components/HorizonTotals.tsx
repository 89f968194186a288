import { type Dashboard, type Horizon, HORIZONS } from '@payables/domain';
import { Segments } from '@/components';
import { formatBrief } from '@/format';

interface Props {
  figures: Dashboard;
  horizon: Horizon;
  onChange: (horizon: Horizon) => void;
}

/** All three totals stay in view, and choose the period of the hero and the chart. */
export function HorizonTotals({ figures: { horizons, currency }, horizon, onChange }: Props) {
  const options = HORIZONS.map((value) => {
    const amount = horizons.find(({ days }) => days === value)?.amount ?? 0;
    return { value, label: `${value} days`, note: formatBrief(amount, currency) };
  });
  return <Segments label="Period" options={options} value={horizon} onChange={onChange} />;
}
