import { profileSchema } from '@five-side/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useMutation } from '../../../hooks/useMutation';
import { saveProfile } from '../profileApi';

/** The form's `photoBase64` is undefined while the photo is unchanged, and null once it is removed. */
export function useProfileForm({ displayName, successMessage, onError }) {
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: { displayName },
  });
  const { mutate, isPending } = useMutation(saveProfile, {
    successMessage,
    onSuccess: () => setIsSaved(true),
    onError,
  });
  return {
    control,
    submit: handleSubmit(mutate),
    isPending,
    isSaved,
    hasChanges: formState.isDirty && !isSaved,
  };
}
