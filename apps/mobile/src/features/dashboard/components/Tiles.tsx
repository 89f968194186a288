import type { Dashboard } from '@payables/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import { StyleSheet, View } from 'react-native';
import { Card, Copy, Disc } from '@/components';
import { formatAmount, formatCount } from '@/format';
import { openList } from '@/navigation';
import { space } from '@/theme';

const TILES = {
  waitingOnMe: { label: 'Waiting on me', noun: 'item', icon: Inbox, tone: 'waiting' },
  overdue: { label: 'Overdue', noun: 'invoice', icon: CircleAlert, tone: 'bad' },
  scheduled: { label: 'Scheduled', noun: 'payment', icon: CalendarClock, tone: 'info' },
} as const;

export function Tiles({ figures }: { figures: Dashboard }) {
  const order =
    figures.waitingOnMe.count > 0
      ? (['waitingOnMe', 'overdue', 'scheduled'] as const)
      : (['overdue', 'scheduled', 'waitingOnMe'] as const);
  return (
    <View style={styles.grid}>
      {order.map((key) => {
        const { label, noun, icon, tone } = TILES[key];
        const tile = figures[key];
        return (
          <Card key={key} style={styles.tile} onPress={() => openList(label, tile)}>
            <Disc icon={icon} size={28} tone={tile.count > 0 ? tone : 'neutral'} />
            <View>
              <Copy variant="captionStrong">{label}</Copy>
              <Copy variant="strong">{formatAmount(tile.amount, figures.currency)}</Copy>
              <Copy variant="caption" muted>
                {formatCount(tile.count, noun)}
              </Copy>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, minWidth: '30%', padding: space.md, gap: space.xs },
});
