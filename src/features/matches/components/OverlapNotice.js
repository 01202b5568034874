import { formatTime } from '@five-side/functions/domain';
import { Notice } from '../../../components';

/** Warns when `match` is at the same time as one of `joinedMatches`. */
export function OverlapNotice({ match, joinedMatches }) {
  const overlappingMatch = joinedMatches.find(
    other =>
      other.id !== match.id && other.startsAt < match.endsAt && match.startsAt < other.endsAt,
  );
  if (!overlappingMatch) {
    return null;
  }
  const { startsAt, timezone, complexName } = overlappingMatch;
  return (
    <Notice
      tone="warning"
      icon="calendar-alert"
      message={`Overlaps your ${formatTime(startsAt, timezone)} match at ${complexName}`}
    />
  );
}
