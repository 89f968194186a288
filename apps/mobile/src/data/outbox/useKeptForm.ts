import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { flash } from '@/platform/notices';
import { showStorageFailure } from '../storage/shelf';
import { store } from '../store';
import { useMe } from '../useSession';
import type { OutboxEntry, TypedForm } from './item';
import { releaseItem, sendOrQueue } from './queue';
import { formShelf, openUserId } from './shelves';
import { formTakenUp } from './slice';

export type SaveStep = 'draft' | 'submit';

interface Options {
  /** The form's route. With the route's parameters, it tells one form from another. */
  pathname: string;
  /** Names it among the unfinished forms. */
  title: string;
  /** The record that it edits. */
  recordId?: string;
  /** False until something is typed, and again once it is saved. */
  unsaved: boolean;
}

const TYPING_PAUSE_MS = 250;
const CONFLICT =
  'Someone else changed this meanwhile. Your changes are in the outbox: tap Fix to put them over theirs.';
const NOT_SUBMITTED = 'The server did not answer. Your draft is pending; submit it once it has gone up.';

export const toastPending = () => flash.success('Saved on this device. It goes up when you are online.');

export async function discardForm(key: string): Promise<void> {
  store.dispatch(formTakenUp(key));
  await formShelf.remove(openUserId() ?? '', key);
}

/** The fields that differ from the record, so that putting them back leaves a colleague's other changes alone. */
const changesOf = (values: FieldValues, start: FieldValues) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(start[name]))
      .map(([name, value]) => [name, value ?? null]),
  );

/**
 * Keeps what is typed on the device until the form is saved or discarded, and puts it back after the app was closed.
 * With `?queued=<id>` the form opens on that item of the outbox, and saving replaces the item.
 */
export function useKeptForm<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'subscribe'>,
  { pathname, title, recordId, unsaved }: Options,
) {
  const userId = useMe().user.id;
  const route = useLocalSearchParams<Record<string, string>>();
  const [{ key, params, queued, start }] = useState(() => {
    const { queued, ...params } = route;
    const key = `${pathname}?${new URLSearchParams(Object.entries(route).sort()).toString()}`;
    return { key, params, queued, start: JSON.parse(JSON.stringify(form.getValues())) as FieldValues };
  });
  const typed = (): TypedForm => ({
    pathname,
    params,
    values: JSON.parse(JSON.stringify(changesOf(form.getValues(), recordId ? start : {}))),
  });
  const replaced = () => store.getState().outbox.items.find(({ id }) => id === queued);
  const isStored = useRef(false);
  const isSending = useRef(false);

  const restore = useEffectEvent(() => {
    const { unfinished, items } = store.getState().outbox;
    const lastEdit = items.filter(({ over, parked }) => over && over.id === recordId && !parked).at(-1);
    const values = (unfinished[key] ?? (replaced() ?? lastEdit)?.form)?.values;
    if (values) form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
    if (!unfinished[key]) return;
    isStored.current = true;
    store.dispatch(formTakenUp(key));
    flash.success('Your unfinished work is back');
  });

  const keep = useEffectEvent(() => {
    if (isSending.current) return;
    isStored.current = true;
    const kept = { ...typed(), params: { ...params, ...(queued && { queued }) }, title, at: Date.now() };
    formShelf.write(userId, key, kept).catch(showStorageFailure);
  });

  // Leaving the screen is a save or a confirmed discard. A forced sign-in is neither, and a closed app runs nothing.
  const forget = useEffectEvent(() => {
    if (openUserId() !== userId) return keep();
    isStored.current = false;
    formShelf.remove(userId, key).catch(showStorageFailure);
  });

  useEffect(() => {
    restore();
    return () => {
      if (isStored.current) forget();
      if (queued && openUserId() === userId) releaseItem(queued).catch(showStorageFailure);
    };
  }, [queued, userId]);

  const { subscribe } = form;
  useEffect(() => {
    if (!unsaved) return;
    keep();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timer);
        timer = setTimeout(() => keep(), TYPING_PAUSE_MS);
      },
    });
    const leaving = AppState.addEventListener('change', () => keep());
    return () => {
      clearTimeout(timer);
      unsubscribe();
      leaving.remove();
      forget();
    };
  }, [unsaved, subscribe]);

  return {
    /** Saves through the outbox. Gives the record, or nothing while it stays there, which is announced. Throws a refusal. */
    async send<Saved>(entry: Omit<OutboxEntry, 'form'>, step: SaveStep = 'draft'): Promise<Saved | undefined> {
      // The outbox has it from here on, and a restart must not offer it a second time.
      isSending.current = true;
      await formShelf.remove(userId, key).catch(showStorageFailure);
      const over = entry.over && { id: entry.over.id, version: entry.over.version };
      try {
        const result = await sendOrQueue<Saved>({ ...entry, over, form: typed() }, replaced());
        if (typeof result === 'object') return result.record;
        if (result === 'conflict') flash.error(CONFLICT);
        else if (step === 'submit') flash.error(NOT_SUBMITTED);
        else toastPending();
      } catch (error) {
        formShelf.write(userId, key, { ...typed(), title, at: Date.now() }).catch(showStorageFailure);
        isStored.current = true;
        throw error;
      } finally {
        isSending.current = false;
      }
    },
  };
}
