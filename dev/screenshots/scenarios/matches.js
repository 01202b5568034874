import { HOUR_MS } from '../../../functions/src/domain/index.js';
import {
  createTestUser,
  getLocalTime,
  PLAYER_NAMES,
  seedFriendship,
  seedMatch,
} from '../factories.js';

const NAMES = [
  'Maximiliano Fernández-Castillo',
  'Bartholomew Featherstonehaughs',
  'Anastasia Konstantinopoulou Ng',
  ...PLAYER_NAMES,
  'Lena Fischer',
];

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function waitForText(page, text) {
  return page.getByText(text).last().waitFor();
}

function createPlayers(count) {
  return Promise.all(NAMES.slice(0, count).map(displayName => createTestUser({ displayName })));
}

/** Returns a `setUp` that seeds a match of four, organised by the signed-in account. */
function createMatchSetUp(getFields = () => ({})) {
  return async () => {
    const [account, ...joined] = (await createPlayers(7)).slice(3);
    return { account, match: await seedMatch({ organiser: account, joined, ...getFields() }) };
  };
}

/** A full match of 14 in one chain of inviters, with long names, teams and a waiting list. */
async function seedExtremeMatch() {
  const players = await createPlayers(NAMES.length);
  const [account, ...joined] = players.slice(0, 14);
  const userIds = players.map(({ id }) => id);
  const match = await seedMatch({
    organiser: account,
    joined,
    waitlisted: players.slice(14, 16),
    invited: players.slice(16),
    title: 'The Extremely Long-Running Thursday Night Championship Final',
    maxPlayers: 14,
    inviterByUserId: Object.fromEntries(userIds.slice(1).map((id, index) => [id, userIds[index]])),
    teams: { home: userIds.slice(0, 7), away: userIds.slice(7, 14) },
  });
  return { account, match, players };
}

function createDetailScenario(name, { matchId, expectedText, setUp }) {
  return {
    name,
    setUp,
    async steps({ page, data, navigate }) {
      await navigate('MatchDetail', { matchId: matchId ?? data.match.id });
      await waitForText(page, expectedText);
    },
  };
}

