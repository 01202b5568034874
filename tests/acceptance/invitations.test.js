import {
  createTestUsers,
  seedBookableSlot,
  seedFriendship,
  seedMatch,
} from '../../dev/factories/index.js';
import { formatTime } from '../../functions/src/domain/index.js';
import { readDocument } from '../support/database.js';
import { createNamedUsers, renderMatchDetail } from '../support/matchScreens.js';
import { renderApp } from '../support/renderApp.js';

it('check 3: an invited friend accepts on Home and appears as a participant', async () => {
  const [ana, ben] = await createNamedUsers('Ana Alves', 'Ben Brook');
  await seedFriendship(ana, ben);
  const { complex, slot } = await seedBookableSlot();
  const anaApp = await renderApp(ana);
  await anaApp.navigate('ComplexDetail', {
    complexId: complex.id,
    businessDate: slot.businessDate,
  });
  await anaApp.press(new RegExp(formatTime(slot.startsAt, complex.timezone)));
  await anaApp.press('Confirm');
  await anaApp.press('Ben Brook');
  await anaApp.press('Send 1 invitation');
  await anaApp.findByText('No reply yet');

  const benApp = await renderApp(ben);
  await benApp.findByLabelText(/^Open invitation from Ana Alves/);
  await benApp.press('Accept');

  expect(await anaApp.findByText('Brought by you')).toBeOnTheScreen();
  expect(anaApp.getByLabelText('Ben Brook')).toHaveTextContent(/Brought by you/);
});

it('check 4: a friend of a friend joins and shows as brought by their inviter', async () => {
  const [ana, ben, cleo] = await createNamedUsers('Ana Alves', 'Ben Brook', 'Cleo Cruz');
  await seedFriendship(ben, cleo);
  const match = await seedMatch({ organiser: ana, joined: [ben] });
  const benApp = await renderMatchDetail(ben, match);
  await benApp.press('Bring friends');
  await benApp.press('Cleo Cruz');
  await benApp.press('Send 1 invitation');

  const cleoApp = await renderApp(cleo);
  await cleoApp.press('Accept');

  const anaApp = await renderMatchDetail(ana, match);
  await anaApp.findByText('Brought by Ben');
  expect(anaApp.getByLabelText('Cleo Cruz')).toHaveTextContent(/Brought by Ben/);
});

it('check 5: the seventh acceptance of a match for 6 shows "Match full"', async () => {
  const [seventh, organiser, ...joined] = await createTestUsers(7);
  const match = await seedMatch({ organiser, joined, invited: [seventh], maxPlayers: 6 });
  const app = await renderApp(seventh);

  await app.press('Accept');

  expect(await app.findByText('Match full')).toBeOnTheScreen();
  expect((await readDocument(`matches/${match.id}`)).joinedIds).toEqual(match.joinedIds);
});
