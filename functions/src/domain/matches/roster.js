import { hasStarted } from '../common/index.js';
import { getRemainingCapacity } from './capacity.js';
import { balanceTeams } from './teams.js';

const FIELD_BY_STATUS = { joined: 'joinedIds', invited: 'invitedIds', waitlisted: 'waitlistIds' };

/** Returns 'joined', 'invited', 'waitlisted', or null for a player who is not in the match. */
export function getRosterStatus(match, userId) {
  const statuses = Object.keys(FIELD_BY_STATUS);
  return statuses.find(status => match[FIELD_BY_STATUS[status]].includes(userId)) ?? null;
}

/** True while players can be invited, join and leave. */
export function isRosterOpen(match, now) {
  return match.state === 'upcoming' && !hasStarted(match, now);
}

/** A player whose status changes goes to the end of the new array, which keeps arrival order. */
function movePlayers(match, statusByUserId) {
  const changedIds = Object.keys(statusByUserId);
  return Object.fromEntries(
    Object.entries(FIELD_BY_STATUS).map(([status, field]) => [
      field,
      [
        ...match[field].filter(userId => !changedIds.includes(userId)),
        ...changedIds.filter(userId => statusByUserId[userId] === status),
      ],
    ]),
  );
}

/**
 * Applies the participation statuses in `statusByUserId`, then fills open places from the waiting
 * list. Returns the match's new roster `fields` and the `promotedIds`.
 */
export function getNextRoster(match, statusByUserId, now) {
  const { joinedIds, invitedIds, waitlistIds } = movePlayers(match, statusByUserId);
  const promotionLimit = isRosterOpen(match, now)
    ? getRemainingCapacity({ maxPlayers: match.maxPlayers, joinedIds })
    : 0;
  const promotedIds = waitlistIds.slice(0, promotionLimit);
  const nextJoinedIds = [...joinedIds, ...promotedIds];

  return {
    promotedIds,
    fields: {
      joinedIds: nextJoinedIds,
      invitedIds,
      waitlistIds: waitlistIds.slice(promotedIds.length),
      memberIds: [...joinedIds, ...invitedIds, ...waitlistIds],
      ...(match.teams && { teams: balanceTeams(match.teams, nextJoinedIds) }),
    },
  };
}
