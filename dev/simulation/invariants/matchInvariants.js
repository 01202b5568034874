import { NOTIFICATION_TYPES } from '../../../functions/src/domain/index.js';
import { countOccurrences, findDifferences, groupBy, mapValuesById } from './collections.js';

const BOOKING_STATUS_BY_STATE = {
  upcoming: 'active',
  cancelled: 'cancelled',
  played: 'played',
  closed: 'played',
};

const FIELD_BY_STATUS = { joined: 'joinedIds', invited: 'invitedIds', waitlisted: 'waitlistIds' };

const { matchCancelled, votingOpened, resultsReady, freeGameEarned } = NOTIFICATION_TYPES;
const ONCE_PER_MATCH_TYPES = [matchCancelled, votingOpened, resultsReady, freeGameEarned];

function formatIds(ids) {
  return `[${[...ids].sort()}]`;
}

export function checkCapacity({ matches }) {
  return matches
    .filter(match => match.joinedIds.length > match.maxPlayers)
    .map(
      ({ id, joinedIds, maxPlayers }) =>
        `joinedIds.length of ${id} (${joinedIds.length}) exceeds maxPlayers (${maxPlayers})`,
    );
}

export function checkParticipations({ matches, participations }) {
  const groups = groupBy(participations, ({ matchId, status }) => `${matchId}/${status}`);
  const getUserIds = (match, status) =>
    (groups.get(`${match.id}/${status}`) ?? []).map(({ userId }) => userId);
  return Object.entries(FIELD_BY_STATUS).flatMap(([status, field]) =>
    findDifferences(
      field,
      mapValuesById(matches, match => formatIds(match[field])),
      mapValuesById(matches, match => formatIds(getUserIds(match, status))),
    ),
  );
}

export function checkMemberIds({ matches }) {
  return findDifferences(
    'memberIds',
    mapValuesById(matches, match => formatIds(match.memberIds)),
    mapValuesById(matches, match =>
      formatIds(Object.values(FIELD_BY_STATUS).flatMap(field => match[field])),
    ),
  );
}

export function checkOrganisers({ matches }) {
  return matches
    .filter(match => match.state === 'upcoming' && !match.joinedIds.includes(match.organiserId))
    .map(match => `organiserId of ${match.id} (${match.organiserId}) is not in joinedIds`);
}

export function checkDeletedMembers({ matches, profiles }) {
  const userIds = new Set(profiles.map(profile => profile.id));
  return matches
    .filter(match => match.state === 'upcoming')
    .flatMap(({ id, memberIds }) =>
      memberIds
        .filter(userId => !userIds.has(userId))
        .map(userId => `memberIds of upcoming match ${id} has deleted user ${userId}`),
    );
}

export function checkBookings({ matches, bookings }) {
  return findDifferences(
    'booking status/organiserId',
    mapValuesById(bookings, booking => `${booking.status}/${booking.organiserId}`),
    mapValuesById(matches, match => `${BOOKING_STATUS_BY_STATE[match.state]}/${match.organiserId}`),
  );
}

/** Counts messages by their text, which the simulation makes unique. */
export function checkMessages({ messages, acknowledgedMessageBodies = [] }) {
  const countByBody = countOccurrences(messages.map(message => message.body));
  return acknowledgedMessageBodies
    .filter(body => countByBody.get(body) !== 1)
    .map(body => `message "${body}" exists ${countByBody.get(body) ?? 0} times, expected 1`);
}

/** Retries and repeated triggers must not repeat a push about something that happens once. */
export function checkPushes({ sentPushes = [] }) {
  const keys = sentPushes
    .filter(push => ONCE_PER_MATCH_TYPES.includes(push.type))
    .map(({ type, matchId, userId }) => `${type} for ${matchId} to ${userId}`);
  return [...countOccurrences(keys)]
    .filter(([, count]) => count > 1)
    .map(([key, count]) => `push ${key} was sent ${count} times, expected 1`);
}
