import { getFirestore } from 'firebase-admin/firestore';
import {
  createId,
  createTestUser,
  createTestUsers,
  getLocalTime,
  seedBookableSlot,
  seedLoyaltyPoints,
  seedMatch,
  seedSlot,
} from '../../../dev/factories/index.js';
import { readCollection, readDocument, updateDocument } from '../../support/database.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';

const { callFunction, clock } = setUpTestServer();
let player;
let complex;
let pitch;
let slot;

function bookSlot(fields = {}, user = player) {
  const input = { matchId: createId(), slotId: slot.id, expectedPrice: 80, maxPlayers: 10 };
  return callFunction('bookSlot', user, { ...input, ...fields });
}

function seedSlotOnDay(dayOffset) {
  return seedSlot({ complex, pitch, startsAt: getLocalTime(dayOffset, 12) });
}

async function listOutcomes(calls) {
  const results = await Promise.allSettled(calls);
  return results.map(({ reason: error }) => (error ? error.details?.reason : 'booked')).sort();
}

async function readPoints() {
  return (await readDocument(`loyaltyBalances/${player.id}_${complex.id}`)).points;
}

beforeEach(async () => {
  player = await createTestUser();
  ({ complex, pitch, slot } = await seedBookableSlot({ isPartner: true }));
});

afterEach(() => jest.restoreAllMocks());

it('writes the slot, booking, match and participation', async () => {
  const { matchId } = await bookSlot({ title: '  Tuesday   Five ', maxPlayers: 12 });
  const expectedMatch = await seedMatch({
    organiser: player,
    complex,
    pitch: { ...pitch, id: 'p2' },
  });

  expect(await readDocument(`slots/${slot.id}`)).toEqual({ ...slot, status: 'booked' });
  expect(await readDocument(`matches/${matchId}`)).toEqual({
    ...expectedMatch,
    id: matchId,
    bookingId: matchId,
    pitchId: pitch.id,
    slotId: slot.id,
    title: 'Tuesday Five',
    maxPlayers: 12,
  });
  expect(await readDocument(`bookings/${matchId}`)).toEqual({
    ...(await readDocument(`bookings/${expectedMatch.id}`)),
    id: matchId,
    slotId: slot.id,
    createdAt: clock.now(),
  });
  expect(await readDocument(`participations/${matchId}_${player.id}`)).toMatchObject({
    status: 'joined',
    invitedById: null,
  });
});

it('returns the existing match when the call is repeated', async () => {
  const { matchId } = await bookSlot();
  expect(await bookSlot({ matchId })).toEqual({ matchId });
  expect(await readCollection('bookings', { slotId: slot.id })).toHaveLength(1);
});

it('books once when the same call arrives twice at the same time', async () => {
  const matchId = createId();
  const results = await Promise.all([bookSlot({ matchId }), bookSlot({ matchId })]);
  expect(results).toEqual([{ matchId }, { matchId }]);
});

it.each([
  ['not-found', reference => reference.delete(), {}],
  ['slot-unavailable', reference => reference.update({ status: 'blocked' }), {}],
  ['price-changed', reference => reference.update({ price: 90 }), { price: 90 }],
])('rejects with %s when the slot changes before the commit', async (reason, change, details) => {
  const db = getFirestore();
  const runTransaction = db.runTransaction.bind(db);
  jest.spyOn(db, 'runTransaction').mockImplementationOnce(callback =>
    runTransaction(async transaction => {
      await callback(transaction);
      await change(db.doc(`slots/${slot.id}`));
    }),
  );
  await expectDomainError(bookSlot(), reason, details);
  expect(await readCollection('bookings', { slotId: slot.id })).toEqual([]);
});

it("rejects a matchId of another player's booking", async () => {
  const { matchId } = await bookSlot();
  await expectDomainError(bookSlot({ matchId }, await createTestUser()), 'permission-denied');
});

it('rejects a caller with no profile', async () => {
  const user = await createTestUser({ hasProfile: false });
  await expectDomainError(bookSlot({}, user), 'permission-denied');
});

it('rejects a caller whose account is revoked', async () => {
  await getFirestore().doc(`revokedAccounts/${player.id}`).set({ reason: 'disabled' });
  await expectDomainError(bookSlot(), 'permission-denied');
});

it('gives one of 200 simultaneous players the slot and the others slot-unavailable', async () => {
  const users = await createTestUsers(200);
  const outcomes = await listOutcomes(users.map(user => bookSlot({}, user)));
  expect(outcomes).toEqual(['booked', ...Array(199).fill('slot-unavailable')]);
});

it.each([
  ['the slot is blocked', () => [`slots/${slot.id}`, { status: 'blocked' }]],
  ['the pitch is inactive', () => [`pitches/${pitch.id}`, { active: false }]],
  ['the complex is unlisted', () => [`complexes/${complex.id}`, { isListed: false }]],
])('rejects with slot-unavailable when %s', async (_, getUpdate) => {
  await updateDocument(...getUpdate());
  await expectDomainError(bookSlot(), 'slot-unavailable');
});

