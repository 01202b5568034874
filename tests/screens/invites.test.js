import { act, waitFor } from '@testing-library/react-native';
import { seedAppInvite } from '../../dev/factories/appInvites.js';
import { createTestUser, createTestUsers, seedMatch } from '../../dev/factories/index.js';
import { createFakeIdToken } from '../../dev/fakes/createFakeIdToken.js';
import { createFakeLinks } from '../../dev/fakes/createFakeLinks.js';
import { createFakeNetwork } from '../../dev/fakes/createFakeNetwork.js';
import { formatInviteCode } from '../../functions/src/domain/index.js';
import { readDocument } from '../support/database.js';
import { readFriendship } from '../support/readFriendship.js';
import { renderApp } from '../support/renderApp.js';

let inviter;
let guest;

const createInviteLinks = code => createFakeLinks({ initialUrl: `fiveside://invite/${code}` });

beforeEach(async () => {
  [inviter, guest] = await Promise.all(
    ['Sam Okafor', 'Ines Moreau'].map(displayName => createTestUser({ displayName })),
  );
});

it('shares a link whose web page shows the inviter', async () => {
  const app = await renderApp(inviter);
  await app.press('Friends');
  await app.press('Share invite link');
  const { sharedItems } = app.services.shareSheet;
  await waitFor(() => expect(sharedItems).toHaveLength(1));
  const response = await fetch(sharedItems[0].message.match(/http\S+/)[0]);
  expect(await response.text()).toContain('Sam Okafor invited you to Five Side');
});

it('shows and copies the unexpired code', async () => {
  const code = await seedAppInvite({ inviter });
  const app = await renderApp(inviter);
  await app.press('Friends');
  await app.findByText(`Code ${formatInviteCode(code)}`);
  await app.press('Copy invite link');
  await app.findByText('Invite link copied');
  expect(app.services.clipboard.copiedTexts).toEqual([expect.stringContaining(code)]);
});

it('takes a new user from a match link to joined, through a restart and sign-up', async () => {
  const newUser = await createTestUser({ hasProfile: false });
  const match = await seedMatch({ organiser: inviter });
  const links = createInviteLinks(await seedAppInvite({ inviter, match }));
  const firstLaunch = await renderApp(null, { links });
  await firstLaunch.findByText('You have an invite. Sign in to see it.');

  const app = await firstLaunch.restart({
    links: createFakeLinks(),
    googleSignIn: { signIn: async () => createFakeIdToken(newUser) },
  });
  await app.press('Continue with Google');
  await app.press("Let's play");
  await app.press('Join match');
  await app.findByText('You · Brought by Sam');
  expect((await readDocument(`matches/${match.id}`)).joinedIds).toContain(newUser.id);
});

it('asks before accepting a link that arrives while the app runs', async () => {
  const code = await seedAppInvite({ inviter });
  const app = await renderApp(guest);
  await app.findByText('No matches yet');
  act(() => app.services.links.receiveUrl(`fiveside://invite/${code}`));
  await app.findByText('Sam Okafor invited you to be friends');
  await app.press('Not now');
  expect(await readFriendship(inviter, guest)).toBeNull();
});

it('opens a link that arrived offline once the connection returns', async () => {
  const code = await seedAppInvite({ inviter });
  const network = createFakeNetwork();
  const app = await renderApp(guest, { network });
  await app.findByText('No matches yet');
  app.setConnected(false);
  act(() => app.services.links.receiveUrl(`fiveside://invite/${code}`));
  await app.findByText(/Reconnect to open the invite/);
  app.setConnected(true);
  expect(await app.findByText('Sam Okafor invited you to be friends')).toBeOnTheScreen();
});

it('makes a friendship from a typed code, after naming the fault in a wrong one', async () => {
  const code = await seedAppInvite({ inviter });
  const app = await renderApp(guest);
  await app.press('I have an invite code');
  await app.type('Invite code', 'zzzz-zzzz');
  await app.press('Continue');
  await app.findByText(/This invite code isn't valid/);
  await app.type('Invite code', formatInviteCode(code).toLowerCase());
  await app.press('Continue');
  await app.press('Accept invite');
  expect(await app.findByText('1 friend · 0 players met')).toBeOnTheScreen();
});

it('says that a linked code has expired', async () => {
  const code = await seedAppInvite({ inviter, expiresAt: new Date(0) });
  const app = await renderApp(guest, { links: createInviteLinks(code) });
  expect(await app.findByText(/This invite has expired/)).toBeOnTheScreen();
});

it('leaves the guest invited when the match is full', async () => {
  const joined = await createTestUsers(5);
  const match = await seedMatch({ organiser: inviter, joined, maxPlayers: 6 });
  const links = createInviteLinks(await seedAppInvite({ inviter, match }));
  const app = await renderApp(guest, { links });
  await app.press('Accept invite');
  await app.findByText("Who's playing");
  expect((await readDocument(`matches/${match.id}`)).invitedIds).toEqual([guest.id]);
});
