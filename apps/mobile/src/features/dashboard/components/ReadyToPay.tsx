import { type Dashboard, DUE_SOON_DAYS } from '@payables/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, Copy, Tap } from '@/components';
import { formatAmount, formatCount } from '@/format';
import { openList } from '@/navigation';
import { size, space } from '@/theme';

/** The payer's work for this week, and the way into it. */
export function ReadyToPay({ figures: { readyToPay, currency } }: { figures: Dashboard }) {
  const { count, amount } = readyToPay;
  return (
    <View style={styles.row}>
      <Tap onPress={() => openList('Ready to pay', readyToPay)} style={styles.words}>
        <Copy variant="strong">
          {count > 0 ? `${formatAmount(amount, currency)} ready to pay` : 'Nothing to schedule'}
        </Copy>
        <Copy variant="caption" muted>
          {count > 0 ? formatCount(count, 'invoice') : 'None'} late or due in {DUE_SOON_DAYS} days
        </Copy>
      </Tap>
      <Button
        label="Pay bills"
        size="small"
        variant={count > 0 ? 'filled' : 'outlined'}
        style={styles.button}
        onPress={() => router.push('/pay?pick=due')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  // Takes all the room while the two share a line. Once it wraps, the button has a line to itself.
  words: { flexGrow: 100, flexShrink: 1, justifyContent: 'center', minHeight: size.target },
  button: { flexGrow: 1 },
});
