import { createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { resultReceived } from '../../store/cacheSlice';

// At most about 400 bytes each, which keeps the storage key under 1 MB.
const MAX_PROFILE_COUNT = 2000;
const PROFILE_PATH_PATTERN = /^profiles\/([^/]+)$/;

/** `entries` is a list of `[userId, profile]`, with null for a deleted player. */
function storeProfiles(state, entries) {
  const previousById = original(state).byId;
  const changedEntries = entries
    .map(([userId, profile]) => [
      userId,
      profile && {
        id: userId,
        displayName: profile.displayName,
        photoUrl: profile.photoUrl ?? null,
      },
    ])
    .filter(([userId, summary]) => !isEqual(previousById[userId], summary));
  if (changedEntries.length > 0) {
    const allEntries = Object.entries({ ...previousById, ...Object.fromEntries(changedEntries) });
    state.byId = Object.fromEntries(allEntries.slice(-MAX_PROFILE_COUNT));
  }
}

const profilesSlice = createSlice({
  name: 'profiles',
  initialState: { byId: {} },
  reducers: {
    profilesFetched(state, { payload: { userIds, profiles } }) {
      storeProfiles(
        state,
        userIds.map(userId => [userId, profiles.find(({ id }) => id === userId) ?? null]),
      );
    },
  },
  // Profiles that arrive through a listener, such as the player's own, update the cache too.
  extraReducers: builder => {
    builder.addCase(resultReceived, (state, { payload: { documentsByPath } }) => {
      const entries = Object.entries(documentsByPath)
        .map(([path, profile]) => [path.match(PROFILE_PATH_PATTERN)?.[1], profile])
        .filter(([userId]) => userId);
      storeProfiles(state, entries);
    });
  },
});

export const { profilesFetched } = profilesSlice.actions;
export const profilesReducer = profilesSlice.reducer;
