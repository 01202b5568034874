import { getFunctionsBaseUrl } from './getFunctionsBaseUrl.js';

/** Runs the scheduled function `name` once in the Functions emulator. */
export async function runScheduledJob(name) {
  const response = await fetch(`${getFunctionsBaseUrl()}/runScheduledJobs?job=${name}`, {
    method: 'POST',
  });
  if (!response.ok) {
    throw new Error(`Scheduled job ${name} failed with HTTP status ${response.status}`);
  }
}
