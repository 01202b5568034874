import { waitFor } from '@testing-library/react-native';
import { getFirestore } from 'firebase-admin/firestore';
import { createTestUser, getLocalTime, seedComplex, seedMatch } from '../../dev/factories/index.js';
import { readDocument } from '../support/database.js';
import { renderApp } from '../support/renderApp.js';

async function openDeletionDialog(user) {
  const app = await renderApp(user);
  await app.press('Profile');
  await app.press('Delete account');
  return app;
}

it('ends signed out, with the profile gone from the server and the phone', async () => {
  const user = await createTestUser({ displayName: 'Zoe Laurent' });
  const app = await openDeletionDialog(user);
  await app.press('Delete for good');
  await app.findByLabelText('Continue with Google');
  expect(await readDocument(`profiles/${user.id}`)).toBeNull();
  await waitFor(async () => {
    const keys = ['persist:profiles', 'persist:cache'];
    const storedValues = await Promise.all(keys.map(app.services.storage.getItem));
    expect(storedValues.join()).not.toContain('Zoe Laurent');
  });
});

it('tells a manager how many upcoming matches will be cancelled', async () => {
  const [manager, organiser] = await Promise.all([
    createTestUser({ role: 'manager' }),
    createTestUser(),
  ]);
  const complex = await seedComplex({ managerId: manager.id });
  await Promise.all(
    ['upcoming', 'upcoming', 'cancelled'].map(state => seedMatch({ organiser, complex, state })),
  );
  const app = await openDeletionDialog(manager);
  expect(await app.findByText(/2 upcoming matches will be cancelled/)).toBeOnTheScreen();
});

it('finishes a deletion that was interrupted after the profile was removed', async () => {
  const user = await createTestUser({ hasProfile: false });
  await getFirestore().doc(`revokedAccounts/${user.id}`).set({ reason: 'deleted' });
  const app = await renderApp(user);
  await app.press("Let's play");
  await app.press('Delete account');
  await app.press('Delete for good');
  expect(await app.findByLabelText('Continue with Google')).toBeOnTheScreen();
});

it('shows "Deleted player" in the roster of a past match', async () => {
  const [user, teammate] = await Promise.all([createTestUser(), createTestUser()]);
  const match = await seedMatch({
    organiser: teammate,
    joined: [user],
    state: 'closed',
    startsAt: getLocalTime(-7, 19),
  });
  const app = await openDeletionDialog(user);
  await app.press('Delete for good');
  await app.findByLabelText('Continue with Google');
  const teammateApp = await renderApp(teammate);
  await teammateApp.navigate('MatchDetail', { matchId: match.id });
  expect(await teammateApp.findByText('Deleted player')).toBeOnTheScreen();
});
