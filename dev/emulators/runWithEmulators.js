import { readFile, writeFile } from 'node:fs/promises';
import { execa } from 'execa';
import { getPorts, HOST, PROJECT_ID } from './settings.js';

const DEV_CONFIG_PATH = '.firebase.dev.json';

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
  for (const name of ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks']) {
    config.emulators[name] = { host: HOST, port: ports[name] };
  }
  config.emulators.firestore.websocketPort = ports.firestoreWebSocket;
  await writeFile(DEV_CONFIG_PATH, JSON.stringify(config, null, 2));
}

function quoteForShell(argument) {
  return `'${argument.replaceAll("'", "'\\''")}'`;
}

/** Starts the emulators, runs `command` (an array of arguments), stops them, and returns its exit code. */
export async function runWithEmulators(command, { functionsSource = 'dev/functions' } = {}) {
  await writeDevConfig(functionsSource);
  const { exitCode } = await execa(
    'firebase',
    [
      'emulators:exec',
      ...['--config', DEV_CONFIG_PATH, '--project', PROJECT_ID],
      ...['--only', 'auth,firestore,functions', '--log-verbosity', 'QUIET'],
      command.map(quoteForShell).join(' '),
    ],
    { env: EMULATOR_ENVIRONMENT, stdio: 'inherit', reject: false },
  );
  return exitCode ?? 1;
}
