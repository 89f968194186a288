import type { Invoice } from '@payables/domain';
import Check from 'lucide-react-native/icons/check';
import FileMinus from 'lucide-react-native/icons/file-minus';
import { Button, Card, Empty, Loaded, NumberField, Row } from '@/components';
import { formatAmount } from '@/format';
import { usePalette } from '@/theme';
import { useCreditForm } from '../hooks/useCreditForm';
import type { InvoiceActions } from '../hooks/useInvoiceActions';

export function CreditForm({ invoice, actions }: { invoice: Invoice; actions: InvoiceActions }) {
  const palette = usePalette();
  const { query, notes, control, chosenId, choose, applying, apply } = useCreditForm(invoice, actions.close);
  const recordOne = () => {
    actions.close();
    actions.recordCreditNote();
  };
  return (
    <Loaded query={query}>
      {() =>
        notes.length === 0 ? (
          <Empty
            icon={FileMinus}
            title="No credit to apply"
            message={`This vendor has no approved credit note in ${invoice.currency} with an amount left.`}
            action={{ label: 'Record credit note', onPress: recordOne }}
          />
        ) : (
          <>
            <Card variant="rows">
              {notes.map((note) => (
                <Row
                  key={note.id}
                  icon={FileMinus}
                  tone="info"
                  title={note.number ?? 'Credit note'}
                  note={`${formatAmount(note.available, note.currency)} left to apply`}
                  right={note.id === chosenId ? <Check size={20} color={palette.accent} /> : undefined}
                  onPress={() => choose(note)}
                />
              ))}
            </Card>
            {!!chosenId && (
              <>
                <NumberField control={control} name="amount" label={`Amount in ${invoice.currency}`} />
                <Button label="Apply credit" loading={applying} onPress={apply} />
              </>
            )}
          </>
        )
      }
    </Loaded>
  );
}
