import { formatInTimezone, formatRelativeDay } from '@five-side/functions/domain';
import { MatchBanner } from './MatchBanner';

/** A `MatchBanner` with the start and venue of `match`. `badgeText` replaces its relative day. */
export function KickOffBanner({ match, now, overline, badgeText }) {
  const { startsAt, timezone, complexName, pitchName } = match;
  return (
    <MatchBanner
      overline={overline}
      badgeText={badgeText ?? formatRelativeDay(startsAt, timezone, now, 'D MMM')}
      title={formatInTimezone(startsAt, timezone, 'ddd HH:mm')}
      subtitle={`${complexName} · ${pitchName}`}
    />
  );
}
