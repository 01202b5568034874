import { onRequest } from 'firebase-functions/https';
import { createCallable } from '../core/createCallable.js';
import { createContext } from '../core/createContext.js';
import { profileSchema, REGION } from '../domain/index.js';
import { getProfilePhoto } from './getProfilePhoto.js';
import { saveProfile } from './saveProfile.js';

export function createProfileFunctions(dependencies) {
  return {
    saveProfile: createCallable(dependencies, {
      schema: profileSchema,
      handler: saveProfile,
      requiresProfile: false,
    }),
    getProfilePhoto: onRequest({ region: REGION, cors: true }, (request, response) =>
      getProfilePhoto(createContext(dependencies), request, response),
    ),
  };
}
