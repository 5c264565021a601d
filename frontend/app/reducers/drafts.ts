import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

/** What users have typed or gathered and not yet sent, by `<owner> <name>`. */
const initialState: { byKey: Record<string, unknown> } = { byKey: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, { payload: { key, value } }: PayloadAction<{ key: string; value: unknown }>) {
      if (value === undefined) delete state.byKey[key];
      else state.byKey[key] = value;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload }) => (payload.byChoice ? initialState : state)),
});

export const { draftSaved } = draftsSlice.actions;
