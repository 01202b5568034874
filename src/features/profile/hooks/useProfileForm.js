import { profileSchema } from '@five-side/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useMutation } from '../../../hooks/useMutation';
import { saveProfile } from '../profileApi';

/** The form's `photoBase64` is undefined while the photo is unchanged, and null once it is removed. */
export function useProfileForm({ displayName, ...mutationOptions }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: { displayName },
  });
  const { mutate, isPending } = useMutation(saveProfile, mutationOptions);
  return { control, submit: handleSubmit(mutate), isPending, isDirty: formState.isDirty };
}
