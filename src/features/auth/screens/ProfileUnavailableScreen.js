import { Button, QueryFallback, Screen } from '../../../components';
import { useSignOut } from '../hooks/useSignOut';

/** Shown when the player's own profile has never been loaded and cannot be now. */
export function ProfileUnavailableScreen({ query }) {
  const signOut = useSignOut();
  return (
    <Screen>
      <QueryFallback query={query} />
      <Button title="Sign out" variant="link" onPress={signOut} />
    </Screen>
  );
}
