import { useMemo } from 'react';
import { useCommunityLinks } from '../../friends/hooks/useCommunityLinks';
import { useFriendships } from '../../friends/hooks/useFriendships';
import { useBlockedIds } from '../../moderation/hooks/useBlockedIds';
import { useProfiles } from '../../profile/hooks/useProfiles';
import { createCandidates } from '../inviteCandidates';
import { useMatch } from './useMatch';

/**
 * Returns the friends and community members who may be invited, and the `queries` behind them.
 * `candidates` is undefined until those have loaded. Players of `replayOfMatchId` are marked.
 */
export function useInviteCandidates(replayOfMatchId) {
  const friendships = useFriendships();
  const community = useCommunityLinks();
  const formerMatch = useMatch(replayOfMatchId);
  const blockedIds = useBlockedIds();
  const { friendIds } = friendships;
  const communityLinks = community.data;
  const formerPlayerIds = formerMatch.data?.joinedIds;
  const isLoaded = Boolean(friendships.data && communityLinks) && !formerMatch.isLoading;

  const userIds = useMemo(() => {
    const memberIds = (communityLinks ?? []).map(link => link.memberId);
    return [...new Set([...friendIds, ...memberIds])].filter(id => !blockedIds.includes(id));
  }, [friendIds, communityLinks, blockedIds]);
  const profiles = useProfiles(userIds);

  const candidates = useMemo(
    () =>
      isLoaded
        ? createCandidates({
            profiles,
            friendIds,
            communityLinks,
            formerPlayerIds: formerPlayerIds ?? [],
          })
        : undefined,
    [isLoaded, profiles, friendIds, communityLinks, formerPlayerIds],
  );
  return { candidates, queries: [friendships, community] };
}
