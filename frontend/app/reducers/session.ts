import type { Me } from '@citylife/contract/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  token: string | null;
  me: Me | null;
}

const initialState: SessionState = { token: null, me: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<{ token: string; me: Me }>) => payload,
    meLoaded(state, { payload }: PayloadAction<Me>) {
      if (state.me?.id === payload.id && JSON.stringify(state.me) !== JSON.stringify(payload))
        state.me = payload;
    },
    /** Drafts outlive a sign-in that the server ended, and go when the user chose to leave. */
    signedOut: (_state, _action: PayloadAction<{ byChoice: boolean }>) => initialState,
  },
});

export const { signedIn, meLoaded, signedOut } = sessionSlice.actions;
