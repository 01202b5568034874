import { useSelector } from 'react-redux';
import { AccountProvider } from '../features/auth/AccountProvider';
import { useAuthListener } from '../features/auth/hooks/useAuthListener';
import { useUserId } from '../features/auth/hooks/useUserId';
import { LaunchScreen } from '../features/auth/screens/LaunchScreen';
import { ProfileUnavailableScreen } from '../features/auth/screens/ProfileUnavailableScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { useInviteLinkListener } from '../features/invites/hooks/useInviteLinkListener';
import { getUpcomingMatchesQuery } from '../features/matches/matchesApi';
import { useNotificationCleanup } from '../features/notifications/hooks/useNotificationCleanup';
import { useOwnProfile } from '../features/profile/hooks/useOwnProfile';
import { CreateProfileScreen } from '../features/profile/screens/CreateProfileScreen';
import { useIsOffline } from '../store/connectivitySlice';
import { useConnectivityMonitor } from '../store/useConnectivityMonitor';
import { useSubscription } from '../store/useLiveQuery';
import { PlayerNavigator } from './PlayerNavigator';

function SignedInNavigator({ userId, navigationRef }) {
  const profileQuery = useOwnProfile();
  const isOffline = useIsOffline();
  // Home's first query starts beside the profile's, not after it.
  useSubscription(getUpcomingMatchesQuery(userId));

  if (profileQuery.data) {
    return (
      <PlayerNavigator
        isManager={profileQuery.data.role === 'manager'}
        navigationRef={navigationRef}
      />
    );
  }
  if (profileQuery.data === null && !profileQuery.error) {
    return <CreateProfileScreen />;
  }
  return profileQuery.error || isOffline ? (
    <ProfileUnavailableScreen query={profileQuery} />
  ) : (
    <LaunchScreen />
  );
}

export function RootNavigator({ navigationRef }) {
  const userId = useUserId();
  const isSessionResolved = useSelector(state => state.session.isResolved);
  useAuthListener();
  useConnectivityMonitor(userId);
  useNotificationCleanup(userId);
  useInviteLinkListener();

  if (!isSessionResolved) {
    return <LaunchScreen />;
  }
  if (!userId) {
    return <SignInScreen />;
  }
  return (
    <AccountProvider key={userId}>
      <SignedInNavigator userId={userId} navigationRef={navigationRef} />
    </AccountProvider>
  );
}
