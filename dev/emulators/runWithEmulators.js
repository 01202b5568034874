import { execa } from 'execa';
import { prepareFirebaseCommand } from './prepareFirebaseCommand.js';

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
    { env, stdio: 'inherit', reject: false },
  );
  return exitCode ?? 1;
}
