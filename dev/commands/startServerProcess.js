import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { execa } from 'execa';
import { CommandError } from './CommandError.js';

/**
 * Starts a long-running `command` (an array of arguments). `ready` resolves when a line of its
 * output matches `readyPattern`, `failed` rejects if it exits before `stop()`, and lines that
 * match `logPattern` are printed.
 */
export function startServerProcess({ name, command, env, readyPattern, logPattern }) {
  // In its own process group it gets one signal per Ctrl-C; a second one would skip its shutdown.
  const subprocess = execa(command[0], command.slice(1), {
    env,
    all: true,
    buffer: false,
    detached: true,
    preferLocal: true,
    reject: false,
    stdin: 'ignore',
  });
  const recentLines = [];
  let isStopping = false;

  const started = new Promise(resolve => {
    createInterface({ input: subprocess.all }).on('line', rawLine => {
      const line = stripVTControlCharacters(rawLine);
      recentLines.push(line);
      recentLines.splice(0, recentLines.length - 15);
      if (readyPattern.test(line)) {
        resolve();
      } else if (!isStopping && logPattern.test(line)) {
        console.log(line);
      }
    });
  });
  const failed = new Promise((_, reject) => {
    subprocess.then(() => {
      if (!isStopping) {
        reject(new CommandError([`${name} exited:`, ...recentLines].join('\n')));
      }
    });
  });

  return {
    ready: Promise.race([started, failed]),
    failed,
    async stop() {
      isStopping = true;
      subprocess.kill('SIGINT');
      await subprocess;
    },
  };
}
