import { getFirestore } from 'firebase-admin/firestore';
import { parseSnapshot } from '../../functions/src/core/documents.js';
import { getBookableDates, hasStarted } from '../../functions/src/domain/index.js';
import { COMPLEX_ID, readPlayerIds } from './seedSimulation.js';

async function readDocuments(query) {
  return (await query.get()).docs.map(parseSnapshot);
}

/**
 * Reads what a client would have on screen and picks the documents that the next step acts on.
 * The actions of an overlap share them, which makes those actions collide. Any of `match`,
 * `startedMatch`, `slot` and `invite` can be undefined.
 */
export async function readActionTargets(random, now) {
  const db = getFirestore();
  const complex = parseSnapshot(await db.doc(`complexes/${COMPLEX_ID}`).get());
  const businessDate = random.pickItem(getBookableDates(complex, now).slice(0, 3));
  const [playerIds, matches, slots, invites] = await Promise.all([
    readPlayerIds(),
    readDocuments(db.collection('matches').where('state', 'in', ['upcoming', 'played'])),
    readDocuments(db.collection('slots').where('businessDate', '==', businessDate)),
    readDocuments(db.collection('appInvites').where('expiresAt', '>', new Date(now))),
  ]);
  const futureMatches = matches
    .filter(match => !hasStarted(match, now))
    .sort((first, second) => first.startsAt - second.startsAt);
  // Most activity goes to the next two matches, so that they fill up.
  const candidates = random.drawBoolean(0.75) ? futureMatches.slice(0, 2) : matches;
  const startedMatches = matches.filter(match => hasStarted(match, now));
  return {
    complex,
    businessDate,
    playerIds,
    slots,
    invite: random.pickItem(invites),
    slot: random.pickItem(slots),
    match: random.pickItem(candidates),
    startedMatch: random.pickItem(startedMatches),
  };
}
