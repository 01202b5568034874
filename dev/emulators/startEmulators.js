import { initializeApp } from 'firebase-admin/app';
import { startServerProcess } from '../commands/startServerProcess.js';
import { getFunctionsBaseUrl } from './getFunctionsBaseUrl.js';
import { prepareFirebaseCommand } from './prepareFirebaseCommand.js';
import { getPorts, HOST, PROJECT_ID } from './settings.js';

// Function logs and errors, and the CLI's failures, without its line for each invocation.
const LOG_PATTERN = /^>(?!.*Callable request verification passed)|Error|Failed|download/;

/** Starts the emulators and points this process's default Admin app at them. */
export async function startEmulators() {
  const { options, env } = await prepareFirebaseCommand();
  const ports = getPorts();
  Object.assign(process.env, env, {
    FUNCTIONS_BASE_URL: getFunctionsBaseUrl(),
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  });
  initializeApp({ projectId: PROJECT_ID });
  return startServerProcess({
    name: 'The Firebase emulators',
    command: ['firebase', 'emulators:start', ...options],
    readyPattern: /All emulators ready/,
    logPattern: LOG_PATTERN,
  });
}
