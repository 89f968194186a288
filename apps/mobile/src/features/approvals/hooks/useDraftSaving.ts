import type { ItemKind } from '@payables/domain';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { flash } from '@/components';
import { isOnline, OFFLINE, showFailure, type SaveStep } from '@/data';
import { useSubmitItemMutation } from '@/data/endpoints/approvals';
import { goBack, replaceWithRecord } from '@/navigation';

interface Options<Values, Item> {
  kind: ItemKind;
  isNew: boolean;
  /** Gives nothing while the draft waits in the outbox. A second call must edit the draft that the first one made. */
  store: (values: Values, step: SaveStep) => Promise<Item | undefined>;
  nameOf: (item: Item) => string;
  leave: (go: () => void) => void;
}

/** "Save draft" and "Submit" of an editor. A refused submit stays on the form, with its reasons at their fields. */
export function useDraftSaving<Values extends FieldValues, Item extends { id: string; status: string }>(
  { handleSubmit, setError }: Pick<UseFormReturn<Values>, 'handleSubmit' | 'setError'>,
  { kind, isNew, store, nameOf, leave }: Options<Values, Item>,
) {
  const [submitItem] = useSubmitItemMutation();
  const [running, setRunning] = useState<SaveStep>();

  async function take(step: SaveStep, values: Values) {
    const item = await store(values, step);
    if (!item) return leave(goBack);
    const isOpen = item.status === 'draft' || item.status === 'rejected';
    if (isOpen && step === 'submit') await submitItem({ kind, id: item.id }).unwrap();
    if (isOpen) flash.success(`${nameOf(item)} ${step === 'submit' ? 'submitted' : 'saved as a draft'}`);
    else flash.success(`Nothing changed, so ${nameOf(item)} stays approved`);
    leave(isNew ? () => replaceWithRecord(kind, item.id) : goBack);
  }

  const save = (step: SaveStep) =>
    handleSubmit(async (values) => {
      if (step === 'submit' && !isOnline()) return showFailure(OFFLINE);
      setRunning(step);
      await take(step, values).catch((error: unknown) => showFailure(error, setError));
      setRunning(undefined);
    });

  return { running, saveDraft: save('draft'), submit: save('submit') };
}
