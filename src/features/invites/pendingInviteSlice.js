import { createSlice } from '@reduxjs/toolkit';

// Holds the code of an opened link through sign-in, profile creation and restarts.
const pendingInviteSlice = createSlice({
  name: 'pendingInvite',
  initialState: { code: null },
  reducers: {
    pendingInviteChanged(state, { payload: code }) {
      state.code = code;
    },
  },
});

export const { pendingInviteChanged } = pendingInviteSlice.actions;
export const pendingInviteReducer = pendingInviteSlice.reducer;
