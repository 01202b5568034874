import { Button, EmptyState, QueryFallback, SkeletonList, Text } from '../../../components';
import { useIsOffline } from '../../../store/connectivitySlice';
import { useInviteLink } from '../../invites/hooks/useInviteLink';

function NoResultsState() {
  const { shareLink, isPending } = useInviteLink();
  return (
    <EmptyState
      icon="account-search"
      title="No players found"
      message="Check the spelling. If they aren't on Five Side yet, send them your invite link."
    >
      <Button
        title="Share invite link"
        icon="share-variant"
        isLoading={isPending}
        onPress={shareLink}
      />
    </EmptyState>
  );
}

function SearchNote({ text }) {
  return (
    <Text color="textMuted" align="center">
      {text}
    </Text>
  );
}

/** What follows the rows of a search. `search` comes from `useProfileSearch`. */
export function SearchStatus({ search, hasRows }) {
  if (useIsOffline()) {
    return <SearchNote text="You're offline, so only your own friends were searched." />;
  }
  if (search.isLoading || search.error) {
    return <QueryFallback query={search} skeleton={<SkeletonList count={2} />} />;
  }
  if (search.isTruncated) {
    return <SearchNote text="More players match. Type more of the name to find them." />;
  }
  return hasRows ? null : <NoResultsState />;
}