it('rejects with not-found when the slot does not exist', async () => {
  await expectDomainError(bookSlot({ slotId: 'unknown' }), 'not-found');
});

it('rejects with slot-started when now equals startsAt', async () => {
  clock.setTime(slot.startsAt);
  await expectDomainError(bookSlot(), 'slot-started');
});

it('books the 14th business date but not the 15th', async () => {
  const [lastSlot, laterSlot] = await Promise.all([13, 14].map(seedSlotOnDay));
  await bookSlot({ slotId: lastSlot.id });
  await expectDomainError(bookSlot({ slotId: laterSlot.id }), 'slot-unavailable');
});

it('rejects with price-changed and the current price', async () => {
  await expectDomainError(bookSlot({ expectedPrice: 79.99 }), 'price-changed', { price: 80 });
});

it.each([
  ['maxPlayers', 5],
  ['maxPlayers', 15],
  ['maxPlayers', '10'],
  ['title', 'x'.repeat(61)],
  ['title', 7],
  ['expectedPrice', undefined],
  ['expectedPrice', '80'],
  ['slotId', 'a/b'],
  ['matchId', undefined],
  ['useFreeGame', 'true'],
  ['replayOfMatchId', 'a/b'],
])('rejects %s %j as invalid-input and writes nothing', async (field, value) => {
  await expectDomainError(bookSlot({ [field]: value }), 'invalid-input', { field });
  expect(await readDocument(`slots/${slot.id}`)).toEqual(slot);
});

describe('booking limit', () => {
  let matches;

  beforeEach(async () => {
    matches = await Promise.all(
      [4, 5, 6, 7, 8].map(dayOffset =>
        seedMatch({ organiser: player, complex, pitch, startsAt: getLocalTime(dayOffset, 12) }),
      ),
    );
  });

  it('lets only one of two simultaneous calls take the sixth booking', async () => {
    const otherSlot = await seedSlotOnDay(9);
    const outcomes = await listOutcomes([bookSlot(), bookSlot({ slotId: otherSlot.id })]);
    expect(outcomes).toEqual(['booked', 'booking-limit-exceeded']);
  });

  it('counts a booking that was handed over', async () => {
    await bookSlot({ slotId: (await seedSlotOnDay(9)).id });
    await updateDocument(`bookings/${matches[0].id}`, { organiserId: 'other' });
    await expectDomainError(bookSlot(), 'booking-limit-exceeded');
  });

  it('counts neither cancelled bookings nor those at other complexes', async () => {
    await seedMatch({ organiser: player });
    await seedMatch({ organiser: player, complex, state: 'cancelled' });
    await expect(bookSlot()).resolves.toHaveProperty('matchId');
  });
});

describe('free game', () => {
  it('deducts pointsForFreeGame once and makes the booking free', async () => {
    await seedLoyaltyPoints({ user: player, complex, points: 110 });
    const { matchId } = await bookSlot({ useFreeGame: true });
    await bookSlot({ matchId, useFreeGame: true });

    expect(await readPoints()).toBe(60);
    expect(await readDocument(`bookings/${matchId}`)).toMatchObject({
      usedFreeGame: true,
      pointsSpent: 50,
      price: 0,
    });
  });

  it('rejects with insufficient-points below pointsForFreeGame', async () => {
    await seedLoyaltyPoints({ user: player, complex, points: 49 });
    await expectDomainError(bookSlot({ useFreeGame: true }), 'insufficient-points');
  });

  it('rejects with insufficient-points while the complex is not a partner', async () => {
    await seedLoyaltyPoints({ user: player, complex, points: 50 });
    await updateDocument(`complexes/${complex.id}`, { isPartner: false });
    await expectDomainError(bookSlot({ useFreeGame: true }), 'insufficient-points');
  });

  it('lets only one of two simultaneous bookings spend the points', async () => {
    await seedLoyaltyPoints({ user: player, complex, points: 50 });
    const slotIds = [slot.id, (await seedSlotOnDay(5)).id];
    const outcomes = await listOutcomes(
      slotIds.map(slotId => bookSlot({ slotId, useFreeGame: true })),
    );
    expect(outcomes).toEqual(['booked', 'insufficient-points']);
    expect(await readPoints()).toBe(0);
  });
});

describe('replayOfMatchId', () => {
  it('is stored for a former player', async () => {
    const organiser = await createTestUser();
    const { id } = await seedMatch({ organiser, joined: [player], state: 'played' });
    const { matchId } = await bookSlot({ replayOfMatchId: id });
    expect((await readDocument(`matches/${matchId}`)).replayOfMatchId).toBe(id);
  });

  it('is refused for a player who was only invited', async () => {
    const organiser = await createTestUser();
    const { id } = await seedMatch({ organiser, invited: [player], state: 'played' });
    await expectDomainError(bookSlot({ replayOfMatchId: id }), 'permission-denied');
  });
});
