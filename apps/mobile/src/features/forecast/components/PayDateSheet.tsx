import { zodResolver } from '@hookform/resolvers/zod';
import { addDays, type Day, dayText, discountPayDate, notBefore, type Planning } from '@payables/domain';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button, Card, Copy, DateField, Row, Sheet } from '@/components';
import { formatAmount, formatDay } from '@/format';
import type { Bill, Plan } from '../hooks/usePlan';

export function PayDateSheet({
  bill,
  plan,
  planning: { today, currency },
}: {
  bill: Bill;
  plan: Plan;
  planning: Planning;
}) {
  const onTime = notBefore(today, bill.dueDate);
  const chosen = plan.rows.find((row) => row.bill.id === bill.id)?.payment?.payDate;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ payDate: dayText.refine((day) => day >= today, 'Choose today or later.') })),
    defaultValues: { payDate: chosen ?? onTime },
  });
  const choose = (day?: Day) => plan.setPayDate(bill.id, day);
  const choice = (title: string, day: Day, note?: string) => (
    <Row title={title} note={note} value={formatDay(day)} onPress={() => choose(day)} />
  );
  return (
    <Sheet visible title={bill.vendorName} onClose={() => plan.setEditing(undefined)}>
      <Copy muted>
        {bill.number} · {formatAmount(bill.amount, currency)} · due {formatDay(bill.dueDate)}
      </Copy>
      <Card variant="rows">
        {bill.discount &&
          choice(
            'Take the discount',
            discountPayDate(today, bill.discount.until),
            `Saves ${formatAmount(bill.discount.amount, currency)}`,
          )}
        {choice(bill.dueDate < today ? 'Today' : 'On its due date', onTime)}
        {choice('A week later', addDays(onTime, 7))}
        {choice('Two weeks later', addDays(onTime, 14))}
      </Card>
      <DateField control={control} name="payDate" label="Another date" />
      <Button label="Try this date" onPress={handleSubmit(({ payDate }) => choose(payDate))} />
      {!!chosen && <Button label="Leave out of the plan" variant="text" onPress={() => choose()} />}
    </Sheet>
  );
}
