import { waitFor } from '@testing-library/react-native';
import { seedChat } from '../../dev/factories/messages.js';
import { getStoredOutbox, openChat, seedChatMatch, sendMessage } from '../support/chat.js';
import { readCollection } from '../support/database.js';
import { renderApp } from '../support/renderApp.js';

const BODY = 'In the tunnel, there in ten';
const SENT_LABEL = new RegExp(`^You, \\d\\d:\\d\\d: ${BODY}$`);
let sam, ines, match, app;

beforeEach(async () => {
  ({ sam, ines, match } = await seedChatMatch());
  app = await renderApp(sam);
  await openChat(app, match);
  await app.findByText('No messages yet');
  app.setConnected(false);
  await sendMessage(app, BODY);
});

async function readBodies() {
  const messages = await readCollection(`matches/${match.id}/messages`);
  return messages.sort((first, second) => first.sentAt - second.sentAt).map(({ body }) => body);
}

it('check 6: an offline message shows pending, then appears once for all players', async () => {
  const recipientApp = await renderApp(ines);
  await openChat(recipientApp, match);
  await recipientApp.findByText('No messages yet');
  expect(app.getByText('Offline')).toBeOnTheScreen();
  expect(app.getByText('pending')).toBeOnTheScreen();

  app.setConnected(true);

  expect(await recipientApp.findAllByLabelText(/^Sam Okafor, \d\d:\d\d: In the/)).toHaveLength(1);
  expect(await app.findAllByLabelText(SENT_LABEL)).toHaveLength(1);
  expect(app.queryByText('pending')).not.toBeOnTheScreen();
  expect(await readBodies()).toEqual([BODY]);
});

it('check 6: messages survive an offline restart and flush in order with the chat closed', async () => {
  await sendMessage(app, 'Second');
  await sendMessage(app, 'Third');
  app = await app.restart();
  await openChat(app, match);
  expect(await app.findAllByText('pending')).toHaveLength(3);
  await app.press('Back');

  app.setConnected(true);

  await waitFor(async () => expect(await readBodies()).toEqual([BODY, 'Second', 'Third']));
});

it('check 6: after a lost acknowledgement and a restart there is one sent message', async () => {
  app = await app.restart();
  const [{ clientId }] = getStoredOutbox(app);
  await seedChat(match, [{ sender: sam, body: BODY, clientId }]);

  app.setConnected(true);

  await waitFor(() => expect(getStoredOutbox(app)).toMatchObject([{ status: 'sent' }]));
  await openChat(app, match);
  await waitFor(() => expect(getStoredOutbox(app)).toEqual([]));
  expect(app.getAllByLabelText(SENT_LABEL)).toHaveLength(1);
  expect(await readBodies()).toEqual([BODY]);
});
