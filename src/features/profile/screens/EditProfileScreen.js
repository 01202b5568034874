import { DiscardChangesGuard, Screen, StackHeader, SubmitBar } from '../../../components';
import { useLeaveAfterSave } from '../../../hooks/useLeaveAfterSave';
import { ProfileFields } from '../components/ProfileFields';
import { useOwnProfile } from '../hooks/useOwnProfile';
import { useProfileForm } from '../hooks/useProfileForm';

export function EditProfileScreen({ navigation }) {
  const { data: profile } = useOwnProfile();
  const { isLeaving, leaveWith } = useLeaveAfterSave();
  const { control, submit, isPending, isDirty } = useProfileForm({
    displayName: profile.displayName,
    successMessage: 'Profile saved',
    onSuccess: () => leaveWith(navigation.goBack),
  });

  return (
    <Screen
      header={<StackHeader title="Edit profile" />}
      footer={
        <SubmitBar offlineAction="save" title="Save" isLoading={isPending} onPress={submit} />
      }
    >
      <ProfileFields control={control} savedPhotoUrl={profile.photoUrl} onSubmit={submit} />
      <DiscardChangesGuard hasChanges={isDirty && !isLeaving} />
    </Screen>
  );
}
