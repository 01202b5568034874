import { fireEvent, waitFor } from '@testing-library/react-native';
import {
  createId,
  createTestUser,
  createTestUsers,
  getLocalTime,
  seedBlock,
  seedCommunityLink,
  seedFriendship,
  seedMatch,
} from '../../dev/factories/index.js';
import { leaveMatch, removePlayer } from '../../src/features/matches/matchesApi';
import { closeTestClient, createTestClient } from '../support/createTestClient.js';
import { readCollection, readDocument } from '../support/database.js';
import { createNamedUsers, renderMatchDetail } from '../support/matchScreens.js';
import { renderApp } from '../support/renderApp.js';

function readMatch(match) {
  return readDocument(`matches/${match.id}`);
}

async function callAsUser(user, request, input) {
  const firebase = await createTestClient(user);
  await request(firebase, input);
  await closeTestClient(firebase);
}

async function renderInvitePicker(user, match, params) {
  const app = await renderApp(user);
  await app.navigate('InvitePicker', { matchId: match.id, ...params });
  return app;
}

async function pressMenuAction(app, title) {
  await app.press('Match options');
  await app.press(title);
}

describe('invitation on Home', () => {
  it('warns of an overlap with a joined match', async () => {
    const [player, organiser] = await createTestUsers(2);
    const ownMatch = await seedMatch({ organiser: player });
    await seedMatch({ organiser, invited: [player] });

    const app = await renderApp(player);

    expect(
      await app.findByText(`Overlaps your 19:00 match at ${ownMatch.complexName}`),
    ).toBeOnTheScreen();
  });

  it('disables the answers offline and says why', async () => {
    const [player, organiser] = await createTestUsers(2);
    await seedMatch({ organiser, invited: [player] });
    const app = await renderApp(player);
    await app.findByLabelText('Accept');

    app.setConnected(false);

    expect(app.getByLabelText('Accept')).toBeDisabled();
    expect(app.getByText(/Reconnect to answer/)).toBeOnTheScreen();
  });

  it('shows a decline to the organiser', async () => {
    const [player, organiser] = await createTestUsers(2);
    const match = await seedMatch({ organiser, invited: [player] });
    const organiserApp = await renderMatchDetail(organiser, match);

    await (await renderApp(player)).press('Decline');

    expect(await organiserApp.findByText('Declined')).toBeOnTheScreen();
  });
});

describe('waiting list', () => {
  it('is offered after "Match full", and shows the position as it changes', async () => {
    const [player, first, organiser, ...joined] = await createTestUsers(8);
    const match = await seedMatch({
      organiser,
      joined,
      invited: [player],
      waitlisted: [first],
      maxPlayers: 6,
    });
    const app = await renderApp(player);

    await app.press('Accept');
    await app.press('Join waiting list');
    await app.findByText("You're number 2 in line");
    await callAsUser(joined[0], leaveMatch, { matchId: match.id });

    expect(await app.findByText("You're first in line")).toBeOnTheScreen();
  });

  it('can be left from Match detail', async () => {
    const [player, organiser, ...joined] = await createTestUsers(7);
    const match = await seedMatch({ organiser, joined, waitlisted: [player], maxPlayers: 6 });
    const app = await renderMatchDetail(player, match);

    await app.press('Leave waiting list');
    await app.press('Leave');

    expect(await app.findByText('No matches yet')).toBeOnTheScreen();
  });
});

describe('Invite picker', () => {
  it('renders one row per tick, and sends more than 50 invitations', async () => {
    const [organiser, ...members] = await createTestUsers(53);
    await Promise.all(members.map(member => seedCommunityLink(organiser, member)));
    const match = await seedMatch({ organiser });
    const app = await renderInvitePicker(organiser, match);
    // Alphabetical order puts these first only once both batches of profiles have loaded.
    await Promise.all(['Player 10', 'Player 17'].map(name => app.findByLabelText(name)));
    await app.press('Select all in Community');
    const getRowProps = () => app.getAllByRole('checkbox').map(row => row.props);
    const previousProps = getRowProps();

    await app.press('Player 10');
    expect(getRowProps().filter(props => !previousProps.includes(props))).toHaveLength(1);
    await app.press('Send 51 invitations');

    await app.findByText('Invitations sent');
    expect((await readMatch(match)).invitedIds).toHaveLength(51);
  });

  it('searches any word without accents, and marks a player who is in the match', async () => {
    const [organiser, ...friends] = await createNamedUsers('Sam', 'Marie Éléonore', 'Søren');
    await Promise.all(friends.map(friend => seedFriendship(organiser, friend)));
    const app = await renderInvitePicker(
      organiser,
      await seedMatch({ organiser, joined: [friends[0]] }),
    );
    await app.findByText('Søren');

    await app.type('Search players', 'eleo');

    expect(app.getByText('Marie Éléonore')).toBeOnTheScreen();
    expect(app.getByText('Playing')).toBeOnTheScreen();
    expect(app.queryByText('Søren')).toBeNull();
  });

  it('pre-ticks the players of a Replay, except deleted and blocked ones', async () => {
    const [organiser, former, blocked, other] = await createNamedUsers('Sam', 'Ines', 'Bo', 'Yuki');
    const deleted = { id: createId() };
    await Promise.all(
      [former, blocked, other, deleted].map(user => seedCommunityLink(organiser, user)),
    );
    await seedBlock(organiser, blocked);
    const pastMatch = await seedMatch({
      organiser,
      joined: [former, blocked, deleted],
      state: 'closed',
      startsAt: getLocalTime(-7, 19),
    });
    const match = await seedMatch({ organiser, replayOfMatchId: pastMatch.id });

    const app = await renderInvitePicker(organiser, match, { isNewBooking: true });

    await app.findByLabelText('Send 1 invitation');
    expect(app.getByRole('checkbox', { checked: true })).toHaveTextContent(/Ines/);
  });
});

