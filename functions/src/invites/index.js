import { onRequest } from 'firebase-functions/https';
import { createCallable } from '../core/createCallable.js';
import { createContext } from '../core/createContext.js';
import { createAppInviteSchema, inviteCodeSchema, REGION } from '../domain/index.js';
import { acceptAppInvite } from './acceptAppInvite.js';
import { createAppInvite } from './createAppInvite.js';
import { getAppInvite } from './getAppInvite.js';
import { getInvitePage } from './getInvitePage.js';

export function createInviteFunctions(dependencies) {
  return {
    createAppInvite: createCallable(dependencies, {
      schema: createAppInviteSchema,
      handler: createAppInvite,
    }),
    getAppInvite: createCallable(dependencies, { schema: inviteCodeSchema, handler: getAppInvite }),
    acceptAppInvite: createCallable(dependencies, {
      schema: inviteCodeSchema,
      handler: acceptAppInvite,
    }),
    // The page has no account to count wrong codes against, so `maxInstances` bounds the guesses.
    getInvitePage: onRequest({ region: REGION, maxInstances: 2 }, (request, response) =>
      getInvitePage(createContext(dependencies), request, response),
    ),
  };
}
