import { CommandError } from './CommandError.js';

function waitForSignal() {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      // The listeners stay, so that a repeated Ctrl-C cannot interrupt the clean-up.
      process.on(signal, () => resolve(130));
    }
  });
}

function waitForUncaughtError() {
  return new Promise((_, reject) => process.on('uncaughtException', reject));
}

/**
 * Runs `main(addCleanup)` and exits with the code that it returns. The registered clean-ups run
 * first, in reverse order, also after an error or a signal.
 */
export async function runCommand(main) {
  const cleanups = [];
  try {
    process.exitCode = await Promise.race([
      main(cleanup => cleanups.unshift(cleanup)),
      waitForSignal(),
      waitForUncaughtError(),
    ]);
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error);
    process.exitCode = 1;
  }
  for (const cleanup of cleanups) {
    await cleanup();
  }
  process.exit();
}
