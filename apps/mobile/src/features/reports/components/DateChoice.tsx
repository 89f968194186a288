import { zodResolver } from '@hookform/resolvers/zod';
import { dayText, lastMonthEnd } from '@payables/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button, Copy, DateField, Segments, Sheet } from '@/components';
import { useMe } from '@/data';
import { formatFullDate, formatDay, formatMonth } from '@/format';
import { describePeriod, periodsUpTo, type Period } from '../periods';

type Dates = Record<string, string>;

const OTHER = 'Other';
const LABELS: Dates = { asOf: 'As of', from: 'From', to: 'To' };

const datesSchema = z
  .record(z.string(), dayText)
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'End on or after the first day.' });

function DatesSheet({ dates, onClose }: { dates: Dates; onClose: () => void }) {
  const { control, handleSubmit } = useForm({ defaultValues: dates, resolver: zodResolver(datesSchema) });
  const show = handleSubmit((chosen) => {
    router.setParams(chosen);
    onClose();
  });
  return (
    <Sheet visible title="Choose dates" onClose={onClose} footer={<Button label="Show" onPress={show} />}>
      {Object.keys(dates).map((name) => (
        <DateField key={name} control={control} name={name} label={LABELS[name] ?? name} />
      ))}
    </Sheet>
  );
}

function DateChoice({ dates, usual, caption }: { dates: Dates; usual: Record<string, Dates>; caption: string }) {
  const [asking, setAsking] = useState(false);
  const labels = Object.keys(usual);
  const chosen = labels.find((label) => JSON.stringify(usual[label]) === JSON.stringify(dates));
  return (
    <>
      <Segments
        label="Dates"
        options={[...labels, OTHER].map((label) => ({ label, value: label }))}
        value={chosen ?? OTHER}
        onChange={(label) => (label === OTHER ? setAsking(true) : router.setParams(usual[label] ?? {}))}
      />
      <Copy variant="small" muted center>
        {caption}
      </Copy>
      {asking && <DatesSheet dates={dates} onClose={() => setAsking(false)} />}
    </>
  );
}

export function AsOfChoice({ asOf }: { asOf: string }) {
  const { today } = useMe().company;
  const usual = { Today: { asOf: today }, [formatDay(lastMonthEnd(today))]: { asOf: lastMonthEnd(today) } };
  return <DateChoice dates={{ asOf }} usual={usual} caption={`As of ${formatFullDate(asOf)}`} />;
}

export function PeriodChoice({ period }: { period: Period }) {
  const { today } = useMe().company;
  const { thisMonth, lastMonth, year } = periodsUpTo(today);
  const usual = { [formatMonth(thisMonth.to)]: thisMonth, [formatMonth(lastMonth.to)]: lastMonth, '1 year': year };
  return <DateChoice dates={period} usual={usual} caption={describePeriod(period)} />;
}
