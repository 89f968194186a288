import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { flash } from '@/components';
import { discardForm, discardItem, holdItem, OFFLINE, retryItem, sendOutbox, showFailure, useOnline } from '@/data';
import type { OutboxItem } from '@/data';

type Discarding = { message: string; run: () => Promise<void> };

const NEVER_SENT = 'It has not reached the server, so it will be gone for good.';
const MAYBE_SENT = 'It may have reached the server already. If so, it stays there.';

export function useOutboxActions() {
  const online = useOnline();
  const [discarding, setDiscarding] = useState<Discarding>();
  return {
    discarding,
    sendNow: () => void sendOutbox(),
    retry({ id }: OutboxItem) {
      if (!online) showFailure(OFFLINE);
      retryItem(id).catch(showFailure);
    },
    edit: ({ id }: OutboxItem) =>
      holdItem(id).then((item) => {
        if (!item?.form) return flash.error('It is already on its way. Edit it once it has arrived.');
        router.push({ pathname: item.form.pathname, params: { ...item.form.params, queued: id } } as Href);
      }, showFailure),
    askToDiscard: (item: OutboxItem) =>
      setDiscarding({ message: item.inDoubt ? MAYBE_SENT : NEVER_SENT, run: () => discardItem(item) }),
    askToDiscardForm: (key: string) => setDiscarding({ message: NEVER_SENT, run: () => discardForm(key) }),
    discard() {
      discarding?.run().catch(showFailure);
      setDiscarding(undefined);
    },
    keep: () => setDiscarding(undefined),
  };
}

export type OutboxActions = ReturnType<typeof useOutboxActions>;