describe('Match detail', () => {
  it('shows exact cost shares', async () => {
    const [organiser, ...joined] = await createTestUsers(9);

    const app = await renderMatchDetail(joined.at(-1), await seedMatch({ organiser, joined }));

    expect(await app.findByText('8 pay €8.89, 1 pays €8.88')).toBeOnTheScreen();
    expect(app.getByText('Your share €8.88')).toBeOnTheScreen();
  });

  it('returns to Home after the player leaves', async () => {
    const [organiser, player] = await createTestUsers(2);
    const app = await renderMatchDetail(player, await seedMatch({ organiser, joined: [player] }));

    await pressMenuAction(app, 'Leave match');
    await app.press('Leave');

    expect(await app.findByText('No matches yet')).toBeOnTheScreen();
  });

  it('shows the lost-access state when the player is removed', async () => {
    const [organiser, player] = await createTestUsers(2);
    const match = await seedMatch({ organiser, joined: [player] });
    const app = await renderMatchDetail(player, match);
    await app.findByText("Who's playing");

    await callAsUser(organiser, removePlayer, { matchId: match.id, userId: player.id });

    expect(await app.findByText("You're not in this match")).toBeOnTheScreen();
  });

  it('hides the chat from an invited player', async () => {
    const [organiser, player] = await createTestUsers(2);
    const match = await seedMatch({ organiser, invited: [player] });
    const app = await renderApp(player);

    await app.navigate('MatchDetail', { matchId: match.id, tab: 'chat' });

    expect(await app.findByText("Who's playing")).toBeOnTheScreen();
    expect(app.queryByRole('tab', { name: 'Chat' })).toBeNull();
  });
});

describe('organiser tools', () => {
  async function renderAsOrganiser(fields) {
    const [organiser, player] = await createNamedUsers('Sam Okafor', 'Ines Moreau');
    const match = await seedMatch({ organiser, joined: [player], ...fields });
    const app = await renderMatchDetail(organiser, match);
    await app.findByText('Brought by you');
    return { app, match };
  }

  it('edits the title and maxPlayers', async () => {
    const { app } = await renderAsOrganiser();

    await pressMenuAction(app, 'Edit match');
    await app.type('Match title', 'Friday Five');
    await app.press(/^Increase/);
    await app.press('Save changes');

    expect(await app.findByRole('heading', { name: 'Friday Five' })).toBeOnTheScreen();
    expect(app.getByText(/9 places left/)).toBeOnTheScreen();
  });

  it('removes a player', async () => {
    const { app } = await renderAsOrganiser();

    await app.press('Ines Moreau');
    await app.press('Remove from match');
    await app.press('Remove');

    expect(await app.findByText('1 joined')).toBeOnTheScreen();
  });

  it('hands the match over', async () => {
    const { app } = await renderAsOrganiser();

    await pressMenuAction(app, 'Hand over the match');
    fireEvent.press(await app.findByRole('radio', { name: 'Ines Moreau' }));
    await app.press('Hand over');

    await waitFor(() => expect(app.getByLabelText('Ines Moreau')).toHaveTextContent(/Organiser/));
  });

  it('reminds an invited player, and then disables the reminder', async () => {
    const invitee = await createTestUser();
    const { app } = await renderAsOrganiser({ invited: [invitee] });

    await pressMenuAction(app, 'Send a reminder');
    await app.findByText('Reminder sent');
    await app.press('Match options');

    await app.findByText(/You can remind again on/);
    expect(app.getByLabelText('Send a reminder')).toBeDisabled();
    expect(await readCollection(`profiles/${invitee.id}/notifications`)).toMatchObject([
      { type: 'invitationReminder' },
    ]);
  });

  it('shares the roster as text', async () => {
    const { app } = await renderAsOrganiser();

    await pressMenuAction(app, 'Share roster');

    expect(app.services.shareSheet.sharedItems[0].message).toContain(
      'Playing\n1. Sam Okafor\n2. Ines Moreau\n\n8 places left\n\n€40 each',
    );
  });

  it('draws teams and swaps two players', async () => {
    const { app, match } = await renderAsOrganiser();
    await pressMenuAction(app, 'Draw teams');
    await app.press('Draw two teams');
    await app.findByLabelText(/, Yellow$/);
    const { teams } = await readMatch(match);

    await app.press(/, Yellow$/);
    await app.press(/, Black$/);

    await app.findByText('Tap a player to swap them.');
    expect((await readMatch(match)).teams).toEqual({ home: teams.away, away: teams.home });
  });

  it('records the score of a played match', async () => {
    const { app } = await renderAsOrganiser({ state: 'played', startsAt: getLocalTime(-1, 19) });

    await app.press('Add the score');
    await app.press('Increase Black goals');
    await app.press('Save score');

    expect(await app.findByLabelText('Yellow 0, Black 1')).toBeOnTheScreen();
  });
});
