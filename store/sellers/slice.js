import { createSlice } from '@reduxjs/toolkit';

export const sellersSlice = createSlice({ name: 'sellers', initialState: {}, reducers: {} });
