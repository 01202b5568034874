import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet, Button } from '../../components';
import { useTheme } from '../../theme';
import { formatPickerTime, parsePickerTime } from './pickerTime';

function TimeWheel({ value, onConfirm }) {
  const { isDark } = useTheme();
  const [date, setDate] = useState(() => parsePickerTime(value));
  return (
    <>
      <DateTimePicker
        mode="time"
        display="spinner"
        // iOS takes the hour cycle from the locale, and the app shows 24-hour times.
        locale="en-GB"
        themeVariant={isDark ? 'dark' : 'light'}
        value={date}
        onValueChange={(_, newDate) => setDate(newDate)}
        style={styles.wheel}
      />
      <Button title="Done" onPress={() => onConfirm(formatPickerTime(date))} />
    </>
  );
}

export function IosTimePicker({ title, value, onConfirm, onCancel }) {
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <TimeWheel value={value} onConfirm={onConfirm} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
