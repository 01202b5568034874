import { useState } from 'react';
import { useController } from 'react-hook-form';
import { LabelledField } from '../../../../components';
import { OptionSheet } from './OptionSheet';
import { PickerButton } from './PickerButton';

/** A react-hook-form field chosen from a searchable list. Other props go to `OptionSheet`. */
export function FormSelectField({ control, name, label, hint, formatValue, ...sheetProps }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <LabelledField label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        text={field.value && formatValue(field.value)}
        placeholder="Choose"
        icon="chevron-down"
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <OptionSheet
          title={label}
          value={field.value}
          onSelect={value => {
            setIsOpen(false);
            field.onChange(value);
          }}
          onClose={() => setIsOpen(false)}
          {...sheetProps}
        />
      ) : null}
    </LabelledField>
  );
}
