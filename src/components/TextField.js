import { useController } from 'react-hook-form';
import { Input } from './Input';
import { LabelledField } from './LabelledField';

export function TextField({ label, hint, errorMessage, ...inputProps }) {
  return (
    <LabelledField label={label} hint={hint} errorMessage={errorMessage}>
      <Input label={label} isInvalid={Boolean(errorMessage)} {...inputProps} />
    </LabelledField>
  );
}

/** A `TextField` bound to the react-hook-form field `name`. */
export function FormTextField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
