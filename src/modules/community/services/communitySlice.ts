import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Board } from './boards';

const initialState: { selectedBoard: Board } = { selectedBoard: 'review' };

export const communitySlice = createSlice({
  name: 'community',
  initialState,
  reducers: {
    boardSelected(state, action: PayloadAction<Board>) {
      state.selectedBoard = action.payload;
    },
  },
  selectors: { selectBoard: (state) => state.selectedBoard },
});

export const { boardSelected } = communitySlice.actions;
export const { selectBoard } = communitySlice.selectors;
export const communityReducers = { community: communitySlice.reducer };
