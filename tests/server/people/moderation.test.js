import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  createTestUser,
  createTestUsers,
  seedBlock,
  seedChat,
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
import { readFriendship } from '../../support/readFriendship.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';

const { callFunction, pushGateway } = setUpTestServer();
let sam;
let victor;

const reportPlayer = (fields, reporter = sam) =>
  callFunction('submitReport', reporter, { userId: victor.id, reason: 'spam', ...fields });
const readReports = () => readCollection('reports', { reportedId: victor.id });

async function seedReportedMessage() {
  const match = await seedMatch({ organiser: sam, joined: [victor] });
  await seedChat(match, [{ sender: victor, body: 'Buy cheap boots', clientId: 'message1' }]);
  return { matchId: match.id, messageId: 'message1' };
}

beforeEach(async () => {
  [sam, victor] = await createTestUsers(2);
});

describe('blockPlayer', () => {
  it('stores the block and ends the friendship with no push, also when repeated', async () => {
    await seedFriendship(victor, sam);
    await callFunction('blockPlayer', sam, { userId: victor.id });
    await callFunction('blockPlayer', sam, { userId: victor.id });
    expect(await readCollection('blocks', { ownerId: sam.id })).toMatchObject([
      { blockedId: victor.id },
    ]);
    expect(await readFriendship(sam, victor)).toBeNull();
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
    await Promise.all([seedBlock(sam, victor), seedBlock(victor, sam)]);
    await callFunction('unblockPlayer', sam, { userId: victor.id });
    expect(await readDocument(`blocks/${sam.id}_${victor.id}`)).toBeNull();
    expect(await readDocument(`blocks/${victor.id}_${sam.id}`)).not.toBeNull();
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
    await expectDomainError(
      reportPlayer(await seedReportedMessage(), outsider),
      'permission-denied',
    );
  });

  it('rejects a message that userId did not send', async () => {
    const otherPlayer = await createTestUser();
    const fields = { ...(await seedReportedMessage()), userId: otherPlayer.id };
    await expectDomainError(reportPlayer(fields), 'invalid-input', { field: 'userId' });
  });

  it("stores a report of a deleted player's message without its note", async () => {
    const messageIds = await seedReportedMessage();
    await getFirestore().doc(`profiles/${victor.id}`).delete();
    await reportPlayer({ ...messageIds, note: victor.displayName });
    expect(await readReports()).toMatchObject([{ ...messageIds, note: null }]);
  });
});

describe('operator commands', () => {
  const listPlayerReports = async () =>
    (await listReports()).filter(report => report.reported.userId === victor.id);

  it('lists an open report with the names and the message body', async () => {
    const messageIds = await seedReportedMessage();
    await reportPlayer(messageIds);
    expect(await listPlayerReports()).toMatchObject([
      {
        reporter: { displayName: sam.displayName },
        reported: { displayName: victor.displayName },
        message: { ...messageIds, body: 'Buy cheap boots' },
      },
    ]);
  });

  it('omits a resolved report', async () => {
    await reportPlayer();
    const [{ reportId }] = await listPlayerReports();
    await resolveReport(reportId);
    expect(await listPlayerReports()).toEqual([]);
  });

  it('removes a message', async () => {
    const { matchId, messageId } = await seedReportedMessage();
    await removeMessage(matchId, messageId);
    expect(await readCollection(`matches/${matchId}/messages`)).toEqual([]);
  });

  it('names the path of a message that does not exist', async () => {
    await expect(removeMessage('m1', 'x1')).rejects.toThrow('matches/m1/messages/x1');
  });

  it('disables sign-in and calls with a token already issued', async () => {
    await disableAccount(victor.id);
    expect(await getAuth().getUser(victor.id)).toMatchObject({ disabled: true });
    await expectDomainError(
      callFunction('sendFriendRequest', victor, { userId: sam.id }),
      'permission-denied',
    );
  });

  it('enables a disabled account', async () => {
    await disableAccount(victor.id);
    await enableAccount(victor.id);
    await callFunction('sendFriendRequest', victor, { userId: sam.id });
    expect(await getAuth().getUser(victor.id)).toMatchObject({ disabled: false });
  });
});
