import { HttpsError, onCall } from 'firebase-functions/https';
import { ValidationError } from 'yup';
import { createInvalidInputError, REGION } from '../domain/index.js';
import { getActiveProfile } from './activeProfile.js';
import { createContext } from './createContext.js';
import { toHttpsError } from './toHttpsError.js';

/** Yup looks each key up in a plain object, and throws a TypeError for one such as `constructor`. */
function omitInheritedKeys(value) {
  if (Array.isArray(value)) {
    return value.map(omitInheritedKeys);
  }
  if (value === null || typeof value !== 'object') {
    return value;
  }
  const entries = Object.entries(value).filter(([key]) => !(key in Object.prototype));
  return Object.fromEntries(entries.map(([key, entry]) => [key, omitInheritedKeys(entry)]));
}

function parseInput(schema, data) {
  try {
    return schema.validateSync(omitInheritedKeys(data ?? {}), { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const topLevelField = error.path.split(/[.[]/)[0];
    throw createInvalidInputError(topLevelField || 'data', error.message);
  }
}

/**
 * Builds a callable that checks sign-in, `schema` and the caller's profile, then runs
 * `handler({ db, pushGateway, clock, userId, profile }, input)`.
 * With `requiresProfile: false`, `profile` is null and the handler checks the account itself.
 */
export function createCallable(dependencies, { schema, handler, requiresProfile = true, options }) {
  return onCall({ region: REGION, ...options }, async request => {
    if (!request.auth) {
      throw new HttpsError('unauthenticated', 'request.auth is missing', {
        reason: 'permission-denied',
      });
    }
    try {
      const input = parseInput(schema, request.data);
      const context = createContext(dependencies);
      const userId = request.auth.uid;
      const profile = requiresProfile ? await getActiveProfile(context.db, userId) : null;
      return await handler({ ...context, userId, profile }, input);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}
