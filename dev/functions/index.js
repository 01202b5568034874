import './disableMetadataServer.js';
import { onRequest } from 'firebase-functions/https';
import { REGION } from '../../functions/src/domain/index.js';
import * as functions from '../../functions/src/index.js';
import { getFunctionsBaseUrl } from '../emulators/getFunctionsBaseUrl.js';

export * from '../../functions/src/index.js';

process.env.FUNCTIONS_BASE_URL = getFunctionsBaseUrl();

const JOB_NAMES = ['updateMatchStates', 'generateSlots'];

/** Runs the scheduled jobs, which the emulator ignores: all of them, or the one named by `?job=`. */
export const runScheduledJobs = onRequest(
  { region: REGION, timeoutSeconds: 300 },
  async ({ query }, response) => {
    for (const name of JOB_NAMES.filter(jobName => !query.job || jobName === query.job)) {
      await functions[name].run({});
    }
    response.sendStatus(204);
  },
);
