import { REGION } from '../../functions/src/domain/index.js';
import { getPorts, HOST, PROJECT_ID } from './settings.js';

/** Runs the scheduled function `name` once in the Functions emulator. */
export async function runScheduledJob(name) {
  const response = await fetch(
    `http://${HOST}:${getPorts().functions}/${PROJECT_ID}/${REGION}/runScheduledJobs?job=${name}`,
    { method: 'POST' },
  );
  if (!response.ok) {
    throw new Error(`Scheduled job ${name} failed with HTTP status ${response.status}`);
  }
}
