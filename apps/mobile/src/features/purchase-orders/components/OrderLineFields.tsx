import type { OrderBody } from '@payables/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card, Copy, NumberField, RoundButton, TextField } from '@/components';
import { formatAmount } from '@/format';
import { space } from '@/theme';
import { runningTotal } from '../orderForm';

interface Props {
  control: Control<OrderBody>;
  index: number;
  currency: string;
  onRemove?: () => void;
}

export function OrderLineFields({ control, index, currency, onRemove }: Props) {
  const line = useWatch({ control, name: `lines.${index}` });
  const name = `Line ${index + 1}`;
  return (
    <View role="group" aria-label={name}>
      <Card variant="form">
        <View style={styles.head}>
          <Copy variant="overline" muted style={styles.share}>
            {name}
          </Copy>
          <Copy variant="strong">{formatAmount(runningTotal(line ? [line] : [], currency), currency)}</Copy>
          {onRemove && (
            <RoundButton bare icon={Trash} tone="bad" label={`Remove line ${index + 1}`} onPress={onRemove} />
          )}
        </View>
        <TextField control={control} name={`lines.${index}.desc`} label="Description" />
        <View style={styles.across}>
          <NumberField control={control} name={`lines.${index}.qty`} label="Quantity" style={styles.share} />
          <NumberField control={control} name={`lines.${index}.unitPrice`} label="Unit price" style={styles.share} />
        </View>
        <TextField
          control={control}
          name={`lines.${index}.accountCode`}
          label="Account code (optional)"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  across: { flexDirection: 'row', gap: space.md },
  share: { flex: 1 },
});
