import { convertMoney, toAmount, toMoney, type Invoice } from '@payables/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { View } from 'react-native';
import { Card, Pair, Row, Section } from '@/components';
import { useMe } from '@/data';
import { formatAmount, formatFullDate, formatQty } from '@/format';
import { openRecord } from '@/navigation';
import { space } from '@/theme';
import { timingOf } from '../invoiceLook';

export function Particulars({ invoice }: { invoice: Invoice }) {
  const { baseCurrency, today } = useMe().company;
  const { number, issueDate, dueDate, currency, fxRate, total, poId, poNumber } = invoice;
  const timing = timingOf(invoice, today);
  const inBase = (rate: number) =>
    toAmount(convertMoney(toMoney(total, currency), currency, rate, baseCurrency), baseCurrency);
  return (
    <Section small title="Details">
      <Card variant="rows">
        <View style={{ gap: space.sm, padding: space.lg }}>
          <Pair label="Number" value={number || 'Not entered'} />
          <Pair label="Issued" value={issueDate && formatFullDate(issueDate)} />
          <Pair
            label="Due"
            value={dueDate && [formatFullDate(dueDate), timing.tone && timing.text].filter(Boolean).join('\n')}
            tone={timing.tone}
          />
          {currency !== baseCurrency && !!fxRate && (
            <>
              <Pair label="Rate" value={`1 ${currency} = ${formatQty(fxRate)} ${baseCurrency}`} />
              <Pair label={`Total in ${baseCurrency}`} value={formatAmount(inBase(fxRate), baseCurrency)} />
            </>
          )}
          {!poId && <Pair label="Purchase order" value="None" />}
        </View>
        {!!poId && (
          <Row
            icon={ClipboardList}
            tone="info"
            title={poNumber ?? 'Purchase order'}
            note="The order and its deliveries"
            onPress={() => openRecord('purchase_order', poId)}
          />
        )}
      </Card>
    </Section>
  );
}
