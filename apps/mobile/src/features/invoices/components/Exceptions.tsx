import { isLive, type Invoice, type MatchException } from '@payables/domain';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Copy, Pill, Section, useFirstFew } from '@/components';
import { formatAmount } from '@/format';
import { space } from '@/theme';
import type { InvoiceActions } from '../hooks/useInvoiceActions';
import { waysOut, type WayOut } from '../waysOut';

const NAMES: Record<MatchException['code'], string> = {
  quantity: 'Quantity',
  price: 'Price',
  not_on_po: 'Not on the PO',
  tax: 'Tax',
};

export function Exceptions({ invoice, actions }: { invoice: Invoice; actions: InvoiceActions }) {
  const exceptions = [
    ...invoice.lines.flatMap(({ desc, match }) => match.reasons.map((reason) => ({ ...reason, desc }))),
    ...invoice.invoiceExceptions.map((reason) => ({ ...reason, desc: '' })),
  ];
  const [shown, showMore] = useFirstFew(exceptions, 5, 'exceptions');
  if (exceptions.length === 0 || invoice.status === 'void') return null;

  const overridden = isLive(invoice.status) && !invoice.needsOverride;
  const tone = overridden ? 'waiting' : 'bad';
  const change = invoice.actions.includes('edit') ? actions.edit : () => actions.open('recall');
  const buttons: Record<WayOut, { label: string; take: (code: MatchException['code']) => void }> = {
    request_receipt: { label: 'Ask to confirm delivery', take: actions.requestReceipt },
    credit_note: { label: 'Record credit note', take: actions.recordCreditNote },
    relink: { label: 'Relink line', take: change },
    correct: { label: 'Correct the tax', take: change },
  };

  return (
    <Section small title={overridden ? 'Overridden exceptions' : 'Exceptions'}>
      {shown.map(({ code, desc, message, atStake }, position) => {
        const ways = waysOut(code, invoice);
        return (
          <Card key={position}>
            <View style={[styles.wrap, styles.apart]}>
              <Pill label={NAMES[code]} tone={tone} />
              <Copy variant="strong" tone={tone}>
                {formatAmount(atStake, invoice.currency)} at stake
              </Copy>
            </View>
            <View>
              {!!desc && <Copy variant="strong">{desc}</Copy>}
              <Copy variant="small">{message}</Copy>
            </View>
            {ways.length > 0 && (
              <View style={styles.wrap}>
                {ways.map((way) => (
                  <Button
                    key={way}
                    label={buttons[way].label}
                    onPress={() => buttons[way].take(code)}
                    variant="outlined"
                    size="small"
                    disabled={actions.busy}
                    style={styles.way}
                  />
                ))}
              </View>
            )}
          </Card>
        );
      })}
      {showMore}
    </Section>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  apart: { justifyContent: 'space-between' },
  way: { flexGrow: 1 },
});
