import { useEffect } from 'react';
import {
  ActionBar,
  Button,
  Column,
  DiscardChangesGuard,
  Screen,
  StackHeader,
} from '../../../components';
import { ProfileFields } from '../components/ProfileFields';
import { useOwnProfile } from '../hooks/useOwnProfile';
import { useProfileForm } from '../hooks/useProfileForm';

export function EditProfileScreen({ navigation }) {
  const { data: profile } = useOwnProfile();
  const { control, submit, isPending, isSaved, hasChanges } = useProfileForm({
    displayName: profile.displayName,
    successMessage: 'Profile saved',
  });

  // Leaves after the render in which the guard stands down.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Screen
      header={<StackHeader title="Edit profile" />}
      footer={
        <ActionBar offlineAction="save">
          <Column isFlexible>
            <Button title="Save" requiresConnection isLoading={isPending} onPress={submit} />
          </Column>
        </ActionBar>
      }
    >
      <ProfileFields control={control} savedPhotoUrl={profile.photoUrl} onSubmit={submit} />
      <DiscardChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}
