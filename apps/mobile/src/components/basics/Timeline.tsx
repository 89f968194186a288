import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '@/format';
import { radius, space, usePalette, type Tone } from '@/theme';
import { Card } from './Card';
import { Copy } from './Copy';

export function Timeline({
  events,
  tone = 'neutral',
}: {
  events: readonly { id: string; summary: string; at: string }[];
  tone?: Tone;
}) {
  const palette = usePalette();
  return (
    <Card>
      <View aria-live="polite">
        {events.map(({ id, summary, at }, index) => {
          const isLatest = index === events.length - 1;
          return (
            <View key={id} style={styles.event}>
              <View style={styles.track}>
                <View style={[styles.dot, { backgroundColor: palette.tones[isLatest ? tone : 'neutral'].fill }]} />
                {!isLatest && <View style={[styles.thread, { backgroundColor: palette.hairline }]} />}
              </View>
              <View style={[styles.words, !isLatest && { paddingBottom: space.lg }]}>
                <Copy variant={isLatest ? 'smallStrong' : 'small'}>{summary}</Copy>
                <Copy variant="caption" muted>
                  {formatDateTime(at)}
                </Copy>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
  thread: { flex: 1, width: 2 },
  words: { flex: 1 },
});
