import { DomainError, hasStarted } from '../common/index.js';
import { isMatchFull } from './capacity.js';
import { getRosterStatus, isRosterOpen } from './roster.js';

export function assertIsOrganiser(match, userId) {
  if (match.organiserId !== userId) {
    throw new DomainError('permission-denied', `userId ${userId} is not the organiserId`, {
      variant: 'not-organiser',
    });
  }
}

export function assertIsJoined(match, userId) {
  if (!match.joinedIds.includes(userId)) {
    throw new DomainError('permission-denied', `userId ${userId} is not in joinedIds`);
  }
}

/** A waitlisted player still holds their invitation. */
export function assertIsInvited(match, userId) {
  const status = getRosterStatus(match, userId);
  if (status !== 'invited' && status !== 'waitlisted') {
    throw new DomainError('permission-denied', `userId ${userId} has status ${status}`, {
      variant: 'not-invited',
    });
  }
}

export function assertMatchNotCancelled(match) {
  if (match.state === 'cancelled') {
    throw new DomainError('match-cancelled', `match ${match.id} is cancelled`);
  }
}

export function assertRosterOpen(match, now) {
  assertMatchNotCancelled(match);
  if (!isRosterOpen(match, now)) {
    throw new DomainError('match-started', `match ${match.id} started at ${match.startsAt}`);
  }
}

export function assertMatchNotFull(match) {
  if (isMatchFull(match)) {
    throw new DomainError(
      'match-full',
      `joinedIds.length (${match.joinedIds.length}) has reached maxPlayers (${match.maxPlayers})`,
    );
  }
}

/** Teams are often drawn on the pitch, so they stay editable after the start, until it is played. */
export function canEditTeams(match) {
  return match.state === 'upcoming';
}

export function canRecordScore(match, now) {
  return match.state !== 'cancelled' && (match.state !== 'upcoming' || hasStarted(match, now));
}

export function assertCanEditTeams(match) {
  if (!canEditTeams(match)) {
    throw new DomainError('match-started', `match ${match.id} has state ${match.state}`);
  }
}
