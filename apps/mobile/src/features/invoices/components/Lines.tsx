import { isLive, linesTotal, toAmount, type Invoice } from '@payables/domain';
import { View } from 'react-native';
import { Card, Pair, Section, useFirstFew } from '@/components';
import { formatAmount } from '@/format';
import { space } from '@/theme';
import { isCreditNote } from '../invoiceLook';
import { LineMatchRow } from './LineMatchRow';

export function Lines({ invoice }: { invoice: Invoice }) {
  const { lines, currency, tax, total, balance, status } = invoice;
  const money = (amount: number) => formatAmount(amount, currency);
  const [shown, showMore] = useFirstFew(lines, 10, 'lines');
  return (
    <Section small title="Lines">
      <Card variant="rows">
        {shown.map((line) => (
          <LineMatchRow key={line.id} line={line} currency={currency} />
        ))}
        {showMore}
        <View style={{ gap: space.sm, padding: space.lg }}>
          <Pair label="Subtotal" value={money(toAmount(linesTotal(lines, currency), currency))} />
          <Pair label="Tax" value={money(tax)} />
          <Pair strong label="Total" value={money(total)} />
          {isLive(status) && balance !== total && (
            <Pair strong label={isCreditNote(invoice) ? 'Left to apply' : 'Left to pay'} value={money(balance)} />
          )}
        </View>
      </Card>
    </Section>
  );
}
