import { getFriendshipStatus } from '@five-side/functions/domain';
import { useMemo } from 'react';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { getFriendshipsQuery } from '../friendsApi';

function groupFriendships(friendships, userId) {
  const statusByUserId = new Map(
    friendships.map(friendship => [
      friendship.memberIds.find(memberId => memberId !== userId),
      getFriendshipStatus(friendship, userId),
    ]),
  );
  const getStatus = otherId => statusByUserId.get(otherId) ?? 'none';
  const getIds = status => [...statusByUserId.keys()].filter(id => getStatus(id) === status);
  return {
    getStatus,
    friendIds: getIds('friend'),
    incomingRequestIds: getIds('incoming'),
    outgoingRequestIds: getIds('outgoing'),
  };
}

/**
 * Returns the query with `friendIds`, `incomingRequestIds`, `outgoingRequestIds` and
 * `getStatus(userId)`, which keep their identity until a friendship changes.
 */
export function useFriendships() {
  const userId = useUserId();
  const query = useLiveQuery(getFriendshipsQuery(userId));
  const groups = useMemo(() => groupFriendships(query.data ?? [], userId), [query.data, userId]);
  return { ...query, ...groups };
}
