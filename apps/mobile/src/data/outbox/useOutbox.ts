import { useSelector } from 'react-redux';
import type { StoreState } from '../store';
import type { OutboxItem, OutboxKind } from './item';
import type { OutboxState } from './slice';

export const useOutbox = <Part extends keyof OutboxState>(part: Part): OutboxState[Part] =>
  useSelector(({ outbox }: StoreState) => outbox[part]);

/** Newest first, as lists are. */
export const useQueued = (kinds: readonly OutboxKind[]): OutboxItem[] =>
  useOutbox('items')
    .filter(({ kind }) => kinds.includes(kind))
    .reverse();
