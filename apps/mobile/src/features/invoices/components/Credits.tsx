import type { Invoice } from '@payables/domain';
import FileMinus from 'lucide-react-native/icons/file-minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, ReasonSheet, RoundButton, Row, Section } from '@/components';
import { formatAmount, formatFullDate } from '@/format';
import { openRecord } from '@/navigation';
import { space } from '@/theme';
import type { InvoiceActions } from '../hooks/useInvoiceActions';
import { isCreditNote } from '../invoiceLook';

export function Credits({ invoice, actions }: { invoice: Invoice; actions: InvoiceActions }) {
  const [chosen, setChosen] = useState<Invoice['credits'][number]>();
  const money = (amount: number) => formatAmount(amount, invoice.currency);
  function ask(credit: typeof chosen) {
    setChosen(credit);
    actions.open('takeBack');
  }
  return (
    <>
      {invoice.credits.length > 0 && (
        <Section small title={isCreditNote(invoice) ? 'Applied to' : 'Credits applied'}>
          <Card variant="rows">
            {invoice.credits.map((credit) => (
              <View key={credit.id} style={{ flexDirection: 'row', alignItems: 'center', paddingRight: space.sm }}>
                <View style={{ flex: 1 }}>
                  <Row
                    icon={FileMinus}
                    tone="info"
                    title={credit.number}
                    note={formatFullDate(credit.at)}
                    value={money(credit.amount)}
                    onPress={() => openRecord('invoice', credit.invoiceId)}
                  />
                </View>
                <RoundButton
                  bare
                  icon={Undo2}
                  label={`Take back ${money(credit.amount)}`}
                  onPress={() => ask(credit)}
                />
              </View>
            ))}
          </Card>
        </Section>
      )}
      {chosen && (
        <ReasonSheet
          visible={actions.sheet === 'takeBack'}
          title="Take this credit back?"
          message={`The invoice owes ${money(chosen.amount)} more again, and the credit note can be applied elsewhere.`}
          confirmLabel="Take it back"
          loading={actions.busy}
          onConfirm={(reason) => actions.takeBackCredit(chosen.id, reason)}
          onClose={actions.close}
        />
      )}
    </>
  );
}
