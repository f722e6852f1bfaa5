import { createSlice } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { hasWriteFailed: false },
  reducers: {
    writeFailed(state) {
      state.hasWriteFailed = true;
    },
  },
});

export const { writeFailed } = storageSlice.actions;
