import { getFirestore } from 'firebase-admin/firestore';
import {
  createTestUser,
  createTestUsers,
  seedComplex,
  seedLoyaltyPoints,
  seedMatch,
} from '../../../dev/factories/index.js';
import { HOUR_MS } from '../../../functions/src/domain/index.js';
import { readCollection, readDocument, updateDocument } from '../../support/database.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';

const { callFunction, clock, pushGateway } = setUpTestServer();
let manager, complex, players;

beforeEach(async () => {
  [manager, players] = await Promise.all([createTestUser({ role: 'manager' }), createTestUsers(3)]);
  complex = await seedComplex({ managerId: manager.id, isPartner: true });
});

function seedStartedMatch(fields) {
  const [organiser, ...joined] = players;
  return seedMatch({ complex, organiser, joined, startsAt: clock.now(), ...fields });
}

function markPlayed(match, user = manager) {
  return callFunction('markMatchPlayed', user, { matchId: match.id });
}

function getRecipientIds(type) {
  return pushGateway.sentPushes.filter(push => push.type === type).map(push => push.userId);
}

function readBalance(user) {
  return readDocument(`loyaltyBalances/${user.id}_${complex.id}`);
}

describe('rights and timing', () => {
  it('marks the match and its booking played exactly at startsAt', async () => {
    const match = await seedStartedMatch();
    await markPlayed(match);
    expect(await readDocument(`matches/${match.id}`)).toMatchObject({
      state: 'played',
      markedPlayedById: manager.id,
    });
    expect(await readDocument(`bookings/${match.id}`)).toMatchObject({ status: 'played' });
  });

  it('rejects with match-not-started one millisecond before startsAt', async () => {
    const match = await seedStartedMatch({ startsAt: clock.now() + 1 });
    await expectDomainError(markPlayed(match), 'match-not-started');
  });

  it('rejects with match-cancelled for a cancelled match', async () => {
    const match = await seedStartedMatch({ state: 'cancelled' });
    await expectDomainError(markPlayed(match), 'match-cancelled');
  });

  it('rejects with not-found for an unknown matchId', async () => {
    await expectDomainError(markPlayed({ id: 'unknown' }), 'not-found');
  });

  it('rejects the organiser', async () => {
    await expectDomainError(markPlayed(await seedStartedMatch(), players[0]), 'permission-denied');
  });

  it("rejects another complex's manager", async () => {
    const otherManager = await createTestUser({ role: 'manager' });
    const match = await seedStartedMatch();
    await expectDomainError(markPlayed(match, otherManager), 'permission-denied');
  });

  it('rejects a manager whose role was revoked', async () => {
    await updateDocument(`profiles/${manager.id}`, { role: 'player' });
    await expectDomainError(markPlayed(await seedStartedMatch()), 'permission-denied');
  });
});

