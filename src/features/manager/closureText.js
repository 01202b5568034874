import { formatCalendarDate } from '@five-side/functions/domain';

export function formatClosureDates({ startDate, endDate }) {
  const lastDay = formatCalendarDate(endDate, 'ddd D MMM YYYY');
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const firstDay = formatCalendarDate(startDate, isSameYear ? 'ddd D MMM' : 'ddd D MMM YYYY');
  return startDate === endDate ? lastDay : `${firstDay} – ${lastDay}`;
}

export function formatClosurePitches({ pitchIds }, pitches) {
  const names = pitches.filter(({ id }) => pitchIds.includes(id)).map(({ name }) => name);
  return names.join(', ') || 'All pitches';
}
