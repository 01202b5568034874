import {
  formatInTimezone,
  formatTime,
  getCancellationDeadline,
  REMINDER_TYPES,
} from '@five-side/functions/domain';

const FIRST_EVENING_HOUR = 17;
const FIRST_MORNING_HOUR = 5;

function describeMatchStart({ startsAt, timezone, complexName, pitchName }) {
  const hour = Number(formatInTimezone(startsAt, timezone, 'H'));
  const day = hour >= FIRST_EVENING_HOUR || hour < FIRST_MORNING_HOUR ? 'tonight' : 'today';
  return {
    title: `Check ${day}'s ${formatTime(startsAt, timezone)} match`,
    body: `${complexName} · ${pitchName}`,
  };
}

function describeCancellationDeadline(match) {
  const { startsAt, timezone, complexName } = match;
  const deadline = formatTime(getCancellationDeadline(match), timezone);
  return {
    title: `Check your numbers for ${formatInTimezone(startsAt, timezone, 'dddd')}'s match`,
    body: `Cancellation at ${complexName} closes at ${deadline}.`,
  };
}

/** A closed app cannot learn of changes, so the wording claims nothing about the line-up. */
export function describeReminder({ type, match }) {
  return type === REMINDER_TYPES.matchStart
    ? describeMatchStart(match)
    : describeCancellationDeadline(match);
}
