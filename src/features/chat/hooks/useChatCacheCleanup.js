import { canReadChat } from '@five-side/functions/domain';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { resultRemoved } from '../../../store/cacheSlice';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { useMatch } from '../../matches/hooks/useMatch';
import { getUpcomingMatchesQuery } from '../../matches/matchesApi';
import { getMessagesQuery, parseMessagesQueryKey } from '../chatApi';

/** Returns the id of a match with cached messages whose cached document satisfies `predicate`. */
function findCachedChat({ cache: { content } }, predicate) {
  return Object.keys(content.results)
    .map(parseMessagesQueryKey)
    .find(matchId => matchId && predicate(content.documents[`matches/${matchId}`]));
}

/** Removes a match's cached messages when the player's membership ends, wherever it is ended. */
export function useChatCacheCleanup() {
  const userId = useUserId();
  const dispatch = useDispatch();
  const { data: upcomingMatches } = useLiveQuery(getUpcomingMatchesQuery(userId));

  // A match leaves the upcoming list when it is over or when the player is out of it. Reading it
  // once more tells which.
  const unlistedMatchId = useSelector(state =>
    findCachedChat(
      state,
      match => match?.state === 'upcoming' && !upcomingMatches?.some(({ id }) => id === match.id),
    ),
  );
  useMatch(unlistedMatchId);

  const formerMatchId = useSelector(state =>
    findCachedChat(state, match => !match || !canReadChat(match, userId)),
  );
  useEffect(() => {
    if (formerMatchId) {
      dispatch(resultRemoved(getMessagesQuery(formerMatchId).key));
    }
  }, [dispatch, formerMatchId]);
}
