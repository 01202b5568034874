import { seedAppInvite } from '../../../dev/factories/appInvites.js';
import {
  createId,
  createTestUser,
  createTestUsers,
  seedBlock,
  seedFriendship,
  seedMatch,
} from '../../../dev/factories/index.js';
import { DAY_MS, HOUR_MS, LIMITS } from '../../../functions/src/domain/index.js';
import { readDocument } from '../../support/database.js';
import { readFriendship } from '../../support/readFriendship.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';

const { callFunction, clock, pushGateway } = setUpTestServer();
const UNKNOWN_CODE = 'ZZZZZZZZ';
let inviter;
let guest;

const createIds = count => Array.from({ length: count }, createId);
const createCode = async (match, user = inviter) =>
  (await callFunction('createAppInvite', user, match && { matchId: match.id })).code;
const previewCode = (code, user = guest) => callFunction('getAppInvite', user, { code });
const acceptCode = (code, user = guest) => callFunction('acceptAppInvite', user, { code });

beforeEach(async () => {
  [inviter, guest] = await createTestUsers(2);
});

describe('createAppInvite', () => {
  it('returns a Crockford base 32 code and the URL of its page', async () => {
    const { code, url } = await callFunction('createAppInvite', inviter);
    expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{8}$/);
    expect(url).toMatch(new RegExp(`/getInvitePage\\?code=${code}$`));
  });

  it('reuses a code for 30 days, then replaces it', async () => {
    const code = await createCode();
    clock.setTime(clock.now() + 30 * DAY_MS - 1);
    expect(await createCode()).toBe(code);
    clock.setTime(clock.now() + 1);
    expect(await createCode()).not.toBe(code);
  });

  it('replaces a used-up code', async () => {
    const code = await seedAppInvite({ inviter, acceptedIds: createIds(50) });
    expect(await createCode()).not.toBe(code);
  });

  it('gives a match its own code, which expires at startsAt', async () => {
    const match = await seedMatch({ organiser: inviter });
    await createCode();
    expect(await readDocument(`appInvites/${await createCode(match)}`)).toMatchObject({
      matchId: match.id,
      expiresAt: match.startsAt,
    });
  });

  it('rejects a match code for a player who is only invited', async () => {
    const match = await seedMatch({ organiser: inviter, invited: [guest] });
    await expectDomainError(createCode(match, guest), 'permission-denied');
  });

  it('rejects a match code after the start', async () => {
    const match = await seedMatch({ organiser: inviter });
    clock.setTime(match.startsAt);
    await expectDomainError(createCode(match), 'match-started');
  });
});

describe('getAppInvite', () => {
  it('describes the inviter and the match without accepting', async () => {
    const match = await seedMatch({ organiser: inviter });
    expect(await previewCode(await createCode(match))).toMatchObject({
      inviter: { id: inviter.id, displayName: inviter.displayName },
      match: { id: match.id, startsAt: match.startsAt, remainingCapacity: 9 },
    });
    expect(await readFriendship(inviter, guest)).toBeNull();
  });

  it.each([undefined, 12345678, 'ABC', 'a/b', 'A'.repeat(10_000)])(
    'rejects malformed code %# as invalid-input',
    async code => {
      await expectDomainError(previewCode(code), 'invalid-input', { field: 'code' });
    },
  );
});

