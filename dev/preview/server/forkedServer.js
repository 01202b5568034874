// The preview as a child process, for the browser test: Metro cannot run inside Jest.
import { startPreviewServer } from './startPreviewServer.js';

process.once('disconnect', () => process.exit());
process.send(await startPreviewServer());
