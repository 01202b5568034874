import { formatDateTime } from '@five-side/functions/domain';

/** What a screen reader says for a whole match card. */
export function getMatchCardLabel(match) {
  const status =
    match.state === 'cancelled'
      ? 'cancelled'
      : `${match.joinedIds.length} of ${match.maxPlayers} players`;
  return `Open match at ${match.complexName}, ${formatDateTime(match.startsAt, match.timezone)}, ${status}`;
}
