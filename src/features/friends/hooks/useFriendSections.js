import { splitSearchWords } from '@five-side/functions/domain';
import { useMemo } from 'react';
import { useUserId } from '../../auth/hooks/useUserId';
import { useBlockedIds } from '../../moderation/hooks/useBlockedIds';
import { useNameFilter } from './useNameFilter';
import { useProfileSearch } from './useProfileSearch';

/** Returns the non-empty sections of the Friends segment for `searchText`, and the `search` state. */
export function useFriendSections(friendships, searchText) {
  const { getStatus } = friendships;
  const ownId = useUserId();
  const blockedIds = useBlockedIds();
  const queryWords = useMemo(() => splitSearchWords(searchText), [searchText]);
  const isSearching = queryWords.length > 0;
  const search = useProfileSearch(queryWords);
  const incomingIds = useNameFilter(friendships.incomingRequestIds, queryWords);
  const friendIds = useNameFilter(friendships.friendIds, queryWords);
  const outgoingIds = useNameFilter(friendships.outgoingRequestIds, queryWords);
  const foundIds = useNameFilter(search.userIds, queryWords);

  const sections = useMemo(() => {
    // A found player stays in their row once a request is sent, so the list does not jump.
    const otherIds = (isSearching ? foundIds : []).filter(
      id =>
        id !== ownId && !blockedIds.includes(id) && ['none', 'outgoing'].includes(getStatus(id)),
    );
    return [
      { title: 'Friend requests', data: incomingIds },
      { title: 'Your friends', data: friendIds },
      { title: 'Other players', data: otherIds },
      { title: 'Sent requests', data: outgoingIds.filter(id => !otherIds.includes(id)) },
    ]
      .filter(({ data }) => data.length > 0)
      .map(section => ({ ...section, key: section.title }));
  }, [isSearching, incomingIds, friendIds, outgoingIds, foundIds, ownId, blockedIds, getStatus]);

  return { sections, search, isSearching };
}
