import type { Figure } from '@payables/domain';
import { StyleSheet, View } from 'react-native';
import { Card, Copy } from '@/components';
import { formatAmount } from '@/format';
import { space, type Tone } from '@/theme';
import { foreignNote } from '../wording';

interface Props {
  vendor: { vendorName: string; total: Figure };
  currency: string;
  parts: { label: string; amount: number; tone?: Tone }[];
  onPress: () => void;
}

export function VendorTotal({ vendor: { vendorName, total }, currency, parts, onPress }: Props) {
  const foreign = foreignNote(total);
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.line}>
        <Copy variant="strong" style={styles.name}>
          {vendorName}
        </Copy>
        <Copy variant="strong">{formatAmount(total.amount, currency)}</Copy>
      </View>
      {parts.map(({ label, amount, tone }) => (
        <View key={label} style={styles.line}>
          <Copy variant="small" muted tone={tone}>
            {label}
          </Copy>
          {parts.length > 1 && (
            <Copy variant="small" muted tone={tone}>
              {formatAmount(amount, currency)}
            </Copy>
          )}
        </View>
      ))}
      {!!foreign && (
        <Copy variant="caption" muted>
          {foreign}
        </Copy>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
