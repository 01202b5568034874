import { Text } from '../../../../components';

/** The `errorMessage`, or else the `hint`, under a control that is not a `TextField`. */
export function FieldMessage({ errorMessage, hint }) {
  return errorMessage || hint ? (
    <Text variant="caption" color={errorMessage ? 'danger' : 'textMuted'} aria-live="polite">
      {errorMessage || hint}
    </Text>
  ) : null;
}
