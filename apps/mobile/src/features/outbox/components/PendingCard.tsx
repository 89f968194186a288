import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Card, Pill, Row } from '@/components';
import { useQueued, type OutboxItem, type OutboxKind } from '@/data';
import { ICONS, noteOf, openOutbox } from '../wording';

export function PendingPill({ item }: { item: OutboxItem }) {
  if (item.parked) return <Pill label="Not sent" tone="bad" icon={CircleAlert} />;
  return <Pill label="Pending" tone="waiting" icon={CloudUpload} />;
}

/** A list draws these all at once, above the rows that it recycles. */
const MOST_CARDS = 20;

/** A card for each queued item of these kinds, to lead the list that it will join. */
export function usePendingCards(kinds: OutboxKind[], only: (item: OutboxItem) => boolean = () => true) {
  const items = useQueued(kinds).filter(only);
  const cards = items.slice(0, MOST_CARDS).map((item) => (
    <Card key={item.id} variant="rows">
      <Row
        icon={ICONS[item.kind]}
        tone="waiting"
        title={item.summary.title}
        note={noteOf(item)}
        right={<PendingPill item={item} />}
        onPress={openOutbox}
      />
    </Card>
  ));
  if (items.length <= MOST_CARDS) return cards;
  return [
    ...cards,
    <Card key="more" variant="rows">
      <Row icon={CloudUpload} title={`${items.length - MOST_CARDS} more in the outbox`} onPress={openOutbox} />
    </Card>,
  ];
}
