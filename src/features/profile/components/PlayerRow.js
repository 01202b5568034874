import { ListRow, SkeletonRow } from '../../../components';
import { useIsOffline } from '../../../store/connectivitySlice';
import { useProfile } from '../hooks/useProfiles';
import { PlayerAvatar } from './PlayerAvatar';

/** A `ListRow` with the player's avatar and name. */
export function PlayerRow({ userId, ...rowProps }) {
  const { displayName, isLoading } = useProfile(userId);
  const isOffline = useIsOffline();
  if (isLoading && !isOffline) {
    return <SkeletonRow />;
  }
  return <ListRow leading={<PlayerAvatar userId={userId} />} title={displayName} {...rowProps} />;
}
