import { formatInTimezone, getClosingTime } from '@five-side/functions/domain';
import { getMatchTitle } from '../matches/matchText';
import { TEAM_NAMES } from '../matches/teamNames';
import { AWARD_DETAILS } from './awardDetails';

export const NO_WINNER_TEXT = 'No winner';

/** An untitled match already has its complex in `getMatchTitle`, so its pitch is named instead. */
export function getVenueName({ title, complexName, pitchName }) {
  return title ? complexName : pitchName;
}

/** Returns "Friday, 20:00". Voting lasts less than a week, so the weekday is unambiguous. */
export function formatClosingTime(match) {
  return formatInTimezone(getClosingTime(match), match.timezone, 'dddd, HH:mm');
}

export function formatTurnout({ voterIds, joinedIds }) {
  return `${voterIds.length} of ${joinedIds.length} ${voterIds.length === 1 ? 'has' : 'have'} voted`;
}

/** Returns null when `wonAwards` is empty. */
export function formatWonAwards(wonAwards) {
  if (wonAwards.length === 0) {
    return null;
  }
  return wonAwards.length === 1
    ? `You won ${AWARD_DETAILS[wonAwards[0]].title}`
    : `You won ${wonAwards.length} awards`;
}

export function formatMatchDateAndVenue(match) {
  return `${formatInTimezone(match.startsAt, match.timezone, 'D MMM YYYY')} · ${getVenueName(match)}`;
}

/** Returns the poster's content as plain text. `results` comes from `useAwardResults`. */
export function formatResults(match, results) {
  const { score } = match;
  return [
    `${getMatchTitle(match)} · ${formatMatchDateAndVenue(match)}`,
    ...(score ? [`${TEAM_NAMES.home} ${score.home} – ${score.away} ${TEAM_NAMES.away}`] : []),
    ...results.map(
      ({ award, winner }) =>
        `${AWARD_DETAILS[award].title}: ${winner?.displayName ?? NO_WINNER_TEXT}`,
    ),
  ].join('\n');
}
