import { LIMITS } from '@five-side/functions/domain';
import { createContext } from 'react';
import { fetchProfiles } from './profileApi';
import { profilesFetched } from './profilesSlice';

export const ProfileLoaderContext = createContext(null);

/** Reads each profile once per launch, and combines the ids that one render asks for into batches. */
export function createProfileLoader({ firebase, dispatch }) {
  const requestedIds = new Set();
  const queuedIds = [];

  async function loadBatch(userIds) {
    try {
      dispatch(profilesFetched({ userIds, profiles: await fetchProfiles(firebase, userIds) }));
    } catch {
      // The persisted names stay. `useProfiles` requests the ids again.
      userIds.forEach(userId => requestedIds.delete(userId));
    }
  }

  function flushQueue() {
    while (queuedIds.length > 0) {
      loadBatch(queuedIds.splice(0, LIMITS.maxProfilesPerQuery));
    }
  }

  function requestProfiles(userIds) {
    for (const userId of userIds) {
      if (!requestedIds.has(userId)) {
        requestedIds.add(userId);
        queuedIds.push(userId);
      }
    }
    if (queuedIds.length > 0) {
      Promise.resolve().then(flushQueue);
    }
  }

  return { requestProfiles };
}
