import { logger } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { createContext } from '../core/createContext.js';
import { getAutomaticPlayedTime, getClosingTime, REGION } from '../domain/index.js';
import { advanceMatchState } from './advanceMatchState.js';

export const PAGE_SIZE = 25;

// The cursor moves past a match that failed, so such matches cannot fill every page.
async function* listDueMatchIds({ db, clock }, state, getDueTime) {
  const delayMs = getDueTime({ endsAt: 0 });
  const firstPageQuery = db
    .collection('matches')
    .where('state', '==', state)
    .where('endsAt', '<=', new Date(clock.now() - delayMs))
    .orderBy('endsAt')
    .select('endsAt')
    .limit(PAGE_SIZE);

  let pageQuery = firstPageQuery;
  while (pageQuery) {
    const { docs } = await pageQuery.get();
    yield* docs.map(snapshot => snapshot.id);
    pageQuery = docs.length === PAGE_SIZE ? firstPageQuery.startAfter(docs.at(-1)) : null;
  }
}

// Sequential, because matches that share players would contend for the same documents.
async function advanceDueMatches(context, state, getDueTime) {
  for await (const matchId of listDueMatchIds(context, state, getDueTime)) {
    try {
      await advanceMatchState(context, matchId);
    } catch (error) {
      logger.error(`advanceMatchState failed for matchId ${matchId}`, error);
    }
  }
}

export function createUpdateMatchStates(dependencies) {
  const options = { region: REGION, schedule: 'every 5 minutes', timeoutSeconds: 290 };
  return onSchedule(options, async () => {
    const context = createContext(dependencies);
    await advanceDueMatches(context, 'upcoming', getAutomaticPlayedTime);
    await advanceDueMatches(context, 'played', getClosingTime);
  });
}
