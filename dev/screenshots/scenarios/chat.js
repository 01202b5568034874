import { getFirestore } from 'firebase-admin/firestore';
import { DAY_MS, MINUTE_MS } from '../../../functions/src/domain/index.js';
import { createTestUser, seedMatch } from '../factories.js';
import { createNumberedMessages, seedChat } from '../../factories/messages.js';

async function seedConversation(getMessages, displayName = 'Ines Moreau') {
  const [account, ines, theo] = await Promise.all(
    ['Sam Okafor', displayName, 'Theo Grant'].map(name => createTestUser({ displayName: name })),
  );
  const match = await seedMatch({
    organiser: account,
    joined: [ines, theo],
    title: 'Tuesday Night Five',
  });
  const messages = getMessages({ account, ines, theo }).map(([sender, body, ageMs]) => ({
    sender,
    body,
    sentAt: Date.now() - ageMs,
  }));
  await seedChat(match, messages);
  return { account, match };
}

function openChat({ navigate, data }) {
  return navigate('MatchDetail', { matchId: data.match.id, tab: 'chat' });
}

function getInput(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export default [
  {
    name: 'conversation',
    setUp: () =>
      seedConversation(({ account, ines, theo }) => [
        [account, 'Booked. Who is in?', DAY_MS],
        [ines, "I'm bringing Noah. He says he's a keeper.", 23 * MINUTE_MS],
        [theo, 'They all say that.', 21 * MINUTE_MS],
        [theo, 'Parking: example.com/arena', 21 * MINUTE_MS - 1],
        [account, 'Who has the bibs?', 14 * MINUTE_MS],
        [ines, 'Me. Washed, for once.', 12 * MINUTE_MS],
      ]),
    async steps({ page, data, navigate, capture, goOffline, goOnline }) {
      await openChat({ navigate, data });
      await page.getByText('Theo Grant').last().waitFor();
      await capture();
      await page.getByText('Me. Washed, for once.').click({ delay: 800 });
      await page.getByRole('button', { name: 'Copy' }).waitFor();
      await capture('actions');
      await page.getByRole('button', { name: 'Close' }).click();
      await goOffline();
      await getInput(page).fill('In the tunnel, there in ten');
      await page.getByRole('button', { name: 'Send' }).click();
      await capture('offline');
      await getFirestore().doc(`matches/${data.match.id}`).update({ state: 'cancelled' });
      await goOnline();
      await page.getByText('Not sent', { exact: true }).waitFor();
      await page.getByText("A chat message couldn't be sent.").waitFor({ state: 'hidden' });
      await capture('not-sent');
      await page.getByText('In the tunnel, there in ten').last().click();
      await page.getByRole('button', { name: 'Delete' }).waitFor();
      await capture('not-sent-actions');
      await page.getByRole('button', { name: 'Close' }).click();
      await page.getByRole('button', { name: 'Back' }).click();
      await capture('not-sent-home');
    },
  },
  {
    name: 'extreme',
    setUp: () =>
      seedConversation(
        ({ account, ines }) => [
          [account, 'Who brings the ball this week? '.repeat(12), 3 * MINUTE_MS],
          [ines, `https://example.com/${'directions'.repeat(8)}`, 2 * MINUTE_MS],
          [ines, '<b>Goal</b>', MINUTE_MS],
        ],
        'Maximiliana Wolfeschlegelstein',
      ),
    async steps({ page, data, navigate, capture, scaleText }) {
      await openChat({ navigate, data });
      await page.getByText('Maximiliana Wolfeschlegelstein').last().waitFor();
      await getInput(page).fill('One more thing. '.repeat(64));
      await capture('too-long');
      await getInput(page).fill('');
      await scaleText(2);
      await capture('large-text');
    },
  },
  {
    name: 'older-messages',
    async setUp() {
      const account = await createTestUser();
      const match = await seedMatch({ organiser: account });
      await seedChat(match, createNumberedMessages(account, 1, 60));
      return { account, match };
    },
    async steps({ page, data, navigate }) {
      await openChat({ navigate, data });
      await page.getByText('Message 60').waitFor();
      for (const number of [46, 30, 12, 1]) {
        await page.getByText(`Message ${number}`, { exact: true }).scrollIntoViewIfNeeded();
      }
      await page.getByRole('button', { name: 'Go to the latest message' }).waitFor();
    },
  },
  {
    name: 'empty',
    setUp: () => seedConversation(() => []),
    async steps({ page, data, navigate, capture, failReads, clearFaults }) {
      await failReads('messages');
      await openChat({ navigate, data });
      await page.getByText("Couldn't load this").waitFor();
      await capture('error');
      await clearFaults();
      await page.getByRole('button', { name: 'Retry' }).click();
      await page.getByText('No messages yet').waitFor();
      await capture();
    },
  },
  {
    name: 'loading',
    setUp: () => seedConversation(() => []),
    async steps({ page, data, navigate, capture, holdReads, goOffline }) {
      await holdReads('messages');
      await openChat({ navigate, data });
      await getInput(page).waitFor();
      await capture();
      await goOffline();
      await page.getByText('Not available offline').last().waitFor();
      await capture('offline');
    },
  },
];
