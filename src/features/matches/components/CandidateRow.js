import { formatCount } from '@five-side/functions/domain';
import { memo } from 'react';
import { Avatar, Badge, CheckMark, ListRow, SkeletonRow } from '../../../components';

const BADGE_BY_STATUS = {
  joined: { text: 'Playing', tone: 'success' },
  invited: { text: 'Invited', tone: 'warning' },
  waitlisted: { text: 'Waiting', tone: 'info' },
  removed: { text: 'Removed', tone: 'neutral' },
};

/** A player in the Invite picker. With a `status` they are marked instead of selectable. */
export const CandidateRow = memo(function CandidateRow({
  candidate,
  status,
  isSelected,
  setSelected,
}) {
  const { id, profile, matchesTogether } = candidate;
  if (profile.isLoading) {
    return <SkeletonRow />;
  }
  return (
    <ListRow
      title={profile.displayName}
      subtitle={
        matchesTogether > 0
          ? `${formatCount(matchesTogether, 'match', 'matches')} together`
          : 'No matches together yet'
      }
      leading={<Avatar userId={id} displayName={profile.displayName} photoUrl={profile.photoUrl} />}
      trailing={
        status ? <Badge {...BADGE_BY_STATUS[status]} /> : <CheckMark isChecked={isSelected} />
      }
      role="checkbox"
      aria-checked={isSelected}
      onPress={status ? undefined : () => setSelected([id], !isSelected)}
    />
  );
});
