import type { Receipt } from '@payables/domain';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Copy, Loaded, Section } from '@/components';
import { useReceiptQuery } from '@/data/endpoints/receipts';
import { space } from '@/theme';
import { useGallery } from '../hooks/useGallery';
import { ReceiptChoice } from './ReceiptChoice';

interface Props {
  title: string;
  chosenIds: string[];
  onToggle: (receipt: Receipt) => void;
}

/** One that the gallery does not offer: attached already, a colleague's, or too old for the pages that are loaded. */
function HeldReceipt({ id, chosenIds, onToggle }: { id: string } & Omit<Props, 'title'>) {
  const receipt = useReceiptQuery(id).currentData;
  return (
    receipt && <ReceiptChoice receipt={receipt} chosen={chosenIds.includes(id)} onPress={() => onToggle(receipt)} />
  );
}

/** The receipts on an expense or PO, and then the gallery's unassigned ones. */
export function ReceiptStrip({ title, chosenIds, onToggle }: Props) {
  const { query, arrivals, receipts } = useGallery('unassigned');
  // One that is unticked stays in the strip, to be ticked again.
  const [firstIds] = useState(chosenIds);
  // One that was chosen while it was pending keeps that id in the form.
  const isSame = (id: string, receipt: Receipt) => id === receipt.id || arrivals[id] === receipt.id;
  const heldIds = [...new Set([...firstIds, ...chosenIds])].filter(
    (id) => !arrivals[id] && !receipts.some(({ receipt }) => isSame(id, receipt)),
  );
  const isEmpty = receipts.length + heldIds.length === 0;
  return (
    <Section
      title={title}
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
      {isEmpty ? (
        <Loaded query={query}>
          {() => (
            <Copy variant="small" muted>
              You have no unassigned receipts. Capture one to attach it.
            </Copy>
          )}
        </Loaded>
      ) : (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.strip}>
          {heldIds.map((id) => (
            <HeldReceipt key={id} id={id} chosenIds={chosenIds} onToggle={onToggle} />
          ))}
          {receipts.map(({ receipt, queued }) => {
            const chosen = chosenIds.find((id) => isSame(id, receipt));
            const toggle = () => onToggle({ ...receipt, id: chosen ?? receipt.id });
            return (
              <ReceiptChoice key={receipt.id} receipt={receipt} queued={queued} chosen={!!chosen} onPress={toggle} />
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
    </Section>
  );
}

const styles = StyleSheet.create({ strip: { gap: space.md, alignItems: 'center' } });
