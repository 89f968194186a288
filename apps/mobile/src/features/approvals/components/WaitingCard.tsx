import type { WaitingItem } from '@payables/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Card, Copy, Disc, Pill, Tap } from '@/components';
import { useMe } from '@/data';
import { formatAmount, formatSince } from '@/format';
import { openRecord } from '@/navigation';
import { space, usePalette } from '@/theme';
import { MATCH_PILLS } from '../item';

interface Props {
  item: WaitingItem;
  ticked: boolean;
  onToggle: () => void;
}

export function WaitingCard({ item, ticked, onToggle }: Props) {
  const palette = usePalette();
  const amount = formatAmount(item.amount, item.currency);
  const { baseCurrency } = useMe().company;
  const inBase = item.currency !== baseCurrency && formatAmount(item.baseAmount, baseCurrency);
  return (
    <Card style={[styles.card, { borderColor: ticked ? palette.accent : palette.card }]}>
      {item.flagged ? (
        <View style={styles.gutter}>
          <Disc icon={TriangleAlert} tone={item.matchStatus === 'exception' ? 'bad' : 'waiting'} size={28} />
        </View>
      ) : (
        <Tap
          role="checkbox"
          aria-checked={ticked}
          aria-label={`Select ${item.title}, ${amount}`}
          onPress={onToggle}
          style={styles.gutter}
        >
          {ticked ? <CircleCheck size={26} color={palette.accent} /> : <Circle size={26} color={palette.border} />}
        </Tap>
      )}
      <Tap onPress={() => openRecord(item.kind, item.id)} style={styles.body}>
        <View>
          <Copy variant="strong" numberOfLines={2}>
            {item.title}
          </Copy>
          <Copy variant="small" muted numberOfLines={2}>
            {[item.kind === 'expense' && 'Expense', item.subtitle, inBase].filter(Boolean).join(' · ')}
          </Copy>
          {item.warnings.map(({ message }) => (
            <Copy key={message} variant="caption" tone="waiting">
              {message}
            </Copy>
          ))}
        </View>
        <View style={styles.line}>
          <Copy variant="title" style={styles.amount}>
            {amount}
          </Copy>
          {item.matchStatus !== 'none' && <Pill {...MATCH_PILLS[item.matchStatus]} />}
          <Copy variant="caption" muted>
            {formatSince(item.heldSince)}
          </Copy>
        </View>
      </Tap>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0, borderWidth: 1 },
  gutter: { width: 56, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, gap: space.sm, paddingVertical: space.lg, paddingRight: space.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  amount: { flexGrow: 1 },
});
