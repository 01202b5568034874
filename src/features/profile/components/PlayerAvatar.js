import { Avatar } from '../../../components';
import { useProfile } from '../hooks/useProfiles';

export function PlayerAvatar({ userId, size }) {
  const { displayName, photoUrl, isDeleted, isLoading } = useProfile(userId);
  return (
    <Avatar
      userId={userId}
      displayName={isDeleted || isLoading ? undefined : displayName}
      photoUrl={photoUrl}
      size={size}
    />
  );
}
