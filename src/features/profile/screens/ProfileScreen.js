import { Screen, TabHeader } from '../../../components';
import { SignOutButton } from '../components/SignOutButton';

export function ProfileScreen() {
  return (
    <Screen header={<TabHeader title="Profile" />}>
      <SignOutButton />
    </Screen>
  );
}
