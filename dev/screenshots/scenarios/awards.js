import { writeFile } from 'node:fs/promises';
import { AWARDS } from '../../../functions/src/domain/index.js';
import { createTestUser, getLocalTime, seedComplex, seedMatch } from '../factories.js';
import { OUTPUT_DIRECTORY } from '../runScenario.js';

const COMMIT_URL_PATTERN = /documents:commit/;

const EXTREME_NAMES = [
  'Maximiliano Fernández-Etchever',
  'Alexandria Wolfeschlegelsteinh',
  '<b>Tom</b>',
  'Tom Gray',
  'Tom Green',
  'Tom Hall',
  ...['Ana', 'Ben', 'Cleo', 'Dev', 'Eli', 'Femi', 'Gus', 'Hana'],
];

// Stands in for an uploaded photo.
const PORTRAIT_URL = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"><rect width="256" height="256" fill="#3C7A99"/><ellipse cx="128" cy="262" rx="104" ry="88" fill="#C62828"/><circle cx="128" cy="96" r="56" fill="#2B1B12"/><ellipse cx="128" cy="114" rx="46" ry="54" fill="#D9A273"/></svg>`,
)}`;

/** `getFields(playerIds)` returns the match's fields. The last player is signed in. */
async function seedExtremeMatch(getFields = () => ({})) {
  const players = await Promise.all(
    EXTREME_NAMES.map((displayName, index) =>
      createTestUser({ displayName, photoUrl: index === 0 ? PORTRAIT_URL : null }),
    ),
  );
  const match = await seedMatch({
    complex: await seedComplex({
      name: 'Complexe Sportif Intercommunal de la Vallée de Chevreuse Sud',
    }),
    organiser: players[0],
    joined: players.slice(1),
    title: 'The Extraordinarily Long-Awaited End of Season Grudge Match!',
    maxPlayers: players.length,
    state: 'played',
    startsAt: getLocalTime(-1, 19),
    ...getFields(players.map(player => player.id)),
  });
  return { account: players.at(-1), matchId: match.id };
}

async function saveShareImage({ page, getDeviceEntries }, name) {
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.waitForFunction(() => window.device.getState().entries.some(entry => entry.imageUri));
  const { imageUri } = (await getDeviceEntries()).find(entry => entry.imageUri);
  await writeFile(`${OUTPUT_DIRECTORY}/awards/${name}-image.png`, imageUri.split(',')[1], 'base64');
}

function createResultsScenario(name, setUp) {
  return {
    name,
    setUp,
    async steps(helpers) {
      await helpers.navigate('Results', { matchId: helpers.data.matchId });
      await helpers.page.getByRole('button', { name: 'Share', disabled: false }).waitFor();
      await helpers.capture();
      await saveShareImage(helpers, name);
    },
  };
}

function seedResults(getWinnerIds, fields) {
  return seedExtremeMatch(playerIds => {
    const winnerIds = getWinnerIds(playerIds);
    const mapAwards = getValue =>
      Object.fromEntries(AWARDS.map((award, index) => [award, getValue(winnerIds[index])]));
    return {
      winnerByAward: mapAwards(winnerId => winnerId),
      voteCountByAward: mapAwards(winnerId => (winnerId ? 7 : 0)),
      resultsComputedAt: new Date(),
      ...fields,
    };
  });
}

async function pickNominees(page, labels) {
  for (const name of labels) {
    await page.getByRole('radio', { name }).click();
  }
}

function createLoadingScenario(name, route) {
  return {
    name,
    async setUp({ holdReads }) {
      await holdReads('matches');
    },
    async steps({ page, navigate }) {
      await navigate(route, { matchId: 'results' });
      await page.getByRole('button', { name: 'Back' }).waitFor();
    },
  };
}

export default [
  {
    name: 'vote',
    async steps({ page, navigate, capture, goOffline }) {
      await navigate('AwardsVote', { matchId: 'open-vote' });
      await pickNominees(page, [/^Karim.*Butcher/, /^Inés.*Boss/]);
      await capture();
      await goOffline();
      await page.getByText('Reconnect to vote').waitFor();
      await capture('offline');
    },
  },
  {
    name: 'vote-extreme',
    setUp: () => seedExtremeMatch(),
    async steps({ page, data, navigate, capture, scaleText }) {
      await navigate('AwardsVote', { matchId: data.matchId });
      await pickNominees(page, [/^Maximiliano.*Butcher/, /^Tom Green.*Boss/, /^Tom Hall.*Wall/]);
      await capture();
      await scaleText(2);
      await capture('large-text');
      await page.getByRole('button', { name: 'Submit' }).click();
      await page.getByRole('heading', { name: 'Your votes are in' }).waitFor();
      await capture('waiting');
    },
  },
  {
    name: 'vote-connection-lost',
    setUp: () => seedExtremeMatch(),
    async steps({ page, data, navigate, capture }) {
      await navigate('AwardsVote', { matchId: data.matchId });
      await pickNominees(page, [/^Ana.*Butcher/, /^Ben.*Boss/, /^Cleo.*Wall/]);
      const submitButton = page.getByRole('button', { name: 'Submit' });
      await page.route(COMMIT_URL_PATTERN, route => route.abort());
      await submitButton.click();
      await page.getByText('Something went wrong').waitFor();
      await capture();
      // This time the ballot is stored, and only its acknowledgement is lost.
      await page.route(COMMIT_URL_PATTERN, route => route.fetch().then(() => route.abort()));
      await submitButton.click();
      await page.getByRole('heading', { name: 'Your votes are in' }).waitFor();
    },
  },
  {
    name: 'entry-points',
    async steps({ page, navigate, capture }) {
      await page.getByRole('button', { name: /^Replay/ }).scrollIntoViewIfNeeded();
      await capture('home');
      await navigate('MatchDetail', { matchId: 'open-vote' });
      await page.getByRole('button', { name: 'Vote awards', exact: true }).waitFor();
      await capture('vote');
      await navigate('MatchDetail', { matchId: 'results' });
      await page.getByRole('button', { name: 'Results' }).waitFor();
      await capture('results');
    },
  },
  {
    name: 'voting-status',
    setUp: () => seedExtremeMatch(() => ({ startsAt: getLocalTime(-5, 19) })),
    async steps({ page, data, navigate, capture }) {
      await navigate('AwardsVote', { matchId: data.matchId });
      await page.getByText('Voting has closed').waitFor();
      await capture('counting');
      await navigate('AwardsVote', { matchId: 'next' });
      await page.getByText('Nothing to vote on').waitFor();
      await capture('unavailable');
    },
  },
  createResultsScenario('results', () => ({ matchId: 'results' })),
  createResultsScenario('results-no-winner', () => ({ matchId: 'weekly-2' })),
  createResultsScenario('results-extreme', () =>
    seedResults(ids => [ids[1], ids[0], ids[2]], { score: { home: 12, away: 10 } }),
  ),
  createResultsScenario('results-sweep', () =>
    seedResults(ids => [ids[0], ids[0], ids[0]], { title: null }),
  ),
  createResultsScenario('results-deleted-winner', () =>
    seedResults(ids => ['deleted', ids[3], ids[3]], { title: 'Sunday League' }),
  ),
  {
    name: 'past',
    async steps({ page, navigate, capture, goOffline, scaleText }) {
      await navigate('PastMatches');
      await page.getByRole('button', { name: /^Replay Dome Legends/ }).waitFor();
      await capture();
      await goOffline();
      await capture('offline');
      await scaleText(2);
      await capture('large-text');
    },
  },
  {
    name: 'past-empty',
    account: 'rookie',
    async steps({ page, navigate }) {
      await navigate('PastMatches');
      await page.getByText('No past matches yet').waitFor();
    },
  },
  {
    name: 'past-error',
    async setUp({ failReads }) {
      await failReads('matches');
    },
    async steps({ page, navigate }) {
      await navigate('PastMatches');
      await page.getByRole('button', { name: 'Back' }).waitFor();
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  createLoadingScenario('vote-loading', 'AwardsVote'),
  createLoadingScenario('results-loading', 'Results'),
  createLoadingScenario('past-loading', 'PastMatches'),
];
