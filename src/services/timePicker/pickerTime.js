import moment from 'moment';

// The pickers take a Date in the phone's zone. No zone changes its clocks on this day.
const REFERENCE_DATE = '2021-06-15';

/** Converts `HH:mm` to the Date that a native picker shows as that time. */
export function parsePickerTime(time) {
  return moment(`${REFERENCE_DATE}T${time}`).toDate();
}

export function formatPickerTime(date) {
  return moment(date).format('HH:mm');
}
