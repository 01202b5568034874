import { Text } from './Text';

/** The `errorMessage`, or else the `hint`, under a control. */
export function FieldMessage({ errorMessage, hint }) {
  return errorMessage || hint ? (
    <Text variant="caption" color={errorMessage ? 'danger' : 'textMuted'} aria-live="polite">
      {errorMessage || hint}
    </Text>
  ) : null;
}