describe('players', () => {
  it('links each pair in both directions', async () => {
    const match = await seedStartedMatch();
    await markPlayed(match);
    for (const owner of players) {
      const links = await readCollection('communityLinks', { ownerId: owner.id });
      const expectedIds = match.joinedIds.filter(userId => userId !== owner.id);
      expect(links.map(link => link.memberId).sort()).toEqual(expectedIds.sort());
    }
  });

  it('adds a second match to matchesTogether and playedMatchCount', async () => {
    await markPlayed(await seedStartedMatch({ startsAt: clock.now() - HOUR_MS }));
    await markPlayed(await seedStartedMatch());
    expect(await readDocument(`communityLinks/${players[0].id}_${players[1].id}`)).toMatchObject({
      matchesTogether: 2,
      lastPlayedAt: clock.now(),
    });
    expect(await readDocument(`profiles/${players[0].id}`)).toMatchObject({ playedMatchCount: 2 });
  });

  it('changes nothing on a repeated call', async () => {
    const match = await seedStartedMatch();
    await markPlayed(match);
    await markPlayed(match);
    expect(await readDocument(`profiles/${players[0].id}`)).toMatchObject({ playedMatchCount: 1 });
    expect(await readBalance(players[0])).toMatchObject({ points: 10 });
    expect(getRecipientIds('votingOpened')).toEqual(match.joinedIds);
  });

  it('lets invitations and the waiting list lapse without a credit', async () => {
    const [organiser, invitee, waitlistedPlayer] = players;
    const match = await seedStartedMatch({
      joined: [],
      invited: [invitee],
      waitlisted: [waitlistedPlayer],
    });
    await markPlayed(match);
    expect(await readDocument(`matches/${match.id}`)).toMatchObject({
      invitedIds: [],
      waitlistIds: [],
      memberIds: [organiser.id],
    });
    expect(await readCollection('participations', { matchId: match.id })).toHaveLength(1);
    expect(await readCollection('loyaltyLedger', { matchId: match.id })).toHaveLength(1);
  });

  it('does not announce a vote to a player who played alone', async () => {
    await markPlayed(await seedStartedMatch({ joined: [] }));
    expect(getRecipientIds('votingOpened')).toEqual([]);
  });

  it.each([
    ['a deleted account', ({ id }) => getFirestore().doc(`profiles/${id}`).delete()],
    [
      'an account whose deletion is in progress',
      ({ id }) => getFirestore().doc(`revokedAccounts/${id}`).set({ reason: 'deleted' }),
    ],
  ])('writes nothing for %s', async (_, deleteAccount) => {
    const match = await seedStartedMatch();
    const deletedPlayer = players[2];
    await deleteAccount(deletedPlayer);
    const previousProfile = await readDocument(`profiles/${deletedPlayer.id}`);
    await markPlayed(match);
    expect(await readDocument(`profiles/${deletedPlayer.id}`)).toEqual(previousProfile);
    expect(await readCollection('communityLinks', { ownerId: deletedPlayer.id })).toEqual([]);
    expect(await readCollection('communityLinks', { memberId: deletedPlayer.id })).toEqual([]);
    expect(await readBalance(deletedPlayer)).toBeNull();
    expect(getRecipientIds('votingOpened')).toEqual([players[0].id, players[1].id]);
  });
});

describe('points', () => {
  it('writes a ledger entry of pointsPerMatch, also for a free game', async () => {
    const match = await seedStartedMatch({ usedFreeGame: true });
    await markPlayed(match);
    expect(await readDocument(`loyaltyLedger/${match.id}_${players[0].id}_match`)).toMatchObject({
      userId: players[0].id,
      complexId: complex.id,
      matchId: match.id,
      reason: 'match',
      delta: 10,
    });
  });

  it('keeps the balance and credits nothing while the complex is not a partner', async () => {
    await seedLoyaltyPoints({ user: players[0], complex, points: 30 });
    await updateDocument(`complexes/${complex.id}`, { isPartner: false });
    await markPlayed(await seedStartedMatch());
    expect(await readCollection('loyaltyBalances', { complexId: complex.id })).toMatchObject([
      { userId: players[0].id, points: 30 },
    ]);
  });

  it('notifies only the players who reach a further free game', async () => {
    const previousPoints = [40, 50, 95];
    await Promise.all(
      players.map((user, index) =>
        seedLoyaltyPoints({ user, complex, points: previousPoints[index] }),
      ),
    );
    await markPlayed(await seedStartedMatch());
    expect(getRecipientIds('freeGameEarned')).toEqual([players[0].id, players[2].id]);
  });

  it('keeps the balance equal to its ledger when two matches are credited at once', async () => {
    const matches = [await seedStartedMatch(), await seedStartedMatch()];
    await Promise.all(matches.map(match => markPlayed(match)));
    const entries = await readCollection('loyaltyLedger', { userId: players[0].id });
    expect(entries.map(entry => entry.delta)).toEqual([10, 10]);
    expect(await readBalance(players[0])).toMatchObject({ points: 20 });
  });
});
