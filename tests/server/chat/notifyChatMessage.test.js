import { getFirestore } from 'firebase-admin/firestore';
import { createId, createTestUsers, seedBlock, seedMatch } from '../../../dev/factories/index.js';
import { createChatFunctions } from '../../../functions/src/chat/index.js';
import { createInboxPushGateway } from '../../../functions/src/notifications/createInboxPushGateway.js';
import { readCollection, updateDocument } from '../../support/database.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const { clock } = setUpTestServer();
const { notifyChatMessage } = createChatFunctions({ pushGateway: createInboxPushGateway(), clock });
const SENT_AT = Date.parse('2027-02-09T12:00Z');
let sender, recipient, thirdPlayer, invitee, match;

beforeEach(async () => {
  [sender, recipient, thirdPlayer, invitee] = await createTestUsers(4);
  match = await seedMatch({
    organiser: sender,
    joined: [recipient, thirdPlayer],
    invited: [invitee],
  });
});

async function createMessageEvent(user, sentAt = SENT_AT) {
  const clientId = createId();
  const reference = getFirestore().doc(`matches/${match.id}/messages/${clientId}`);
  await reference.set({
    matchId: match.id,
    clientId,
    senderId: user.id,
    body: 'Who has the bibs?',
    sentAt: new Date(sentAt),
  });
  return { data: await reference.get(), params: { matchId: match.id, clientId } };
}

async function deliverMessage(user, sentAt) {
  await notifyChatMessage.run(await createMessageEvent(user, sentAt));
}

function readInbox(user) {
  return readCollection(`profiles/${user.id}/notifications`);
}

function markRead(user) {
  return updateDocument(`profiles/${user.id}/notifications/chat_${match.id}`, {
    readAt: new Date(),
  });
}

it('notifies another joined player under chat_{matchId}', async () => {
  await deliverMessage(sender);
  expect(await readInbox(recipient)).toMatchObject([
    {
      id: `chat_${match.id}`,
      type: 'chatMessage',
      actorId: sender.id,
      matchId: match.id,
      sentAt: SENT_AT,
      readAt: null,
    },
  ]);
});

it('notifies neither the sender nor an invited player', async () => {
  await deliverMessage(sender);
  expect([...(await readInbox(sender)), ...(await readInbox(invitee))]).toEqual([]);
});

it('replaces a read notification with one unread notification for a later message', async () => {
  await deliverMessage(sender);
  await markRead(recipient);
  await deliverMessage(thirdPlayer, SENT_AT + 1);
  expect(await readInbox(recipient)).toMatchObject([{ actorId: thirdPlayer.id, readAt: null }]);
});

it('changes nothing when the event is delivered twice', async () => {
  const event = await createMessageEvent(sender);
  await notifyChatMessage.run(event);
  await markRead(recipient);
  const inbox = await readInbox(recipient);
  await notifyChatMessage.run(event);
  expect(await readInbox(recipient)).toEqual(inbox);
});

it('applies a late event only to players with no newer notification', async () => {
  await deliverMessage(sender, SENT_AT + 1);
  await deliverMessage(thirdPlayer, SENT_AT);
  expect(await readInbox(recipient)).toMatchObject([{ actorId: sender.id }]);
  expect(await readInbox(sender)).toMatchObject([{ actorId: thirdPlayer.id }]);
});

it('skips only the player who blocks the sender', async () => {
  await seedBlock(recipient, sender);
  await deliverMessage(sender);
  expect(await readInbox(recipient)).toEqual([]);
  expect(await readInbox(thirdPlayer)).toHaveLength(1);
});

it('writes nothing under a deleted profile', async () => {
  await getFirestore().doc(`profiles/${recipient.id}`).delete();
  await deliverMessage(sender);
  expect(await readInbox(recipient)).toEqual([]);
});
