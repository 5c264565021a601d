import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../i18n';
import { signedOut } from './session';

export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  /** The neighbourhood filter. Null is "All". */
  neighbourhoodId: string | null;
  /** The newest item that the feed has shown. */
  lastReadSeq: number;
  seenStoryIds: string[];
}

const initialState: Preferences = {
  language: null,
  neighbourhoodId: null,
  lastReadSeq: 0,
  seenStoryIds: [],
};

const REMEMBERED_STORIES = 300;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
    storySeen(state, { payload: id }: PayloadAction<string>) {
      if (!state.seenStoryIds.includes(id))
        state.seenStoryIds = [id, ...state.seenStoryIds].slice(0, REMEMBERED_STORIES);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => ({ ...state, seenStoryIds: [] })),
});

export const { preferencesChanged, storySeen } = preferencesSlice.actions;
