import { execa } from 'execa';
import { prepareFirebaseCommand } from './prepareFirebaseCommand.js';

// Logged for every call and every function process, whatever the verbosity.
const CALL_LOG_PATTERN = /Callable request verification passed|Loaded environment variables/;

function* dropCallLog(line) {
  if (!CALL_LOG_PATTERN.test(line)) {
    yield line;
  }
}

function quoteForShell(argument) {
  return `'${argument.replaceAll("'", "'\\''")}'`;
}

/** Starts the emulators, runs `command` (an array of arguments), stops them, and returns its exit code. */
export async function runWithEmulators(command, { functionsSource } = {}) {
  const { options, env } = await prepareFirebaseCommand(functionsSource);
  const { exitCode } = await execa(
    'firebase',
    [
      'emulators:exec',
      ...options,
      '--log-verbosity',
      'QUIET',
      command.map(quoteForShell).join(' '),
    ],
    { env, stdin: 'inherit', stdout: [dropCallLog, 'inherit'], stderr: 'inherit', reject: false },
  );
  return exitCode ?? 1;
}
