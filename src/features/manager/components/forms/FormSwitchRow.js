import { useController } from 'react-hook-form';
import { FieldMessage, SwitchRow } from '../../../../components';

/** A `SwitchRow` bound to the react-hook-form field `name`. */
export function FormSwitchRow({ control, name, ...rowProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <SwitchRow isOn={field.value} onChange={field.onChange} {...rowProps} />
      <FieldMessage errorMessage={fieldState.error?.message} />
    </>
  );
}
