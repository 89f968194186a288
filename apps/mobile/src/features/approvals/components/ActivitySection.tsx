import type { Activity } from '@payables/domain';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Copy, Disc, Input, LeaveGuard, Section } from '@/components';
import { formatDateTime } from '@/format';
import { radius, space, usePalette } from '@/theme';
import { useActivity } from '../hooks/useActivity';
import type { ItemProps } from '../item';

const MARKER = 28;

export function ActivitySection({ kind, item }: ItemProps) {
  const activity = useActivity({ kind, id: item.id });
  return (
    <Section small title="Comments and history">
      <Card>
        <Input
          label="Comment"
          placeholder="Ask a colleague, or leave a note"
          multiline
          value={activity.comment}
          onChangeText={activity.type}
          error={activity.commentError}
        />
        {activity.comment !== '' && (
          <Button label="Post comment" size="small" loading={activity.posting} onPress={activity.post} />
        )}
        {activity.entries.map((entry) => (
          <Entry key={entry.id} entry={entry} />
        ))}
        {activity.failed && (
          <Button label="Reload history" icon={RotateCw} variant="text" size="small" onPress={activity.retry} />
        )}
        {activity.hasEarlier && (
          <Button label="Show earlier" variant="text" size="small" onPress={activity.showEarlier} />
        )}
      </Card>
      <LeaveGuard when={activity.comment.trim() !== ''} />
    </Section>
  );
}

function Entry({ entry }: { entry: Activity }) {
  const palette = usePalette();
  const isComment = entry.action === 'comment';
  return (
    <View style={styles.entry}>
      <View style={styles.marker}>
        {isComment ? (
          <Disc icon={MessageSquare} tone="info" size={MARKER} />
        ) : (
          <View style={[styles.dot, { backgroundColor: palette.tones.neutral.fill }]} />
        )}
      </View>
      <View style={styles.words}>
        <Copy selectable variant={isComment ? 'body' : 'small'}>
          {entry.summary}
        </Copy>
        {entry.changes.map(({ field, from, to }) => (
          <Copy key={field} variant="caption">
            {field}: {from || 'blank'} → {to || 'blank'}
          </Copy>
        ))}
        <Copy variant="caption" muted>
          {entry.userName} · {formatDateTime(entry.at)}
        </Copy>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  marker: { width: MARKER, alignItems: 'center' },
  dot: { width: space.sm, height: space.sm, marginTop: space.sm, borderRadius: radius.pill },
  words: { flex: 1 },
});
