import { createSelector } from '@reduxjs/toolkit';
import { useContext, useEffect, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useIsOffline } from '../../../store/connectivitySlice';
import { useUserId } from '../../auth/hooks/useUserId';
import { ProfileLoaderContext } from '../createProfileLoader';

const RETRY_INTERVAL_MS = 5000;

function resolveProfile(id, cachedProfile) {
  if (cachedProfile === null) {
    return { id, displayName: 'Deleted player', photoUrl: null, isDeleted: true };
  }
  return cachedProfile ?? { id, displayName: 'Player', photoUrl: null, isLoading: true };
}

/** Memoised, so that a long list is not mapped again on each render and store update. */
function createProfilesSelector(userIds) {
  return createSelector(
    state => state.profiles.byId,
    profileById => userIds.map(id => profileById[id]),
  );
}

/**
 * Returns `{ id, displayName, photoUrl, isDeleted?, isLoading? }` for each id, in order, from the
 * shared cache. The result keeps its identity while `userIds` and those profiles do.
 */
export function useProfiles(userIds) {
  const { requestProfiles } = useContext(ProfileLoaderContext);
  const ownId = useUserId();
  const isOffline = useIsOffline();
  const selectProfiles = useMemo(() => createProfilesSelector(userIds), [userIds]);
  const cachedProfiles = useSelector(selectProfiles, shallowEqual);

  const isIncomplete = cachedProfiles.includes(undefined);

  useEffect(() => {
    if (isOffline) {
      return undefined;
    }
    // The player's own profile has a listener.
    const requestOtherProfiles = () => requestProfiles(userIds.filter(id => id !== ownId));
    requestOtherProfiles();
    // A read can fail in an outage too short to count as offline.
    const timer = isIncomplete ? setInterval(requestOtherProfiles, RETRY_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [requestProfiles, userIds, ownId, isOffline, isIncomplete]);

  return useMemo(
    () => userIds.map((id, index) => resolveProfile(id, cachedProfiles[index])),
    [userIds, cachedProfiles],
  );
}

/** Returns undefined when `userId` is null. */
export function useProfile(userId) {
  return useProfiles(useMemo(() => (userId ? [userId] : []), [userId]))[0];
}
