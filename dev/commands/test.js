import { runWithEmulators } from '../emulators/runWithEmulators.js';
import { CommandError } from './CommandError.js';

try {
  process.exitCode = await runWithEmulators(['jest', ...process.argv.slice(2)]);
} catch (error) {
  console.error(error instanceof CommandError ? error.message : error);
  process.exitCode = 1;
}
