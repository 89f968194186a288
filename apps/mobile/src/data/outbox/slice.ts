import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionClosed } from '../sessionSlice';
import type { OutboxItem, TypedForm } from './item';

export type KeptForm = TypedForm & { title: string; at: number };

/** What the screens show of the signed-in user's stored work. The shelves are the truth. */
export interface OutboxState {
  items: OutboxItem[];
  /** The real id of each queued receipt that has arrived. */
  arrivals: Record<string, string>;
  /** Half-filled forms whose screen is not open. */
  unfinished: Record<string, KeptForm>;
  sending?: { id: string; share: number };
  /** Why the last try failed, while the next is awaited. */
  delay?: string;
}

const initialState: OutboxState = { items: [], arrivals: {}, unfinished: {} };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxChanged: (state, { payload }: PayloadAction<Partial<OutboxState>>) => ({ ...state, ...payload }),
    itemStored(state, { payload }: PayloadAction<OutboxItem>) {
      const place = state.items.findIndex(({ id }) => id === payload.id);
      state.items[place < 0 ? state.items.length : place] = payload;
    },
    itemRemoved(state, { payload }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== payload);
    },
    arrivalNoted(state, { payload }: PayloadAction<{ reference: string; id: string }>) {
      state.arrivals[payload.reference] = payload.id;
    },
    formTakenUp(state, { payload }: PayloadAction<string>) {
      delete state.unfinished[payload];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => initialState),
});

export const { outboxChanged, itemStored, itemRemoved, arrivalNoted, formTakenUp } = outboxSlice.actions;
