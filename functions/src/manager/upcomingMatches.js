import { DomainError } from '../domain/index.js';

export function getUpcomingMatchesQuery(db, complexId) {
  return db
    .collection('matches')
    .where('complexId', '==', complexId)
    .where('state', '==', 'upcoming');
}

/** `variant` names the change that an upcoming match forbids. */
export async function assertNoMatches(transaction, matchesQuery, variant) {
  const [match] = (await transaction.get(matchesQuery.limit(1))).docs;
  if (match) {
    throw new DomainError('has-upcoming-bookings', `match ${match.id} is upcoming`, { variant });
  }
}

/** Rewrites the names that matches copy. Call it after the transaction's last other read. */
export async function updateMatchNames(transaction, matchesQuery, fields) {
  const matches = await transaction.get(matchesQuery.select());
  matches.forEach(match => transaction.update(match.ref, fields));
}