export default [
  {
    name: 'detail',
    async steps({ page, navigate, capture, goOffline }) {
      await navigate('MatchDetail', { matchId: 'next' });
      await waitForText(page, 'Brought by Inés');
      await capture();
      await getButton(page, 'Match options').click();
      await capture('menu');
      await getButton(page, 'Hand over the match').click();
      await page.getByRole('radio').first().click();
      await capture('handover');
      await getButton(page, 'Close').click();
      await getButton(page, /^Inés/).click();
      await getButton(page, 'Remove from match').click();
      await capture('remove');
      await getButton(page, 'Not now').click();
      await page.getByText('When and where').scrollIntoViewIfNeeded();
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'detail-extreme',
    setUp: seedExtremeMatch,
    async steps({ page, data, navigate, capture, scaleText }) {
      await navigate('MatchDetail', { matchId: data.match.id });
      await waitForText(page, 'Brought by Anastasia');
      await capture();
      await page.getByText('Brought by Theo').scrollIntoViewIfNeeded();
      await capture('chain');
      await page.getByText('No reply yet').scrollIntoViewIfNeeded();
      await capture('waiting-list');
      await scaleText(2);
      await page.getByText('14 joined').last().scrollIntoViewIfNeeded();
      await capture('large-text');
    },
  },
  {
    name: 'detail-invited',
    async steps({ page, navigate, capture }) {
      await navigate('MatchDetail', { matchId: 'full' });
      await waitForText(page, 'Brought by Tom');
      await capture();
      await getButton(page, 'Accept').click();
      await getButton(page, 'Join waiting list').waitFor();
      await capture('full');
    },
  },
  {
    name: 'detail-waitlisted',
    async setUp() {
      const { match, players } = await seedExtremeMatch();
      return { account: players[15], match };
    },
    async steps({ page, data, navigate, capture }) {
      await waitForText(page, 'invited you to');
      await capture('home');
      await navigate('MatchDetail', { matchId: data.match.id });
      await waitForText(page, 'Brought by Anastasia');
      await capture();
    },
  },
  {
    name: 'detail-after-cutoff',
    setUp: createMatchSetUp(() => ({ startsAt: Date.now() + 20 * HOUR_MS })),
    async steps({ page, data, navigate }) {
      await navigate('MatchDetail', { matchId: data.match.id });
      await getButton(page, 'Match options').click();
      await getButton(page, 'Call the complex').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'detail-played',
    setUp: createMatchSetUp(() => ({ state: 'played', startsAt: getLocalTime(-1, 19) })),
    async steps({ page, data, navigate, capture }) {
      await navigate('MatchDetail', { matchId: data.match.id });
      await waitForText(page, 'Brought by you');
      await capture();
      await getButton(page, 'Add the score').click();
      await getButton(page, 'Increase Yellow goals').click();
      await capture('score');
    },
  },
  createDetailScenario('detail-closed', { matchId: 'results', expectedText: 'Brought by Inés' }),
  createDetailScenario('detail-cancelled', {
    expectedText: 'Brought by you',
    setUp: createMatchSetUp(() => ({ state: 'cancelled', cancellationReason: 'Flooded pitch' })),
  }),
  createDetailScenario('detail-no-access', {
    matchId: 'today-late',
    expectedText: "You're not in this match",
  }),
  {
    name: 'detail-loading',
    setUp: ({ holdReads }) => holdReads('matches'),
    async steps({ page, navigate, capture, goOffline }) {
      await navigate('MatchDetail', { matchId: 'next' });
      await getButton(page, 'Back').waitFor();
      await capture();
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'edit',
    async steps({ page, navigate, capture }) {
      await navigate('EditMatch', { matchId: 'next' });
      await getButton(page, 'Save changes').waitFor();
      await capture();
      await page.getByLabel('Match title').fill('Five '.repeat(13));
      await getButton(page, 'Save changes').click();
      await waitForText(page, 'characters or fewer');
      await capture('invalid');
    },
  },
  {
    name: 'teams',
    setUp: createMatchSetUp(),
    async steps({ page, data, navigate, capture }) {
      await navigate('Teams', { matchId: data.match.id });
      await waitForText(page, 'No teams yet');
      await capture('empty');
      await getButton(page, 'Draw two teams').click();
      await getButton(page, 'Draw again').waitFor();
      await capture();
    },
  },
  {
    name: 'teams-extreme',
    setUp: seedExtremeMatch,
    async steps({ page, data, navigate }) {
      await navigate('Teams', { matchId: data.match.id });
      await getButton(page, /^Ines.*, Yellow/).click();
    },
  },
  {
    name: 'picker',
    async steps({ page, navigate, capture, holdCallable }) {
      await navigate('InvitePicker', { matchId: 'next', isNewBooking: true });
      await page.getByRole('checkbox').first().waitFor();
      await capture('replay');
      await page.getByLabel('Search players').fill('zzz');
      await capture('no-results');
      await getButton(page, 'Clear search').click();
      await holdCallable('invitePlayers');
      await getButton(page, /^Send \d/).click();
      await capture('submitting');
    },
  },
  {
    name: 'picker-friends',
    async setUp() {
      const [account, ...friends] = await createPlayers(NAMES.length);
      await Promise.all(friends.map(friend => seedFriendship(account, friend)));
      return { account, match: await seedMatch({ organiser: account }) };
    },
    async steps({ page, data, navigate, capture, goOffline, scaleText }) {
      await navigate('InvitePicker', { matchId: data.match.id });
      await page.getByRole('checkbox').first().waitFor();
      await capture();
      await getButton(page, 'Select all in Friends').click();
      await goOffline();
      await capture('offline');
      await scaleText(2);
      await capture('large-text');
    },
  },
  {
    name: 'picker-empty',
    setUp: createMatchSetUp(),
    async steps({ page, data, navigate }) {
      await navigate('InvitePicker', { matchId: data.match.id, isNewBooking: true });
      await waitForText(page, 'Nobody to invite yet');
    },
  },
  {
    name: 'picker-error',
    async steps({ page, navigate, failReads }) {
      await failReads('communityLinks');
      await navigate('InvitePicker', { matchId: 'next' });
      await getButton(page, 'Retry').waitFor();
    },
  },
];
