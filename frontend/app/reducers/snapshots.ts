import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

/**
 * How an answer is kept for offline use. `recent` ones make way for newer ones and go at
 * sign-out. `always` is for the few small public ones that the app cannot do without.
 */
export type Keeping = 'never' | 'recent' | 'always';

interface Snapshot {
  url: string;
  keep: Keeping;
  data: unknown;
  size: number;
}

// Android cannot read back a stored value of about 2 MB.
const MAX_CHARACTERS = 300_000;

const initialState: { newestFirst: Snapshot[] } = { newestFirst: [] };

export const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState,
  reducers: {
    answerKept(state, { payload }: PayloadAction<Omit<Snapshot, 'size'>>) {
      const fresh = { ...payload, size: JSON.stringify(payload.data).length };
      const all = [fresh, ...state.newestFirst.filter(({ url }) => url !== fresh.url)];
      let room = MAX_CHARACTERS;
      const fitting = (keep: Keeping) =>
        all.filter(
          (snapshot) =>
            snapshot.keep === keep && snapshot.size <= room && (room -= snapshot.size) >= 0,
        );
      state.newestFirst = [...fitting('always'), ...fitting('recent')];
    },
    answerForgotten(state, { payload: url }: PayloadAction<string>) {
      state.newestFirst = state.newestFirst.filter((snapshot) => snapshot.url !== url);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => ({
      newestFirst: state.newestFirst.filter(({ keep }) => keep === 'always'),
    })),
});

export const { answerKept, answerForgotten } = snapshotsSlice.actions;
