import { renderHook, waitFor } from '@testing-library/react-native';
import { doc, getDocFromServer, setLogLevel } from 'firebase/firestore';
import { Provider } from 'react-redux';
import { seedMatch } from '../../dev/factories/index.js';
import { seedChat } from '../../dev/factories/messages.js';
import { createFakeIdToken } from '../../dev/fakes/createFakeIdToken.js';
import { createFakeServices } from '../../dev/fakes/createFakeServices.js';
import { ServicesContext } from '../../src/services/ServicesContext';
import { selectIsOffline } from '../../src/store/connectivitySlice';
import { createStore } from '../../src/store/createStore';
import { useConnectivityMonitor } from '../../src/store/useConnectivityMonitor';
import { getStoredText, openChat, seedChatMatch, sendMessage } from '../support/chat.js';
import { closeTestClient, createTestClient } from '../support/createTestClient.js';
import { readCollection, updateDocument } from '../support/database.js';
import { renderApp } from '../support/renderApp.js';
import { startFirestoreProxy } from '../support/startFirestoreProxy.js';

const BODY = 'Gate code 4821';
let sam, ines, match;

beforeEach(async () => {
  ({ sam, ines, match } = await seedChatMatch());
});

async function renderSeenChat(user, serviceOverrides) {
  await seedChat(match, [{ sender: sam, body: BODY }]);
  const app = await renderApp(user, serviceOverrides);
  await openChat(app, match);
  await app.findByText(BODY);
  return app;
}

async function readBodies() {
  return (await readCollection(`matches/${match.id}/messages`)).map(({ body }) => body);
}

it('opens what was seen after an offline restart, and says what was never loaded', async () => {
  const otherMatch = await seedMatch({ organiser: sam });
  let app = await renderSeenChat(sam);
  app.setConnected(false);

  app = await app.restart();

  expect(await app.findAllByLabelText(/^Open match at/)).toHaveLength(2);
  expect(app.getByText('Offline')).toBeOnTheScreen();
  await openChat(app, match);
  expect(await app.findByText(BODY)).toBeOnTheScreen();
  await openChat(app, otherMatch);
  expect(await app.findByText('Not available offline')).toBeOnTheScreen();
});

it('is never offline between launch and the first answer from the server', async () => {
  const services = { ...createFakeServices(), firebase: await createTestClient(sam) };
  const { store } = createStore(services.storage);
  const offlineStates = new Set([selectIsOffline(store.getState())]);
  store.subscribe(() => offlineStates.add(selectIsOffline(store.getState())));
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );

  const { unmount } = renderHook(() => useConnectivityMonitor(sam.id), { wrapper });
  await getDocFromServer(doc(services.firebase.firestore, 'profiles', sam.id));
  unmount();
  await closeTestClient(services.firebase);

  expect([...offlineStates]).toEqual([false]);
});

describe('with a connection that cannot reach Firestore', () => {
  let proxy;

  beforeEach(async () => {
    // The SDK logs each failed connection, which this test causes on purpose.
    setLogLevel('silent');
    proxy = await startFirestoreProxy();
  });

  afterEach(() => {
    proxy.close();
  });

  it('shows Offline over persisted data, and sends a queued message on recovery', async () => {
    let app = await renderSeenChat(sam);
    proxy.setReachable(false);
    app = await app.restart({ firebase: await createTestClient(sam, proxy) });

    await app.findByLabelText(/^Open match at/);
    expect(await app.findByText('Offline')).toBeOnTheScreen();
    await openChat(app, match);
    await sendMessage(app, 'Anyone there?');
    expect(app.getByText(BODY)).toBeOnTheScreen();

    proxy.setReachable(true);

    expect(await app.findByLabelText(/^You, \d\d:\d\d: Anyone there/)).toBeOnTheScreen();
    expect(app.queryByText('Offline')).not.toBeOnTheScreen();
  });
});

it('drops the cached messages of a player who was removed while the app was closed', async () => {
  let app = await renderSeenChat(ines);
  // The emulator fails a write that revokes access to a document that a closed stream listened to.
  await app.press('Back');
  app.setConnected(false);
  app = await app.restart();
  expect(getStoredText(app)).toContain(BODY);
  await updateDocument(`matches/${match.id}`, { joinedIds: [sam.id], memberIds: [sam.id] });

  app.setConnected(true);

  await app.findByText('No matches yet');
  await waitFor(() => expect(getStoredText(app)).not.toContain(BODY));
});

it('shows on Home a message that was rejected after its sender was removed', async () => {
  let app = await renderSeenChat(ines);
  await app.press('Back');
  app.setConnected(false);
  app = await app.restart();
  await openChat(app, match);
  await sendMessage(app, 'Running late');
  await app.press('Back');
  await updateDocument(`matches/${match.id}`, { joinedIds: [sam.id], memberIds: [sam.id] });

  app.setConnected(true);
  await app.press('Message not sent: Running late');
  await app.press('Copy');

  expect(app.services.clipboard.copiedTexts).toEqual(['Running late']);
});

it('warns about an unsent message at sign-out, and never sends or shows it', async () => {
  const googleSignIn = { signIn: async () => createFakeIdToken(ines), signOut: async () => {} };
  const app = await renderSeenChat(sam, { googleSignIn });
  app.setConnected(false);
  await sendMessage(app, 'Never sent');
  await app.press('Back');
  await app.press('Profile');
  await app.press('Sign out');
  await app.press('Sign out anyway');
  await app.findByLabelText('Offline');
  expect(getStoredText(app)).not.toMatch(new RegExp(`Never sent|${BODY}|${sam.id}`));

  app.setConnected(true);
  await app.press('Continue with Google');
  await openChat(app, match);
  await sendMessage(app, 'Sent by Ines');

  await app.findByLabelText(/^You, \d\d:\d\d: Sent by Ines/);
  expect(app.queryByText('Never sent')).not.toBeOnTheScreen();
  expect((await readBodies()).sort()).toEqual([BODY, 'Sent by Ines']);
});
