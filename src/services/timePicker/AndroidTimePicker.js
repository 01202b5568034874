import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { formatPickerTime, parsePickerTime } from './pickerTime';

/** Opens the system dialog once. The library's component resets it whenever a callback changes. */
export function AndroidTimePicker({ value, onConfirm, onCancel }) {
  const confirmTime = useEffectEvent(date => onConfirm(formatPickerTime(date)));
  const cancelPicker = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: parsePickerTime(value),
      onValueChange: (_, date) => confirmTime(date),
      onDismiss: () => cancelPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, [value]);

  return null;
}
