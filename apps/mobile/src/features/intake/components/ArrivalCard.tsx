import { isBeingRead, type ReviewItem } from '@payables/domain';
import { StyleSheet, View } from 'react-native';

import { Card, Copy, Disc, Pill } from '@/components';
import { Thumbnail } from '@/features/capture';
import { formatAmount, formatSince } from '@/format';
import { radius, space, usePalette } from '@/theme';

import { arrivalNote, sourceIcon, statePill } from '../arrivalLook';

export function ArrivalCard({ item, onPress }: { item: ReviewItem; onPress: () => void }) {
  const palette = usePalette();
  const { imageId, vendorName, fileName, number, total, currency, state } = item;
  const detail = item.failure ?? number ?? (vendorName && fileName);
  return (
    <Card onPress={onPress} style={styles.card}>
      {/* Drawing a page goes ahead of reading one, so pictures wait until their draft is read. */}
      {imageId && !isBeingRead(item) ? (
        <Thumbnail fileKey={imageId} style={[styles.page, { borderColor: palette.hairline }]} />
      ) : (
        <View style={[styles.page, { backgroundColor: palette.inset, borderColor: palette.hairline }]}>
          <Disc icon={sourceIcon[item.source]} />
        </View>
      )}
      <View style={styles.words}>
        <View style={styles.line}>
          <Pill {...statePill[state]} />
          {total > 0 && <Copy variant="strong">{formatAmount(total, currency)}</Copy>}
        </View>
        <View>
          <Copy variant="strong" numberOfLines={2}>
            {vendorName ?? fileName ?? 'Invoice'}
          </Copy>
          {!!detail && (
            <Copy variant="small" muted numberOfLines={3}>
              {detail}
            </Copy>
          )}
        </View>
        <Copy variant="caption" muted>
          {arrivalNote(item)} · {formatSince(item.arrivedAt)}
        </Copy>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  page: {
    width: 68,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.xs,
  },
  words: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
});
