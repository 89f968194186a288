import { configureStore } from '@reduxjs/toolkit';
import { api } from './api';
import { cacheMiddleware } from './cache/middleware';
import { outboxSlice } from './outbox/slice';
import { sessionSlice } from './sessionSlice';

export const store = configureStore({
  reducer: { [api.reducerPath]: api.reducer, session: sessionSlice.reducer, outbox: outboxSlice.reducer },
  // The development checks walk the whole cache and outbox on every action.
  middleware: (defaults) =>
    defaults({ immutableCheck: false, serializableCheck: false }).concat(api.middleware, cacheMiddleware),
});

export type StoreState = ReturnType<typeof store.getState>;
