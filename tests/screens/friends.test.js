import { fireEvent, waitFor } from '@testing-library/react-native';
import {
  createId,
  createTestUser,
  seedBlock,
  seedChat,
  seedCommunityLink,
  seedFriendship,
  seedMatch,
} from '../../dev/factories/index.js';
import { openChat } from '../support/chat.js';
import { readCollection } from '../support/database.js';
import { readFriendship } from '../support/readFriendship.js';
import { renderApp } from '../support/renderApp.js';

let sam;
let ines;

async function openFriendsTab(user = sam) {
  const app = await renderApp(user);
  await app.press('Friends');
  return app;
}

beforeEach(async () => {
  [sam, ines] = await Promise.all(
    ['Sam Okafor', 'Ines Moreau'].map(displayName => createTestUser({ displayName })),
  );
});

describe('friends', () => {
  it('makes a friendship from a search, a request and its acceptance', async () => {
    const surname = createId();
    const eleonore = await createTestUser({ displayName: `Éléonore ${surname}` });
    const samApp = await openFriendsTab();
    await samApp.type('Search by name', ` ${surname.toUpperCase()} eleo`);
    await samApp.press(`Add ${eleonore.displayName} as a friend`);
    const eleonoreApp = await openFriendsTab(eleonore);
    await eleonoreApp.press('Accept the request from Sam Okafor');
    expect(await samApp.findByText('1 friend · 0 players met')).toBeOnTheScreen();
  });

  it.each([
    ['Decline the request from Ines Moreau', () => [ines, sam]],
    ['Withdraw the request to Ines Moreau', () => [sam, ines]],
  ])('removes the request on "%s"', async (label, getUsers) => {
    await seedFriendship(...getUsers(), { status: 'pending' });
    const app = await openFriendsTab();
    await app.press(label);
    expect(await app.findByText('No friends yet')).toBeOnTheScreen();
  });

  it('removes a friend after a confirmation', async () => {
    await seedFriendship(sam, ines);
    const app = await openFriendsTab();
    await app.press('Ines Moreau');
    await app.press('Remove friend');
    await app.press('Remove');
    expect(await app.findByText('No friends yet')).toBeOnTheScreen();
  });

  it('finds a player whose longest word matches more than 30 profiles', async () => {
    const firstName = createId();
    const surname = createId().slice(0, 8);
    await Promise.all(Array.from({ length: 30 }, () => createTestUser({ displayName: firstName })));
    // This id sorts last, so the query for `firstName` omits it.
    await createTestUser({ id: `z${createId()}`, displayName: `${firstName} ${surname}` });
    const app = await openFriendsTab();
    await app.type('Search by name', `${firstName} ${surname}`);
    expect(await app.findByText(`${firstName} ${surname}`)).toBeOnTheScreen();
  });

  it('searches the cached friends while offline', async () => {
    await seedFriendship(sam, ines);
    const app = await openFriendsTab();
    await app.findByText('Ines Moreau');
    app.setConnected(false);
    await app.type('Search by name', 'MOR');
    await app.findByText(/only your own friends were searched/);
    expect(app.getByText('Ines Moreau')).toBeOnTheScreen();
  });
});

describe('community', () => {
  it('sends a request to a player met in a match', async () => {
    await seedCommunityLink(sam, ines, { matchesTogether: 3 });
    const app = await openFriendsTab();
    await app.press('Community');
    await app.findByText('3 matches together');
    await app.press('Add Ines Moreau as a friend');
    await app.findByText('Request sent');
    expect(await readFriendship(sam, ines)).toMatchObject({ requesterId: sam.id });
  });

  it('renders only the first rows of a long list', async () => {
    await Promise.all(Array.from({ length: 60 }, () => seedCommunityLink(sam, { id: createId() })));
    const app = await openFriendsTab();
    await app.press('Community');
    expect(await app.findAllByText('1 match together')).toHaveLength(10);
  });
});

describe('block and report', () => {
  it("ends a friendship by blocking from the player's row", async () => {
    await seedFriendship(sam, ines);
    const app = await openFriendsTab();
    await app.press('Ines Moreau');
    await app.press('Block player');
    await app.press('Block');
    await app.findByText('No friends yet');
    expect(await readCollection('blocks', { ownerId: sam.id })).toHaveLength(1);
  });

  it('unblocks from the list of blocked players', async () => {
    await seedBlock(sam, ines);
    const app = await renderApp(sam);
    await app.navigate('BlockedPlayers');
    await app.press('Unblock Ines Moreau');
    expect(await app.findByText('No blocked players')).toBeOnTheScreen();
  });

  it('asks for a reason, then sends the report and goes back', async () => {
    await seedFriendship(sam, ines);
    const app = await openFriendsTab();
    await app.press('Ines Moreau');
    await app.press('Report player');
    await app.type('Details', 'Keeps sending adverts');
    await app.press('Send report');
    await app.findByText('Choose a reason.');
    await app.press('Spam or a scam');
    await app.press('Send report');
    await waitFor(() => expect(app.queryByLabelText('Send report')).not.toBeOnTheScreen());
    expect(await readCollection('reports', { reporterId: sam.id })).toMatchObject([
      { reportedId: ines.id, reason: 'spam', note: 'Keeps sending adverts' },
    ]);
  });

  it('reports a chat message by its id', async () => {
    const match = await seedMatch({ organiser: sam, joined: [ines] });
    await seedChat(match, [{ sender: ines, body: 'Cheap boots', clientId: 'advert' }]);
    const app = await renderApp(sam);
    await openChat(app, match);
    fireEvent(await app.findByLabelText(/^Ines Moreau.*Cheap boots/), 'longPress');
    await app.press('Report message');
    await app.press('Spam or a scam');
    await app.press('Send report');
    await app.findByText(/Report sent/);
    expect(await readCollection('reports', { reporterId: sam.id })).toMatchObject([
      { reportedId: ines.id, matchId: match.id, messageId: 'advert' },
    ]);
  });
});
