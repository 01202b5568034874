import { useState } from 'react';
import { Button, Screen, SubmitBar, TabHeader } from '../../../components';
import { useGoogleDisplayName } from '../../auth/hooks/useGoogleDisplayName';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { LaunchScreen } from '../../auth/screens/LaunchScreen';
import { DeleteAccountButton } from '../components/DeleteAccountButton';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

function CreateProfileForm({ displayName }) {
  const signOut = useSignOut();
  // An interrupted deletion leaves a revoked account with no profile, and can be finished here.
  const [isRevoked, setIsRevoked] = useState(false);
  // The screen stays until the profile's listener receives it.
  const [isSaved, setIsSaved] = useState(false);
  const { control, submit, isPending } = useProfileForm({
    displayName,
    onSuccess: () => setIsSaved(true),
    onError: error => setIsRevoked(error.details?.variant === 'account-revoked'),
  });

  return (
    <Screen
      header={
        <TabHeader title="Welcome to Five Side" subtitle="How should your teammates see you?" />
      }
      footer={
        <SubmitBar
          offlineAction="create your profile"
          title="Let's play"

          isLoading={isPending || isSaved}
          onPress={submit}
        />
      }
    >
      <ProfileFields control={control} onSubmit={submit} />
      <Button title="Use another account" variant="link" isCompact onPress={signOut} />
      {isRevoked ? <DeleteAccountButton /> : null}
    </Screen>
  );
}

export function CreateProfileScreen() {
  const displayName = useGoogleDisplayName();
  return displayName === undefined ? (
    <LaunchScreen />
  ) : (
    <CreateProfileForm displayName={displayName} />
  );
}
