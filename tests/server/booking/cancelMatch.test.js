import { getFirestore } from 'firebase-admin/firestore';
import {
  createId,
  createTestUser,
  createTestUsers,
  seedCommunityLink,
  seedComplex,
  seedLoyaltyPoints,
  seedMatch,
} from '../../../dev/factories/index.js';
import { HOUR_MS } from '../../../functions/src/domain/index.js';
import { readCollection, readDocument, updateDocument } from '../../support/database.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';

const { callFunction, clock, functions, pushGateway } = setUpTestServer();
let manager;
let organiser;
let guests;
let complex;
let match;

function cancelAs(user, cancellationReason) {
  return callFunction('cancelMatch', user, { matchId: match.id, cancellationReason });
}

function readMatch() {
  return readDocument(`matches/${match.id}`);
}

async function readPoints(user) {
  return (await readDocument(`loyaltyBalances/${user.id}_${complex.id}`))?.points;
}

beforeEach(async () => {
  manager = await createTestUser({ role: 'manager' });
  [organiser, ...guests] = await createTestUsers(4);
  complex = await seedComplex({ managerId: manager.id, isPartner: true });
  const [joined, invited, waitlisted] = guests.map(guest => [guest]);
  match = await seedMatch({ organiser, joined, invited, waitlisted, complex });
});

describe('by the organiser', () => {
  it('cancels the match and booking and frees the slot exactly 24 hours before', async () => {
    clock.setTime(match.startsAt - 24 * HOUR_MS);
    await cancelAs(organiser);
    expect(await readMatch()).toMatchObject({ state: 'cancelled', isNoShow: false });
    expect((await readDocument(`bookings/${match.id}`)).status).toBe('cancelled');
    expect((await readDocument(`slots/${match.slotId}`)).status).toBe('free');
  });

  it('rejects with cancellation-closed one millisecond later', async () => {
    clock.setTime(match.startsAt - 24 * HOUR_MS + 1);
    await expectDomainError(cancelAs(organiser), 'cancellation-closed');
  });

  it('notifies joined, invited and waitlisted players once', async () => {
    await cancelAs(organiser);
    await cancelAs(organiser);
    expect(pushGateway.sentPushes).toMatchObject(
      guests.map(({ id }) => ({ userId: id, type: 'matchCancelled', matchId: match.id })),
    );
  });

  it('leaves a later booking of the slot alone when the call is repeated', async () => {
    await cancelAs(organiser);
    const input = { matchId: createId(), slotId: match.slotId, expectedPrice: 80, maxPlayers: 10 };
    await callFunction('bookSlot', guests[0], input);
    await cancelAs(organiser);
    expect((await readDocument(`slots/${match.slotId}`)).status).toBe('booked');
  });
});

it.each([
  ['a joined player', () => guests[0]],
  ["another complex's manager", () => createTestUser({ role: 'manager' })],
  [
    'a manager whose role was revoked',
    () => updateDocument(`profiles/${manager.id}`, { role: 'player' }).then(() => manager),
  ],
])('rejects %s with permission-denied', async (_, getUser) => {
  await expectDomainError(cancelAs(await getUser(), 'Rain'), 'permission-denied');
});

describe('the released slot', () => {
  it('takes the current price', async () => {
    await updateDocument(`pitches/${match.pitchId}`, { pricePerSlot: 95 });
    await cancelAs(organiser);
    expect((await readDocument(`slots/${match.slotId}`)).price).toBe(95);
  });

  it('is blocked during a closure', async () => {
    const { businessDate } = match;
    const closure = { id: 'c1', startDate: businessDate, endDate: businessDate, pitchIds: [] };
    await updateDocument(`complexes/${complex.id}`, { closures: [closure] });
    await cancelAs(organiser);
    expect((await readDocument(`slots/${match.slotId}`)).status).toBe('blocked');
  });

  it('is replaced by the slots of the current hours', async () => {
    await updateDocument(`complexes/${complex.id}`, { 'slotTemplate.slotDurationMinutes': 30 });
    await cancelAs(organiser);
    const slots = await readCollection('slots', {
      pitchId: match.pitchId,
      startsAt: new Date(match.startsAt),
    });
    expect(slots).toMatchObject([{ status: 'free', endsAt: match.startsAt + HOUR_MS / 2 }]);
  });
});

