import { createTestUser, seedMatch } from '../../dev/factories/index.js';
import { createFakeIdToken } from '../../dev/fakes/createFakeIdToken.js';
import { createFakeNetwork } from '../../dev/fakes/createFakeNetwork.js';
import { readDocument } from '../support/database.js';
import { renderApp } from '../support/renderApp.js';

function renderSignedOutApp(signIn) {
  return renderApp(null, { googleSignIn: { signIn, signOut: async () => {} } });
}

describe('sign-in', () => {
  it('opens Home for a user who has a profile', async () => {
    const user = await createTestUser();
    const app = await renderSignedOutApp(async () => createFakeIdToken(user));
    await app.press('Continue with Google');
    expect(await app.findByText('No matches yet')).toBeOnTheScreen();
  });

  it('shows a message when it is cancelled', async () => {
    const app = await renderSignedOutApp(async () => null);
    await app.press('Continue with Google');
    expect(await app.findByText(/Sign-in was cancelled/)).toBeOnTheScreen();
  });

  it('shows a message when it is refused', async () => {
    const app = await renderSignedOutApp(() => Promise.reject(new Error('DEVELOPER_ERROR')));
    await app.press('Continue with Google');
    expect(await app.findByText(/couldn't sign you in/)).toBeOnTheScreen();
  });

  it('disables the button and labels it Offline without a network', async () => {
    const app = await renderApp(null, { network: createFakeNetwork({ isConnected: false }) });
    expect(await app.findByRole('button', { name: 'Offline' })).toBeDisabled();
  });
});

describe('first-time profile', () => {
  it('saves the name that is prefilled from Google', async () => {
    const user = await createTestUser({ displayName: 'Nadia Costa', hasProfile: false });
    const app = await renderApp(user);
    await app.press("Let's play");
    await app.findByText('No matches yet');
    expect(await readDocument(`profiles/${user.id}`)).toMatchObject({
      displayName: 'Nadia Costa',
      role: 'player',
    });
  });

  it('names the limit under a name that is too short', async () => {
    const app = await renderApp(await createTestUser({ hasProfile: false }));
    await app.type('Your name', ' N ');
    await app.press("Let's play");
    expect(await app.findByText('Enter a name of at least 2 characters.')).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('opens Home from persisted data after an offline restart', async () => {
    const user = await createTestUser();
    await seedMatch({ organiser: user });
    const app = await renderApp(user);
    await app.findByText(/1 joined/);
    app.setConnected(false);
    const restartedApp = await app.restart();
    expect(await restartedApp.findByText(/1 joined/)).toBeOnTheScreen();
  });

  it('returns to Sign-in after sign-out', async () => {
    const app = await renderApp(await createTestUser());
    await app.press('Profile');
    await app.press('Sign out');
    expect(await app.findByLabelText('Continue with Google')).toBeOnTheScreen();
  });
});
