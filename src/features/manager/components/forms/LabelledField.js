import { Column, Text } from '../../../../components';
import { FieldMessage } from './FieldMessage';

/** Gives any control the label and message of a `TextField`. */
export function LabelledField({ label, hint, errorMessage, children }) {
  return (
    <Column gap="sm">
      <Text aria-hidden variant="overline" color="textMuted">
        {label}
      </Text>
      {children}
      <FieldMessage errorMessage={errorMessage} hint={hint} />
    </Column>
  );
}
