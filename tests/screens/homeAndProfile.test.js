import { waitFor } from '@testing-library/react-native';
import { createTestUser, getLocalTime, seedMatch } from '../../dev/factories/index.js';
import { createJpegBase64 } from '../support/createJpegBase64.js';
import { readDocument, updateDocument } from '../support/database.js';
import { renderApp } from '../support/renderApp.js';

let user;

beforeEach(async () => {
  user = await createTestUser({ displayName: 'Nadia Costa' });
});

describe('Home', () => {
  it('lists matches in order of start', async () => {
    const laterMatch = await seedMatch({ organiser: user, startsAt: getLocalTime(5, 19) });
    const nextMatch = await seedMatch({ organiser: user, startsAt: getLocalTime(2, 19) });
    const app = await renderApp(user);
    const [firstCard, secondCard] = await app.findAllByLabelText(/^Open match at/);
    expect(firstCard).toHaveAccessibleName(new RegExp(nextMatch.complexName));
    expect(secondCard).toHaveAccessibleName(new RegExp(laterMatch.complexName));
  });

  it('marks a cancelled match that has not started', async () => {
    await seedMatch({ organiser: user, state: 'cancelled' });
    const app = await renderApp(user);
    expect(await app.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('omits a cancelled match after its start', async () => {
    await seedMatch({ organiser: user, state: 'cancelled', startsAt: Date.now() - 60_000 });
    const app = await renderApp(user);
    expect(await app.findByText('No matches yet')).toBeOnTheScreen();
  });

  it('recovers from a render error through the error boundary', async () => {
    const match = await seedMatch({ organiser: user });
    await updateDocument(`matches/${match.id}`, { joinedIds: null });
    // React reports each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderApp(user);
    await app.findByText('Something went wrong');
    consoleError.mockRestore();
    await updateDocument(`matches/${match.id}`, { joinedIds: [user.id] });
    await app.press('Back to Home');
    expect(await app.findByText('1 joined')).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  async function renderProfile(serviceOverrides) {
    const app = await renderApp(user, serviceOverrides);
    await app.press('Profile');
    return app;
  }

  it('shows the new name after an edit', async () => {
    const app = await renderProfile();
    await app.press('Edit profile');
    await app.type('Your name', 'Nadia Silva');
    await app.press('Save');
    expect(await app.findByText('Nadia Silva')).toBeOnTheScreen();
  });

  it('asks before it discards an edit', async () => {
    const app = await renderProfile();
    await app.press('Edit profile');
    await app.type('Your name', 'Nadia Silva');
    await app.press('Back');
    await app.press('Keep editing');
    expect(await app.findByLabelText('Your name')).toHaveDisplayValue('Nadia Silva');
  });

  it('serves a saved photo at photoUrl as an immutable JPEG', async () => {
    const photoBase64 = createJpegBase64(64);
    const app = await renderProfile({ photoPicker: { pickPhoto: async () => photoBase64 } });
    await app.press('Edit profile');
    await app.press('Add a photo');
    await app.findByLabelText('Change photo');
    await app.press('Save');
    await app.findByText('Profile saved');

    const response = await fetch((await readDocument(`profiles/${user.id}`)).photoUrl);
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(Buffer.from(await response.arrayBuffer()).toString('base64')).toBe(photoBase64);
  });

  it('keeps the chosen appearance after a restart', async () => {
    const app = await renderProfile();
    await app.press('Appearance');
    await app.press('Dark');
    const restartedApp = await app.restart();
    expect(await restartedApp.findByText('Hi, Nadia')).toHaveStyle({ color: '#FFFFFF' });
  });

  it('opens the configured privacy policy', async () => {
    const app = await renderProfile();
    await app.press('Privacy policy');
    await waitFor(() =>
      expect(app.services.links.openedUrls).toEqual([app.services.config.privacyUrl]),
    );
  });
});
