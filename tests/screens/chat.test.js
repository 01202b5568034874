import { fireEvent, waitFor } from '@testing-library/react-native';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createId, seedMatch } from '../../dev/factories/index.js';
import { createNumberedMessages, seedChat } from '../../dev/factories/messages.js';
import { openChat, seedChatMatch, sendMessage } from '../support/chat.js';
import { createTestClient } from '../support/createTestClient.js';
import { readCollection, updateDocument } from '../support/database.js';
import { renderApp } from '../support/renderApp.js';

let sam, ines, match;

beforeEach(async () => {
  ({ sam, ines, match } = await seedChatMatch());
});

async function renderChat(serviceOverrides) {
  const app = await renderApp(sam, serviceOverrides);
  await openChat(app, match);
  return app;
}

async function renderChatWithMessage(body) {
  await seedChat(match, [{ sender: ines, body, sentAt: Date.parse('2026-02-09T19:00Z') }]);
  const app = await renderChat();
  return { app, bubble: await app.findByLabelText(`Ines Moreau, 20:00: ${body}`) };
}

describe('a received message', () => {
  it('opens its web link', async () => {
    const { app } = await renderChatWithMessage('Park here: example.com/parking.');
    await app.press('example.com/parking');
    expect(app.services.links.openedUrls).toEqual(['https://example.com/parking']);
  });

  it('is copied after a long press', async () => {
    const { app, bubble } = await renderChatWithMessage('Gate code 4821');
    fireEvent(bubble, 'longPress');
    await app.press('Copy');
    expect(app.services.clipboard.copiedTexts).toEqual(['Gate code 4821']);
  });

  it('is hidden once its sender is blocked', async () => {
    const { app, bubble } = await renderChatWithMessage('You play like a cone');
    fireEvent(bubble, 'longPress');
    await app.press(/^Block/);
    await app.findByText('Block Ines Moreau?');
    await app.press('Block');
    expect(await app.findByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('the input', () => {
  it('keeps a draft per match across a restart', async () => {
    const otherMatch = await seedMatch({ organiser: sam });
    let app = await renderChat();
    await app.type('Message', 'Half a thought');
    app = await app.restart();
    await openChat(app, otherMatch);
    expect(await app.findByLabelText('Message')).toHaveDisplayValue('');
    await openChat(app, match);
    expect(await app.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('counts near the limit, and refuses 1,001 characters without losing them', async () => {
    const app = await renderChat();
    await app.type('Message', 'a'.repeat(1000));
    expect(app.getByText('1000 / 1000')).toBeOnTheScreen();
    expect(app.getByLabelText('Send')).toBeEnabled();
    await app.type('Message', 'a'.repeat(1001));
    expect(app.getByText('Too long to send · 1001 / 1000')).toBeOnTheScreen();
    expect(app.getByLabelText('Send')).toBeDisabled();
  });
});

it('marks a rejected message as not sent, keeps its text and sends the next one', async () => {
  const otherMatch = await seedMatch({ organiser: sam });
  const app = await renderChat();
  await app.findByText('No messages yet');
  app.setConnected(false);
  await sendMessage(app, 'See you there');
  await openChat(app, otherMatch);
  await sendMessage(app, 'Still on?');
  await openChat(app, match);
  await updateDocument(`matches/${match.id}`, { state: 'cancelled' });

  app.setConnected(true);

  expect(await app.findByLabelText('You, Not sent: See you there')).toBeOnTheScreen();
  expect(await app.findByText(/chat is read-only/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readCollection(`matches/${otherMatch.id}/messages`)).toHaveLength(1),
  );
});

describe('a message that was not sent', () => {
  let app;

  // Rules refuse the writes of a revoked account.
  beforeEach(async () => {
    await getFirestore().doc(`revokedAccounts/${sam.id}`).set({ reason: 'disabled' });
    app = await renderChat();
    await app.findByText('No messages yet');
    await sendMessage(app, 'See you there');
    await app.press('You, Not sent: See you there');
  });

  it('is sent by Try again', async () => {
    await getFirestore().doc(`revokedAccounts/${sam.id}`).delete();
    await app.press('Try again');
    expect(await app.findByLabelText(/^You, \d\d:\d\d: See you there/)).toBeOnTheScreen();
  });

  it('is removed by Delete', async () => {
    await app.press('Delete');
    expect(await app.findByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('a chat of 5,000 messages', () => {
  // No trigger fires in a separate project, so seeding does not flood the Functions emulator.
  const projectId = `demo-${createId()}`;
  const adminApp = initializeApp({ projectId }, projectId);
  const db = getFirestore(adminApp);

  afterAll(async () => {
    await db.terminate();
    await deleteApp(adminApp);
  });

  /** A row that renders gives its host view a new props object. */
  async function countRowRenders(app, action) {
    const getRowProps = () => app.getAllByTestId('messageRow').map(row => row.props);
    const previousProps = new Set(getRowProps());
    await action();
    return getRowProps().filter(props => !previousProps.has(props)).length;
  }

  it('reads 50 on opening, renders no row for a keystroke and 2 for a new message', async () => {
    for (const path of [`profiles/${sam.id}`, `profiles/${ines.id}`, `matches/${match.id}`]) {
      await db.doc(path).set((await getFirestore().doc(path).get()).data());
    }
    await seedChat(match, createNumberedMessages(ines, 1, 5000), db);
    const app = await renderChat({ firebase: await createTestClient(sam, { projectId }) });
    await app.findByLabelText(/^Ines Moreau, .*: Message 5000$/);

    expect(app.getByTestId('messageList').props.data).toHaveLength(50);
    expect(await countRowRenders(app, () => app.type('Message', 'a'))).toBe(0);
    const renderCount = await countRowRenders(app, async () => {
      await seedChat(match, createNumberedMessages(ines, 5001, 5001), db);
      await app.findByText('Message 5001');
    });
    expect(renderCount).toBe(2);
  });
});
