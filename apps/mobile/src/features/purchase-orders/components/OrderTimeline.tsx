import { useState } from 'react';
import { Button, Loaded, Section, Timeline } from '@/components';
import { useOrderTimelineQuery } from '@/data/endpoints/orders';

const FIRST_SHOWN = 8;

export function OrderTimeline({ poId }: { poId: string }) {
  const query = useOrderTimelineQuery(poId);
  const [whole, setWhole] = useState(false);
  const isCut = !whole && (query.data?.items.length ?? 0) > FIRST_SHOWN;
  return (
    <Section
      small
      title="Timeline"
      action={isCut && <Button label="Show earlier" variant="text" size="small" onPress={() => setWhole(true)} />}
    >
      <Loaded query={query}>
        {({ items }) => <Timeline events={isCut ? items.slice(-FIRST_SHOWN) : items} tone="good" />}
      </Loaded>
    </Section>
  );
}
