import { getFirestore } from 'firebase-admin/firestore';
import {
  createId,
  createTestUser,
  createTestUsers,
  seedBlock,
  seedFriendship,
} from '../../../dev/factories/index.js';
import { LIMITS } from '../../../functions/src/domain/index.js';
import { readFriendship } from '../../support/readFriendship.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';

const { callFunction, pushGateway } = setUpTestServer();
let sam;
let ines;

const sendRequest = (sender, recipient) =>
  callFunction('sendFriendRequest', sender, { userId: recipient.id });
const respondToRequest = (recipient, sender, isAccepted) =>
  callFunction('respondToFriendRequest', recipient, { userId: sender.id, isAccepted });

beforeEach(async () => {
  [sam, ines] = await createTestUsers(2);
});

describe('sendFriendRequest', () => {
  it('creates a pending friendship', async () => {
    await sendRequest(sam, ines);
    expect(await readFriendship(sam, ines)).toMatchObject({
      requesterId: sam.id,
      addresseeId: ines.id,
      memberIds: [sam.id, ines.id].sort(),
      status: 'pending',
    });
  });

  it('notifies the addressee once when repeated', async () => {
    await sendRequest(sam, ines);
    await sendRequest(sam, ines);
    expect(pushGateway.sentPushes).toEqual([
      { userId: ines.id, type: 'friendRequest', actorId: sam.id },
    ]);
  });

  it('makes a friendship of two simultaneous crossed requests', async () => {
    await Promise.all([sendRequest(sam, ines), sendRequest(ines, sam)]);
    expect(await readFriendship(sam, ines)).toMatchObject({ status: 'accepted' });
  });

  it('leaves an accepted friendship unchanged', async () => {
    await seedFriendship(sam, ines);
    await sendRequest(sam, ines);
    expect(await readFriendship(sam, ines)).toMatchObject({ status: 'accepted' });
  });

  it("rejects the caller's own userId", async () => {
    await expectDomainError(sendRequest(sam, sam), 'invalid-input', { field: 'userId' });
  });

  it('rejects a userId with no profile', async () => {
    const newUser = await createTestUser({ hasProfile: false });
    await expectDomainError(sendRequest(sam, newUser), 'not-found');
  });

  it('rejects a userId whose account is revoked', async () => {
    await getFirestore().doc(`revokedAccounts/${ines.id}`).set({ reason: 'deleted' });
    await expectDomainError(sendRequest(sam, ines), 'not-found');
  });

  it('accepts the 100th pending request and rejects the 101st', async () => {
    await Promise.all(
      Array.from({ length: LIMITS.maxPendingFriendRequests - 1 }, () =>
        seedFriendship(sam, { id: createId() }, { status: 'pending' }),
      ),
    );
    await sendRequest(sam, await createTestUser());
    await expectDomainError(sendRequest(sam, ines), 'rate-limited', { variant: 'friend-requests' });
  });

  it('succeeds with no write or push when the addressee blocks the caller', async () => {
    await seedBlock(ines, sam);
    await sendRequest(sam, ines);
    expect(await readFriendship(sam, ines)).toBeNull();
    expect(pushGateway.sentPushes).toEqual([]);
  });

  it('rejects when the caller blocks the addressee', async () => {
    await seedBlock(sam, ines);
    await expectDomainError(sendRequest(sam, ines), 'permission-denied', {
      variant: 'player-blocked',
    });
  });
});

describe('respondToFriendRequest', () => {
  beforeEach(() => seedFriendship(sam, ines, { status: 'pending' }));

  it('accepts, and notifies the requester once when repeated', async () => {
    await respondToRequest(ines, sam, true);
    await respondToRequest(ines, sam, true);
    expect(await readFriendship(sam, ines)).toMatchObject({ status: 'accepted' });
    expect(pushGateway.sentPushes).toEqual([
      { userId: sam.id, type: 'friendAdded', actorId: ines.id },
    ]);
  });

  it('declines with no push, also when repeated', async () => {
    await respondToRequest(ines, sam, false);
    await respondToRequest(ines, sam, false);
    expect(await readFriendship(sam, ines)).toBeNull();
    expect(pushGateway.sentPushes).toEqual([]);
  });

  it('keeps an accepted friendship when a decline arrives late', async () => {
    await respondToRequest(ines, sam, true);
    await respondToRequest(ines, sam, false);
    expect(await readFriendship(sam, ines)).toMatchObject({ status: 'accepted' });
  });

  it('rejects the requester accepting their own request', async () => {
    await expectDomainError(respondToRequest(sam, ines, true), 'permission-denied');
  });

  it('rejects accepting a withdrawn request', async () => {
    await callFunction('removeFriend', sam, { userId: ines.id });
    await expectDomainError(respondToRequest(ines, sam, true), 'not-found');
  });
});

describe('removeFriend', () => {
  it('lets the addressee end a friendship', async () => {
    await seedFriendship(sam, ines);
    await callFunction('removeFriend', ines, { userId: sam.id });
    expect(await readFriendship(sam, ines)).toBeNull();
  });
});
