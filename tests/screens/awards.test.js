import { waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { FlatList } from 'react-native';
import {
  createTestUser,
  getLocalTime,
  seedComplex,
  seedLoyaltyPoints,
  seedPitch,
} from '../../dev/factories/index.js';
import { submitBallot } from '../../src/features/awards/awardsApi';
import { pickNominees, seedPlayedMatch } from '../support/awardScreens.js';
import { closeTestClient, createTestClient } from '../support/createTestClient.js';
import { readCollection, updateDocument } from '../support/database.js';
import { createNamedUsers } from '../support/matchScreens.js';
import { renderApp } from '../support/renderApp.js';

let ana, ben, tom;

beforeEach(async () => {
  [ana, ben, tom] = await createNamedUsers('Ana Alves', 'Ben Brook', '<b>Tom</b>');
});

async function renderMatchScreen(routeName, fields, serviceOverrides) {
  const match = await seedPlayedMatch([ana, ben, tom], { title: 'Derby', ...fields });
  const app = await renderApp(ana, serviceOverrides);
  await app.navigate(routeName, { matchId: match.id });
  return { app, match };
}

describe('Awards vote', () => {
  it("goes from Home's prompt to the waiting state, and the prompt disappears", async () => {
    await seedPlayedMatch([ana, ben, tom], { title: 'Derby' });
    const app = await renderApp(ana);
    await app.press('Vote awards for Derby');
    await pickNominees(app, [ben, tom, ben]);
    await app.press('Submit');
    expect(await app.findByText('1 of 3 has voted')).toBeOnTheScreen();
    await app.press('Done');
    await app.findByText('Last match');
    await waitFor(() =>
      expect(app.queryByLabelText('Vote awards for Derby')).not.toBeOnTheScreen(),
    );
  });

  it('disables Submit until each award has a pick', async () => {
    const { app } = await renderMatchScreen('AwardsVote');
    await app.press('Ben Brook for The Boss');
    await app.press('<b>Tom</b> for The Boss');
    expect(app.getByText('1 of 3 picked')).toBeOnTheScreen();
    expect(app.getByLabelText('Submit')).toBeDisabled();
  });

  it('disables Submit offline, and keeps the picks for the reconnection', async () => {
    const { app } = await renderMatchScreen('AwardsVote');
    await pickNominees(app, [ben, tom, ben]);
    app.setConnected(false);
    expect(await app.findByText(/Reconnect to vote/)).toBeOnTheScreen();
    expect(app.getByLabelText('Submit')).toBeDisabled();
    app.setConnected(true);
    await app.press('Submit');
    expect(await app.findByText('Your votes are in')).toBeOnTheScreen();
  });

  it('offers no ballot past the closing time', async () => {
    const { app } = await renderMatchScreen('AwardsVote', { startsAt: getLocalTime(-5, 19) });
    expect(await app.findByText('Voting has closed')).toBeOnTheScreen();
  });
});

describe('submitBallot', () => {
  let firebase, match;

  const submitAllFor = ({ id }) =>
    submitBallot(firebase, {
      matchId: match.id,
      voterId: ana.id,
      nomineeIdByAward: { butcher: id, boss: id, wall: id },
    });

  beforeEach(async () => {
    // The SDK logs each denied write, which these tests cause on purpose.
    setLogLevel('silent');
    [firebase, match] = await Promise.all([
      createTestClient(ana),
      seedPlayedMatch([ana, ben, tom]),
    ]);
  });

  afterEach(async () => {
    await closeTestClient(firebase);
    setLogLevel('warn');
  });

  it('resolves on a retry after a lost acknowledgement, and keeps the first ballot', async () => {
    await submitAllFor(ben);
    await submitAllFor(tom);
    const votes = await readCollection('awardVotes', { matchId: match.id });
    expect(votes.map(vote => vote.nomineeId)).toEqual([ben.id, ben.id, ben.id]);
  });

  it('rejects when voting has ended and no ballot is stored', async () => {
    await updateDocument(`matches/${match.id}`, { state: 'closed' });
    await expect(submitAllFor(ben)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('Results', () => {
  function renderResults([butcher, boss, wall], fields, serviceOverrides) {
    const resultFields = {
      winnerByAward: { butcher, boss, wall },
      resultsComputedAt: new Date(),
      ...fields,
    };
    return renderMatchScreen('Results', resultFields, serviceOverrides);
  }

  it('shares a 1080 x 1350 image with the score and the names as typed', async () => {
    const { app } = await renderResults([ben.id, tom.id, 'deleted'], {
      score: { home: 7, away: 5 },
    });
    await app.press('Share');
    await waitFor(() => expect(app.services.shareSheet.sharedItems).toHaveLength(1));
    const [{ imageUri, message }] = app.services.shareSheet.sharedItems;
    expect(imageUri).toBe('file:///capture-1080x1350.png');
    expect(message.split('\n').slice(1, 5)).toEqual([
      'Yellow 7 – 5 Black',
      'Butcher of the Match: Ben Brook',
      'The Boss: <b>Tom</b>',
      'The Great Wall of China: Deleted player',
    ]);
  });

  it('shows a message when the capture fails', async () => {
    const imageCapture = { capture: () => Promise.reject(new Error('Failed to snapshot view')) };
    const { app } = await renderResults([ben.id, ben.id, tom.id], {}, { imageCapture });
    await app.press('Share');
    expect(await app.findByText(/Couldn't share the results/)).toBeOnTheScreen();
  });

  it('shows "No winner" for each award without votes', async () => {
    const { app } = await renderResults([null, null, null]);
    expect(await app.findAllByText('No winner')).toHaveLength(3);
  });

  it('shows one portrait when a player won all three awards', async () => {
    const { app } = await renderResults([ben.id, ben.id, ben.id]);
    expect(await app.findAllByText('Ben Brook')).toHaveLength(1);
    expect(app.getByText('Clean sweep')).toBeOnTheScreen();
  });
});

describe('Past matches', () => {
  it('lists played and closed matches, newest first, and no cancelled one', async () => {
    const complex = await seedComplex();
    const pitch = await seedPitch({ complex });
    await Promise.all(
      ['cancelled', 'played', 'closed'].map((state, index) =>
        seedPlayedMatch([ana], {
          complex,
          pitch,
          state,
          title: state,
          startsAt: getLocalTime(-1 - index, 19),
        }),
      ),
    );
    const app = await renderApp(ana);
    await app.press('See all past matches');
    await waitFor(() => expect(app.getAllByLabelText(/^Open /).length).toBe(2));
    const [firstRow, secondRow] = app.getAllByLabelText(/^Open /);
    expect(firstRow).toHaveTextContent(/^played/);
    expect(secondRow).toHaveTextContent(/^closed/);
  });
});

describe('Loyalty', () => {
  async function renderLoyalty(points, complexFields) {
    const user = await createTestUser();
    await seedLoyaltyPoints({ user, complex: await seedComplex(complexFields), points });
    const app = await renderApp(user);
    await app.press('Loyalty');
    return app;
  }

  it('counts the matches left to a free game', async () => {
    const app = await renderLoyalty(35, { isPartner: true });
    expect(await app.findByText('2 matches to a free game')).toBeOnTheScreen();
    expect(app.queryByText('Book my free game')).toBeNull();
  });

  it('keeps the balance but offers no free game while the complex is not a partner', async () => {
    const app = await renderLoyalty(60, { isPartner: false });
    expect(await app.findByText('Points paused')).toBeOnTheScreen();
    expect(app.getByLabelText('60 points')).toBeOnTheScreen();
    expect(app.queryByText('Book my free game')).toBeNull();
  });

  it('loads the next page of the history', async () => {
    const complex = await seedComplex({ isPartner: true });
    for (let entryIndex = 0; entryIndex < 21; entryIndex += 1) {
      await seedLoyaltyPoints({ user: ana, complex, points: 10 });
    }
    const app = await renderApp(ana);
    await app.press('Loyalty');
    await app.press('Show more');
    await waitFor(() => expect(app.UNSAFE_getByType(FlatList).props.data).toHaveLength(21));
    expect(app.queryByLabelText('Show more')).not.toBeOnTheScreen();
  });
});
