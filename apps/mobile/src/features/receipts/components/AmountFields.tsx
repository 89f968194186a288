import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { NumberField, PickField } from '@/components';
import { currencyChoices } from '@/format';
import { space } from '@/theme';

/** A form's `amount` beside its `currency`. */
export function AmountFields<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  return (
    <View style={styles.across}>
      <NumberField control={control} name={'amount' as Path<Values>} label="Amount" style={styles.wide} />
      <PickField
        control={control}
        name={'currency' as Path<Values>}
        label="Currency"
        options={currencyChoices}
        style={styles.narrow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', gap: space.sm },
  wide: { flex: 3 },
  narrow: { flex: 2 },
});
