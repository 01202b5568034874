import { FieldMessage } from './FieldMessage';
import { Column } from './layout';
import { Text } from './Text';

/** Puts `label` above a control, and its `errorMessage`, or else its `hint`, underneath. */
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
