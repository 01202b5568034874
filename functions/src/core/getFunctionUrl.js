import { projectID } from 'firebase-functions/params';
import { REGION } from '../domain/index.js';

/** Returns the public address of an HTTP function. `FUNCTIONS_BASE_URL` sets another origin. */
export function getFunctionUrl(name) {
  const baseUrl =
    process.env.FUNCTIONS_BASE_URL ?? `https://${REGION}-${projectID.value()}.cloudfunctions.net`;
  return `${baseUrl}/${name}`;
}