describe('acceptAppInvite', () => {
  it('makes a friendship from a pasted link', async () => {
    const { url } = await callFunction('createAppInvite', inviter);
    expect(await acceptCode(url)).toEqual({ inviterId: inviter.id, matchId: null });
    expect(await readFriendship(inviter, guest)).toMatchObject({ status: 'accepted' });
  });

  it('accepts a pending friend request', async () => {
    await seedFriendship(guest, inviter, { status: 'pending' });
    await acceptCode(await createCode());
    expect(await readFriendship(inviter, guest)).toMatchObject({ status: 'accepted' });
  });

  it('keeps the first user in acceptedById and counts each user once', async () => {
    const [code, secondGuest] = await Promise.all([createCode(), createTestUser()]);
    await acceptCode(code);
    await acceptCode(code, secondGuest);
    await acceptCode(code);
    expect(await readDocument(`appInvites/${code}`)).toMatchObject({
      acceptedById: guest.id,
      acceptedIds: [guest.id, secondGuest.id],
    });
    expect(pushGateway.sentPushes).toHaveLength(2);
  });

  it('invites the guest to the match, brought by the inviter', async () => {
    const match = await seedMatch({ organiser: await createTestUser(), joined: [inviter] });
    expect(await acceptCode(await createCode(match))).toMatchObject({ matchId: match.id });
    expect(await readDocument(`participations/${match.id}_${guest.id}`)).toMatchObject({
      status: 'invited',
      invitedById: inviter.id,
    });
  });

  it('leaves a joined guest joined', async () => {
    const match = await seedMatch({ organiser: inviter, joined: [guest] });
    expect(await acceptCode(await createCode(match))).toMatchObject({ matchId: match.id });
    expect(await readDocument(`matches/${match.id}`)).toMatchObject({ invitedIds: [] });
  });

  it('only makes a friendship once the inviter has left the match', async () => {
    const match = await seedMatch({ organiser: await createTestUser(), joined: [inviter] });
    const code = await createCode(match);
    await callFunction('leaveMatch', inviter, { matchId: match.id });
    expect(await acceptCode(code)).toEqual({ inviterId: inviter.id, matchId: null });
  });

  it('only makes a friendship once the match is cancelled', async () => {
    const match = await seedMatch({ organiser: inviter, state: 'cancelled' });
    expect(await acceptCode(await seedAppInvite({ inviter, match }))).toMatchObject({
      matchId: null,
    });
  });

  it("does not bring back a removed player, even with the organiser's code", async () => {
    const match = await seedMatch({ organiser: inviter, joined: [guest] });
    await callFunction('removePlayer', inviter, { matchId: match.id, userId: guest.id });
    expect(await acceptCode(await createCode(match))).toMatchObject({ matchId: null });
    expect((await readDocument(`matches/${match.id}`)).memberIds).toEqual([inviter.id]);
  });

  it('changes nothing when the match has 100 open invitations', async () => {
    const invitedIds = createIds(LIMITS.maxOpenInvitations);
    const match = await seedMatch({ organiser: inviter, invitedIds });
    await expect(acceptCode(await createCode(match))).rejects.toHaveProperty('details.reason');
    expect(await readFriendship(inviter, guest)).toBeNull();
  });

  it('accepts the 50th user, again when repeated, and rejects the 51st', async () => {
    const code = await seedAppInvite({ inviter, acceptedIds: createIds(49) });
    await acceptCode(code);
    await acceptCode(code);
    await expectDomainError(acceptCode(code, await createTestUser()), 'invite-invalid', {
      variant: 'used-up',
    });
  });

  it('rejects a match code from the start of the match', async () => {
    const match = await seedMatch({ organiser: inviter });
    const code = await createCode(match);
    clock.setTime(match.startsAt);
    await expectDomainError(acceptCode(code), 'invite-invalid', { variant: 'expired' });
  });

  it("rejects the inviter's own code", async () => {
    await expectDomainError(acceptCode(await createCode(), inviter), 'invite-invalid', {
      variant: 'own-code',
    });
  });

  it.each([
    ['inviter', () => seedBlock(inviter, guest)],
    ['guest', () => seedBlock(guest, inviter)],
  ])('answers as for an unknown code when the %s blocks the other', async (_, seedOneBlock) => {
    await seedOneBlock();
    const code = await createCode();
    await expect(acceptCode(code)).rejects.toMatchObject({
      message: `code ${code} does not exist`,
      details: { reason: 'invite-invalid' },
    });
  });
});

describe('wrong-code limit', () => {
  async function sendWrongCodes(count) {
    for (let index = 0; index < count; index += 1) {
      const sendCode = index % 2 === 0 ? previewCode : acceptCode;
      await expectDomainError(sendCode(UNKNOWN_CODE), 'invite-invalid');
    }
  }

  it('accepts a valid code after 9 wrong codes', async () => {
    await sendWrongCodes(9);
    expect(await acceptCode(await createCode())).toMatchObject({ inviterId: inviter.id });
  });

  it('rejects even a valid code after 10 wrong codes', async () => {
    await sendWrongCodes(10);
    await expectDomainError(previewCode(await createCode()), 'rate-limited', {
      variant: 'invite-codes',
    });
  });

  it('forgets wrong codes after an hour', async () => {
    await sendWrongCodes(10);
    clock.setTime(clock.now() + HOUR_MS);
    expect(await acceptCode(await createCode())).toMatchObject({ inviterId: inviter.id });
  });

  it('answers only one of two simultaneous guesses at the limit', async () => {
    await sendWrongCodes(9);
    const results = await Promise.allSettled([previewCode(UNKNOWN_CODE), acceptCode(UNKNOWN_CODE)]);
    expect(results.map(({ reason: error }) => error.details.reason).sort()).toEqual([
      'invite-invalid',
      'rate-limited',
    ]);
  });
});
