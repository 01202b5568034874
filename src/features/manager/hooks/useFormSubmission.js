import { useSnackbar } from '../../../components';
import { getErrorMessage } from '../../../errors/getErrorMessage';
import { useMutation } from '../../../hooks/useMutation';

const FIELD_BY_VARIANT = { timezone: 'timezone', currency: 'currency', pitch: 'active' };

/**
 * Validates `form`, then sends its values and `extraInput` to `request`. A failure also shows a
 * snackbar, because the field that names the cause may be scrolled out of view.
 */
export function useFormSubmission(form, request, { extraInput, ...mutationOptions }) {
  const showSnackbar = useSnackbar();
  const { mutate, isPending } = useMutation(request, {
    ...mutationOptions,
    onError(error) {
      const refusedField = FIELD_BY_VARIANT[error.details?.variant];
      if (refusedField) {
        form.setError(refusedField, { message: getErrorMessage(error) });
      }
    },
  });
  const submit = form.handleSubmit(
    values => mutate({ ...values, ...extraInput }),
    () => showSnackbar('Not saved yet. Check the messages in the form.'),
  );
  return { submit, isPending };
}
