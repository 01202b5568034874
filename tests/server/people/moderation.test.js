import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  createTestUser,
  createTestUsers,
  seedBlock,
  seedFriendship,
  seedMatch,
} from '../../../dev/factories/index.js';
import {
  disableAccount,
  enableAccount,
  listReports,
  removeMessage,
  resolveReport,
} from '../../../scripts/moderation/moderationCommands.js';
import { readCollection, readDocument } from '../../support/database.js';
import { readFriendship, seedChatMessage } from '../../support/people.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';

const { callFunction, pushGateway } = setUpTestServer();
let sam;
let troll;

const reportPlayer = (fields, reporter = sam) =>
  callFunction('submitReport', reporter, { userId: troll.id, reason: 'spam', ...fields });
const readReports = () => readCollection('reports', { reportedId: troll.id });

async function seedTrollMessage() {
  const match = await seedMatch({ organiser: sam, joined: [troll] });
  const message = await seedChatMessage({ match, sender: troll, body: 'Buy cheap boots' });
  return { matchId: match.id, messageId: message.id };
}

beforeEach(async () => {
  [sam, troll] = await createTestUsers(2);
});

describe('blockPlayer', () => {
  it('stores the block and ends the friendship with no push, also when repeated', async () => {
    await seedFriendship(troll, sam);
    await callFunction('blockPlayer', sam, { userId: troll.id });
    await callFunction('blockPlayer', sam, { userId: troll.id });
    expect(await readCollection('blocks', { ownerId: sam.id })).toMatchObject([
      { blockedId: troll.id },
    ]);
    expect(await readFriendship(sam, troll)).toBeNull();
    expect(pushGateway.sentPushes).toEqual([]);
  });

  it("rejects the caller's own userId", async () => {
    await expectDomainError(callFunction('blockPlayer', sam, { userId: sam.id }), 'invalid-input');
  });

  it('rejects an unknown userId', async () => {
    await expectDomainError(callFunction('blockPlayer', sam, { userId: 'unknown' }), 'not-found');
  });
});

describe('unblockPlayer', () => {
  it("removes the caller's block and keeps the other player's", async () => {
    await Promise.all([seedBlock(sam, troll), seedBlock(troll, sam)]);
    await callFunction('unblockPlayer', sam, { userId: troll.id });
    expect(await readDocument(`blocks/${sam.id}_${troll.id}`)).toBeNull();
    expect(await readDocument(`blocks/${troll.id}_${sam.id}`)).not.toBeNull();
  });
});

describe('submitReport', () => {
  it('stores one report when repeated', async () => {
    await reportPlayer({ note: '  Sends   adverts ' });
    await reportPlayer({ note: '  Sends   adverts ' });
    expect(await readReports()).toMatchObject([
      { reporterId: sam.id, reason: 'spam', note: 'Sends adverts', status: 'open' },
    ]);
  });

  it.each([
    ['reason', { reason: 'boring' }],
    ['note', { note: 'a'.repeat(201) }],
    ['note', { reason: 'other', note: '  ' }],
    ['matchId', { messageId: 'message1' }],
    ['messageId', { matchId: 'match1', messageId: 'a/b' }],
  ])('rejects an invalid %s', async (field, fields) => {
    await expectDomainError(reportPlayer(fields), 'invalid-input', { field });
  });

  it('rejects a message report from outside the match', async () => {
    const outsider = await createTestUser();
    await expectDomainError(reportPlayer(await seedTrollMessage(), outsider), 'permission-denied');
  });

  it('rejects a message that userId did not send', async () => {
    const otherPlayer = await createTestUser();
    const fields = { ...(await seedTrollMessage()), userId: otherPlayer.id };
    await expectDomainError(reportPlayer(fields), 'invalid-input', { field: 'userId' });
  });

  it("stores a report of a deleted player's message without its note", async () => {
    const messageIds = await seedTrollMessage();
    await getFirestore().doc(`profiles/${troll.id}`).delete();
    await reportPlayer({ ...messageIds, note: troll.displayName });
    expect(await readReports()).toMatchObject([{ ...messageIds, note: null }]);
  });
});

describe('operator commands', () => {
  const listTrollReports = async () =>
    (await listReports()).filter(report => report.reported.userId === troll.id);

  it('lists an open report with the names and the message body', async () => {
    const messageIds = await seedTrollMessage();
    await reportPlayer(messageIds);
    expect(await listTrollReports()).toMatchObject([
      {
        reporter: { displayName: sam.displayName },
        reported: { displayName: troll.displayName },
        message: { ...messageIds, body: 'Buy cheap boots' },
      },
    ]);
  });

  it('omits a resolved report', async () => {
    await reportPlayer();
    const [{ reportId }] = await listTrollReports();
    await resolveReport(reportId);
    expect(await listTrollReports()).toEqual([]);
  });

  it('removes a message', async () => {
    const { matchId, messageId } = await seedTrollMessage();
    await removeMessage(matchId, messageId);
    expect(await readCollection(`matches/${matchId}/messages`)).toEqual([]);
  });

  it('names the path of a message that does not exist', async () => {
    await expect(removeMessage('m1', 'x1')).rejects.toThrow('matches/m1/messages/x1');
  });

  it('disables sign-in and calls with a token already issued', async () => {
    await disableAccount(troll.id);
    expect(await getAuth().getUser(troll.id)).toMatchObject({ disabled: true });
    await expectDomainError(
      callFunction('sendFriendRequest', troll, { userId: sam.id }),
      'permission-denied',
    );
  });

  it('enables a disabled account', async () => {
    await disableAccount(troll.id);
    await enableAccount(troll.id);
    await callFunction('sendFriendRequest', troll, { userId: sam.id });
    expect(await getAuth().getUser(troll.id)).toMatchObject({ disabled: false });
  });
});
