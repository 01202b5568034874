import { createTestUser } from '../../dev/factories/index.js';
import { renderApp } from './renderApp.js';

export function createNamedUsers(...displayNames) {
  return Promise.all(displayNames.map(displayName => createTestUser({ displayName })));
}

/** Renders the app as `user` and opens Match detail. */
export async function renderMatchDetail(user, match) {
  const app = await renderApp(user);
  await app.navigate('MatchDetail', { matchId: match.id });
  return app;
}
