import { seedDatabase } from '../../../dev/seed/index.js';
import { findInvariantViolations } from '../../../dev/simulation/invariants/index.js';
import { readDatabaseState } from '../../../dev/simulation/readDatabaseState.js';
import { TEST_ACCOUNTS } from '../../../dev/testAccounts.js';
import { canUseFreeGame, isVotingOpen } from '../../../functions/src/domain/index.js';
import { readDocument } from '../../support/database.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

// 00:30 on a Saturday in Montevideo, when the six-pitch complex is still on Friday's business date.
const SEED_TIME = Date.parse('2027-02-06T03:30Z');

const { functions, clock } = setUpTestServer();
let state;

beforeAll(async () => {
  await seedDatabase({ now: SEED_TIME });
  state = await readDatabaseState();
}, 120_000);

describe('seedDatabase', () => {
  it('satisfies every invariant', () => {
    expect(findInvariantViolations(state)).toEqual([]);
  });

  it('writes fewer than 5,000 slots', () => {
    expect(state.slots.length).toBeLessThan(5000);
  });

  it('gives every test account except newcomer a profile', () => {
    const profileIds = state.profiles.map(profile => profile.id);
    const accountIds = TEST_ACCOUNTS.map(account => account.id);
    expect(accountIds.filter(id => !profileIds.includes(id))).toEqual(['newcomer']);
  });

  it('gives sam a free game', async () => {
    const balance = await readDocument('loyaltyBalances/sam_arena');
    expect(canUseFreeGame(await readDocument('complexes/arena'), balance.points)).toBe(true);
  });

  it('gives sam one open vote', () => {
    const openMatches = state.matches.filter(
      match => match.joinedIds.includes('sam') && isVotingOpen(match, SEED_TIME),
    );
    expect(openMatches.map(match => match.id)).toEqual(['open-vote']);
  });

  it('leaves nothing for the scheduled jobs to change', async () => {
    clock.setTime(SEED_TIME);
    await functions.updateMatchStates.run({});
    await functions.generateSlots.run({});
    expect(await readDatabaseState()).toEqual(state);
  });
});

describe('findInvariantViolations', () => {
  const findMatch = ({ matches }, id) => matches.find(match => match.id === id);

  it.each([
    ['live booking count', ({ bookings }) => bookings.push({ ...bookings[0], id: 'second' })],
    ['overlaps', ({ slots }) => slots.push({ ...slots[0], id: 'second' })],
    ['exceeds maxPlayers', copy => findMatch(copy, 'full').joinedIds.push('sam')],
    ['invitedIds', copy => findMatch(copy, 'next').invitedIds.pop()],
    ['memberIds', copy => findMatch(copy, 'next').memberIds.pop()],
    ['is not in joinedIds', copy => findMatch(copy, 'next').joinedIds.shift()],
    ['has deleted user', copy => (copy.profiles = [])],
    ['booking status', ({ bookings }) => bookings.pop()],
    ['points', ({ loyaltyLedger }) => loyaltyLedger.pop()],
    ['matchesTogether', ({ communityLinks }) => communityLinks.pop()],
    ['playedMatchCount', ({ profiles }) => (profiles[0].playedMatchCount += 1)],
    ['awardCounts.boss', ({ profiles }) => (profiles[0].awardCounts.boss += 1)],
    ['exists 0 times', copy => (copy.acknowledgedMessageBodies = ['lost'])],
    ['was sent 2 times', copy => (copy.sentPushes = Array(2).fill({ type: 'resultsReady' }))],
  ])('reports "%s" for a corrupted state', (expectedText, corruptState) => {
    const copy = structuredClone(state);
    corruptState(copy);
    expect(findInvariantViolations(copy)).toContainEqual(expect.stringContaining(expectedText));
  });
});
