import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false },
  reducers: {
    connectionChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOffline = !isOnline;
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;
