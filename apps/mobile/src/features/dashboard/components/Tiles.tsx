import type { Dashboard } from '@payables/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Card, Copy, Disc } from '@/components';
import { formatAmount, formatCount } from '@/format';
import { space } from '@/theme';
import type { OpenList } from '../hooks/usePayablesHome';

const TILES = [
  { key: 'waitingOnMe', label: 'Waiting on me', noun: 'item', icon: Inbox, tone: 'waiting' },
  { key: 'overdue', label: 'Overdue', noun: 'invoice', icon: CircleAlert, tone: 'bad' },
  { key: 'exceptions', label: 'Exceptions', noun: 'invoice', icon: TriangleAlert, tone: 'waiting' },
  { key: 'scheduled', label: 'Scheduled', noun: 'payment', icon: CalendarClock, tone: 'info' },
] as const;

const openScheduled = () => router.push('/payments?status=scheduled');

export function Tiles({
  figures,
  onOpen,
  onOpenWaiting,
}: {
  figures: Dashboard;
  onOpen: OpenList;
  onOpenWaiting: () => void;
}) {
  return (
    <View style={styles.grid}>
      {TILES.map(({ key, label, noun, icon, tone }) => {
        const tile = figures[key];
        return (
          <Card
            key={key}
            style={styles.tile}
            onPress={
              key === 'waitingOnMe' ? onOpenWaiting : key === 'scheduled' ? openScheduled : () => onOpen(label, tile)
            }
          >
            <Disc icon={icon} tone={tile.count > 0 ? tone : 'neutral'} />
            <View>
              <Copy variant="smallStrong">{label}</Copy>
              <Copy variant="title">{formatAmount(tile.amount, figures.currency)}</Copy>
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: space.sm },
});
