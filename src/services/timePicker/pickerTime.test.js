import { formatPickerTime, parsePickerTime } from './pickerTime';

it.each(['00:00', '02:30', '23:55'])('round-trips %s', time => {
  expect(formatPickerTime(parsePickerTime(time))).toBe(time);
});
