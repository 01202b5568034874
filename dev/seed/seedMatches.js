import { getFirestore } from 'firebase-admin/firestore';
import { createContext } from '../../functions/src/core/createContext.js';
import {
  addCalendarDays,
  AWARDS,
  formatTime,
  getAutomaticPlayedTime,
  getClosingTime,
  getCurrentBusinessDate,
  getPlannedSlots,
  MINUTE_MS,
} from '../../functions/src/domain/index.js';
import { advanceMatchState } from '../../functions/src/lifecycle/advanceMatchState.js';
import { seedMatch } from '../factories/index.js';
import { seedBallot } from '../factories/votes.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { createFakePushGateway } from '../fakes/createFakePushGateway.js';
import { SAMPLE_MATCHES } from './sampleMatches.js';

function toUsers(userIds) {
  return userIds.map(id => ({ id }));
}

function seedSampleMatch(sampleMatch, venues, now) {
  const { pitchId, dayOffset, time, organiserId, guestIdsByInviterId, ...otherFields } =
    sampleMatch;
  const { invitedIds = [], waitlistIds = [], ballots, ...fields } = otherFields;
  const { complex, pitch } = venues.find(venue => venue.pitch.id === pitchId);
  const businessDate = addCalendarDays(getCurrentBusinessDate(complex, now), dayOffset);
  const slot = getPlannedSlots({ complex, pitch, businessDate }).find(
    ({ startsAt }) => formatTime(startsAt, complex.timezone) === time,
  );
  const guestEntries = Object.entries(guestIdsByInviterId).flatMap(([inviterId, guestIds]) =>
    guestIds.map(guestId => [guestId, inviterId]),
  );
  return seedMatch({
    ...fields,
    complex,
    pitch: { ...pitch, pricePerSlot: slot.price },
    startsAt: slot.startsAt,
    organiser: { id: organiserId },
    joined: toUsers(guestEntries.map(([guestId]) => guestId)),
    invited: toUsers(invitedIds),
    waitlisted: toUsers(waitlistIds),
    inviterByUserId: Object.fromEntries([
      ...guestEntries,
      ...[...invitedIds, ...waitlistIds].map(userId => [userId, organiserId]),
    ]),
  });
}

async function seedBallots(match, ballots, firstVoteTime) {
  await Promise.all(
    Object.entries(ballots).map(([voterId, nomineeIds], ballotIndex) =>
      seedBallot({
        match,
        voter: { id: voterId },
        nomineeByAward: Object.fromEntries(
          AWARDS.map((award, index) => [award, { id: nomineeIds[index] }]),
        ),
        createdAt: firstVoteTime + ballotIndex * MINUTE_MS,
      }),
    ),
  );
  await getFirestore()
    .doc(`matches/${match.id}`)
    .update({ voterIds: Object.keys(ballots) });
}

/** Runs the real transitions at their due times, so that points, links and results agree. */
async function replayMatchHistory(match, ballots, now) {
  const advanceAt = time =>
    advanceMatchState(
      createContext({ clock: createFakeClock(time), pushGateway: createFakePushGateway() }),
      match.id,
    );
  const playedTime = getAutomaticPlayedTime(match);
  if (playedTime <= now) {
    await advanceAt(playedTime);
    await seedBallots(match, ballots, playedTime);
  }
  if (getClosingTime(match) <= now) {
    await advanceAt(getClosingTime(match));
  }
}

/** Writes the sample matches and returns them by id. */
export async function seedMatches(venues, now) {
  const matches = await Promise.all(
    SAMPLE_MATCHES.map(sampleMatch => seedSampleMatch(sampleMatch, venues, now)),
  );
  // One at a time: the matches share players, and overlapping transactions are slow in the emulator.
  for (const [index, match] of matches.entries()) {
    await replayMatchHistory(match, SAMPLE_MATCHES[index].ballots ?? {}, now);
  }
  return Object.fromEntries(matches.map(match => [match.id, match]));
}
