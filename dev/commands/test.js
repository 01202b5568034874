import { runWithEmulators } from '../emulators/runWithEmulators.js';

process.exitCode = await runWithEmulators(['jest', ...process.argv.slice(2)]);
