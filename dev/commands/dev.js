import { utimes, watch } from 'node:fs/promises';
import { HOUR_MS, MINUTE_MS } from '../../functions/src/domain/index.js';
import { runScheduledJob } from '../emulators/runScheduledJob.js';
import { getPorts, HOST } from '../emulators/settings.js';
import { startEmulators } from '../emulators/startEmulators.js';
import { startPreviewServer } from '../preview/server/startPreviewServer.js';
import { seedDatabase } from '../seed/index.js';
import { checkPorts } from './prerequisites.js';
import { runCommand } from './runCommand.js';
import { startServerProcess } from './startServerProcess.js';

const JOB_INTERVALS_MS = { updateMatchStates: MINUTE_MS, generateSlots: HOUR_MS };

function startPhoneMetro() {
  return startServerProcess({
    name: 'Metro',
    command: [
      ...['react-native', 'start', '--no-interactive'],
      ...['--host', HOST, '--port', String(getPorts().metro)],
    ],
    readyPattern: /Welcome to Metro/,
    logPattern: /error/i,
  });
}

function scheduleJobs() {
  for (const [name, intervalMs] of Object.entries(JOB_INTERVALS_MS)) {
    setInterval(
      () => runScheduledJob(name).catch(error => console.error(error.message)),
      intervalMs,
    );
  }
}

/** The emulator watches only the dev entry's directory, so a source change touches the entry. */
async function reloadFunctionsOnChange() {
  for await (const { filename } of watch('functions/src', { recursive: true })) {
    if (!filename.endsWith('.test.js')) {
      await utimes('dev/functions/index.js', new Date(), new Date());
    }
  }
}

await runCommand(async addCleanup => {
  await checkPorts(['preview', 'metro']);
  const emulators = await startEmulators();
  addCleanup(emulators.stop);
  console.log('Starting the emulators and building the app. The first run takes about a minute.');

  const metro = startPhoneMetro();
  addCleanup(metro.stop);
  const [preview] = await Promise.all([
    startPreviewServer({ isWatching: true }),
    emulators.ready.then(() => seedDatabase()),
    metro.ready,
  ]);
  scheduleJobs();

  console.log(`\nFive Side is ready at ${preview.url}`);
  console.log(`Metro serves debug builds on port ${getPorts().metro}. Ctrl-C stops everything.`);
  await Promise.race([emulators.failed, metro.failed, reloadFunctionsOnChange()]);
});
