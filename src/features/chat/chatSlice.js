import { createSlice } from '@reduxjs/toolkit';

const MAX_MATCH_COUNT = 30;

/** Sets or, for an empty `value`, removes an entry, and keeps only the latest ones. */
function setRecentEntry(valueByMatchId, matchId, value) {
  delete valueByMatchId[matchId];
  const entries = [...Object.entries(valueByMatchId), ...(value ? [[matchId, value]] : [])];
  return Object.fromEntries(entries.slice(-MAX_MATCH_COUNT));
}

const chatSlice = createSlice({
  name: 'chat',
  // `readUntilByMatchId` holds the `sentAt` of the newest message that the player has seen.
  initialState: { draftByMatchId: {}, readUntilByMatchId: {}, openMatchId: null },
  reducers: {
    draftChanged(state, { payload: { matchId, text } }) {
      state.draftByMatchId = setRecentEntry(state.draftByMatchId, matchId, text);
    },
    chatOpened(state, { payload: matchId }) {
      state.openMatchId = matchId;
    },
    chatClosed(state, { payload: matchId }) {
      if (state.openMatchId === matchId) {
        state.openMatchId = null;
      }
    },
    messagesRead(state, { payload: { matchId, sentAt } }) {
      state.readUntilByMatchId = setRecentEntry(state.readUntilByMatchId, matchId, sentAt);
    },
  },
});

export const { draftChanged, chatOpened, chatClosed, messagesRead } = chatSlice.actions;
export const chatReducer = chatSlice.reducer;
