import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';
import { useIsOffline } from '../../../store/connectivitySlice';
import { profilesFetched } from '../../profile/profilesSlice';
import { searchProfiles } from '../searchProfiles';

const DEBOUNCE_MS = 250;
const EMPTY_RESULT = { searchKey: '', userIds: [] };

/**
 * Searches every profile once typing pauses. `userIds` holds the last answer, which may belong to
 * earlier `queryWords` while `isLoading` is true.
 */
export function useProfileSearch(queryWords) {
  const { firebase } = useServices();
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const [result, setResult] = useState(EMPTY_RESULT);
  const searchKey = queryWords.join(' ');
  // A cleared field drops the answer, so that typing the same name again asks again.
  if (searchKey === '' && result !== EMPTY_RESULT) {
    setResult(EMPTY_RESULT);
  }
  const isLoading = searchKey !== result.searchKey && !isOffline;

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    let isCurrent = true;
    async function fetchResult() {
      try {
        const { profiles, isTruncated } = await searchProfiles(firebase, searchKey.split(' '));
        const userIds = profiles.map(profile => profile.id);
        dispatch(profilesFetched({ userIds, profiles }));
        return { searchKey, userIds, isTruncated };
      } catch (error) {
        return { searchKey, userIds: [], error };
      }
    }
    const timer = setTimeout(async () => {
      const nextResult = await fetchResult();
      if (isCurrent) {
        setResult(nextResult);
      }
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [firebase, dispatch, searchKey, isLoading]);

  return {
    userIds: result.userIds,
    isLoading,
    isTruncated: !isLoading && Boolean(result.isTruncated),
    error: isLoading ? undefined : result.error,
    retry: () => setResult(EMPTY_RESULT),
  };
}
