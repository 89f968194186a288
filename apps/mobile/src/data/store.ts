import { configureStore } from '@reduxjs/toolkit';
import { api } from './api';
import { sessionSlice } from './sessionSlice';

export const store = configureStore({
  reducer: { [api.reducerPath]: api.reducer, session: sessionSlice.reducer },
  middleware: (defaults) => defaults().concat(api.middleware),
});

export type StoreState = ReturnType<typeof store.getState>;
