import { router, type Href } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { Button, Card, ConfirmSheet, Notice, PageFrame, PagedList, Pill } from '@/components';
import { useOnline, useOutbox, type OutboxItem } from '@/data';
import { CardButtons, CardHead, OutboxCard } from '../components/OutboxCard';
import { useOutboxActions } from '../hooks/useOutboxActions';
import { sinceOf } from '../wording';

const EMPTY = {
  icon: CloudCheck,
  title: 'Everything is sent',
  message: 'What you capture or save without a connection waits here, and goes up by itself.',
};

export function OutboxScreen() {
  const actions = useOutboxActions();
  const online = useOnline();
  const delay = useOutbox('delay');
  const items = useOutbox('items');
  const waiting = items.filter(({ parked }) => !parked);

  const forms = Object.entries(useOutbox('unfinished')).map(([key, { title, at, pathname, params }]) => (
    <Card key={key}>
      <CardHead icon={PencilLine} title={title} note={sinceOf(at)}>
        <Pill label="Unfinished" />
      </CardHead>
      <CardButtons>
        <Button label="Discard" variant="text" size="small" onPress={() => actions.askToDiscardForm(key)} />
        <Button label="Continue" size="small" onPress={() => router.push({ pathname, params } as Href)} />
      </CardButtons>
    </Card>
  ));

  const holdUp = !online ? (
    <Notice message="These are safe on this device. They go up in order when you are online with the app open." />
  ) : delay ? (
    <Notice tone="waiting" title="Trying again shortly" message={delay}>
      <Button label="Try now" variant="outlined" size="small" onPress={actions.sendNow} />
    </Notice>
  ) : null;

  return (
    <PageFrame title="Outbox" scroll={false}>
      <PagedList<OutboxItem>
        query={{ data: [...items.filter(({ parked }) => parked), ...waiting], refetch: actions.sendNow }}
        header={waiting.length > 0 ? holdUp : null}
        pending={forms}
        renderItem={(item) => <OutboxCard item={item} actions={actions} />}
        empty={EMPTY}
      />
      <ConfirmSheet
        visible={!!actions.discarding}
        danger
        title="Discard this?"
        message={actions.discarding?.message ?? ''}
        confirmLabel="Discard for good"
        cancelLabel="Keep it"
        onConfirm={actions.discard}
        onClose={actions.keep}
      />
    </PageFrame>
  );
}
