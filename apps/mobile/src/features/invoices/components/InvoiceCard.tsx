import type { Invoice } from '@payables/domain';
import { RecordCard } from '@/components';
import { useMe } from '@/data';
import { formatAmount } from '@/format';
import { openRecord } from '@/navigation';
import { iconOf, pillsOf, statusLook, timingOf, vendorOf } from '../invoiceLook';

/** `owed` shows the unpaid balance in place of the total, so that the cards add up to the figure above them. */
export function InvoiceCard({ invoice, owed }: { invoice: Invoice; owed?: boolean }) {
  const { company } = useMe();
  const { number, poNumber, currency, total, balance, baseBalance, atStake, status } = invoice;
  const timing = timingOf(invoice, company.today);
  const notes = [
    number,
    poNumber,
    atStake > 0 && status !== 'void' && `${formatAmount(atStake, currency)} at stake`,
    owed && balance !== total && `${formatAmount(total, currency)} billed`,
    owed && currency !== company.baseCurrency && formatAmount(baseBalance, company.baseCurrency),
  ];
  return (
    <RecordCard
      title={vendorOf(invoice)}
      note={notes.filter(Boolean).join(' · ')}
      pills={pillsOf(invoice)}
      icon={iconOf(invoice)}
      tone={statusLook[status].tone}
      amount={formatAmount(owed ? balance : total, currency)}
      date={timing.text}
      dateTone={timing.tone}
      onPress={() => openRecord('invoice', invoice.id)}
    />
  );
}
