import { useState } from 'react';
import { BottomSheet, Button, TextField } from '../../src/components/index.js';

function TimeForm({ initialValue, onConfirm }) {
  const [value, setValue] = useState(initialValue);
  return (
    <>
      <TextField
        label="Time"
        hint="24-hour clock, such as 18:30"
        value={value}
        onChangeText={setValue}
      />
      <Button
        title="Set time"
        isDisabled={!/^([01]\d|2[0-3]):[0-5]\d$/.test(value)}
        onPress={() => onConfirm(value)}
      />
    </>
  );
}

/** Takes the time as text, where the native picker does not exist. */
export function FakeTimePicker({ title, value, onConfirm, onCancel }) {
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <TimeForm initialValue={value} onConfirm={onConfirm} />
    </BottomSheet>
  );
}
