import type { Receipt } from '@payables/domain';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Copy, Disc, Loaded, Section, Tap } from '@/components';
import { Thumbnail } from '@/features/capture';
import { PendingPill } from '@/features/outbox';
import { formatAmount, formatDay } from '@/format';
import { radius, space, usePalette } from '@/theme';
import { useGallery } from '../hooks/useGallery';

interface Props {
  recordId?: string;
  chosenIds: string[];
  onToggle: (receipt: Receipt) => void;
}

/** The gallery's receipts that are free or already on this expense or PO. */
export function ReceiptStrip({ recordId, chosenIds, onToggle }: Props) {
  const palette = usePalette();
  const { query, arrivals, ...gallery } = useGallery(recordId ? undefined : 'unassigned');
  const receipts = gallery.receipts.filter(({ receipt: { linkedTo } }) => !linkedTo || linkedTo.id === recordId);
  return (
    <Section
      title="Receipts"
      action={
        <Button
          label="Capture receipt"
          icon={Camera}
          variant="text"
          size="small"
          onPress={() => router.push('/capture?for=receipt')}
        />
      }
    >
      <Loaded query={receipts.length > 0 ? { ...query, data: query.data ?? null } : query}>
        {() => (
          <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.strip}>
            {receipts.map(({ receipt, queued }) => {
              // One that was chosen while it was pending keeps that id in the form.
              const chosen = chosenIds.find((id) => id === receipt.id || arrivals[id] === receipt.id);
              return (
                <Tap
                  key={receipt.id}
                  role="checkbox"
                  aria-checked={!!chosen}
                  onPress={() => onToggle({ ...receipt, id: chosen ?? receipt.id })}
                  style={styles.receipt}
                >
                  <Thumbnail
                    fileKey={receipt.fileKey}
                    style={[styles.picture, { borderColor: chosen ? palette.accent : palette.hairline }]}
                  />
                  {!!chosen && (
                    <View style={styles.tick}>
                      <Disc icon={Check} size={28} />
                    </View>
                  )}
                  <Copy variant="captionStrong" numberOfLines={1}>
                    {receipt.merchant || 'Receipt'}
                  </Copy>
                  {queued ? (
                    <PendingPill item={queued} />
                  ) : (
                    <Copy variant="caption" muted>
                      {receipt.amount === null
                        ? formatDay(receipt.date ?? receipt.createdAt)
                        : formatAmount(receipt.amount, receipt.currency ?? '')}
                    </Copy>
                  )}
                </Tap>
              );
            })}
            {query.hasNextPage && (
              <Button
                label="Older receipts"
                variant="outlined"
                size="small"
                loading={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
          </ScrollView>
        )}
      </Loaded>
      {query.data && receipts.length === 0 && (
        <Copy variant="small" muted>
          You have no unassigned receipts. Capture one to attach it.
        </Copy>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.md, alignItems: 'center' },
  receipt: { width: 96, alignSelf: 'flex-start' },
  picture: { height: 104, marginBottom: space.xs, borderRadius: radius.lg, borderWidth: 2 },
  tick: { position: 'absolute', top: space.sm, right: space.sm },
});
