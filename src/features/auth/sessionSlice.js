import { createSlice } from '@reduxjs/toolkit';
import { accountChanged } from '../../store/accountChanged';

const sessionSlice = createSlice({
  name: 'session',
  // `userId` is persisted, so a returning player sees their data before Auth has been restored.
  initialState: { userId: null, isResolved: false },
  reducers: {},
  extraReducers: builder => {
    builder.addCase(accountChanged, (state, { payload: userId }) => {
      state.userId = userId;
      state.isResolved = true;
    });
  },
});

export const sessionReducer = sessionSlice.reducer;