describe('by the manager', () => {
  it('stores the reason after the cutoff', async () => {
    clock.setTime(match.startsAt - 1);
    await cancelAs(manager, 'Flooded pitch');
    expect(await readMatch()).toMatchObject({
      cancellationReason: 'Flooded pitch',
      isNoShow: false,
    });
  });

  it.each([undefined, '  ', 'x'.repeat(201)])('rejects cancellationReason %j', async reason => {
    await expectDomainError(cancelAs(manager, reason), 'invalid-input', {
      field: 'cancellationReason',
    });
  });

  it('records a no-show from the start time', async () => {
    clock.setTime(match.startsAt);
    await cancelAs(manager, 'Nobody came');
    expect(await readMatch()).toMatchObject({ state: 'cancelled', isNoShow: true });
  });

  it('rejects a no-show after Mark played', async () => {
    clock.setTime(match.startsAt);
    await callFunction('markMatchPlayed', manager, { matchId: match.id });
    await expectDomainError(cancelAs(manager, 'Nobody came'), 'cancellation-closed');
  });
});

describe('a free game', () => {
  beforeEach(async () => {
    await seedLoyaltyPoints({ user: organiser, complex, points: 5 });
    match = await seedMatch({ organiser, complex, usedFreeGame: true });
  });

  it('is refunded once, to bookedById', async () => {
    await updateDocument(`matches/${match.id}`, { organiserId: guests[0].id });
    await cancelAs(guests[0]);
    await cancelAs(guests[0]);
    expect([await readPoints(organiser), await readPoints(guests[0])]).toEqual([55, undefined]);
  });

  it('is not refunded after a no-show', async () => {
    clock.setTime(match.startsAt);
    await cancelAs(manager, 'Nobody came');
    expect(await readPoints(organiser)).toBe(5);
  });

  it('is not refunded to a deleted account', async () => {
    await getFirestore().doc(`revokedAccounts/${organiser.id}`).set({ reason: 'deleted' });
    await cancelAs(manager, 'Flooded pitch');
    expect(await readCollection('loyaltyLedger', { matchId: match.id })).toEqual([]);
  });
});

describe('a no-show after the job marked the match played', () => {
  beforeEach(async () => {
    clock.setTime(match.endsAt + HOUR_MS);
    await functions.updateMatchStates.run({});
  });

  it('takes the points back, never below zero', async () => {
    await updateDocument(`loyaltyBalances/${organiser.id}_${complex.id}`, { points: 4 });
    await cancelAs(manager, 'Nobody came');
    const entries = await readCollection('loyaltyLedger', { matchId: match.id, reason: 'noShow' });
    expect(Object.fromEntries(entries.map(({ userId, delta }) => [userId, delta]))).toEqual({
      [organiser.id]: -4,
      [guests[0].id]: -10,
    });
    expect([await readPoints(organiser), await readPoints(guests[0])]).toEqual([0, 0]);
  });

  it('takes back playedMatchCount and awardCounts', async () => {
    await updateDocument(`matches/${match.id}`, { winnerByAward: { boss: organiser.id } });
    await updateDocument(`profiles/${organiser.id}`, { 'awardCounts.boss': 3 });
    await cancelAs(manager, 'Nobody came');
    expect(await readDocument(`profiles/${organiser.id}`)).toMatchObject({
      playedMatchCount: 0,
      awardCounts: { boss: 2 },
    });
  });

  it.each([
    [1, undefined],
    [3, 2],
  ])('changes matchesTogether from %s to %s', async (matchesTogether, expected) => {
    await seedCommunityLink(organiser, guests[0], { matchesTogether });
    await cancelAs(manager, 'Nobody came');
    const link = await readDocument(`communityLinks/${organiser.id}_${guests[0].id}`);
    expect(link?.matchesTogether).toBe(expected);
  });

  it('does not notify a deleted account', async () => {
    await callFunction('deleteAccount', guests[0]);
    await cancelAs(manager, 'Nobody came');
    const pushes = pushGateway.sentPushes.filter(({ type }) => type === 'matchCancelled');
    expect(pushes).toMatchObject([{ userId: organiser.id }]);
  });

  it('writes no ledger entry for an account that is being deleted', async () => {
    await getFirestore().doc(`revokedAccounts/${guests[0].id}`).set({ reason: 'deleted' });
    await cancelAs(manager, 'Nobody came');
    const entries = await readCollection('loyaltyLedger', { matchId: match.id, reason: 'noShow' });
    expect(entries).toMatchObject([{ userId: organiser.id }]);
  });

  it('is refused from the closing time', async () => {
    clock.setTime(match.endsAt + 72 * HOUR_MS);
    await expectDomainError(cancelAs(manager, 'Nobody came'), 'cancellation-closed');
  });
});
