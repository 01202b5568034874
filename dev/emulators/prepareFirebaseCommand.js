import { readFile, writeFile } from 'node:fs/promises';
import { checkEmulatorPrerequisites, checkPorts } from '../commands/prerequisites.js';
import { getPorts, HOST, PROJECT_ID } from './settings.js';

const DEV_CONFIG_PATH = '.firebase.dev.json';
const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

const EMULATOR_ENVIRONMENT = {
  // Without a limit, a burst of calls starts 50 function processes.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

/** Derives a configuration from firebase.json that loads the dev functions entry. */
async function writeDevConfig(functionsSource) {
  const config = JSON.parse(await readFile('firebase.json', 'utf8'));
  const ports = getPorts();
  config.functions.source = functionsSource;
  for (const name of EMULATOR_NAMES) {
    config.emulators[name] = { host: HOST, port: ports[name] };
  }
  config.emulators.firestore.websocketPort = ports.firestoreWebSocket;
  await writeFile(DEV_CONFIG_PATH, JSON.stringify(config, null, 2));
}

/** Checks that the emulators can start, and returns the Firebase CLI's options and environment. */
export async function prepareFirebaseCommand(functionsSource = 'dev/functions') {
  await checkEmulatorPrerequisites();
  await checkPorts([...EMULATOR_NAMES, 'firestoreWebSocket']);
  await writeDevConfig(functionsSource);
  return {
    options: [
      ...['--config', DEV_CONFIG_PATH, '--project', PROJECT_ID],
      ...['--only', 'auth,firestore,functions'],
    ],
    env: EMULATOR_ENVIRONMENT,
  };
}
