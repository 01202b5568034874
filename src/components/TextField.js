import { useController } from 'react-hook-form';
import { Input } from './Input';
import { Column } from './layout';
import { Text } from './Text';

/** A labelled input with its `errorMessage`, or else its `hint`, underneath. */
export function TextField({ label, hint, errorMessage, style, ...inputProps }) {
  return (
    <Column gap="sm" style={style}>
      <Text aria-hidden variant="overline" color="textMuted">
        {label}
      </Text>
      <Input label={label} isInvalid={Boolean(errorMessage)} {...inputProps} />
      {errorMessage || hint ? (
        <Text variant="caption" color={errorMessage ? 'danger' : 'textMuted'} aria-live="polite">
          {errorMessage || hint}
        </Text>
      ) : null}
    </Column>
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
