import { parseCoordinatePair } from '@five-side/functions/domain';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { TextField } from '../../../../components';

/** Calls `onPair({ lat, lng })` when it receives both coordinates, by paste or once typing ends. */
export function CoordinateField({ control, name, label, onPair }) {
  const { field, fieldState } = useController({ control, name });

  function applyText(text, canHoldPair) {
    const position = canHoldPair && parseCoordinatePair(text);
    if (position) {
      onPair(position);
    } else {
      field.onChange(text);
    }
  }

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      errorMessage={fieldState.error?.message}
      label={label}
      // Numeric keypads lack the minus sign or the separators of a pair.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={text => applyText(text, text.slice(0, -1) !== field.value)}
      onBlur={() => applyText(field.value, true)}
    />
  );
}
