import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountApi, type Membership } from './endpoints/account';

type SessionSlice = { restored: boolean; account: Membership | null };

const initialState: SessionSlice = { restored: false, account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (_, { payload }: PayloadAction<Membership>) => ({ restored: true, account: payload }),
    sessionClosed: () => ({ restored: true, account: null }),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(accountApi.endpoints.account.matchFulfilled, (state, { payload }) => {
        if (state.account?.user.id === payload.user.id) state.account = payload;
      })
      .addMatcher(accountApi.endpoints.updateProfile.matchFulfilled, (state, { payload }) => {
        if (state.account?.user.id === payload.id) state.account.user = payload;
      }),
});

export const { sessionOpened, sessionClosed } = sessionSlice.actions;
