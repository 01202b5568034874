import { useState } from 'react';
import { useServices } from '../../../../services/ServicesContext';
import { PickerButton } from './PickerButton';

/** Shows an `HH:mm` time, and edits it with the device's time picker. */
export function TimeButton({ label, value, isInvalid, onChange }) {
  const { TimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={label}
        text={value}
        icon="clock-outline"
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <TimePicker
          title={label}
          value={value}
          onConfirm={time => {
            setIsOpen(false);
            onChange(time);
          }}
          onCancel={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
