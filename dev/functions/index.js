import './disableMetadataServer.js';
import { onRequest } from 'firebase-functions/https';
import { REGION } from '../../functions/src/domain/index.js';
import * as functions from '../../functions/src/index.js';

export * from '../../functions/src/index.js';

/** Runs the scheduled jobs, which the emulator ignores. */
export const runScheduledJobs = onRequest({ region: REGION, cors: true }, async (_, response) => {
  await functions.updateMatchStates.run({});
  await functions.generateSlots.run({});
  response.sendStatus(204);
});
