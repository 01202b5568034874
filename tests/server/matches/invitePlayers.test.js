import { getFirestore } from 'firebase-admin/firestore';
import {
  createId,
  createTestUser,
  createTestUsers,
  seedBlock,
  seedCommunityLink,
  seedFriendship,
} from '../../../dev/factories/index.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';
import {
  expectConsistentRoster,
  getIds,
  readMatch,
  readParticipation,
  seedRoster,
} from './rosterFixtures.js';

const { callFunction, clock, pushGateway } = setUpTestServer();

function invitePlayers(inviter, matchId, users) {
  return callFunction('invitePlayers', inviter, { matchId, userIds: getIds(users) });
}

async function createFriend(user) {
  const friend = await createTestUser();
  await seedFriendship(user, friend);
  return friend;
}

it('invites a friend and a community member, and notifies each once', async () => {
  const { matchId, organiser } = await seedRoster();
  const friend = await createFriend(organiser);
  const member = await createTestUser();
  await seedCommunityLink(organiser, member);

  await invitePlayers(organiser, matchId, [friend, member, friend]);
  await invitePlayers(organiser, matchId, [friend, member]);

  expect((await readMatch(matchId)).invitedIds).toEqual([friend.id, member.id]);
  expect(pushGateway.sentPushes).toMatchObject([
    { userId: friend.id, type: 'invitation', actorId: organiser.id, matchId },
    { userId: member.id, type: 'invitation', actorId: organiser.id, matchId },
  ]);
  await expectConsistentRoster(matchId);
});

it('records a joined player as the inviter of their friend', async () => {
  const { matchId, joined } = await seedRoster();
  const friend = await createFriend(joined[0]);

  await invitePlayers(joined[0], matchId, [friend]);

  expect(await readParticipation(matchId, friend)).toMatchObject({
    status: 'invited',
    invitedById: joined[0].id,
    respondedAt: null,
  });
});

it('keeps the first inviter when a player who declined is invited again', async () => {
  const { matchId, organiser, joined, invited } = await seedRoster({ invitedCount: 1 });
  await seedFriendship(joined[0], invited[0]);
  await callFunction('respondToInvitation', invited[0], { matchId, isAccepted: false });

  await invitePlayers(joined[0], matchId, invited);

  expect(await readParticipation(matchId, invited[0])).toMatchObject({
    status: 'invited',
    invitedById: organiser.id,
  });
});

it('gives no inviter to a former organiser who is invited back', async () => {
  const { matchId, organiser, joined } = await seedRoster();
  await seedFriendship(organiser, joined[0]);
  await callFunction('transferOrganiser', organiser, { matchId, userId: joined[0].id });
  await callFunction('leaveMatch', organiser, { matchId });

  await invitePlayers(joined[0], matchId, [organiser]);

  expect(await readParticipation(matchId, organiser)).toMatchObject({
    status: 'invited',
    invitedById: null,
  });
});

it('rejects the whole call when one player has only a pending friend request', async () => {
  const { matchId, organiser } = await seedRoster();
  const friend = await createFriend(organiser);
  const addressee = await createTestUser();
  await seedFriendship(organiser, addressee, { status: 'pending' });

  await expectDomainError(
    invitePlayers(organiser, matchId, [friend, addressee]),
    'permission-denied',
    { variant: 'not-connected' },
  );
  expect((await readMatch(matchId)).invitedIds).toEqual([]);
});

it('rejects an outsider and an invited player as inviters', async () => {
  const { matchId, invited } = await seedRoster({ invitedCount: 1 });

  for (const inviter of [await createTestUser(), invited[0]]) {
    await expectDomainError(
      invitePlayers(inviter, matchId, [await createFriend(inviter)]),
      'permission-denied',
    );
  }
});

it('skips community members blocked in either direction, and revoked accounts', async () => {
  const { matchId, organiser } = await seedRoster();
  const friend = await createFriend(organiser);
  const [blocked, blocker, revoked] = await createTestUsers(3);
  await Promise.all([blocked, blocker].map(member => seedCommunityLink(organiser, member)));
  await seedBlock(organiser, blocked);
  await seedBlock(blocker, organiser);
  await getFirestore().doc(`revokedAccounts/${revoked.id}`).set({ reason: 'deleted' });

  await invitePlayers(organiser, matchId, [friend, blocked, blocker, revoked]);

  expect((await readMatch(matchId)).invitedIds).toEqual([friend.id]);
});

it('rejects a former friend who blocks the inviter like any other former friend', async () => {
  const { matchId, organiser } = await seedRoster();
  const blocker = await createFriend(organiser);
  await callFunction('blockPlayer', blocker, { userId: organiser.id });

  await expectDomainError(invitePlayers(organiser, matchId, [blocker]), 'permission-denied', {
    variant: 'not-connected',
  });
});

it('lets only the organiser invite a removed player', async () => {
  const { matchId, organiser, joined } = await seedRoster({ joinedCount: 3 });
  const [player, removed] = joined;
  await Promise.all([seedFriendship(player, removed), seedFriendship(organiser, removed)]);
  await callFunction('removePlayer', organiser, { matchId, userId: removed.id });

  await expectDomainError(invitePlayers(player, matchId, [removed]), 'permission-denied', {
    variant: 'player-removed',
  });
  await invitePlayers(organiser, matchId, [removed]);

  expect((await readParticipation(matchId, removed)).status).toBe('invited');
});

it('accepts the 100th open invitation and rejects the 101st', async () => {
  const invited = Array.from({ length: 99 }, () => ({ id: createId() }));
  const { matchId, organiser } = await seedRoster({ invited });

  await invitePlayers(organiser, matchId, [await createFriend(organiser)]);

  await expectDomainError(
    invitePlayers(organiser, matchId, [await createFriend(organiser)]),
    'invalid-input',
    { field: 'userIds', fieldMessage: expect.stringContaining('100') },
  );
});

it.each([
  ['51 ids', Array.from({ length: 51 }, createId)],
  ['no id', []],
  ['a path', ['a/b']],
  ['a string', 'abc'],
])('rejects userIds with %s', async (_, userIds) => {
  const { matchId, organiser } = await seedRoster();

  await expectDomainError(
    callFunction('invitePlayers', organiser, { matchId, userIds }),
    'invalid-input',
    { field: 'userIds' },
  );
});

it('rejects with match-started at startsAt', async () => {
  const { match, organiser } = await seedRoster();
  clock.setTime(match.startsAt);

  await expectDomainError(
    invitePlayers(organiser, match.id, [await createFriend(organiser)]),
    'match-started',
  );
});
