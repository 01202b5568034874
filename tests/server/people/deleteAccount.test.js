import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { seedAppInvite } from '../../../dev/factories/appInvites.js';
import {
  createId,
  createTestUser,
  createTestUsers,
  getLocalTime,
  seedBlock,
  seedChat,
  seedCommunityLink,
  seedComplex,
  seedFriendship,
  seedLoyaltyPoints,
  seedMatch,
} from '../../../dev/factories/index.js';
import { MINUTE_MS } from '../../../functions/src/domain/index.js';
import { createInboxPushGateway } from '../../../functions/src/notifications/createInboxPushGateway.js';
import { readCollection, readDocument } from '../../support/database.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';

const { callFunction, clock, pushGateway } = setUpTestServer();
let player;
let first;
let second;

const deleteAccount = (user = player) => callFunction('deleteAccount', user);
const readMatch = match => readDocument(`matches/${match.id}`);

/** Returns the name of each collection with a document whose path or fields contain `text`. */
async function findCollectionsContaining(text) {
  const db = getFirestore();
  const topLevelNames = (await db.listCollections()).map(collection => collection.id);
  const snapshots = await Promise.all(
    [...topLevelNames, 'messages', 'notifications'].map(name => db.collectionGroup(name).get()),
  );
  const documents = snapshots
    .flatMap(({ docs }) => docs)
    .filter(document => JSON.stringify([document.ref.path, document.data()]).includes(text));
  return [...new Set(documents.map(document => document.ref.parent.id))].sort();
}

async function seedPersonalData() {
  await Promise.all([
    seedFriendship(player, first),
    seedFriendship(second, player, { status: 'pending' }),
    seedCommunityLink(player, first),
    seedBlock(player, await createTestUser()),
    seedBlock(await createTestUser(), player),
    seedAppInvite({ inviter: player }),
    seedLoyaltyPoints({ user: player, complex: await seedComplex(), points: 30 }),
    getFirestore().collection('profilePhotos').add({ ownerId: player.id }),
    createInboxPushGateway().send(player.id, { type: 'friendRequest', actorId: second.id }),
    expectDomainError(callFunction('getAppInvite', player, { code: 'ZZZZZZZZ' }), 'invite-invalid'),
  ]);
}

beforeEach(async () => {
  player = await createTestUser({ displayName: `Zoe ${createId()}` });
  [first, second] = await createTestUsers(2);
});

it('removes the Auth user and every personal document', async () => {
  await seedPersonalData();
  await deleteAccount();
  expect(await findCollectionsContaining(player.id)).toEqual(['revokedAccounts']);
  await expect(getAuth().getUser(player.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it("keeps messages and reports, and no document holds the player's name", async () => {
  const match = await seedMatch({ organiser: first, joined: [player], state: 'closed' });
  await seedChat(match, [{ sender: player, body: 'Good game' }]);
  const report = { reason: 'other', note: `Signed ${player.displayName}` };
  await callFunction('submitReport', first, { ...report, userId: player.id });
  await callFunction('submitReport', player, { ...report, userId: first.id });
  await deleteAccount();
  expect(await findCollectionsContaining(player.displayName)).toEqual([]);
  expect(await findCollectionsContaining(player.id)).toEqual(
    expect.arrayContaining(['messages', 'reports']),
  );
});

it('succeeds when repeated', async () => {
  await deleteAccount();
  await expect(deleteAccount()).resolves.toBeUndefined();
});

it('completes a deletion that was interrupted after the revocation', async () => {
  await seedPersonalData();
  await getFirestore().doc(`revokedAccounts/${player.id}`).set({ reason: 'deleted' });
  await deleteAccount();
  expect(await findCollectionsContaining(player.id)).toEqual(['revokedAccounts']);
});

it('prevents a token already issued from recreating the profile', async () => {
  await deleteAccount();
  await expectDomainError(
    callFunction('saveProfile', player, { displayName: 'Zoe Again' }),
    'permission-denied',
  );
});

it('rejects a disabled account', async () => {
  await getFirestore().doc(`revokedAccounts/${player.id}`).set({ reason: 'disabled' });
  await expectDomainError(deleteAccount(), 'permission-denied');
  expect(await readDocument(`profiles/${player.id}`)).not.toBeNull();
});

it.each(['joined', 'invited', 'waitlisted'])('leaves an upcoming match when %s', async status => {
  const match = await seedMatch({ organiser: first, [status]: [player] });
  await deleteAccount();
  expect((await readMatch(match)).memberIds).toEqual([first.id]);
});

it('gives the freed place to the first waitlisted player', async () => {
  const joined = [player, ...(await createTestUsers(4))];
  const match = await seedMatch({ organiser: first, joined, waitlisted: [second], maxPlayers: 6 });
  await deleteAccount();
  expect((await readMatch(match)).joinedIds).toContain(second.id);
});

it('hands an organised match to its earliest joiner', async () => {
  const match = await seedMatch({ organiser: player, joined: [first, second] });
  await deleteAccount();
  expect(await readMatch(match)).toMatchObject({ organiserId: first.id, state: 'upcoming' });
});

it('cancels an organised match that nobody else joined, and frees its slot', async () => {
  const match = await seedMatch({ organiser: player, invited: [first] });
  await deleteAccount();
  expect(await readMatch(match)).toMatchObject({ state: 'cancelled' });
  expect(await readDocument(`slots/${match.slotId}`)).toMatchObject({ status: 'free' });
});

it('leaves no loyalty record when a handed-over free game is cancelled later', async () => {
  const match = await seedMatch({ organiser: player, joined: [first], usedFreeGame: true });
  await deleteAccount();
  await callFunction('cancelMatch', first, { matchId: match.id });
  expect(await readCollection('loyaltyBalances', { userId: player.id })).toEqual([]);
});

it('computes the results of a vote that waited only for the player', async () => {
  const match = await seedMatch({
    organiser: first,
    joined: [second, player],
    state: 'played',
    startsAt: getLocalTime(-1, 19),
    voterIds: [first.id, second.id],
  });
  await deleteAccount();
  expect(await readMatch(match)).toMatchObject({ resultsComputedAt: clock.now() });
});

describe('of a manager', () => {
  let complex;

  beforeEach(async () => {
    complex = await seedComplex({ managerId: player.id });
  });

  it('unlists the complexes', async () => {
    await deleteAccount();
    expect(await readDocument(`complexes/${complex.id}`)).toMatchObject({ isListed: false });
  });

  it('cancels upcoming matches and notifies their players', async () => {
    const match = await seedMatch({ organiser: first, complex });
    await deleteAccount();
    expect(await readMatch(match)).toMatchObject({ state: 'cancelled' });
    expect(pushGateway.sentPushes).toMatchObject([{ userId: first.id, type: 'matchCancelled' }]);
  });

  it('lets a match in progress finish', async () => {
    const match = await seedMatch({ organiser: first, complex, startsAt: clock.now() - MINUTE_MS });
    await deleteAccount();
    expect(await readMatch(match)).toMatchObject({ state: 'upcoming' });
  });
});
