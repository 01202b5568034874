import express from 'express';
import { getFirestore } from 'firebase-admin/firestore';
import { parseRequiredSnapshot, parseSnapshot } from '../../../functions/src/core/documents.js';
import { getCalendarDate, MINUTE_MS } from '../../../functions/src/domain/index.js';
import { runScheduledJob } from '../../emulators/runScheduledJob.js';
import { MATCH_MOVES } from '../matchMoves.js';

const STATES = ['upcoming', 'played'];
const ROUNDING_MS = 5 * MINUTE_MS;

async function listOpenMatches(userId) {
  const snapshot = await getFirestore().collection('matches').where('state', 'in', STATES).get();
  return snapshot.docs
    .map(parseSnapshot)
    .filter(match => [...match.memberIds, match.managerId].includes(userId))
    .sort(
      (first, second) =>
        STATES.indexOf(first.state) - STATES.indexOf(second.state) ||
        first.startsAt - second.startsAt,
    );
}

/** Shifts the match's timestamps. Its slot stays where it was booked, so no slots overlap. */
async function moveMatch(matchId, move) {
  const reference = getFirestore().collection('matches').doc(matchId);
  const match = parseRequiredSnapshot(await reference.get());
  const shiftMs = Math.floor(Date.now() / ROUNDING_MS) * ROUNDING_MS - move.getTime(match);
  await reference.update({
    startsAt: new Date(match.startsAt + shiftMs),
    endsAt: new Date(match.endsAt + shiftMs),
    businessDate: getCalendarDate(match.startsAt + shiftMs, match.timezone),
  });
  await runScheduledJob('updateMatchStates');
}

/** The dev panel's API for listing matches and moving them in time. */
export function createMatchRouter() {
  const router = express.Router();
  router.get('/', async ({ query }, response) =>
    response.json(await listOpenMatches(query.userId)),
  );
  for (const move of MATCH_MOVES) {
    router.post(`/:matchId/${move.id}`, async (request, response) => {
      await moveMatch(request.params.matchId, move);
      response.json({});
    });
  }
  return router;
}
