import { getFirestore } from 'firebase-admin/firestore';
import { createTestUser } from '../../../dev/factories/index.js';
import { readDocument, updateDocument } from '../../support/database.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';
import {
  expectConsistentRoster,
  getIds,
  readMatch,
  readParticipation,
  seedRoster,
} from './rosterFixtures.js';

const { callFunction, clock, pushGateway } = setUpTestServer();

const acceptInvitation = (user, matchId) =>
  callFunction('respondToInvitation', user, { matchId, isAccepted: true });
const declineInvitation = (user, matchId) =>
  callFunction('respondToInvitation', user, { matchId, isAccepted: false });
const leaveMatch = (user, matchId) => callFunction('leaveMatch', user, { matchId });
const joinWaitlist = (user, matchId) => callFunction('joinWaitlist', user, { matchId });

describe('respondToInvitation', () => {
  it('joins once and notifies the organiser once when the call is repeated', async () => {
    const { matchId, organiser, invited } = await seedRoster({ joinedCount: 5, invitedCount: 1 });

    await acceptInvitation(invited[0], matchId);
    await acceptInvitation(invited[0], matchId);

    expect(await readParticipation(matchId, invited[0])).toMatchObject({
      status: 'joined',
      invitedById: organiser.id,
      respondedAt: clock.now(),
    });
    expect(pushGateway.sentPushes).toMatchObject([
      { userId: organiser.id, type: 'playerJoined', actorId: invited[0].id },
    ]);
    await expectConsistentRoster(matchId);
  });

  it('ends membership on a decline, which can be repeated', async () => {
    const { matchId, invited } = await seedRoster({ invitedCount: 1 });

    await declineInvitation(invited[0], matchId);
    await declineInvitation(invited[0], matchId);

    expect((await readParticipation(matchId, invited[0])).status).toBe('declined');
    await expectConsistentRoster(matchId);
  });

  it('rejects with match-full and keeps the invitation', async () => {
    const { matchId, invited } = await seedRoster({ joinedCount: 6, invitedCount: 1 });

    await expectDomainError(acceptInvitation(invited[0], matchId), 'match-full');
    expect((await readParticipation(matchId, invited[0])).status).toBe('invited');
  });

  it('rejects with match-started at startsAt', async () => {
    const { match, invited } = await seedRoster({ invitedCount: 1 });
    clock.setTime(match.startsAt);

    await expectDomainError(acceptInvitation(invited[0], match.id), 'match-started');
  });

  it('rejects with match-cancelled', async () => {
    const { matchId, invited } = await seedRoster({ invitedCount: 1, state: 'cancelled' });

    await expectDomainError(acceptInvitation(invited[0], matchId), 'match-cancelled');
  });

  it('rejects an acceptance after a decline', async () => {
    const { matchId, invited } = await seedRoster({ invitedCount: 1 });
    await declineInvitation(invited[0], matchId);

    await expectDomainError(acceptInvitation(invited[0], matchId), 'permission-denied');
  });

  it('rejects a decline by the organiser', async () => {
    const { matchId, organiser } = await seedRoster();

    await expectDomainError(declineInvitation(organiser, matchId), 'permission-denied');
  });

  it.each([acceptInvitation, declineInvitation])('%p rejects a revoked account', async respond => {
    const { matchId, invited } = await seedRoster({ invitedCount: 1 });
    await getFirestore().doc(`revokedAccounts/${invited[0].id}`).set({ reason: 'disabled' });

    await expectDomainError(respond(invited[0], matchId), 'permission-denied', {
      variant: 'account-revoked',
    });
  });

  it('rejects with not-found for an unknown matchId', async () => {
    await expectDomainError(acceptInvitation(await createTestUser(), 'unknown'), 'not-found');
  });
});

describe('leaveMatch', () => {
  it("deletes the caller's chat notification, which only opening the chat marks as read", async () => {
    const { matchId, joined } = await seedRoster();
    const path = `profiles/${joined[0].id}/notifications/chat_${matchId}`;
    await getFirestore().doc(path).set({ type: 'chatMessage', matchId, readAt: null });

    await leaveMatch(joined[0], matchId);

    expect(await readDocument(path)).toBeNull();
  });

  it('keeps the players whom the leaver brought', async () => {
    const { matchId, organiser, joined } = await seedRoster({ joinedCount: 3 });
    await updateDocument(`matches/${matchId}`, {
      [`inviterByUserId.${joined[1].id}`]: joined[0].id,
    });

    await leaveMatch(joined[0], matchId);

    expect(await readMatch(matchId)).toMatchObject({
      joinedIds: [organiser.id, joined[1].id],
      inviterByUserId: { [joined[1].id]: joined[0].id },
    });
  });

  it('promotes the first in line once when the call is repeated', async () => {
    const { matchId, organiser, joined, waitlisted } = await seedRoster({
      joinedCount: 6,
      waitlistedCount: 2,
    });

    await leaveMatch(joined[0], matchId);
    await leaveMatch(joined[0], matchId);

    expect((await readMatch(matchId)).waitlistIds).toEqual([waitlisted[1].id]);
    expect(pushGateway.sentPushes).toMatchObject([
      { userId: organiser.id, type: 'playerLeft', actorId: joined[0].id },
      { userId: organiser.id, type: 'playerJoined', actorId: waitlisted[0].id },
      { userId: waitlisted[0].id, type: 'waitlistPromoted' },
    ]);
    await expectConsistentRoster(matchId);
  });

  it('takes a player off the waiting list without a notification', async () => {
    const { matchId, waitlisted } = await seedRoster({ joinedCount: 6, waitlistedCount: 2 });

    await leaveMatch(waitlisted[0], matchId);

    expect((await readMatch(matchId)).waitlistIds).toEqual([waitlisted[1].id]);
    expect(pushGateway.sentPushes).toEqual([]);
  });

  it('rejects the organiser', async () => {
    const { matchId, organiser } = await seedRoster();

    await expectDomainError(leaveMatch(organiser, matchId), 'permission-denied', {
      variant: 'organiser-cannot-leave',
    });
  });

  it('rejects with match-started at startsAt', async () => {
    const { match, joined } = await seedRoster();
    clock.setTime(match.startsAt);

    await expectDomainError(leaveMatch(joined[0], match.id), 'match-started');
  });
});

describe('joinWaitlist', () => {
  it('queues in arrival order, which a repeated call keeps', async () => {
    const { matchId, invited } = await seedRoster({ joinedCount: 6, invitedCount: 2 });

    await joinWaitlist(invited[0], matchId);
    await joinWaitlist(invited[1], matchId);
    await joinWaitlist(invited[0], matchId);

    expect((await readMatch(matchId)).waitlistIds).toEqual(getIds(invited));
    await expectConsistentRoster(matchId);
  });

  it('joins the match when a place is open', async () => {
    const { matchId, invited } = await seedRoster({ invitedCount: 1 });

    await joinWaitlist(invited[0], matchId);

    expect((await readParticipation(matchId, invited[0])).status).toBe('joined');
    await expectConsistentRoster(matchId);
  });
});

it.each([acceptInvitation, declineInvitation, leaveMatch, joinWaitlist])(
  '%p rejects an outsider',
  async callAsUser => {
    const { matchId } = await seedRoster();

    await expectDomainError(callAsUser(await createTestUser(), matchId), 'permission-denied');
  },
);
