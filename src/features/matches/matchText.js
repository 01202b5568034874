import {
  formatDateTime,
  formatPrice,
  formatRemainingCapacity,
  formatTime,
  getCostShares,
  getRemainingCapacity,
  hasEnded,
  hasStarted,
  isRosterOpen,
} from '@five-side/functions/domain';
import { TEAM_NAMES } from './teamNames';

export function getMatchTitle(match) {
  return match.title || `Match at ${match.complexName}`;
}

/** Returns "Tue 9 Feb, 20:00–21:00". */
export function formatMatchTimes({ startsAt, endsAt, timezone }) {
  return `${formatDateTime(startsAt, timezone)}–${formatTime(endsAt, timezone)}`;
}

/** Returns null before the match starts. */
export function getProgressText(match, now) {
  if (hasEnded(match, now)) {
    return 'Full time';
  }
  return hasStarted(match, now) ? 'Playing now' : null;
}

export function formatPaymentTerms({ usedFreeGame, price, currency }) {
  return usedFreeGame ? 'Free game' : `${formatPrice(price, currency)} at the complex`;
}

/** Returns "€16 each" or "8 pay €8.89, 1 pays €8.88". */
export function formatCostShares({ price, currency, joinedIds }) {
  const shares = getCostShares(price, joinedIds.length);
  const amounts = [...new Set(shares)];
  if (amounts.length === 1) {
    return `${formatPrice(amounts[0], currency)} each`;
  }
  return amounts
    .map(amount => {
      const payerCount = shares.filter(share => share === amount).length;
      return `${payerCount} ${payerCount === 1 ? 'pays' : 'pay'} ${formatPrice(amount, currency)}`;
    })
    .join(', ');
}

/** Returns the roster as text for a group chat. `profiles` covers joined and waitlisted players. */
export function formatRoster(match, profiles, now) {
  const nameById = new Map(profiles.map(({ id, displayName }) => [id, displayName]));
  const formatList = (heading, userIds) =>
    userIds.length > 0 &&
    [heading, ...userIds.map((id, index) => `${index + 1}. ${nameById.get(id)}`)].join('\n');
  const playerLists = match.teams
    ? Object.entries(TEAM_NAMES).map(([side, name]) => formatList(name, match.teams[side]))
    : [formatList('Playing', match.joinedIds)];

  return [
    `${getMatchTitle(match)}\n${formatMatchTimes(match)}\n${match.complexName} · ${match.pitchName}`,
    ...playerLists,
    formatList('Waiting list', match.waitlistIds),
    isRosterOpen(match, now) && formatRemainingCapacity(getRemainingCapacity(match)),
    match.usedFreeGame ? 'Free game' : formatCostShares(match),
  ]
    .filter(Boolean)
    .join('\n\n');
}
