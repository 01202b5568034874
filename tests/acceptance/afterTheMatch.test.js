import { waitFor } from '@testing-library/react-native';
import { createTestUser, getLocalTime, seedBookableSlot } from '../../dev/factories/index.js';
import { formatCalendarDate } from '../../functions/src/domain/index.js';
import { pickNominees, seedPlayedMatch } from '../support/awardScreens.js';
import { getSlotLabel } from '../support/getSlotLabel.js';
import { readCollection } from '../support/database.js';
import { createNamedUsers, renderMatchDetail } from '../support/matchScreens.js';
import { renderApp } from '../support/renderApp.js';

function getDateLabel({ businessDate }) {
  return formatCalendarDate(businessDate, 'dddd D MMMM');
}

/** Seeds `matchCount` matches of `players` yesterday, which the manager marks played on screen. */
async function playMatches({ players, matchCount, ...complexFields }) {
  const manager = await createTestUser({ role: 'manager' });
  const bookableSlot = await seedBookableSlot({ managerId: manager.id, ...complexFields });
  const { complex, pitch } = bookableSlot;
  const matches = await Promise.all(
    Array.from({ length: matchCount }, (_, index) =>
      seedPlayedMatch(players, {
        complex,
        pitch,
        state: 'upcoming',
        startsAt: getLocalTime(-1, 15 + index),
      }),
    ),
  );
  const app = await renderApp(manager);
  await app.navigate('ManagerConsole');
  await app.press(getDateLabel(matches[0]));
  for (const index of matches.keys()) {
    await app.press(new RegExp(`^Mark played.*${15 + index}:00`));
    await waitFor(() => expect(app.getAllByText('Played').length).toBe(index + 1));
  }
  return bookableSlot;
}

it('check 7: nominees exclude the voter, and Results show the winners once all have voted', async () => {
  const players = await createNamedUsers('Ana Alves', 'Ben Brook', 'Cleo Cruz');
  const [ana, ben, cleo] = players;
  const match = await seedPlayedMatch(players);
  const ballots = [
    [ben, cleo, ben],
    [cleo, cleo, ana],
    [ben, ana, ana],
  ];

  let app;
  for (const [index, voter] of players.entries()) {
    app = await renderMatchDetail(voter, match);
    await app.press('Vote awards');
    await pickNominees(app, ballots[index]);
    expect(app.getAllByRole('radio')).toHaveLength(6);
    expect(app.queryAllByRole('radio', { name: new RegExp(voter.displayName) })).toEqual([]);
    await app.press('Submit');
    await app.findByRole('button', { name: /^(Done|See results)$/ });
  }

  await app.press('See results');
  expect(
    await app.findByLabelText(
      /Butcher of the Match: Ben Brook\s+The Boss: Cleo Cruz\s+The Great Wall of China: Ana Alves/,
    ),
  ).toBeOnTheScreen();
});

it("check 8: after Mark played, each player's Community lists the other three", async () => {
  const players = await createNamedUsers('Ana Alves', 'Ben Brook', 'Cleo Cruz', 'Dev Dhar');
  await playMatches({ players, matchCount: 1 });

  for (const player of players) {
    const app = await renderApp(player);
    await app.press('Friends');
    await app.press('Community');
    for (const other of players.filter(({ id }) => id !== player.id)) {
      expect(await app.findByLabelText(other.displayName)).toHaveTextContent(/1 match together/);
    }
    expect(app.getAllByText('1 match together')).toHaveLength(3);
  }
});

it('check 9: five matches earn a free game, and using it sets the balance to 0', async () => {
  const player = await createTestUser();
  const bookableSlot = await playMatches({
    players: [player],
    matchCount: 5,
    isPartner: true,
    pointsPerMatch: 10,
    pointsForFreeGame: 50,
  });
  const app = await renderApp(player);
  await app.press('Loyalty');
  await app.findByLabelText('50 points');

  await app.press(/^Book my free game/);
  await app.press(getDateLabel(bookableSlot.slot));
  await app.press(getSlotLabel(bookableSlot));
  expect(await app.findByRole('switch', { name: 'Use my free game' })).toBeChecked();
  await app.press('Confirm');
  await waitFor(() => expect(app.queryByText('Confirm booking')).not.toBeOnTheScreen());

  await app.navigate('Tabs', { screen: 'Loyalty' });
  expect(await app.findByLabelText('0 points')).toBeOnTheScreen();
  expect(await app.findByText('−50')).toBeOnTheScreen();
  expect(
    await readCollection('bookings', { organiserId: player.id, usedFreeGame: true }),
  ).toHaveLength(1);
});
